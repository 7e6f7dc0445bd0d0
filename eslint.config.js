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

const NETWORK_MESSAGE = 'The app makes no network requests.';

const NETWORK_PROPERTIES = [
  ...['global', 'globalThis', 'self'].flatMap((object) =>
    NETWORK_GLOBALS.map((property) => ({ object, property })),
  ),
  // Transfers of expo-file-system, and remote images.
  { property: 'downloadFileAsync' },
  { property: 'createDownloadTask' },
  { property: 'upload' },
  { property: 'createUploadTask' },
  { object: 'Image', property: 'prefetch' },
].map((restriction) => ({ ...restriction, message: NETWORK_MESSAGE }));

const NETWORK_IMPORTS = [
  { name: 'expo/fetch' },
  { name: 'expo-file-system/legacy' },
  { name: 'expo-file-system', importNames: ['DownloadTask', 'UploadTask'] },
  { name: 'react-native-svg', importNames: ['SvgUri', 'SvgFromUri', 'fetchText'] },
].map((restriction) => ({ ...restriction, message: NETWORK_MESSAGE }));

/** Images, fonts and audio players fetch any URL that they are given as a source. */
const NETWORK_URL_PATTERN = '/^(https?|wss?):/i';

const NETWORK_SYNTAX = [
  `Literal[value=${NETWORK_URL_PATTERN}]`,
  `TemplateElement[value.raw=${NETWORK_URL_PATTERN}]`,
].map((selector) => ({ selector, message: NETWORK_MESSAGE }));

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
      'no-restricted-properties': ['error', ...NETWORK_PROPERTIES, ...PROPERTIES_MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', ...NETWORK_SYNTAX],
      'no-restricted-imports': [
        'error',
        ...NETWORK_IMPORTS,
        ...['lodash', 'date-fns', '@expo/vector-icons', '@expo-google-fonts/inter'].map((name) => ({
          name,
          message: 'Import by subpath: the package index bundles every module.',
        })),
      ],
    },
  },
]);
