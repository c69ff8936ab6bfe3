const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

/** Packages that give React Native source which Node can't run as it is. */
const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'uuid',
];

/** Each read of a global crosses out of Jest's sandbox, which is slow. These are handed to every module instead. */
const BUSY_GLOBALS = ['Array', 'Error', 'Map', 'Math', 'Object', 'Reflect', 'Set', 'String', 'Symbol', 'WeakMap'];

const SOURCE = '\\.[jt]sx?$';

function project(displayName, { watchPlugins, ...preset }) {
  const [, babelOptions] = preset.transform[SOURCE];
  return {
    ...preset,
    displayName,
    roots: ['<rootDir>', '<rootDir>/../e2e/scenarios'],
    testMatch: ['**/__tests__/**/*.test.js?(x)', '**/e2e/scenarios/*.js'],
    modulePathIgnorePatterns: ['<rootDir>/(dist|ios|android)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@gorhom/bottom-sheet$': require.resolve('@gorhom/bottom-sheet/src/index.ts'),
    },
    sandboxInjectedGlobals: BUSY_GLOBALS,
    transform: { ...preset.transform, [SOURCE]: ['<rootDir>/test-utils/transformer.js', babelOptions] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED.join('|')})`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup.js',
      '<rootDir>/test-utils/installFakes.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test-utils/eachTest.js'],
  };
}

module.exports = {
  projects: [project('ios', getIOSPreset()), project('android', getAndroidPreset())],
  testTimeout: 120_000,
};
