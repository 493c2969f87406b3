import { resolve } from 'node:path';
import { compact } from 'es-toolkit';
import { z } from 'zod';
import { StartupError } from './startup.ts';

const positiveInteger = z.coerce.number().int().positive();

const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/ });

export const httpUrlSchema = z
  .url({ protocol: /^https?$/ })
  .transform((url) => url.replace(/\/+$/, ''));

export const commaSeparatedListSchema = z
  .string()
  .transform((text) => compact(text.split(/[\s,]+/)));

const packageNameSchema = z
  .string()
  .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'expected a name such as com.pamposh.app');

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(
    /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
    'expected a SHA-256 fingerprint: 32 hexadecimal bytes separated by colons',
  );

const configSchema = z
  .object({
    DATABASE_URL: databaseUrlSchema,
    DATABASE_POOL_SIZE: positiveInteger.min(4).default(10),
    DATABASE_LOCK_TIMEOUT_MS: positiveInteger.default(2_000),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    HOST: z.string().optional(),
    PUBLIC_BASE_URL: httpUrlSchema,
    MEDIA_DIRECTORY: z.string(),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    RATE_LIMIT_PER_USER: positiveInteger.default(600),
    RATE_LIMIT_PER_ADDRESS: positiveInteger.default(12_000),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info'),
    ANDROID_PACKAGE_NAME: packageNameSchema.optional(),
    ANDROID_CERTIFICATE_FINGERPRINTS: commaSeparatedListSchema
      .pipe(z.array(fingerprintSchema).min(1))
      .optional(),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_BUNDLE_ID: z.string().optional(),
    APP_STORE_ID: z.string().regex(/^\d+$/, 'expected digits only').optional(),
  })
  .refine(
    (variables) =>
      variables.ANDROID_PACKAGE_NAME ??
      !variables.ANDROID_CERTIFICATE_FINGERPRINTS,
    {
      path: ['ANDROID_PACKAGE_NAME'],
      message: 'not set, but ANDROID_CERTIFICATE_FINGERPRINTS is',
    },
  )
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    databaseLockTimeoutMs: variables.DATABASE_LOCK_TIMEOUT_MS,
    port: variables.PORT,
    host: variables.HOST,
    publicBaseUrl: variables.PUBLIC_BASE_URL,
    mediaDirectory: resolve(variables.MEDIA_DIRECTORY),
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    userRequestsPerMinute: variables.RATE_LIMIT_PER_USER,
    addressRequestsPerMinute: variables.RATE_LIMIT_PER_ADDRESS,
    logLevel: variables.LOG_LEVEL,
    appLinkPrefix: 'pamposh://',
    androidPackageName: variables.ANDROID_PACKAGE_NAME,
    androidCertificateFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
    appleTeamId: variables.APPLE_TEAM_ID,
    appleBundleId: variables.APPLE_BUNDLE_ID,
    appStoreId: variables.APP_STORE_ID,
  }));

export type Config = z.output<typeof configSchema>;

class ConfigError extends StartupError {
  constructor(readonly issues: string[]) {
    super(['Invalid configuration:', ...issues].join('\n  '));
  }
}

/** Validates environment variables; an empty value counts as unset. */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ''),
  );
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'not set' : undefined),
  });
  if (result.success) return result.data;

  throw new ConfigError(
    result.error.issues.map(
      (issue) => `${issue.path.join('.')}: ${issue.message}`,
    ),
  );
}

/** Runs every parser, so that one error names all the invalid variables. */
export function assertValidEnvironment(
  environment: NodeJS.ProcessEnv,
  parsers: ((environment: NodeJS.ProcessEnv) => unknown)[],
): void {
  const issues: string[] = [];
  for (const parseSettings of parsers) {
    try {
      parseSettings(environment);
    } catch (error) {
      if (!(error instanceof ConfigError)) throw error;
      issues.push(...error.issues);
    }
  }
  if (issues.length > 0) throw new ConfigError(issues);
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}

/** For a command that needs no other setting. */
export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  const schema = z.object({ DATABASE_URL: databaseUrlSchema });
  return parseEnvironment(schema, environment).DATABASE_URL;
}
