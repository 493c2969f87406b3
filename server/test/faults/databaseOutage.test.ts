import { once } from 'node:events';
import { inspect } from 'node:util';
import { expect, test, vi } from 'vitest';
import { replaceDatabaseName } from '../../dev/devDatabase.ts';
import { runWithConnection } from '../../src/database/pool.ts';
import { notifyUser } from '../../src/modules/notifications/sendPush.ts';
import {
  fetchBooking,
  HOLD_SECONDS,
  payTestBooking,
  setUpHold,
} from '../support/builders.ts';
import {
  fetchLedger,
  sendWebhook,
  setGatewayResult,
  setUpAttempt,
} from '../support/money.ts';
import { listPushTitles, registerPushToken } from '../support/push.ts';
import {
  createBarrier,
  runWithRowLock,
  waitForBlockedQueries,
} from '../support/races.ts';
import { findReconciliationErrors } from '../support/reconciliation.ts';
import type { TestServer, TestUser } from '../support/testServer.ts';
import { openTestSocket } from '../support/testSocket.ts';

/** Drops every connection to the test's database, and rejects new ones during `operation`. */
function runDuringOutage<Result>(
  server: TestServer,
  operation: () => PromiseLike<Result>,
) {
  const { databaseUrl } = server.context.config;
  const name = new URL(databaseUrl).pathname.slice(1);
  return runWithConnection(
    replaceDatabaseName(databaseUrl, 'postgres'),
    async (client) => {
      const terminateConnections = () =>
        client.query(
          `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = $1 AND usename = current_user`,
          [name],
        );
      await client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      await expect.poll(terminateConnections).toMatchObject({ rowCount: 0 });
      const result = await operation();
      await client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
      return result;
    },
  );
}

/** Returns a function that waits for a later log call whose arguments contain `text`. */
function watchLog(server: TestServer, level: 'warn' | 'error') {
  const { mock } = vi.spyOn(server.context.logger, level);
  return async (text: string) => {
    await expect
      .poll(() => inspect(mock.calls, { depth: 3, maxArrayLength: null }))
      .toContain(text);
  };
}

function enqueuePush(server: TestServer, { user }: TestUser, title: string) {
  return notifyUser(server.context.pool, user.id, {
    title,
    body: 'Open the chat.',
    path: 'chat',
  });
}

test('the health check fails during an outage', async () => {
  const { server } = await setUpHold();

  const response = await runDuringOutage(server, () =>
    server.guest.get('/health'),
  );

  expect(response.status).toBe(503);
});

test('requests succeed again after an outage', async () => {
  const { server, traveller, booking } = await setUpHold();
  await runDuringOutage(server, () => traveller.get('/me').expect(500));

  await payTestBooking(traveller, booking);

  expect((await fetchBooking(traveller, booking)).status).toBe('advance_paid');
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});

test('a settlement that loses its connection mid-transaction is applied once on redelivery', async () => {
  const { server, traveller, payment } = await setUpAttempt();
  await setGatewayResult(server, payment);
  await runWithRowLock(
    server,
    { table: 'users', id: traveller.user.id },
    async () => {
      const response = Promise.resolve(
        sendWebhook(server, payment).expect(500),
      );
      await waitForBlockedQueries(server, 1);
      await server.context.pool.query(`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'`);
      await response;
    },
  );

  await sendWebhook(server, payment).expect(204);

  expect(await fetchLedger(traveller)).toEqual([['upi_cashback', 104_00]]);
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});

test('a socket is told to reconnect after an outage, and then receives events', async () => {
  const { server, traveller, booking } = await setUpHold();
  const { socket } = await openTestSocket(server, traveller);
  const closed = once(socket, 'close');
  const waitForWarning = watchLog(server, 'warn');
  await runDuringOutage(server, () =>
    waitForWarning('not currently accepting connections'),
  );
  const [closeCode] = await closed;
  const { listEvents } = await openTestSocket(server, traveller);

  await payTestBooking(traveller, booking);

  expect(closeCode).toBe(1012);
  await expect
    .poll(() => listEvents('booking:stage'))
    .toMatchObject([{ status: 'advance_paid' }]);
});

test('the scheduler expires a hold after its task failed in an outage', async () => {
  const { server, traveller, booking } = await setUpHold();
  await server.startBackgroundWork();
  const waitForError = watchLog(server, 'error');
  await runDuringOutage(server, () => waitForError('expireHolds'));

  server.context.clock.advance(HOLD_SECONDS);

  await expect
    .poll(() => fetchBooking(traveller, booking))
    .toMatchObject({ status: 'expired' });
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});

test('the job worker runs a job that is queued after an outage', async () => {
  const { server, traveller } = await setUpHold();
  await registerPushToken(traveller);
  await server.startBackgroundWork();
  await runDuringOutage(server, () => traveller.get('/me').expect(500));

  await enqueuePush(server, traveller, 'After the outage');

  await expect.poll(() => listPushTitles(server)).toEqual(['After the outage']);
});

test('the job worker retries a job whose failure it could not record', async () => {
  const { server, traveller } = await setUpHold();
  await registerPushToken(traveller);
  const barrier = createBarrier();
  vi.spyOn(server.context.pushSender, 'sendMessages').mockImplementationOnce(
    async () => {
      await barrier.waitForRelease();
      throw new Error('Injected fault');
    },
  );
  await enqueuePush(server, traveller, 'During the outage');
  await server.startBackgroundWork();
  await barrier.waitForArrival();
  const waitForError = watchLog(server, 'error');

  await runDuringOutage(server, () => {
    barrier.release();
    return waitForError('Job worker failed');
  });

  await expect
    .poll(() => listPushTitles(server))
    .toEqual(['During the outage']);
});
