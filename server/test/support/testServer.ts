import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createDevContext } from '../../dev/devContext.ts';
import { createDevRouter } from '../../dev/devRouter.ts';
import { parseConfig } from '../../src/config.ts';
import { createServer } from '../../src/createServer.ts';
import { updateUserRole } from '../../src/modules/users/queries.ts';
import { createApiClient, readBody } from './serverClient.ts';
import { acquireTestDatabase } from './testDatabases.ts';

/** 1 March 2027, 10:00 in India. The clock moves only when a test moves it. */
const TEST_START_TIME = '2027-03-01T04:30:00Z';

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'pamposh-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

/**
 * Starts a server on an empty database, for the current test. `environment` overrides
 * configuration variables, and the other options replace parts of the context.
 */
export async function startTestServer({
  environment = {},
  ...contextOverrides
} = {}) {
  const config = parseConfig({
    DATABASE_URL: environment.DATABASE_URL ?? (await acquireTestDatabase()),
    MEDIA_DIRECTORY: await createTemporaryDirectory(),
    PUBLIC_BASE_URL: 'https://pamposh.test',
    // A race test holds a lock until every request waits for it.
    DATABASE_LOCK_TIMEOUT_MS: '20000',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...environment,
  });
  const context = {
    ...createDevContext(config, { now: () => new Date(TEST_START_TIME) }),
    ...contextOverrides,
  };
  const runBackgroundWork = () => server.runBackgroundWorkOnce();
  const server = createServer(context, [
    createDevRouter(context, runBackgroundWork),
  ]);
  const url = `http://127.0.0.1:${await server.listen()}`;
  onTestFinished(() => server.close());

  const guest = createApiClient(url);

  async function signIn(email = 'aarav.sharma@example.com', request = {}) {
    const { token, user } = await readBody(
      guest.post('/auth/google', { idToken: `fake:${email}`, ...request }),
    );
    return { ...createApiClient(url, token), token, user };
  }

  /** A manager by default. */
  async function signInStaff(email = 'staff@example.com', isManager = true) {
    const staff = await signIn(email);
    await updateUserRole(context.pool, staff.user.id, {
      role: 'staff',
      isManager,
    });
    return staff;
  }

  /** Staff who is no manager. */
  function signInMember(email = 'bilal.dar@example.com') {
    return signInStaff(email, false);
  }

  /** Moves the clock, then runs the scheduled tasks and the queued jobs. */
  async function advanceClock(durationSeconds: number) {
    context.clock.advance(durationSeconds);
    await runBackgroundWork();
  }

  function advanceClockTo(isoInstant: string) {
    return advanceClock(
      (Date.parse(isoInstant) - context.clock.now().getTime()) / 1000,
    );
  }

  return {
    url,
    context,
    guest,
    signIn,
    signInStaff,
    signInMember,
    advanceClock,
    advanceClockTo,
    runBackgroundWork,
    startBackgroundWork: () => server.startBackgroundWork(),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signIn']>>;
