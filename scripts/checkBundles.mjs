// Exports the production bundles for iOS and Android, and checks their sources and size.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 7_000_000;
const NON_PRODUCTION_SOURCE_PATTERN = /^\/?(dev|test)\/|^\/?src\/.*\.test\.js$/;

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

execSync('npx expo export --source-maps', {
  stdio: ['ignore', 'ignore', 'inherit'],
  env: {
    API_URL: 'https://api.bleibe.example',
    GOOGLE_MAPS_API_KEY: 'unused',
    EXPO_OFFLINE: '1',
    ...process.env,
  },
});

const { fileMetadata } = readJson('dist/metadata.json');

for (const platform of ['ios', 'android']) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const { sources } = readJson(`${bundlePath}.map`);
  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  assert.ok(sources.includes('/src/app/App.js'), `${bundlePath} does not list /src/app/App.js.`);
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source)),
    [],
    `${bundlePath} contains modules from dev/ or test/.`,
  );
  assert.ok(size < MAX_BUNDLE_BYTES, `${bundlePath} exceeds ${MAX_BUNDLE_BYTES} bytes.`);
}
