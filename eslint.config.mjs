import { configs, plugins } from 'eslint-config-airbnb-extended';
import { createNodeResolver } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import prettier from 'eslint-plugin-prettier/recommended';
import globals from 'globals';

import { nativeLibraries, zones } from './dev_scripts/importRules.mjs';

const TESTS = ['**/*.test.js'];
const EXTENSIONS = ['.js', '.json', '.ios.js', '.android.js'];
const message = 'Hermes, the engine on the phone, does not have it.';

export default [
  { ignores: ['android', 'ios', 'build', 'coverage', 'test-results'] },
  plugins.stylistic,
  plugins.importX,
  plugins.react,
  plugins.reactA11y,
  plugins.reactHooks,
  ...configs.base.recommended,
  ...configs.react.recommended,
  prettier,
  {
    name: 'house style',
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    settings: {
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createNodeResolver({ extensions: EXTENSIONS })],
    },
    rules: {
      // Named arrow components, with their stylesheet below and their defaults in the parameters.
      'import-x/prefer-default-export': 'off',
      'no-use-before-define': ['error', { variables: false }],
      'react/function-component-definition': ['error', { namedComponents: 'arrow-function' }],
      'react/require-default-props': ['error', { functions: 'defaultArguments' }],
      'react/jsx-filename-extension': ['error', { extensions: ['.js'] }],
      'react/jsx-props-no-spreading': 'off',
      'react/react-in-jsx-scope': 'off',
      // Packages first, then the project's own files, each in alphabetical order.
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // Redux Toolkit's reducers write to a draft.
      'no-param-reassign': ['error', { props: true, ignorePropertyModificationsFor: ['state'] }],
      'import-x/extensions': ['error', 'ignorePackages', { js: 'never' }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-extraneous-dependencies': [
        'error',
        { devDependencies: [...TESTS, '{dev,dev_scripts,test}/**', '*.config.*'] },
      ],
    },
  },
  {
    name: 'shipped code',
    files: ['index.js', 'src/**/*.js'],
    ignores: TESTS,
    rules: {
      'import-x/no-restricted-paths': ['error', { zones }],
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder', 'crypto'].map(name => ({ name, message })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message },
        { object: 'Object', property: 'groupBy', message },
        { object: 'Map', property: 'groupBy', message },
        { object: 'Intl', property: 'PluralRules', message },
      ],
    },
  },
  {
    files: ['src/**/*.js'],
    ignores: ['src/device/**'],
    rules: { 'no-restricted-imports': ['error', ...nativeLibraries] },
  },
  {
    files: ['src/widgets/**'],
    rules: { 'no-restricted-imports': ['error', ...nativeLibraries, 'react-redux'] },
  },
  {
    name: 'command-line scripts',
    files: ['dev_scripts/**', 'dev/serve.js'],
    rules: { 'no-console': ['error', { allow: ['info', 'error', 'table'] }] },
  },
  {
    files: [...TESTS, '*.config.js', 'dev/{serve,metro.config}.js', '{dev_scripts,test}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    ...jest.configs['flat/recommended'],
    files: [...TESTS, 'test/**'],
    ignores: ['test/browser/**'],
    languageOptions: { globals: { ...globals.jest, setTimeZone: 'readonly' } },
  },
  {
    files: TESTS,
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }] },
  },
  { linterOptions: { noInlineConfig: true } },
];
