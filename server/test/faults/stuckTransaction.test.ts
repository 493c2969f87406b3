import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  createTestDeparture,
  buildBookingRequest,
} from '../support/builders.ts';
import { runWithRowLock } from '../support/races.ts';
import { startTestServer } from '../support/testServer.ts';

test('buyers behind a stuck transaction get status 503 and free the pool', async () => {
  // An empty value selects the production default.
  const server = await startTestServer({
    environment: { DATABASE_LOCK_TIMEOUT_MS: '' },
  });
  const departure = await createTestDeparture(server);
  const traveller = await server.signIn();

  const responses = await runWithRowLock(
    server,
    { table: 'departures', id: departure.id },
    () =>
      Promise.all([
        ...range(12).map(() =>
          traveller.post('/bookings', buildBookingRequest(departure)),
        ),
        server.guest.get('/health'),
      ]),
  );

  expect(responses.map(({ status }) => status)).toEqual([
    ...Array(12).fill(503),
    200,
  ]);
});

test('a statement has a timeout', async () => {
  const server = await startTestServer();

  const { rows } = await server.context.pool.query('SHOW statement_timeout');

  expect(rows).toEqual([{ statement_timeout: '20s' }]);
});
