import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Image } from 'expo-image';
import {
  buildBooking,
  buildHold,
  buildPage,
  buildTravelPackage,
} from '../support/builders';
import { buildPackagePage } from '../support/catalogueBuilders';
import {
  dropRequest,
  sendInvalidResponse,
  stallRequest,
} from '../support/fakeApi';
import {
  advanceTime,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';

const DOWNLOAD_DURATION_MS = 10_000;
const PACKAGE_ROUTE = 'GET /packages/package-1';
const trackerRoute = { name: 'Tracker', params: { bookingId: 'booking-1' } };
const tab = { name: 'Profile' };

/** Opens a tab that shows none of the offline set, and lets the download finish. */
async function launchOnline(routes = {}) {
  const app = await renderApp({
    tab,
    routes: {
      'GET /categories': buildPage([
        {
          category: 'honeymoon',
          packageCount: 1,
          isBookable: true,
          fromPricePaise: 9_999_00,
        },
      ]),
      'GET /packages': buildPackagePage([buildTravelPackage()]),
      'GET /packages/{id}': buildTravelPackage(),
      'GET /bookings': buildPage([buildBooking()]),
      ...routes,
    },
  });
  await advanceTime(DOWNLOAD_DURATION_MS);
  return app;
}

function restartOffline(navigation) {
  globalThis.fetch = dropRequest;
  return restartApp({ tab, ...navigation });
}

describe('a later launch', () => {
  test('draws Home before any response', async () => {
    await launchOnline();
    globalThis.fetch = stallRequest;

    await restartApp();

    expect(screen.getByText('from ₹9,999')).toBeOnTheScreen();
  });

  test('shows a package that was never opened', async () => {
    await launchOnline();

    await restartOffline({
      route: { name: 'Package', params: { packageId: 'package-1' } },
    });

    expect(screen.getByText('Four unhurried days for two.')).toBeOnTheScreen();
  });

  test('opens the tracker from the saved list', async () => {
    await launchOnline();

    await restartOffline({ route: trackerRoute });

    expect(screen.getByLabelText('Paid: ₹5,200')).toBeOnTheScreen();
  });

  test("prefers the list's booking to an older one from the tracker", async () => {
    const { api, socket } = await renderApp({
      tab,
      route: trackerRoute,
      routes: { 'GET /bookings/booking-1': buildHold() },
    });
    await pressControl('Back');
    await advanceTime(1_000);
    api.setRoutes({ 'GET /bookings': buildPage([buildBooking()]) });
    await socket.openConnection();
    await advanceTime(0);

    await restartOffline({ route: trackerRoute });

    expect(screen.getByLabelText('Paid: ₹5,200')).toBeOnTheScreen();
  });

  test('lists the bookings of a later page', async () => {
    const pagesByCursor = {
      undefined: buildPage([buildBooking()], { nextCursor: 'page-2' }),
      'page-2': buildPage([
        buildBooking({ id: 'booking-2', packageTitle: 'Sacred Srinagar' }),
      ]),
    };
    await launchOnline({
      'GET /bookings': ({ query }) => pagesByCursor[query.cursor],
    });

    await restartOffline({ tab: { name: 'Trips' } });

    expect(await screen.findByText('Sacred Srinagar')).toBeOnTheScreen();
  });

  test('keeps the session and the bookings when a proxy answers 502', async () => {
    await launchOnline();
    globalThis.fetch = async () => new Response('Bad Gateway', { status: 502 });

    await restartApp({ tab: { name: 'Trips' } });

    expect(screen.getByText('Dal Lake Romance')).toBeOnTheScreen();
  });

  test('recovers from a saved response that crashes its screen', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const { socket } = await launchOnline({
      'GET /bookings': sendInvalidResponse(
        buildPage([buildBooking({ startDate: null })]),
      ),
    });
    globalThis.fetch = stallRequest;
    await restartApp({ tab: { name: 'Trips' } });
    await socket.openConnection();

    await pressControl('Start again');

    expect(screen.getByText('My bookings')).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});

describe('the download', () => {
  test("waits for the open screen's requests", async () => {
    const { api } = await launchOnline({ 'GET /me/rewards': stallRequest });

    expect(api.listRequests('GET /packages')).toEqual([]);
  });

  test('does not repeat a package after a live event', async () => {
    const { api, socket } = await launchOnline();
    await socket.openConnection();

    await socket.emitEvent({ type: 'cache:invalidate', tags: ['Packages'] });
    await advanceTime(DOWNLOAD_DURATION_MS);

    expect(api.listRequests(PACKAGE_ROUTE)).toHaveLength(1);
  });

  test('repeats a package on the next day', async () => {
    const { api } = await launchOnline();
    jest.setSystemTime(new Date('2027-03-02T04:30:00Z'));

    await restartApp({ tab });
    await advanceTime(DOWNLOAD_DURATION_MS);

    expect(api.listRequests(PACKAGE_ROUTE)).toHaveLength(2);
  });

  test('reads 20 packages and their review summaries in one request', async () => {
    const packages = range(20).map((index) =>
      buildTravelPackage({ id: `package-${index}` }),
    );

    const { api } = await launchOnline({
      'GET /packages': buildPackagePage(packages),
    });

    expect(api.listBatches().at(-1)).toHaveLength(40);
  });

  test('stops at the fifth page of the catalogue', async () => {
    const { api } = await launchOnline({
      'GET /packages': ({ query: { cursor = '1' } }) =>
        buildPackagePage([buildTravelPackage({ id: `package-${cursor}` })], {
          nextCursor: String(Number(cursor) + 1),
        }),
    });

    expect(api.listRequests('GET /packages/package-5')).toHaveLength(1);
    expect(api.listRequests('GET /packages/package-6')).toHaveLength(0);
  });

  test("stores a package's thumbnail on disk", async () => {
    const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
    const cover = {
      id: 'image-1',
      cardUrl: 'card.webp',
      thumbUrl: 'thumb.webp',
      fullUrl: 'full.webp',
    };

    await launchOnline({
      'GET /packages': buildPackagePage([buildTravelPackage({ cover })]),
    });

    expect(prefetch.mock.calls).toEqual([['thumb.webp', 'disk']]);
  });
});
