import {
  findButton,
  findLabel,
  findText,
  pressButton,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { STAFF_EMAIL } from './support/scenario';
import {
  openStaffBooking,
  recordCashPayment,
} from './support/staffBookingActions';

test('two staff who record the same advance record it once', async ({
  page,
  scenario,
  openSecondPhone,
}) => {
  const booking = await scenario.createBooking(
    await scenario.signIn(),
    await scenario.createDeparture(),
  );
  await signIn(page, STAFF_EMAIL);
  await openStaffBooking(page, 'Aarav Sharma + 1');
  await pressButton(page, 'Record payment');
  await findText(page, 'Cash').click();
  await findLabel(page, 'Amount received').fill('5200');
  const colleaguePage = await openSecondPhone();
  await signIn(colleaguePage, STAFF_EMAIL);
  await openStaffBooking(colleaguePage, 'Aarav Sharma + 1');
  await recordCashPayment(colleaguePage, '5,200');
  await expect(findButton(colleaguePage, 'Confirm booking')).toBeVisible();

  await pressButton(page, 'Record ₹5,200');

  await expect(findText(page, /has just changed to ₹5,200/)).toBeVisible();
  expect((await scenario.staff.get(`/bookings/${booking.id}`)).paidPaise).toBe(
    5_200_00,
  );
});
