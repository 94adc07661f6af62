import expoConfig from 'eslint-config-expo/flat.js';
import {defineConfig, globalIgnores} from 'eslint/config';
import {configs as typescriptConfigs} from 'typescript-eslint';

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];
const APP_FILES = ['*.{ts,tsx}', '{components,hooks,modules,network,services,stores,theme,utils}/**/*.{ts,tsx}'];
const DEV_APP_FILES = ['dev/index.ts', 'dev/app/**/*.{ts,tsx}'];

const TOOLING_IMPORTS = '(^|\\.\\./|^@hail/)(dev|e2e|benchmarks)(/|$)';
const SERVER_IMPORTS = '(^|\\.\\./|^@hail/)server(/|$)';
const APP_IMPORTS = '^(\\.\\./)*(components|hooks|modules|network|services|stores|theme)(/|$)';

/** Forbids imports that match `patterns`, and development switches, in the production code among `files`. */
function defineImportBoundary(files, patterns) {
  const message = 'Imports point one way: dev -> app and server -> common.';
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', {patterns: patterns.map(regex => ({regex, message}))}],
      'no-restricted-globals': ['error', {name: '__DEV__', message: 'Pass a fake in from an entry point in dev/.'}],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/.expo', '**/dist', 'ios', 'android']),
  {files: [...APP_FILES, ...DEV_APP_FILES, '**/*.{js,cjs,mjs}'], extends: [expoConfig]},
  {
    files: TYPESCRIPT_FILES,
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: {parserOptions: {project: './server/tsconfig.json', tsconfigRootDir: import.meta.dirname}},
    rules: {
      eqeqeq: 'error',
      'no-empty-pattern': ['error', {allowObjectPatternsAsParameters: true}],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unnecessary-condition': 'error',
      '@typescript-eslint/no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', {considerDefaultExhaustiveForUnions: true}],
    },
  },
  {
    files: [...APP_FILES, ...DEV_APP_FILES],
    languageOptions: {parserOptions: {project: './tsconfig.json'}},
    // tsc checks what these rules check, and they parse every imported package again.
    rules: Object.fromEntries(
      ['namespace', 'default', 'no-unresolved', 'no-named-as-default', 'no-named-as-default-member'].map(rule => [
        `import/${rule}`,
        'off',
      ]),
    ),
  },
  {
    files: TEST_FILES,
    extends: [typescriptConfigs.disableTypeChecked],
    rules: {'@typescript-eslint/explicit-function-return-type': 'off'},
  },
  defineImportBoundary(APP_FILES, [TOOLING_IMPORTS, SERVER_IMPORTS, '^\\./(dev|server)/']),
  defineImportBoundary(['server/**/*.ts'], [TOOLING_IMPORTS, APP_IMPORTS]),
  defineImportBoundary(['common/**/*.ts'], [TOOLING_IMPORTS, SERVER_IMPORTS, APP_IMPORTS]),
);
