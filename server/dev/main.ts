import { join } from 'node:path';
import cors from 'cors';
import { parseConfig } from '../src/config.ts';
import { createServer } from '../src/createServer.ts';
import { closeOnSignal, runEntryPoint } from '../src/startup.ts';
import { createDevContext } from './devContext.ts';
import { devDatabaseUrl, prepareDevDatabase } from './devDatabase.ts';
import { createDevRouter } from './devRouter.ts';
import { fixtureWeatherProvider } from './fixtureWeatherProvider.ts';
import { getLanAddress } from './lanAddress.ts';
import { seedEmptyDatabase } from './seed/seedDatabase.ts';

await runEntryPoint(async () => {
  const port = process.env.PORT ?? '3000';
  const metroPort = process.env.RCT_METRO_PORT ?? '8081';
  const environment = {
    DATABASE_URL: devDatabaseUrl,
    // A phone cannot open the computer's localhost.
    PUBLIC_BASE_URL: `http://${getLanAddress()}:${port}`,
    MEDIA_DIRECTORY: join(import.meta.dirname, '../storage'),
    LOG_LEVEL: 'warn',
    ANDROID_PACKAGE_NAME: 'com.pamposh.app',
    ...process.env,
  };
  const config = {
    ...parseConfig(environment),
    // Expo Go does not register the app's own scheme.
    appLinkPrefix: `exp://${getLanAddress()}:${metroPort}/--/`,
  };
  await prepareDevDatabase(config.databaseUrl);

  const context = {
    ...createDevContext(config),
    weatherProvider: fixtureWeatherProvider,
  };
  await seedEmptyDatabase(context, {
    includeDemoData: process.env.SEED_DEMO_DATA !== 'false',
  });

  const server = createServer(context, [
    // The browser preview runs on another origin; a phone needs no CORS.
    cors({ exposedHeaders: ['ETag', 'Server-Time'], maxAge: 600 }),
    createDevRouter(context, (): Promise<void> =>
      server.runBackgroundWorkOnce(),
    ),
  ]);
  await server.listen();
  await server.startBackgroundWork();
  closeOnSignal(server);
  console.log(`Pamposh dev server listening at ${config.publicBaseUrl}`);
});
