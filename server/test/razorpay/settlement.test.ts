import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import { fetchBooking, fetchWalletPaise } from '../support/builders.ts';
import {
  buildCallbackForm,
  buildWebhook,
  deliverWebhook,
  setUpRazorpayCheckout,
  setUpRazorpayHold,
} from '../support/razorpayServer.ts';

/** The payer has finished at the gateway, and the server has not been told. */
async function setUpGatewayPayment(
  gatewayOverrides = {},
  paymentOverrides = {},
) {
  const fixture = await setUpRazorpayCheckout(paymentOverrides);
  const gatewayPayment = fixture.razorpay.addPayment(
    fixture.payment.providerRef,
    gatewayOverrides,
  );
  const webhook = buildWebhook(`payment.${gatewayPayment.status}`, {
    payment: gatewayPayment,
  });
  const postCallback = (form: object) =>
    fixture.server.guest
      .post(`${fixture.checkoutPath}/callback`)
      .type('form')
      .send(form);
  return { ...fixture, gatewayPayment, webhook, postCallback };
}

/** A payment that arrives after the cancellation queues an automatic refund. */
async function setUpQueuedRefund() {
  const fixture = await setUpRazorpayCheckout();
  const { razorpay, server, traveller, booking, payment } = fixture;
  await readBody(traveller.post(`/bookings/${booking.id}/cancel`));
  await deliverWebhook(
    server,
    buildWebhook('payment.captured', {
      payment: razorpay.addPayment(payment.providerRef),
    }),
  );
  return fixture;
}

test('a signed callback pays the advance', async () => {
  const { traveller, booking, gatewayPayment, postCallback } =
    await setUpGatewayPayment();

  await postCallback(buildCallbackForm(gatewayPayment)).expect(303);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'advance_paid',
    paidPaise: 5_200_00,
  });
});

test('a callback with a wrong signature is rejected', async () => {
  const { gatewayPayment, postCallback } = await setUpGatewayPayment();

  const response = await postCallback({
    ...buildCallbackForm(gatewayPayment),
    razorpay_signature: '0'.repeat(64),
  });

  expect(response.status).toBe(400);
});

test('a signed callback pays nothing until the payment is captured', async () => {
  const { traveller, booking, gatewayPayment, postCallback } =
    await setUpGatewayPayment({ status: 'authorized' });

  await postCallback(buildCallbackForm(gatewayPayment)).expect(303);

  expect((await fetchBooking(traveller, booking)).paidPaise).toBe(0);
});

test('a failure callback marks the payment as failed', async () => {
  const { traveller, booking, postCallback } = await setUpGatewayPayment({
    status: 'failed',
  });

  await postCallback({ 'error[code]': 'BAD_REQUEST_ERROR' });

  expect((await fetchBooking(traveller, booking)).payments).toMatchObject([
    { status: 'failed' },
  ]);
});

test('a webhook that is delivered twice at once is applied once', async () => {
  const { server, traveller, booking, webhook } = await setUpGatewayPayment();

  await Promise.all([
    deliverWebhook(server, webhook).expect(204),
    deliverWebhook(server, webhook).expect(204),
  ]);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    paidPaise: 5_200_00,
    refunds: [],
  });
  expect(await fetchWalletPaise(traveller)).toBe(104_00);
});

test('a webhook with a wrong signature changes nothing', async () => {
  const { server, traveller, booking, gatewayPayment } =
    await setUpGatewayPayment();
  const webhook = buildWebhook(
    'payment.captured',
    { payment: gatewayPayment },
    'wrong',
  );

  await deliverWebhook(server, webhook).expect(400);

  expect((await fetchBooking(traveller, booking)).paidPaise).toBe(0);
});

test('a webhook that fails during a gateway outage succeeds on redelivery', async () => {
  const { razorpay, server, traveller, booking, webhook } =
    await setUpGatewayPayment();
  razorpay.injectFault('*', 500);
  await deliverWebhook(server, webhook).expect(500);

  await deliverWebhook(server, webhook);

  expect((await fetchBooking(traveller, booking)).status).toBe('advance_paid');
});

test('reconciliation settles a payment without a callback or webhook', async () => {
  const { server, traveller, booking } = await setUpGatewayPayment();

  await server.advanceClock(120);

  expect((await fetchBooking(traveller, booking)).status).toBe('advance_paid');
});

test('a failed payment that is captured later pays the advance', async () => {
  const { server, traveller, booking, gatewayPayment, webhook } =
    await setUpGatewayPayment({ status: 'failed' });
  await deliverWebhook(server, webhook);
  Object.assign(gatewayPayment, { status: 'captured', captured: true });

  await server.advanceClock(120);

  expect((await fetchBooking(traveller, booking)).status).toBe('advance_paid');
});

test('a UPI payment that was completed by card earns no cashback', async () => {
  const { traveller, payment } = await setUpGatewayPayment({ method: 'card' });

  const { body } = await traveller.get(`/payments/${payment.id}`);

  expect(body).toMatchObject({ status: 'succeeded', cashbackPaise: 0 });
});

test('the EMI duration that the payer chose at checkout is stored', async () => {
  const { traveller, payment } = await setUpGatewayPayment(
    { method: 'emi', emi: { issuer: 'HDFC', rate: 1500, duration: 9 } },
    { method: 'emi', emiMonths: 3 },
  );

  const { body } = await traveller.get(`/payments/${payment.id}`);

  expect(body).toMatchObject({ status: 'succeeded', emiMonths: 9 });
});

test('a poll during a gateway timeout reports the payment as still open', async () => {
  const { razorpay, traveller, payment } = await setUpGatewayPayment();
  razorpay.injectFault('*', 'timeout');

  const { body } = await traveller.get(`/payments/${payment.id}`);

  expect(body.status).toBe('created');
});

test('a payment cannot start during a gateway outage', async () => {
  const { razorpay, traveller, booking } = await setUpRazorpayHold();
  razorpay.injectFault('*', 500, Infinity);

  await traveller
    .post('/payments', { bookingId: booking.id, method: 'upi' })
    .expect(503);

  expect((await fetchBooking(traveller, booking)).payments).toEqual([]);
});

test.each([
  ['processed', 'succeeded'],
  ['failed', 'failed'],
])(
  'the webhook refund.%s marks the refund as %s',
  async (status, expectedStatus) => {
    const { razorpay, server, traveller, booking } = await setUpQueuedRefund();
    await server.runBackgroundWork();
    const refund = Object.assign(razorpay.refunds[0], { status });

    await deliverWebhook(server, buildWebhook(`refund.${status}`, { refund }));

    expect((await fetchBooking(traveller, booking)).refunds).toMatchObject([
      { amountPaise: 5_200_00, status: expectedStatus },
    ]);
  },
);

test('reconciliation completes a refund whose response was lost, without repeating it', async () => {
  const { razorpay, server, traveller, booking } = await setUpQueuedRefund();
  razorpay.injectFault('POST /payments/:id/refund', 'lost_response');
  await server.runBackgroundWork();
  razorpay.refunds[0].status = 'processed';

  await server.advanceClock(31 * 60);

  expect(razorpay.refunds).toMatchObject([{ amount: 5_200_00 }]);
  expect((await fetchBooking(traveller, booking)).refunds).toMatchObject([
    { status: 'succeeded' },
  ]);
});
