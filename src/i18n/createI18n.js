// Hermes has no Intl.PluralRules, and i18next picks wrong plural forms without it.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import resourcesToBackend from 'i18next-resources-to-backend';

import { isolateText, markDirection } from './bidi';
import { getLanguage } from './languages';

// A catalog is evaluated only when its language becomes active.
const CATALOG_LOADERS = {
  ar: () => require('./locales/ar.json'),
  de: () => require('./locales/de.json'),
  en: () => require('./locales/en.json'),
  fa: () => require('./locales/fa.json'),
  fr: () => require('./locales/fr.json'),
  hr: () => require('./locales/hr.json'),
  it: () => require('./locales/it.json'),
  pl: () => require('./locales/pl.json'),
  ro: () => require('./locales/ro.json'),
  ru: () => require('./locales/ru.json'),
  tr: () => require('./locales/tr.json'),
  uk: () => require('./locales/uk.json'),
};

export async function createI18n(languageCode) {
  const i18n = createInstance();
  const getDirection = () => getLanguage(i18n.language).direction;
  await i18n
    .use(resourcesToBackend(async (code) => CATALOG_LOADERS[code]()))
    .use({
      type: 'postProcessor',
      name: 'direction',
      process: (text) => markDirection(text, getDirection()),
    })
    .init({
      lng: languageCode,
      // The default delays loading by a timer.
      initAsync: false,
      fallbackLng: false,
      postProcess: 'direction',
      interpolation: { escape: (value) => isolateText(value, getDirection()) },
      react: { useSuspense: false },
    });
  return i18n;
}
