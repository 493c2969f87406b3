import type { Page } from '@playwright/test';
import {
  findLabel,
  findText,
  openTab,
  openTracker,
  pressButton,
  signIn,
} from '../support/actions';
import { test } from '../support/fixtures';
import { getDateInDays, STAFF_EMAIL } from '../support/scenario';
import { openStaffBooking } from '../support/staffBookingActions';
import { captureScreen } from './capture';

async function captureWithText(
  page: Page,
  name: string,
  expectedText: string | RegExp,
) {
  await findText(page, expectedText).first().scrollIntoViewIfNeeded();
  await captureScreen(page, `staff-corrections/${name}`);
}

/** The demo traveller's booking for two, with its advance recorded as a transfer. */
async function createRecordedBooking(scenario, departureOverrides = {}) {
  const booking = await scenario.createBooking(
    await scenario.signIn(),
    await scenario.createDeparture(departureOverrides),
  );
  return scenario.staff.post(`/staff/bookings/${booking.id}/payments`, {
    method: 'bank_transfer',
    amountPaise: 5_200_00,
    reference: 'JAKAN52027030112345678',
  });
}

test('voiding an advance', async ({ page, scenario, openSecondPhone }) => {
  await createRecordedBooking(scenario);
  await signIn(page, STAFF_EMAIL);
  await openStaffBooking(page, 'Aarav Sharma + 1');
  await captureWithText(page, '01-recorded', 'Void it');
  await findText(page, 'Void it').click();
  await findLabel(page, 'Reason').fill('It was for another booking');
  await captureWithText(page, '02-void', 'Void ₹5,200');
  await pressButton(page, 'Void ₹5,200');
  await captureWithText(page, '03-held', /the hold does not end/);
  await captureWithText(page, '04-activity', '₹5,200 received · Bank transfer');

  const travellerPage = await openSecondPhone();
  await signIn(travellerPage);
  await openTracker(travellerPage);
  await captureWithText(travellerPage, '05-tracker', 'Pay advance');
});

test('correcting a payment', async ({ page, scenario }) => {
  await createRecordedBooking(scenario);
  await scenario.advanceClock(24 * 60 * 60);
  await signIn(page, STAFF_EMAIL);
  await openStaffBooking(page, 'Aarav Sharma + 1');
  await pressButton(page, 'Correct ₹5,200');
  await findText(page, 'Direct UPI').click();
  await findLabel(page, 'Reason').fill('It came by UPI');
  await captureWithText(page, '06-correct', 'Save correction');
  await pressButton(page, 'Save correction');
  await captureWithText(page, '06-statement', 'Advance · Direct UPI');
});

test('the statement of a cancelled booking', async ({ page, scenario }) => {
  const booking = await scenario.createPaidBooking({
    startDate: getDateInDays(20),
  });
  const traveller = await scenario.signIn();
  await scenario.payBooking(traveller, booking);
  await signIn(page);
  await openTracker(page);
  await captureWithText(page, '11-statement', 'Balance · UPI');
  const { refunds } = await traveller.post(
    `/bookings/${booking.id}/cancel`,
    {},
  );
  await scenario.staff.post(`/staff/refunds/${refunds[0].id}/approve`, {});
  await captureWithText(page, '12-cancelled-statement', 'Refund · UPI');
});

test('applying a package edit to bookings', async ({ page, scenario }) => {
  const { packageId } = await scenario.createPaidBooking();
  await scenario.staff.patch(`/staff/packages/${packageId}`, {
    inclusions: ['Hotel'],
  });
  await signIn(page, STAFF_EMAIL);
  await openTab(page, 'Catalogue');
  await findText(page, 'Dal Lake Romance').click();
  await captureWithText(page, '13-outdated-bookings', 'Apply the changes');
});

test('a goodwill refund', async ({ page, scenario }) => {
  const { id } = await createRecordedBooking(scenario, {
    startDate: getDateInDays(10),
  });
  await scenario.staff.post(`/bookings/${id}/cancel`, {
    cancelledBy: 'traveller',
  });
  await signIn(page, STAFF_EMAIL);
  await openStaffBooking(page, 'Aarav Sharma + 1');
  await captureWithText(page, '07-cancelled', 'Give a goodwill refund');
  await findText(page, 'Give a goodwill refund').click();
  await findLabel(page, 'Amount to refund').fill('6000');
  await findLabel(page, 'Reason').fill('We are sorry about your illness');
  await pressButton(page, 'Refund ₹6,000');
  await captureWithText(
    page,
    '08-goodwill-error',
    'Only ₹5,200 is left to refund.',
  );
  await findLabel(page, 'Amount to refund').fill('2000');
  await captureWithText(page, '09-goodwill', 'Refund ₹2,000');
  await pressButton(page, 'Refund ₹2,000');
  await findText(page, '₹2,000 refund').click();
  await captureWithText(page, '10-queue', 'Returned by hand');
});
