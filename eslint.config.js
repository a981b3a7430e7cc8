const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const { getImportRestrictions, LAYERS } = require('./dev/lint/importRestrictions');
const { HERMES_PROPERTY_RESTRICTIONS, SYNTAX_RESTRICTIONS } = require('./dev/lint/phoneRestrictions');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];
const SHIPPED_FILES = ['index.tsx', ...LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`)];

module.exports = defineConfig([
  globalIgnores(['server', 'output', 'android', 'ios', '**/.expo', 'dev/preview/public', '**/*.generated.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  // Playwright requires a fixture's first parameter to be an object pattern, even an empty one.
  { files: ['test/e2e/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'crypto', 'document', 'localStorage', 'navigator', 'window', '__DEV__'],
      'no-restricted-properties': ['error', ...HERMES_PROPERTY_RESTRICTIONS],
      'no-restricted-syntax': ['error', ...SYNTAX_RESTRICTIONS],
    },
  },
  ...LAYERS.map((layer) => ({
    files: [`${layer}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', getImportRestrictions(layer)] },
  })),
]);
