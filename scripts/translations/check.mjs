// Checks the app's strings, its permission prompts and the server's catalogs against English.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { RequestSignInCodeBody } from '../../src/api/generated/schemas.js';
import { compareCatalog, readCatalogs } from './catalogs.mjs';
import { findKeyUsageProblems, findUntranslatedErrorCodes } from './keyUsage.mjs';

const LANGUAGE_CODES = RequestSignInCodeBody.shape.language.options;
const APP_CATALOG_DIRECTORY = 'src/i18n/locales';
const PERMISSION_CATALOG_DIRECTORY = 'assets/permissionPrompts';

function listPaths(directory, pattern) {
  return readdirSync(directory, { recursive: true })
    .map((relativePath) => path.join(directory, relativePath))
    .filter((filePath) => pattern.test(filePath) && !/\btests?\b/.test(filePath));
}

function readSourceText(directory, pattern) {
  return listPaths(directory, pattern)
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
}

function findCatalogProblems(directory) {
  const catalogs = readCatalogs(directory);
  return LANGUAGE_CODES.flatMap((language) => {
    const filePath = path.join(directory, `${language}.json`);
    const catalog = catalogs[language];
    if (!catalog) return [`${filePath} is missing`];
    const problems = compareCatalog({ englishCatalog: catalogs.en, catalog, language });
    return problems.map((problem) => `${filePath}: ${problem}`);
  });
}

const directories = [
  APP_CATALOG_DIRECTORY,
  PERMISSION_CATALOG_DIRECTORY,
  ...listPaths('server/bleibe', /\bcatalogs$/),
];
const englishCatalog = readCatalogs(APP_CATALOG_DIRECTORY).en;
const problems = [
  ...findKeyUsageProblems({ englishCatalog, sourceText: readSourceText('src', /\.js$/) }),
  ...findUntranslatedErrorCodes({
    englishCatalog,
    serverSourceText: readSourceText('server/bleibe', /\.py$/),
  }),
  ...directories.flatMap(findCatalogProblems),
];

problems.forEach((problem) => console.error(problem));
console.log(`${directories.length} catalogs checked, ${problems.length} problems.`);
process.exitCode = problems.length > 0 ? 1 : 0;
