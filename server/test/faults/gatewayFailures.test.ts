import { describe, expect, test } from 'vitest';
import { fetchBooking, HOLD_SECONDS } from '../support/builders.ts';
import { fetchLedger } from '../support/money.ts';
import {
  buildWebhook,
  deliverWebhook,
  setUpRazorpayHold,
} from '../support/razorpayServer.ts';
import { findReconciliationErrors } from '../support/reconciliation.ts';
import {
  setUpApprovedRefund,
  setUpCapturedPayment,
} from './gatewayFixtures.ts';

describe.each(['timeout', 500, 429])('gateway fault %s', (fault) => {
  test('a new payment is rejected and leaves no attempt', async () => {
    const { server, razorpay, traveller, booking } = await setUpRazorpayHold();
    razorpay.injectFault('POST /orders', fault, Infinity);

    const response = await traveller.post('/payments', {
      bookingId: booking.id,
      method: 'upi',
    });

    expect(response.status).toBe(503);
    expect((await fetchBooking(traveller, booking)).payments).toEqual([]);
    expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
  });

  test('a captured payment settles once the gateway recovers', async () => {
    const { server, razorpay, traveller, booking, webhook } =
      await setUpCapturedPayment();
    razorpay.injectFault('*', fault, Infinity);
    await deliverWebhook(server, webhook).expect(500);
    razorpay.clearFaults();

    await server.advanceClock(120);

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'advance_paid',
      paidPaise: 5_200_00,
    });
    expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
  });

  test('a refund is sent once the gateway recovers', async () => {
    const { server, razorpay } = await setUpApprovedRefund();
    razorpay.injectFault('POST /payments/:id/refund', fault, Infinity);
    await server.runBackgroundWork();
    razorpay.clearFaults();

    await server.advanceClock(60);

    expect(razorpay.refunds).toMatchObject([{ amount: 5_200_00 }]);
    expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
  });
});

test('a paid hold that expired during a gateway outage is reinstated', async () => {
  const { server, razorpay, traveller, booking } = await setUpCapturedPayment();
  razorpay.injectFault('*', 500, Infinity);
  await server.advanceClock(HOLD_SECONDS);
  razorpay.clearFaults();

  await server.advanceClock(300);

  expect((await fetchBooking(traveller, booking)).stageHistory).toMatchObject([
    { status: 'pending_payment' },
    { status: 'expired' },
    { status: 'advance_paid' },
  ]);
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});

test('payment webhooks that arrive twice and out of order pay the advance once', async () => {
  const { server, razorpay, traveller, booking, payment, webhook } =
    await setUpCapturedPayment();
  const failureWebhook = buildWebhook('payment.failed', {
    payment: razorpay.addPayment(payment.providerRef, { status: 'failed' }),
  });

  await deliverWebhook(server, webhook).expect(204);
  await deliverWebhook(server, failureWebhook).expect(204);
  await deliverWebhook(server, webhook).expect(204);
  await deliverWebhook(server, failureWebhook).expect(204);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    paidPaise: 5_200_00,
    payments: [{ status: 'succeeded' }],
    refunds: [],
  });
  expect(await fetchLedger(traveller)).toEqual([['upi_cashback', 104_00]]);
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});

test('refund webhooks that arrive twice and out of order leave the payment refunded', async () => {
  const { server, razorpay, traveller, booking, webhook } =
    await setUpApprovedRefund();
  await server.runBackgroundWork();
  const [refund] = razorpay.refunds;
  const createdWebhook = buildWebhook('refund.created', { refund });
  refund.status = 'processed';
  const processedWebhook = buildWebhook('refund.processed', { refund });

  await deliverWebhook(server, processedWebhook).expect(204);
  await deliverWebhook(server, processedWebhook).expect(204);
  await deliverWebhook(server, createdWebhook).expect(204);
  await deliverWebhook(server, webhook).expect(204);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    paidPaise: 0,
    payments: [{ status: 'refunded' }],
    refunds: [{ status: 'succeeded' }],
  });
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});
