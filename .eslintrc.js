const RELEASE_CODE = ['./src', './web', './functions/src', './index.js'];

/** Imports point down: app → features → shared, core → domain. */
const IMPORT_ZONES = [
  { target: RELEASE_CODE, from: ['./dev', './tests', './scripts', './bench'] },
  { target: './src', from: ['./web', './functions'] },
  { target: './src/features', from: './src/app' },
  { target: ['./src/shared', './src/core'], from: ['./src/app', './src/features'] },
  { target: './src/core', from: './src/shared' },
  { target: ['./src/domain', './functions/src'], from: './src', except: ['./domain'] },
];

const HERMES_MESSAGE = 'Hermes does not implement this, although Node and browsers do.';
const GLOBALS_MISSING_IN_HERMES = ['Buffer', 'TextDecoder', 'crypto', 'structuredClone'];
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
];

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['dist', 'functions/lib', 'coverage'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    // `void` marks a promise that handles its own rejection.
    'no-void': 'off',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
      rules: {
        'no-undef': 'off',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-floating-promises': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    { files: ['*.js'], env: { node: true } },
    {
      files: ['src/**', 'dev/phone/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-globals': [
          'error',
          ...GLOBALS_MISSING_IN_HERMES.map(name => ({ name, message: HERMES_MESSAGE })),
        ],
        'no-restricted-properties': [
          'error',
          ...PROPERTIES_MISSING_IN_HERMES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
        ],
      },
    },
    {
      files: ['src/domain/**'],
      rules: {
        'no-restricted-imports': ['error', { patterns: ['react*', '@react*', 'firebase*'] }],
      },
    },
    { files: TEST_FILES, rules: { 'import/no-restricted-paths': 'off' } },
  ],
};
