import {
  fillBookingForm,
  findButton,
  findLabel,
  findText,
  launchApp,
  openBookingForm,
  openTab,
  openTracker,
  payAtCheckout,
  pressButton,
  signIn,
  submitSignIn,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './capture';

// As in PaymentSuccess.tsx.
const CONTINUE_DELAY_MS = 2_500;

test.use({ demoData: true });

test('sign-in, booking and payment', async ({ page }) => {
  await launchApp(page);
  await expect(findButton(page, 'Browse first')).toBeVisible();
  await captureScreen(page, 'booking/01-sign-in');
  await submitSignIn(page, 'kavya.menon@example.com');
  await openTab(page, 'Trips');
  await expect(findText(page, 'No trips yet')).toBeVisible();
  await captureScreen(page, 'booking/02-trips-empty');

  await openBookingForm(page);
  await expect(findText(page, /in all/)).toBeVisible();
  await captureScreen(page, 'booking/03-date');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'booking/04-travellers-invalid');
  await pressButton(page, 'Back');
  await fillBookingForm(page);
  await captureScreen(page, 'booking/05-review');
  await page.getByRole('radio', { name: 'EMI' }).click();
  await findText(page, /never owe more/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'booking/06-review-emi');

  await payAtCheckout(page, /^Pay advance/, 'Fail');
  await expect(findButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'booking/07-payment-failed');
  await pressButton(page, 'Try again');
  await expect(findText(page, 'Still checking')).toBeVisible();
  await captureScreen(page, 'booking/08-payment-waiting');
  await pressButton(page, 'Back');
  await captureScreen(page, 'booking/09-tracker-hold');

  await pressButton(page, 'Pay advance');
  await page.getByRole('radio', { name: 'Split with friends' }).click();
  await pressButton(page, 'Split ₹5,200');
  await findLabel(page, "Friend 1's mobile").fill('98765 43211');
  await captureScreen(page, 'booking/10-split-form');
  await pressButton(page, 'Back');
  await expect(findButton(page, 'Discard')).toBeVisible();
  await captureScreen(page, 'booking/10-split-discard-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, 'Create payment links');
  await expect(findText(page, 'Collected')).toBeVisible();
  await captureScreen(page, 'booking/11-split-progress');
});

test('tracker, balance and cancellation', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Trips');
  await expect(findText(page, 'Upcoming')).toBeVisible();
  await captureScreen(page, 'booking/12-trips');
  await openTracker(page);
  await expect(findText(page, 'Live')).toBeVisible();
  await captureScreen(page, 'booking/13-tracker');
  await pressButton(page, 'Pay balance');
  await expect(findText(page, 'Pay with')).toBeVisible();
  await captureScreen(page, 'booking/14-balance');
  await pressButton(page, 'Back');
  await pressButton(page, 'Cancel booking');
  await expect(findLabel(page, 'Refund: ₹5,200')).toBeVisible();
  await captureScreen(page, 'booking/15-cancel-sheet');
  await pressButton(page, 'Yes, cancel booking');
  await expect(findText(page, 'Awaiting approval')).toBeInViewport();
  await captureScreen(page, 'booking/16-tracker-cancelled');
});

test('payment success', async ({ page }) => {
  // Drops the timeout that would close the screen during the capture.
  await page.addInitScript((continueDelayMs) => {
    const startTimeout = window.setTimeout;
    window.setTimeout = (callback, delayMs, ...args) =>
      delayMs === continueDelayMs
        ? 0
        : startTimeout(callback, delayMs, ...args);
  }, CONTINUE_DELAY_MS);
  await signIn(page);
  await openTracker(page);
  await pressButton(page, 'Pay balance');
  await payAtCheckout(page, /^Pay ₹/);
  await expect(findText(page, 'Payment received')).toBeVisible();
  await captureScreen(page, 'booking/17-payment-success');
});

test('recovery from a render error', async ({ page, server }) => {
  await signIn(page);
  await page.route(`${server.url}/bookings/*`, async (route) => {
    const response = await route.fetch();
    const booking = await response.json();
    await route.fulfill({ response, json: { ...booking, payments: null } });
  });
  await openTracker(page);
  await expect(findButton(page, 'Start again')).toBeVisible();
  await captureScreen(page, 'booking/18-recovery');
});
