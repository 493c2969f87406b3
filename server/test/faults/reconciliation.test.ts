import { expect, test } from 'vitest';
import {
  createFullyPaidBooking,
  createPaidBooking,
  createTestBooking,
  payTestBooking,
} from '../support/builders.ts';
import {
  cancelAndRefund,
  requestCancellation,
  splitTestAdvance,
} from '../support/money.ts';
import { createTestSeason } from '../support/rateCards.ts';
import {
  findReconciliationErrors,
  QUERY_BY_INVARIANT,
} from '../support/reconciliation.ts';
import { setUpTaxedHold } from '../support/tax.ts';
import { CORRUPTION_BY_INVARIANT } from './corruptions.ts';

/**
 * Two seasons and four bookings of ₹35,000, with tax documents: one with a UPI advance,
 * one refunded less its fee, one whose refund awaits approval, and a hold that is split.
 */
async function setUpRecords() {
  const { server, staff, traveller, departure, booking } =
    await setUpTaxedHold();
  await payTestBooking(traveller, booking);
  await cancelAndRefund(
    server,
    traveller,
    await createFullyPaidBooking(traveller, departure),
  );
  await requestCancellation(
    staff,
    await createPaidBooking(traveller, departure),
  );
  await splitTestAdvance(
    traveller,
    await createTestBooking(traveller, departure),
    [3_500_00, 3_500_00],
  );

  const travelPackage = { id: departure.packageId };
  await createTestSeason(staff, travelPackage);
  await createTestSeason(staff, travelPackage, {
    name: 'Snow',
    startDate: '2028-01-10',
    endDate: '2028-01-20',
  });
  return server.context.pool;
}

async function corruptRecords(pool, corruptionSql: string) {
  await pool.query(`DROP FUNCTION reject_rewrite CASCADE; ${corruptionSql}`);
}

test('the records reconcile before they are corrupted', async () => {
  expect(await findReconciliationErrors(await setUpRecords())).toEqual([]);
});

test('every invariant has a corruption', () => {
  expect(Object.keys(CORRUPTION_BY_INVARIANT).sort()).toEqual(
    Object.keys(QUERY_BY_INVARIANT).sort(),
  );
});

test.each(Object.entries(CORRUPTION_BY_INVARIANT))(
  'a corrupted row violates "%s"',
  async (invariant, corruptionSql) => {
    const pool = await setUpRecords();

    await corruptRecords(pool, corruptionSql);

    expect(await findReconciliationErrors(pool)).toContainEqual(
      expect.stringContaining(invariant),
    );
  },
);

test('an error shows the values that disagree', async () => {
  const pool = await setUpRecords();

  await corruptRecords(pool, 'UPDATE departures SET seats_booked = 3');

  expect(await findReconciliationErrors(pool)).toEqual([
    expect.stringContaining('"seats_booked":3,"travellers":4'),
  ]);
});
