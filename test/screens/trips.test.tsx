import { screen } from '@testing-library/react-native';
import {
  buildBooking,
  buildHold,
  buildPage,
  buildQuote,
  buildTravelPackage,
} from '../support/builders';
import { pressControl, renderApp, setOnline } from '../support/renderApp';
import {
  buildAdvisory,
  buildVoucher,
  buildWaitlistEntry,
} from '../support/tripBuilders';

const tab = { name: 'Trips' };

test('invites a traveller without bookings to browse', async () => {
  await renderApp({ tab });

  expect(
    screen.getByRole('button', { name: 'Browse packages' }),
  ).toBeOnTheScreen();
});

test('offline, does not claim to show saved trips when there are none', async () => {
  await renderApp({ tab });

  await setOnline(false);

  expect(
    screen.getByText("You're offline. This may be out of date."),
  ).toBeOnTheScreen();
});

test('asks a guest to sign in', async () => {
  await renderApp({ tab, user: null });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('shows the time left on an unpaid booking', async () => {
  await renderApp({
    tab,
    routes: { 'GET /bookings': buildPage([buildHold()]) },
  });

  expect(screen.getByText('Seats held for 10:00')).toBeOnTheScreen();
});

test('lists upcoming trips by start date', async () => {
  const bookings = buildPage([
    buildBooking({
      id: 'booking-2',
      packageTitle: 'Trip in June',
      startDate: '2027-06-01',
      endDate: '2027-06-04',
    }),
    buildBooking({ packageTitle: 'Trip in April' }),
  ]);

  await renderApp({ tab, routes: { 'GET /bookings': bookings } });

  expect(
    screen.getAllByText(/^Trip in/).map((title) => title.props.children),
  ).toEqual(['Trip in April', 'Trip in June']);
});

test('loads the next page at the end of the list', async () => {
  const pagesByCursor = {
    undefined: buildPage([buildBooking()], { nextCursor: 'page-2' }),
    'page-2': buildPage([
      buildBooking({ id: 'booking-2', packageTitle: 'Sacred Srinagar' }),
    ]),
  };
  await renderApp({
    tab,
    routes: { 'GET /bookings': ({ query }) => pagesByCursor[query.cursor] },
  });

  expect(await screen.findByText('Sacred Srinagar')).toBeOnTheScreen();
});

test('marks a booking that a closure affects', async () => {
  const advisories = [buildAdvisory({ isClosure: true })];

  await renderApp({
    tab,
    routes: {
      'GET /bookings': buildPage([buildBooking()]),
      'GET /vouchers': buildPage([buildVoucher({ advisories })]),
    },
  });

  expect(screen.getByText('Gurez Valley is closed')).toBeOnTheScreen();
});

test("opens the next trip's pass from the header", async () => {
  await renderApp({
    tab,
    routes: { 'GET /vouchers': buildPage([buildVoucher()]) },
  });

  await pressControl('Pass for your next trip');

  expect(screen.getByText('Driver Bilal')).toBeOnTheScreen();
});

describe('waitlist', () => {
  const LEAVE_ROUTE = 'DELETE /waitlist/departure-1';

  function renderWaitlistEntry(overrides = {}) {
    return renderApp({
      tab,
      routes: {
        'GET /quotes': buildQuote(),
        'GET /waitlist': buildPage([buildWaitlistEntry(overrides)]),
        'GET /packages/package-1': buildTravelPackage(),
        [LEAVE_ROUTE]: null,
      },
    });
  }

  test.each([
    [{}, 'Waiting for seats'],
    [{ isBookable: true }, 'Seats are open'],
    [{ isOnSale: false }, 'Not on sale now'],
    [{ notifiedAt: '2027-03-01T04:00:00Z' }, 'Seats were taken'],
  ])('labels an entry with %j as "%s"', async (overrides, expectedLabel) => {
    await renderWaitlistEntry(overrides);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test("opens the booking form with the entry's party size", async () => {
    await renderWaitlistEntry({ isBookable: true, travellers: 3 });

    await pressControl('Book now');

    expect(await screen.findByLabelText('Travellers: 3')).toBeOnTheScreen();
  });

  test('removes an entry', async () => {
    const { api } = await renderWaitlistEntry();

    await pressControl('Remove Dal Lake Romance from the waitlist');

    expect(api.listRequests(LEAVE_ROUTE)).toHaveLength(1);
  });
});
