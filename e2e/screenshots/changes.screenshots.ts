import type { Page } from '@playwright/test';
import {
  findLabel,
  findText,
  openTab,
  openTracker,
  pressButton,
  signIn,
} from '../support/actions';
import {
  addAdjustment,
  createSoldBooking,
  FOUR_NAMES,
  openAsStaff,
  openChangeScreen,
  saveChange,
  TIERED_PACKAGE,
} from '../support/changeActions';
import { test } from '../support/fixtures';
import { dropNextResponse } from '../support/network';
import { recordCashPayment } from '../support/staffBookingActions';
import { captureLargeText, captureScreen } from './capture';
import { STAFF_EMAIL } from '../support/scenario';
import { hindi, matchPrefix } from '../support/hindi';

async function captureWithText(
  page: Page,
  name: string,
  expectedText: string | RegExp,
) {
  await findText(page, expectedText).last().scrollIntoViewIfNeeded();
  await captureScreen(page, `changes/${name}`);
}

test('changing a booking', async ({ page, scenario }) => {
  await createSoldBooking(scenario, {
    packageFields: TIERED_PACKAGE,
    travellerNames: FOUR_NAMES,
  });
  await openChangeScreen(page);
  await captureWithText(page, '01-unchanged', 'What changes');
  await addAdjustment(page, 'Charge', 'Extra night in Gulmarg', '4500');
  await addAdjustment(page, 'Credit', 'Gondola closed by wind', '2000');
  await captureWithText(page, '02-charge-and-credit', '₹48,500');
  await findText(page, 'Stay and extras').click();
  await captureWithText(page, '03-stay', 'Done');
  await pressButton(page, 'Done');
  await findText(page, 'Days').click();
  await captureWithText(page, '04-days', 'Last day');

  await pressButton(page, 'Done');
  await findText(page, 'Travellers').click();
  await captureWithText(page, '06-travellers', 'Add a traveller');
  await findText(page, 'Kabir Sharma').click();
  await page.getByRole('radio', { name: /^Child/ }).click();
  await captureWithText(page, '07-traveller', 'Remove from the trip');
  await pressButton(page, 'Remove from the trip');
  await pressButton(page, 'Done');
  await captureWithText(page, '08-fee', 'Waive the cancellation fee');
  await dropNextResponse(page, '**/changes');
  await saveChange(page, 'Kabir has exams');
  await captureWithText(page, '09-unknown-result', 'Was it saved?');
  await pressButton(page, 'Try again');
  await captureWithText(page, '10-statement', 'Left to pay');
});

test('terms, a link for an amount and the cash limit', async ({
  page,
  scenario,
}) => {
  await createSoldBooking(scenario, {
    packageFields: { pricePerPersonPaise: 1_25_000_00 },
    paymentCount: 0,
  });
  await openAsStaff(page);
  await findText(page, 'Payment terms').click();
  await page.getByRole('radio', { name: 'On arrival' }).click();
  await captureWithText(page, '11-terms', 'Save terms');
  await pressButton(page, 'Save terms');
  await findText(page, 'Send a payment link').click();
  await captureWithText(page, '12-link', 'Ask for another amount');
  await pressButton(page, 'Ask for another amount');
  await captureWithText(page, '13-link-amount', 'Make the link');
  await pressButton(page, 'Close');
  await recordCashPayment(page, '2,00,000');
  await captureWithText(page, '14-cash-limit', 'Record the cash anyway');
});

