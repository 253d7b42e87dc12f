/** The packages that ship only ES modules or untranspiled React Native source. */
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'color[^/]*',
  'uuid',
];

const commonConfig = {
  roots: ['<rootDir>/src', '<rootDir>/functions/src', '<rootDir>/dev', '<rootDir>/tests'],
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
};

/**
 * The "react-native" export condition selects ES module builds of these packages. Firestore's
 * also needs XMLHttpRequest, so tests use the Node builds.
 */
const NODE_BUILD_PACKAGES = [
  '@firebase/firestore',
  '@firebase/util',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
];

module.exports = {
  testTimeout: 90_000,
  // Most tests wait for the emulators, so two cores run two workers.
  maxWorkers: Math.max(2, require('node:os').availableParallelism() - 1),
  projects: [
    {
      ...commonConfig,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
    },
    {
      ...commonConfig,
      displayName: 'phone',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.tsx'],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
        '<rootDir>/tests/support/phoneSetup.js',
      ],
      transform: {
        '^.+\\.(js|mjs|ts|tsx)$': 'babel-jest',
        '^.+\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      moduleNameMapper: Object.fromEntries(
        NODE_BUILD_PACKAGES.map(name => [`^${name}$`, require.resolve(name)]),
      ),
    },
  ],
};
