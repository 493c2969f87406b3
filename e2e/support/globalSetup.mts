import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { compileServer } from '../../server/dev/compileServer.ts';
import {
  devDatabaseUrl,
  dropDatabase,
  prepareDevDatabase,
  replaceDatabaseName,
} from '../../server/dev/devDatabase.ts';

/** Compiles the server and migrates a template database, once for every `startDevServer`. */
export default async function prepareDevServer() {
  const serverDirectory = await mkdtemp(join(tmpdir(), 'pamposh-server-'));
  const templateUrl = replaceDatabaseName(
    devDatabaseUrl,
    `pamposh_e2e_${randomBytes(4).toString('hex')}`,
  );
  await compileServer(serverDirectory);
  await prepareDevDatabase(templateUrl);
  process.env.E2E_SERVER_DIRECTORY = serverDirectory;
  process.env.E2E_TEMPLATE_URL = templateUrl;

  return async function removeDevServerFiles() {
    await dropDatabase(templateUrl);
    await rm(serverDirectory, { recursive: true });
  };
}
