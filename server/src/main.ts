import { assertValidEnvironment, parseConfig } from './config.ts';
import type { Context } from './context.ts';
import { createServer } from './createServer.ts';
import { assertDatabaseMigrated } from './database/migrations.ts';
import { createPool } from './database/pool.ts';
import { createOidcIdentityVerifier } from './integrations/identity/oidcIdentityVerifier.ts';
import { parseOidcSettings } from './integrations/identity/oidcSettings.ts';
import { createRazorpayGateway } from './integrations/payments/razorpay/razorpayGateway.ts';
import { parseRazorpaySettings } from './integrations/payments/razorpay/razorpaySettings.ts';
import { createExpoPushSender } from './integrations/push/expoPushSender.ts';
import {
  createOpenMeteoProvider,
  parseOpenMeteoSettings,
} from './integrations/weather/openMeteoProvider.ts';
import { createLogger } from './logger.ts';
import { closeOnSignal, runEntryPoint } from './startup.ts';
import { systemClock } from './utils/clock.ts';

function createProductionContext(environment: NodeJS.ProcessEnv): Context {
  assertValidEnvironment(environment, [
    parseConfig,
    parseOidcSettings,
    parseRazorpaySettings,
    parseOpenMeteoSettings,
  ]);

  const config = parseConfig(environment);
  const logger = createLogger(config.logLevel);
  const oidcSettings = parseOidcSettings(environment);
  if (!oidcSettings.google.webClient) {
    logger.warn(
      'GOOGLE_WEB_CLIENT_ID is not set: the Android app cannot sign in',
    );
  }
  const weatherSettings = parseOpenMeteoSettings(environment);
  return {
    config,
    logger,
    pool: createPool(config, logger),
    clock: systemClock,
    identityVerifier: createOidcIdentityVerifier(oidcSettings),
    paymentGateway: createRazorpayGateway(parseRazorpaySettings(environment)),
    pushSender: createExpoPushSender({
      accessToken: environment.EXPO_ACCESS_TOKEN,
    }),
    weatherProvider:
      weatherSettings && createOpenMeteoProvider(weatherSettings),
  };
}

await runEntryPoint(async () => {
  const context = createProductionContext(process.env);
  await assertDatabaseMigrated(context.config.databaseUrl);

  const server = createServer(context);
  const port = await server.listen();
  await server.startBackgroundWork();
  closeOnSignal(server, context.logger);
  context.logger.info({ port }, 'Server started');
});
