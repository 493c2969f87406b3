import { screen } from '@testing-library/react-native';
import { buildPage, buildStaffUser } from '../support/builders';
import { dropRequest, rejectRequest } from '../support/fakeApi';
import {
  enterText,
  pressControl,
  renderApp,
  setOnline,
} from '../support/renderApp';
import {
  buildStay,
  buildTransport,
  buildTripReservations,
  CHINAR_COURT,
  DRIVER,
  SCHEDULE,
} from '../support/reservationBuilders';
import { getRequestBody } from '../support/staffCatalogue';

const CREATE_ROUTE = 'POST /staff/reservations';
const EDIT_ROUTE = 'PATCH /staff/reservations/reservation-1';
const COST_ROUTE = 'PATCH /staff/reservations/reservation-1/cost';
const proposedStays = [{ hotel: CHINAR_COURT, ...SCHEDULE }];
const cost = { costPaise: null, paidPaise: 0, cancellationFeePaise: null };

function renderTrip(overrides, { routes = {}, isManager = true } = {}) {
  const trip = buildTripReservations(overrides);
  return renderApp({
    route: { name: 'Reservations', params: { bookingId: 'booking-1' } },
    user: buildStaffUser({ isManager }),
    routes: {
      'GET /staff/bookings/booking-1/reservations': trip,
      [CREATE_ROUTE]: () => Response.json(trip, { status: 201 }),
      [EDIT_ROUTE]: trip,
      [COST_ROUTE]: trip,
      ...routes,
    },
  });
}

test('one tap saves a proposed stay as requested and shares its request', async () => {
  const { api, services } = await renderTrip({ proposedStays });

  await pressControl('Request: Chinar Court');

  expect(getRequestBody(api, CREATE_ROUTE)).toEqual({
    bookingId: 'booking-1',
    tripVersion: 'version-1',
    items: [{ hotelId: CHINAR_COURT.id, ...SCHEDULE, status: 'requested' }],
  });
  expect(services.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Room request for Chinar Court'),
  );
});

const UNDONE_REQUEST = {
  status: 'to_request',
  expected: { status: 'requested' },
};

test('dismissing the share sheet leaves a proposed stay to request', async () => {
  const savedTrip = buildTripReservations({
    reservations: [buildStay({ status: 'requested' })],
  });
  const { api, services } = await renderTrip(
    { proposedStays },
    { routes: { [CREATE_ROUTE]: savedTrip } },
  );
  services.shareText.mockResolvedValue('dismissed');

  await pressControl('Request: Chinar Court');

  expect(getRequestBody(api, EDIT_ROUTE)).toEqual(UNDONE_REQUEST);
});

test.each([
  ['shared', 'to_request', ['requested']],
  ['dismissed', 'to_request', ['requested', 'to_request']],
  ['dismissed', 'confirmed', []],
])(
  'a %s duty of status %s saves the statuses %j',
  async (result, status, expectedStatuses) => {
    const { api, services } = await renderTrip({
      reservations: [buildTransport({ id: 'reservation-1', status })],
    });
    services.shareText.mockResolvedValue(result);

    await pressControl('Send duty: Imran Lone');

    expect(api.listRequests(EDIT_ROUTE).map(({ body }) => body.status)).toEqual(
      expectedStatuses,
    );
  },
);

test('a request that the server rejects is not shared', async () => {
  const rejection = rejectRequest(409, {
    code: 'trip_changed',
    message: 'This trip has just changed.',
  });
  const { services } = await renderTrip(
    { proposedStays },
    { routes: { [CREATE_ROUTE]: rejection } },
  );

  await pressControl('Request: Chinar Court');

  expect(screen.getByText('This trip has just changed.')).toBeOnTheScreen();
  expect(services.shareText).not.toHaveBeenCalled();
});

test('a request that is repeated after a lost response has the same key', async () => {
  const { api } = await renderTrip(
    { proposedStays },
    { routes: { [CREATE_ROUTE]: dropRequest } },
  );
  await pressControl('Request: Chinar Court');

  await pressControl('Request: Chinar Court');

  const [first, second] = api.listRequests(CREATE_ROUTE);
  expect(second.headers['idempotency-key']).toBe(
    first.headers['idempotency-key'],
  );
});

