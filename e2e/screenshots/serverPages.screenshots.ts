import { execFileSync } from 'node:child_process';
import type { Page } from '@playwright/test';
import { pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen } from './capture';

const HOLD_DURATION_SECONDS = 15 * 60;
const RAZORPAY_URL = /^https:\/\/[^/]*razorpay\.com\//;

async function capturePage(page: Page, name: string, expectedText: string) {
  await page.getByText(expectedText).first().scrollIntoViewIfNeeded();
  await captureScreen(page, `server-pages/${name}`);
}

async function createHold(scenario) {
  const traveller = await scenario.signIn();
  const booking = await scenario.createBooking(
    traveller,
    await scenario.createDeparture(),
  );
  return { traveller, booking };
}

async function submitPayerName(page: Page, payerName: string) {
  await page.getByLabel('Your name').fill(payerName);
  await pressButton(page, /^Pay ₹/);
}

test("a co-payer's share", async ({ page, scenario }) => {
  const { traveller, booking } = await createHold(scenario);
  const { items: shares } = await traveller.post(
    `/bookings/${booking.id}/split-shares`,
    {
      shares: [
        { payerPhone: '98765 43211', amountPaise: 2_600_00 },
        { payerPhone: '98765 43212', amountPaise: 2_600_00 },
      ],
    },
  );
  await page.goto(shares[0].url);
  await capturePage(page, '01-share', 'Your share');
  await submitPayerName(page, ' ');
  await page.getByRole('alert').waitFor();
  await capturePage(page, '02-share-invalid', 'Pay ₹2,600');
  await submitPayerName(page, 'Rohan');
  await page.getByText('Leave without paying').click();
  await capturePage(page, '03-share-unfinished', 'Payment not finished');
  await page.getByText("I haven't paid yet").click();
  await submitPayerName(page, 'Rohan');
  await pressButton(page, 'Fail');
  await capturePage(page, '04-share-failed', "didn't go through");
  await submitPayerName(page, 'Rohan');
  await pressButton(page, 'Succeed');
  await capturePage(page, '05-share-paid', 'Your share is paid');

  await scenario.payBooking(traveller, booking);
  await page.goto(shares[1].url);
  await capturePage(page, '06-share-replaced', 'no longer needed');
});

test("Google's redirect on Android", async ({ page, server }) => {
  const redirectUrl = `${server.url}/auth/google/callback?state=state-1`;
  await page.goto(`${redirectUrl}&code=code-1`);
  await capturePage(page, 'sign-in-authorized', 'One last step');
  await page.goto(`${redirectUrl}&error=access_denied`);
  await capturePage(page, 'sign-in-denied', "Sign-in didn't finish");
});

test('a payment link from staff', async ({ page, scenario, server }) => {
  const { traveller, booking } = await createHold(scenario);
  await scenario.payBooking(traveller, booking);
  const link = await scenario.staff.post(
    `/staff/bookings/${booking.id}/payment-link`,
  );
  await page.goto(link.url);
  await capturePage(page, '07-link', 'received so far');
  await scenario.payBooking(traveller, booking);
  await page.reload();
  await capturePage(page, '08-link-paid', 'Fully paid');
  await scenario.staff.post(`/bookings/${booking.id}/cancel`, {
    cancelledBy: 'operator',
  });
  await page.reload();
  await capturePage(page, '09-link-cancelled', 'was cancelled');
  await page.goto(`${server.url}/pay/unknown`);
  await capturePage(page, '10-link-unknown', "This link doesn't work");
});

test('an expired payment link', async ({ page, scenario }) => {
  const { booking } = await createHold(scenario);
  const link = await scenario.staff.post(
    `/staff/bookings/${booking.id}/payment-link`,
  );
  await scenario.advanceClock(HOLD_DURATION_SECONDS);
  await page.goto(link.url);
  await capturePage(page, '11-link-expired', 'This link has expired');
});

