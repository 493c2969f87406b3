import { render, screen } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { requestAppleCredential } from '../../src/services/device/signIn/appleCredential';
import { requestGoogleCredential } from '../../src/services/device/signIn/googleCredential';
import { ProviderSignInButtons } from '../../src/services/device/signIn/ProviderSignInButtons';

jest.mock('expo-application', () => ({ applicationId: 'com.pamposh.app' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: 'AppleAuthenticationButton',
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => 'nonce-1',
  getRandomValues: (array) =>
    jest.requireActual('node:crypto').randomFillSync(array),
  digestStringAsync: async (_algorithm, text) => `digest-of-${text}`,
}));

const appleCredential = {
  user: 'apple-1',
  identityToken: 'apple-token',
  authorizationCode: 'apple-code',
  fullName: null,
};

function answerGooglePrompt(query: string) {
  jest
    .mocked(openAuthSessionAsync)
    .mockImplementation(async (url, redirectUri) => ({
      type: 'success',
      url: `${redirectUri}?${query}&state=${new URL(url).searchParams.get('state')}`,
    }));
}

function getAuthorizationQuery() {
  const [url] = jest.mocked(openAuthSessionAsync).mock.lastCall;
  return Object.fromEntries(new URL(url).searchParams);
}

beforeEach(() => {
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client';
  process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = 'android-client';
  globalThis.fetch = jest.fn(async () =>
    Response.json({ access_token: 'access-token', id_token: 'google-token' }),
  );
});

test("asks Google for a code with this platform's client id", async () => {
  answerGooglePrompt('code=google-code');

  await requestGoogleCredential();

  expect(getAuthorizationQuery()).toMatchObject({
    client_id: `${Platform.OS}-client`,
    redirect_uri: 'com.pamposh.app:/oauthredirect',
    response_type: 'code',
    scope: 'openid email profile',
  });
});

test("exchanges Google's code with the verifier of its challenge", async () => {
  answerGooglePrompt('code=google-code');

  await requestGoogleCredential();

  const form = new URLSearchParams(jest.mocked(fetch).mock.lastCall[1].body);
  expect(form.get('code')).toBe('google-code');
  expect(`digest-of-${form.get('code_verifier')}`).toBe(
    getAuthorizationQuery().code_challenge,
  );
});

test("returns Google's ID token", async () => {
  answerGooglePrompt('code=google-code');

  expect(await requestGoogleCredential()).toEqual({ idToken: 'google-token' });
});

test('treats a denied Google prompt as a cancellation', async () => {
  answerGooglePrompt('error=access_denied');

  expect(await requestGoogleCredential()).toBeUndefined();
});

test('gives Apple the digest of the nonce and the server the nonce', async () => {
  jest.mocked(signInAsync).mockResolvedValue(appleCredential);

  const credential = await requestAppleCredential();

  expect(jest.mocked(signInAsync).mock.lastCall[0].nonce).toBe(
    'digest-of-nonce-1',
  );
  expect(credential.nonce).toBe('nonce-1');
});

test('keeps the name that Apple gives only once', async () => {
  jest
    .mocked(signInAsync)
    .mockResolvedValueOnce({
      ...appleCredential,
      fullName: { givenName: 'Sana', familyName: 'Qureshi' },
    })
    .mockResolvedValueOnce(appleCredential);
  await requestAppleCredential();

  const credential = await requestAppleCredential();

  expect(credential.name).toBe('Sana Qureshi');
});

test('treats a closed Apple sheet as a cancellation', async () => {
  jest.mocked(signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

  expect(await requestAppleCredential()).toBeUndefined();
});

test('offers Apple on iOS alone', () => {
  render(
    <ProviderSignInButtons
      disabled={false}
      onCredential={jest.fn()}
      onError={jest.fn()}
    />,
  );

  expect(screen.root.findAllByType('AppleAuthenticationButton')).toHaveLength(
    Platform.select({ ios: 1, android: 0 }),
  );
});
