import type { Page } from '@playwright/test';
import {
  findLabel,
  findText,
  openTab,
  pressButton,
  signIn,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { STAFF_EMAIL } from '../support/scenario';
import {
  fillWalkInParty,
  openStaffBooking,
  recordCashPayment,
} from '../support/staffBookingActions';
import { captureLargeText, captureScreen } from './capture';

async function captureWithText(
  page: Page,
  name: string,
  expectedText: string | RegExp,
) {
  await findText(page, expectedText).first().scrollIntoViewIfNeeded();
  await captureScreen(page, `staff-bookings/${name}`);
}

async function captureSheet(
  page: Page,
  name: string,
  expectedText: string | RegExp,
) {
  await captureWithText(page, name, expectedText);
  await captureLargeText(page, `staff-bookings/${name}`);
  await pressButton(page, 'Close');
}

test.describe('with demo data', () => {
  test.use({ demoData: true });
  test.beforeEach(({ page }) => signIn(page, STAFF_EMAIL));

  test('today, the manifest, the queue and a booking', async ({ page }) => {
    await captureWithText(page, '01-today', 'Needs you');
    await pressButton(page, 'See all: Starting soon');
    await captureWithText(page, '02-schedule', /of \d+\sseats$/);
    await findText(page, /^Lidder Valley/)
      .first()
      .click();
    await captureWithText(page, '03-manifest', /^Latest pass saved on/);
    await pressButton(page, 'Change stage for all');
    await captureSheet(page, '04-stage-for-all', /^Confirm \d+ booking/);
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');

    await openTab(page, 'Bookings');
    await captureWithText(page, '05-queue', 'Confirm booking');
    await pressButton(page, 'Export');
    await captureSheet(page, '06-export', 'Export CSV');
    await findLabel(page, 'Name, phone or code').fill('nobody');
    await captureWithText(page, '07-no-match', 'No bookings match');
    await findLabel(page, 'Name, phone or code').fill('rohan');
    await openStaffBooking(page, /^Rohan Iyer/);
    await captureWithText(page, '08-booking', 'Open the manifest');
    await findText(page, 'Send a payment link').click();
    await captureSheet(page, '09-payment-link', 'Send on WhatsApp');
    await pressButton(page, 'Correct: Travellers');
    await captureSheet(page, '10-correction', 'Save details');
    await captureWithText(page, '11-activity', 'Seats held');
    await pressButton(page, /^Move to another date/);
    await captureSheet(page, '12-reschedule', /everything paid carries over/);
  });

  test('a walk-in sale, its cancellation and its refund', async ({ page }) => {
    await pressButton(page, 'New booking');
    await captureWithText(page, '13-package', /^Next on/);
    await findLabel(page, 'Search packages').fill('Dal Lake Romance');
    await findText(page, 'Dal Lake Romance').click();
    await captureWithText(page, '14-date', /seats left$/);
    await findText(page, /seats left$/)
      .first()
      .click();
    await captureWithText(page, '15-price', /^Total/);
    await pressButton(page, 'Continue');
    await fillWalkInParty(page);
    await captureWithText(page, '16-names', 'Book 2 seats');
    await pressButton(page, 'Book 2 seats');
    await captureWithText(page, '17-hold', 'Open the manifest');
    await pressButton(page, 'Record payment');
    await captureSheet(page, '18-record-payment', 'Amount received');
    await recordCashPayment(page, '10,000');
    await findText(page, 'Cancel booking').click();
    await findText(page, 'Our decision').click();
    await captureWithText(page, '19-cancellation', 'Cancellation fee (0%)');
    await pressButton(page, 'Yes, cancel booking');
    await captureWithText(page, '20-cancelled', '₹10,000 refund');

    await findText(page, '₹10,000 refund').click();
    await captureWithText(page, '21-refunds', 'Change amount');
    await findText(page, 'Change amount').first().click();
    await captureWithText(page, '22-refund-amount', 'Amount to refund');
    await pressButton(page, 'Approve ₹10,000');
    await pressButton(page, 'Returned by hand');
    await captureWithText(page, '23-manual-return', 'Yes, it is returned');
  });
});

test('a new operator, a status change for all, undo and an approval', async ({
  page,
  scenario,
}) => {
  await signIn(page, STAFF_EMAIL);
  await captureWithText(page, '24-today-new', 'Get ready to sell');
  await captureLargeText(page, 'staff-bookings/24-today-new');
  await openTab(page, 'Bookings');
  await captureWithText(page, '25-queue-empty', 'No bookings yet');

  const booking = await scenario.createPaidBooking();
  await scenario.createBooking(
    await scenario.signIn('sana@example.com'),
    { id: booking.departureId },
    { travellerNames: ['Sana Qureshi'] },
  );
  await expect(findText(page, 'Sana Qureshi')).toBeVisible();
  await openStaffBooking(page, 'Aarav Sharma + 1');
  await findText(page, 'Open the manifest').click();
  await pressButton(page, 'Change stage for all');
  await pressButton(page, 'Confirm 1 booking');
  await captureSheet(page, '26-stage-result', '1 skipped');
  await pressButton(page, 'Back');
  await pressButton(page, 'Undo');
  await captureSheet(page, '27-undo', 'Undo stage change');

  await scenario.staff.post(`/bookings/${booking.id}/cancel`, {
    cancelledBy: 'operator',
  });
  await findText(page, '₹5,200 refund').click();
  await pressButton(page, 'Approve');
  await captureWithText(page, '28-approval', 'Approve ₹5,200');
  await pressButton(page, 'Approve ₹5,200');
  await captureWithText(page, '29-refunds-empty', 'No refunds need you');
});
