import { createPrivateKey } from 'node:crypto';
import { compact } from 'es-toolkit';
import { z } from 'zod';
import { assertValidEnvironment, parseEnvironment } from '../../config.ts';
import { APPLE_ISSUER, type AppleSettings } from './appleTokenClient.ts';
import { GOOGLE_KEYS_URL, type OidcSettings } from './oidcIdentityVerifier.ts';

const googleSchema = z
  .object({ GOOGLE_CLIENT_IDS: z.string() })
  .transform((variables) => ({
    keysUrl: GOOGLE_KEYS_URL,
    clientIds: compact(variables.GOOGLE_CLIENT_IDS.split(/[\s,]+/)),
  }));

const privateKeySchema = z.string().transform((pem, context) => {
  try {
    // Many hosts keep a variable on one line, with its line breaks escaped.
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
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

function parseGoogleSettings(
  environment: NodeJS.ProcessEnv,
): OidcSettings['google'] {
  return parseEnvironment(googleSchema, environment);
}

/** One Apple variable makes all of them required. */
function parseAppleSettings(
  environment: NodeJS.ProcessEnv,
): AppleSettings | undefined {
  const variableNames = Object.keys(appleSchema.in.shape);
  if (!variableNames.some((name) => environment[name])) return undefined;
  return parseEnvironment(appleSchema, environment);
}

export function parseOidcSettings(
  environment: NodeJS.ProcessEnv,
): OidcSettings {
  assertValidEnvironment(environment, [
    parseGoogleSettings,
    parseAppleSettings,
  ]);
  return {
    google: parseGoogleSettings(environment),
    apple: parseAppleSettings(environment),
  };
}
