import { hash } from 'node:crypto';
import {
  createRemoteJWKSet,
  decodeJwt,
  errors,
  jwtVerify,
  type JWTVerifyGetKey,
} from 'jose';
import { z } from 'zod';
import {
  APPLE_ISSUER,
  createAppleTokenClient,
  type AppleSettings,
} from './appleTokenClient.ts';
import {
  createGoogleTokenClient,
  type GoogleWebClient,
} from './googleTokenClient.ts';
import type { IdentityVerifier, VerifiedIdentity } from './identityVerifier.ts';

export const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const GOOGLE_ISSUERS = ['accounts.google.com', 'https://accounts.google.com'];
const REQUEST_TIMEOUT_MS = 5_000;
const VERIFY_OPTIONS = {
  algorithms: ['RS256'],
  requiredClaims: ['exp', 'sub'],
};

// Any other error means that the provider's keys could not be loaded.
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

const claimsSchema = z.object({
  sub: z.string(),
  email: z.string().toLowerCase().optional(),
  // Apple sends a boolean or its text.
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
  hd: z.string().optional(),
  name: z.string().optional(),
  nonce: z.string().optional(),
});

export interface OidcSettings {
  google: {
    keysUrl: string;
    clientIds: string[];
    /** Android's client. Absent when the operator ships no Android app. */
    webClient?: GoogleWebClient;
  };
  /** Absent when the operator ships no iOS app. */
  apple?: AppleSettings;
  requestTimeoutMs?: number;
}

async function verifyGoogleToken(
  idToken: string,
  keys: JWTVerifyGetKey,
  clientIds: string[],
): Promise<VerifiedIdentity> {
  const { payload } = await jwtVerify(idToken, keys, {
    ...VERIFY_OPTIONS,
    issuer: GOOGLE_ISSUERS,
    audience: clientIds,
  });
  const claims = claimsSchema.parse(payload);
  // Google is authoritative only for Gmail and Workspace addresses.
  const isHostedByGoogle = Boolean(
    claims.hd ?? claims.email?.endsWith('@gmail.com'),
  );
  return {
    provider: 'google',
    subject: claims.sub,
    email: claims.email,
    emailVerified: claims.email_verified && isHostedByGoogle,
    name: claims.name,
  };
}

async function verifyAppleToken(
  idToken: string,
  keys: JWTVerifyGetKey,
  expected: { bundleId: string; nonce?: string },
): Promise<VerifiedIdentity | undefined> {
  const { payload } = await jwtVerify(idToken, keys, {
    ...VERIFY_OPTIONS,
    issuer: APPLE_ISSUER,
    audience: expected.bundleId,
  });
  const claims = claimsSchema.parse(payload);
  if (!expected.nonce || claims.nonce !== hash('sha256', expected.nonce)) {
    return undefined;
  }
  return {
    provider: 'apple',
    subject: claims.sub,
    email: claims.email,
    emailVerified: claims.email_verified,
  };
}

/**
 * The app gives Apple the SHA-256 of a nonce and sends the nonce itself here, so
 * an intercepted Apple token alone cannot open a session.
 */
export function createOidcIdentityVerifier({
  google,
  apple,
  requestTimeoutMs = REQUEST_TIMEOUT_MS,
}: OidcSettings): IdentityVerifier {
  const keySetOptions = { timeoutDuration: requestTimeoutMs };
  const googleKeys = createRemoteJWKSet(new URL(google.keysUrl), keySetOptions);
  const appleKeys =
    apple &&
    createRemoteJWKSet(new URL('/auth/keys', apple.baseUrl), keySetOptions);

  return {
    ...createGoogleTokenClient(google.webClient, requestTimeoutMs),
    ...createAppleTokenClient(apple, requestTimeoutMs),

    async verifyIdToken(idToken, nonce) {
      try {
        if (apple && appleKeys && decodeJwt(idToken).iss === APPLE_ISSUER) {
          const { bundleId } = apple;
          return await verifyAppleToken(idToken, appleKeys, {
            bundleId,
            nonce,
          });
        }
        return await verifyGoogleToken(idToken, googleKeys, google.clientIds);
      } catch (error) {
        if (INVALID_TOKEN_ERRORS.some((type) => error instanceof type))
          return undefined;
        throw error;
      }
    },
  };
}
