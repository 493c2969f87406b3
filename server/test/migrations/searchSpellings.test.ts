import { expect, test } from 'vitest';
import { fetchTitles } from '../support/catalogueBuilders.ts';
import { startMigratedServer } from './databaseAt0018.ts';

test('a stored package is found by its text and by a new spelling', async () => {
  const server = await startMigratedServer();

  const titles = await fetchTitles(
    server.guest,
    encodeURI('/packages?search=श्रीनगर sunse'),
  );

  expect(titles).toEqual(['Dal Lake Romance']);
});
