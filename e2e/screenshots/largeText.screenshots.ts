import type { Page } from '@playwright/test';
import { openProfileRow } from '../support/accountActions';
import {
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
import { captureLargeText } from './capture';

test.use({ demoData: true });

async function captureWithText(
  page: Page,
  text: string | RegExp,
  name: string,
) {
  await expect(findText(page, text).first()).toBeVisible();
  await expect(findLabel(page, 'Loading')).toHaveCount(0);
  await captureLargeText(page, `large-text/${name}`);
}

test('discovery and booking', async ({ page }) => {
  await launchApp(page);
  await captureWithText(page, 'Browse first', '01-sign-in');
  await submitSignIn(page);
  await captureWithText(page, 'Honeymoon', '02-home');
  await pressButton(page, 'Wishlist');
  await captureWithText(page, 'Wishlist', '03-wishlist');
  await pressButton(page, 'Back');
  await openTab(page, 'Budget');
  await captureWithText(page, /trips fit/, '04-budget');
  await openTab(page, 'Explore');
  await captureWithText(page, /\d+ packages/, '05-explore');
  await pressButton(page, 'Filters');
  await captureWithText(page, /^Show \d+ packages/, '06-filters');
  await pressButton(page, 'Close');
  await pressButton(page, 'Map');
  await captureWithText(page, 'Places to see', '07-map');
  await pressButton(page, 'Gulmarg pin');
  await captureWithText(page, 'Gulmarg Snow Escape', '08-destination');
  await pressButton(page, 'Back');
  await pressButton(page, 'Reels');
  await captureWithText(page, 'View', '09-reels');
  await pressButton(page, 'Back');

  await findText(page, 'Dal Lake Romance').click();
  await captureWithText(page, 'Departures', '10-package');
  await findText(page, 'If you cancel').scrollIntoViewIfNeeded();
  await captureWithText(page, 'If you cancel', '11-package-terms');
  await pressButton(page, /^All dates/);
  await captureWithText(page, /^Until \w+ \d/, '12-package-dates');
  await pressButton(page, 'Close');
  await pressButton(page, 'See all: Reviews');
  await captureWithText(page, /^Helpful/, '13-reviews');

  await launchApp(page);
  await openBookingForm(page);
  await captureWithText(page, /in all/, '14-date');
  await pressButton(page, 'Continue');
  await findLabel(page, 'Mobile number').fill('98765 43210');
  await findLabel(page, 'Traveller 2').fill('Meera Sharma');
  await captureWithText(page, 'Traveller 2', '15-travellers');
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'EMI' }).click();
  await captureWithText(page, 'Pay with', '16-review');
  await payAtCheckout(page, /^Pay advance/, 'Fail');
  await captureWithText(page, 'Try again', '17-payment-failed');
  await pressButton(page, 'Back');
  await captureWithText(page, 'Pay advance', '18-tracker-hold');
  await pressButton(page, 'Pay advance');
  await page.getByRole('radio', { name: 'Split with friends' }).click();
  await pressButton(page, /^Split ₹/);
  await findLabel(page, "Friend 1's mobile").fill('98765 43211');
  await captureWithText(page, 'People paying', '19-split-form');
  await pressButton(page, 'Create payment links');
  await captureWithText(page, 'Collected', '20-split-progress');
});

test('trips and the account', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Trips');
  await captureWithText(page, 'Upcoming', '21-trips');
  await openTracker(page);
  await captureWithText(page, 'Live', '22-tracker');
  await pressButton(page, /^Trip pass/);
  await captureWithText(page, 'Saved on this phone', '23-pass');
  await pressButton(page, 'Back');
  await pressButton(page, /^Get ready/);
  await captureWithText(page, 'Postpaid SIM', '24-checklist');
  await pressButton(page, 'Back');
  await pressButton(page, 'Pay balance');
  await captureWithText(page, 'Pay with', '25-balance');
  await pressButton(page, 'Back');
  await pressButton(page, 'Chat');
  await captureWithText(page, 'Thank you!', '26-chat');
  await pressButton(page, 'Back');
  await pressButton(page, 'Cancel booking');
  await expect(findButton(page, 'Yes, cancel booking')).toBeEnabled();
  await captureWithText(page, 'Paid so far', '27-cancel-sheet');
  await pressButton(page, 'Yes, cancel booking');
  await captureWithText(page, 'Awaiting approval', '28-tracker-cancelled');
  await pressButton(page, 'Back');
  await openTracker(page, 'Sacred Srinagar');
  await captureWithText(page, 'Completed', '29-tracker-completed');
  await pressButton(page, 'Write review');
  await captureWithText(page, 'Post review', '30-review-editor');

  await launchApp(page);
  await openTab(page, 'Profile');
  await captureWithText(page, /^₹/, '31-profile');
  await pressButton(page, 'Edit your details');
  await captureWithText(page, 'Personal details', '32-details');
  await pressButton(page, 'Back');
  await openProfileRow(page, 'Rewards');
  await captureWithText(page, 'Streak reward', '33-rewards');
  await pressButton(page, 'Calendar');
  await captureWithText(page, /^\d+ check-ins?$/, '34-calendar');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await openProfileRow(page, 'Delete account');
  await captureWithText(page, 'Delete my account', '35-deletion');
});
