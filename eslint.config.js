import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const TESTS = ['**/test/**', 'dev/testing/**', 'e2e/**', '*.config.ts'];

// Each of the app's folders may import only from those after it.
const APP_LAYERS = [
  'app',
  'features',
  'navigation',
  'components',
  'services',
  'storage',
  'device',
  'theme',
].map((layer) => `mobile/src/${layer}`);

const appLayerZones = APP_LAYERS.slice(1).map((target, index) => ({
  target,
  from: APP_LAYERS.slice(0, index + 1),
}));

const workspaceZones = [
  { target: 'domain/src', from: ['server', 'mobile', 'dev'] },
  { target: 'server/src', from: ['mobile', 'dev'] },
  { target: ['mobile/src', 'mobile/index.tsx'], from: ['server', 'dev'] },
];

// Node and Chromium have these, so no test would show that the phone's engine does not.
const HERMES_LACKS = [
  'MemberExpression[property.name=/^(toSorted|formatToParts|formatRange|throwIfAborted)$/]',
  'MemberExpression[object.name=/^(Array|Map|Object)$/][property.name=/^(fromAsync|groupBy)$/]',
  'MemberExpression[object.name=Intl][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  'Identifier[name=/^(FinalizationRegistry|Iterator|crypto)$/]',
  'Literal[regex.flags=/v/]',
  // An iterator's helpers, as in `rows.values().filter()`.
  'MemberExpression > CallExpression.object[arguments.length=0][callee.property.name=/^(entries|keys|values)$/]',
  'MemberExpression > CallExpression.object[callee.property.name=matchAll]',
].map((selector) => ({ selector, message: 'Hermes, the phone’s JavaScript engine, lacks this.' }));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'mobile/android', 'mobile/ios']),
  expo,
  {
    settings: {
      'import/ignore': ['node_modules'],
      'import/internal-regex': '^@/',
      'import/resolver': {
        typescript: {
          project: ['tsconfig.json', 'mobile/tsconfig.json', 'dev/preview/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...workspaceZones, ...appLayerZones] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@feenote/**', group: 'external' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          named: true,
        },
      ],
      // TypeScript checks these, and knows the packages' types.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-deprecated': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['domain/src/**', 'mobile/src/**'],
    rules: { 'no-restricted-syntax': ['error', ...HERMES_LACKS] },
  },
  {
    // This code runs in Node, and its pages are Preact, which takes HTML's own attribute names.
    files: ['server/**', 'dev/server/**', 'bench/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'react/no-unknown-property': 'off' },
  },
);
