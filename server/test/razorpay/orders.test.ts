import { expect, test } from 'vitest';
import { startRazorpayServer } from '../support/razorpayServer.ts';

const ORDER_REQUEST = {
  paymentId: 'payment-1',
  bookingId: 'booking-1',
  amountPaise: 5_200_00,
  method: 'upi',
};

async function setUpOrder() {
  const razorpay = await startRazorpayServer();
  const { providerRef } = await razorpay.gateway.createOrder(ORDER_REQUEST);
  return { ...razorpay, providerRef };
}

test('an order holds the amount, the payment id and the booking id', async () => {
  const { orders, providerRef } = await setUpOrder();

  expect(orders).toMatchObject([
    {
      id: providerRef,
      amount: 5_200_00,
      currency: 'INR',
      receipt: 'payment-1',
      notes: { booking_id: 'booking-1' },
    },
  ]);
});

test('an order whose response timed out is recovered by its receipt', async () => {
  const { gateway, orders, injectFault } = await startRazorpayServer();
  injectFault('POST /orders', 'lost_response');

  const { providerRef } = await gateway.createOrder(ORDER_REQUEST);

  expect(orders).toMatchObject([{ id: providerRef }]);
});

test('a repeated request returns the first order', async () => {
  const { gateway, providerRef } = await setUpOrder();

  expect(await gateway.createOrder(ORDER_REQUEST)).toEqual({ providerRef });
});

test.each([
  ['timeout', 'aborted due to timeout'],
  [500, 'Razorpay /orders: received status 500'],
])(
  'createOrder rejects after a %s that created no order',
  async (fault, expectedMessage) => {
    const { gateway, injectFault } = await startRazorpayServer();
    injectFault('POST /orders', fault);

    await expect(gateway.createOrder(ORDER_REQUEST)).rejects.toThrow(
      expectedMessage,
    );
  },
);

test('createOrder rejects when the lookup by receipt times out too', async () => {
  const { gateway, injectFault } = await startRazorpayServer({
    requestTimeoutMs: 20,
  });
  injectFault('*', 'timeout', Infinity);

  await expect(gateway.createOrder(ORDER_REQUEST)).rejects.toThrow(
    'aborted due to timeout',
  );
});

test("createOrder rejects with Razorpay's reason for an invalid order", async () => {
  const { gateway } = await startRazorpayServer();

  await expect(
    gateway.createOrder({ ...ORDER_REQUEST, amountPaise: 99 }),
  ).rejects.toThrow(/status 400.*amount/);
});

test('a request succeeds after three responses with status 429', async () => {
  const { gateway, orders, injectFault } = await startRazorpayServer();
  injectFault('POST /orders', 429, 3);

  await gateway.createOrder(ORDER_REQUEST);

  expect(orders).toHaveLength(1);
});

test('a request is abandoned after four responses with status 429', async () => {
  const { gateway, requestedRoutes, injectFault } = await startRazorpayServer();
  injectFault('*', 429, Infinity);

  await expect(gateway.createOrder(ORDER_REQUEST)).rejects.toThrow(
    'status 429',
  );
  expect(requestedRoutes).toHaveLength(4);
});

test('createOrder rejects when the key secret is wrong', async () => {
  const { gateway } = await startRazorpayServer({ keySecret: 'wrong' });

  await expect(gateway.createOrder(ORDER_REQUEST)).rejects.toThrow(
    'Authentication failed',
  );
});

test('an order without payments is pending', async () => {
  const { gateway, providerRef } = await setUpOrder();

  expect(await gateway.verify(providerRef)).toEqual({ status: 'pending' });
});

test.each([
  [{ status: 'created' }, 'pending'],
  [{ status: 'authorized' }, 'pending'],
  [{ status: 'failed' }, 'failed'],
  [{ status: 'captured' }, 'succeeded'],
  [{ status: 'captured', currency: 'USD' }, 'pending'],
  [{ status: 'refunded', captured: true }, 'succeeded'],
  [{ status: 'refunded', captured: false }, 'failed'],
])(
  'a failed payment followed by %o verifies as %s',
  async (payment, expectedStatus) => {
    const { gateway, providerRef, addPayment } = await setUpOrder();
    addPayment(providerRef, { status: 'failed' });
    addPayment(providerRef, payment);

    expect((await gateway.verify(providerRef)).status).toBe(expectedStatus);
  },
);

test('verify reports the amount and method that were captured', async () => {
  const { gateway, providerRef, addPayment } = await setUpOrder();
  addPayment(providerRef, { method: 'netbanking', amount: 5_000_00 });

  expect(await gateway.verify(providerRef)).toMatchObject({
    status: 'succeeded',
    amountPaise: 5_000_00,
    method: 'netbanking',
  });
});

test('verify rejects for an unknown order', async () => {
  const { gateway } = await startRazorpayServer();

  await expect(gateway.verify('order_00000000000000')).rejects.toThrow(
    'status 400',
  );
});

test.each([
  ['timeout', 'aborted due to timeout'],
  [500, 'received status 500'],
])('verify rejects after a %s', async (fault, expectedMessage) => {
  const { gateway, providerRef, injectFault } = await setUpOrder();
  injectFault('GET /orders/:id/payments', fault);

  await expect(gateway.verify(providerRef)).rejects.toThrow(expectedMessage);
});

test('verify rejects a response that breaks the contract', async () => {
  const { gateway, providerRef, addPayment } = await setUpOrder();
  addPayment(providerRef, { amount: '5200.00' });

  await expect(gateway.verify(providerRef)).rejects.toThrow('expected number');
});
