const { readdirSync } = require('node:fs');
const { join } = require('node:path');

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
  // What two features share belongs in src/components.
  ...readdirSync(join(__dirname, 'src/screens')).map((featureName) => ({
    target: `./src/screens/${featureName}`,
    from: './src/screens',
    except: [`./${featureName}`],
  })),
  {
    target: ['./src/services', './src/utils', './src/constants'],
    from: ['./src/screens', './src/components', './src/hooks', './src/navigation'],
  },
];

// Node and browsers have these, so neither the tests nor the browser preview would detect their use.
const HERMES_MESSAGE = 'Hermes is not known to implement this.';
const NON_HERMES_GLOBALS = [
  'Atomics',
  'Buffer',
  'crypto',
  'document',
  'FinalizationRegistry',
  'indexedDB',
  'Iterator',
  'localStorage',
  'SharedArrayBuffer',
  'WebAssembly',
];
const NON_HERMES_STATIC_PROPERTIES = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try'],
  RegExp: ['escape'],
};
const NON_HERMES_CALL_SELECTORS = [
  'CallExpression[callee.property.name="toSorted"]',
  // Set methods. zod has functions of the same names.
  'CallExpression[callee.object.name!="z"][callee.property.name=/^(union|intersection|difference|symmetricDifference|isSubsetOf|isSupersetOf|isDisjointFrom)$/]',
  // Iterator helpers, as in `map.values().filter(…)`.
  'CallExpression[callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0][callee.property.name!="next"]',
];

const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...NON_HERMES_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...Object.entries(NON_HERMES_STATIC_PROPERTIES).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
    ),
    ...['toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map((property) => ({
      property,
      message: 'The Intl polyfill defaults to UTC and US English. Use src/utils.',
    })),
  ],
  'no-restricted-syntax': [
    'error',
    ...NON_HERMES_CALL_SELECTORS.map((selector) => ({ selector, message: HERMES_MESSAGE })),
  ],
};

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
    settings: { 'import/ignore': ['node_modules/(?!@rotaline/)'] },
    rules: {
      'max-lines': ['error', 250],
      'no-console': 'error',
      'no-empty': 'error',
      'prefer-const': 'error',
      // Expo's preset leaves this check to a type checker.
      'import/named': 'error',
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
      ...HERMES_RULES,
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
