import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { noop } from 'es-toolkit';
import { runner } from 'node-pg-migrate';
import { migrateDatabase } from '../../src/database/migrations.ts';
import { runWithConnection } from '../../src/database/pool.ts';
import { createTestDatabase } from '../support/testDatabases.ts';
import { startTestServer } from '../support/testServer.ts';

/** Holds dataAt0018.sql, and the rows that `extraSql` adds to it. */
export async function createDatabaseAt0018(extraSql = '') {
  const databaseUrl = await createTestDatabase();
  await runWithConnection(databaseUrl, async (client) => {
    await client.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
    await runner({
      dbClient: client,
      dir: join(import.meta.dirname, '../../migrations'),
      direction: 'up',
      count: 18,
      migrationsTable: 'migrations',
      log: noop,
    });
    await client.query(
      await readFile(join(import.meta.dirname, 'dataAt0018.sql'), 'utf8'),
    );
    await client.query(extraSql);
  });
  return databaseUrl;
}

export async function startMigratedServer(extraSql = '') {
  const databaseUrl = await createDatabaseAt0018(extraSql);
  await migrateDatabase(databaseUrl);
  return startTestServer({ environment: { DATABASE_URL: databaseUrl } });
}
