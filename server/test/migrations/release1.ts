import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { once } from 'es-toolkit';
import { migrateDatabase } from '../../src/database/migrations.ts';
import { createApiClient } from '../support/serverClient.ts';
import { createTestDatabase } from '../support/testDatabases.ts';
import { startTestServer } from '../support/testServer.ts';
import responses from './release1/responses.json' with { type: 'json' };
import { createStoredDatabase } from './storedDatabases.ts';

export const RELEASED_MEDIA_DIRECTORY = join(
  import.meta.dirname,
  'release1/media',
);

/** What the server at 84ee791 answered for release1/data.sql, by user and path. */
export const releasedResponses = {
  traveller: responses.traveller,
  staff: responses.staff,
};
export const releasedBookings = responses.bookings;

const getTemplateUrl = once(async () => {
  const databaseUrl = await createStoredDatabase(19, 'release1/data.sql');
  await migrateDatabase(databaseUrl);
  return databaseUrl;
});

/** Starts a server on the migrated data and media of 84ee791, with two stored sessions. */
export async function setUpUpgradedServer() {
  const databaseUrl = await createTestDatabase(await getTemplateUrl());
  const server = await startTestServer({
    environment: { DATABASE_URL: databaseUrl },
  });
  await cp(RELEASED_MEDIA_DIRECTORY, server.context.config.mediaDirectory, {
    recursive: true,
  });
  return {
    server,
    traveller: createApiClient(server.url, responses.tokens.traveller),
    staff: createApiClient(server.url, responses.tokens.staff),
  };
}
