const expo = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

const PURE = ['estimates', 'utils', 'constants', 'types'];

/** Imports run one way. Each layer lists the folders that it must not import. */
const FORBIDDEN = {
  app: ['storage', 'device'],
  components: ['app', 'storage', 'device'],
  store: ['app', 'components'],
  storage: ['app', 'components', 'store', 'device'],
  device: ['app', 'components', 'store', 'storage'],
  estimates: ['app', 'components', 'store', 'storage', 'device'],
  utils: ['app', 'components', 'store', 'storage', 'device', 'estimates'],
  constants: ['app', 'components', 'store', 'storage', 'device', 'estimates'],
  types: ['app', 'components', 'store', 'storage', 'device', 'estimates'],
};

const HERMES = 'Jest and tsc accept this, but Hermes may not have it.';
const MISSING_ON_HERMES = [
  ...['toSorted', 'groupBy', 'randomUUID', 'formatToParts'].map((property) => ({ property })),
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((each) => ({ ...each, message: HERMES }));

const STALE_TIME_ZONE = ['toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map(
  (property) => ({ property, message: 'On Hermes this can disagree with Date. Use utils/.' }),
);

module.exports = [
  { ignores: ['dist', 'android', 'ios', '.expo', 'test-results', 'expo-env.d.ts'] },
  ...expo,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: { 'simple-import-sort/imports': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // Nothing may carry the diary to a log or off the device.
      'no-console': 'error',
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'],
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES, ...STALE_TIME_ZONE],
      'import/no-restricted-paths': [
        'error',
        {
          zones: Object.entries(FORBIDDEN).map(([layer, others]) => ({
            target: `./${layer}`,
            from: others.map((other) => `./${other}`),
          })),
        },
      ],
    },
  },
  {
    files: PURE.map((folder) => `${folder}/**`),
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*', '@react*/*'] }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['__tests__/**'], languageOptions: { globals: globals.jest } },
];
