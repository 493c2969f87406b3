import { screen } from '@testing-library/react-native';
import {
  buildDeparture,
  buildPage,
  buildTravelPackage,
} from '../support/builders';
import {
  buildCatalogueRoutes,
  buildPackagePage,
} from '../support/catalogueBuilders';
import { delayResponse, stallRequest } from '../support/fakeApi';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { buildWaitlistEntry } from '../support/tripBuilders';

const PACKAGE_ROUTE = 'GET /packages/package-1';
const PACKAGES_CHANGED = { type: 'cache:invalidate', tags: ['Packages'] };

/** Leaves `seatsLeft` on 10 April, which stays the next date unless overridden. */
function buildSeatsEvent(seatsLeft: number, overrides = {}) {
  const departure = {
    id: 'departure-1',
    startDate: '2027-04-10',
    seatsBooked: 10 - seatsLeft,
    seatsLeft,
  };
  return {
    type: 'seats:changed',
    packages: [
      {
        id: 'package-1',
        nextDepartureDate: '2027-04-10',
        seatsLeft,
        departures: [departure],
        ...overrides,
      },
    ],
  };
}

function renderPackage(routes = {}) {
  return renderApp({
    user: null,
    route: { name: 'Package', params: { packageId: 'package-1' } },
    routes: buildCatalogueRoutes(routes),
  });
}

function renderExplore(packageOverrides = {}) {
  return renderApp({
    user: null,
    tab: { name: 'Explore' },
    routes: buildCatalogueRoutes({
      'GET /packages': buildPackagePage([buildTravelPackage(packageOverrides)]),
    }),
  });
}

test("a guest's socket has no token", async () => {
  const { socket } = await renderPackage();

  expect(socket.listUrls()).toEqual(['wss://pamposh.test/ws']);
});

describe('an open package', () => {
  test('shows a changed price to a guest', async () => {
    const { api, socket } = await renderPackage();
    api.setRoutes({
      [PACKAGE_ROUTE]: buildTravelPackage({ pricePerPersonPaise: 20_000_00 }),
    });

    await socket.emitEvent(PACKAGES_CHANGED);

    expect(await screen.findByText('₹20,000')).toBeOnTheScreen();
  });

  test('shows new seat counts without a request', async () => {
    const { api, socket } = await renderPackage();

    await socket.emitEvent(buildSeatsEvent(3));

    expect(await screen.findByText('3 seats left')).toBeOnTheScreen();
    expect(api.listRequests(PACKAGE_ROUTE)).toHaveLength(1);
  });

  test('keeps new seat counts when an older response arrives', async () => {
    const { socket } = await renderPackage({
      [PACKAGE_ROUTE]: delayResponse(buildTravelPackage(), 1_500),
    });
    await socket.emitEvent(buildSeatsEvent(3));

    await advanceTime(1_600);

    expect(screen.getByText('3 seats left')).toBeOnTheScreen();
  });

  test('keeps the selected date when it sells out', async () => {
    const departures = [
      buildDeparture(),
      buildDeparture({ id: 'departure-2', startDate: '2027-04-17' }),
    ];
    const { socket } = await renderPackage({
      [PACKAGE_ROUTE]: buildTravelPackage({ departures }),
    });

    await socket.emitEvent(buildSeatsEvent(0));

    expect(
      await screen.findByRole('radio', { name: 'Sat 10 Apr, Sold out' }),
    ).toBeChecked();
  });

  test('refetches twice for a burst of ten invalidations', async () => {
    const { api, socket } = await renderPackage();

    for (let count = 0; count < 10; count += 1) {
      await socket.emitEvent(PACKAGES_CHANGED);
      await advanceTime(100);
    }
    await advanceTime(1_100);

    // The first request loaded the screen.
    expect(api.listRequests(PACKAGE_ROUTE)).toHaveLength(3);
  });
});

test('the booking form announces a price that differs from the one at Book', async () => {
  const { api, socket } = await renderApp({
    route: { name: 'Package', params: { packageId: 'package-1' } },
    routes: buildCatalogueRoutes({ 'GET /quotes': stallRequest }),
  });
  await pressControl('Book');
  api.setRoutes({
    [PACKAGE_ROUTE]: buildTravelPackage({ pricePerPersonPaise: 20_000_00 }),
  });

  await socket.emitEvent(PACKAGES_CHANGED);

  expect(
    await screen.findByText(
      'The price has changed from ₹12,999 to ₹20,000 per person.',
    ),
  ).toBeOnTheScreen();
});

describe('a card', () => {
  test('follows the seats of its date', async () => {
    const { socket } = await renderExplore();

    await socket.emitEvent(buildSeatsEvent(3));

    expect(await screen.findByText('3 seats left')).toBeOnTheScreen();
  });

  test('moves to the next date when its own sells out', async () => {
    const { socket } = await renderExplore();

    await socket.emitEvent(
      buildSeatsEvent(0, { nextDepartureDate: '2027-04-17' }),
    );

    expect(await screen.findByText('Leaves Sat 17 Apr')).toBeOnTheScreen();
  });

  test('does not move to a date before the searched ones', async () => {
    const { socket } = await renderExplore();

    await socket.emitEvent(
      buildSeatsEvent(0, { nextDepartureDate: '2027-03-20' }),
    );

    expect(await screen.findByText('Sold out')).toBeOnTheScreen();
    expect(screen.getByText('Leaves Sat 10 Apr')).toBeOnTheScreen();
  });

  test('without open dates shows a date whose seats are released', async () => {
    const { socket } = await renderExplore({
      nextDepartureDate: null,
      seatsLeft: 0,
    });

    await socket.emitEvent(buildSeatsEvent(2));

    expect(await screen.findByText('Leaves Sat 10 Apr')).toBeOnTheScreen();
  });
});

test('a waitlist entry says when its seats were taken', async () => {
  const entry = buildWaitlistEntry({
    isBookable: true,
    notifiedAt: '2027-03-01T04:00:00Z',
  });
  const { socket } = await renderApp({
    tab: { name: 'Trips' },
    routes: { 'GET /waitlist': buildPage([entry]) },
  });

  await socket.emitEvent(buildSeatsEvent(0));

  expect(await screen.findByText('Seats were taken')).toBeOnTheScreen();
});
