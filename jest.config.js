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

// Only the device adapters and the reels read `Platform`, so only their tests run twice.
const testPatternsByPlatform = {
  android: ['**/*.test.{ts,tsx}'],
  ios: ['services/*.test.{ts,tsx}', 'screens/mapAndReels.test.tsx'],
};

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: Object.entries(testPatternsByPlatform).map(
    ([platform, patterns]) => ({
      preset: `jest-expo/${platform}`,
      roots: ['<rootDir>/test', '<rootDir>/src'],
      testMatch: patterns.map((pattern) => `<rootDir>/test/${pattern}`),
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/test/support/setup.tsx'],
      transformIgnorePatterns: [
        `/node_modules/(?!${packagesToTransform.join('|')})`,
      ],
    }),
  ),
};
