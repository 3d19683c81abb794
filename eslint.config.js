import js from '@eslint/js'
import stylistic from '@stylistic/eslint-plugin'
import jest from 'eslint-plugin-jest'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import tseslint from 'typescript-eslint'

/** Imports point one way: the app and the backend use the packages, and nothing uses `dev`. */
const mayNotImport = (files, workspaces, modules = []) => ({
  files,
  ignores: ['**/__tests__/**'],
  rules: {
    'no-restricted-imports': ['error', {
      patterns: [{
        regex: [`^(@mietfluss/|(\\.\\./)+)(${workspaces.join('|')})(/|$)`, ...modules].join('|'),
        message: 'Imports point one way: see docs/architecture.md.',
      }],
    }],
  },
})

export default defineConfig(
  globalIgnores(['**/dist/', '**/.cache/', '**/.expo/', '**/coverage/', 'test-results/', 'playwright-report/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  stylistic.configs.customize({ braceStyle: '1tbs', arrowParens: true, quoteProps: 'as-needed' }),
  {
    languageOptions: { globals: globals.node },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'func-style': 'error',
      'prefer-arrow-callback': 'error',
      '@stylistic/quotes': ['error', 'single', { avoidEscape: true }],
      '@stylistic/jsx-one-expression-per-line': 'off',
      '@stylistic/multiline-ternary': 'off',
      '@stylistic/operator-linebreak': ['error', 'before', { overrides: { '=': 'ignore' } }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['mobile/**', '**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['backend/src/**', 'packages/*/src/**', 'mobile/**'], ignores: ['backend/src/cli/**'], rules: { 'no-console': 'error' } },
  {
    files: ['packages/mietfluss-core/src/**'],
    rules: {
      'no-restricted-properties': ['error', { object: 'Date', property: 'now' }, { object: 'Math', property: 'random' }],
      'no-restricted-syntax': ['error', { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: 'The core has no clock.' }],
    },
  },
  { files: ['**/__tests__/**'], extends: [jest.configs['flat/recommended']] },
  mayNotImport(['packages/**'], ['backend', 'mobile', 'dev'], ['^node:']),
  mayNotImport(['backend/**'], ['mobile', 'dev']),
  mayNotImport(['mobile/**'], ['backend', 'dev']),
)
