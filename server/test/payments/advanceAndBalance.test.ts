import { expect, test, vi } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  fetchBooking,
  moveTestBooking,
  payTestBooking,
  settleTestPayment,
  setUpHold,
  setUpPaidBooking,
  startTestPayment,
} from '../support/builders.ts';
import { requestCancellation, setUpBalance } from '../support/money.ts';

test('the first payment charges the advance', async () => {
  const { traveller, booking } = await setUpHold();

  const payment = await startTestPayment(traveller, booking);

  expect(payment).toMatchObject({
    purpose: 'advance',
    amountPaise: 5_200_00,
    status: 'created',
  });
});

test('a paid advance leaves the balance due', async () => {
  const { traveller, booking } = await setUpHold();

  await payTestBooking(traveller, booking);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'advance_paid',
    paidPaise: 5_200_00,
    duePaise: 20_798_00,
  });
});

test('a paid balance makes the booking fully paid', async () => {
  const { traveller, booking } = await setUpPaidBooking();

  const payment = await payTestBooking(traveller, booking);

  expect(payment).toMatchObject({ purpose: 'balance', amountPaise: 20_798_00 });
  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'fully_paid',
    duePaise: 0,
  });
});

test('a departure under 7 days away is fully paid by its first payment', async () => {
  const { traveller, booking } = await setUpHold({ startDate: '2027-03-07' });

  await payTestBooking(traveller, booking);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'fully_paid',
    paidPaise: 25_998_00,
  });
});

test('the balance stays payable after the trip', async () => {
  const { server, traveller, booking } = await setUpPaidBooking();
  await moveTestBooking(server, booking, ['confirmed', 'on_trip', 'completed']);
  await server.advanceClockTo('2027-08-01T04:30:00Z');

  await payTestBooking(traveller, booking);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'completed',
    duePaise: 0,
  });
});

test('a fully paid booking rejects another payment', async () => {
  const { traveller, booking } = await setUpPaidBooking();
  await payTestBooking(traveller, booking);

  const response = await traveller.post('/payments', {
    bookingId: booking.id,
    method: 'upi',
  });

  expect(response.body.code).toBe('nothing_due');
});

test('a cancelled booking rejects a payment', async () => {
  const { traveller, booking } = await setUpPaidBooking();
  await requestCancellation(traveller, booking);

  const response = await traveller.post('/payments', {
    bookingId: booking.id,
    method: 'upi',
  });

  expect(response.body.code).toBe('booking_cancelled');
});

test('a screen that still shows the advance cannot start the balance', async () => {
  const { traveller, booking } = await setUpPaidBooking();

  const response = await traveller.post('/payments', {
    bookingId: booking.id,
    method: 'upi',
    expectedAmountPaise: 5_200_00,
  });

  expect(response.body).toEqual({
    code: 'amount_changed',
    message:
      'A payment or a change has just reached this booking. The balance to pay is now ₹20,798.',
  });
});

test('a new attempt supersedes the open one', async () => {
  const { traveller, booking } = await setUpHold();
  await startTestPayment(traveller, booking);

  await startTestPayment(traveller, booking, { method: 'card' });

  expect((await fetchBooking(traveller, booking)).payments).toMatchObject([
    { method: 'upi', status: 'failed' },
    { method: 'card', status: 'created' },
  ]);
});

test('a retry does not extend the hold', async () => {
  const { server, traveller, booking } = await setUpHold();
  await settleTestPayment(
    traveller,
    await startTestPayment(traveller, booking),
    'failed',
  );
  await server.advanceClock(600);

  await startTestPayment(traveller, booking);

  expect((await fetchBooking(traveller, booking)).holdExpiresAt).toBe(
    '2027-03-01T04:45:00.000Z',
  );
});

test('an unreachable gateway answers 503 and keeps the open attempt', async () => {
  const { server, traveller, booking } = await setUpHold();
  await startTestPayment(traveller, booking);
  vi.spyOn(server.context.paymentGateway, 'createOrder').mockRejectedValue(
    new Error('timeout'),
  );

  const response = await traveller.post('/payments', {
    bookingId: booking.id,
    method: 'card',
  });

  expect(response.status).toBe(503);
  expect((await fetchBooking(traveller, booking)).payments).toMatchObject([
    { method: 'upi', status: 'created' },
  ]);
});

test('a repeated idempotency key returns the first payment, also after it has succeeded', async () => {
  const { traveller, booking } = await setUpHold();
  const request = { bookingId: booking.id, method: 'upi' };
  const payment = await readBody(
    traveller.post('/payments', request).set('Idempotency-Key', 'key-1'),
  );
  await settleTestPayment(traveller, payment);

  const response = await traveller
    .post('/payments', request)
    .set('Idempotency-Key', 'key-1');

  expect(response.body).toMatchObject({ id: payment.id, status: 'succeeded' });
});

test.each([
  [{ method: 'upi' }, { method: 'card' }],
  [{ method: 'upi' }, { method: 'upi', walletDebitPaise: 500_00 }],
  [
    { method: 'emi', emiMonths: 3 },
    { method: 'emi', emiMonths: 6 },
  ],
])(
  'the idempotency key of %j is rejected for %j',
  async (firstTerms, secondTerms) => {
    const { traveller, booking } = await setUpBalance();
    await traveller
      .post('/payments', { bookingId: booking.id, ...firstTerms })
      .set('Idempotency-Key', 'key-1');

    const response = await traveller
      .post('/payments', { bookingId: booking.id, ...secondTerms })
      .set('Idempotency-Key', 'key-1');

    expect(response.body.code).toBe('idempotency_key_reused');
  },
);
