import { createPrivateKey } from 'node:crypto';
import { compact } from 'es-toolkit';
import { z } from 'zod';
import {
  assertValidEnvironment,
  commaSeparatedListSchema,
  parseEnvironment,
} from '../../config.ts';
import { APPLE_ISSUER, type AppleSettings } from './appleTokenClient.ts';
import { GOOGLE_TOKEN_URL, type GoogleWebClient } from './googleTokenClient.ts';
import { GOOGLE_KEYS_URL, type OidcSettings } from './oidcIdentityVerifier.ts';

const clientIdsSchema = z.object({
  GOOGLE_CLIENT_IDS: commaSeparatedListSchema,
});

const webClientSchema = z
  .object({
    GOOGLE_WEB_CLIENT_ID: z.string(),
    GOOGLE_WEB_CLIENT_SECRET: z.string(),
    // `buildAndroidIntentLink` needs it for the redirect page.
    ANDROID_PACKAGE_NAME: z.string(),
  })
  .transform((variables): GoogleWebClient => ({
    tokenUrl: GOOGLE_TOKEN_URL,
    clientId: variables.GOOGLE_WEB_CLIENT_ID,
    clientSecret: variables.GOOGLE_WEB_CLIENT_SECRET,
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

/** GOOGLE_WEB_CLIENT_ID counts as an entry of GOOGLE_CLIENT_IDS. */
function parseGoogleClientIds(environment: NodeJS.ProcessEnv): string[] {
  const { GOOGLE_CLIENT_IDS, GOOGLE_WEB_CLIENT_ID } = environment;
  return parseEnvironment(clientIdsSchema, {
    GOOGLE_CLIENT_IDS: compact([
      GOOGLE_CLIENT_IDS,
      GOOGLE_WEB_CLIENT_ID,
    ]).join(),
  }).GOOGLE_CLIENT_IDS;
}

function parseGoogleWebClient(
  environment: NodeJS.ProcessEnv,
): GoogleWebClient | undefined {
  const { GOOGLE_WEB_CLIENT_ID, GOOGLE_WEB_CLIENT_SECRET } = environment;
  if (!GOOGLE_WEB_CLIENT_ID && !GOOGLE_WEB_CLIENT_SECRET) return undefined;
  return parseEnvironment(webClientSchema, environment);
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
    parseGoogleClientIds,
    parseGoogleWebClient,
    parseAppleSettings,
  ]);
  return {
    google: {
      keysUrl: GOOGLE_KEYS_URL,
      clientIds: parseGoogleClientIds(environment),
      webClient: parseGoogleWebClient(environment),
    },
    apple: parseAppleSettings(environment),
  };
}
