const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** From the outermost layer to the innermost. A layer imports only from itself and the layers after it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['store'],
  ['services'],
  ['constants'],
  ['domain', 'recognition'],
];
const SHIPPED_DIRECTORIES = [...LAYERS.flat(), 'modules'];
const SHIPPED_FILES = ['index.ts', `{${SHIPPED_DIRECTORIES}}/**/*.{ts,tsx}`];
const TEST_FILES = ['**/__tests__/**', '**/*.bench.*', 'e2e/**', 'test/**'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1).flat() })),
  { target: ['index.ts', ...SHIPPED_DIRECTORIES], from: ['dev', 'e2e', 'scripts', 'test'] },
  {
    target: ['app', 'components', 'hooks', 'store', 'services/*.ts', 'constants', 'domain', 'recognition'],
    from: ['services/device', 'modules'],
    message: 'Only an entry point imports device adapters, and only they import native modules.',
  },
];

const INTL_MEMBERS_MISSING_IN_HERMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

module.exports = defineConfig([
  globalIgnores(['**/.expo', 'android', 'ios', 'coverage', 'dist', 'dev/public', 'test-results']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      // tsc reports the same faults without parsing every imported package a second time.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@/**', group: 'internal' },
            { pattern: './**', group: 'sibling', position: 'after' },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
          distinctGroup: false,
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.source.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
      'no-restricted-globals': ['error', 'document', 'localStorage', 'navigator', 'window'],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import date-fns/<function>: the root bundles every function.' },
      ],
      'no-restricted-properties': [
        'error',
        ...INTL_MEMBERS_MISSING_IN_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
        { property: 'toSorted', message: 'Hermes does not implement it.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'Browser-specific code belongs in dev/.' },
      ],
    },
  },
  {
    files: ['{domain,recognition}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo|zustand)', message: 'This layer is pure TypeScript.' }] },
      ],
    },
  },
]);
