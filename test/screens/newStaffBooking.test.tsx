import { screen } from '@testing-library/react-native';
import {
  buildHold,
  buildPage,
  buildQuote,
  buildStaffUser,
} from '../support/builders';
import { buildPackageSummary } from '../support/catalogueBuilders';
import { dropRequest, rejectRequest, stallRequest } from '../support/fakeApi';
import {
  buildManifest,
  buildScheduledDeparture,
} from '../support/operationsBuilders';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { renderCatalogue } from '../support/staffCatalogue';

const CREATE_ROUTE = 'POST /staff/bookings';

function renderNewStaffBooking(routes = {}) {
  return renderApp({
    user: buildStaffUser(),
    route: { name: 'NewStaffBooking', params: { departureId: 'departure-1' } },
    routes: {
      'GET /staff/departures/departure-1/manifest': buildManifest(),
      'GET /staff/quotes': buildQuote(),
      [CREATE_ROUTE]: buildHold(),
      'GET /bookings/booking-1': buildHold(),
      ...routes,
    },
  });
}

async function submitParty() {
  await enterText('Lead traveller', 'Imran Wani');
  await enterText('Mobile number', '98765 43219');
  await enterText('Traveller 2', 'Asma Wani');
  await pressControl('Continue');
  await advanceTime(0);
}

test('keeps the idempotency key when a name is edited before a retry', async () => {
  const { api } = await renderNewStaffBooking({ [CREATE_ROUTE]: dropRequest });
  await submitParty();
  await pressControl('Book 2 seats');
  await pressControl('Back');
  await enterText('Traveller 2', 'Asmaa Wani');
  await pressControl('Continue');

  await pressControl('Book 2 seats');

  const [first, second] = api.listRequests(CREATE_ROUTE);
  expect(second.headers['idempotency-key']).toBe(
    first.headers['idempotency-key'],
  );
});

test('holds the seats until 6 pm tomorrow, India time, at the quoted total', async () => {
  const { api } = await renderNewStaffBooking();
  await submitParty();

  await pressControl('Book 2 seats');

  expect(api.listRequests(CREATE_ROUTE)[0].body).toEqual({
    departureId: 'departure-1',
    travellers: 2,
    travellerNames: ['Imran Wani', 'Asma Wani'],
    leadPhone: '98765 43219',
    holdExpiresAt: '2027-03-02T12:30:00.000Z',
    expectedTotalPaise: 25_998_00,
  });
});

test('rejects an agreed total that is not an amount', async () => {
  await renderNewStaffBooking();
  await submitParty();
  await enterText('Agreed total (optional)', '24x');

  await pressControl('Book 2 seats');

  expect(
    screen.getByText('Enter an amount in rupees, such as 20,000.'),
  ).toBeOnTheScreen();
});

test('returns to the last step while the agreed total is invalid', async () => {
  await renderNewStaffBooking();
  await submitParty();
  await enterText('Agreed total (optional)', '24x');
  await pressControl('Back');

  await pressControl('Continue');

  expect(screen.getByText('Price and hold')).toBeOnTheScreen();
});

test("returns to the travellers for the server's error at a name", async () => {
  await renderNewStaffBooking({
    [CREATE_ROUTE]: rejectRequest(400, {
      code: 'invalid_input',
      message: 'Check the form.',
      fieldErrors: { 'travellerNames.1': 'Use letters.' },
    }),
  });
  await submitParty();

  await pressControl('Book 2 seats');

  expect(screen.getByText('Use letters.')).toBeOnTheScreen();
});

test('rejects a party larger than the free seats', async () => {
  await renderNewStaffBooking({
    'GET /staff/departures/departure-1/manifest': buildManifest({
      departure: buildScheduledDeparture({ seatsLeft: 1 }),
    }),
  });

  expect(screen.getByText('Only 1 seats left')).toBeOnTheScreen();
});

test('keeps the step header while the departure loads', async () => {
  await renderNewStaffBooking({
    'GET /staff/departures/departure-1/manifest': stallRequest,
  });

  expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
});

test('asks before it discards typed names', async () => {
  await renderNewStaffBooking();
  await enterText('Lead traveller', 'Imran Wani');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('choosing the package', () => {
  function renderPackageStep(listPackages) {
    return renderCatalogue({
      route: { name: 'NewStaffBooking' },
      routes: {
        'GET /staff/packages': listPackages,
        'GET /staff/schedule': buildPage([]),
      },
    });
  }
  const pageWithoutDates = buildPage([
    buildPackageSummary({ nextDepartureDate: null }),
  ]);

  test('marks a package without open dates', async () => {
    await renderPackageStep(pageWithoutDates);

    expect(screen.getByText('No open dates')).toBeOnTheScreen();
  });

  test('opens the departure editor for a package without dates', async () => {
    await renderPackageStep(pageWithoutDates);
    await pressControl(/Dal Lake Romance/);

    await pressControl('Add a departure');

    expect(
      screen.getByRole('button', { name: 'Open for booking' }),
    ).toBeOnTheScreen();
  });

  test('clears a search that matches nothing', async () => {
    await renderPackageStep(({ query }) =>
      query.search ? buildPage([]) : pageWithoutDates,
    );
    await enterText('Search packages', 'Goa');
    await advanceTime(1000);

    await pressControl('Show all packages');

    expect(screen.getByLabelText('Search packages')).toHaveDisplayValue('');
  });
});
