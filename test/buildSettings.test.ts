import { assertBuildSettings } from '../app.config';

const COMMON_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://pamposh.test',
  EAS_PROJECT_ID: 'project-1',
  BUILD_NUMBER: '7',
};
const IOS_SETTINGS = {
  ...COMMON_SETTINGS,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client',
};
const ANDROID_SETTINGS = {
  ...COMMON_SETTINGS,
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web-client',
  GOOGLE_SERVICES_FILE: 'google-services.json',
};

test('a build without settings fails with the name of each one', () => {
  expect(() => assertBuildSettings('android', {})).toThrow(
    `Invalid settings for the android build:
  EAS_PROJECT_ID: not set
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: not set
  GOOGLE_SERVICES_FILE: not set
  EXPO_PUBLIC_API_URL: expected https://<host> in lower case, without a port or path
  BUILD_NUMBER: expected a positive integer`,
  );
});

test.each([
  ['android', ANDROID_SETTINGS],
  ['ios', IOS_SETTINGS],
])(
  'a build for %s needs no setting of the other platform',
  (platform, settings) => {
    expect(() => assertBuildSettings(platform, settings)).not.toThrow();
  },
);

test.each([
  ['EXPO_PUBLIC_API_URL', 'http://pamposh.test'],
  ['EXPO_PUBLIC_API_URL', 'https://pamposh.test:8443'],
  ['EXPO_PUBLIC_API_URL', 'https://pamposh.test/api'],
  ['EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID', ''],
  ['BUILD_NUMBER', '1.2'],
])('%s="%s" is rejected by name', (name, value) => {
  expect(() =>
    assertBuildSettings('ios', { ...IOS_SETTINGS, [name]: value }),
  ).toThrow(`${name}: `);
});

test('EAS Build needs no BUILD_NUMBER', () => {
  const settings = { ...IOS_SETTINGS, BUILD_NUMBER: '', EAS_BUILD: 'true' };

  expect(() => assertBuildSettings('ios', settings)).not.toThrow();
});
