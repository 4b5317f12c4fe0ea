// Usage: npm run screenshots -- [filter] [--language de,ar] [--width 320]
// `filter` is a regular expression for "<file>/<scenario>".
import { mkdir, readdir, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { PHONE_VIEWPORT } from '../../browser/support/browser.js';
import { REPOSITORY_ROOT } from '../../browser/support/paths.js';
import { runScenarios } from './runScenarios.js';

const SCENARIO_DIRECTORY = path.resolve(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'screenshots');

// Every state in English, and the filled ones on a narrow phone in long and right-to-left text.
const DEFAULT_VARIANTS = [
  { language: 'en', width: PHONE_VIEWPORT.width },
  { language: 'de', width: 320, scenarioSuffix: 'Filled' },
  { language: 'ar', width: 320, scenarioSuffix: 'Filled' },
];

function getVariants({ language, width }) {
  if (!language && !width) {
    return DEFAULT_VARIANTS;
  }
  return (language ?? 'en')
    .split(',')
    .map((code) => ({ language: code, width: Number(width ?? PHONE_VIEWPORT.width) }));
}

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { language: { type: 'string' }, width: { type: 'string' } },
});
const filter = new RegExp(positionals[0] ?? '', 'i');
const fileNames = (await readdir(SCENARIO_DIRECTORY)).filter((name) => name.endsWith('.js'));
const pendingRuns = [];

for (const fileName of fileNames) {
  const groupName = path.basename(fileName, '.js');
  const exportedScenarios = Object.entries(await import(`../${fileName}`));

  for (const { language, width, scenarioSuffix = '' } of getVariants(options)) {
    const scenarios = exportedScenarios.filter(
      ([name]) => name.endsWith(scenarioSuffix) && filter.test(`${groupName}/${name}`),
    );
    const outputDirectory = path.join(OUTPUT_DIRECTORY, groupName, `${language}-${width}`);
    if (scenarios.length > 0) pendingRuns.push({ scenarios, language, width, outputDirectory });
  }
}

if (pendingRuns.length === 0) {
  throw new Error(`No scenario matches the filter ${filter}.`);
}

async function executePendingRuns() {
  while (pendingRuns.length > 0) {
    const run = pendingRuns.shift();
    await rm(run.outputDirectory, { recursive: true, force: true });
    await mkdir(run.outputDirectory, { recursive: true });
    await runScenarios(run);
  }
}

// Each run has a server and a browser of its own.
await Promise.all(Array.from({ length: availableParallelism() }, executePendingRuns));
