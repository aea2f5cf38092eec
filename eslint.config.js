const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

/** Each layer may import only from the layers after it. */
const LAYERS = ['./app', './components', './hooks', './lib/store'];
const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index).map((upperLayer) => ({ target: layer, from: upperLayer })),
);
const PRODUCT_DIRECTORIES = ['./app', './components', './hooks', './lib', './widgets'];

module.exports = defineConfig([
  globalIgnores(['**/*.gen.ts', '**/.expo/', 'build/', 'ios/', 'android/', 'lib/db/migrations/', 'server/']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescriptEslint.configs.recommended.at(-1)],
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript reports these, and the import plugin parses every dependency again to do so.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/export': 'off',
    },
  },
  {
    files: ['index.tsx', '{app,components,hooks,lib,widgets}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass a stand-in from dev/ instead.' }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './lib', from: ['./app', './components', './hooks'] },
            { target: './lib/!(store|native)/**', from: './lib/store' },
            { target: './lib/domain', from: './lib', except: ['./domain'] },
            {
              target: ['./app', './components', './hooks', './lib/!(native)/**'],
              from: ['./lib/native', './widgets'],
            },
            { target: ['./index.tsx', ...PRODUCT_DIRECTORIES], from: ['./dev', './e2e', './bench'] },
          ],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
