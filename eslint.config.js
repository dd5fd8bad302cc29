import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', '.ci/**'];
const APP_FILES = ['{app,dev/browser,dev/phone,dev/stand-ins/app}/**/*.{js,ts,tsx}'];

const DEV_CODE = ['@reagentry/dev*', '**/dev/**', '**/e2e/**', '**/bench/**'];
const APP_CODE = ['@reagentry/app', '**/app/src/**'];
const SERVER_CODE = ['@reagentry/server', '**/server/src/**'];

/** Forbids the non-test files matching `files` to import any of `patterns`. */
function restrictImports(files, patterns) {
  const message = 'See "Import direction" in docs/architecture.md.';
  return {
    files: [`${files}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group: patterns, message }] }] },
  };
}

/** Forbids an app layer to import `higherLayers`. Route types are shared by every layer. */
function restrictAppLayer(layer, higherLayers, packages = []) {
  const layerPatterns = higherLayers.map((higherLayer) => `**/${higherLayer}/*`);
  return restrictImports(`app/src/${layer}`, [
    ...DEV_CODE,
    ...SERVER_CODE,
    ...packages,
    ...layerPatterns,
    '!**/navigation/routes',
  ]);
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'e2e/results/']),
  {
    files: APP_FILES,
    extends: [expoConfig],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "JSXElement > JSXExpressionContainer > Literal[value=' ']",
          message: 'React Native rejects a string outside <Text>, although a browser renders it.',
        },
      ],
    },
  },
  { ignores: APP_FILES, extends: [js.configs.recommended] },
  { files: ['**/*.{ts,tsx}'], extends: [tseslint.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/{vitest,rolldown}.config.ts'],
    languageOptions: {
      parserOptions: {
        project: ['./tsconfig.json', './app/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      eqeqeq: 'error',
    },
  },
  restrictImports('domain', [
    ...DEV_CODE,
    ...APP_CODE,
    ...SERVER_CODE,
    'node:*',
    'react*',
    '@nestjs/*',
  ]),
  restrictImports('server', [...DEV_CODE, ...APP_CODE]),
  restrictImports('app', [...DEV_CODE, ...SERVER_CODE]),
  restrictAppLayer('screens', ['navigation']),
  restrictAppLayer('components', ['navigation', 'screens', 'stores']),
  restrictAppLayer('hooks', ['navigation', 'screens']),
  restrictAppLayer('stores', ['navigation', 'screens', 'hooks', 'components']),
  restrictAppLayer(
    'services',
    ['navigation', 'screens', 'hooks', 'components', 'stores'],
    ['react'],
  ),
);
