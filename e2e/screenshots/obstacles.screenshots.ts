import type { Page } from '@playwright/test';
import { openProfileRow } from '../support/accountActions';
import {
  fillBookingForm,
  findLabel,
  findText,
  launchApp,
  openBookingForm,
  openTab,
  pressButton,
  signIn,
} from '../support/actions';
import { openSupportChat, sendChatText } from '../support/communityActions';
import { test } from '../support/fixtures';
import { dropNextResponse } from '../support/network';
import { getDateInDays, STAFF_EMAIL } from '../support/scenario';
import { createSplitHold, startSharePayment } from '../support/splitActions';
import { openStaffBooking } from '../support/staffBookingActions';
import { captureLargeText, captureScreen } from './capture';

async function captureWithText(
  page: Page,
  name: string,
  expectedText: string | RegExp,
) {
  await findText(page, expectedText).first().waitFor();
  await captureScreen(page, `obstacles/${name}`);
}

test('obstacles to a booking', async ({ page, scenario, server }) => {
  const departure = await scenario.createDeparture({ seatsTotal: 3 });
  const { packageId } = departure;
  await scenario.createDeparture({ packageId, startDate: getDateInDays(90) });
  await signIn(page);
  await openBookingForm(page);
  await fillBookingForm(page);
  await captureWithText(page, '01-review', '+91 98765 43210');

  await scenario.createBooking(
    await scenario.signIn('sana@example.com'),
    departure,
  );
  await pressButton(page, /^Pay advance/);
  await captureWithText(page, '02-sold-out', 'Choose another date');
  await captureLargeText(page, 'obstacles/02-sold-out');

  await scenario.staff.post('/staff/advisories', {
    destinationId: 'dal-lake',
    text: 'The lake is frozen.',
    startDate: departure.startDate,
    endDate: departure.startDate,
    isClosure: true,
  });
  await captureWithText(page, '03-date-closed', /^Dal Lake is closed/);

  await page.getByRole('radio').click();
  await fillBookingForm(page);
  await dropNextResponse(page, `${server.url}/bookings`);
  await pressButton(page, /^Pay advance/);
  await captureWithText(page, '04-own-hold', 'Continue to payment');
  await pressButton(page, 'Change the date or party');
  await captureWithText(page, '05-own-hold-notice', /in all/);

  await pressButton(page, 'Pay for those seats');
  await pressButton(page, 'Pay ₹5,200');
  await findText(page, 'Open the payment page').waitFor();
  await page.bringToFront();
  await scenario.advanceClock(15 * 60);
  await captureWithText(page, '06-hold-ended', 'The seats were released');

  await (await scenario.signIn()).delete('/me');
  await launchApp(page);
  await openBookingForm(page);
  await captureWithText(page, '07-pending-deletion', 'Keep my account');

  await scenario.advanceClock(15 * 24 * 3600);
  await launchApp(page);
  await captureWithText(page, '08-erased', 'Your account has been deleted');
});

test('a changed and an expired split', async ({
  page,
  scenario,
  openSecondPhone,
}) => {
  const friendUrl = await createSplitHold(scenario);
  await signIn(page);
  await openTab(page, 'Trips');
  await findText(page, 'Dal Lake Romance').click();
  await pressButton(page, 'View the split');
  await pressButton(page, /^Change/);
  await captureWithText(page, '09-split-change', 'Save the shares');
  await pressButton(page, 'Back');

  const friendPage = await openSecondPhone();
  await startSharePayment(friendPage, friendUrl, 'Rohan');
  await pressButton(friendPage, 'Succeed');
  await findText(page, 'Paid').waitFor();
  await scenario.advanceClock(15 * 60);
  await captureWithText(page, '10-split-expired', 'Refunded');
});

test('an unconfirmed chat message', async ({ page, server }) => {
  await signIn(page);
  await openSupportChat(page);
  await findLabel(page, 'Write a message').waitFor();
  await server.stopProcess();
  await sendChatText(page, 'Is the gondola open?');
  await captureWithText(page, '11-chat-unconfirmed', /Not confirmed yet/);
  await pressButton(page, 'Back');
  await openProfileRow(page, 'Sign out');
  await captureWithText(page, '12-sign-out', 'You have 1 unsent chat message');
});

test('questions and lost responses for staff', async ({
  page,
  scenario,
  server,
}) => {
  const booking = await scenario.createPaidBooking();
  await scenario.moveBooking(booking, ['confirmed']);
  await signIn(page, STAFF_EMAIL);
  await openStaffBooking(page, 'Aarav Sharma + 1');
  await pressButton(page, 'Record payment');
  await findLabel(page, 'Amount received').fill('10,000');
  await pressButton(page, 'Record ₹10,000');
  await captureWithText(page, '13-no-method', 'Choose how it was paid.');
  await page.getByRole('radio', { name: 'Cash' }).click();
  await dropNextResponse(page, `${server.url}/staff/bookings/*/payments`);
  await pressButton(page, 'Record ₹10,000');
  await captureWithText(page, '14-recorded', '₹10,000 is recorded');
  await pressButton(page, 'Done');

  await findText(page, 'Open the manifest').click();
  await pressButton(page, 'Change stage for all');
  await pressButton(page, 'Start 1 trip');
  await captureWithText(page, '15-early-start', 'Start the trip early?');
  await pressButton(page, 'Yes, start now');
  await captureWithText(page, '16-started', '1 booking moved to “On trip”');
});

test('a refund of nothing', async ({ page, scenario }) => {
  const booking = await scenario.createPaidBooking();
  const { refunds } = await scenario.staff.post(
    `/bookings/${booking.id}/cancel`,
    {
      cancelledBy: 'traveller',
    },
  );
  await scenario.staff.post(`/staff/refunds/${refunds[0].id}/approve`, {
    amountPaise: 0,
    reason: 'The houseboat kept the deposit',
  });
  await signIn(page);
  await openTab(page, 'Trips');
  await findText(page, 'Dal Lake Romance').click();
  await captureWithText(page, '17-no-refund', 'Nothing to return');
});
