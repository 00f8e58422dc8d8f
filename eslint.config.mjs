import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import { layerOrder } from './dev/lint/layerOrder.mjs';
import { noFeatureCycle } from './dev/lint/noFeatureCycle.mjs';

const lackingInHermes = 'Hermes, the engine on the phone, lacks this.';
const colourLiteral = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Take colours from src/constants/colors.ts.',
};
const moduleLevelVariable = {
  selector:
    ':matches(Program, ExportNamedDeclaration) > VariableDeclaration[kind="let"]',
  message: 'Keep mutable state in a zustand store, BookSession or a worker.',
};

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    'dist',
    '.cache',
    '**/lib',
    'test-results',
    'playwright-report',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.js', 'test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.browser } },
  },
  {
    files: ['App.tsx', '{src,dev,functions}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { disallowTypeAnnotations: false },
      ],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': [
        'error',
        { additionalHooks: '^useBook(Query|Pages)$' },
      ],
    },
  },
  {
    files: ['index.js', 'App.tsx', '{src,functions}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(\\.\\.?/)+(dev|test)(/|$)',
              message: 'Shipped code takes nothing from dev/ or test/.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: 'structuredClone', message: lackingInHermes },
        'window',
        'document',
        'localStorage',
        'location',
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts'].map(property => ({
          property,
          message: lackingInHermes,
        })),
        ...[
          'RelativeTimeFormat',
          'ListFormat',
          'DisplayNames',
          'Segmenter',
          'Locale',
        ].map(property => ({
          object: 'Intl',
          property,
          message: lackingInHermes,
        })),
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    plugins: {
      architecture: {
        rules: {
          'layer-order': layerOrder,
          'no-feature-cycle': noFeatureCycle,
        },
      },
    },
    rules: {
      'architecture/layer-order': 'error',
      'architecture/no-feature-cycle': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['src/constants/colors.ts'],
    rules: {
      'no-restricted-syntax': ['error', colourLiteral],
    },
  },
  {
    files: ['src/store/**/*.ts'],
    rules: {
      'no-restricted-syntax': ['error', colourLiteral, moduleLevelVariable],
    },
  },
);
