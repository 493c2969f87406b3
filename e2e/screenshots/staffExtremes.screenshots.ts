import type { Page } from '@playwright/test';
import {
  findLabel,
  findText,
  openTab,
  pressButton,
  signIn,
} from '../support/actions';
import { GUREZ_CLOSURE } from '../support/closures';
import {
  openModeration,
  openStaffInbox,
  openSupportChat,
  sendChatText,
} from '../support/communityActions';
import { test } from '../support/fixtures';
import { getDateInDays, STAFF_EMAIL } from '../support/scenario';
import { openStaffBooking } from '../support/staffBookingActions';
import { captureLargeText, captureScreen } from './capture';

const LONG_TITLE =
  'Grand Kashmir Circuit: Gurez, Sonmarg, Lolab and Great Lakes';
const TRAVELLER_NAMES = [
  'Venkatanarasimha Rajuvaripeta Subrahmanyam',
  'प्रियदर्शिनी चतुर्वेदी',
  'محمد عبدالرحمن شیخ',
  'लक्ष्मीनारायण श्रीवास्तव',
  'فاطمہ زہرا اندرابی',
  'Harpreet Kaur Ahluwalia',
  'अनिरुद्ध त्रिपाठी',
  'غلام محی الدین وانی',
  "Maria D'Souza-Fernandes",
  'Om Rao',
];
const URDU_TEXT = 'ہاؤس بوٹ بہت آرام دہ تھی اور عملہ بہت مہربان تھا۔';
const PARTY_LABEL = `${TRAVELLER_NAMES[0]} + 9`;

async function captureExtreme(
  page: Page,
  name: string,
  expectedText: string | RegExp,
) {
  await findText(page, expectedText).first().scrollIntoViewIfNeeded();
  await captureScreen(page, `staff-extremes/${name}`);
  await captureLargeText(page, `staff-extremes/${name}`);
}

/** Ten travellers at the highest price, and two single travellers with Hindi and Urdu names. */
async function createExtremeBookings(scenario) {
  const { id: packageId } = await scenario.createPackage({
    title: LONG_TITLE,
    days: 30,
    pricePerPersonPaise: 10_00_000_00,
    destinationIds: ['gurez-valley'],
  });
  const departure = await scenario.createDeparture({
    packageId,
    startDate: getDateInDays(10),
    seatsTotal: 10_000,
  });
  const traveller = await scenario.signIn();
  let booking;
  for (const travellerNames of [
    [TRAVELLER_NAMES[1]],
    [TRAVELLER_NAMES[2]],
    TRAVELLER_NAMES,
  ]) {
    booking = await scenario.createBooking(traveller, departure, {
      travellerNames,
    });
    await scenario.staff.post(`/staff/bookings/${booking.id}/payments`, {
      method: 'bank_transfer',
      amountPaise: booking.advancePaise,
    });
  }
  return booking;
}

test('today, the manifest, the queue, a booking and its refund', async ({
  page,
  scenario,
}) => {
  const booking = await createExtremeBookings(scenario);
  await signIn(page, STAFF_EMAIL);
  await captureExtreme(page, '01-today', 'Still due');
  await findText(page, LONG_TITLE).click();
  await captureExtreme(page, '02-manifest', '12 travellers');
  await captureExtreme(page, '03-manifest-party', '₹80,00,000 due');
  await pressButton(page, 'Back');

  await openTab(page, 'Bookings');
  await captureExtreme(page, '04-queue', 'Confirm booking');
  await openStaffBooking(page, PARTY_LABEL);
  await captureExtreme(page, '05-booking', 'Open the manifest');
  await captureExtreme(page, '06-travellers', 'Harpreet Kaur Ahluwalia');
  await captureExtreme(page, '07-trip-pass', 'Edit for this booking');
  await pressButton(page, 'Record payment');
  await page.getByRole('radio', { name: 'Cash' }).click();
  await findLabel(page, 'Amount received').fill('80,00,000');
  await captureExtreme(page, '08-record-payment', 'Record ₹80,00,000');
  await pressButton(page, 'Record ₹80,00,000');
  await captureExtreme(page, '08-cash-limit', 'Record the cash anyway');
  await pressButton(page, 'Record the cash anyway');
  await findText(page, 'Trip total').waitFor();

  await scenario.staff.post(`/bookings/${booking.id}/cancel`, {
    cancelledBy: 'operator',
  });
  await findText(page, '₹1,00,00,000 refund').click();
  await captureExtreme(page, '09-refund', 'Change amount');
});

test('a closure, the catalogue and a phone booking', async ({
  page,
  scenario,
}) => {
  await createExtremeBookings(scenario);
  await signIn(page, STAFF_EMAIL);
  await pressButton(page, 'New booking');
  await captureExtreme(page, '10-package-step', /^Next on/);
  await findText(page, LONG_TITLE).click();
  await captureExtreme(page, '11-date-step', /seats left$/);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await scenario.staff.post('/staff/advisories', GUREZ_CLOSURE);
  await captureExtreme(page, '12-today-closure', 'Closure not answered');
  await findText(page, 'Closure not answered').click();
  await captureExtreme(page, '13-closure', 'Move');
  await pressButton(page, 'Back');

  await openTab(page, 'More');
  await captureExtreme(page, '14-more', '3 waiting');
  await openTab(page, 'Catalogue');
  await captureExtreme(page, '15-catalogue', LONG_TITLE);
  await findText(page, LONG_TITLE).click();
  await captureExtreme(page, '16-package', 'Departures');
  await findText(page, 'Departures').click();
  await captureExtreme(page, '17-departures', 'Manifest');
  await findText(page, 'Manifest').click();
  await captureExtreme(page, '18-manifest-closed', 'Off sale');
});

test('the inbox, a chat and a review', async ({
  page,
  scenario,
  openSecondPhone,
}) => {
  const booking = await createExtremeBookings(scenario);
  const traveller = await scenario.signIn();
  await traveller.patch('/me', { name: TRAVELLER_NAMES[0] });
  const travellerPage = await openSecondPhone();
  await signIn(travellerPage);
  await openSupportChat(travellerPage);
  await sendChatText(travellerPage, URDU_TEXT);

  await openStaffInbox(page);
  await captureExtreme(page, '19-inbox', URDU_TEXT);
  await findText(page, URDU_TEXT).click();
  await captureExtreme(page, '20-chat', 'Mark as answered');
  await pressButton(page, 'Back');

  await scenario.moveBooking(booking, ['confirmed', 'on_trip', 'completed']);
  await traveller.post(`/bookings/${booking.id}/review`, {
    rating: 5,
    text: URDU_TEXT,
  });
  await openModeration(page);
  await captureExtreme(page, '21-moderation', 'Reply');
  await pressButton(page, 'Reply');
  await findLabel(page, 'Public reply').fill('आपका बहुत-बहुत धन्यवाद। फिर आइएगा।');
  await captureExtreme(page, '22-reply', 'Post reply');
  await pressButton(page, 'Post reply');
  await pressButton(page, 'Edit reply');
  await pressButton(page, 'Remove reply');
  await captureExtreme(page, '23-remove-reply', 'Yes, remove reply');
});
