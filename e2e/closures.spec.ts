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

test('staff see what a closure over two packages affects, and post it', async ({
  page,
  scenario,
}) => {
  await createGurezTrips(scenario);
  await signIn(page, STAFF_EMAIL);
  await openAdvisories(page);
  await pressButton(page, 'New advisory');
  await fillGurezClosure(page);
  await pressButton(page, 'Preview closure');
  await expect(findLabel(page, 'Refunds if all cancel: ₹10,400')).toBeVisible();

  await pressButton(page, 'Post closure');

  await expect(findText(page, 'Not answered 2')).toBeVisible();
});

test('a traveller under a closure chooses another date', async ({
  page,
  scenario,
}) => {
  const [{ bookingId }] = await createGurezTrips(scenario);
  await scenario.staff.post('/staff/advisories', GUREZ_CLOSURE);
  await signIn(page);
  await openTracker(page, 'Hidden Gurez');
  await pressButton(page, 'Choose another date');

  await rescheduleToLaterDeparture(page);

  await expect(findText(page, 'Gurez Valley is closed')).toBeHidden();
  expect(await scenario.staff.get(`/bookings/${bookingId}`)).toMatchObject({
    startDate: getDateInDays(40),
  });
});

test('a traveller under a closure cancels with no fee', async ({
  page,
  scenario,
}) => {
  const [{ bookingId }] = await createGurezTrips(scenario);
  await scenario.staff.post('/staff/advisories', GUREZ_CLOSURE);
  await signIn(page);
  await openTracker(page, 'Hidden Gurez');
  await pressButton(page, 'Cancel with no fee');

  await pressButton(page, 'Yes, cancel booking');

  await expect(findText(page, 'Awaiting approval')).toBeVisible();
  expect(await scenario.staff.get(`/bookings/${bookingId}`)).toMatchObject({
    refunds: [{ amountPaise: 5_200_00 }],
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

test("a replaced day reaches the traveller's voucher", async ({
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
