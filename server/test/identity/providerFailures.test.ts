import { describe, expect, test } from 'vitest';
import { createOidcIdentityVerifier } from '../../src/integrations/identity/oidcIdentityVerifier.ts';
import {
  APPLE_NONCE,
  signAppleToken,
  signGoogleToken,
  startIdentityServer,
} from '../support/identityServer.ts';

const GOOGLE_GRANT = {
  authorizationCode: 'code-1',
  codeVerifier: 'verifier-1',
  redirectUri: 'https://pamposh.test/auth/google/callback',
};

describe.each([
  [
    "the download of Google's keys",
    async (verifier) => verifier.verifyIdToken(await signGoogleToken()),
  ],
  [
    "the download of Apple's keys",
    async (verifier) =>
      verifier.verifyIdToken(await signAppleToken(), APPLE_NONCE),
  ],
  [
    "the exchange of Google's code",
    (verifier) => verifier.exchangeGoogleCode(GOOGLE_GRANT),
  ],
  [
    "the exchange of Apple's code",
    (verifier) => verifier.exchangeAppleCode('code-1'),
  ],
  [
    "the revocation of Apple's token",
    (verifier) => verifier.revokeAppleToken('refresh-1'),
  ],
])('%s', (_description, callProvider) => {
  test('rejects when the provider answers 503', async () => {
    const { verifier, provider } = await startIdentityServer();
    provider.isAvailable = false;

    await expect(callProvider(verifier)).rejects.toThrow(
      /received status 503|Expected 200 OK/,
    );
  });

  test('times out when the provider hangs', async () => {
    const { settings, provider } = await startIdentityServer();
    const verifier = createOidcIdentityVerifier({
      ...settings,
      requestTimeoutMs: 50,
    });
    provider.isHanging = true;

    await expect(callProvider(verifier)).rejects.toThrow(/timeout|timed out/);
  });
});

test('a token is verified again once the key server has recovered', async () => {
  const { verifier, provider } = await startIdentityServer();
  const idToken = await signGoogleToken();
  provider.isAvailable = false;
  await expect(verifier.verifyIdToken(idToken)).rejects.toThrow();

  provider.isAvailable = true;

  expect((await verifier.verifyIdToken(idToken)).subject).toBe('google-user-1');
});

test('an exchange without a Web client rejects with the name of its setting', async () => {
  const { settings } = await startIdentityServer();
  const verifier = createOidcIdentityVerifier({
    google: { ...settings.google, webClient: undefined },
  });

  await expect(verifier.exchangeGoogleCode(GOOGLE_GRANT)).rejects.toThrow(
    'GOOGLE_WEB_CLIENT_ID is not set',
  );
});
