import { expect, test } from 'vitest';
import {
  createTestBooking,
  fetchBooking,
  fetchSeatsBooked,
  fetchWalletPaise,
  HOLD_SECONDS,
  moveTestBooking,
  payTestBooking,
  settleTestPayment,
  setUpHold,
  setUpPaidBooking,
  startTestPayment,
} from '../support/builders.ts';
import {
  fetchLedger,
  requestCancellation,
  sendCallback,
  sendWebhook,
  setGatewayResult,
  setUpReferredHold,
} from '../support/money.ts';
import { raceOnRow } from '../support/races.ts';
import { findReconciliationErrors } from '../support/reconciliation.ts';

test('an advance that succeeds after its seats were resold is refunded without cashback', async () => {
  const { server, traveller, departure, booking } = await setUpHold({
    seatsTotal: 2,
  });
  const payment = await startTestPayment(traveller, booking);
  await server.advanceClock(HOLD_SECONDS);
  await createTestBooking(await server.signIn('other@example.com'), departure);

  await settleTestPayment(traveller, payment);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'expired',
    paidPaise: 0,
    refunds: [{ amountPaise: 5_200_00, reason: 'late_payment' }],
  });
  expect(await fetchLedger(traveller)).toEqual([]);
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});

test('an advance that succeeds after expiry reinstates the booking while the seats are free', async () => {
  const { server, traveller, departure, booking } = await setUpHold({
    seatsTotal: 2,
  });
  const payment = await startTestPayment(traveller, booking);
  await server.advanceClock(HOLD_SECONDS);

  await settleTestPayment(traveller, payment);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'advance_paid',
    paidPaise: 5_200_00,
    refunds: [],
  });
  expect(await fetchSeatsBooked(server, departure)).toBe(2);
});

test("a referred user's UPI success that arrives twice during a poll is applied once", async () => {
  const { server, referrer, traveller, booking } = await setUpReferredHold();
  const payment = await startTestPayment(traveller, booking);
  await setGatewayResult(server, payment);

  const responses = await raceOnRow(
    server,
    { table: 'bookings', id: booking.id },
    [
      () => traveller.get(`/payments/${payment.id}`),
      () => sendWebhook(server, payment),
      () => sendWebhook(server, payment),
    ],
  );

  expect(responses.map(({ status }) => status)).toEqual([200, 204, 204]);
  expect(await fetchBooking(traveller, booking)).toMatchObject({
    paidPaise: 5_200_00,
    stageHistory: [{ status: 'pending_payment' }, { status: 'advance_paid' }],
    refunds: [],
  });
  expect(await fetchWalletPaise(traveller)).toBe(604_00);
  expect(await fetchWalletPaise(referrer)).toBe(500_00);
});

/** The history entry is written late in the settlement, after the payment and the cashback. */
async function setUpFailingSettlement() {
  const fixture = await setUpHold();
  const payment = await startTestPayment(fixture.traveller, fixture.booking);
  await setGatewayResult(fixture.server, payment);
  await fixture.server.context.pool.query(
    'ALTER TABLE booking_status_changes ADD CONSTRAINT injected_failure CHECK (false) NOT VALID',
  );
  return { ...fixture, payment };
}

test('a database failure during a webhook answers 500 and changes nothing', async () => {
  const { server, traveller, booking, payment } =
    await setUpFailingSettlement();

  const response = await sendWebhook(server, payment);

  expect(response.status).toBe(500);
  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'pending_payment',
    paidPaise: 0,
    payments: [{ status: 'created' }],
  });
  expect(await fetchWalletPaise(traveller)).toBe(0);
});

test('a webhook that is redelivered after a database failure settles the payment', async () => {
  const { server, traveller, booking, payment } =
    await setUpFailingSettlement();
  await sendWebhook(server, payment).expect(500);
  await server.context.pool.query(
    'ALTER TABLE booking_status_changes DROP CONSTRAINT injected_failure',
  );

  await sendWebhook(server, payment).expect(204);

  expect((await fetchBooking(traveller, booking)).status).toBe('advance_paid');
  expect(await fetchWalletPaise(traveller)).toBe(104_00);
});

test('a failed UPI payment that succeeds after a card retry is refunded without cashback', async () => {
  const { traveller, booking } = await setUpHold();
  const upiPayment = await startTestPayment(traveller, booking);
  await settleTestPayment(traveller, upiPayment, 'failed');
  await payTestBooking(traveller, booking, { method: 'card' });

  await settleTestPayment(traveller, upiPayment);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    paidPaise: 5_200_00,
    refunds: [{ amountPaise: 5_200_00, reason: 'surplus' }],
  });
  expect(await fetchLedger(traveller)).toEqual([]);
});

test('a confirmed booking stays confirmed when its balance is paid', async () => {
  const { server, traveller, booking } = await setUpPaidBooking();
  await moveTestBooking(server, booking, ['confirmed']);

  await payTestBooking(traveller, booking);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'confirmed',
    paidPaise: 25_998_00,
  });
});

test('a completed booking stays completed when the callback of its balance is replayed', async () => {
  const { server, traveller, booking } = await setUpPaidBooking();
  await moveTestBooking(server, booking, ['confirmed']);
  const payment = await payTestBooking(traveller, booking);
  await moveTestBooking(server, booking, ['on_trip', 'completed']);

  await sendCallback(server, payment).expect(303);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'completed',
    paidPaise: 25_998_00,
    refunds: [],
  });
});

test('the server settles alone when the app is killed during the UPI hand-off', async () => {
  const { server, traveller, booking } = await setUpHold();
  await setGatewayResult(server, await startTestPayment(traveller, booking));

  await server.advanceClock(60);

  const options = await traveller.get(
    `/bookings/${booking.id}/payment-options`,
  );
  expect((await fetchBooking(traveller, booking)).status).toBe('advance_paid');
  expect(options.body.purpose).toBe('balance');
});

test('a full refund that is approved twice returns the advance and reverses the cashback once', async () => {
  const { server, traveller, booking } = await setUpPaidBooking();
  const refund = await requestCancellation(traveller, booking);
  const staff = await server.signInStaff();
  const approveRefund = () => staff.post(`/staff/refunds/${refund.id}/approve`);

  const responses = await raceOnRow(
    server,
    { table: 'bookings', id: booking.id },
    [approveRefund, approveRefund],
  );
  await server.runBackgroundWork();

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  expect((await fetchBooking(traveller, booking)).refunds).toMatchObject([
    { amountPaise: 5_200_00, status: 'succeeded' },
  ]);
  expect(await fetchLedger(traveller)).toEqual([
    ['upi_cashback', 104_00],
    ['cashback_reversal', -104_00],
  ]);
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});
