import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

/** A module imports only those above it. Add a new module below all that it imports. */
const MODULE_ORDER = [
  'audit',
  'health',
  'appLinks',
  'weather',
  'notifications',
  'media',
  'users',
  'operator',
  'rewards',
  'hotels',
  'catalogue',
  'seasons',
  'deals',
  'reels',
  'wishlist',
  'bookings',
  'enquiries',
  'payments',
  'advisories',
  'cancellations',
  'rescheduling',
  'changes',
  'receipts',
  'reviews',
  'chat',
  'waitlist',
  'vouchers',
  'staffHotels',
  'drivers',
  'reservations',
  'checklists',
  'margins',
  'operations',
  'tax',
  'site',
  'bookingPages',
  'quotations',
  'accounts',
];

// A directory that MODULE_ORDER lacks can neither import a module nor be imported by one.
const moduleZones = readdirSync(`${import.meta.dirname}/src/modules`, {
  withFileTypes: true,
})
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => ({
    target: `./src/modules/${name}`,
    from: './src/modules',
    except: [
      name,
      ...MODULE_ORDER.slice(0, Math.max(0, MODULE_ORDER.indexOf(name))),
    ],
    message: `"${name}" imports only the modules above it in MODULE_ORDER (eslint.config.js).`,
  }));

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
            ...moduleZones,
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
