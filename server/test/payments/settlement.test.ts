import { secondsInDay } from 'date-fns/constants';
import { expect, test, vi } from 'vitest';
import {
  fetchBooking,
  settleTestPayment,
  setUpPaidBooking,
  startTestPayment,
} from '../support/builders.ts';
import {
  requestCancellation,
  sendWebhook,
  setGatewayResult,
  setUpAttempt,
} from '../support/money.ts';
import { recordCashPayment } from '../support/staffBuilders.ts';
import { startTestServer } from '../support/testServer.ts';

test('a poll settles a payment and reports its cashback', async () => {
  const { server, traveller, payment } = await setUpAttempt();
  await setGatewayResult(server, payment);

  const response = await traveller.get(`/payments/${payment.id}`);

  expect(response.body).toMatchObject({
    status: 'succeeded',
    cashbackPaise: 104_00,
    refundedPaise: 0,
  });
});

test('a poll reports a rejection', async () => {
  const { server, traveller, payment } = await setUpAttempt();
  await setGatewayResult(server, payment, { status: 'failed' });

  const response = await traveller.get(`/payments/${payment.id}`);

  expect(response.body.status).toBe('failed');
});

test('a poll reports the stored status while the gateway is unreachable', async () => {
  const { server, traveller, payment } = await setUpAttempt();
  vi.spyOn(server.context.paymentGateway, 'verify').mockRejectedValue(
    new Error('timeout'),
  );

  const response = await traveller.get(`/payments/${payment.id}`);

  expect(response.body.status).toBe('created');
});

test('a failure after a success is ignored', async () => {
  const { server, traveller, booking, payment } = await setUpPaidBooking();
  vi.spyOn(server.context.paymentGateway, 'verify').mockResolvedValue({
    status: 'failed',
  });

  await sendWebhook(server, payment).expect(204);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'advance_paid',
    payments: [{ status: 'succeeded' }],
  });
});

test('the booking is credited with the amount that the gateway verifies', async () => {
  const { server, traveller, booking, payment } = await setUpAttempt();
  vi.spyOn(server.context.paymentGateway, 'verify').mockResolvedValue({
    status: 'succeeded',
    amountPaise: 5_000_00,
    method: 'card',
  });

  await sendWebhook(server, payment);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'pending_payment',
    paidPaise: 5_000_00,
  });
});

test('a superseded attempt that succeeds closes the attempt that replaced it', async () => {
  const { traveller, booking, payment } = await setUpAttempt();
  await startTestPayment(traveller, booking, { method: 'card' });

  await settleTestPayment(traveller, payment);

  expect((await fetchBooking(traveller, booking)).payments).toMatchObject([
    { status: 'succeeded' },
    { status: 'failed' },
  ]);
});

test('a payment after cancellation is refunded without approval', async () => {
  const { server, traveller, booking, payment } = await setUpAttempt();
  await requestCancellation(traveller, booking);

  await settleTestPayment(traveller, payment);
  await server.runBackgroundWork();

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'cancelled',
    paidPaise: 0,
    payments: [{ status: 'refunded' }],
    refunds: [
      { reason: 'late_payment', amountPaise: 5_200_00, status: 'succeeded' },
    ],
  });
});

test('a payment after sales have closed does not reinstate the booking', async () => {
  const { server, traveller, booking, payment } = await setUpAttempt({
    startDate: '2027-03-02',
  });
  await server.advanceClockTo('2027-03-01T18:30:00Z');

  await settleTestPayment(traveller, payment);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'expired',
    refunds: [{ amountPaise: 25_998_00 }],
  });
});

test('a balance payment that is partly covered refunds only the surplus', async () => {
  const { server, traveller, booking } = await setUpPaidBooking();
  const payment = await startTestPayment(traveller, booking);
  await recordCashPayment(await server.signInStaff(), booking, 798_00);

  await settleTestPayment(traveller, payment);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    paidPaise: 25_998_00,
    refunds: [{ reason: 'surplus', amountPaise: 798_00 }],
  });
});

test('reconciliation finds a failed payment that succeeds at the end of the third day', async () => {
  const { server, traveller, booking, payment } = await setUpAttempt();
  await settleTestPayment(traveller, payment, 'failed');
  await server.advanceClock(3 * secondsInDay - 1);
  await setGatewayResult(server, payment);

  await server.advanceClock(secondsInDay);

  expect((await fetchBooking(traveller, booking)).refunds).toMatchObject([
    { reason: 'late_payment', amountPaise: 5_200_00 },
  ]);
});

test.each([
  { ageSeconds: 0, delaySeconds: 29, checkCount: 0 },
  { ageSeconds: 0, delaySeconds: 30, checkCount: 1 },
  { ageSeconds: 3600, delaySeconds: 899, checkCount: 0 },
  { ageSeconds: 3600, delaySeconds: 900, checkCount: 1 },
  {
    ageSeconds: 3 * secondsInDay,
    delaySeconds: 30 * secondsInDay,
    checkCount: 0,
  },
])(
  'after a check at age $ageSeconds s, reconciliation makes $checkCount more within $delaySeconds s',
  async ({ ageSeconds, delaySeconds, checkCount }) => {
    const { server } = await setUpAttempt();
    await server.advanceClock(ageSeconds);
    const verify = vi.spyOn(server.context.paymentGateway, 'verify');

    await server.advanceClock(delaySeconds);

    expect(verify).toHaveBeenCalledTimes(checkCount);
  },
);

test('reconciliation repeats a check that the gateway did not answer', async () => {
  const { server, traveller, booking, payment } = await setUpAttempt();
  await setGatewayResult(server, payment);
  vi.spyOn(server.context.paymentGateway, 'verify').mockRejectedValueOnce(
    new Error('timeout'),
  );
  await server.runBackgroundWork();

  await server.advanceClock(30);

  expect((await fetchBooking(traveller, booking)).status).toBe('advance_paid');
});

test('a webhook does not settle a payment that the gateway reports as pending', async () => {
  const { server, traveller, booking, payment } = await setUpAttempt();

  await sendWebhook(server, payment).expect(204);

  expect((await fetchBooking(traveller, booking)).paidPaise).toBe(0);
});

test('a webhook for an unknown order is acknowledged', async () => {
  const server = await startTestServer();

  const response = await sendWebhook(server, { providerRef: 'order_unknown' });

  expect(response.status).toBe(204);
});

test('a webhook with an invalid signature is rejected and settles nothing', async () => {
  const { server, traveller, booking, payment } = await setUpAttempt();
  await setGatewayResult(server, payment);
  vi.spyOn(server.context.paymentGateway, 'parseWebhook').mockReturnValue({
    kind: 'invalid_signature',
  });

  await sendWebhook(server, payment).expect(400);

  expect((await fetchBooking(traveller, booking)).paidPaise).toBe(0);
});
