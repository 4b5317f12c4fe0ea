const { execFile } = require('node:child_process');
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { promisify } = require('node:util');

const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

const { NATIVEWIND_OPTIONS } = require('../../scripts/nativeWindOptions');
const { getStylesPath } = require('./stylesPath');

async function compilePlatformStyles(platform) {
  const { input, configPath, inlineRem } = NATIVEWIND_OPTIONS;
  const { stdout: css } = await promisify(execFile)(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', input, '--config', configPath],
    { env: { ...process.env, NATIVEWIND_OS: platform, BROWSERSLIST: 'last 1 version' } },
  );
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem });
  await mkdir(path.dirname(getStylesPath(platform)), { recursive: true });
  await writeFile(getStylesPath(platform), JSON.stringify(styles));
}

/** Compiles the Tailwind classes to native styles, as NativeWind's Metro plugin does. */
module.exports = async function compileStyles() {
  await Promise.all(['ios', 'android'].map(compilePlatformStyles));
};
