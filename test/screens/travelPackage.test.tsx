import { screen } from '@testing-library/react-native';
import {
  buildDeparture,
  buildQuote,
  buildTravelPackage,
} from '../support/builders';
import {
  buildCatalogueRoutes,
  buildDealPackage,
} from '../support/catalogueBuilders';
import { dropRequest, rejectRequest, stallRequest } from '../support/fakeApi';
import {
  advanceTime,
  pressControl,
  renderApp,
  setOnline,
} from '../support/renderApp';

const DEPARTURES = [
  buildDeparture({ seatsLeft: 0 }),
  buildDeparture({ id: 'departure-2', startDate: '2027-04-17' }),
  buildDeparture({ id: 'departure-3', startDate: '2027-04-24' }),
  buildDeparture({ id: 'departure-4', startDate: '2027-05-01' }),
];

function renderPackage(response, { params = {}, ...options } = {}) {
  return renderApp({
    route: { name: 'Package', params: { packageId: 'package-1', ...params } },
    routes: buildCatalogueRoutes({
      'GET /packages/package-1': response,
      'GET /quotes': buildQuote(),
    }),
    ...options,
  });
}

test('selects the first departure with free seats', async () => {
  await renderPackage(buildTravelPackage({ departures: DEPARTURES }));

  expect(
    screen.getByRole('radio', { name: 'Sat 17 Apr, 10 seats left' }),
  ).toBeChecked();
});

test('selects a departure within the searched dates', async () => {
  await renderPackage(buildTravelPackage({ departures: DEPARTURES }), {
    params: { minStartDate: '2027-04-25' },
  });

  expect(
    screen.getByRole('radio', { name: 'Sat 1 May, 10 seats left' }),
  ).toBeChecked();
});

test('selects the first departure with seats for the party', async () => {
  const departures = [buildDeparture({ seatsLeft: 3 }), ...DEPARTURES.slice(1)];

  await renderPackage(buildTravelPackage({ departures }), {
    params: { travellerCount: 4 },
  });

  expect(screen.getByRole('radio', { name: /^Sat 17 Apr/ })).toBeChecked();
});

test('says when the chosen date is no longer on sale', async () => {
  await renderPackage(buildTravelPackage(), {
    params: { departureId: 'departure-9' },
  });

  expect(screen.getByText(/no longer on sale/)).toBeOnTheScreen();
});

test("books the date chosen from all dates, for the budget's travellers", async () => {
  const { api } = await renderPackage(
    buildTravelPackage({ departures: DEPARTURES }),
    { params: { travellerCount: 3 } },
  );
  await pressControl(/^All dates/);
  await pressControl(/Sat 1 May 2027/, 'radio');

  await pressControl('Book');

  expect(api.listRequests('GET /quotes').at(-1).query).toEqual({
    departureId: 'departure-4',
    travellers: '3',
  });
});

test('keeps Book enabled on a sold-out date, for its waitlist', async () => {
  await renderPackage(
    buildTravelPackage({ departures: [buildDeparture({ seatsLeft: 0 })] }),
  );

  expect(screen.getByRole('button', { name: 'Book' })).toBeEnabled();
  expect(screen.getByText(/join its waitlist/)).toBeOnTheScreen();
});

test('offers a chat in place of Book when no date is on sale', async () => {
  await renderPackage(buildTravelPackage({ departures: [] }));

  expect(screen.getByRole('button', { name: 'Ask us' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Book' })).not.toBeOnTheScreen();
});

test('disables Book while offline', async () => {
  await renderPackage(buildTravelPackage());

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
});

test('expands a long itinerary', async () => {
  const itinerary = [1, 2, 3, 4].map((day) => ({
    day,
    title: '',
    text: 'Sightseeing.',
    picture: null,
  }));
  await renderPackage(buildTravelPackage({ itinerary }));

  await pressControl('Show all 4 days');

  expect(screen.getByText('Day 4')).toBeOnTheScreen();
});

test('labels inclusions and exclusions for screen readers', async () => {
  await renderPackage(buildTravelPackage());

  expect(screen.getByLabelText('Included: Houseboat')).toBeOnTheScreen();
  expect(screen.getByLabelText('Not included: Flights')).toBeOnTheScreen();
});

test.each([
  [{ minAge: 13, maxAge: 70 }, 'For ages 13 to 70'],
  [{ minAge: 18 }, 'For ages 18 and over'],
  [{ maxAge: 60 }, 'For ages up to 60'],
  [{ highestAltitudeMetres: 3888 }, '3,888 m'],
  [{ days: 1 }, 'Day trip'],
  [
    { refundPolicy: [{ minDaysBefore: 15, feePct: 20 }] },
    'At least 15 days before',
  ],
])('describes %j as "%s"', async (overrides, expectedText) => {
  await renderPackage(buildTravelPackage(overrides));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("shares the package's public link", async () => {
  const { services } = await renderPackage(buildTravelPackage());

  await pressControl('Share Dal Lake Romance');

  expect(services.shareText).toHaveBeenCalledWith(
    'Dal Lake Romance: 4 days in Kashmir. https://pamposh.test/trips/package-1',
  );
});

describe("at a deal's end, for a guest", () => {
  const dealPackage = buildDealPackage({
    departures: [buildDeparture({ advancePerPersonPaise: 3_400_00 })],
  });

  test('shows the list price and hides the discounted advance', async () => {
    await renderPackage(dealPackage, { user: null });

    await advanceTime(60_000);

    expect(screen.getByText(/₹/)).toHaveTextContent('₹20,000');
  });

  test('refetches the advance', async () => {
    const { api } = await renderPackage(dealPackage, { user: null });
    api.setRoutes({
      'GET /packages/package-1': buildDealPackage({
        deal: null,
        departures: [buildDeparture({ advancePerPersonPaise: 4_000_00 })],
      }),
    });

    await advanceTime(60_000);
    await advanceTime(2_000);

    expect(await screen.findByText('Reserve with ₹4,000')).toBeOnTheScreen();
  });
});

test('shows a skeleton while loading', async () => {
  await renderPackage(stallRequest);

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('offers a retry when the package fails to load', async () => {
  await renderPackage(dropRequest);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('replaces a package that is withdrawn while it is open', async () => {
  const { api, socket } = await renderPackage(buildTravelPackage());
  api.setRoutes({
    'GET /packages/package-1': rejectRequest(404, {
      code: 'not_found',
      message: "We couldn't find that trip.",
    }),
  });

  await socket.openConnection();

  expect(await screen.findByText('No longer here')).toBeOnTheScreen();
});
