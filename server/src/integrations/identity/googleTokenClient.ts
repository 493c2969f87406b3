import { z } from 'zod';
import type { IdentityVerifier } from './identityVerifier.ts';

export const GOOGLE_TOKEN_URL = 'https://oauth2.googleapis.com/token';

const tokenResponseSchema = z.object({ id_token: z.string() });
// Google's answer to a used or expired code, and to a wrong code_verifier.
const invalidGrantSchema = z.object({ error: z.literal('invalid_grant') });

export interface GoogleWebClient {
  tokenUrl: string;
  clientId: string;
  clientSecret: string;
}

export function createGoogleTokenClient(
  webClient: GoogleWebClient | undefined,
  requestTimeoutMs: number,
): Pick<IdentityVerifier, 'exchangeGoogleCode'> {
  return {
    async exchangeGoogleCode({ authorizationCode, codeVerifier, redirectUri }) {
      if (!webClient)
        throw new Error('Google /token: GOOGLE_WEB_CLIENT_ID is not set');

      const response = await fetch(webClient.tokenUrl, {
        method: 'POST',
        body: new URLSearchParams({
          grant_type: 'authorization_code',
          code: authorizationCode,
          code_verifier: codeVerifier,
          redirect_uri: redirectUri,
          client_id: webClient.clientId,
          client_secret: webClient.clientSecret,
        }),
        signal: AbortSignal.timeout(requestTimeoutMs),
      });
      if (response.ok)
        return tokenResponseSchema.parse(await response.json()).id_token;

      const body: unknown = await response.json().catch(() => undefined);
      if (invalidGrantSchema.safeParse(body).success) return undefined;
      throw new Error(
        `Google /token: received status ${response.status} (body=${JSON.stringify(body)})`,
      );
    },
  };
}
