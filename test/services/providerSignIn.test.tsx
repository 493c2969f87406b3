import { screen } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { requestAppleCredential } from '../../src/services/device/signIn/appleCredential';
import { ProviderSignInButtons } from '../../src/services/device/signIn/ProviderSignInButtons';
import { buildUser } from '../support/builders';
import { dropRequest, rejectRequest, stallRequest } from '../support/fakeApi';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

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

const FAILURE_MESSAGE = "Sign-in didn't finish. Please try again.";
const GOOGLE_BUTTON = 'Continue with Google';

const expected = Platform.select({
  ios: {
    clientId: 'ios-client',
    redirectUri: 'com.pamposh.app:/oauthredirect',
    exchangeUrl: 'https://oauth2.googleapis.com/token',
  },
  android: {
    clientId: 'web-client',
    redirectUri: 'https://pamposh.test/auth/google/callback',
    exchangeUrl: 'https://pamposh.test/auth/google/token',
  },
});

/** Answers with the request's own state, unless `query` has one. */
function answerGooglePrompt(query: Record<string, string>) {
  jest
    .mocked(openAuthSessionAsync)
    .mockImplementation(async (url, redirectUri) => {
      const state = new URL(url).searchParams.get('state');
      return {
        type: 'success',
        url: `${redirectUri}?${new URLSearchParams({ state, ...query })}`,
      };
    });
}

function getAuthorizationQuery() {
  const [url] = jest.mocked(openAuthSessionAsync).mock.lastCall;
  return Object.fromEntries(new URL(url).searchParams);
}

/** Reads Google's form on iOS, and the server's JSON on Android. */
async function readGrant(request: Request) {
  const body = await request.text();
  if (Platform.OS === 'android') return JSON.parse(body);
  const form = new URLSearchParams(body);
  return {
    authorizationCode: form.get('code'),
    codeVerifier: form.get('code_verifier'),
  };
}

function returnIdToken() {
  return Response.json(
    Platform.select({
      ios: { access_token: 'access-token', id_token: 'google-token' },
      android: { idToken: 'google-token' },
    }),
  );
}

async function stallUntilAbort({ signal }: Request) {
  await new Promise((resolve) => signal.addEventListener('abort', resolve));
  throw new Error('Aborted');
}

async function renderWelcome(answerExchange = returnIdToken) {
  const { api } = await renderApp({
    user: null,
    session: { isBrowsing: false },
    services: { SignInButtons: ProviderSignInButtons },
    routes: {
      'GET /me': buildUser(),
      'POST /auth/google': {
        token: 'new-token',
        user: buildUser(),
        referralOutcome: 'none',
      },
    },
  });
  const grants = [];
  const fetchFromApi = globalThis.fetch;
  globalThis.fetch = async (input, options) => {
    const request = new Request(input, options);
    if (request.url !== expected.exchangeUrl) return fetchFromApi(request);
    grants.push(await readGrant(request));
    return answerExchange(request);
  };
  return { api, grants };
}

beforeEach(() => {
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client';
  process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = 'web-client';
  answerGooglePrompt({ code: 'google-code' });
});

test("asks Google for a code with this platform's client and redirect", async () => {
  await renderWelcome();

  await pressControl(GOOGLE_BUTTON);

  expect(getAuthorizationQuery()).toMatchObject({
    client_id: expected.clientId,
    redirect_uri: expected.redirectUri,
    response_type: 'code',
    code_challenge_method: 'S256',
    scope: 'openid email profile',
    prompt: 'select_account',
  });
});

test("exchanges Google's code with the verifier of its challenge", async () => {
  const { grants } = await renderWelcome();

  await pressControl(GOOGLE_BUTTON);

  expect(grants[0].authorizationCode).toBe('google-code');
  expect(`digest-of-${grants[0].codeVerifier}`).toBe(
    getAuthorizationQuery().code_challenge,
  );
});

test("signs in with Google's ID token", async () => {
  const { api } = await renderWelcome();

  await pressControl(GOOGLE_BUTTON);

  expect(api.listRequests('POST /auth/google')).toMatchObject([
    { body: { idToken: 'google-token' } },
  ]);
});

test("does not exchange a result with another request's state", async () => {
  answerGooglePrompt({ code: 'foreign-code', state: 'foreign-state' });
  const { grants } = await renderWelcome();

  await pressControl(GOOGLE_BUTTON);

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(grants).toEqual([]);
});

test('treats a denied Google prompt as a cancellation', async () => {
  answerGooglePrompt({ error: 'access_denied' });
  await renderWelcome();

  await pressControl(GOOGLE_BUTTON);

  expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
  expect(screen.getByRole('button', { name: GOOGLE_BUTTON })).toBeEnabled();
});

test.each([
  ['rejected', rejectRequest(401, { code: 'unauthorized', message: 'No.' })],
  ['dropped', dropRequest],
])('reports a %s exchange', async (_description, answerExchange) => {
  const { api } = await renderWelcome(answerExchange);

  await pressControl(GOOGLE_BUTTON);

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(api.listRequests('POST /auth/google')).toEqual([]);
});

test('disables the button during the exchange', async () => {
  await renderWelcome(stallRequest);

  await pressControl(GOOGLE_BUTTON);

  expect(screen.getByRole('button', { name: GOOGLE_BUTTON })).toBeDisabled();
});

test('allows a retry after an exchange that hangs for 20 seconds', async () => {
  await renderWelcome(stallUntilAbort);
  await pressControl(GOOGLE_BUTTON);

  await advanceTime(20_000);

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: GOOGLE_BUTTON })).toBeEnabled();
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

test('offers Apple on iOS alone', async () => {
  await renderWelcome();

  expect(screen.root.findAllByType('AppleAuthenticationButton')).toHaveLength(
    Platform.select({ ios: 1, android: 0 }),
  );
});
