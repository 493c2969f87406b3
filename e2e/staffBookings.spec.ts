import { readFile } from 'node:fs/promises';
import {
  findButton,
  findLabel,
  findText,
  openTab,
  openTracker,
  pressButton,
  readSharedText,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { STAFF_EMAIL } from './support/scenario';
import {
  fillWalkInParty,
  openStaffBooking,
  recordCashPayment,
} from './support/staffBookingActions';

test('staff sell a walk-in party its seats at an agreed total', async ({
  page,
  scenario,
}) => {
  await scenario.createDeparture({ seatsTotal: 5 });
  await signIn(page, STAFF_EMAIL);
  await pressButton(page, 'New booking');
  await findText(page, 'Dal Lake Romance').click();
  await findText(page, '5 seats left').click();
  await findLabel(page, 'Agreed total (optional)').fill('24,000');
  await expect(findLabel(page, 'Advance to collect: ₹4,800')).toBeVisible();
  await pressButton(page, 'Continue');
  await fillWalkInParty(page);

  await pressButton(page, 'Book 2 seats');

  await expect(findButton(page, 'Record payment')).toBeVisible();
  expect(await scenario.staff.get('/staff/bookings')).toMatchObject({
    items: [{ travellers: 2, totalPaise: 24_000_00 }],
  });
});

test('cash that is paid in two parts is listed as two payments', async ({
  page,
  scenario,
}) => {
  await scenario.createBooking(
    await scenario.signIn(),
    await scenario.createDeparture(),
  );
  await signIn(page, STAFF_EMAIL);
  await openStaffBooking(page, 'Aarav Sharma + 1');
  await recordCashPayment(page, '10,000');
  await expect(findLabel(page, 'Paid: ₹10,000')).toBeVisible();

  await recordCashPayment(page, '14,000');

  await expect(findText(page, /received · Cash$/)).toHaveText([
    '₹14,000 received · Cash',
    '₹10,000 received · Cash',
  ]);
});

test("a refund approved at a changed amount reaches the traveller's tracker with its reason", async ({
  page,
  scenario,
  openSecondPhone,
}) => {
  const booking = await scenario.createPaidBooking();
  await scenario.staff.post(`/bookings/${booking.id}/cancel`, {
    cancelledBy: 'traveller',
  });
  const travellerPage = await openSecondPhone();
  await signIn(travellerPage);
  await openTracker(travellerPage);
  await signIn(page, STAFF_EMAIL);
  await findText(page, 'Refunds to approve').click();

  await pressButton(page, 'Change amount');
  await findLabel(page, 'Amount to refund').fill('4000');
  await findLabel(page, 'Reason').fill('The houseboat kept a deposit');
  await pressButton(page, 'Approve ₹4,000');

  await expect(findText(page, 'No refunds need you')).toBeVisible();
  await expect(findText(travellerPage, '₹4,000 refund')).toBeVisible();
  await expect(
    findText(travellerPage, 'From our team: The houseboat kept a deposit'),
  ).toBeVisible();
});

test('undo returns a booking to its previous status and lists the reason', async ({
  page,
  scenario,
}) => {
  await scenario.moveBooking(await scenario.createPaidBooking(), ['confirmed']);
  await signIn(page, STAFF_EMAIL);
  await openStaffBooking(page, 'Aarav Sharma + 1');

  await pressButton(page, 'Undo');
  await findLabel(page, 'Reason').fill('The hotel has not answered');
  await pressButton(page, 'Undo stage change');

  await expect(findButton(page, 'Confirm booking')).toBeVisible();
  await expect(findText(page, 'Undone: Confirmed')).toBeVisible();
  await expect(findText(page, 'The hotel has not answered')).toBeVisible();
});

test('a new booking appears live in the open queue', async ({
  page,
  scenario,
}) => {
  await signIn(page, STAFF_EMAIL);
  await openTab(page, 'Bookings');
  await expect(findText(page, 'No bookings yet')).toBeVisible();

  await scenario.createPaidBooking();

  await expect(findText(page, '₹5,200 of ₹25,998')).toBeVisible();
  await expect(findText(page, 'To confirm 1')).toBeVisible();
});

test("the bookings export holds this month's booking", async ({
  page,
  scenario,
}) => {
  const booking = await scenario.createPaidBooking();
  await signIn(page, STAFF_EMAIL);
  await openTab(page, 'Bookings');
  await pressButton(page, 'Export');
  const downloadStarted = page.waitForEvent('download');

  await pressButton(page, 'Export CSV');

  const download = await downloadStarted;
  expect(await readFile(await download.path(), 'utf8')).toContain(booking.code);
});

test("staff share a traveller's voucher as text", async ({
  page,
  scenario,
}) => {
  await scenario.createPaidBooking();
  await signIn(page, STAFF_EMAIL);
  await openStaffBooking(page, 'Aarav Sharma + 1');

  const sharedText = await readSharedText(page, /Send the trip pass/);

  expect(sharedText).toContain('Travellers: Aarav Sharma, Meera Sharma');
});
