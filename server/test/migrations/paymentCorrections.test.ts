import { expect, test } from 'vitest';
import { migrateDatabase } from '../../src/database/migrations.ts';
import { runWithConnection } from '../../src/database/pool.ts';
import { fetchItems, readBody } from '../support/serverClient.ts';
import { fetchLedger } from '../support/money.ts';
import { findReconciliationErrors } from '../support/reconciliation.ts';
import { requestVoid } from '../support/staffBuilders.ts';
import { createDatabaseAt0018, startMigratedServer } from './databaseAt0018.ts';

const CANCELLED_BOOKING_ID = 'd2411ee2-7445-4118-823d-cdfed0c8b87c';
const CASH_PAYMENT_ID = '46aa1d60-69d1-4c09-a519-f7e76acd800b';

async function listChangedTableRows(databaseUrl: string) {
  const { rows } = await runWithConnection(databaseUrl, (client) =>
    client.query(`
      SELECT id, status, ARRAY[total_paise, advance_paise, paid_paise, due_paise] AS amounts
      FROM bookings
      UNION ALL SELECT id, status, ARRAY[amount_paise, wallet_debit_paise] FROM payments
      UNION ALL SELECT id, status, ARRAY[amount_paise, policy_amount_paise] FROM refunds
      ORDER BY id`),
  );
  return rows;
}

async function setUpMigratedServer() {
  const server = await startMigratedServer();
  return { server, staff: await server.signInStaff() };
}

test('the migration keeps every status and amount', async () => {
  const databaseUrl = await createDatabaseAt0018();
  const rows = await listChangedTableRows(databaseUrl);

  const migrationNames = await migrateDatabase(databaseUrl);

  expect(migrationNames).toContain('0019_payment_corrections');
  expect(rows).toHaveLength(6);
  expect(await listChangedTableRows(databaseUrl)).toMatchObject(rows);
});

test('stored bookings open with their payments and refunds', async () => {
  const { server, staff } = await setUpMigratedServer();

  const bookings = await fetchItems(staff, '/staff/bookings');

  expect(bookings).toMatchObject([
    {
      status: 'pending_payment',
      holdExpiresAt: '2027-03-01T04:48:00.000Z',
    },
    {
      paidPaise: 5_200_00,
      payments: [{ method: 'cash', succeededAt: '2027-03-01T04:32:00.000Z' }],
    },
    { paidPaise: 1_200_00, refunds: [{ amountPaise: 4_000_00 }] },
  ]);
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});

test('a stored cash payment can be voided', async () => {
  const { staff } = await setUpMigratedServer();

  const booking = await readBody(requestVoid(staff, { id: CASH_PAYMENT_ID }));

  expect(booking.paidPaise).toBe(0);
});

test('a goodwill refund reverses only the cashback that a stored reversal left', async () => {
  const { server, staff } = await setUpMigratedServer();

  await readBody(
    staff.post(`/staff/bookings/${CANCELLED_BOOKING_ID}/refunds`, {
      amountPaise: 1_200_00,
      reason: 'The houseboat returned it',
    }),
  );

  expect(
    await fetchLedger(await server.signIn('friend@example.com')),
  ).toContainEqual(['cashback_reversal', -24_00]);
});
