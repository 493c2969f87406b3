import { expect, test } from 'vitest';
import {
  payTestBooking,
  startTestPayment,
  fetchBooking,
  fetchSeatsBooked,
} from '../support/builders.ts';
import {
  FAMILY_NAMES,
  buildCredit,
  setUpCouple,
  requestChange,
  setUpPaidCouple,
} from '../support/changes.ts';
import { setGatewayResult, sendWebhook } from '../support/money.ts';
import { raceOnRow } from '../support/races.ts';
import { findReconciliationErrors } from '../support/reconciliation.ts';

const THREE_NAMES = FAMILY_NAMES.slice(0, 3);
const CREDIT = { adjustments: [buildCredit(4_500_00)] };

/** Runs `operations` in order, each waiting for the booking's lock. */
function raceOnBooking({ server, booking }, operations) {
  return raceOnRow(server, { table: 'bookings', id: booking.id }, operations);
}

async function setUpBalanceInFlight() {
  const fixture = await setUpCouple();
  const { server, staff, traveller, booking } = fixture;
  await payTestBooking(traveller, booking);
  const payment = await startTestPayment(traveller, booking);
  await setGatewayResult(server, payment);
  return {
    ...fixture,
    pay: () => sendWebhook(server, payment),
    change: () => requestChange(staff, booking, CREDIT),
  };
}

test.each([
  ['pay', 'change', 'booking_change'],
  ['change', 'pay', 'surplus'],
])(
  '%s racing %s returns the ₹4,500 once, as %s',
  async (first, second, reason) => {
    const fixture = await setUpBalanceInFlight();

    await raceOnBooking(fixture, [fixture[first], fixture[second]]);

    expect(
      (await fetchBooking(fixture.staff, fixture.booking)).refunds,
    ).toMatchObject([{ reason, amountPaise: 4_500_00 }]);
    expect(await findReconciliationErrors(fixture.server.context.pool)).toEqual(
      [],
    );
  },
);

test.each([
  ['change', 'cancel', [201, 200]],
  ['cancel', 'change', [200, 409]],
])('%s racing %s releases every seat', async (first, second, statuses) => {
  const fixture = await setUpPaidCouple();
  const { server, staff, traveller, departure, booking } = fixture;
  const operations = {
    change: () =>
      requestChange(staff, booking, { travellerNames: THREE_NAMES }),
    cancel: () => traveller.post(`/bookings/${booking.id}/cancel`),
  };

  const responses = await raceOnBooking(fixture, [
    operations[first],
    operations[second],
  ]);

  expect(responses.map(({ status }) => status)).toEqual(statuses);
  expect(await fetchSeatsBooked(server, departure)).toBe(0);
});

test('of two changes from the same preview, the second is rejected', async () => {
  const fixture = await setUpPaidCouple();
  const change = () =>
    requestChange(fixture.staff, fixture.booking, {
      ...CREDIT,
      expectedTotalPaise: 30_500_00,
    });

  const responses = await raceOnBooking(fixture, [change, change]);

  expect(responses.map(({ status }) => status)).toEqual([201, 409]);
});

test('two changes that add the same traveller take one seat', async () => {
  const fixture = await setUpPaidCouple();
  const change = () =>
    requestChange(fixture.staff, fixture.booking, {
      travellerNames: THREE_NAMES,
    });

  await raceOnBooking(fixture, [change, change]);

  expect(await fetchSeatsBooked(fixture.server, fixture.departure)).toBe(3);
});

test.each([
  ['change', 'sell'],
  ['sell', 'change'],
])('%s racing %s takes the last seat', async (first, second) => {
  const { server, staff, departure, booking, postBooking } = await setUpCouple({
    seatsTotal: 3,
  });
  const operations = {
    change: () =>
      requestChange(staff, booking, { travellerNames: THREE_NAMES }),
    sell: () => postBooking({ travellers: 1 }),
  };

  const responses = await raceOnRow(
    server,
    { table: 'departures', id: departure.id },
    [operations[first], operations[second]],
  );

  expect(responses).toMatchObject([
    { status: 201 },
    { status: 409, body: { message: 'Only 0 seats left' } },
  ]);
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});
