import assert from 'node:assert/strict';
import { test } from 'node:test';

import { compareCatalog } from './catalogs.mjs';
import { findKeyUsageProblems, findUntranslatedErrorCodes } from './keyUsage.mjs';

const createCatalog = (entries) => new Map(Object.entries(entries));
const ENGLISH_PLURALS = { homes_one: '{{count}} home', homes_other: '{{count}} homes' };

function compareEntries(englishEntries, language, entries) {
  const englishCatalog = createCatalog(englishEntries);
  return compareCatalog({ englishCatalog, catalog: createCatalog(entries), language });
}

test('reports a missing key', () => {
  assert.deepEqual(compareEntries({ save: 'Save' }, 'de', {}), ['save is missing']);
});

test('reports a missing plural form', () => {
  const entries = { homes_one: '1', homes_few: '{{count}}', homes_other: '{{count}}' };

  assert.deepEqual(compareEntries(ENGLISH_PLURALS, 'pl', entries), ['homes_many is missing']);
});

test('reports a changed placeholder', () => {
  const problems = compareEntries({ hello: 'Hello {{name}}' }, 'fr', { hello: 'Bonjour {{nom}}' });

  assert.deepEqual(problems, ['hello has placeholders [{{nom}}], not [{{name}}]']);
});

test('requires the count in a singular form that also stands for 21', () => {
  const entries = { homes_one: 'jedan dom', homes_few: '{{count}}', homes_other: '{{count}}' };

  assert.deepEqual(compareEntries(ENGLISH_PLURALS, 'hr', entries), [
    'homes_one has placeholders [], not [{{count}}]',
  ]);
});

test('reports a key that neither a literal nor a template uses', () => {
  const englishCatalog = createCatalog({ 'tabs.Search': 'Search', 'common.old': 'Old' });

  const problems = findKeyUsageProblems({ englishCatalog, sourceText: 't(`tabs.${name}`)' });

  assert.deepEqual(problems, ['common.old is unused']);
});

test('reports a used key that English lacks', () => {
  const problems = findKeyUsageProblems({ englishCatalog: new Map(), sourceText: "t('a.b')" });

  assert.deepEqual(problems, ['a.b is used but missing']);
});

test('reports a refusal code without a translation', () => {
  const serverSourceText = 'code = "gone"';

  const problems = findUntranslatedErrorCodes({ englishCatalog: new Map(), serverSourceText });

  assert.deepEqual(problems, [
    "the server's refusal code gone is missing from errors and fieldErrors",
  ]);
});
