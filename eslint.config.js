const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Imports point down this list.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['widgets'],
  ['components/domain'],
  ['components/ui'],
  ['hooks'],
  ['contexts'],
  ['stores'],
  ['services'],
  ['data', 'theme'],
  ['rules'],
].map((folders) => folders.map((folder) => `./src/${folder}`));

const layering = LAYERS.map((target, depth) => ({
  target,
  from: [
    './src/App.tsx',
    './src/realServices.ts',
    './src/register.ts',
    ...LAYERS.slice(0, depth).flat(),
  ],
  message: 'Imports point down the layers in docs/architecture.md.',
}));

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'server/test/**'];

const WHOLE_PACKAGES = [
  'date-fns',
  '@expo/vector-icons',
  '@expo-google-fonts/lora',
  '@expo-google-fonts/plus-jakarta-sans',
].map((name) => ({ name, message: 'Import a subpath, to keep the bundle small.' }));

const NEWER_ZOD = ['zod', 'zod/mini', 'zod/v4'].map((name) => ({
  name,
  message: "Import 'zod/v3': the newer entries add 500 KB to start-up.",
}));

const HEAVY = [...WHOLE_PACKAGES, ...NEWER_ZOD];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'build', 'test-results', '{,dev/}{ios,android}'] },
  expo,
  {
    languageOptions: { globals: globals.node },
    rules: {
      'no-empty': 'error',
      'import/no-duplicates': ['error', { 'prefer-inline': true }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['index', 'sibling']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
      // The type checker covers these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  {
    files: ['index.ts', 'src/**', 'contract/**', 'server/src/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layering,
            {
              target: '.',
              from: ['./dev', './test', './e2e', './bench'],
              message: 'Stand-ins are handed in by the dev entry.',
            },
            { target: ['./contract', './server'], from: './src' },
            { target: ['./contract', './src'], from: './server/src' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**', 'contract/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { paths: [...HEAVY, 'expo-constants'] }],
    },
  },
  {
    files: ['src/rules/**', 'src/stores/**', 'contract/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: HEAVY,
          patterns: [
            { regex: '^(@?react|@?expo|node:)', message: 'Rules and stores know no platform.' },
          ],
        },
      ],
    },
  },
]);
