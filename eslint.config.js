const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');
const literalTextConfig = require('./eslint.literalText');

module.exports = defineConfig(
  {
    ignores: [
      'server',
      '**/dist',
      '**/.expo',
      'src/services/api/generatedApi.ts',
    ],
  },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-self-compare': 'error',
      // These rules parse every imported package, for what tsc already checks.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    languageOptions: {
      parser: typescript.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./src', './dev', './index.ts'],
              from: './server',
              except: ['./src/shared'],
            },
            {
              target: ['./src', './index.ts'],
              from: ['./dev', './test', './e2e'],
            },
            {
              target: ['./src/screens', './src/routes'],
              from: './src/navigation',
            },
            {
              target: ['./src/components', './src/hooks'],
              from: './src/screens',
            },
            {
              target: './src/store',
              from: ['./src/screens', './src/components', './src/hooks'],
            },
            {
              target: './src/services',
              from: [
                './src/screens',
                './src/components',
                './src/hooks',
                './src/store',
              ],
            },
          ],
        },
      ],
    },
  },
  literalTextConfig,
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
);
