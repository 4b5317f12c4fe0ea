import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createInstance } from 'i18next';

import { isolateText, markDirection } from '../../../src/i18n/bidi.js';
import { REPOSITORY_ROOT } from './paths.js';

/** Returns a `t` that reads the app's own strings in `language`, and throws on an unknown key. */
export function createTranslator(language = 'en') {
  const localePath = path.join(REPOSITORY_ROOT, `src/i18n/locales/${language}.json`);
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation: JSON.parse(readFileSync(localePath, 'utf8')) } },
    interpolation: { escape: (value) => isolateText(value, i18n.dir()) },
    parseMissingKeyHandler(key) {
      throw new Error(`${language}.json has no key "${key}".`);
    },
  });
  return (key, values) => markDirection(i18n.t(key, values), i18n.dir());
}
