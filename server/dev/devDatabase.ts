import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { migrateDatabase } from '../src/database/migrations.ts';
import { runWithConnection } from '../src/database/pool.ts';
import { queryOptionalRow, queryRows, sql } from '../src/database/query.ts';
import { StartupError } from '../src/startup.ts';

const TABLES_FILLED_BY_MIGRATIONS = [
  'migrations',
  'destinations',
  'operator_settings',
];

export const devDatabaseUrl =
  process.env.DATABASE_URL ??
  'postgres://postgres:postgres@localhost:5432/pamposh_dev';

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function createDatabaseIfMissing(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  return runWithConnection(
    replaceDatabaseName(databaseUrl, 'postgres'),
    async (client) => {
      if (
        await queryOptionalRow(
          client,
          sql`SELECT FROM pg_database WHERE datname = ${name}`,
        )
      )
        return;
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE ${pg.escapeIdentifier(templateName)}`,
      );
    },
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runWithConnection(
    replaceDatabaseName(databaseUrl, 'postgres'),
    (client) => client.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  );
}

/** Another application can also have a table named migrations, with any columns. */
async function hasPamposhSchema(client: pg.Client): Promise<boolean> {
  const migrationsTable = await queryOptionalRow(
    client,
    sql`SELECT WHERE to_regclass('migrations') IS NOT NULL`,
  );
  if (!migrationsTable) return false;
  const firstMigration = await queryOptionalRow(
    client,
    sql`SELECT FROM migrations WHERE to_jsonb(migrations) ->> 'name' = '0001_users'`,
  );
  return firstMigration !== undefined;
}

async function hasForeignData(client: pg.Client): Promise<boolean> {
  if (
    await queryOptionalRow(
      client,
      sql`SELECT FROM pg_namespace WHERE nspname = 'dev'`,
    )
  )
    return false;

  const ignoredTables = (await hasPamposhSchema(client))
    ? TABLES_FILLED_BY_MIGRATIONS
    : [];
  const tables = await queryRows<{ name: string }>(
    client,
    sql`
      SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
      WHERE schemaname NOT IN ('pg_catalog', 'information_schema', 'graphile_worker')
        AND tablename <> ALL (${ignoredTables})`,
  );
  for (const { name } of tables) {
    const { rowCount } = await client.query(`SELECT FROM ${name} LIMIT 1`);
    if (rowCount) return true;
  }
  return false;
}

/** Rejects a database with real data, because the dev entry signs anyone in. */
export async function prepareDevDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  await runWithConnection(databaseUrl, async (client) => {
    if (await hasForeignData(client)) {
      throw new StartupError(
        'The database at DATABASE_URL holds data that the dev server did not create: set DATABASE_URL to an empty or development database.',
      );
    }
    await client.query(
      await readFile(join(import.meta.dirname, 'schema.sql'), 'utf8'),
    );
  });
  await migrateDatabase(databaseUrl);
}
