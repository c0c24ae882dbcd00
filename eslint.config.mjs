import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { importConfigs } from './scripts/eslint/imports.mjs';
import { runtimeConfigs } from './scripts/eslint/runtime.mjs';

const TYPESCRIPT_FILES = ['**/*.{ts,tsx,mts}'];
const TEST_FILES = ['src/__tests__/**', 'test/**', 'e2e/**'];

/** Props and object properties whose value a user sees or hears. */
const USER_FACING_NAME =
  /^(aria-label|aria-valuetext|label|title|subtitle|message|placeholder|hint|text|\w+(Label|Title|Message|Hint|Text))$/;

export default defineConfig(
  globalIgnores(['android', 'ios', 'vendor', 'coverage', '**/build']),
  js.configs.recommended,
  { rules: { curly: 'error', eqeqeq: 'error' } },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: TYPESCRIPT_FILES,
    extends: [
      typescript.configs.recommended,
      reactHooks.configs.flat.recommended,
    ],
    languageOptions: {
      parserOptions: {
        project: 'tsconfig.eslint.json',
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // A union of aliases, such as `LocalDay | LocalTime`, documents its formats.
      '@typescript-eslint/no-duplicate-type-constituents': 'off',
      // An `async` function with no `await` turns a throw into a rejection.
      '@typescript-eslint/require-await': 'off',
      // Services are closures that never use `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    // A `jest.mock` factory cannot use the file's imports.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['App.tsx', 'src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: [USER_FACING_NAME] },
          'object-properties': { include: [USER_FACING_NAME] },
          // Their arguments are translation keys and format names.
          callees: { exclude: ['t', 'format\\w+'] },
          'should-validate-template': true,
        },
      ],
    },
  },
  importConfigs,
  runtimeConfigs,
);
