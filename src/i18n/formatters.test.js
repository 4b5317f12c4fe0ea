import { toIsoDate } from '../utils/dates';
import { createI18n } from './createI18n';
import { createFormatters } from './formatters';

async function loadFormatters(languageCode) {
  const i18n = await createI18n(languageCode);
  return createFormatters(languageCode, i18n.t);
}

test.each([
  ['en', 1090, 'EUR', '€1,090'],
  ['en', 800.5, 'EUR', '€800.50'],
  ['de', 1090, 'EUR', '1.090\u00a0€'],
  ['uk', 415, 'EUR', '415\u00a0€'],
  ['ro', 415, 'EUR', '415\u00a0€'],
  ['pl', 12500, 'CHF', '12\u00a0500\u00a0CHF'],
])('formats in %s the amount %d %s as %s', async (languageCode, amount, currency, expectedText) => {
  const { formatMoney } = await loadFormatters(languageCode);

  expect(formatMoney(amount, currency)).toBe(expectedText);
});

test.each([
  ['de', '1. März 2030'],
  ['ar', '1 مارس 2030'],
  ['fa', '1 مارس 2030'],
])('formats in %s a Gregorian date as %s', async (languageCode, expectedText) => {
  const { formatDate } = await loadFormatters(languageCode);

  expect(formatDate('2030-03-01')).toBe(expectedText);
});

test('converts a local midnight to its own day', () => {
  expect(toIsoDate(new Date(2030, 2, 1))).toBe('2030-03-01');
});

test('isolates each part of a right-to-left line', async () => {
  const { joinParts } = await loadFormatters('ar');

  expect(joinParts(['Neukölln', null, '58'])).toBe('\u200f\u2068Neukölln\u2069 · \u206858\u2069');
});

test('loads only the active language', async () => {
  const i18n = await createI18n('uk');

  expect(Object.keys(i18n.store.data)).toEqual(['uk']);
});

test('converts Persian digits and separators, which Hermes writes on iOS', async () => {
  const { formatNumber } = await loadFormatters('fa');

  expect(formatNumber(1200.5, { numberingSystem: 'arabext' })).toBe('1,200.5');
});
