import js from '@eslint/js';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

export default defineConfig(
  { ignores: ['dist', 'storage'] },
  js.configs.recommended,
  typescript.configs.strict,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['{src,dev,bench}/**/*.ts'],
    extends: [
      typescript.configs.recommendedTypeCheckedOnly,
      importX.flatConfigs.typescript,
    ],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test', './bench'] },
            {
              target: [
                './src/database',
                './src/http',
                './src/integrations',
                './src/jobs',
                './src/realtime',
                './src/utils',
              ],
              from: './src/modules',
            },
          ],
        },
      ],
    },
  },
  {
    // The app bundles these files. A package would resolve in server/node_modules, and
    // enter the bundle beside the app's own copy.
    files: ['src/shared/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: String.raw`^(?!\./\w+\.ts$)`,
              message: 'A file in src/shared imports only its siblings.',
            },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'process', 'Buffer'],
    },
  },
);
