import {
  findButton,
  findLabel,
  findText,
  openTracker,
  pressButton,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { getDateInDays, STAFF_EMAIL } from './support/scenario';
import {
  openStaffBooking,
  recordCashPayment,
} from './support/staffBookingActions';

test("a voided payment is due again, live on the traveller's tracker", async ({
  page,
  scenario,
  openSecondPhone,
}) => {
  await scenario.createPaidBooking();
  const travellerPage = await openSecondPhone();
  await signIn(travellerPage);
  await openTracker(travellerPage);
  await signIn(page, STAFF_EMAIL);
  await openStaffBooking(page, 'Aarav Sharma + 1');
  await recordCashPayment(page, '20,798');
  await expect(findLabel(travellerPage, 'Paid: ₹25,998')).toBeVisible();

  await pressButton(page, 'Void it');
  await findLabel(page, 'Reason').fill('They paid only part');
  await pressButton(page, 'Void ₹20,798');

  await expect(findLabel(travellerPage, 'Paid: ₹5,200')).toBeVisible();
  await expect(findButton(travellerPage, 'Pay balance')).toBeVisible();
});

test("a goodwill refund of a fee reaches the traveller's tracker with its reason", async ({
  page,
  scenario,
  openSecondPhone,
}) => {
  const booking = await scenario.createPaidBooking({
    startDate: getDateInDays(10),
  });
  const travellerPage = await openSecondPhone();
  await signIn(travellerPage);
  await openTracker(travellerPage);
  await scenario.staff.post(`/bookings/${booking.id}/cancel`, {
    cancelledBy: 'traveller',
  });
  await signIn(page, STAFF_EMAIL);
  await openStaffBooking(page, 'Aarav Sharma + 1');

  await findText(page, 'Give a goodwill refund').click();
  await findLabel(page, 'Amount to refund').fill('2000');
  await findLabel(page, 'Reason').fill('Get well soon');
  await pressButton(page, 'Refund ₹2,000');

  await expect(findText(page, '₹3,200 was kept')).toBeVisible();
  await expect(findText(travellerPage, '₹2,000 refund')).toBeVisible();
  await expect(
    findText(travellerPage, 'From our team: Get well soon'),
  ).toBeVisible();
});
