import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { spawnServerProcess } from './serverProcess.ts';
import { runWithConnection } from '../../src/database/pool.ts';
import { waitForBlockedQueries } from '../support/races.ts';
import { findReconciliationErrors } from '../support/reconciliation.ts';
import { createApiClient } from '../support/serverClient.ts';
import { createTestStaffBooking } from '../support/staffBuilders.ts';
import {
  fetchRegister,
  setUpTaxedHold,
  setUpTaxedAdvance,
} from '../support/tax.ts';

async function fetchNumbers(staff) {
  const rows = await fetchRegister(staff, '2027-03-01', '2027-04-30');
  return rows.map((row) => row.Number);
}

function requestCashPayment(client, booking) {
  return client.post(`/staff/bookings/${booking.id}/payments`, {
    method: 'cash',
    amountPaise: 7_000_00,
  });
}

test('concurrent payments on two processes get consecutive numbers', async () => {
  const { server, staff, departure } = await setUpTaxedHold();
  const processes = await Promise.all([
    spawnServerProcess(server, { hasBackgroundWork: false }),
    spawnServerProcess(server, { hasBackgroundWork: false }),
  ]);
  // A payment locks the wallet of a booking's owner, and a staff booking has none.
  const bookings = await Promise.all(
    range(40).map(() => createTestStaffBooking(staff, departure)),
  );

  await Promise.all(
    bookings.map((booking, index) =>
      requestCashPayment(
        createApiClient(processes[index % 2].url, staff.token),
        booking,
      ).expect(201),
    ),
  );

  expect(await fetchNumbers(staff)).toEqual(
    range(1, 41).map((serial) => `RV/26-27/${String(serial).padStart(4, '0')}`),
  );
});

test('a payment that rolls back after taking its number leaves no gap', async () => {
  const { server, staff, booking } = await setUpTaxedAdvance();
  const { pool } = server.context;
  await pool.query(
    'ALTER TABLE tax_documents ADD CONSTRAINT injected CHECK (false) NOT VALID',
  );
  await requestCashPayment(staff, booking).expect(500);
  await pool.query('ALTER TABLE tax_documents DROP CONSTRAINT injected');

  await requestCashPayment(staff, booking).expect(201);

  expect(await fetchNumbers(staff)).toEqual(['RV/26-27/0001', 'RV/26-27/0002']);
  expect(await findReconciliationErrors(pool)).toEqual([]);
});

test('SIGKILL between taking a number and the commit leaves no gap', async () => {
  const { server, staff, booking } = await setUpTaxedAdvance();
  const serverProcess = await spawnServerProcess(server, {
    hasBackgroundWork: false,
  });
  await runWithConnection(server.context.config.databaseUrl, async (client) => {
    // The share lock admits the reads and the counter's update, and blocks the insert.
    await client.query('BEGIN; LOCK tax_documents IN SHARE MODE');
    await Promise.all([
      expect(
        requestCashPayment(
          createApiClient(serverProcess.url, staff.token),
          booking,
        ),
      ).rejects.toMatchObject({ code: 'ECONNRESET' }),
      waitForBlockedQueries(server, 1).then(serverProcess.kill),
    ]);
  });

  await requestCashPayment(staff, booking).expect(201);

  expect(await fetchNumbers(staff)).toEqual(['RV/26-27/0001', 'RV/26-27/0002']);
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});

test('numbers restart at midnight on 1 April, India time', async () => {
  const { server, staff, booking } = await setUpTaxedAdvance();
  await server.advanceClockTo('2027-03-31T23:59:59+05:30');
  await requestCashPayment(staff, booking).expect(201);
  await server.advanceClock(1);

  await requestCashPayment(staff, booking).expect(201);

  expect(await fetchNumbers(staff)).toEqual([
    'RV/26-27/0001',
    'RV/26-27/0002',
    'RV/27-28/0001',
  ]);
});
