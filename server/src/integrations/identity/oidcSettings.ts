import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { parseEnvironment } from '../../config.ts';
import { APPLE_ISSUER, type AppleSettings } from './appleTokenClient.ts';
import { GOOGLE_KEYS_URL, type OidcSettings } from './oidcIdentityVerifier.ts';

const googleSchema = z
  .object({ GOOGLE_CLIENT_IDS: z.string() })
  .transform((variables) => ({
    keysUrl: GOOGLE_KEYS_URL,
    clientIds: variables.GOOGLE_CLIENT_IDS.split(',').map((id) => id.trim()),
  }));

const privateKeySchema = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem);
  } catch {
    context.addIssue({
      code: 'custom',
      message: 'expected the text of a .p8 file',
    });
    return z.NEVER;
  }
});

const appleSchema = z
  .object({
    APPLE_BUNDLE_ID: z.string(),
    APPLE_TEAM_ID: z.string(),
    APPLE_KEY_ID: z.string(),
    APPLE_PRIVATE_KEY: privateKeySchema,
  })
  .transform((variables): AppleSettings => ({
    baseUrl: APPLE_ISSUER,
    bundleId: variables.APPLE_BUNDLE_ID,
    teamId: variables.APPLE_TEAM_ID,
    keyId: variables.APPLE_KEY_ID,
    privateKey: variables.APPLE_PRIVATE_KEY,
  }));

export function parseOidcSettings(
  environment: NodeJS.ProcessEnv,
): OidcSettings {
  return {
    google: parseEnvironment(googleSchema, environment),
    apple: environment.APPLE_BUNDLE_ID
      ? parseEnvironment(appleSchema, environment)
      : undefined,
  };
}
