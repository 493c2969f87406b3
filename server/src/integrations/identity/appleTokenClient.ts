import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { IdentityVerifier } from './identityVerifier.ts';

export const APPLE_ISSUER = 'https://appleid.apple.com';

const tokenResponseSchema = z.object({ refresh_token: z.string() });

export interface AppleSettings {
  baseUrl: string;
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

function signClientSecret(settings: AppleSettings): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: settings.keyId })
    .setIssuer(settings.teamId)
    .setSubject(settings.bundleId)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(settings.privateKey);
}

export function createAppleTokenClient(
  settings: AppleSettings | undefined,
  requestTimeoutMs: number,
): Pick<IdentityVerifier, 'exchangeAppleCode' | 'revokeAppleToken'> {
  async function postForm(
    path: string,
    fields: Record<string, string>,
  ): Promise<string> {
    if (!settings) throw new Error(`Apple ${path}: APPLE_BUNDLE_ID is not set`);

    const response = await fetch(new URL(path, settings.baseUrl), {
      method: 'POST',
      body: new URLSearchParams({
        client_id: settings.bundleId,
        client_secret: await signClientSecret(settings),
        ...fields,
      }),
      signal: AbortSignal.timeout(requestTimeoutMs),
    });
    const body = await response.text();
    if (response.ok) return body;
    throw new Error(
      `Apple ${path}: received status ${response.status} (body=${body})`,
    );
  }

  return {
    async exchangeAppleCode(code) {
      const body = await postForm('/auth/token', {
        grant_type: 'authorization_code',
        code,
      });
      return tokenResponseSchema.parse(JSON.parse(body)).refresh_token;
    },

    async revokeAppleToken(token) {
      await postForm('/auth/revoke', {
        token,
        token_type_hint: 'refresh_token',
      });
    },
  };
}
