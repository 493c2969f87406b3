import { generateKeyPairSync, hash } from 'node:crypto';
import express from 'express';
import { jwtVerify, SignJWT } from 'jose';
import { createOidcIdentityVerifier } from '../../src/integrations/identity/oidcIdentityVerifier.ts';
import { startLocalServer } from './localServer.ts';

export const APPLE_NONCE = 'nonce-1';
const APPLE_ISSUER = 'https://appleid.apple.com';
const BUNDLE_ID = 'test.pamposh.app';
const TEAM_ID = 'TEAM1';
const CLIENT_KEY_ID = 'KEY1';

export const googleKeyPair = generateKeyPairSync('rsa', {
  modulusLength: 2048,
});
export const appleKeyPair = generateKeyPairSync('rsa', { modulusLength: 2048 });
const clientKeyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });

function signToken(
  claims: object,
  { privateKey, kid = 'key-1', alg = 'RS256' },
) {
  return new SignJWT({ exp: Math.floor(Date.now() / 1000) + 3600, ...claims })
    .setProtectedHeader({ alg, kid })
    .sign(privateKey);
}

export function signGoogleToken(overrides = {}, signingKey = googleKeyPair) {
  const claims = {
    iss: 'https://accounts.google.com',
    aud: 'android-client',
    sub: 'google-user-1',
    email: 'Aarav@gmail.com',
    email_verified: true,
    name: 'Aarav Sharma',
  };
  return signToken({ ...claims, ...overrides }, signingKey);
}

export function signAppleToken(overrides = {}, signingKey = appleKeyPair) {
  const claims = {
    iss: APPLE_ISSUER,
    aud: BUNDLE_ID,
    sub: 'apple-user-1',
    email: 'a1@privaterelay.appleid.com',
    email_verified: 'true',
    nonce: hash('sha256', APPLE_NONCE),
  };
  return signToken({ ...claims, ...overrides }, signingKey);
}

function buildKeySet({ publicKey }) {
  return {
    keys: [
      { ...publicKey.export({ format: 'jwk' }), kid: 'key-1', use: 'sig' },
    ],
  };
}

async function isAppleClientValid({ client_id, client_secret }) {
  const secret = await jwtVerify(client_secret, clientKeyPair.publicKey, {
    algorithms: ['ES256'],
    issuer: TEAM_ID,
    subject: BUNDLE_ID,
    audience: APPLE_ISSUER,
    requiredClaims: ['iat', 'exp'],
  }).catch(() => undefined);
  return (
    client_id === BUNDLE_ID && secret?.protectedHeader.kid === CLIENT_KEY_ID
  );
}

/** Serves Google's and Apple's endpoints for the current test, with the real adapter. */
export async function startIdentityServer() {
  const provider = { isAvailable: true, requestCount: 0, revokedTokens: [] };
  const unusedCodes = new Set(['code-1']);

  const app = express().use(
    express.urlencoded(),
    (_request, response, next) => {
      provider.requestCount += 1;
      if (provider.isAvailable) return next();
      response.sendStatus(503);
    },
  );
  app.get('/oauth2/v3/certs', (_request, response) =>
    response.json(buildKeySet(googleKeyPair)),
  );
  app.get('/auth/keys', (_request, response) =>
    response.json(buildKeySet(appleKeyPair)),
  );
  app.post('/auth/:action', async ({ body }, response, next) => {
    if (await isAppleClientValid(body)) return next();
    response.status(400).json({ error: 'invalid_client' });
  });
  app.post('/auth/token', ({ body }, response) => {
    if (
      body.grant_type === 'authorization_code' &&
      unusedCodes.delete(body.code)
    ) {
      return response.json({
        token_type: 'Bearer',
        refresh_token: 'refresh-1',
      });
    }
    response.status(400).json({ error: 'invalid_grant' });
  });
  app.post('/auth/revoke', ({ body }, response) => {
    if (body.token_type_hint === 'refresh_token')
      provider.revokedTokens.push(body.token);
    response.end();
  });

  const url = await startLocalServer(app);
  const settings = {
    google: {
      keysUrl: `${url}/oauth2/v3/certs`,
      clientIds: ['android-client', 'ios-client'],
    },
    apple: {
      baseUrl: url,
      bundleId: BUNDLE_ID,
      teamId: TEAM_ID,
      keyId: CLIENT_KEY_ID,
      privateKey: clientKeyPair.privateKey,
    },
  };
  return { provider, settings, verifier: createOidcIdentityVerifier(settings) };
}
