import { countBy, limitAsync } from 'es-toolkit';
import { expect, test } from 'vitest';
import { runInTransaction } from '../../src/database/transaction.ts';
import { createSession } from '../../src/modules/users/sessions.ts';
import { createApiClient } from '../support/serverClient.ts';
import {
  buildBookingRequest,
  fetchSeatsBooked,
  setUpDeparture,
} from '../support/builders.ts';
import { findReconciliationErrors } from '../support/reconciliation.ts';
import type { TestServer } from '../support/testServer.ts';
import { spawnServerProcess } from './serverProcess.ts';
import { setUpAnyDate, buildAnyDateRequest } from '../support/anyDate.ts';

// More would wait longer than the pool's timeout on a slow machine.
const MAX_CONCURRENT_REQUESTS = 250;

/** Creates `userCount` travellers, and returns a session token for each. */
function createSessionTokens({ context }: TestServer, userCount: number) {
  const now = context.clock.now();
  return runInTransaction(context.pool, async (transaction) => {
    const { rows } = await transaction.query(
      `INSERT INTO users (name, email, referral_code, created_at)
       SELECT 'Traveller', number || '@example.com', 'CODE' || number, $2
       FROM generate_series(1, $1) AS number RETURNING id`,
      [userCount, now],
    );
    const tokens: string[] = [];
    for (const { id } of rows) {
      tokens.push(await createSession(transaction, id, now));
    }
    return tokens;
  });
}

test(
  '1,000 users who race for 50 seats across two processes book exactly 50',
  { timeout: 300_000 },
  async () => {
    const { server, departure } = await setUpDeparture({ seatsTotal: 50 });
    const [tokens, ...processes] = await Promise.all([
      createSessionTokens(server, 1000),
      spawnServerProcess(server),
      spawnServerProcess(server),
    ]);
    const request = buildBookingRequest(departure, { travellers: 1 });
    const postBooking = limitAsync(
      async (token: string, index: number) =>
        createApiClient(processes[index % 2].url, token).post(
          '/bookings',
          request,
        ),
      MAX_CONCURRENT_REQUESTS,
    );

    const responses = await Promise.all(tokens.map(postBooking));

    expect(countBy(responses, ({ status }) => status)).toEqual({
      201: 50,
      409: 950,
    });
    expect(countBy(responses, ({ body }) => body.message)).toMatchObject({
      'Only 0 seats left': 950,
    });
    expect(await fetchSeatsBooked(server, departure)).toBe(50);
    expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
  },
);

test(
  '60 users who race for a day with a limit of 3 across two processes book exactly 3',
  { timeout: 120_000 },
  async () => {
    const { server, travelPackage } = await setUpAnyDate({
      maxBookingsPerDay: 3,
    });
    const [tokens, ...processes] = await Promise.all([
      createSessionTokens(server, 60),
      spawnServerProcess(server),
      spawnServerProcess(server),
    ]);

    const responses = await Promise.all(
      tokens.map((token, index) =>
        createApiClient(processes[index % 2].url, token).post(
          '/bookings',
          buildAnyDateRequest(travelPackage),
        ),
      ),
    );

    expect(countBy(responses, ({ body }) => body.status ?? body.code)).toEqual({
      pending_payment: 3,
      day_full: 57,
    });
    expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
  },
);
