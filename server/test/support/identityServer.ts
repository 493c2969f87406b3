import { generateKeyPairSync, hash, randomUUID } from 'node:crypto';
import express, { Router } from 'express';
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
    aud: 'web-client',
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

const WEB_CLIENT = { clientId: 'web-client', clientSecret: 'web-secret' };

function isGoogleGrantValid(authorization, form) {
  // Google rejects a verifier for a code that has no challenge.
  const challenge =
    form.code_verifier && hash('sha256', form.code_verifier, 'base64url');
  return (
    form.grant_type === 'authorization_code' &&
    authorization?.client_id === form.client_id &&
    authorization.redirect_uri === form.redirect_uri &&
    (authorization.code_challenge ?? '') === (challenge ?? '')
  );
}

/** Google's code flow, for a user who accepts the prompt. A code works once. */
function createGoogleCodeRouter() {
  const authorizationsByCode = new Map();
  const router = Router();

  router.get('/o/oauth2/v2/auth', ({ query }, response) => {
    const code = `4/${randomUUID()}`;
    authorizationsByCode.set(code, query);
    const result = new URLSearchParams({ state: query.state, code });
    response.redirect(`${query.redirect_uri}?${result}`);
  });
  router.post('/token', async ({ body }, response) => {
    if (
      body.client_id !== WEB_CLIENT.clientId ||
      body.client_secret !== WEB_CLIENT.clientSecret
    ) {
      return response.status(401).json({ error: 'invalid_client' });
    }
    if (!isGoogleGrantValid(authorizationsByCode.get(body.code), body)) {
      return response.status(400).json({ error: 'invalid_grant' });
    }
    authorizationsByCode.delete(body.code);
    response.json({
      access_token: 'access-1',
      id_token: await signGoogleToken(),
    });
  });
  return router;
}

/** Serves Google's and Apple's endpoints for the current test, with the real adapter. */
export async function startIdentityServer() {
  const provider = {
    isAvailable: true,
    isHanging: false,
    requestCount: 0,
    revokedTokens: [],
  };
  const unusedCodes = new Set(['code-1']);

  const app = express().use(
    express.urlencoded(),
    (_request, response, next) => {
      provider.requestCount += 1;
      if (provider.isHanging) return;
      if (provider.isAvailable) return next();
      response.sendStatus(503);
    },
    createGoogleCodeRouter(),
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
      clientIds: ['web-client', 'ios-client'],
      webClient: { ...WEB_CLIENT, tokenUrl: `${url}/token` },
    },
    apple: {
      baseUrl: url,
      bundleId: BUNDLE_ID,
      teamId: TEAM_ID,
      keyId: CLIENT_KEY_ID,
      privateKey: clientKeyPair.privateKey,
    },
  };
  return {
    url,
    provider,
    settings,
    verifier: createOidcIdentityVerifier(settings),
  };
}
