import { countBy, range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { getUrlPath } from '../support/serverClient.ts';
import {
  HOLD_SECONDS,
  payTestBooking,
  settleTestPayment,
} from '../support/builders.ts';
import {
  payTestLink,
  requestCancellation,
  setUpSplit,
  startLinkPayment,
  submitLinkForm,
} from '../support/money.ts';

async function fetchPage(server, url: string) {
  return (await server.guest.get(getUrlPath(url)).expect(200)).text;
}

async function fetchPageAfterCheckout(server, payment) {
  const { headers } = await server.guest
    .get(`${getUrlPath(payment.checkoutUrl)}/result`)
    .expect(303);
  return fetchPage(server, headers.location);
}

test('the page shows the trip, the share and the deadline without a session', async () => {
  const { server, shares } = await setUpSplit();

  const html = await fetchPage(server, shares[1].url);

  expect(html).toContain('<h1>Dal Lake Romance</h1>');
  expect(html).toContain('Pay ₹1,733');
  expect(html).toContain('10:15');
});

test('the page shows how much of the advance is collected', async () => {
  const { server, shares } = await setUpSplit();
  await payTestLink(server, shares[0]);

  expect(await fetchPage(server, shares[1].url)).toContain(
    '₹1,734 of the ₹5,200 advance collected',
  );
});

test('the page holds no phone number', async () => {
  const { server, shares } = await setUpSplit();

  expect(await fetchPage(server, shares[1].url)).not.toMatch(/98765\D?4321/);
});

test("a share's checkout is given no phone number", async () => {
  const { server, shares } = await setUpSplit();
  const renderPage = vi.spyOn(
    server.context.paymentGateway,
    'renderCheckoutPage',
  );
  const payment = await startLinkPayment(server, shares[1]);

  await fetchPage(server, payment.checkoutUrl);

  expect(renderPage.mock.lastCall[0].payer).toEqual({ name: 'Kabir Bhat' });
});

test('markup in a package title is shown as text', async () => {
  const { server, shares } = await setUpSplit();
  await server.context.pool.query('UPDATE bookings SET package_title = $1', [
    '<b>"Snow"</b>',
  ]);

  const html = await fetchPage(server, shares[1].url);

  expect(html).toContain('<h1>&lt;b&gt;&quot;Snow&quot;&lt;/b&gt;</h1>');
  expect(html).not.toContain('<b>');
});

test('a rejected form keeps the typed name, escaped', async () => {
  const { server, shares } = await setUpSplit();
  vi.spyOn(server.context.paymentGateway, 'createOrder').mockRejectedValue(
    new Error('timeout'),
  );

  const response = await submitLinkForm(server, shares[1], {
    payerName: 'कबीर "><b>',
  });

  expect(response.text).toContain('No money was taken.');
  expect(response.text).toContain('value="कबीर &quot;&gt;&lt;b&gt;"');
});

test('a blank name is rejected at its field', async () => {
  const { server, shares } = await setUpSplit();

  const response = await submitLinkForm(server, shares[1], { payerName: '  ' });

  expect(response.status).toBe(400);
  expect(response.text).toMatch(/id="name-error"[^>]*>Enter a name\./);
});

test('a paid share says so', async () => {
  const { server, shares } = await setUpSplit();
  await payTestLink(server, shares[1]);

  expect(await fetchPage(server, shares[1].url)).toContain(
    'Your share is paid',
  );
});

test('a paid share cannot start another payment', async () => {
  const { server, shares } = await setUpSplit();
  await payTestLink(server, shares[1]);

  expect((await submitLinkForm(server, shares[1])).status).toBe(409);
});

test('a link expires with the hold, even before the sweep', async () => {
  const { server, shares } = await setUpSplit();
  server.context.clock.advance(HOLD_SECONDS);

  expect(await fetchPage(server, shares[1].url)).toContain(
    'This link has expired',
  );
});

test("a cancelled booking's link says so", async () => {
  const { server, traveller, booking, shares } = await setUpSplit();
  await requestCancellation(traveller, booking);

  expect(await fetchPage(server, shares[1].url)).toContain(
    'This booking was cancelled',
  );
});

test('a share that the lead covered is no longer needed', async () => {
  const { server, traveller, booking, shares } = await setUpSplit();
  await payTestBooking(traveller, booking);

  expect(await fetchPage(server, shares[1].url)).toContain(
    'This share is no longer needed',
  );
});

test('a failed payment returns to the form with a message', async () => {
  const { server, shares } = await setUpSplit();
  const payment = await startLinkPayment(server, shares[1]);
  await settleTestPayment(server.guest, payment, 'failed');

  expect(await fetchPageAfterCheckout(server, payment)).toContain(
    'You can try again.',
  );
});

test('the result of an unconfirmed payment warns not to pay twice', async () => {
  const { server, shares } = await setUpSplit();
  const payment = await startLinkPayment(server, shares[1]);

  expect(await fetchPage(server, `${payment.checkoutUrl}/result`)).toContain(
    'If money has left your account',
  );
});

test('the second payer of one share is told that the money is coming back', async () => {
  const { server, shares } = await setUpSplit();
  const payment = await startLinkPayment(server, shares[1]);
  await payTestLink(server, shares[1]);
  await settleTestPayment(server.guest, payment);

  expect(await fetchPage(server, `${payment.checkoutUrl}/result`)).toContain(
    'Your ₹1,733 is coming back',
  );
});

test('simultaneous requests on a link start at most 15 payments', async () => {
  const { server, shares } = await setUpSplit();

  const responses = await Promise.all(
    range(21).map(() => submitLinkForm(server, shares[1])),
  );

  expect(countBy(responses, ({ status }) => status)).toEqual({
    303: 15,
    429: 6,
  });
});

test("a share's page follows Accept-Language", async () => {
  const { server, shares } = await setUpSplit();

  const { text } = await server.guest
    .get(getUrlPath(shares[1].url))
    .set('Accept-Language', 'hi');

  expect(text).toContain('₹1,733 का भुगतान करें');
});
