/** The packages whose React Native build is an ES module or untranspiled source. */
const PHONE_TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  '@firebase/(?!firestore)[^/]*',
  'firebase',
  'immer',
  'react-redux',
  'uuid',
];

const roots = ['<rootDir>/src', '<rootDir>/functions/src', '<rootDir>/dev', '<rootDir>/tests'];
const setupFiles = ['<rootDir>/tests/support/disableKeepAlive.js'];

module.exports = {
  testTimeout: 90_000,
  testSequencer: '<rootDir>/tests/support/testSequencer.js',
  projects: [
    {
      displayName: 'node',
      roots,
      testMatch: ['**/*.test.ts'],
      setupFiles,
      transformIgnorePatterns: ['node_modules/(?!(uuid|iconv-lite)/)'],
    },
    {
      displayName: 'phone',
      preset: '@react-native/jest-preset',
      roots,
      testMatch: ['**/*.test.tsx'],
      setupFiles: [
        ...setupFiles,
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
        '<rootDir>/tests/support/phoneSetup.js',
      ],
      transform: {
        '^.+\\.(js|mjs|ts|tsx)$': 'babel-jest',
        '^.+\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      transformIgnorePatterns: [`node_modules/(?!(${PHONE_TRANSFORMED_PACKAGES.join('|')})/)`],
      // Firestore's React Native build needs XMLHttpRequest, so tests use its Node build.
      moduleNameMapper: {
        '^@firebase/firestore$': require.resolve('@firebase/firestore'),
        '^@firebase/firestore/lite$': require.resolve('@firebase/firestore/lite'),
      },
    },
  ],
};
