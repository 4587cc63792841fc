const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const APP_FILES = ['index.js', 'App.js', 'src/**'];
const TEST_FILES = ['test/**', '**/*.test.js'];

// `target` may not import `from`: screens → hooks → services → domain, and functions → domain.
const IMPORT_BOUNDARIES = [
  { target: ['./index.js', './App.js', './src'], from: ['./functions', './dev', './test'] },
  { target: './functions', from: ['./src', './dev', './test'] },
  { target: './domain', from: ['./src', './functions', './dev', './test'] },
  { target: './scripts', from: ['./dev', './test'] },
  { target: './dev', from: './test' },
  { target: ['./src/screens', './src/components'], from: './src/services' },
  { target: ['./src/components', './src/hooks'], from: './src/screens' },
  {
    target: ['./src/services', './src/utils', './src/constants'],
    from: ['./src/screens', './src/components', './src/hooks', './src/navigation'],
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this.';
const PROPERTIES_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'supportedValuesOf' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
];

function restrictImports(group, message) {
  const paths = [
    { name: 'date-fns', message: 'Metro bundles the whole index. Import date-fns/<function>.' },
    { name: '@expo/vector-icons', message: 'The index bundles every font. Import one icon set.' },
  ];
  return { 'no-restricted-imports': ['error', { paths, patterns: [{ group, message }] }] };
}

module.exports = defineConfig([
  globalIgnores(['dist/', 'screenshots/', '**/.expo/']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'max-lines': ['error', 250],
      'no-console': 'error',
      'no-empty': 'error',
      'prefer-const': 'error',
      // These parse every imported package, which makes ESLint several times slower.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_BOUNDARIES }] },
  },
  {
    files: [...APP_FILES, 'domain/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(['node:*'], 'This code runs on the phone.'),
      'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_FROM_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: [...APP_FILES, ...TEST_FILES],
    rules: { 'no-console': ['error', { allow: ['warn', 'error'] }] },
  },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: restrictImports(['node:*', 'react*', 'expo', 'expo-*', 'firebase*'], 'domain/ is pure.'),
  },
  {
    files: ['src/screens/**', 'src/components/**'],
    ignores: TEST_FILES,
    rules: restrictImports(['node:*', 'firebase'], 'Screens get their data from hooks.'),
  },
  {
    files: [
      'functions/**',
      'dev/**',
      'scripts/**',
      'plugins/**',
      '.ci/**',
      '*.config.js',
      ...TEST_FILES,
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
  },
  { files: ['dev/**'], rules: { 'no-console': 'off' } },
]);
