import { expect, test } from 'vitest';
import { dropDatabase } from '../../dev/devDatabase.ts';
import { runWithConnection } from '../../src/database/pool.ts';
import { createTestDatabase } from '../support/testDatabases.ts';
import { startTestServer } from '../support/testServer.ts';

test('the health check gives status 503 without the database', async () => {
  const { guest, context } = await startTestServer({
    environment: { DATABASE_URL: await createTestDatabase() },
  });

  await dropDatabase(context.config.databaseUrl);

  expect((await guest.get('/health')).status).toBe(503);
});

test('the server is healthy again after the database drops its connections', async () => {
  const { guest, context } = await startTestServer();
  await guest.get('/health').expect(200);

  await runWithConnection(context.config.databaseUrl, (client) =>
    client.query(`
      SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
      WHERE datname = current_database() AND pid <> pg_backend_pid()`),
  );

  await expect.poll(async () => (await guest.get('/health')).status).toBe(200);
});