test('a duty can be shared offline', async () => {
  const { services } = await renderTrip({
    reservations: [buildTransport({ status: 'to_request' })],
  });
  await setOnline(false);

  await pressControl('Send duty: Imran Lone');

  expect(services.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Duty: 10–13 Apr 2027'),
  );
});

test('a trip without a driver is flagged', async () => {
  await renderTrip({ hasSavedDrivers: true });

  expect(await screen.findByText('No driver')).toBeOnTheScreen();
});

test('an operator with no saved driver gets no driver warning', async () => {
  await renderTrip({ hasSavedDrivers: false });

  await screen.findByRole('button', { name: 'Add a driver' });

  expect(screen.queryByText('No driver')).toBeNull();
});

test("a driver's other trip is named", async () => {
  const overlaps = [
    { title: 'Rohit Verma', startDate: '2027-04-12', endDate: '2027-04-15' },
  ];

  await renderTrip({ reservations: [buildTransport({ overlaps })] });

  expect(
    screen.getByText('Also driving Rohit Verma, 12–15 Apr.'),
  ).toBeOnTheScreen();
});

test("a moved stay is saved with the trip's new dates, to be requested again", async () => {
  const matchingSchedule = {
    ...SCHEDULE,
    startDate: '2027-05-10',
    endDate: '2027-05-13',
  };
  const { api } = await renderTrip({
    reservations: [buildStay({ outdatedReasons: ['moved'], matchingSchedule })],
  });
  await pressControl(/Chinar Court/);

  await pressControl('Save as checked');

  expect(getRequestBody(api, EDIT_ROUTE)).toMatchObject({
    startDate: '2027-05-10',
    endDate: '2027-05-13',
    status: 'to_request',
    reviewedVersion: 'version-1',
  });
});

test('a manager saves a cost without editing the reservation', async () => {
  const { api } = await renderTrip({ reservations: [buildStay({ cost })] });
  await pressControl(/Chinar Court/);
  await enterText('Total cost', '10,700');

  await pressControl('Save reservation');

  expect(getRequestBody(api, COST_ROUTE)).toEqual({
    costPaise: 10_700_00,
    expected: { costPaise: null },
  });
  expect(api.listRequests(EDIT_ROUTE)).toEqual([]);
});

test('a manager saves the fee of a cancelled reservation', async () => {
  const { api } = await renderTrip({
    reservations: [buildStay({ cost, status: 'cancelled' })],
  });
  await pressControl('Show 1 cancelled');
  await pressControl(/^\W*Chinar Court/);
  await enterText('Cancellation fee', '3,000');

  await pressControl('Save reservation');

  expect(getRequestBody(api, COST_ROUTE)).toEqual({
    cancellationFeePaise: 3_000_00,
    expected: { cancellationFeePaise: null },
  });
});

test('a member has no cost fields', async () => {
  await renderTrip({ reservations: [buildStay()] }, { isManager: false });

  await pressControl(/Chinar Court/);

  expect(screen.getByLabelText(/^Check-in/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Total cost')).toBeNull();
});

test('another driver replaces the reserved one', async () => {
  const transport = buildTransport({
    id: '00000000-0000-4000-8000-000000000004',
  });
  const bilal = {
    ...DRIVER,
    id: '00000000-0000-4000-8000-000000000003',
    name: 'Bilal Dar',
    vehicle: 'Grey Sedan',
    isBusy: false,
  };
  const { api } = await renderTrip(
    { reservations: [transport] },
    { routes: { 'GET /staff/drivers': buildPage([bilal]) } },
  );
  await pressControl(/^Imran Lone/);
  await pressControl('Change driver');
  await pressControl(/Bilal Dar/, 'radio');

  await pressControl('Save reservation');

  expect(getRequestBody(api, CREATE_ROUTE).items).toMatchObject([
    { driverId: bilal.id, vehicle: 'Grey Sedan', replacedId: transport.id },
  ]);
});
