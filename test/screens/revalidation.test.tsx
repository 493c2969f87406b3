import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import {
  buildBooking,
  buildPage,
  buildTravelPackage,
} from '../support/builders';
import { buildPackagePage } from '../support/catalogueBuilders';
import { delayResponse, rejectRequest } from '../support/fakeApi';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';

const ETAG = 'W/"first"';
const tab = { name: 'Trips' };
const firstPage = buildPage([buildBooking()]);
const changedPage = buildPage([
  buildBooking({ packageTitle: 'Sacred Srinagar' }),
]);

function answerConditionally({ headers }) {
  return headers['if-none-match'] === ETAG
    ? new Response(null, { status: 304 })
    : Response.json(firstPage, { headers: { ETag: ETAG } });
}

function renderTrips(handler: unknown = answerConditionally) {
  return renderApp({ tab, routes: { 'GET /bookings': handler } });
}

test('a later launch sends the ETag of the cached response', async () => {
  const { api } = await renderTrips();

  await restartApp({ tab });
  await advanceTime(10);

  expect(api.listRequests('GET /bookings').at(-1).headers).toMatchObject({
    'if-none-match': ETAG,
  });
});

test('status 304 keeps the cached response on the screen', async () => {
  await renderTrips();

  await restartApp({ tab });
  await advanceTime(10);

  expect(screen.getByText('Dal Lake Romance')).toBeOnTheScreen();
});

test('an opened socket revalidates the cached queries in one request', async () => {
  const { api, socket } = await renderTrips();

  await socket.openConnection();
  await advanceTime(10);

  expect(api.listBatches()).toEqual([
    expect.arrayContaining(['/bookings', '/vouchers', '/operator']),
  ]);
});

test('a rejected read leaves the others of its batch', async () => {
  const { api, socket } = await renderTrips();
  api.setRoutes({
    'GET /bookings': changedPage,
    'GET /weather': rejectRequest(503, {
      code: 'unavailable',
      message: 'Later.',
    }),
  });

  await socket.openConnection();

  expect(await screen.findByText('Sacred Srinagar')).toBeOnTheScreen();
});

test('an event that arrives while its query is running is not lost', async () => {
  const { api, socket } = await renderTrips(delayResponse(firstPage, 1_000));
  api.setRoutes({ 'GET /bookings': changedPage });

  await socket.emitEvent({ type: 'cache:invalidate', tags: ['Bookings'] });
  await advanceTime(1_100);

  expect(screen.getByText('Sacred Srinagar')).toBeOnTheScreen();
});

test('a card whose image fails to load shows the thumbnail', async () => {
  const cover = {
    id: 'image-1',
    cardUrl: 'card.webp',
    thumbUrl: 'thumb.webp',
    fullUrl: 'full.webp',
  };
  await renderApp({
    tab: { name: 'Explore' },
    routes: {
      'GET /packages': buildPackagePage([buildTravelPackage({ cover })]),
    },
  });

  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  expect(screen.UNSAFE_getByType(Image).props.source).toBe('thumb.webp');
});
