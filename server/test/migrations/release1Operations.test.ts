import { expect, test } from 'vitest';
import {
  buildBookingRequest,
  fetchBooking,
  fetchWalletPaise,
  payTestBooking,
  settleTestPayment,
} from '../support/builders.ts';
import { payTestLink, setGatewayResult } from '../support/money.ts';
import { findReconciliationErrors } from '../support/reconciliation.ts';
import { fetchItems, readBody } from '../support/serverClient.ts';
import { buildStaffBookingRequest } from '../support/staffBuilders.ts';
import {
  releasedBookings as bookings,
  setUpUpgradedServer,
} from './release1.ts';

const REFUND_CHECK_SECONDS = 30 * 60;

test('seats, wallets and money reconcile once the gateway has answered', async () => {
  const { server } = await setUpUpgradedServer();

  await server.advanceClock(REFUND_CHECK_SECONDS);

  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});

test('an advance in flight settles without a webhook', async () => {
  const { server, traveller } = await setUpUpgradedServer();
  await setGatewayResult(server, bookings.advanceInFlight.payments[0]);

  await server.advanceClock(300);

  expect(await fetchBooking(traveller, bookings.advanceInFlight)).toMatchObject(
    { status: 'advance_paid', paidPaise: 5_200_00, holdExpiresAt: null },
  );
});

test('a balance in flight settles with its wallet debit', async () => {
  const { staff } = await setUpUpgradedServer();

  await settleTestPayment(staff, bookings.balanceInFlight.payments[1]);

  expect(await fetchBooking(staff, bookings.balanceInFlight)).toMatchObject({
    status: 'fully_paid',
    paidPaise: 25_998_00,
  });
});

test('a balance in flight that fails restores its wallet debit', async () => {
  const { server, staff } = await setUpUpgradedServer();
  const owner = await server.signIn('friend@example.com');

  await settleTestPayment(
    staff,
    bookings.balanceInFlight.payments[1],
    'failed',
  );

  expect(await fetchWalletPaise(owner)).toBe(500_00);
});

test('the open shares of a split complete its advance', async () => {
  const { server } = await setUpUpgradedServer();
  const owner = await server.signIn('sana.qureshi@example.com');
  const [, secondShare, thirdShare] = await fetchItems(
    owner,
    `/bookings/${bookings.openSplit.id}/split-shares`,
  );

  await payTestLink(server, secondShare);
  await payTestLink(server, thirdShare);

  expect(await fetchBooking(owner, bookings.openSplit)).toMatchObject({
    status: 'advance_paid',
  });
});

test.for(['refundQueued', 'refundAtGateway'])(
  'the refund of %s arrives',
  async (name) => {
    const { server, staff } = await setUpUpgradedServer();

    await server.advanceClock(REFUND_CHECK_SECONDS);

    expect(await fetchBooking(staff, bookings[name])).toMatchObject({
      refunds: [{ status: 'succeeded' }],
      statement: { refundedPaise: 5_200_00, refundOwedPaise: 0 },
    });
  },
);

test.for([
  ['refundRequested', 'approve'],
  ['refundFailed', 'retry'],
  ['manualRefundOwed', 'manual-return'],
])('staff finish the refund of %s with %s', async ([name, action]) => {
  const { server, staff } = await setUpUpgradedServer();
  const [refund] = bookings[name].refunds;

  await readBody(staff.post(`/staff/refunds/${refund.id}/${action}`));
  await server.runBackgroundWork();

  expect(await fetchBooking(staff, bookings[name])).toMatchObject({
    statement: { refundedPaise: 5_200_00, refundOwedPaise: 0 },
  });
});

test('approval reverses the cashback that the stored cancellation left in the wallet', async () => {
  const { server } = await setUpUpgradedServer();
  // Until this date, all of the wallet is a locked referral reward.
  await server.advanceClockTo('2027-06-21T04:30:00Z');
  const staff = await server.signInStaff();
  const [refund] = bookings.refundRequested.refunds;

  await readBody(staff.post(`/staff/refunds/${refund.id}/approve`));

  expect(await fetchWalletPaise(await server.signIn())).toBe(304_00);
});

