import { screen } from '@testing-library/react-native';
import { buildBooking, buildPage, buildStaffUser } from '../support/builders';
import { dropRequest, stallRequest } from '../support/fakeApi';
import {
  buildManifest,
  buildScheduledDeparture,
} from '../support/operationsBuilders';
import { pressControl, renderApp } from '../support/renderApp';
import {
  buildParty,
  buildStay,
  buildTripReservations,
} from '../support/reservationBuilders';

const READINESS_ROUTE = 'GET /staff/departures/departure-1/readiness';
const STATUS_ROUTE = 'POST /staff/departures/departure-1/stage';

function buildReadinessPage(overrides = {}) {
  return buildPage([
    {
      bookingId: 'booking-1',
      itemCount: 2,
      missingItems: [],
      voucherState: 'latest',
      isVoucherEmpty: false,
      ...overrides,
    },
  ]);
}

function renderManifest(routes = {}) {
  return renderApp({
    user: buildStaffUser(),
    route: { name: 'Manifest', params: { departureId: 'departure-1' } },
    routes: {
      'GET /staff/departures/departure-1/manifest': buildManifest({
        bookings: [buildBooking({ travellerAges: [34, 31] })],
        travellerCount: 2,
        duePaise: 20_798_00,
      }),
      [READINESS_ROUTE]: buildReadinessPage(),
      [STATUS_ROUTE]: {
        changedCount: 1,
        skipped: [
          {
            bookingId: 'booking-2',
            code: 'PM-9T2W6B',
            leadName: 'Sana Qureshi',
            reason: 'The advance is not paid',
          },
        ],
      },
      ...routes,
    },
  });
}

test('does not count an empty pass as the latest', async () => {
  await renderManifest({
    [READINESS_ROUTE]: buildReadinessPage({ isVoucherEmpty: true }),
  });

  expect(
    screen.getByText('Trip pass has no pickup, driver or stay yet'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/latest.* pass/i)).toBeNull();
});

test("the driver's duty has the pickup and the hotel, and no amount", async () => {
  const { services } = await renderManifest({
    'GET /staff/bookings/booking-1/reservations': buildTripReservations({
      parties: [buildParty({ pickup: { time: '10:30', location: 'Airport' } })],
      reservations: [buildStay()],
    }),
  });
  await pressControl('Share manifest');

  await pressControl(/Duty for the driver/);

  expect(services.shareText.mock.lastCall[0].split('\n\n')).toEqual([
    'Duty: 10–13 Apr 2027',
    'Aarav Sharma · 2 travellers\n+91 98765 43210\nPickup: 10:30 am · Airport',
    'Hotels\n10–13 Apr: Chinar Court, Srinagar',
    'Pamposh',
  ]);
});

test('the traveller list has only names and ages', async () => {
  const { services } = await renderManifest();
  await pressControl('Share manifest');

  await pressControl(/Traveller list/);

  expect(services.shareText.mock.lastCall[0].split('\n')).toEqual([
    'Dal Lake Romance · 10–13 Apr 2027',
    '2 travellers',
    '',
    '1. Aarav Sharma (34), Meera Sharma (31)',
  ]);
});

test.each([
  ['latest', 'Has the latest trip pass'],
  ['outdated', 'Has an older trip pass'],
  ['missing', 'No trip pass on their phone yet'],
])('shows the voucher state %s as "%s"', async (voucherState, expectedText) => {
  await renderManifest({
    [READINESS_ROUTE]: buildReadinessPage({ voucherState }),
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('names a missing checklist item', async () => {
  await renderManifest({
    [READINESS_ROUTE]: buildReadinessPage({
      missingItems: ['Health certificate'],
    }),
  });

  expect(screen.getByText('Missing: Health certificate')).toBeOnTheScreen();
});

test('keeps the travellers visible when the readiness request fails', async () => {
  await renderManifest({ [READINESS_ROUTE]: dropRequest });

  expect(screen.getByText("We couldn't check who is ready.")).toBeOnTheScreen();
  expect(screen.getByText('Aarav Sharma + 1')).toBeOnTheScreen();
});

test('moves all bookings to the earliest status that one is ready for', async () => {
  const { api } = await renderManifest();
  await pressControl('Change stage for all');

  await pressControl('Confirm 1 booking');

  expect(api.listRequests(STATUS_ROUTE)[0].body).toEqual({
    status: 'confirmed',
  });
});

test('lists a skipped booking with its reason', async () => {
  await renderManifest();
  await pressControl('Change stage for all');

  await pressControl('Confirm 1 booking');

  expect(await screen.findByText('Sana Qureshi · PM-9T2W6B')).toBeOnTheScreen();
  expect(screen.getByText('The advance is not paid')).toBeOnTheScreen();
});

test("opens the departure's voucher editor", async () => {
  await renderManifest({
    'GET /staff/departures/departure-1/voucher': stallRequest,
  });

  await pressControl(/Edit the trip pass/);

  expect(screen.getByText("Departure's trip pass")).toBeOnTheScreen();
});

test('opens the departure editor', async () => {
  const { api } = await renderManifest({
    'GET /staff/packages/package-1': stallRequest,
    'GET /staff/departures/departure-1': stallRequest,
  });

  await pressControl(/Edit the departure/);

  expect(api.listRequests('GET /staff/departures/departure-1')).toHaveLength(1);
});

test('lists one traveller on each line', async () => {
  await renderManifest();

  expect(screen.getByText(/Meera Sharma/)).toHaveProp(
    'children',
    'Aarav Sharma (34)\nMeera Sharma (31)',
  );
});

test.each([
  ['on_trip', 'Start 1 trip'],
  ['completed', 'Complete 1 trip'],
])('labels the change to %s as "%s"', async (nextStage, expectedLabel) => {
  await renderManifest({
    'GET /staff/departures/departure-1/manifest': buildManifest({
      bookings: [buildBooking({ nextStage })],
    }),
  });

  await pressControl('Change stage for all');

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('selects only the status that the bookings are ready for', async () => {
  await renderManifest();

  await pressControl('Change stage for all');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
    /Confirmed/,
  );
});

test('marks a departure that is off sale, in place of its free seats', async () => {
  await renderManifest({
    'GET /staff/departures/departure-1/manifest': buildManifest({
      departure: buildScheduledDeparture({ isOperating: false }),
    }),
  });

  expect(screen.getByText('Off sale')).toBeOnTheScreen();
  expect(screen.queryByText(/seats left/)).not.toBeOnTheScreen();
});
