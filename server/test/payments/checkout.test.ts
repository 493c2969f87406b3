import { expect, test, vi } from 'vitest';
import { getUrlPath } from '../support/serverClient.ts';
import {
  fetchBooking,
  HOLD_SECONDS,
  settleTestPayment,
  startTestPayment,
} from '../support/builders.ts';
import {
  requestCancellation,
  sendCallback,
  setGatewayResult,
  setUpAttempt,
} from '../support/money.ts';
import { startTestServer } from '../support/testServer.ts';

function fetchResultPage(server, payment) {
  return server.guest.get(`${getUrlPath(payment.checkoutUrl)}/result`);
}

test('the checkout page opens without a session', async () => {
  const { server, payment } = await setUpAttempt();

  const response = await server.guest.get(getUrlPath(payment.checkoutUrl));

  expect(response.text).toContain('₹5,200');
});

test('the checkout page is not cached', async () => {
  const { server, payment } = await setUpAttempt();

  const response = await server.guest.get(getUrlPath(payment.checkoutUrl));

  expect(response.headers['cache-control']).toBe('no-store');
});

test('the checkout of an advance times out when the hold ends', async () => {
  const { server, payment } = await setUpAttempt();
  const renderPage = vi.spyOn(
    server.context.paymentGateway,
    'renderCheckoutPage',
  );
  await server.advanceClock(600);

  await server.guest.get(getUrlPath(payment.checkoutUrl));

  expect(renderPage.mock.lastCall).toMatchObject([{ timeoutSeconds: 300 }]);
});

test('the checkout is closed once the hold has ended', async () => {
  const { server, payment } = await setUpAttempt();
  await server.advanceClock(HOLD_SECONDS);

  const response = await server.guest.get(getUrlPath(payment.checkoutUrl));

  expect(response.headers.location).toBe(`${payment.checkoutUrl}/result`);
});

test('the checkout of a superseded attempt is closed', async () => {
  const { server, traveller, booking, payment } = await setUpAttempt();
  await startTestPayment(traveller, booking);

  const response = await server.guest.get(getUrlPath(payment.checkoutUrl));

  expect(response.headers.location).toBe(`${payment.checkoutUrl}/result`);
});

test('a callback settles the payment and redirects to the result', async () => {
  const { server, traveller, booking, payment } = await setUpAttempt();
  await setGatewayResult(server, payment);

  const response = await sendCallback(server, payment);

  expect(response.headers.location).toBe(`${payment.checkoutUrl}/result`);
  expect((await fetchBooking(traveller, booking)).status).toBe('advance_paid');
});

test('a callback with an invalid signature is rejected and settles nothing', async () => {
  const { server, traveller, booking, payment } = await setUpAttempt();
  await setGatewayResult(server, payment);
  vi.spyOn(server.context.paymentGateway, 'isCallbackValid').mockReturnValue(
    false,
  );

  await sendCallback(server, payment).expect(400);

  expect((await fetchBooking(traveller, booking)).paidPaise).toBe(0);
});

test.each([
  ['succeeded', 'Payment received'],
  ['failed', 'Payment didn&#x27;t go through'],
])('the result page of a %s payment says "%s"', async (status, title) => {
  const { server, traveller, payment } = await setUpAttempt();
  await settleTestPayment(traveller, payment, status);

  const response = await fetchResultPage(server, payment);

  expect(response.text).toContain(`<h1>${title}</h1>`);
});

test('the result page of an unfinished payment returns to the app', async () => {
  const { server, payment } = await setUpAttempt();

  const response = await fetchResultPage(server, payment);

  expect(response.text).toContain('Payment not finished');
  expect(response.headers.refresh).toBe('0; url=pamposh://checkout-return');
});

test('the result page says that a late payment is being returned', async () => {
  const { server, traveller, booking, payment } = await setUpAttempt();
  await requestCancellation(traveller, booking);
  await settleTestPayment(traveller, payment);

  const response = await fetchResultPage(server, payment);

  expect(response.text).toContain('Your ₹5,200 is coming back');
});

test.each(['/checkout/unknown', '/checkout/%00/result', '/pay/unknown'])(
  '%s answers with a 404 page',
  async (path) => {
    const server = await startTestServer();

    const response = await server.guest.get(path);

    expect(response).toMatchObject({ status: 404, type: 'text/html' });
  },
);
