import {
  findButton,
  findLabel,
  findText,
  launchApp,
  openBookingForm,
  openTab,
  openTracker,
  pressButton,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { goOffline } from './support/network';
import { STAFF_EMAIL } from './support/scenario';

const WAITING_EMAIL = 'sana.qureshi@example.com';

test('an unopened voucher shows its driver after an offline restart', async ({
  page,
  scenario,
  server,
  openSecondPhone,
}) => {
  const { departureId } = await scenario.createPaidBooking();
  await signIn(page);
  const staffPage = await openSecondPhone();
  await signIn(staffPage, STAFF_EMAIL);
  await staffPage.goto(`/staff/reservations?departureId=${departureId}`);
  await pressButton(staffPage, 'Add a driver');
  await findLabel(staffPage, "Driver's name").fill('Bilal');
  await findLabel(staffPage, "Driver's mobile").fill('98765 43220');
  await pressButton(staffPage, 'Save driver');
  await staffPage.getByRole('radio', { name: 'Confirmed' }).click();
  await pressButton(staffPage, 'Save reservation');
  await expect(findButton(staffPage, 'Save reservation')).toBeHidden();
  await expect
    .poll(() =>
      scenario.staff.get(`/staff/departures/${departureId}/readiness`),
    )
    .toMatchObject({ items: [{ voucherState: 'latest' }] });
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('+919876543220'),
  );

  await goOffline(page, server);
  await launchApp(page);
  await openTracker(page);
  await pressButton(page, /^Trip pass/);

  await expect(findButton(page, 'Call Driver Bilal')).toBeVisible();
  await expect(findText(page, /^You're offline/)).toBeVisible();
});

test('a 72-year-old is rejected on an Amarnath package before any booking exists', async ({
  page,
  scenario,
}) => {
  const { id: packageId } = await scenario.createPackage({
    title: 'Amarnath Yatra by Baltal',
    category: 'yatra',
    destinationIds: ['amarnath-cave'],
    minAge: 13,
    maxAge: 70,
  });
  await scenario.createDeparture({ packageId });
  const traveller = await scenario.signIn();
  await signIn(page);
  await openBookingForm(page, 'Amarnath Yatra by Baltal');
  await pressButton(page, 'Continue');
  await findLabel(page, "Lead traveller's age").fill('45');
  await findLabel(page, 'Mobile number').fill('98765 43210');
  await findLabel(page, 'Traveller 2').fill('Kamla Sharma');
  await findLabel(page, "Traveller 2's age").fill('72');

  await pressButton(page, 'Continue');

  await expect(findText(page, 'Only ages 13 to 70.')).toBeVisible();
  expect(await traveller.get('/bookings')).toMatchObject({ items: [] });
});

test("a checked item leaves the staff's list of missing items", async ({
  page,
  scenario,
}) => {
  const { id: packageId } = await scenario.createPackage({
    checklist: ['Health certificate', 'Postpaid SIM'],
  });
  const { departureId } = await scenario.createPaidBooking({ packageId });
  await signIn(page);
  await openTracker(page);
  await pressButton(page, /^Get ready/);

  await page
    .getByRole('checkbox', { name: /^Postpaid SIM.*travellers/ })
    .click();

  await expect(findText(page, '1 of 2 done')).toBeVisible();
  expect(
    await scenario.staff.get(`/staff/departures/${departureId}/readiness`),
  ).toMatchObject({
    items: [{ missingItems: ['Health certificate'] }],
  });
});

test('a traveller who joins a waitlist finds it in Trips', async ({
  page,
  scenario,
}) => {
  await scenario.createPaidBooking({ seatsTotal: 2 });
  await signIn(page, WAITING_EMAIL);
  await openBookingForm(page);

  await pressButton(page, 'Tell me when seats open');

  await expect(findText(page, "We'll tell you when seats open")).toBeVisible();
  await launchApp(page);
  await openTab(page, 'Trips');
  await expect(findText(page, 'Waiting for seats')).toBeVisible();
});

test('a waitlisted traveller can book after a cancellation', async ({
  page,
  scenario,
}) => {
  const booking = await scenario.createPaidBooking({ seatsTotal: 2 });
  const traveller = await scenario.signIn(WAITING_EMAIL);
  await traveller.put(`/waitlist/${booking.departureId}`, { travellers: 2 });
  await signIn(page, WAITING_EMAIL);
  await openTab(page, 'Trips');
  await expect(findText(page, 'Waiting for seats')).toBeVisible();

  await scenario.staff.post(`/bookings/${booking.id}/cancel`, {
    reason: 'Asked by phone',
  });

  await pressButton(page, 'Book now');
  await expect(findButton(page, 'Continue')).toBeEnabled();
});
