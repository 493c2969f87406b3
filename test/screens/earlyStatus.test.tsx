import { screen } from '@testing-library/react-native';
import { buildBooking, buildStaffUser } from '../support/builders';
import {
  buildManifest,
  buildScheduledDeparture,
} from '../support/operationsBuilders';
import { pressControl, renderApp } from '../support/renderApp';

const BOOKING_STATUS_ROUTE = 'POST /staff/bookings/booking-1/stage';
const DEPARTURE_STATUS_ROUTE = 'POST /staff/departures/departure-1/stage';
const CONFIRMED = { status: 'confirmed', nextStage: 'on_trip' };

function renderBooking(overrides: object) {
  const booking = buildBooking(overrides);
  return renderApp({
    user: buildStaffUser(),
    route: { name: 'StaffBooking', params: { bookingId: 'booking-1' } },
    routes: {
      'GET /bookings/booking-1': booking,
      [BOOKING_STATUS_ROUTE]: booking,
    },
  });
}

async function pressStartForAll(startDate: string) {
  const app = await renderApp({
    user: buildStaffUser(),
    route: { name: 'Manifest', params: { departureId: 'departure-1' } },
    routes: {
      'GET /staff/departures/departure-1/manifest': buildManifest({
        departure: buildScheduledDeparture({ startDate }),
        bookings: [buildBooking(CONFIRMED)],
      }),
      [DEPARTURE_STATUS_ROUTE]: { changedCount: 1, skipped: [] },
    },
  });
  await pressControl('Change stage for all');
  await pressControl('Start 1 trip');
  return app;
}

test('asks before it starts a trip that is 40 days away', async () => {
  const { api } = await renderBooking(CONFIRMED);

  await pressControl('Start trip');

  expect(
    screen.getByText("It doesn't start until Sat 10 Apr, in 40 days"),
  ).toBeOnTheScreen();
  expect(api.listRequests(BOOKING_STATUS_ROUTE)).toEqual([]);
});

test('starts a trip early once that is confirmed', async () => {
  const { api } = await renderBooking(CONFIRMED);
  await pressControl('Start trip');

  await pressControl('Yes, start now');

  expect(api.listRequests(BOOKING_STATUS_ROUTE)[0].body).toEqual({
    status: 'on_trip',
    expectedStatus: 'confirmed',
  });
});

test('starts a trip on its first day without a question', async () => {
  const { api } = await renderBooking({
    ...CONFIRMED,
    startDate: '2027-03-01',
  });

  await pressControl('Start trip');

  expect(api.listRequests(BOOKING_STATUS_ROUTE)).toHaveLength(1);
});

test('asks before it completes a trip that ends tomorrow', async () => {
  await renderBooking({
    status: 'on_trip',
    nextStage: 'completed',
    startDate: '2027-02-27',
    endDate: '2027-03-02',
  });

  await pressControl('Complete trip');

  expect(screen.getByText("It doesn't end until tomorrow")).toBeOnTheScreen();
});

test('the manifest asks before it starts every trip early', async () => {
  const { api } = await pressStartForAll('2027-04-10');

  expect(screen.getByText('Start the trip early?')).toBeOnTheScreen();
  expect(api.listRequests(DEPARTURE_STATUS_ROUTE)).toEqual([]);
});

test('the manifest starts every trip early once that is confirmed', async () => {
  await pressStartForAll('2027-04-10');

  await pressControl('Yes, start now');

  expect(screen.getByText('1 booking moved to “On trip”')).toBeOnTheScreen();
});

test('the manifest starts every trip on the first day without a question', async () => {
  await pressStartForAll('2027-03-01');

  expect(screen.getByText('1 booking moved to “On trip”')).toBeOnTheScreen();
});
