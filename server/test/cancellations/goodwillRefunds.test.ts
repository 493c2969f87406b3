import { expect, test } from 'vitest';
import { fetchItems, readBody } from '../support/serverClient.ts';
import {
  fetchBooking,
  fetchWalletPaise,
  payTestBooking,
} from '../support/builders.ts';
import {
  cancelAndRefund,
  fetchLedger,
  requestCancellation,
  setUpReferredHold,
} from '../support/money.ts';
import { raceOnRow } from '../support/races.ts';
import { findReconciliationErrors } from '../support/reconciliation.ts';
import {
  createPaidStaffBooking,
  setUpStaffDeparture,
} from '../support/staffBuilders.ts';
import { setUpTrip } from '../support/trips.ts';

/** 10 days before the start, so the fee is more than the advance. */
const NEAR_DEPARTURE = { startDate: '2027-03-11' };

function requestRefund(
  staff,
  booking,
  amountPaise: number,
  reason = 'A death in the family',
) {
  return staff.post(`/staff/bookings/${booking.id}/refunds`, {
    amountPaise,
    reason,
  });
}

/** Starts a server with a cancelled booking whose fee took its ₹5,200 UPI advance. */
async function setUpRetainedAdvance() {
  const fixture = await setUpTrip(NEAR_DEPARTURE);
  await requestCancellation(fixture.traveller, fixture.booking);
  return fixture;
}

/** Starts a server with a referred traveller's ₹5,200 card advance, 10 days before the start. */
async function setUpReferredAdvance() {
  const fixture = await setUpReferredHold();
  await payTestBooking(fixture.traveller, fixture.booking, { method: 'card' });
  await fixture.server.advanceClockTo('2027-07-10T04:30:00Z');
  return {
    ...fixture,
    referrer: await fixture.server.signIn(),
    staff: await fixture.server.signInStaff(),
  };
}

test('retained money returns through the gateway, with the reason', async () => {
  const { server, staff, traveller, booking } = await setUpRetainedAdvance();

  await readBody(requestRefund(staff, booking, 2_000_00));
  await server.runBackgroundWork();

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    paidPaise: 3_200_00,
    refunds: [
      {
        amountPaise: 2_000_00,
        policyAmountPaise: 0,
        reason: 'cancellation',
        note: 'A death in the family',
        status: 'succeeded',
        allocations: [{ destination: 'gateway', amountPaise: 2_000_00 }],
      },
    ],
  });
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});

test('retained cash waits in the queue to be returned by hand', async () => {
  const { staff, departure } = await setUpStaffDeparture(NEAR_DEPARTURE);
  const booking = await createPaidStaffBooking(staff, departure);
  await readBody(
    staff.post(`/bookings/${booking.id}/cancel`, { cancelledBy: 'traveller' }),
  );

  await readBody(requestRefund(staff, booking, 2_000_00));

  expect(await fetchItems(staff, '/staff/refunds')).toMatchObject([
    {
      refund: {
        allocations: [{ destination: 'manual', amountPaise: 2_000_00 }],
      },
    },
  ]);
});

test.each([
  [5_200_01, 'Goodwill', { amountPaise: 'Only ₹5,200 is left to refund.' }],
  [0, 'Goodwill', { amountPaise: 'Enter an amount to refund.' }],
  [1_000_00, ' ', { reason: 'Say why you are refunding this.' }],
])(
  '%i paise with the reason "%s" is rejected at its field',
  async (amountPaise, reason, fieldErrors) => {
    const { staff, booking } = await setUpRetainedAdvance();

    const response = await requestRefund(staff, booking, amountPaise, reason);

    expect(response.body.fieldErrors).toEqual(fieldErrors);
  },
);

test('a booking that is not cancelled cannot be refunded', async () => {
  const { staff, booking } = await setUpTrip();

  expect((await requestRefund(staff, booking, 1_000_00)).body.code).toBe(
    'not_cancelled',
  );
});

test('a refund that awaits approval comes first', async () => {
  const { staff, traveller, booking } = await setUpTrip();
  await requestCancellation(traveller, booking);

  expect((await requestRefund(staff, booking, 1_000_00)).body.code).toBe(
    'refund_awaits_approval',
  );
});

test('a request that is repeated concurrently refunds once', async () => {
  const { server, staff, booking } = await setUpRetainedAdvance();
  const sendRequest = () =>
    requestRefund(staff, booking, 1_000_00).set('Idempotency-Key', 'key-1');

  const responses = await raceOnRow(
    server,
    { table: 'bookings', id: booking.id },
    [sendRequest, sendRequest],
  );

  expect(responses.map(({ body }) => body.paidPaise)).toEqual([
    4_200_00, 4_200_00,
  ]);
});

test('an idempotency key cannot refund another amount', async () => {
  const { staff, booking } = await setUpRetainedAdvance();
  await requestRefund(staff, booking, 1_000_00).set('Idempotency-Key', 'key-1');

  const response = await requestRefund(staff, booking, 2_000_00).set(
    'Idempotency-Key',
    'key-1',
  );

  expect(response.body.code).toBe('idempotency_key_reused');
});

test('concurrent refunds never exceed what is retained', async () => {
  const { server, staff, booking } = await setUpRetainedAdvance();
  const sendRequest = () => requestRefund(staff, booking, 3_000_00);

  const responses = await raceOnRow(
    server,
    { table: 'bookings', id: booking.id },
    [sendRequest, sendRequest],
  );

  expect(responses.map(({ status }) => status)).toEqual([201, 409]);
});

test('each refund of one payment reverses the cashback on its own amount', async () => {
  const { staff, traveller, booking } = await setUpRetainedAdvance();
  await readBody(requestRefund(staff, booking, 2_000_00));

  await readBody(requestRefund(staff, booking, 3_200_00));

  expect(await fetchLedger(traveller)).toEqual([
    ['upi_cashback', 104_00],
    ['cashback_reversal', -40_00],
    ['cashback_reversal', -64_00],
  ]);
});

test.each([
  [5_199_00, 500_00],
  [5_200_00, 0],
])(
  "refunding %i paise of a traveller's cancellation leaves the referrer %i paise",
  async (amountPaise, walletPaise) => {
    const { staff, referrer, booking } = await setUpReferredAdvance();
    await readBody(
      staff.post(`/bookings/${booking.id}/cancel`, {
        cancelledBy: 'traveller',
      }),
    );

    await readBody(requestRefund(staff, booking, amountPaise));

    expect(await fetchWalletPaise(referrer)).toBe(walletPaise);
  },
);

test("refunding the rest of the operator's cancellation keeps the referral rewards", async () => {
  const { server, staff, referrer, booking } = await setUpReferredAdvance();
  await cancelAndRefund(server, staff, booking, {
    amountPaise: 4_000_00,
    reason: 'The houseboat kept a deposit',
  });

  await readBody(requestRefund(staff, booking, 1_200_00));

  expect(await fetchWalletPaise(referrer)).toBe(500_00);
});
