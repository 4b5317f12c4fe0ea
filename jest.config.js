// Jest runs CommonJS, and these packages publish ES modules or JSX for React Native.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'expo',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.js'],
    testPathIgnorePatterns: ['<rootDir>/test/browser/'],
    testEnvironment: '<rootDir>/test/setup/environment.mjs',
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '\\.css$': '<rootDir>/test/setup/nativeStylesheet.js' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      // Babel loads these two while it transforms.
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/nativeMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/testLifecycle.js'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/setup/compileStyles.js',
  // The first test of a file also transforms the modules that React Native loads lazily.
  testTimeout: 120_000,
};
