import { screen } from '@testing-library/react-native';
import { buildBooking } from '../support/builders';
import { buildOwnReview } from '../support/communityBuilders';
import { dropRequest, rejectRequest } from '../support/fakeApi';
import {
  buildEditableDeparture,
  buildPlainDeparture,
} from '../support/operationsBuilders';
import { enterText, pressControl, renderApp } from '../support/renderApp';
import {
  pickDate,
  renderCatalogue,
  setSwitch,
} from '../support/staffCatalogue';

const CREATE_ROUTE = 'POST /staff/departures';
const WEEKLY_ROUTE = 'POST /staff/departures/weekly';
const EDIT_ROUTE = 'PATCH /staff/departures/departure-1';

const rejectReusedKey = rejectRequest(409, {
  code: 'idempotency_key_reused',
  message: 'Your earlier attempt was saved, with other details.',
});

/** A server that has stored the attempt with 12 seats. */
function repeatStoredResponse(response: object) {
  return ({ body }) => (body.seatsTotal === 12 ? response : rejectReusedKey());
}

async function renderDepartureForm() {
  const app = await renderCatalogue({
    route: { name: 'DepartureEditor', params: { packageId: 'package-1' } },
    routes: {
      [CREATE_ROUTE]: dropRequest,
      [WEEKLY_ROUTE]: dropRequest,
      [EDIT_ROUTE]: buildEditableDeparture(),
    },
  });
  await pickDate('Start date', '2027-04-10');
  await enterText('Seats', '12');
  return app;
}

test('says that an unanswered request can have been saved', async () => {
  await renderDepartureForm();

  await pressControl('Open for booking');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /it won't be saved twice/,
  );
});

test('sends one key with every attempt, also after an edit', async () => {
  const { api } = await renderDepartureForm();
  await pressControl('Open for booking');
  await enterText('Seats', '16');

  await pressControl('Open for booking');

  const [firstKey, secondKey] = api
    .listRequests(CREATE_ROUTE)
    .map(({ headers }) => headers['idempotency-key']);
  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

test('applies an edit to the record that an unanswered request created', async () => {
  const { api } = await renderDepartureForm();
  await pressControl('Open for booking');
  api.setRoutes({
    [CREATE_ROUTE]: repeatStoredResponse(buildPlainDeparture()),
  });
  await enterText('Seats', '16');

  await pressControl('Open for booking');

  expect(api.listRequests(EDIT_ROUTE)).toMatchObject([
    { body: { seatsTotal: 16 } },
  ]);
  expect(screen.getByText('Departure added')).toBeOnTheScreen();
});

test('says that an unanswered weekly series exists without the later edit', async () => {
  const { api } = await renderDepartureForm();
  await setSwitch('Repeat weekly', true);
  await pickDate('Repeat until', '2027-05-07');
  await pressControl('Open for booking');
  api.setRoutes({
    [WEEKLY_ROUTE]: repeatStoredResponse({
      departures: [buildPlainDeparture()],
      skippedDates: [],
    }),
  });
  await enterText('Seats', '16');

  await pressControl('Open for booking');

  expect(screen.getByText(/had already added the dates/)).toBeOnTheScreen();
});

test('treats a departure that is already gone as deleted', async () => {
  await renderCatalogue({
    route: {
      name: 'DepartureEditor',
      params: { packageId: 'package-1', departureId: 'departure-1' },
    },
    routes: {
      'GET /staff/departures/departure-1': buildEditableDeparture(),
      'DELETE /staff/departures/departure-1': rejectRequest(404, {
        code: 'not_found',
        message: "We couldn't find that departure.",
      }),
    },
  });
  await pressControl('Delete departure');

  await pressControl('Yes, delete departure');

  expect(screen.getByText('Departure deleted')).toBeOnTheScreen();
});

test('shows a review whose response was lost as posted', async () => {
  const { api } = await renderApp({
    route: { name: 'ReviewEditor', params: { bookingId: 'booking-1' } },
    routes: {
      'GET /bookings/booking-1': buildBooking({ status: 'completed' }),
      'GET /bookings/booking-1/review': { canReview: true, review: null },
      'POST /bookings/booking-1/review': dropRequest,
    },
  });
  await pressControl('4 stars', 'radio');
  await enterText('Your review', 'A lovely four days.');
  api.setRoutes({
    'GET /bookings/booking-1/review': {
      canReview: false,
      review: buildOwnReview(),
    },
  });

  await pressControl('Post review');

  expect(screen.getByText('Your review is posted')).toBeOnTheScreen();
});
