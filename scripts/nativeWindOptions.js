const path = require('node:path');

/** Shared by Metro and by Jest's global setup. */
const NATIVEWIND_OPTIONS = {
  input: path.resolve(__dirname, '../src/styles/global.css'),
  configPath: path.resolve(__dirname, '../tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
};

module.exports = { NATIVEWIND_OPTIONS };
