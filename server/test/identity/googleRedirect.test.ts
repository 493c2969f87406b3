import { hash } from 'node:crypto';
import { expect, test } from 'vitest';
import { createOidcIdentityVerifier } from '../../src/integrations/identity/oidcIdentityVerifier.ts';
import { startIdentityServer } from '../support/identityServer.ts';
import { readBody } from '../support/serverClient.ts';
import { createTestLogger } from '../support/testLogger.ts';
import { startTestServer } from '../support/testServer.ts';

const CODE_VERIFIER = 'a'.repeat(128);
const REDIRECT_PATH = '/auth/google/callback';

async function setUpAndroidSignIn(webClientOverrides = {}) {
  const { settings, provider, url } = await startIdentityServer();
  const { logger, logLines } = createTestLogger();
  const webClient = { ...settings.google.webClient, ...webClientOverrides };
  const { guest } = await startTestServer({
    logger,
    environment: { ANDROID_PACKAGE_NAME: 'test.pamposh.app' },
    identityVerifier: createOidcIdentityVerifier({
      google: { ...settings.google, webClient },
    }),
  });

  /** Opens Google's prompt as the app does, and returns the URL of the redirect. */
  async function requestAuthorization(queryOverrides = {}) {
    const query = new URLSearchParams({
      client_id: 'web-client',
      redirect_uri: `https://pamposh.test${REDIRECT_PATH}`,
      code_challenge: hash('sha256', CODE_VERIFIER, 'base64url'),
      state: 'state-1',
      ...queryOverrides,
    });
    const { headers } = await fetch(`${url}/o/oauth2/v2/auth?${query}`, {
      redirect: 'manual',
    });
    return new URL(headers.get('location'));
  }

  function exchangeCode(redirectUrl: URL, codeVerifier = CODE_VERIFIER) {
    return guest.post('/auth/google/token', {
      authorizationCode: redirectUrl.searchParams.get('code'),
      codeVerifier,
    });
  }

  async function fetchButtonUrl(query: string) {
    const { text } = await guest.get(REDIRECT_PATH + query);
    const [, href] = /href="([^"]*)">Back to the app/.exec(text);
    return href.replaceAll('&#x3D;', '=').replaceAll('&amp;', '&');
  }

  return {
    guest,
    provider,
    logLines,
    requestAuthorization,
    exchangeCode,
    fetchButtonUrl,
  };
}

test("the code in the redirect page's button leads to a session", async () => {
  const { guest, requestAuthorization, fetchButtonUrl, exchangeCode } =
    await setUpAndroidSignIn();
  const { search } = await requestAuthorization();
  const buttonUrl = new URL(await fetchButtonUrl(search));
  const { idToken } = await readBody(exchangeCode(buttonUrl));

  const { body } = await guest.post('/auth/google', { idToken });

  expect(body.user.email).toBe('aarav@gmail.com');
});

test("the exchange returns the ID token without Google's access token", async () => {
  const { requestAuthorization, exchangeCode } = await setUpAndroidSignIn();

  const { body } = await exchangeCode(await requestAuthorization());

  expect(Object.keys(body)).toEqual(['idToken']);
});

test('a replayed code gets status 401', async () => {
  const { requestAuthorization, exchangeCode } = await setUpAndroidSignIn();
  const redirectUrl = await requestAuthorization();
  await readBody(exchangeCode(redirectUrl));

  expect((await exchangeCode(redirectUrl)).status).toBe(401);
});

test.each([
  ["another app's challenge", { code_challenge: 'another-challenge' }],
  ['no challenge', { code_challenge: '' }],
  ['another client', { client_id: 'another-client' }],
])('a code issued for %s gets status 401', async (_description, query) => {
  const { requestAuthorization, exchangeCode } = await setUpAndroidSignIn();

  const response = await exchangeCode(await requestAuthorization(query));

  expect(response.status).toBe(401);
});

test('an empty codeVerifier gets status 400', async () => {
  const { requestAuthorization, exchangeCode } = await setUpAndroidSignIn();
  const redirectUrl = await requestAuthorization({ code_challenge: '' });

  expect((await exchangeCode(redirectUrl, '')).status).toBe(400);
});

test('an outage at Google gives status 503', async () => {
  const { provider, requestAuthorization, exchangeCode } =
    await setUpAndroidSignIn();
  const redirectUrl = await requestAuthorization();
  provider.isAvailable = false;

  expect((await exchangeCode(redirectUrl)).status).toBe(503);
});

test("a wrong client secret is logged with Google's error and without the secret", async () => {
  const { logLines, requestAuthorization, exchangeCode } =
    await setUpAndroidSignIn({ clientSecret: 'wrong-secret' });

  await exchangeCode(await requestAuthorization());

  await expect.poll(() => logLines.join()).toContain('invalid_client');
  expect(logLines.join()).not.toContain('wrong-secret');
});

test.each([
  ['?code=4%2Fabc&state=s1&scope=email', 'code=4%2Fabc&state=s1'],
  ['?error=access_denied&state=s1', 'error=access_denied&state=s1'],
  [
    '?code=%23Intent%3Bpackage%3Dother%3Bend&state=%22%3E',
    'code=%23Intent%3Bpackage%3Dother%3Bend&state=%22%3E',
  ],
])(
  "the button for %s opens only the app's package",
  async (query, expectedQuery) => {
    const { fetchButtonUrl } = await setUpAndroidSignIn();

    expect(await fetchButtonUrl(query)).toBe(
      `intent://pamposh.test/auth/google/callback?${expectedQuery}#Intent;scheme=https;package=test.pamposh.app;end`,
    );
  },
);

test('the redirect page is not cached and sends no referrer', async () => {
  const { guest } = await setUpAndroidSignIn();

  const { headers } = await guest.get(`${REDIRECT_PATH}?code=c1&state=s1`);

  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
  });
});

test.each(['', '?code=c1', '?code=c1&code=c2&state=s1'])(
  'the redirect page with the query "%s" is a 404 page',
  async (query) => {
    const { guest } = await setUpAndroidSignIn();

    expect(await guest.get(REDIRECT_PATH + query)).toMatchObject({
      status: 404,
      type: 'text/html',
    });
  },
);
