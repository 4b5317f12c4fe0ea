/**
 * One parser for each kind of typed input. A parser returns `{ value }`, or `{ errorCode }` with a
 * key of `fieldErrors` in the translations. The result does not depend on the app's language.
 */

export const SIGN_IN_CODE_LENGTH = 6;

const NON_ASCII_DIGIT = /[٠-٩۰-۹]/g;
const INVISIBLE_CHARACTER = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const CURRENCY = /€|euros?|eur|chf|s?fr\.?|franken|francs?|евро|євро|avro|يورو|یورو/g;
const ZERO_CENTS_DASH = /[.,]\s?[-–—]+$/;
const AREA_UNIT = /(?:m\^?2|qm|mq|mp|sqm|м2|кв\.?\s?м\.?|م2|متر(?: مربع)?)$/;
const ROOM_UNIT = /(?:zimmer|zi\.?|rooms?)$/;
const HALF_FRACTION = /\s*(?:½|1\/2)/;

// Three digits after a separator are a thousands group, never decimals: "1.200" is 1200.
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{0,2}))?$/;
const UNGROUPED_NUMBER = /^(\d+)()(?:[.,](\d{0,2}))?$/;

export function convertToAsciiDigits(text) {
  // Both digit blocks start at a code point that is a multiple of 16.
  return text.replace(NON_ASCII_DIGIT, (digit) => String(digit.codePointAt(0) % 16));
}

/** Returns trimmed, lower-case text with ASCII digits, separators and spaces. */
function normalizeText(text) {
  return convertToAsciiDigits(text.normalize('NFKC'))
    .replace(INVISIBLE_CHARACTER, '')
    .replace(/[٫،]/g, ',')
    .replace(/[’‘`٬]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

function parseNumber(normalizedText) {
  const text = normalizedText.trim();
  if (/^[-–−]/.test(text)) return { errorCode: 'negative_number' };
  if (!/^\d[\d.,' ]*$/.test(text)) return { errorCode: 'not_a_number' };
  const match = GROUPED_NUMBER.exec(text) ?? UNGROUPED_NUMBER.exec(text);
  if (!match) return { errorCode: 'ambiguous_separators' };
  const [, integerPart, , fractionDigits] = match;
  return { value: Number(`${integerPart.replace(/\D/g, '')}.${fractionDigits || '0'}`) };
}

export function parseAmount(text) {
  return parseNumber(normalizeText(text).replace(CURRENCY, '').trim().replace(ZERO_CENTS_DASH, ''));
}

export function parseArea(text) {
  return parseNumber(normalizeText(text).replace(AREA_UNIT, ''));
}

export function parseRoomCount(text) {
  // The fraction goes first, because normalisation would turn "3½" into "31⁄2".
  const result = parseNumber(
    normalizeText(text.replace(HALF_FRACTION, '.5')).replace(ROOM_UNIT, ''),
  );
  const isHalfStep = result.errorCode || Number.isInteger(result.value * 2);
  return isHalfStep ? result : { errorCode: 'invalid_room_step' };
}

/** Returns the digits of `text`, so that a code pasted with its sentence still fills the boxes. */
export function extractDigits(text) {
  return normalizeText(text).replace(/\D/g, '');
}

export function parseSignInCode(text) {
  const code = extractDigits(text);
  return code.length === SIGN_IN_CODE_LENGTH ? { value: code } : { errorCode: 'incomplete_code' };
}

export function parsePostcode(text, country) {
  const postcode = normalizeText(text)
    .replace(/^(?:de?|at?|ch)[- ]?/, '')
    .replace(/ /g, '');
  if (country === 'DE') {
    return /^\d{5}$/.test(postcode) ? { value: postcode } : { errorCode: 'postcode_five_digits' };
  }
  return /^\d{4}$/.test(postcode) ? { value: postcode } : { errorCode: 'postcode_four_digits' };
}

export function parseEmail(text) {
  const email = normalizeText(text);
  return /^[^ @]+@[^ @]+\.[^ @.]+$/.test(email) ? { value: email } : { errorCode: 'invalid_email' };
}

export function parseText(text) {
  return { value: text.trim() };
}
