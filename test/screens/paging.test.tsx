import { screen } from '@testing-library/react-native';
import { buildBooking, buildPage } from '../support/builders';
import { delayResponse, dropRequest } from '../support/fakeApi';
import {
  advanceTime,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';

const tab = { name: 'Trips' };
const BOOKINGS_CHANGED = { type: 'cache:invalidate', tags: ['Bookings'] };
const FIRST_PAGE = buildPage([buildBooking()], { nextCursor: 'page-2' });

function buildLastPage(packageTitle = 'Sacred Srinagar') {
  return buildPage([buildBooking({ id: 'booking-2', packageTitle })]);
}

/** Each value is a function that returns the page, and the first page has the key `first`. */
function buildRoutes(handlersByCursor) {
  return {
    'GET /bookings': ({ query }) => handlersByCursor[query.cursor ?? 'first'](),
  };
}

const TWO_PAGES = { first: () => FIRST_PAGE, 'page-2': buildLastPage };

test('Trips and the offline sync share one request for the first page', async () => {
  const { api } = await renderApp({ tab });

  expect(api.listRequests('GET /bookings')).toHaveLength(1);
});

test('a refetch reads the later pages from the new cursor', async () => {
  const { api, socket } = await renderApp({
    tab,
    routes: buildRoutes(TWO_PAGES),
  });
  await screen.findByText('Sacred Srinagar');
  api.setRoutes(
    buildRoutes({
      first: () => ({ ...FIRST_PAGE, nextCursor: 'new-page-2' }),
      'new-page-2': () => buildLastPage('Gurez Trek'),
    }),
  );

  await socket.emitEvent(BOOKINGS_CHANGED);

  expect(await screen.findByText('Gurez Trek')).toBeOnTheScreen();
});

test('a page that failed loads on a retry', async () => {
  const { api } = await renderApp({
    tab,
    routes: buildRoutes({ ...TWO_PAGES, 'page-2': dropRequest }),
  });
  await screen.findByRole('button', { name: 'Try again' });
  api.setRoutes(buildRoutes(TWO_PAGES));

  await pressControl('Try again');

  expect(await screen.findByText('Sacred Srinagar')).toBeOnTheScreen();
});

test('a page that fails is read from the cache', async () => {
  const { api } = await renderApp({ tab, routes: buildRoutes(TWO_PAGES) });
  await screen.findByText('Sacred Srinagar');
  api.setRoutes(buildRoutes({ ...TWO_PAGES, 'page-2': dropRequest }));

  await restartApp({ tab });
  await advanceTime(500);

  expect(screen.getByText('Sacred Srinagar')).toBeOnTheScreen();
});

test('the end of a cached page loads the next one after the running request', async () => {
  const { api } = await renderApp({
    tab,
    routes: buildRoutes({ ...TWO_PAGES, 'page-2': dropRequest }),
  });
  api.setRoutes(
    buildRoutes({ ...TWO_PAGES, first: delayResponse(FIRST_PAGE, 1_500) }),
  );

  await restartApp({ tab });
  await advanceTime(1_600);

  expect(screen.getByText('Sacred Srinagar')).toBeOnTheScreen();
});
