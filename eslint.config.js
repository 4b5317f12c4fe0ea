const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

// A directory of src/ imports only those after it; the last entry lists the shared directories.
const LAYERS = [
  ['app'],
  ['navigation'],
  ['screens'],
  ['features'],
  ['api', 'components', 'constants', 'hooks', 'i18n', 'services', 'sockets', 'styles', 'utils'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const importZones = [
  { target: ['./src', './index.js'], from: ['./dev', './test'] },
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
];

// Node and browsers have these, so no test would notice their absence on a phone.
const HERMES_MESSAGE = 'Hermes does not implement it.';
const propertiesMissingInHermes = [
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property, message: HERMES_MESSAGE }),
  ),
  { property: 'toSorted', message: HERMES_MESSAGE },
];

const COLOR_PATTERN = String.raw`/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|\[#|(rgb|hsl)a?\(/i`;
const colorLiterals = {
  selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
  message: 'Use a color from src/styles/tokens.js.',
};
const environmentBranches = {
  selector: `Identifier[name='__DEV__'], BinaryExpression > Literal[value='web']`,
  message: 'Pass the development or browser implementation in through `services`.',
};

const TEXT_PROP_PATTERN =
  /^(accessibilityHint|alt|description|footer|header|hint|label|message|placeholder|subtitle|text|title|aria-label|render\w+|\w+(Component|Label|Message|Text|Title))$/;

const JEST_FILES = ['**/*.test.js', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['**/.expo/', '**/dist/', 'android/', 'ios/', 'server/', 'src/api/generated/']),
  expoConfig,
  {
    settings: { 'import/resolver': { node: { extensions: ['.js', '.ios.js', '.android.js'] } } },
    rules: {
      'no-var': 'error',
      'prefer-const': 'error',
      // These parse every imported package, which takes most of a run. Metro reports the same.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: JEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: [TEXT_PROP_PATTERN] },
          callees: { include: ['map'] },
        },
      ],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': ['error', { allow: ['error', 'warn'] }],
      'no-restricted-properties': ['error', ...propertiesMissingInHermes],
      'no-restricted-syntax': ['error', colorLiterals, environmentBranches],
    },
  },
  { files: ['src/styles/**'], rules: { 'no-restricted-syntax': ['error', environmentBranches] } },
  {
    files: ['**/*.config.js', 'scripts/**', 'test/**'],
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    // Node runs these files, so Metro does not have to inline their environment variables.
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  { files: JEST_FILES, languageOptions: { globals: { ...globals.jest, setTimeZone: 'readonly' } } },
]);
