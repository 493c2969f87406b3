import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { noop } from 'es-toolkit';
import { runner } from 'node-pg-migrate';
import { runWithConnection } from '../../src/database/pool.ts';
import { copyTemplateDatabase } from '../support/testDatabases.ts';

/** A database with the first `migrationCount` migrations and the rows of `dataFile`. */
export async function createStoredDatabase(
  migrationCount: number,
  dataFile: string,
) {
  const databaseUrl = await copyTemplateDatabase();
  await runWithConnection(databaseUrl, async (client) => {
    await client.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
    await runner({
      dbClient: client,
      dir: join(import.meta.dirname, '../../migrations'),
      direction: 'up',
      count: migrationCount,
      migrationsTable: 'migrations',
      singleTransaction: true,
      log: noop,
    });
    await client.query(
      await readFile(join(import.meta.dirname, dataFile), 'utf8'),
    );
  });
  return databaseUrl;
}
