const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TESTS = ['**/*.test.*', 'test/**', 'e2e/**'];
const NETWORK_MESSAGE = 'Network calls live in src/core/http.ts.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

/** Which other features each feature may import. */
const MAY_IMPORT = {
  bus: [],
  rail: [],
  ads: [],
  push: [],
  'bus-routes': ['bus'],
  nearby: ['bus'],
  saved: ['bus', 'rail'],
  search: ['bus', 'rail'],
  about: ['bus', 'rail', 'nearby'],
};

/** Library calls that contact other hosts, or that cost launch time. */
const BANNED_IMPORTS = [
  {
    name: 'expo-location',
    importNames: ['geocodeAsync', 'reverseGeocodeAsync'],
    message: 'Geocoding sends the position to Apple or Google.',
  },
  {
    name: 'expo-network',
    importNames: ['getIpAddressAsync'],
    message: 'On the web this calls an outside host.',
  },
  {
    name: '@maplibre/maplibre-react-native',
    importNames: ['StaticMapImageManager', 'LocationManager', 'UserLocation'],
    message: 'The map makes no requests or fixes beyond its own tiles.',
  },
  { name: 'expo/fetch', message: NETWORK_MESSAGE },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import each icon by its own path.',
  },
];

const zone = (target, from, except = []) => ({ target, from, except });

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'android', 'ios', 'public/maplibre'] },
  expo,
  {
    files: ['*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-imports': ['error', { paths: BANNED_IMPORTS }],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, 'sendBeacon', 'createPack'].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            zone('src/core', ['src/features', 'src/shell', 'src/app']),
            zone('src/features', ['src/shell', 'src/app']),
            ...Object.entries(MAY_IMPORT).map(([feature, others]) =>
              zone(`src/features/${feature}`, 'src/features', [
                feature,
                ...others,
              ]),
            ),
          ],
        },
      ],
    },
  },
  {
    files: ['src/features/**/domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex:
                '^(react|expo|zustand$|@maplibre)|/(data|presentation|ui)/',
              message: 'A domain folder is plain TypeScript.',
            },
          ],
        },
      ],
    },
  },
  { files: ['src/core/http.ts'], rules: { 'no-restricted-globals': 'off' } },
  {
    files: TESTS,
    // A jest.mock factory cannot use imports.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
