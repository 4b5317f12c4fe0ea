import { getLocales } from 'expo-localization';

// Every locale uses Latin digits and the Gregorian calendar, as the German letter and lease do.
export const LANGUAGES = [
  { code: 'de', name: 'Deutsch', locale: 'de-DE', direction: 'ltr' },
  { code: 'en', name: 'English', locale: 'en-GB', direction: 'ltr' },
  { code: 'tr', name: 'Türkçe', locale: 'tr-TR', direction: 'ltr' },
  { code: 'ru', name: 'Русский', locale: 'ru-RU', direction: 'ltr' },
  { code: 'uk', name: 'Українська', locale: 'uk-UA', direction: 'ltr' },
  { code: 'ar', name: 'العربية', locale: 'ar-u-ca-gregory-nu-latn', direction: 'rtl' },
  { code: 'pl', name: 'Polski', locale: 'pl-PL', direction: 'ltr' },
  { code: 'fr', name: 'Français', locale: 'fr-FR', direction: 'ltr' },
  { code: 'it', name: 'Italiano', locale: 'it-IT', direction: 'ltr' },
  { code: 'ro', name: 'Română', locale: 'ro-RO', direction: 'ltr' },
  { code: 'hr', name: 'Hrvatski', locale: 'hr-HR', direction: 'ltr' },
  { code: 'fa', name: 'فارسی', locale: 'fa-u-ca-gregory-nu-latn', direction: 'rtl' },
];

export const DEFAULT_LANGUAGE_CODE = 'en';

const CLOSEST_LANGUAGE_CODES = { bs: 'hr', sr: 'hr', gsw: 'de' };

export function getLanguage(code) {
  return LANGUAGES.find((language) => language.code === code);
}

/** Returns the first supported language among the device's preferences, or English. */
export function getDeviceLanguageCode() {
  const codes = getLocales().map(
    ({ languageCode }) => CLOSEST_LANGUAGE_CODES[languageCode] ?? languageCode,
  );
  return codes.find(getLanguage) ?? DEFAULT_LANGUAGE_CODE;
}
