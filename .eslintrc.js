const { builtinModules } = require('node:module');

const missingOnHermes = [
  'AbortSignal',
  'Buffer',
  'DOMException',
  'FinalizationRegistry',
  'Intl',
  'TextDecoder',
  'URL',
  'crypto',
  'document',
  'localStorage',
  'navigator',
  'process',
  'structuredClone',
  'window',
].map(name => ({ name, message: 'Missing or incomplete on Hermes.' }));

const methodsMissingOnHermes = [
  'toSorted',
  'fromAsync',
  'groupBy',
  'throwIfAborted',
].map(property => ({ property, message: 'Missing on Hermes.' }));

const closedTo = (target, from) => ({ target, from });

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['android', 'ios', 'build', 'test-results'],
  settings: {
    'import/resolver': { typescript: true },
    'import/ignore': ['node_modules'],
  },
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          closedTo(['./src', './App.tsx'], ['./desktop', './dev']),
          closedTo('./desktop', ['./src', './dev']),
          closedTo('./protocol', ['./src', './desktop', './dev']),
          closedTo(
            ['./App.tsx', './dev', './src/!(service)/**', './src/service/*.ts'],
            './src/service/native',
          ),
        ],
      },
    ],
  },
  overrides: [
    {
      files: '*.mjs',
      parserOptions: { sourceType: 'module', ecmaVersion: 2022 },
    },
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      // Everything that a phone loads.
      files: ['index.js', 'App.tsx', 'src/**', 'protocol/**', 'dev/demo/**'],
      rules: {
        'no-restricted-globals': ['error', ...missingOnHermes],
        'no-restricted-properties': ['error', ...methodsMissingOnHermes],
        'import/no-nodejs-modules': 'error',
        'no-console': 'error',
      },
    },
    {
      files: ['protocol/**', 'src/service/**', 'src/store/**', 'src/schema/**'],
      excludedFiles: 'src/service/native/**',
      rules: {
        'no-restricted-imports': [
          'error',
          { paths: ['react', 'react-native', ...builtinModules] },
        ],
      },
    },
    {
      files: ['__tests__/**', 'e2e/**'],
      env: { browser: true, node: true, jest: true },
      globals: { NodeJS: 'readonly' },
      rules: {
        // Tests are not type-checked, so nothing else would notice a missing import.
        'no-undef': 'error',
        'jest/no-disabled-tests': 'error',
        'jest/no-focused-tests': 'error',
      },
    },
  ],
};
