const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A directory of src/ may import from its own layer and from the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['stores'],
  ['storage'],
  ['services', 'theme', 'i18n'],
  ['data'],
  ['domain'],
];

const toSourcePath = (directory) => `./src/${directory}`;

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map(toSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(toSourcePath),
}));

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const BROWSER_GLOBALS = ['window', 'document', 'localStorage', 'navigator'];

const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    rules: {
      // These rules parse every imported package; tsc reports the same errors.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    files: ['*.config.js', 'dev/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'no-nested-ternary': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './src', from: ['./dev', './test', './e2e'] }] },
      ],
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS, ...BROWSER_GLOBALS],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
      'no-restricted-imports': [
        'error',
        ...['lodash', 'date-fns', '@expo/vector-icons', '@expo-google-fonts/inter'].map((name) => ({
          name,
          message: 'Import by subpath: the package index bundles every module.',
        })),
      ],
    },
  },
]);
