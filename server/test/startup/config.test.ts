import { generateKeyPairSync } from 'node:crypto';
import { expect, test } from 'vitest';
import { parseConfig } from '../../src/config.ts';
import { parseOidcSettings } from '../../src/integrations/identity/oidcSettings.ts';
import { parseOpenMeteoSettings } from '../../src/integrations/weather/openMeteoProvider.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/pamposh',
  PUBLIC_BASE_URL: 'https://pamposh.test',
  MEDIA_DIRECTORY: '/srv/media',
};

function buildAppleVariables(privateKeyText: string) {
  return {
    GOOGLE_CLIENT_IDS: 'android-client',
    APPLE_BUNDLE_ID: 'test.pamposh.app',
    APPLE_TEAM_ID: 'TEAM1',
    APPLE_KEY_ID: 'KEY1',
    APPLE_PRIVATE_KEY: privateKeyText,
  };
}

test('an empty variable takes its default', () => {
  expect(parseConfig({ ...REQUIRED_VARIABLES, PORT: '' }).port).toBe(3000);
});

test('PUBLIC_BASE_URL loses its trailing slash', () => {
  const config = parseConfig({
    ...REQUIRED_VARIABLES,
    PUBLIC_BASE_URL: 'https://pamposh.test/',
  });

  expect(config.publicBaseUrl).toBe('https://pamposh.test');
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/pamposh'],
  ['PUBLIC_BASE_URL', 'pamposh.test'],
  ['MEDIA_DIRECTORY', ''],
  ['PORT', '70000'],
  ['DATABASE_POOL_SIZE', '3'],
  ['RATE_LIMIT_PER_USER', '0'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['LOG_LEVEL', 'verbose'],
  ['ANDROID_PACKAGE_NAME', 'com.pamposh;end'],
  ['APP_STORE_ID', 'id123'],
])('%s="%s" is rejected by name', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(
    `Invalid configuration:\n  ${name}: `,
  );
});

test('a SHA-1 fingerprint is rejected', () => {
  const environment = {
    ...REQUIRED_VARIABLES,
    ANDROID_PACKAGE_NAME: 'test.pamposh.app',
    ANDROID_CERTIFICATE_FINGERPRINTS: `${'AB:'.repeat(19)}AB`,
  };

  expect(() => parseConfig(environment)).toThrow(
    'ANDROID_CERTIFICATE_FINGERPRINTS.0: expected a SHA-256 fingerprint',
  );
});

test('a fingerprint makes ANDROID_PACKAGE_NAME required', () => {
  const environment = {
    ...REQUIRED_VARIABLES,
    ANDROID_CERTIFICATE_FINGERPRINTS: `${'AB:'.repeat(31)}AB`,
  };

  expect(() => parseConfig(environment)).toThrow(
    'ANDROID_PACKAGE_NAME: not set',
  );
});

test('the error for an invalid DATABASE_URL omits its password', () => {
  const environment = {
    ...REQUIRED_VARIABLES,
    DATABASE_URL: 'mysql://user:secret@localhost/pamposh',
  };

  expect(() => parseConfig(environment)).toThrow(
    /^Invalid configuration:\s+DATABASE_URL: Invalid URL$/,
  );
});

test('GOOGLE_CLIENT_IDS ignores spaces and a trailing comma', () => {
  const { google } = parseOidcSettings({ GOOGLE_CLIENT_IDS: 'android, ios,' });

  expect(google.clientIds).toEqual(['android', 'ios']);
});

test.each([
  [undefined, ['web']],
  ['ios', ['ios', 'web']],
])(
  'a Web client with GOOGLE_CLIENT_IDS=%s accepts the audiences %j',
  (clientIds, expectedClientIds) => {
    const { google } = parseOidcSettings({
      GOOGLE_CLIENT_IDS: clientIds,
      GOOGLE_WEB_CLIENT_ID: 'web',
      GOOGLE_WEB_CLIENT_SECRET: 'secret',
      ANDROID_PACKAGE_NAME: 'test.pamposh.app',
    });

    expect(google.clientIds).toEqual(expectedClientIds);
  },
);

test('GOOGLE_WEB_CLIENT_ID makes its secret and the package name required', () => {
  expect(() => parseOidcSettings({ GOOGLE_WEB_CLIENT_ID: 'web' })).toThrow(
    'GOOGLE_WEB_CLIENT_SECRET: not set\n  ANDROID_PACKAGE_NAME: not set',
  );
});

test('one Apple variable makes the others required', () => {
  const environment = { GOOGLE_CLIENT_IDS: 'android', APPLE_TEAM_ID: 'TEAM1' };

  expect(() => parseOidcSettings(environment)).toThrow(
    'APPLE_BUNDLE_ID: not set',
  );
});

test('APPLE_PRIVATE_KEY accepts escaped line breaks', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const pem = privateKey.export({ type: 'pkcs8', format: 'pem' });

  const { apple } = parseOidcSettings(
    buildAppleVariables(pem.replaceAll('\n', '\\n')),
  );

  expect(apple.privateKey.equals(privateKey)).toBe(true);
});

test('APPLE_PRIVATE_KEY rejects a file name', () => {
  expect(() => parseOidcSettings(buildAppleVariables('AuthKey.p8'))).toThrow(
    'APPLE_PRIVATE_KEY: expected the text of a .p8 file',
  );
});

test('the weather provider has no default host', () => {
  expect(parseOpenMeteoSettings({ WEATHER_API_KEY: 'key-1' })).toBeUndefined();
});
