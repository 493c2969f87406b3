import { formatDate } from '../src/utils/dates';
import {
  findLabel,
  findText,
  openTracker,
  pressButton,
  signIn,
} from './support/actions';
import {
  createGurezTrips,
  createSonmargTrip,
  fillGurezClosure,
  GUREZ_CLOSURE,
  openAdvisories,
  SONMARG_CLOSURE,
} from './support/closures';
import { expect, test } from './support/fixtures';
import { getDateInDays, STAFF_EMAIL } from './support/scenario';

async function rescheduleToLaterDeparture(page) {
  const targetDate = formatDate(getDateInDays(40));
  await page.getByRole('radio', { name: targetDate }).click();
  await pressButton(page, `Move to ${targetDate}`);
}

test('a Gurez closure over two packages moves one booking and refunds the other', async ({
  page,
  scenario,
  openSecondPhone,
}) => {
  const [movedTrip, refundedTrip] = await createGurezTrips(scenario);

  await test.step('staff preview and post the closure', async () => {
    await signIn(page, STAFF_EMAIL);
    await openAdvisories(page);
    await pressButton(page, 'New advisory');
    await fillGurezClosure(page);
    await pressButton(page, 'Preview closure');
    await expect(findLabel(page, 'Bookings: 2')).toBeVisible();
    await expect(findLabel(page, 'Travellers: 4')).toBeVisible();
    await expect(
      findLabel(page, 'Refunds if all cancel: ₹10,400'),
    ).toBeVisible();
    await pressButton(page, 'Post closure');
    await expect(findText(page, 'Not answered 2')).toBeVisible();
  });

  await test.step('one traveller reschedules', async () => {
    const travellerPage = await openSecondPhone();
    await signIn(travellerPage, movedTrip.traveller.user.email);
    await openTracker(travellerPage, 'Hidden Gurez');
    await pressButton(travellerPage, 'Choose another date');
    await rescheduleToLaterDeparture(travellerPage);
    await expect(
      findText(travellerPage, 'Gurez Valley is closed'),
    ).toBeHidden();
    await expect(findText(page, 'Moved 1')).toBeVisible();
  });

  await test.step('the other cancels and is refunded', async () => {
    const travellerPage = await openSecondPhone();
    await signIn(travellerPage, refundedTrip.traveller.user.email);
    await openTracker(travellerPage, 'Kishanganga Camp');
    await pressButton(travellerPage, 'Cancel with no fee');
    await pressButton(travellerPage, 'Yes, cancel booking');
    await expect(findText(page, 'Cancelled 1')).toBeVisible();
    const { items } = await scenario.staff.get('/staff/refunds');
    await scenario.staff.post(`/staff/refunds/${items[0].id}/approve`);
    await expect(
      findLabel(travellerPage, /^Money returned, done/),
    ).toBeVisible();
  });

  await test.step('the money reconciles', async () => {
    expect(
      await scenario.staff.get(`/bookings/${movedTrip.bookingId}`),
    ).toMatchObject({
      totalPaise: 25_998_00,
      paidPaise: 5_200_00,
      balanceDueDate: getDateInDays(33),
      refunds: [],
    });
    expect(
      await scenario.staff.get(`/bookings/${refundedTrip.bookingId}`),
    ).toMatchObject({
      paidPaise: 0,
      duePaise: 0,
      refunds: [{ amountPaise: 5_200_00, status: 'succeeded' }],
    });
  });

  await test.step('lifting reopens sales with the seats reconciled', async () => {
    await pressButton(page, 'Lift closure');
    await pressButton(page, 'Yes, lift it');
    await expect(findText(page, /^Lifted/)).toBeVisible();
    expect(
      await scenario.guest.get(`/packages/${movedTrip.packageId}`),
    ).toMatchObject({
      departures: [{ seatsBooked: 0 }, { seatsBooked: 2 }],
    });
    expect(
      await scenario.guest.get(`/packages/${refundedTrip.packageId}`),
    ).toMatchObject({
      departures: [{ seatsBooked: 0 }, { seatsBooked: 0 }],
    });
  });
});

test('staff reschedule for a traveller who has not answered', async ({
  page,
  scenario,
}) => {
  await createGurezTrips(scenario);
  await scenario.staff.post('/staff/advisories', GUREZ_CLOSURE);
  await signIn(page, STAFF_EMAIL);
  await openAdvisories(page);
  await pressButton(page, /^Gurez Valley/);
  await pressButton(page, 'Move Sana Qureshi to another date');

  await rescheduleToLaterDeparture(page);

  await expect(findText(page, 'Moved 1')).toBeVisible();
  await expect(findText(page, 'Sana Qureshi')).toBeHidden();
});

test("a replaced day reaches the traveller's trip pass", async ({
  page,
  scenario,
}) => {
  const booking = await createSonmargTrip(scenario);
  await scenario.staff.post('/staff/advisories', SONMARG_CLOSURE);
  await signIn(page, STAFF_EMAIL);
  await openAdvisories(page);
  await pressButton(page, /^Sonmarg/);
  await pressButton(page, /^Replace the day/);
  await findLabel(page, 'What travellers do instead').fill(
    'A walk at Yusmarg.',
  );

  await pressButton(page, 'Replace for 1 party');

  await expect(findText(page, 'Day replaced 1')).toBeVisible();
  expect(
    await scenario.staff.get(`/bookings/${booking.id}/voucher`),
  ).toMatchObject({
    itinerary: [{ day: 1 }, { day: 2, text: 'A walk at Yusmarg.' }],
    advisories: [],
  });
});
