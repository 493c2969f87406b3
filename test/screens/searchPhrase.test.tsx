import { screen } from '@testing-library/react-native';
import {
  buildDeparture,
  buildPage,
  buildTravelPackage,
} from '../support/builders';
import {
  buildCatalogueRoutes,
  buildDestination,
  buildPackagePage,
} from '../support/catalogueBuilders';
import { dropRequest, stallRequest } from '../support/fakeApi';
import {
  advanceTime,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';

const DOWNLOAD_DURATION_MS = 10_000;

async function renderExplore(params, routes = {}) {
  const { api } = await renderApp({
    user: null,
    tab: { name: 'Explore', params },
    routes: buildCatalogueRoutes(routes),
  });
  return () => api.listRequests('GET /packages').at(-1).query;
}

describe('the filters of a phrase', () => {
  test.each(['Honeymoon', 'Up to ₹20,000', '5 days', 'December 2027'])(
    'include the chip "%s", before any response',
    async (label) => {
      await renderExplore(
        { search: 'honeymoon under 20k 4n/5d in dec' },
        { 'GET /packages': stallRequest },
      );

      expect(
        screen.getByRole('button', { name: `Remove filter: ${label}` }),
      ).toBeOnTheScreen();
    },
  );

  test("follow the server's reading once it arrives", async () => {
    await renderExplore(
      { search: 'Snow in Spring' },
      {
        'GET /packages': buildPackagePage([buildTravelPackage()], {
          phraseParts: [],
        }),
      },
    );

    expect(screen.queryByRole('button', { name: /^Remove filter/ })).toBeNull();
  });

  test("say that a party's total became a price for each", async () => {
    await renderExplore({ search: '40k for 2' });

    expect(screen.getByText('Up to ₹20,000 each')).toBeOnTheScreen();
  });

  test('leave the search field with their chip', async () => {
    await renderExplore({ search: 'gulmarg in march under 20k' });

    await pressControl('Remove filter: March 2027');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue(
      'gulmarg under 20k',
    );
  });

  test('give way to a category that is pressed', async () => {
    const getLastQuery = await renderExplore({ search: 'gulmarg honeymoon' });

    await pressControl('Solo', 'radio');

    expect(getLastQuery()).toEqual({ search: 'gulmarg', category: 'solo' });
  });

  test('give way to an order that is chosen', async () => {
    const getLastQuery = await renderExplore({ search: 'cheap gulmarg' });
    await pressControl('Sort: Lowest price');

    await pressControl('Recommended', 'radio');

    expect(getLastQuery()).toEqual({ search: 'gulmarg' });
  });

  test('move into the filter sheet', async () => {
    const getLastQuery = await renderExplore({ search: 'gulmarg under 20k' });
    await pressControl('Filters');
    await pressControl('4–6 days', 'radio');

    await pressControl(/^Show/);

    expect(getLastQuery()).toEqual({
      search: 'gulmarg',
      maxPricePaise: '2000000',
      minDays: '4',
      maxDays: '6',
    });
  });

  test("reach the package's screen as its first date", async () => {
    await renderExplore(
      { search: 'in december' },
      {
        'GET /packages/package-1': buildTravelPackage({
          departures: [
            buildDeparture(),
            buildDeparture({ id: 'departure-2', startDate: '2027-12-25' }),
          ],
        }),
      },
    );

    await pressControl(/^Dal Lake Romance/);

    expect(await screen.findByRole('radio', { name: /25 Dec/ })).toBeChecked();
  });
});

test("a sheet filter's chip removes only that filter", async () => {
  const getLastQuery = await renderExplore({ maxDays: 5, dealOnly: true });

  await pressControl('Remove filter: Flash deals');

  expect(getLastQuery()).toEqual({ maxDays: '5' });
});

describe('when nothing matches', () => {
  const wordPart = { kind: 'word', spans: [{ start: 0, end: 3 }], filters: {} };
  const routes = {
    'GET /packages': buildPackagePage([], {
      suggestions: [{ parts: [wordPart], packageCount: 4 }],
    }),
  };

  test('the message names the part to drop', async () => {
    await renderExplore({ search: 'goa honeymoon' }, routes);

    expect(
      screen.getByText('Without “goa” there are 4 packages.'),
    ).toBeOnTheScreen();
  });

  test('a press drops that part', async () => {
    const getLastQuery = await renderExplore(
      { search: 'goa honeymoon' },
      routes,
    );

    await pressControl('Remove “goa”');

    expect(getLastQuery()).toEqual({ search: 'honeymoon' });
  });
});

describe('offline', () => {
  const snowEscape = buildTravelPackage({
    id: 'package-2',
    title: 'Snow Escape',
    days: 5,
    pricePerPersonPaise: 9_000_00,
    destinationIds: ['gulmarg'],
    nextDepartureDate: '2027-12-25',
    departures: [buildDeparture({ startDate: '2027-12-25' })],
  });

  async function searchOffline(search: string) {
    await renderExplore(
      {},
      {
        'GET /packages': ({ query }) =>
          query.cursor
            ? buildPackagePage([snowEscape])
            : buildPackagePage([buildTravelPackage()], { nextCursor: '2' }),
        'GET /packages/package-1': buildTravelPackage({
          departures: [
            buildDeparture({ startDate: '2027-07-20' }),
            buildDeparture({ startDate: '2027-09-18' }),
          ],
        }),
        'GET /packages/package-2': snowEscape,
        'GET /destinations': buildPage([buildDestination()]),
      },
    );
    await advanceTime(DOWNLOAD_DURATION_MS);
    globalThis.fetch = dropRequest;
    await restartApp({ tab: { name: 'Explore', params: { search } } });
  }

  function listTitles() {
    return screen
      .queryAllByText(/^(Dal Lake Romance|Snow Escape)$/)
      .map(({ props }) => props.children);
  }

  test.each([
    ['lake rom', ['Dal Lake Romance']],
    ['escap', ['Snow Escape']],
    ['gul murg', ['Snow Escape']],
    ['गुलमर्ग', ['Snow Escape']],
    ['honeymoon under 10k', ['Snow Escape']],
    ['in december', ['Snow Escape']],
    ['cheap trip', ['Snow Escape', 'Dal Lake Romance']],
  ])(
    '"%s" finds %j in the cached catalogue',
    async (search, expectedTitles) => {
      await searchOffline(search);

      expect(listTitles()).toEqual(expectedTitles);
    },
  );

  test("a card shows the cached departure of the phrase's month", async () => {
    await searchOffline('in september');

    expect(screen.getByText('Leaves Sat 18 Sep')).toBeOnTheScreen();
  });

  test('the part to drop is named', async () => {
    await searchOffline('goa 5 days');

    expect(
      screen.getByText('Without “goa” there is 1 package.'),
    ).toBeOnTheScreen();
  });

  test('without a cached catalogue, the search fails', async () => {
    await renderExplore({ search: 'snow' }, { 'GET /packages': dropRequest });

    expect(screen.getByText("We couldn't load this")).toBeOnTheScreen();
  });
});
