import { randomBytes } from 'node:crypto';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import {
  appleKeyPair,
  googleKeyPair,
  signGoogleToken,
  startIdentityServer,
} from '../support/identityServer.ts';

test('a Google token gives the identity, with its email in lower case', async () => {
  const { verifier } = await startIdentityServer();

  expect(await verifier.verifyIdToken(await signGoogleToken())).toEqual({
    provider: 'google',
    subject: 'google-user-1',
    email: 'aarav@gmail.com',
    emailVerified: true,
    name: 'Aarav Sharma',
  });
});

test.each([
  { iss: 'accounts.google.com' },
  { aud: 'ios-client' },
  { name: undefined },
])('a token with %o is accepted', async (claims) => {
  const { verifier } = await startIdentityServer();

  const identity = await verifier.verifyIdToken(await signGoogleToken(claims));

  expect(identity.subject).toBe('google-user-1');
});

test.each([
  { iss: 'another-issuer' },
  { aud: 'another-client' },
  { exp: 1 },
  { exp: undefined },
  { sub: undefined },
])('a token with %o is rejected', async (claims) => {
  const { verifier } = await startIdentityServer();

  expect(
    await verifier.verifyIdToken(await signGoogleToken(claims)),
  ).toBeUndefined();
});

test.each([
  ['another private key', appleKeyPair],
  ['an unknown key id', { ...googleKeyPair, kid: 'key-2' }],
  ['a symmetric algorithm', { privateKey: randomBytes(32), alg: 'HS256' }],
])('a token signed with %s is rejected', async (_description, signingKey) => {
  const { verifier } = await startIdentityServer();

  expect(
    await verifier.verifyIdToken(await signGoogleToken({}, signingKey)),
  ).toBeUndefined();
});

test('an unsigned token is rejected', async () => {
  const { verifier } = await startIdentityServer();
  const token = new UnsecuredJWT(decodeJwt(await signGoogleToken())).encode();

  expect(await verifier.verifyIdToken(token)).toBeUndefined();
});

test.each(['fake:staff@example.com', 'a.b.c', '..', '₹.e30.₹'])(
  'the text %s is rejected',
  async (token) => {
    const { verifier } = await startIdentityServer();

    expect(await verifier.verifyIdToken(token)).toBeUndefined();
  },
);

test.each([
  [{ email: 'aarav@example.com' }, false],
  [{ email: 'aarav@example.com', hd: 'example.com' }, true],
  [{ email_verified: false }, false],
])(
  'a token with %j has emailVerified %s',
  async (claims, expectedEmailVerified) => {
    const { verifier } = await startIdentityServer();

    const identity = await verifier.verifyIdToken(
      await signGoogleToken(claims),
    );

    expect(identity.emailVerified).toBe(expectedEmailVerified);
  },
);

test('the keys are fetched once for several tokens', async () => {
  const { verifier, provider } = await startIdentityServer();

  await verifier.verifyIdToken(await signGoogleToken());
  await verifier.verifyIdToken(await signGoogleToken({ sub: 'google-user-2' }));

  expect(provider.requestCount).toBe(1);
});
