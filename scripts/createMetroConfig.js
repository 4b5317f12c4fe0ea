const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { NATIVEWIND_OPTIONS } = require('./nativeWindOptions');

const repositoryRoot = path.resolve(__dirname, '..');

/** Builds the Metro config of the app, or of the dev entry in the directory `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repositoryRoot];
  // The server's virtual environment and uploads are tens of thousands of files.
  config.resolver.blockList = [config.resolver.blockList, /\/server\/(\.\w+|dev\/data)\//].flat();

  const styledConfig = withNativeWind(config, NATIVEWIND_OPTIONS);

  // NativeWind makes this path relative to the working directory, but compares it with paths that
  // are relative to `projectRoot`. Where they differ, it bundles no styles and reports no error.
  const { transformer } = styledConfig;
  transformer.cssInterop_outputDirectory = path.relative(
    projectRoot,
    transformer.cssInterop_outputDirectory,
  );
  return styledConfig;
}

module.exports = { createMetroConfig };
