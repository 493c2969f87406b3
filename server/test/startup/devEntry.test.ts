import getPort from 'get-port';
import { expect, test } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  prepareDevDatabase,
} from '../../dev/devDatabase.ts';
import { runWithConnection } from '../../src/database/pool.ts';
import { createApiClient, readBody } from '../support/serverClient.ts';
import { spawnEntryPoint } from '../support/entryProcess.ts';
import { createTestDatabase } from '../support/testDatabases.ts';
import {
  createTemporaryDirectory,
  startTestServer,
} from '../support/testServer.ts';

const FOREIGN_DATA_MESSAGE =
  'The database at DATABASE_URL holds data that the dev server did not create: set DATABASE_URL to an empty or development database.';

/** The database does not exist yet, and is dropped when the test ends. */
async function reserveDatabaseUrl() {
  const databaseUrl = await createTestDatabase();
  await dropDatabase(databaseUrl);
  return databaseUrl;
}

test('an unreachable database gives one sentence that names DATABASE_URL', async () => {
  const port = await getPort({ host: '127.0.0.1' });

  const result = await spawnEntryPoint('dev/main.ts', {
    DATABASE_URL: `postgres://postgres:secret@127.0.0.1:${port}/pamposh`,
  }).waitForExit();

  expect(result).toEqual({
    exitCode: 1,
    stderr: `Cannot connect to PostgreSQL at 127.0.0.1:${port} (connect ECONNREFUSED 127.0.0.1:${port}): start it, or set DATABASE_URL to a running server.\n`,
  });
});

test('a production database with a user is rejected', async () => {
  const { context, signIn } = await startTestServer();
  await signIn();
  await context.pool.query('DROP SCHEMA dev CASCADE');

  const result = await spawnEntryPoint('dev/main.ts', {
    DATABASE_URL: context.config.databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
  }).waitForExit();

  expect(result).toEqual({ exitCode: 1, stderr: `${FOREIGN_DATA_MESSAGE}\n` });
});

test.each(['invoices', 'destinations', 'migrations'])(
  "another application's database with rows in %s is rejected",
  async (table) => {
    const databaseUrl = await reserveDatabaseUrl();
    await createDatabaseIfMissing(databaseUrl);
    await runWithConnection(databaseUrl, (client) =>
      client.query(`CREATE TABLE ${table} AS SELECT 1 AS id`),
    );

    await expect(prepareDevDatabase(databaseUrl)).rejects.toThrow(
      FOREIGN_DATA_MESSAGE,
    );
  },
);

test('a dev database keeps its data across a restart', async () => {
  const { context, signIn } = await startTestServer();
  const traveller = await signIn();

  await prepareDevDatabase(context.config.databaseUrl);

  expect((await traveller.get('/me')).status).toBe(200);
});

test('the dev server starts on a missing database and serves the weather fixture', async () => {
  const port = await getPort({ host: '127.0.0.1' });
  const guest = createApiClient(`http://127.0.0.1:${port}`);

  await spawnEntryPoint('dev/main.ts', {
    DATABASE_URL: await reserveDatabaseUrl(),
    MEDIA_DIRECTORY: await createTemporaryDirectory(),
    HOST: '127.0.0.1',
    PORT: String(port),
    SEED_DEMO_DATA: 'false',
  }).waitForOutput('listening');

  await expect
    .poll(async () => (await readBody(guest.get('/weather'))).items)
    .toMatchObject([{ tempC: 14 }, { tempC: -2 }, { tempC: 9 }]);
});
