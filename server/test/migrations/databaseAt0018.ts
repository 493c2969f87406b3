import { once } from 'es-toolkit';
import { migrateDatabase } from '../../src/database/migrations.ts';
import { runWithConnection } from '../../src/database/pool.ts';
import { createTestDatabase } from '../support/testDatabases.ts';
import { startTestServer } from '../support/testServer.ts';
import { createStoredDatabase } from './storedDatabases.ts';

const getTemplateUrl = once(() => createStoredDatabase(18, 'dataAt0018.sql'));

/** Holds dataAt0018.sql, and the rows that `extraSql` adds to it. */
export async function createDatabaseAt0018(extraSql = '') {
  const databaseUrl = await createTestDatabase(await getTemplateUrl());
  await runWithConnection(databaseUrl, (client) => client.query(extraSql));
  return databaseUrl;
}

export async function startMigratedServer(extraSql = '') {
  const databaseUrl = await createDatabaseAt0018(extraSql);
  await migrateDatabase(databaseUrl);
  return startTestServer({ environment: { DATABASE_URL: databaseUrl } });
}
