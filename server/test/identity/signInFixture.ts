import {
  APPLE_NONCE,
  signAppleToken,
  signGoogleToken,
  startIdentityServer,
} from '../support/identityServer.ts';
import { startTestServer } from '../support/testServer.ts';

/** Starts a server with the real identity adapter, on local mocks of the providers. */
export async function setUpSignIn() {
  const { verifier, provider } = await startIdentityServer();
  const server = await startTestServer({ identityVerifier: verifier });
  return {
    server,
    provider,
    pool: server.context.pool,
    signInWithGoogle: async (claims = {}, request = {}) =>
      server.guest.post('/auth/google', {
        idToken: await signGoogleToken(claims),
        ...request,
      }),
    signInWithApple: async (claims = {}, request = {}) =>
      server.guest.post('/auth/google', {
        idToken: await signAppleToken(claims),
        nonce: APPLE_NONCE,
        ...request,
      }),
  };
}
