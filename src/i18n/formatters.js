import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';

import { CURRENCY_SYMBOLS } from '../constants/countries';
import { convertToAsciiDigits } from '../utils/parsers';
import { isolateText, markDirection } from './bidi';
import { getLanguage } from './languages';

const MAX_RELATIVE_DAY_COUNT = 6;
const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1000 * 1000;

// Constructing an Intl formatter costs far more than formatting, most of all on Hermes.
const intlFormatters = new Map();

function getIntlFormatter(type, locale, options) {
  // A date formatter keeps the time zone in which it was created, and phones travel.
  const key = JSON.stringify([type, locale, options, new Date().getTimezoneOffset()]);
  if (!intlFormatters.has(key)) intlFormatters.set(key, new Intl[type](locale, options));
  return intlFormatters.get(key);
}

/** Hermes on iOS ignores a locale's `nu-latn` in numbers, and writes Persian ones as ۱٬۲۰۰٫۵. */
function convertToLatinNumber(text) {
  return convertToAsciiDigits(text).replace(/٬/g, ',').replace('٫', '.');
}

/** Date arguments are ISO strings. A date without a time is a local day in every time zone. */
export function createFormatters(languageCode, t) {
  const { locale, direction } = getLanguage(languageCode);

  function formatNumber(value, options = { maximumFractionDigits: 2 }) {
    return convertToLatinNumber(getIntlFormatter('NumberFormat', locale, options).format(value));
  }

  /** Shows cents only when the amount has some, unless `fractionDigitCount` is given. */
  function formatMoney(amount, currency, fractionDigitCount = Number.isInteger(amount) ? 0 : 2) {
    const text = formatNumber(amount, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    });
    // Ukrainian and Romanian write "EUR", and Hermes ignores `currencyDisplay: 'narrowSymbol'`.
    return text.replace(currency, CURRENCY_SYMBOLS[currency] ?? currency);
  }

  function formatArea(areaM2) {
    return t('units.area', { value: formatNumber(areaM2) });
  }

  function formatDistance(distanceKm) {
    return t('units.kilometers', { value: formatNumber(distanceKm, { maximumFractionDigits: 1 }) });
  }

  function formatFileSize(sizeBytes) {
    if (sizeBytes < BYTES_PER_MEGABYTE) {
      return t('units.kilobytes', { value: Math.ceil(sizeBytes / BYTES_PER_KILOBYTE) });
    }
    const value = formatNumber(sizeBytes / BYTES_PER_MEGABYTE, { maximumFractionDigits: 1 });
    return t('units.megabytes', { value });
  }

  function formatDateParts(isoText, options) {
    return getIntlFormatter('DateTimeFormat', locale, options).format(parseISO(isoText));
  }

  /** Omits the current year, unless `options` has `year: 'numeric'`. */
  function formatDate(isoText, options) {
    const year = isThisYear(parseISO(isoText)) ? undefined : 'numeric';
    return formatDateParts(isoText, { day: 'numeric', month: 'long', year, ...options });
  }

  function formatTime(isoText, { timeZone } = {}) {
    const options = { hour: '2-digit', minute: '2-digit', hour12: false, timeZone };
    return formatDateParts(isoText, options);
  }

  /** Uses the phone's time zone, unless `options` has a `timeZone`. */
  function formatDateTime(isoText, options) {
    const date = formatDate(isoText, { weekday: 'short', ...options });
    return t('dates.dateAndTime', { date, time: formatTime(isoText, options) });
  }

  /** Returns "today", "yesterday" or "3 days ago", and the date for anything older. */
  function formatRelativeDay(isoText) {
    const dayCount = differenceInCalendarDays(new Date(), parseISO(isoText));
    if (dayCount <= 0) return t('dates.today');
    if (dayCount === 1) return t('dates.yesterday');
    if (dayCount <= MAX_RELATIVE_DAY_COUNT) return t('dates.daysAgo', { count: dayCount });
    return formatDate(isoText);
  }

  /** Joins the non-empty `parts` into one line that keeps its order in both directions. */
  function joinParts(parts) {
    const isolatedParts = parts.filter(Boolean).map((part) => isolateText(part, direction));
    return markDirection(isolatedParts.join(' · '), direction);
  }

  return {
    formatNumber,
    formatMoney,
    formatArea,
    formatDistance,
    formatFileSize,
    formatDate,
    formatTime,
    formatDateTime,
    formatRelativeDay,
    joinParts,
  };
}
