import { screen } from '@testing-library/react-native';
import {
  buildDeparture,
  buildHold,
  buildPage,
  buildQuote,
  buildStaffUser,
  buildTravelPackage,
} from '../support/builders';
import { buildPackageSummary } from '../support/catalogueBuilders';
import { dropRequest, rejectRequest, stallRequest } from '../support/fakeApi';
import {
  buildManifest,
  buildScheduledDeparture,
} from '../support/operationsBuilders';
import {
  buildAnyDatePackage,
  buildCalendar,
} from '../support/rateCardBuilders';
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
      'GET /packages/package-1': buildTravelPackage(),
      'GET /staff/quotes': buildQuote(),
      [CREATE_ROUTE]: buildHold(),
      'GET /bookings/booking-1': buildHold(),
      ...routes,
    },
  });
}

async function submitParty() {
  await advanceTime(0);
  await pressControl('Continue');
  await enterText('Lead traveller', 'Imran Wani');
  await enterText('Mobile number', '98765 43219');
  await enterText('Traveller 2', 'Asma Wani');
}

test('keeps the idempotency key when a name is edited before a retry', async () => {
  const { api } = await renderNewStaffBooking({ [CREATE_ROUTE]: dropRequest });
  await submitParty();
  await pressControl('Book 2 seats');
  await enterText('Traveller 2', 'Asmaa Wani');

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

test('shows the price before it asks for a name', async () => {
  await renderNewStaffBooking();

  expect(
    await screen.findByText('₹25,998 in all, ₹5,200 now'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Lead traveller')).toBeNull();
});

test('rejects an agreed total that is not an amount', async () => {
  await renderNewStaffBooking();
  await enterText('Agreed total (optional)', '24x');
  await advanceTime(1000);

  await pressControl('Continue');

  expect(
    screen.getByText('Enter an amount in rupees, such as 20,000.'),
  ).toBeOnTheScreen();
});

test('sends an agreed advance and a balance due on arrival', async () => {
  const { api } = await renderNewStaffBooking();
  await pressControl('Agree other payment terms');
  await enterText('Advance (optional)', '2,000');
  await pressControl('On arrival', 'radio');
  await advanceTime(1000);
  await submitParty();

  await pressControl('Book 2 seats');

  expect(api.listRequests(CREATE_ROUTE)[0].body).toMatchObject({
    advancePaise: 2_000_00,
    balanceDueDate: '2027-04-10',
  });
});

test('fills pasted names in, and numbers the travellers that have none', async () => {
  const { api } = await renderNewStaffBooking();
  await pressControl('More travellers');
  await pressControl('More travellers');
  await submitParty();
  await pressControl('Paste a list of names');
  await enterText('Names, one to a line', '1. Imran Wani\n\n2. Zoya Wani');
  await pressControl('Fill in 2 names');

  await pressControl('Book 4 seats');

  expect(api.listRequests(CREATE_ROUTE)[0].body.travellerNames).toEqual([
    'Imran Wani',
    'Asma Wani',
    'Zoya Wani',
    'Traveller 4',
  ]);
});

test('books an unlisted date from the calendar', async () => {
  const { api } = await renderNewStaffBooking({
    'GET /packages/package-1': buildAnyDatePackage(),
    'GET /staff/packages/package-1/calendar': buildCalendar(),
  });
  await pressControl('Private date', 'radio');
  await pressControl(/^Sat 10 Apr 2027/, 'radio');
  await submitParty();

  await pressControl('Book 2 seats');

  expect(api.listRequests(CREATE_ROUTE)[0].body).toMatchObject({
    packageId: 'package-1',
    startDate: '2027-04-10',
  });
});

test("shows the server's error at a name", async () => {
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
    'GET /packages/package-1': buildTravelPackage({
      departures: [buildDeparture({ seatsLeft: 1 })],
    }),
  });

  expect(await screen.findByText('Only 1 seats left')).toBeOnTheScreen();
});

test('keeps the step header while the departure loads', async () => {
  await renderNewStaffBooking({
    'GET /staff/departures/departure-1/manifest': stallRequest,
  });

  expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
});

test('asks before it discards typed names', async () => {
  await renderNewStaffBooking();
  await submitParty();
  await pressControl('Back');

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
        'GET /packages/package-1': buildTravelPackage({
          nextDepartureDate: null,
          departures: [],
        }),
        'GET /staff/packages/package-1/calendar': buildCalendar(),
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
    await pressControl('Departures', 'radio');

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
