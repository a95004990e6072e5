const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig } = require('eslint/config');

/** Top to bottom: a layer imports only from itself and the ones after it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['core'],
  ['services'],
  ['domain'],
  ['supabase/functions/_shared/rules'],
  ['types', 'utils', 'locales'],
];
const TESTS = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**', 'bench/scenarios/**'];
const DEVICE_AND_SERVER = [
  '@supabase/supabase-js',
  '@react-native-async-storage/async-storage',
  'expo-audio',
  'expo-file-system',
  'expo-network',
  'expo-print',
  'expo-secure-store',
  'expo-sharing',
  'expo-speech',
];

const filesIn = (folders) => folders.map((folder) => `${folder}/**/*.{ts,tsx}`);

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports point down the layers: see docs/architecture.md.',
  })),
  { target: ['app', 'components'], from: 'services', message: 'Reach services through hooks/ or core/.' },
  {
    target: LAYERS.flat(),
    from: ['content', 'scripts', 'tests', 'e2e', 'bench'],
    message: 'This folder is not part of the app.',
  },
];

module.exports = defineConfig([
  { ignores: ['.cache/', '.expo/', 'dist/', 'content/media/'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    // The type checker covers these, and they parse every dependency.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], ignores: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: filesIn(LAYERS.flat()),
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: filesIn(LAYERS.flat().filter((folder) => folder !== 'services')),
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: DEVICE_AND_SERVER.map((name) => ({
            name,
            message: 'Only services/ uses this.',
            allowTypeImports: true,
          })),
        },
      ],
    },
  },
  {
    files: filesIn(['app', 'components']),
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          // A lone camelCase word is a key or a token's name.
          words: { exclude: ['[0-9!-/:-@[-`{-~]+', '[a-z][a-zA-Z]*'] },
          'jsx-attributes': {
            include: ['title', 'label', 'message', 'hint', 'placeholder', 'aria-label', 'accessibilityLabel'],
          },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours are tokens: see utils/tokens.ts.',
        },
        {
          selector:
            'JSXElement[openingElement.name.name!=/Words$|^Text$/] > JSXExpressionContainer > Literal',
          message: 'A phone cannot draw a string outside a text component.',
        },
      ],
    },
  },
]);
