import fc from 'fast-check';

import { LANGUAGES } from '../i18n/languages';
import {
  extractDigits,
  parseAmount,
  parseArea,
  parseEmail,
  parsePostcode,
  parseRoomCount,
} from './parsers';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 1000 };

describe('parseAmount', () => {
  test.each([
    ['1200', 1200],
    ['1.200', 1200],
    ['1,200', 1200],
    ['1.226 €', 1226],
    ['1.200,50', 1200.5],
    ['1,200.50', 1200.5],
    ['850,5', 850.5],
    ['850,', 850],
    ['1 860', 1860],
    ['1\u202f860,00', 1860],
    ["1'860", 1860],
    ['CHF 1’860.–', 1860],
    ['500,-', 500],
    ['500,- Euro', 500],
    [' € 500 ', 500],
    ['١٢٠٠', 1200],
    ['١٬٢٠٠٫٥', 1200.5],
    ['۱۲۰۰', 1200],
    ['0', 0],
  ])('reads %j as %d', (text, expectedValue) => {
    expect(parseAmount(text)).toEqual({ value: expectedValue });
  });

  test.each([
    ['3 Kaltmieten', 'not_a_number'],
    ['1e3', 'not_a_number'],
    ['', 'not_a_number'],
    ['12.34.5', 'ambiguous_separators'],
    ['1.200.50', 'ambiguous_separators'],
    ['0.500', 'ambiguous_separators'],
    ['-5', 'negative_number'],
  ])('refuses %j with %s', (text, expectedCode) => {
    expect(parseAmount(text)).toEqual({ errorCode: expectedCode });
  });

  test('reads back any amount as any supported locale writes it', () => {
    const locales = [...LANGUAGES.map(({ locale }) => locale), 'de-CH', 'de-AT', 'ar-EG', 'fa-IR'];
    const property = fc.property(
      fc.nat(99_999_999),
      fc.constantFrom(...locales),
      (cents, locale) => {
        const text = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' }).format(
          cents / 100,
        );

        expect(parseAmount(text)).toEqual({ value: cents / 100 });
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('never returns a fraction of a cent', () => {
    const property = fc.property(fc.stringMatching(/^[\d.,' ]{1,10}$/), (text) => {
      const { value = 0 } = parseAmount(text);

      expect(Number(value.toFixed(2))).toBe(value);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test.each([
  ['45,5', 45.5],
  ['45.5', 45.5],
  ['45 m²', 45],
  ['45 qm', 45],
  ['45 m2', 45],
  ['45 кв. м', 45],
  ['٤٥ م²', 45],
])('parseArea reads %j as %d', (text, expectedValue) => {
  expect(parseArea(text)).toEqual({ value: expectedValue });
});

describe('parseRoomCount', () => {
  test.each([
    ['2,5', 2.5],
    ['2.5', 2.5],
    ['3 ½', 3.5],
    ['3½', 3.5],
    ['3 1/2 Zimmer', 3.5],
  ])('reads %j as %d', (text, expectedValue) => {
    expect(parseRoomCount(text)).toEqual({ value: expectedValue });
  });

  test('refuses a step other than a half', () => {
    expect(parseRoomCount('2,3')).toEqual({ errorCode: 'invalid_room_step' });
  });
});

test.each([
  ['123 456', '123456'],
  ['٠١٢٣٤٥', '012345'],
  ['Code: 123-456.', '123456'],
])('extractDigits reads %j as %s', (text, expectedDigits) => {
  expect(extractDigits(text)).toBe(expectedDigits);
});

test.each([
  ['DE', '04229', { value: '04229' }],
  ['DE', ' 10437 ', { value: '10437' }],
  ['DE', 'D-10437', { value: '10437' }],
  ['AT', '١٠٧٠', { value: '1070' }],
  ['DE', '4229', { errorCode: 'postcode_five_digits' }],
  ['CH', '80040', { errorCode: 'postcode_four_digits' }],
])('parsePostcode for %s turns %j into %j', (country, text, expectedResult) => {
  expect(parsePostcode(text, country)).toEqual(expectedResult);
});

test.each([
  [' Name@Example.COM ', { value: 'name@example.com' }],
  ['name@example', { errorCode: 'invalid_email' }],
])('parseEmail turns %j into %j', (text, expectedResult) => {
  expect(parseEmail(text)).toEqual(expectedResult);
});