test('a queued push is sent', async () => {
  const { server } = await setUpUpgradedServer();

  await server.runBackgroundWork();

  expect(server.context.pushSender.sentMessages).toContainEqual(
    expect.objectContaining({
      title: 'Refund on its way',
      body: "We're returning ₹5,200 for Dal Lake Romance.",
    }),
  );
});

test('a hold expires at its stored time', async () => {
  const { server, traveller } = await setUpUpgradedServer();

  await server.advanceClockTo(bookings.advanceInFlight.holdExpiresAt);

  expect(await fetchBooking(traveller, bookings.advanceInFlight)).toMatchObject(
    { status: 'expired' },
  );
});

test("a waitlist entry is listed once its owner's hold on that date has expired", async () => {
  const { server, traveller } = await setUpUpgradedServer();

  await server.advanceClockTo(bookings.advanceInFlight.holdExpiresAt);

  expect(await fetchItems(traveller, '/waitlist')).toMatchObject([
    { departureId: bookings.surplus.departureId, travellers: 2 },
  ]);
});

test('the next advance restores a referral reward that a void took back', async () => {
  const { server } = await setUpUpgradedServer();
  const owner = await server.signIn('isha@example.com');

  await payTestBooking(owner, bookings.voidedAdvance, { method: 'card' });

  expect(await fetchWalletPaise(owner)).toBe(500_00);
});

test('a stored cash payment can be corrected', async () => {
  const { staff } = await setUpUpgradedServer();
  const [payment] = bookings.agreedAbove.payments;

  const { statement } = await readBody(
    staff.patch(`/staff/payments/${payment.id}`, {
      method: 'direct_upi',
      reason: 'Wrong method',
    }),
  );

  expect(statement.entries).toMatchObject([
    { channel: 'direct_upi', amountPaise: 8_000_00, movedOn: '2027-02-10' },
  ]);
});

test('a duplicate departure can still be edited', async () => {
  const { staff } = await setUpUpgradedServer();

  const departure = await readBody(
    staff.patch(`/staff/departures/${bookings.surplus.departureId}`, {
      seatsTotal: 6,
    }),
  );

  expect(departure).toMatchObject({ startDate: '2027-07-20', seatsLeft: 4 });
});

test('a pending deletion completes', async () => {
  const { server, staff } = await setUpUpgradedServer();

  await server.advanceClockTo('2027-03-15T04:30:00Z');

  expect(await fetchBooking(staff, bookings.referralReversed)).toMatchObject({
    travellerNames: ['Deleted user', 'Deleted user'],
  });
});

const departure = { id: bookings.confirmed.departureId };

test.for([
  {
    key: 'advanceInFlight-booking',
    role: 'traveller',
    path: '/bookings',
    body: buildBookingRequest(departure),
    expected: { id: bookings.advanceInFlight.id },
  },
  {
    key: 'advanceInFlight-payment',
    role: 'traveller',
    path: '/payments',
    body: { bookingId: bookings.advanceInFlight.id, method: 'upi' },
    expected: { id: bookings.advanceInFlight.payments[0].id },
  },
  {
    key: 'staffHold-booking',
    role: 'staff',
    path: '/staff/bookings',
    body: buildStaffBookingRequest(departure),
    expected: { id: bookings.staffHold.id },
  },
  {
    key: 'agreedAbove-payment',
    role: 'staff',
    path: `/staff/bookings/${bookings.agreedAbove.id}/payments`,
    body: { method: 'cash', amountPaise: 8_000_00 },
    expected: { paidPaise: 8_000_00 },
  },
  {
    key: 'goodwill-refund',
    role: 'staff',
    path: `/staff/bookings/${bookings.goodwill.id}/refunds`,
    body: { amountPaise: 4_000_00, reason: 'The houseboat returned some' },
    expected: { paidPaise: 1_998_00 },
  },
])(
  'the stored idempotency key $key creates nothing',
  async ({ key, role, path, body, expected }) => {
    const client = (await setUpUpgradedServer())[role];

    const response = await client.post(path, body).set('Idempotency-Key', key);

    expect(response).toMatchObject({ status: 201, body: expected });
  },
);
