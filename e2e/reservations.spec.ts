import {
  findButton,
  findText,
  openTracker,
  pressButton,
  readSharedText,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { createDriver, createSoldTrip } from './support/reservationActions';
import { STAFF_EMAIL } from './support/scenario';
import { openStaffBooking } from './support/staffBookingActions';

test('six taps and no typing reserve three hotels and a driver, and fill the voucher', async ({
  page,
  scenario,
  openSecondPhone,
}) => {
  await createSoldTrip(scenario);
  await createDriver(scenario);
  await signIn(page, STAFF_EMAIL);
  await openStaffBooking(page, /^Aarav Sharma/);

  const request = await readSharedText(page, 'Request: Chinar Court');
  await readSharedText(page, 'Request: Lidder Lodge');
  await readSharedText(page, 'Request: Nigeen Lotus');
  await pressButton(page, 'Assign Imran Lone');
  const duty = await readSharedText(page, 'Send duty: Imran Lone');
  await pressButton(page, 'Mark all 4 as confirmed');

  await expect(findText(page, 'Confirmed, and on the trip pass')).toBeVisible();
  expect(request).toContain('1 room for 2 nights');
  expect(duty).toContain('Lidder Lodge, Pahalgam');
  const travellerPage = await openSecondPhone();
  await signIn(travellerPage);
  await openTracker(travellerPage);
  await pressButton(travellerPage, /^Trip pass/);
  await expect(
    findButton(travellerPage, 'Call Driver Imran Lone'),
  ).toBeVisible();
  await expect(findText(travellerPage, /1 night\s+Dal Lake/)).toBeVisible();
});
