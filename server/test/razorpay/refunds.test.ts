import { expect, test } from 'vitest';
import { createRazorpayGateway } from '../../src/integrations/payments/razorpay/razorpayGateway.ts';
import { startRazorpayServer } from '../support/razorpayServer.ts';

async function setUpPayment(paymentOverrides = {}) {
  const razorpay = await startRazorpayServer();
  const { providerRef } = await razorpay.gateway.createOrder({
    paymentId: 'payment-1',
    bookingId: 'booking-1',
    amountPaise: 5_200_00,
    method: 'upi',
  });
  const payment = razorpay.addPayment(providerRef, paymentOverrides);
  const request = {
    idempotencyKey: 'refund-key-1',
    providerRef,
    amountPaise: 5_200_00,
  };
  return { ...razorpay, payment, request };
}

test("a partial refund goes to the order's captured payment", async () => {
  const { gateway, refunds, payment, request } = await setUpPayment();

  const result = await gateway.createRefund({
    ...request,
    amountPaise: 1_000_00,
  });

  expect(result.status).toBe('processing');
  expect(refunds).toMatchObject([
    { id: result.refundRef, payment_id: payment.id, amount: 1_000_00 },
  ]);
});

test('a refund that is repeated after a lost response is made once', async () => {
  const { gateway, refunds, request, injectFault } = await setUpPayment();
  injectFault('POST /payments/:id/refund', 'lost_response');
  await expect(gateway.createRefund(request)).rejects.toThrow('timeout');

  const { refundRef } = await gateway.createRefund(request);

  expect(refunds).toMatchObject([{ id: refundRef, amount: 5_200_00 }]);
});

test('a refund above the captured amount is rejected with the reason', async () => {
  const { gateway, request } = await setUpPayment();

  const result = await gateway.createRefund({
    ...request,
    amountPaise: 5_200_01,
  });

  expect(result).toEqual({
    status: 'rejected',
    reason: expect.stringContaining('greater than the amount captured'),
  });
});

test('a refund of an order without a captured payment is rejected', async () => {
  const { gateway, request } = await setUpPayment({ status: 'failed' });

  expect((await gateway.createRefund(request)).status).toBe('rejected');
});

test.each([401, 409, 429, 500])(
  'status %i is an error to retry, not a rejection',
  async (status) => {
    const { gateway, request, injectFault } = await setUpPayment();
    injectFault('POST /payments/:id/refund', status, Infinity);

    await expect(gateway.createRefund(request)).rejects.toThrow(
      `status ${status}`,
    );
  },
);

test('a wrong key secret is an error to retry, not a rejection', async () => {
  const { settings, request } = await setUpPayment();
  const gateway = createRazorpayGateway({ ...settings, keySecret: 'wrong' });

  await expect(gateway.createRefund(request)).rejects.toThrow(
    'Authentication failed',
  );
});

test.each([
  ['pending', 'processing'],
  ['processed', 'succeeded'],
  ['failed', 'failed'],
])('a %s refund has the status %s', async (razorpayStatus, expectedStatus) => {
  const { gateway, refunds, request } = await setUpPayment();
  const { refundRef } = await gateway.createRefund(request);
  refunds[0].status = razorpayStatus;

  expect(await gateway.getRefundStatus(refundRef)).toBe(expectedStatus);
});
