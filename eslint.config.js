const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const APP_FILES = ['*.{ts,tsx}', '{app,components,features,lib,modules,stores}/**/*.{ts,tsx}'];
const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const NETWORK_MESSAGE = 'App code makes no network calls.';

/** Each layer with the directories that it must not import. */
const FORBIDDEN_IMPORTS_BY_LAYER = {
  features: ['app'],
  components: ['app', 'features', 'stores'],
  stores: ['app', 'features', 'components'],
  lib: ['app', 'features', 'components', 'stores'],
};

const layerZones = Object.entries(FORBIDDEN_IMPORTS_BY_LAYER).map(([layer, directories]) => ({
  target: `./${layer}`,
  from: directories.map((directory) => `./${directory}`),
}));

const restrictedPackages = [
  { name: 'expo/fetch', message: NETWORK_MESSAGE },
  { name: 'date-fns', message: 'Import one function, such as date-fns/addDays.' },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import one icon, such as lucide-react-native/icons/sun.',
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist', 'output', 'android', 'ios', '**/.expo'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: '.', from: ['./dev', './test', './tools'] }] },
      ],
      'no-restricted-globals': [
        'error',
        {
          checkGlobalObject: true,
          globals: [
            ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
            { name: '__DEV__', message: 'Pass stand-ins from the dev entry point.' },
          ],
        },
      ],
      'no-restricted-imports': ['error', { paths: restrictedPackages }],
    },
  },
  {
    files: ['features/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...restrictedPackages,
            {
              name: 'react-native',
              importNames: [
                'Pressable',
                'TouchableOpacity',
                'Button',
                'Switch',
                'Text',
                'TextInput',
              ],
              message: 'Use the design system, whose controls require an accessible name.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['lib/{practice,insights}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: restrictedPackages,
          patterns: [
            {
              group: ['react', 'react-native*', 'expo*', '**/storage/*'],
              allowTypeImports: true,
              message: 'Rules are pure functions: no React and no storage.',
            },
          ],
        },
      ],
    },
  },
]);
