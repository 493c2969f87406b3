import { unescape } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  setUpRazorpayCheckout,
  startRazorpayServer,
} from '../support/razorpayServer.ts';

function parseCheckoutOptions(html: string) {
  return JSON.parse(unescape(html.match(/data-options="([^"]*)"/)[1]));
}

async function renderCheckoutHtml(overrides = {}) {
  const { gateway } = await startRazorpayServer();
  return gateway.renderCheckoutPage({
    providerRef: 'order_1',
    amountPaise: 5_200_00,
    method: 'upi',
    operatorName: 'Pamposh',
    description: 'Dal Lake Romance',
    payer: { name: 'Aarav Sharma' },
    timeoutSeconds: 900,
    callbackUrl: '/callback',
    cancelUrl: '/result',
    ...overrides,
  }).html;
}

test('the page gives Checkout the order, the payer and the time left on the hold', async () => {
  const { server, payment, checkoutPath } = await setUpRazorpayCheckout();
  server.context.clock.advance(60);

  const { text } = await server.guest.get(checkoutPath);

  expect(parseCheckoutOptions(text)).toMatchObject({
    key: 'rzp_test_key',
    order_id: payment.providerRef,
    amount: 5_200_00,
    currency: 'INR',
    prefill: { name: 'Aarav Sharma', contact: '+919876543210' },
    callback_url: `${payment.checkoutUrl}/callback`,
    redirect: true,
    timeout: 840,
  });
});

test("the page's headers allow Razorpay's script and a bank's popup", async () => {
  const { server, checkoutPath } = await setUpRazorpayCheckout();

  const { headers } = await server.guest.get(checkoutPath);

  expect(headers).toMatchObject({
    'content-security-policy': expect.stringContaining(
      "script-src 'self' https://*.razorpay.com;",
    ),
    'cross-origin-opener-policy': 'same-origin-allow-popups',
  });
});

test("the page's policy has no directive that stops a frame from opening a UPI app", async () => {
  const { server, checkoutPath } = await setUpRazorpayCheckout();

  const { headers } = await server.guest.get(checkoutPath);

  expect(headers['content-security-policy']).not.toMatch(
    /default-src|child-src|frame-src|form-action|sandbox/,
  );
});

test.each(['upi', 'card', 'emi'])(
  'a payment by %s offers only that method',
  async (method) => {
    const html = await renderCheckoutHtml({ method });

    expect(parseCheckoutOptions(html).config.display).toMatchObject({
      blocks: { selected: { instruments: [{ method }] } },
      sequence: ['block.selected'],
      preferences: { show_default_blocks: false },
    });
  },
);

test('a payment by EMI offers only credit cards', async () => {
  const html = await renderCheckoutHtml({ method: 'emi' });

  expect(
    parseCheckoutOptions(html).config.display.blocks.selected.instruments,
  ).toEqual([{ method: 'emi', types: ['credit'] }]);
});

test('a payment by card cannot be converted to debit-card EMI', async () => {
  const html = await renderCheckoutHtml({ method: 'card' });

  expect(parseCheckoutOptions(html).config.display.hide).toEqual([
    { method: 'emi', types: ['debit'] },
  ]);
});

test.each(['split_share', 'link'])(
  'a payment by %s offers a choice of methods, with EMI only on credit cards',
  async (method) => {
    const html = await renderCheckoutHtml({ method });

    expect(parseCheckoutOptions(html).config.display).toMatchObject({
      blocks: {
        credit_emi: { instruments: [{ method: 'emi', types: ['credit'] }] },
      },
      sequence: ['upi', 'card', 'netbanking', 'wallet', 'block.credit_emi'],
      preferences: { show_default_blocks: false },
    });
  },
);

test("markup in a payer's name stays text", async () => {
  const html = await renderCheckoutHtml({ payer: { name: '"><b>Aarav' } });

  expect(html).not.toContain('<b>');
  expect(parseCheckoutOptions(html).prefill.name).toBe('"><b>Aarav');
});

test('the page holds no secret', async () => {
  expect(await renderCheckoutHtml()).not.toMatch(/test-(key|webhook)-secret/);
});
