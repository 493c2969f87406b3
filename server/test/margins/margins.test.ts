import { expect, test } from 'vitest';
import {
  createPaidBooking,
  createTestBooking,
  UNKNOWN_ID,
} from '../support/builders.ts';
import {
  setCost,
  setUpCostedBooking,
  setUpSuppliers,
} from '../support/daySheet.ts';
import {
  patchCost,
  patchReservation,
  reserveForDeparture,
} from '../support/reservations.ts';
import { fetchItems, readBody } from '../support/serverClient.ts';
import { cancelAsOperator } from '../support/staffBuilders.ts';
import { registerOperator } from '../support/tax.ts';
import { setUpTrip } from '../support/trips.ts';

function fetchMargin(staff, booking) {
  return readBody(staff.get(`/staff/bookings/${booking.id}/margin`));
}

function fetchMonth(staff, dateInMonth = '2027-07-31') {
  return readBody(staff.get(`/staff/margins?dateInMonth=${dateInMonth}`));
}

/** A July group of one booking for two, whose vehicle costs ₹10,000. */
async function setUpGroupCost() {
  const fixture = await setUpSuppliers({
    startDate: '2027-07-20',
    fixedGroup: true,
  });
  const { staff, departure, driver } = fixture;
  const trip = await reserveForDeparture(staff, departure, {
    driverId: driver.id,
  });
  await setCost(staff, trip, 'transport', { costPaise: 10_000_00 });
  return fixture;
}

test('₹27,000 at 5% with ₹10,700 of hotels and a ₹12,000 cab leaves ₹3,014.29', async () => {
  const { staff, booking } = await setUpCostedBooking();

  expect(await fetchMargin(staff, booking)).toMatchObject({
    revenuePaise: 25_714_29,
    costPaise: 22_700_00,
    marginPaise: 3_014_29,
    hasMissingCosts: false,
    costLines: [
      { supplierName: 'Chinar Court', costPaise: 10_700_00 },
      { supplierName: 'Imran Lone', costPaise: 12_000_00 },
    ],
  });
});

test("the margin follows the operator's GST rate", async () => {
  const { staff, booking } = await setUpCostedBooking();

  await readBody(staff.patch('/staff/operator', { gstRatePercent: 18 }));

  expect((await fetchMargin(staff, booking)).revenuePaise).toBe(22_881_36);
});

test('a booking with a tax document keeps its rate', async () => {
  const { staff, traveller, departure } = await setUpCostedBooking();
  await registerOperator(staff);
  const booking = await createPaidBooking(traveller, departure);

  await readBody(staff.patch('/staff/operator', { gstRatePercent: 18 }));

  expect((await fetchMargin(staff, booking)).gstRatePercent).toBe(5);
});

test('an unknown booking has no margin', async () => {
  const { staff } = await setUpTrip();

  await staff.get(`/staff/bookings/${UNKNOWN_ID}/margin`).expect(404);
});

test('costs are missing without any reservation', async () => {
  const { staff, booking } = await setUpTrip();

  expect((await fetchMargin(staff, booking)).hasMissingCosts).toBe(true);
});

test('costs are missing while a reservation has none', async () => {
  const { staff, booking, stay } = await setUpCostedBooking();

  await readBody(patchCost(staff, stay, { costPaise: null }));

  expect((await fetchMargin(staff, booking)).hasMissingCosts).toBe(true);
});

test('costs are missing while a night has no stay', async () => {
  const { staff, booking, stay } = await setUpCostedBooking();

  await readBody(patchReservation(staff, stay, { endDate: '2027-07-22' }));

  expect((await fetchMargin(staff, booking)).hasMissingCosts).toBe(true);
});

test('a cancelled booking loses what was paid for its cancelled reservations', async () => {
  const { staff, booking, stay, transport } = await setUpCostedBooking();
  await readBody(patchCost(staff, stay, { paidPaise: 2_000_00 }));
  await cancelAsOperator(staff, booking);

  await readBody(patchReservation(staff, stay, { status: 'cancelled' }));
  await readBody(patchReservation(staff, transport, { status: 'cancelled' }));

  expect(await fetchMargin(staff, booking)).toMatchObject({
    revenuePaise: 0,
    marginPaise: -2_000_00,
    hasMissingCosts: false,
  });
});

