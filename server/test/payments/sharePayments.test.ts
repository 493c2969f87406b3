import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  fetchBooking,
  HOLD_SECONDS,
  payTestBooking,
  settleTestPayment,
  startTestPayment,
} from '../support/builders.ts';
import {
  payTestLink,
  setUpSplit,
  splitTestAdvance,
  startLinkPayment,
} from '../support/money.ts';
import { findReconciliationErrors } from '../support/reconciliation.ts';
import { openTestSocket } from '../support/testSocket.ts';

async function fetchShareStatuses(traveller, booking) {
  const { items } = await readBody(
    traveller.get(`/bookings/${booking.id}/split-shares`),
  );
  return items.map((share) => share.status);
}

test('one paid share leaves the booking pending', async () => {
  const { server, traveller, booking, shares } = await setUpSplit();

  await payTestLink(server, shares[1]);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'pending_payment',
    paidPaise: 1_733_00,
    payments: [{ method: 'split_share', payerName: 'Kabir Bhat' }],
  });
  expect(await fetchShareStatuses(traveller, booking)).toEqual([
    'open',
    'paid',
    'open',
  ]);
});

test("a paid share refreshes the lead's open screen", async () => {
  const { server, traveller, shares } = await setUpSplit();
  const payment = await startLinkPayment(server, shares[1]);
  const socket = await openTestSocket(server, traveller);

  await settleTestPayment(traveller, payment);

  await expect
    .poll(() => socket.listEvents('cache:invalidate'))
    .toMatchObject([{ tags: ['Bookings'] }]);
});

test('the last share completes the advance', async () => {
  const { server, traveller, booking, shares } = await setUpSplit();
  await payTestLink(server, shares[0]);
  await payTestLink(server, shares[1]);

  await payTestLink(server, shares[2]);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'advance_paid',
    paidPaise: 5_200_00,
  });
});

test('a payment for a replaced share is refunded', async () => {
  const { server, traveller, booking, shares } = await setUpSplit();
  const payment = await startLinkPayment(server, shares[1]);
  await splitTestAdvance(traveller, booking, [2_600_00, 2_600_00]);

  await settleTestPayment(traveller, payment);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    paidPaise: 0,
    refunds: [{ reason: 'surplus', amountPaise: 1_733_00 }],
  });
});

test('a share that is paid twice is counted once', async () => {
  const { server, traveller, booking, shares } = await setUpSplit();
  const firstPayment = await startLinkPayment(server, shares[1]);
  await payTestLink(server, shares[1]);

  await settleTestPayment(traveller, firstPayment);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    paidPaise: 1_733_00,
    refunds: [{ reason: 'surplus', amountPaise: 1_733_00 }],
  });
});

test('the lead pays what is left, which closes the open shares', async () => {
  const { server, traveller, booking, shares } = await setUpSplit();
  await payTestLink(server, shares[1]);

  const payment = await payTestBooking(traveller, booking);

  expect(payment.amountPaise).toBe(3_467_00);
  expect(await fetchShareStatuses(traveller, booking)).toEqual([
    'expired',
    'paid',
    'expired',
  ]);
});

test('a share that succeeds after the lead has paid is refunded', async () => {
  const { server, traveller, booking, shares } = await setUpSplit();
  const payment = await startLinkPayment(server, shares[1]);
  await payTestBooking(traveller, booking);

  await settleTestPayment(traveller, payment);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    paidPaise: 5_200_00,
    refunds: [{ amountPaise: 1_733_00 }],
  });
});

test('a hold that ends part-paid refunds every payer', async () => {
  const { server, traveller, booking, shares } = await setUpSplit();
  await payTestLink(server, shares[0]);
  await payTestLink(server, shares[1]);

  await server.advanceClock(HOLD_SECONDS);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'expired',
    paidPaise: 0,
    payments: [{ status: 'refunded' }, { status: 'refunded' }],
    refunds: [{ reason: 'incomplete_advance', amountPaise: 3_467_00 }],
  });
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});

test('a share that succeeds after expiry is refunded', async () => {
  const { server, traveller, booking, shares } = await setUpSplit();
  const payment = await startLinkPayment(server, shares[1]);
  await server.advanceClock(HOLD_SECONDS);

  await settleTestPayment(traveller, payment);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'expired',
    refunds: [{ reason: 'late_payment', amountPaise: 1_733_00 }],
  });
});

test('a hold that ended part-paid stays expired when a whole advance arrives late', async () => {
  const { server, traveller, booking, shares } = await setUpSplit();
  const payment = await startTestPayment(traveller, booking);
  await payTestLink(server, shares[1]);
  await server.advanceClock(HOLD_SECONDS);

  await settleTestPayment(traveller, payment);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'expired',
    paidPaise: 0,
  });
});

test('cancelling a part-paid split refunds its payers without approval', async () => {
  const { server, traveller, booking, shares } = await setUpSplit();
  await payTestLink(server, shares[1]);

  const response = await traveller.post(`/bookings/${booking.id}/cancel`);

  expect(response.body.refunds).toMatchObject([
    { amountPaise: 1_733_00, status: 'processing' },
  ]);
});

test('a paid share of an expired split shows its refund', async () => {
  const { server, traveller, booking, shares } = await setUpSplit();
  await payTestLink(server, shares[1]);
  await server.advanceClock(HOLD_SECONDS);

  const { items } = await readBody(
    traveller.get(`/bookings/${booking.id}/split-shares`),
  );

  expect(items.map(({ refund }) => refund)).toEqual([
    null,
    { amountPaise: 1_733_00, status: 'succeeded' },
    null,
  ]);
});
