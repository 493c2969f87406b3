import { spawnEntryPoint } from '../support/entryProcess.ts';
import type { TestServer } from '../support/testServer.ts';

/** Starts a server process on the database and time of `server`. */
export async function spawnServerProcess(
  server: TestServer,
  { razorpay, hasBackgroundWork = true } = {},
) {
  const { config, clock } = server.context;
  const entry = spawnEntryPoint('test/faults/serverEntry.ts', {
    DATABASE_URL: config.databaseUrl,
    DATABASE_POOL_SIZE: '5',
    MEDIA_DIRECTORY: config.mediaDirectory,
    PUBLIC_BASE_URL: config.publicBaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'silent',
    CLOCK_TIME: clock.now().toISOString(),
    BACKGROUND_WORK: String(hasBackgroundWork),
    RAZORPAY_SETTINGS: JSON.stringify(razorpay?.settings),
  });
  const output = await entry.waitForOutput('Server started');

  return {
    url: output.match(/http:\S+/)[0],
    async kill() {
      entry.sendSignal('SIGKILL');
      await entry.waitForExit();
    },
  };
}