test("a supplier's unpaid cancellation fee is a cost that is owed", async () => {
  const { staff, booking, stay, transport } = await setUpCostedBooking();
  await cancelAsOperator(staff, booking);
  await readBody(patchReservation(staff, stay, { status: 'cancelled' }));
  await readBody(patchReservation(staff, transport, { status: 'cancelled' }));

  await readBody(
    patchCost(staff, stay, { cancellationFeePaise: 3_000_00, paidPaise: 0 }),
  );

  expect(await fetchMargin(staff, booking)).toMatchObject({
    marginPaise: -3_000_00,
    costLines: [
      { isCancelled: true, costPaise: 3_000_00, owedPaise: 3_000_00 },
    ],
  });
});

test("a departure's cost is shared by travellers, and a hold has no share", async () => {
  const { staff, traveller, departure, booking } = await setUpGroupCost();
  await createPaidBooking(traveller, departure, { travellers: 3 });
  await createTestBooking(traveller, departure);

  expect((await fetchMargin(staff, booking)).sharedCostPaise).toBe(4_000_00);
});

test('the shares add up to the paisa', async () => {
  const { staff, traveller, departure } = await setUpGroupCost();
  await createPaidBooking(traveller, departure);
  await createPaidBooking(traveller, departure);

  const { items } = await fetchMonth(staff);

  expect(items.map(({ costPaise }) => costPaise)).toEqual([
    3_333_33, 3_333_33, 3_333_34,
  ]);
});

test('the month keeps the cost of a departure that has lost its bookings', async () => {
  const { staff, booking } = await setUpGroupCost();

  await cancelAsOperator(staff, booking);

  expect((await fetchMonth(staff)).totals).toMatchObject({
    bookingCount: 0,
    unsharedCostPaise: 10_000_00,
    marginPaise: -10_000_00,
  });
});

test('a month sums its sold bookings, and counts those with missing costs', async () => {
  const { staff, traveller, departure, stay } = await setUpCostedBooking();
  await readBody(patchCost(staff, stay, { paidPaise: 700_00 }));
  await createPaidBooking(traveller, departure);
  await createTestBooking(traveller, departure);

  expect((await fetchMonth(staff)).totals).toEqual({
    bookingCount: 2,
    missingCostCount: 1,
    revenuePaise: 51_428_58,
    costPaise: 22_700_00,
    marginPaise: 28_728_58,
    unsharedCostPaise: 0,
    owedPaise: 22_000_00,
  });
});

test('a booking counts only in the month in which it starts', async () => {
  const { staff } = await setUpCostedBooking();

  expect(await fetchMonth(staff, '2027-03-01')).toMatchObject({
    items: [],
    totals: { bookingCount: 0, marginPaise: 0 },
  });
});

test('a supplier is owed the cost less what was paid', async () => {
  const { staff, stay, transport } = await setUpCostedBooking();
  await readBody(patchCost(staff, stay, { paidPaise: 5_000_00 }));
  await readBody(patchCost(staff, transport, { paidPaise: 12_000_00 }));

  expect(await fetchItems(staff, '/staff/supplier-balances')).toMatchObject([
    { name: 'Chinar Court', reservationCount: 1, owedPaise: 5_700_00 },
  ]);
});

test("a supplier's unpaid reservations name their trips", async () => {
  const { staff, booking, driver } = await setUpCostedBooking();

  expect(
    await fetchItems(
      staff,
      `/staff/supplier-balances/${driver.id}/reservations`,
    ),
  ).toMatchObject([
    { bookingId: booking.id, tripName: 'Aarav Sharma', owedPaise: 12_000_00 },
  ]);
});

test('Today tells a manager what is owed to all suppliers', async () => {
  const { staff } = await setUpCostedBooking();

  const summary = await readBody(staff.get('/staff/today'));

  expect(summary.supplierOwedPaise).toBe(22_700_00);
});
