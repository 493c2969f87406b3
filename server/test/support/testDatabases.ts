import { randomBytes } from 'node:crypto';
import { inject, onTestFinished } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
} from '../../dev/devDatabase.ts';
import { runWithConnection } from '../../src/database/pool.ts';

const idleDatabaseUrls: string[] = [];

/** A new database, which is dropped when the whole run ends. */
export async function copyTemplateDatabase(
  templateUrl = inject('templateUrl'),
) {
  const url = new URL(templateUrl);
  url.pathname += `_${randomBytes(4).toString('hex')}`;
  await createDatabaseIfMissing(url.href, templateUrl);
  // A commit does not wait for the disk, which only a crash of PostgreSQL would show.
  await runWithConnection(url.href, (client) =>
    client.query(
      `ALTER DATABASE ${url.pathname.slice(1)} SET synchronous_commit = off`,
    ),
  );
  return url.href;
}

/** A new database, which the current test may also drop. */
export async function createTestDatabase(templateUrl?: string) {
  const databaseUrl = await copyTemplateDatabase(templateUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

/** A database in its initial state, which only the current test uses. */
export async function acquireTestDatabase() {
  const databaseUrl = idleDatabaseUrls.pop() ?? (await copyTemplateDatabase());
  onTestFinished(async () => {
    const { rows } = await runWithConnection(databaseUrl, (client) =>
      client.query('SELECT test.reset_database() AS is_reset'),
    );
    if (rows[0].is_reset) idleDatabaseUrls.push(databaseUrl);
  });
  return databaseUrl;
}
