import { startCase } from 'es-toolkit';
import { z } from 'zod';
import type { IdentityVerifier } from '../src/integrations/identity/identityVerifier.ts';

export interface FakeIdentityVerifier extends IdentityVerifier {
  revokedTokens: string[];
}

/** Accepts `fake:<email>`, and `fake-apple:<email>` as an Apple identity. */
export function createFakeIdentityVerifier(): FakeIdentityVerifier {
  const revokedTokens: string[] = [];
  return {
    revokedTokens,

    verifyIdToken(idToken) {
      const [, prefix, email = ''] =
        /^(fake|fake-apple):(.*)$/.exec(idToken.toLowerCase()) ?? [];
      if (!z.email().safeParse(email).success)
        return Promise.resolve(undefined);
      return Promise.resolve({
        provider: prefix === 'fake-apple' ? 'apple' : 'fake',
        subject: email,
        email,
        emailVerified: true,
        name: startCase(email.replace(/@.*/, '')),
      });
    },

    exchangeGoogleCode: ({ authorizationCode }) =>
      Promise.resolve(`fake:${authorizationCode}`),

    exchangeAppleCode: (code) => Promise.resolve(`refresh-${code}`),

    revokeAppleToken(refreshToken) {
      revokedTokens.push(refreshToken);
      return Promise.resolve();
    },
  };
}
