import type { Page } from '@playwright/test';
import {
  findLabel,
  findText,
  openTab,
  openTracker,
  pressButton,
  readSharedText,
  signIn,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createDriver, createSoldTrip } from '../support/reservationActions';
import { getDateInDays, STAFF_EMAIL } from '../support/scenario';
import { openStaffBooking } from '../support/staffBookingActions';
import { captureLargeText, captureScreen } from './capture';

async function captureWithText(
  page: Page,
  text: string | RegExp,
  name: string,
) {
  await expect(findText(page, text).first()).toBeVisible();
  await captureScreen(page, `reservations/${name}`);
}

async function confirmTrip(scenario, { id: bookingId }, driver) {
  const { proposedStays } = await scenario.staff.get(
    `/staff/bookings/${bookingId}/reservations`,
  );
  const stays = proposedStays.map(({ hotel, ...stay }) => ({
    ...stay,
    hotelId: hotel.id,
  }));
  return scenario.staff.post('/staff/reservations', {
    bookingId,
    items: [...stays, { driverId: driver.id }].map((item) => ({
      ...item,
      status: 'confirmed',
    })),
  });
}

test('reserving a trip', async ({ page, scenario }) => {
  const booking = await createSoldTrip(scenario);
  for (const name of ['Imran Lone', 'Bilal Dar', 'Mushtaq Ahmad Ganai'])
    await createDriver(scenario, name);
  await signIn(page, STAFF_EMAIL);
  await openStaffBooking(page, /^Aarav Sharma/);
  await findText(page, 'Add a stay').scrollIntoViewIfNeeded();
  await captureWithText(page, 'No driver', '01-booking');
  await page.goto(`/staff/reservations?bookingId=${booking.id}`);
  await pressButton(page, 'Choose a driver');
  await captureWithText(page, 'New driver', '02-drivers');
  await pressButton(page, 'Cancel');
  await readSharedText(page, 'Request: Chinar Court');
  await pressButton(page, 'Assign Imran Lone');
  await captureWithText(page, 'Send duty', '03-requested');
  await captureLargeText(page, 'reservations/03-requested');
  await pressButton(page, /^\W*Chinar Court/);
  await captureWithText(page, 'Total cost', '04-sheet');
  await pressButton(page, 'Cancel reservation');
  await captureWithText(page, 'Keep it', '05-cancel');
  await pressButton(page, 'Cancel reservation');
  await pressButton(page, /^\W*Chinar Court.*Cancelled/);
  await findLabel(page, 'Cancellation fee').fill('3000');
  await captureWithText(page, 'Cancellation fee', '05-fee');
  await pressButton(page, 'Save reservation');
  await captureWithText(page, '₹3,000 fee', '05-fee-saved');
});

test('a moved trip and a driver on two trips', async ({ page, scenario }) => {
  const booking = await createSoldTrip(scenario);
  const driver = await createDriver(scenario);
  const { reservations } = await confirmTrip(scenario, booking, driver);
  await scenario.staff.patch(`/staff/reservations/${reservations[0].id}/cost`, {
    costPaise: 4_200_00,
    paidPaise: 2_000_00,
  });
  const otherBooking = await scenario.createPaidBooking({
    startDate: getDateInDays(43),
  });
  await confirmTrip(scenario, otherBooking, driver);
  await signIn(page, STAFF_EMAIL);
  await page.goto(`/staff/reservations?bookingId=${booking.id}`);
  await captureWithText(page, /^Also driving/, '06-overlap');
  const target = await scenario.createDeparture({
    packageId: booking.packageId,
  });
  await scenario.staff.post(`/bookings/${booking.id}/reschedule`, {
    departureId: target.id,
  });
  await captureWithText(page, 'Check this', '07-moved');
  await pressButton(page, /^\W*Chinar Court/);
  await captureWithText(page, 'Save as checked', '08-moved-sheet');
  await page.goto('/');
  await findText(page, 'Reservations to check').scrollIntoViewIfNeeded();
  await captureWithText(page, 'Reservations to check', '08-today');
  await pressButton(page, /Reservations to check/);
  await captureWithText(page, /^Aarav Sharma/, '08-to-check');
});

test("a group's manifest", async ({ page, scenario }) => {
  await createSoldTrip(scenario, { fixedGroup: true });
  await createDriver(scenario);
  await signIn(page, STAFF_EMAIL);
  await openStaffBooking(page, /^Aarav Sharma/);
  await findText(page, 'Open the manifest').click();
  await findText(page, 'Add a stay').scrollIntoViewIfNeeded();
  await captureWithText(page, 'No driver', '09-manifest');
});

test('suppliers', async ({ page, scenario }) => {
  await signIn(page, STAFF_EMAIL);
  await openTab(page, 'More');
  await pressButton(page, /^Suppliers/);
  await captureWithText(page, 'No drivers yet', '10-no-drivers');
  for (const name of ['Imran Lone', 'Bilal Dar'])
    await createDriver(scenario, name);
  await captureWithText(page, 'Bilal Dar', '11-suppliers');
  await findText(page, 'Bilal Dar').click();
  await captureWithText(page, 'Remove driver', '12-driver');
});

test('the voucher and the arrival', async ({ page, scenario }) => {
  const booking = await createSoldTrip(scenario);
  await confirmTrip(scenario, booking, await createDriver(scenario));
  await signIn(page);
  await openTracker(page);
  await pressButton(page, /^Trip pass/);
  await captureWithText(page, 'Add your arrival', '13-pass');
  await pressButton(page, /Add your arrival/);
  await captureWithText(page, 'Flight number', '14-arrival');
});
