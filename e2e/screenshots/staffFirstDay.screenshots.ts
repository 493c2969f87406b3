import type { Page } from '@playwright/test';
import { submitWebDeletionRequest } from '../support/accountActions';
import {
  findLabel,
  findText,
  launchApp,
  openTab,
  pressButton,
  signIn,
} from '../support/actions';
import { pickDate } from '../support/catalogueActions';
import { GUREZ_CLOSURE } from '../support/closures';
import { expect, test } from '../support/fixtures';
import {
  getDateInDays,
  STAFF_EMAIL,
  TRAVELLER_EMAIL,
} from '../support/scenario';
import {
  fillWalkInParty,
  recordCashPayment,
} from '../support/staffBookingActions';
import { captureLargeText, captureScreen } from './capture';

async function captureWithText(
  page: Page,
  name: string,
  expectedText: string | RegExp,
) {
  await findText(page, expectedText).first().scrollIntoViewIfNeeded();
  await captureScreen(page, `staff-first-day/${name}`);
  await captureLargeText(page, `staff-first-day/${name}`);
}

test('from nothing on sale to a walk-in under a closure', async ({
  page,
  scenario,
  server,
}) => {
  await signIn(page, STAFF_EMAIL);
  await pressButton(page, 'See all: Starting soon');
  await captureWithText(page, '01-schedule-empty', 'Nobody is booked yet');
  await pressButton(page, 'Show all dates');
  await captureWithText(page, '02-all-dates-empty', 'No dates on sale');
  await pressButton(page, 'Back');
  await pressButton(page, 'New booking');
  await captureWithText(page, '03-package-step-empty', 'Nothing is on sale');

  await scenario.createPackage({
    title: 'Hidden Gurez',
    destinationIds: ['gurez-valley'],
  });
  await findLabel(page, 'Search packages').fill('Goa');
  await captureWithText(page, '04-no-match', 'No packages match');
  await findLabel(page, 'Search packages').fill('Gurez');
  await captureWithText(page, '05-no-open-dates', 'No open dates');
  await findText(page, 'Hidden Gurez').click();
  await page.getByRole('radio', { name: 'Departures' }).click();
  await captureWithText(page, '06-date-step-empty', 'No dates on sale');
  await pressButton(page, 'Add a departure');
  await pickDate(page, 'Start date', getDateInDays(10));
  await findLabel(page, 'Seats').fill('12');
  await pressButton(page, 'Open for booking');
  await expect(findText(page, '12 seats left')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, 'See all: Starting soon');
  await pressButton(page, 'Show all dates');
  await findText(page, 'Hidden Gurez').click();
  await captureWithText(page, '07-manifest-empty', 'Nobody has booked');
  await pressButton(page, /^Add a booking/);
  await pressButton(page, 'Continue');
  await fillWalkInParty(page);
  await pressButton(page, 'Book 2 seats');
  await recordCashPayment(page, '10,000');
  await expect(findText(page, 'Send the receipt')).toBeVisible();

  await scenario.staff.post('/staff/advisories', GUREZ_CLOSURE);
  await scenario.signIn(TRAVELLER_EMAIL);
  await submitWebDeletionRequest(server, TRAVELLER_EMAIL);
  await launchApp(page);
  await pressButton(page, /^Closure not answered/);
  await captureWithText(page, '08-closure', 'No app, so not notified');
  await pressButton(page, 'Move Imran Wani to another date');
  await captureWithText(page, '09-move', 'Choose another date');
  await pressButton(page, 'Close');
  await pressButton(page, 'Edit');
  await captureWithText(page, '10-edit-advisory', 'Edit advisory');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openTab(page, 'More');
  await captureWithText(page, '11-more', 'Daily work');
  await pressButton(page, /^Deletion requests/);
  await pressButton(page, 'Dismiss');
  await captureWithText(page, '12-dismiss-request', 'Dismiss this request?');
});
