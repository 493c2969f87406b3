import { formatDate } from '../../src/utils/dates';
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
} from '../support/actions';
import {
  createGurezTrips,
  fillGurezClosure,
  GUREZ_CLOSURE,
  openAdvisories,
} from '../support/closures';
import { expect, test } from '../support/fixtures';
import { goOffline } from '../support/network';
import { STAFF_EMAIL } from '../support/scenario';
import { captureScreen } from './capture';

const HOLD_DURATION_SECONDS = 15 * 60;

async function captureWithText(page, text: string | RegExp, name: string) {
  await expect(findText(page, text)).toBeInViewport();
  await captureScreen(page, `trips/${name}`);
}

async function findDemoBooking(scenario) {
  const { items } = await (await scenario.signIn()).get('/bookings');
  return items.find(({ packageTitle }) => packageTitle === 'Dal Lake Romance');
}

test.describe('with demo data', () => {
  test.use({ demoData: true });

  test('voucher and checklist', async ({ page, server }) => {
    await signIn(page);
    await openTracker(page);
    await findButton(page, /^Get ready/).scrollIntoViewIfNeeded();
    await captureScreen(page, 'trips/01-tracker-tiles');
    await pressButton(page, /^Trip pass/);
    await captureWithText(page, 'Saved on this phone', '02-pass');
    await findText(page, /^Day 4/).scrollIntoViewIfNeeded();
    await captureScreen(page, 'trips/03-pass-itinerary');
    await pressButton(page, 'Back');
    await pressButton(page, /^Get ready/);
    await captureWithText(page, 'Postpaid SIM', '04-checklist');
    await goOffline(page, server);
    await captureWithText(page, /back online/, '05-checklist-offline');
    await pressButton(page, 'Back');
    await pressButton(page, /^Trip pass/);
    await captureWithText(page, 'Saved on this phone', '06-pass-offline');
  });

  test('waitlist and closure choice', async ({ page, scenario }) => {
    const { departureId, packageId, startDate } =
      await findDemoBooking(scenario);
    const departurePath = `/staff/departures/${departureId}`;
    const { departures } = await scenario.guest.get(`/packages/${packageId}`);
    const { seatsBooked } = departures.find(({ id }) => id === departureId);
    await scenario.staff.patch(departurePath, { seatsTotal: seatsBooked + 1 });
    await signIn(page);
    await openBookingForm(page);
    await page
      .getByRole('radio', { name: formatDate(startDate, 'EEE d MMM yyyy') })
      .click();
    await captureWithText(page, 'Only 1 seats left', '07-waitlist-offer');
    await pressButton(page, 'Tell me when seats open');
    await captureWithText(page, 'Leave the waitlist', '08-waitlist-joined');
    await launchApp(page);
    await openTab(page, 'Trips');
    await captureWithText(page, 'Waiting for seats', '09-waitlist-waiting');
    await scenario.staff.patch(departurePath, { seatsTotal: seatsBooked + 2 });
    await captureWithText(page, 'Seats are open', '10-waitlist-open');

    await pressButton(page, /^Remove/);
    await expect(findText(page, 'Waitlist')).toBeHidden();
    await scenario.staff.post('/staff/advisories', {
      destinationId: 'dal-lake',
      startDate,
      endDate: startDate,
      text: 'High water has stopped all houseboat stays.',
      isClosure: true,
    });
    await captureWithText(page, 'Dal Lake is closed', '11-trips-closure');
    await openTracker(page);
    await captureWithText(page, 'Cancel with no fee', '12-closure-choice');
    await pressButton(page, 'Choose another date');
    await captureWithText(page, /price stays the same/, '13-reschedule-dates');
    await page.getByRole('radio').first().click();
    await captureWithText(page, 'See other dates', '14-reschedule-confirm');
  });

  test('voucher editors', async ({ page, scenario }) => {
    const { id, departureId } = await findDemoBooking(scenario);
    await signIn(page, STAFF_EMAIL);
    await page.goto(`/staff/departures/${departureId}/pass`);
    await captureWithText(page, 'Pickup', '16-voucher-editor');
    await findLabel(page, 'Pickup point').fill('');
    await pressButton(page, 'Save trip pass');
    await findText(page, 'Update').scrollIntoViewIfNeeded();
    await captureWithText(page, /marked fields/, '17-voucher-editor-invalid');
    await page.goto(`/staff/bookings/${id}/pass`);
    await captureWithText(page, 'Pickup', '18-voucher-override');
  });
});

test('an unpaid booking', async ({ page, scenario }) => {
  const { id } = await scenario.createBooking(
    await scenario.signIn(),
    await scenario.createDeparture(),
  );
  await signIn(page);
  await page.goto(`/bookings/${id}/pass`);
  await captureWithText(page, 'No pass for this booking', '19-pass-empty');
  await scenario.advanceClock(HOLD_DURATION_SECONDS);
  await pressButton(page, 'View booking');
  await captureWithText(page, 'The seats were released', '20-hold-expired');
});

test('staff advisories', async ({ page, scenario, server }) => {
  await createGurezTrips(scenario);
  await signIn(page, STAFF_EMAIL);
  await openAdvisories(page);
  await captureWithText(page, 'No advisories', '22-advisories-empty');
  await scenario.staff.post('/staff/advisories', {
    ...GUREZ_CLOSURE,
    destinationId: 'gulmarg',
    text: 'High winds may pause the upper gondola.',
    isClosure: false,
  });
  await pressButton(page, 'New advisory');
  await pressButton(page, 'Post notice');
  await captureWithText(page, 'Choose a destination.', '23-advisory-invalid');
  await fillGurezClosure(page);
  await captureScreen(page, 'trips/24-advisory-editor');
  await pressButton(page, 'Preview closure');
  await captureWithText(page, 'Refunds if all cancel', '25-closure-preview');
  await pressButton(page, 'Post closure');
  await captureWithText(page, 'Sana Qureshi', '26-closure-answers');
  await page.getByRole('radio', { name: 'Moved 0' }).click();
  await captureWithText(page, 'Nobody has moved', '27-closure-answers-empty');
  await pressButton(page, 'Lift closure');
  await captureWithText(page, 'Not now', '28-lift-sheet');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Back');
  await captureWithText(page, '2 not answered', '29-advisories');
  await pressButton(page, /^Gulmarg/);
  await captureWithText(page, 'Lift notice', '30-notice');
  await goOffline(page, server);
  await captureWithText(page, /^You're offline/, '31-notice-offline');
});
