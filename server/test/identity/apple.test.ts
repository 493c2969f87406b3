import { hash } from 'node:crypto';
import { expect, test } from 'vitest';
import { createOidcIdentityVerifier } from '../../src/integrations/identity/oidcIdentityVerifier.ts';
import {
  APPLE_NONCE,
  googleKeyPair,
  signAppleToken,
  startIdentityServer,
} from '../support/identityServer.ts';

test('an Apple token with its nonce gives the identity', async () => {
  const { verifier } = await startIdentityServer();

  expect(
    await verifier.verifyIdToken(await signAppleToken(), APPLE_NONCE),
  ).toEqual({
    provider: 'apple',
    subject: 'apple-user-1',
    email: 'a1@privaterelay.appleid.com',
    emailVerified: true,
  });
});

test('the text "false" in email_verified is false', async () => {
  const { verifier } = await startIdentityServer();
  const token = await signAppleToken({ email_verified: 'false' });

  expect((await verifier.verifyIdToken(token, APPLE_NONCE)).emailVerified).toBe(
    false,
  );
});

test.each([
  ['no nonce', undefined],
  ['another nonce', 'nonce-2'],
  ['the hash from the token as its nonce', hash('sha256', APPLE_NONCE)],
])('a request with %s is rejected', async (_description, nonce) => {
  const { verifier } = await startIdentityServer();

  expect(
    await verifier.verifyIdToken(await signAppleToken(), nonce),
  ).toBeUndefined();
});

test.each([{ aud: 'another.app' }, { exp: 1 }, { nonce: undefined }])(
  'a token with %o is rejected',
  async (claims) => {
    const { verifier } = await startIdentityServer();
    const token = await signAppleToken(claims);

    expect(await verifier.verifyIdToken(token, APPLE_NONCE)).toBeUndefined();
  },
);

test("an Apple token signed with Google's key is rejected", async () => {
  const { verifier } = await startIdentityServer();
  const token = await signAppleToken({}, googleKeyPair);

  expect(await verifier.verifyIdToken(token, APPLE_NONCE)).toBeUndefined();
});

test('an Apple token is rejected when Apple is not configured', async () => {
  const { settings } = await startIdentityServer();
  const verifier = createOidcIdentityVerifier({ google: settings.google });

  expect(
    await verifier.verifyIdToken(await signAppleToken(), APPLE_NONCE),
  ).toBeUndefined();
});

test('an authorization code is exchanged for a refresh token', async () => {
  const { verifier } = await startIdentityServer();

  expect(await verifier.exchangeAppleCode('code-1')).toBe('refresh-1');
});

test("an unknown authorization code rejects with Apple's error", async () => {
  const { verifier } = await startIdentityServer();

  await expect(verifier.exchangeAppleCode('code-2')).rejects.toThrow(
    'invalid_grant',
  );
});

test('a refresh token is revoked', async () => {
  const { verifier, provider } = await startIdentityServer();

  await verifier.revokeAppleToken('refresh-1');

  expect(provider.revokedTokens).toEqual(['refresh-1']);
});

test("a revocation with a wrong team id rejects with Apple's error", async () => {
  const { settings } = await startIdentityServer();
  const verifier = createOidcIdentityVerifier({
    ...settings,
    apple: { ...settings.apple, teamId: 'TEAM2' },
  });

  await expect(verifier.revokeAppleToken('refresh-1')).rejects.toThrow(
    'invalid_client',
  );
});