test('the checkout results', async ({ page, scenario }) => {
  const { traveller, booking } = await createHold(scenario);
  const createPayment = () =>
    traveller.post('/payments', { bookingId: booking.id, method: 'card' });
  async function openResult(payment, status: string) {
    await scenario.guest.post(`/dev/payments/${payment.providerRef}`, {
      status,
    });
    await page.goto(`${payment.checkoutUrl}/result`);
  }

  const advancePayment = await createPayment();
  await page.goto(`${advancePayment.checkoutUrl}/result`);
  await capturePage(page, '12-result-unfinished', 'Payment not finished');
  await openResult(advancePayment, 'failed');
  await capturePage(page, '13-result-failed', "didn't go through");
  await openResult(advancePayment, 'succeeded');
  await capturePage(page, '14-result-received', 'Payment received');

  const balancePayment = await createPayment();
  await scenario.staff.post(`/bookings/${booking.id}/cancel`, {
    cancelledBy: 'operator',
  });
  await openResult(balancePayment, 'succeeded');
  await capturePage(page, '15-result-refunded', 'is coming back');
});

/**
 * Renders in a child process: Playwright has loaded `server/src/shared/` as CommonJS for
 * the app's modules, and the server's ES modules cannot import it in that form.
 */
function renderRazorpayPage(checkoutRequest: object) {
  const script = `
    import { renderCheckoutPage } from './src/integrations/payments/razorpay/checkoutPage.ts';
    const page = renderCheckoutPage({ keyId: 'rzp_test_key' }, ${JSON.stringify(checkoutRequest)});
    console.log(JSON.stringify(page));`;
  return JSON.parse(
    execFileSync(
      process.execPath,
      ['--import', 'tsx', '--input-type=module', '--eval', script],
      { cwd: 'server', encoding: 'utf8' },
    ),
  );
}

// The dev server has a fake gateway, so the test renders Razorpay's page itself.
test('the Razorpay checkout page', async ({ page, server }) => {
  const checkoutUrl = `${server.url}/checkout/razorpay`;
  const { html, contentSecurityPolicy } = renderRazorpayPage({
    providerRef: 'order_1',
    amountPaise: 10_00_000_00,
    method: 'card',
    operatorName: 'Pamposh',
    description: 'Grand Kashmir Honeymoon with Gurez, Sonamarg and Doodhpathri',
    payer: { name: 'Aarav Sharma' },
    timeoutSeconds: HOLD_DURATION_SECONDS,
    callbackUrl: `${checkoutUrl}/callback`,
    cancelUrl: `${checkoutUrl}/result`,
  });
  await page.route(checkoutUrl, (route) =>
    route.fulfill({
      body: html,
      contentType: 'text/html',
      headers: { 'Content-Security-Policy': contentSecurityPolicy },
    }),
  );

  await page.route(RAZORPAY_URL, (route) => route.abort());
  await page.goto(checkoutUrl);
  await capturePage(page, '24-razorpay-failed', "We couldn't open");
  await page.route(RAZORPAY_URL, (route) =>
    route.fulfill({
      body: 'window.Razorpay = class { open() {} };',
      contentType: 'text/javascript',
    }),
  );
  await pressButton(page, 'Try again');
  await capturePage(page, '25-razorpay', 'Pay ₹10,00,000');
});

test.describe('with demo data', () => {
  test.use({ demoData: true });

  test('a shared package, the terms, privacy and deletion', async ({
    page,
    scenario,
    server,
  }) => {
    const deals = await scenario.guest.get('/packages?dealOnly=true');
    await page.goto(`${server.url}/trips/${deals.items[0].id}`);
    await capturePage(page, '16-package-deal', deals.items[0].title);
    const minimalPackage = await scenario.createPackage({
      title: 'Lolab Walk',
    });
    await page.goto(minimalPackage.shareUrl);
    await capturePage(page, '17-package-minimal', 'Lolab Walk');
    await page.goto(`${server.url}/trips/unknown`);
    await capturePage(page, '18-package-unknown', "This link doesn't work");

    await page.goto(`${server.url}/terms`);
    await capturePage(page, '19-terms', 'Terms of use');
    await page.goto(`${server.url}/privacy`);
    await capturePage(page, '20-privacy', 'Privacy policy');
    await page.goto(`${server.url}/delete-account`);
    await capturePage(page, '21-deletion', 'Delete your account');
    await page.getByLabel('Email you sign in with').fill('aarav@example');
    await pressButton(page, 'Request deletion');
    await page.getByRole('alert').waitFor();
    await capturePage(page, '22-deletion-invalid', 'Request deletion');
    await page.getByLabel('Email you sign in with').fill('aarav@example.com');
    await pressButton(page, 'Request deletion');
    await capturePage(page, '23-deletion-received', 'Request received');
  });
});