test("a traveller's own changes and a part payment", async ({
  page,
  scenario,
}) => {
  await createSoldBooking(scenario, {
    packageFields: TIERED_PACKAGE,
    paymentCount: 1,
  });
  await signIn(page);
  await openTracker(page);
  await captureWithText(page, '15-trip', 'Add an extra');
  await pressButton(page, /^Correct names/);
  await captureWithText(page, '16-names', 'Save names');
  await pressButton(page, 'Close');
  await findText(page, 'Add an extra').click();
  await page.getByRole('checkbox', { name: /Gondola/ }).click();
  await captureWithText(page, '17-extra', 'Add for ₹3,000');
  await pressButton(page, 'Add for ₹3,000');
  await pressButton(page, 'Pay balance');
  await findText(page, 'Pay a part now').click();
  await findLabel(page, 'Amount to pay now').fill('10000');
  await captureWithText(page, '18-part', 'Continue');
  await pressButton(page, 'Continue');
  await captureWithText(page, '19-part-chosen', 'Left for later');
});

test('ending a trip early', async ({ page, scenario }) => {
  const booking = await createSoldBooking(scenario, {
    daysAhead: 1,
    paymentCount: 1,
  });
  await scenario.advanceClock(2 * 24 * 60 * 60);
  await scenario.moveBooking(booking, ['confirmed', 'on_trip']);
  await openAsStaff(page);
  await captureWithText(page, '20-on-trip', 'End the trip early');
  await findText(page, 'End the trip early').click();
  await page.getByRole('radio', { name: 'End today' }).click();
  await captureWithText(page, '21-end-today', 'End today');
  await findText(page, 'Houseboat on Dal Lake').click();
  await captureWithText(page, '05-day', 'This day visits');
  await pressButton(page, 'Update');
  await pressButton(page, 'Done');
  await addAdjustment(page, 'Credit', 'Two unused nights', '9000');
  await captureWithText(page, '22-ended-early', 'We will owe Aarav');
  await captureLargeText(page, 'changes/23-change');
});

test.describe('with the demo data', () => {
  test.use({ demoData: true });

  test('a customer without an account', async ({ page }) => {
    await signIn(page, STAFF_EMAIL);
    await openTab(page, 'Bookings');
    await page.getByPlaceholder(/phone/).fill('Sourav');
    await findText(page, 'Sourav Banerjee + 1').click();
    await findText(page, 'Change booking').click();
    await addAdjustment(page, 'Charge', 'Airport drop', '1200');
    await findLabel(page, 'Reason, which Sourav will see').fill(
      'Asked by phone',
    );
    await pressButton(page, 'Save and tell Sourav');
    await captureWithText(page, '24-message', 'The change is saved');
  });
});

test.describe('in Hindi', () => {
  test.use({ locale: 'hi-IN' });

  test('the tracker and its payment', async ({ page, scenario }) => {
    const booking = await createSoldBooking(scenario, {
      packageFields: TIERED_PACKAGE,
      travellerNames: FOUR_NAMES,
      paymentCount: 1,
    });
    await scenario.staff.post(`/staff/bookings/${booking.id}/changes`, {
      reason: 'कबीर की परीक्षा है',
      travellerNames: FOUR_NAMES.slice(0, 3),
    });
    await signIn(page);
    await openTab(page, hindi('common.tabTrips'));
    await findText(page, 'Dal Lake Romance').click();
    await captureWithText(page, '30-hindi-tracker', hindi('bookingMoney.paid'));
    await captureWithText(
      page,
      '31-hindi-statement',
      hindi('tracker.cancelBooking'),
    );
    await pressButton(page, hindi('tracker.cancelBooking'));
    await captureWithText(
      page,
      '32-hindi-cancel',
      hindi('cancellation.paidSoFar'),
    );
    await pressButton(page, hindi('cancellation.keep'));
    await pressButton(page, matchPrefix(hindi('tripDetails.addExtra')));
    await page.getByRole('checkbox', { name: /Gondola/ }).click();
    await captureWithText(
      page,
      '33-hindi-extra',
      hindi('tripDetails.newTotal'),
    );
    await pressButton(page, hindi('common.close'));
    await pressButton(page, hindi('tracker.payBalance'));
    await captureWithText(page, '34-hindi-payment', hindi('payment.payPart'));
  });
});
