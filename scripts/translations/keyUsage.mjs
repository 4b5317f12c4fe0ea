import { removePluralSuffix } from './catalogs.mjs';

const STRING_LITERAL = /['"]([a-z]\w*(?:\.\w+)+)['"]/g;
const TRANSLATED_LITERAL = /\bt\(\s*'([\w.]+)'/g;
const KEY_TEMPLATE = /`([a-z]\w*\.[^`]*\$\{[^`]*)`/g;

const findMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

function convertTemplateToPattern(template) {
  const fixedParts = template.split(/\$\{[^}]*\}/).map((part) => part.replace(/\W/g, '\\$&'));
  return new RegExp(`^${fixedParts.join('\\w+')}$`);
}

/** A key is used when `sourceText` holds it as a string, or a template such as `tabs.${name}`. */
export function findKeyUsageProblems({ englishCatalog, sourceText }) {
  const keys = new Set([...englishCatalog.keys()].map(removePluralSuffix));
  const literals = new Set(findMatches(sourceText, STRING_LITERAL));
  const patterns = findMatches(sourceText, KEY_TEMPLATE).map(convertTemplateToPattern);
  const isUsed = (key) => literals.has(key) || patterns.some((pattern) => pattern.test(key));
  return [
    ...[...keys].filter((key) => !isUsed(key)).map((key) => `${key} is unused`),
    ...findMatches(sourceText, TRANSLATED_LITERAL)
      .filter((key) => !keys.has(key))
      .map((key) => `${key} is used but missing`),
  ];
}

/** Returns a message for each refusal code in the server's source that has no translation. */
export function findUntranslatedErrorCodes({ englishCatalog, serverSourceText }) {
  const codes = new Set(findMatches(serverSourceText, /\bcode ?= ?"(\w+)"/g));
  return [...codes]
    .filter((code) => !englishCatalog.has(`errors.${code}`))
    .filter((code) => !englishCatalog.has(`fieldErrors.${code}`))
    .map((code) => `the server's refusal code ${code} is missing from errors and fieldErrors`);
}
