process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// Far from India, so that a date read in the phone's own time zone fails a test.
process.env.TZ = 'America/Los_Angeles';

const packagesToTransform = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test', '<rootDir>/src'],
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.tsx'],
    transformIgnorePatterns: [
      `/node_modules/(?!${packagesToTransform.join('|')})`,
    ],
  })),
};
