import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /\{\{?\w+\}\}?/g;

function flattenEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenEntries(value, `${prefix}${name}.`),
  );
}

/** Returns `{ language: Map<key, text> }` for the JSON catalogs in `directory`. */
export function readCatalogs(directory) {
  const entries = readdirSync(directory).map((fileName) => {
    const tree = JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));
    return [path.basename(fileName, '.json'), new Map(flattenEntries(tree))];
  });
  return Object.fromEntries(entries);
}

export function removePluralSuffix(key) {
  return key.replace(PLURAL_SUFFIX, '');
}

/** Maps each key that `language` must have to the English text that it translates. */
function getExpectedEntries(englishCatalog, language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const entries = [...englishCatalog].flatMap(([key, text]) => {
    if (!PLURAL_SUFFIX.test(key)) return [[key, text]];
    if (!key.endsWith('_other')) return [];
    return pluralCategories.map((category) => [`${removePluralSuffix(key)}_${category}`, text]);
  });
  return new Map(entries);
}

/** A form that stands for one number only, such as the Arabic dual, may spell that number out. */
function canOmitCount(key, language) {
  const category = PLURAL_SUFFIX.exec(key)?.[1];
  const pluralRules = new Intl.PluralRules(language);
  const counts = Array.from({ length: 200 }, (_, index) => index + 1);
  return category && counts.filter((count) => pluralRules.select(count) === category).length <= 1;
}

function formatPlaceholders(text, isCountIgnored) {
  const names = new Set(text.match(PLACEHOLDER));
  return [...names]
    .filter((name) => !(isCountIgnored && /\{count(Text)?\}/.test(name)))
    .sort()
    .join(' ');
}

/** Returns a message for each missing key or plural form, extra key and changed placeholder. */
export function compareCatalog({ englishCatalog, catalog, language }) {
  const expectedEntries = getExpectedEntries(englishCatalog, language);
  const problems = [...catalog.keys()]
    .filter((key) => !expectedEntries.has(key))
    .map((key) => `${key} is not in the English catalog`);
  for (const [key, englishText] of expectedEntries) {
    if (!catalog.get(key)) {
      problems.push(`${key} is missing`);
      continue;
    }
    const isCountIgnored = canOmitCount(key, language);
    const expected = formatPlaceholders(englishText, isCountIgnored);
    const actual = formatPlaceholders(catalog.get(key), isCountIgnored);
    if (actual !== expected)
      problems.push(`${key} has placeholders [${actual}], not [${expected}]`);
  }
  return problems;
}
