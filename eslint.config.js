const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18nextPlugin = require('eslint-plugin-i18next');

// A layer may import only the layers after it.
const LAYERS = ['app', 'components', 'context', 'lib', 'constants'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];
const APP_FILES = LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`);
const PLATFORM_PACKAGES = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', 'zustand'];

const HERMES_MESSAGE = 'Hermes does not implement this on iOS and Android.';
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'formatRange' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Locale', 'Segmenter', 'supportedValuesOf'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];

function restrictImports(files, restrictedPatterns, ignores = []) {
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns: restrictedPatterns }] },
  };
}

function getOuterLayerPatterns(layer) {
  return ['dev', ...LAYERS.slice(0, LAYERS.indexOf(layer))].map((outerLayer) => `@/${outerLayer}/*`);
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'output/', 'test-results/'] },
  expoConfig,
  {
    // tsc checks imports; these rules repeat that work by parsing every dependency.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  ...LAYERS.map((layer) => restrictImports([`${layer}/**`], getOuterLayerPatterns(layer))),
  restrictImports(['lib/**'], [...getOuterLayerPatterns('lib'), ...PLATFORM_PACKAGES], ['lib/device/**']),
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    plugins: { i18next: i18nextPlugin },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: HERMES_MESSAGE },
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|flatMap|find|some|every|reduce|take|drop|toArray|forEach)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: `Iterator helper. ${HERMES_MESSAGE}`,
        },
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'The app has no web branch; dev/ passes stand-ins through DeviceServices.',
        },
      ],
    },
  },
]);
