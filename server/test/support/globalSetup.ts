import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  devDatabaseUrl,
  dropDatabase,
  prepareDevDatabase,
  replaceDatabaseName,
} from '../../dev/devDatabase.ts';
import { runWithConnection } from '../../src/database/pool.ts';

/** Migrates one template database. Its copies have its name as their prefix. */
export default async function setUpTemplateDatabase(project) {
  const name = `pamposh_test_${randomBytes(4).toString('hex')}`;
  const templateUrl = replaceDatabaseName(devDatabaseUrl, name);
  const resetSql = await readFile(
    join(import.meta.dirname, 'resetDatabase.sql'),
    'utf8',
  );
  await prepareDevDatabase(templateUrl);
  await runWithConnection(templateUrl, (client) => client.query(resetSql));
  project.provide('templateUrl', templateUrl);

  return async function dropTestDatabases() {
    const { rows } = await runWithConnection(templateUrl, (client) =>
      client.query(
        'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
        [name],
      ),
    );
    for (const { datname } of rows)
      await dropDatabase(replaceDatabaseName(templateUrl, datname));
  };
}
