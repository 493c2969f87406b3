import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { noop } from 'es-toolkit';
import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { StartupError } from '../startup.ts';
import { runWithConnection } from './pool.ts';
import { queryOneRow, queryRows, sql, type Database } from './query.ts';

const MIGRATIONS_DIRECTORY = join(import.meta.dirname, '../../migrations');

/** Applies the pending migrations and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const migrations = await runWithConnection(databaseUrl, (client) =>
    runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: noop,
    }),
  );
  await runMigrations({
    connectionString: databaseUrl,
    logger: new Logger(() => noop),
  });
  return migrations.map((migration) => migration.name);
}

export async function assertDatabaseMigrated(
  databaseUrl: string,
): Promise<void> {
  const appliedNames = await runWithConnection(
    databaseUrl,
    listAppliedMigrations,
  );
  const pendingNames = (await readdir(MIGRATIONS_DIRECTORY))
    .map((fileName) => basename(fileName, '.sql'))
    .filter((name) => !appliedNames.includes(name));
  if (pendingNames.length === 0) return;
  throw new StartupError(
    `The database at DATABASE_URL lacks the migrations ${pendingNames.join(', ')}: run "npm run migrate".`,
  );
}

async function listAppliedMigrations(database: Database): Promise<string[]> {
  const { hasTable } = await queryOneRow<{ hasTable: boolean }>(
    database,
    sql`SELECT to_regclass('migrations') IS NOT NULL AS has_table`,
  );
  if (!hasTable) return [];
  const rows = await queryRows<{ name: string }>(
    database,
    sql`SELECT name FROM migrations`,
  );
  return rows.map((row) => row.name);
}
