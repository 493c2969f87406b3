import { expect, test } from 'vitest';
import {
  buildCallbackForm,
  buildWebhook,
  startRazorpayServer,
} from '../support/razorpayServer.ts';

const payment = { id: 'pay_1', order_id: 'order_1' };

test.each([
  ['a signed success', buildCallbackForm(payment)],
  ['an unsigned failure', { 'error[code]': 'BAD_REQUEST_ERROR' }],
  ['no form', undefined],
])('a callback with %s is valid', async (_description, form) => {
  const { gateway } = await startRazorpayServer();

  expect(gateway.isCallbackValid('order_1', form)).toBe(true);
});

test.each([
  [
    "another order's signature",
    buildCallbackForm({ id: 'pay_1', order_id: 'order_2' }),
  ],
  [
    'a changed payment id',
    { ...buildCallbackForm(payment), razorpay_payment_id: 'pay_2' },
  ],
  [
    'a short signature',
    { razorpay_payment_id: 'pay_1', razorpay_signature: 'ab' },
  ],
  [
    'two signatures',
    { razorpay_payment_id: 'pay_1', razorpay_signature: ['a', 'b'] },
  ],
  ['no signature', { razorpay_payment_id: 'pay_1' }],
])('a success callback with %s is invalid', async (_description, form) => {
  const { gateway } = await startRazorpayServer();

  expect(gateway.isCallbackValid('order_1', form)).toBe(false);
});

test.each([
  [
    'payment.captured',
    { payment },
    { kind: 'payment', providerRef: 'order_1' },
  ],
  [
    'order.paid',
    { payment, order: { id: 'order_1' } },
    { kind: 'payment', providerRef: 'order_1' },
  ],
  [
    'refund.processed',
    { payment, refund: { id: 'rfnd_1' } },
    { kind: 'refund', refundRef: 'rfnd_1' },
  ],
  [
    'payment.captured',
    { payment: { id: 'pay_1', order_id: null } },
    { kind: 'ignored' },
  ],
  [
    'settlement.processed',
    { settlement: { id: 'setl_1' } },
    { kind: 'ignored' },
  ],
])(
  'the webhook %s with %j is parsed as %j',
  async (event, entities, expectedEvent) => {
    const { gateway } = await startRazorpayServer();
    const { body, headers } = buildWebhook(event, entities);

    expect(gateway.parseWebhook(Buffer.from(body), headers)).toEqual(
      expectedEvent,
    );
  },
);

test('a webhook whose body changed after signing is invalid', async () => {
  const { gateway } = await startRazorpayServer();
  const { body, headers } = buildWebhook('payment.captured', { payment });

  const event = gateway.parseWebhook(Buffer.from(`${body} `), headers);

  expect(event).toEqual({ kind: 'invalid_signature' });
});

test('a webhook without a signature is invalid', async () => {
  const { gateway } = await startRazorpayServer();
  const { body } = buildWebhook('payment.captured', { payment });

  const event = gateway.parseWebhook(Buffer.from(body), {});

  expect(event).toEqual({ kind: 'invalid_signature' });
});

test('a webhook signed with the previous secret is accepted during a rotation', async () => {
  const { gateway } = await startRazorpayServer({
    webhookSecrets: ['current', 'previous'],
  });
  const { body, headers } = buildWebhook(
    'payment.captured',
    { payment },
    'previous',
  );

  expect(gateway.parseWebhook(Buffer.from(body), headers).kind).toBe('payment');
});
