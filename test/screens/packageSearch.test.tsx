import { screen } from '@testing-library/react-native';
import { buildTravelPackage } from '../support/builders';
import {
  buildCatalogueRoutes,
  buildDealPackage,
  buildPackagePage,
  EMPTY_CATALOGUE_ROUTES,
} from '../support/catalogueBuilders';
import { dropRequest, stallRequest } from '../support/fakeApi';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
} from '../support/renderApp';

const DEBOUNCE_MS = 400;

async function renderTab(name: string, routes = {}, params = {}) {
  const { api } = await renderApp({
    user: null,
    tab: { name, params },
    routes: buildCatalogueRoutes(routes),
  });
  return {
    api,
    getLastQuery: () => api.listRequests('GET /packages').at(-1).query,
  };
}

async function enterDebouncedText(label: string, text: string) {
  await enterText(label, text);
  await advanceTime(DEBOUNCE_MS);
  await advanceTime(0);
}

describe.each(['Explore', 'Budget'])('the %s tab', (tabName) => {
  test('shows a skeleton while loading', async () => {
    await renderTab(tabName, { 'GET /packages': stallRequest });

    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  test('loads the packages on retry', async () => {
    const { api } = await renderTab(tabName, { 'GET /packages': dropRequest });
    api.setRoutes(buildCatalogueRoutes());

    await pressControl('Try again');

    expect(await screen.findByText('Dal Lake Romance')).toBeOnTheScreen();
  });

  test('says that trips are coming when the catalogue is empty', async () => {
    await renderTab(tabName, EMPTY_CATALOGUE_ROUTES);

    expect(await screen.findByText('Trips are on their way')).toBeOnTheScreen();
  });
});

describe('Explore', () => {
  test('searches for the trimmed text once typing pauses', async () => {
    const { getLastQuery } = await renderTab('Explore');

    await enterDebouncedText('Search places or trips', 'gulmurg ');

    expect(getLastQuery()).toEqual({ search: 'gulmurg' });
  });

  test('sorts within the selected category', async () => {
    const { getLastQuery } = await renderTab('Explore');
    await pressControl('Yatra', 'radio');
    await pressControl('Sort: Recommended');

    await pressControl('Lowest price', 'radio');

    expect(getLastQuery()).toEqual({ category: 'yatra', sort: 'price_asc' });
  });

  test.each([
    ['April', '2027-04-01', '2027-04-30'],
    ['Feb 2028', '2028-02-01', '2028-02-29'],
  ])(
    'the month shortcut %s searches from %s to %s',
    async (label, minStartDate, maxStartDate) => {
      const { getLastQuery } = await renderTab('Explore');
      await pressControl('Filters');
      await pressControl(label, 'radio');

      await pressControl(/^Show/);

      expect(getLastQuery()).toEqual({ minStartDate, maxStartDate });
    },
  );

  test('applies the price, duration and date filters', async () => {
    const { getLastQuery } = await renderTab('Explore');
    await pressControl('Filters');
    await enterText('Highest price', '₹ 15,000');
    await pressControl('4–6 days', 'radio');
    await pressControl('Earliest start: Any date');
    await enterText('Earliest start picker', '2027-04-01');

    await pressControl(/^Show/);

    expect(getLastQuery()).toEqual({
      maxPricePaise: '1500000',
      minDays: '4',
      maxDays: '6',
      minStartDate: '2027-04-01',
    });
    expect(screen.getByText('Up to ₹15,000')).toBeOnTheScreen();
  });

  test('counts the matches before the filters are applied', async () => {
    const { api } = await renderTab('Explore');
    await pressControl('Filters');
    api.setRoutes({ 'GET /packages': buildPackagePage([], { totalCount: 6 }) });

    await pressControl('Up to ₹10k', 'radio');

    expect(await screen.findByText('Show 6 packages')).toBeOnTheScreen();
  });

  test.each([
    ['Highest price', '5000', "The highest price can't be below the lowest."],
    ['Highest price', 'cheap', 'Enter an amount in rupees, such as 20,000.'],
    ['Most days', '3', "The longest trip can't be shorter than the shortest."],
    ['Most days', '0', 'Enter a number of days from 1 to 365.'],
  ])('reports %s "%s" at its field', async (label, text, expectedMessage) => {
    await renderTab('Explore', {}, { minPricePaise: 10_000_00, minDays: 4 });
    await pressControl('Filters');
    await enterText(label, text);

    await pressControl(/^Show/);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('clears every filter when no packages match', async () => {
    const { getLastQuery } = await renderTab(
      'Explore',
      { 'GET /packages': buildPackagePage([]) },
      { search: 'scuba', category: 'solo', maxDays: 2 },
    );
    await screen.findByText('No packages match');

    await pressControl('Clear filters');

    expect(getLastQuery()).toEqual({});
    expect(screen.getByLabelText('Search places or trips')).toHaveDisplayValue(
      '',
    );
  });

  test('loads the next page at the end of the list', async () => {
    await renderTab('Explore', {
      'GET /packages': ({ query }) =>
        query.cursor
          ? buildPackagePage([buildDealPackage()])
          : buildPackagePage([buildTravelPackage()], { nextCursor: 'page-2' }),
    });

    expect(await screen.findByText('Gulmarg Snow Escape')).toBeOnTheScreen();
  });

  test("reverts a deal's price at zero, before any response", async () => {
    const { api } = await renderTab('Explore', {
      'GET /packages': buildPackagePage([buildDealPackage()]),
    });
    await screen.findByText('₹17,000');
    api.setRoutes({ 'GET /packages': stallRequest });

    await advanceTime(60_000);

    expect(screen.getByText(/^₹/)).toHaveTextContent('₹20,000');
  });
});

describe('Budget', () => {
  test('sends the typed amount, the travellers and the days', async () => {
    const { getLastQuery } = await renderTab('Budget');
    await pressControl('More travellers');
    await pressControl('Days: Any length');
    await pressControl('5 days', 'radio');

    await enterDebouncedText('Total for everyone', 'Rs. 45,000');

    expect(getLastQuery()).toEqual({
      budgetPaise: '4500000',
      travellers: '3',
      maxDays: '5',
    });
  });

  test("shows each match's total and what is left over", async () => {
    const match = buildTravelPackage({
      budget: {
        totalPaise: 13_998_00,
        remainingPaise: 6_002_00,
        availability: 'bookable',
      },
    });

    await renderTab('Budget', { 'GET /packages': buildPackagePage([match]) });

    expect(await screen.findByText('₹13,998')).toBeOnTheScreen();
    expect(screen.getByText('₹6,002 to spare')).toBeOnTheScreen();
  });

  test.each([
    ['no_dates', 'No dates yet'],
    ['closed', 'Closed for now'],
    ['too_full', 'No date has 2 seats'],
  ])('marks a match that is %s as "%s"', async (availability, expectedText) => {
    const match = buildTravelPackage({
      budget: { totalPaise: 13_998_00, remainingPaise: 6_002_00, availability },
    });

    await renderTab('Budget', {
      'GET /packages': buildPackagePage([match], { bookableCount: 0 }),
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['1000', '100000'],
    ['10,00,000', '100000000'],
  ])('accepts the limit %s', async (text, expectedBudgetPaise) => {
    const { getLastQuery } = await renderTab('Budget');

    await enterDebouncedText('Total for everyone', text);

    expect(getLastQuery().budgetPaise).toBe(expectedBudgetPaise);
  });

  test.each(['999', '10,00,001', 'plenty', ''])(
    'shows the limits and no results for "%s"',
    async (text) => {
      await renderTab('Budget');

      await enterDebouncedText('Total for everyone', text);

      expect(screen.getByRole('alert')).toHaveTextContent(
        'Enter a budget between ₹1,000 and ₹10,00,000.',
      );
      expect(screen.queryByText('Dal Lake Romance')).not.toBeOnTheScreen();
    },
  );

  test('states the lowest price when no trip fits', async () => {
    await renderTab('Budget', { 'GET /packages': buildPackagePage([]) });

    expect(
      await screen.findByText(/^Trips start at ₹12,999 per person/),
    ).toBeOnTheScreen();
  });
});

test('offers no sort order when nothing matches', async () => {
  await renderTab('Explore', EMPTY_CATALOGUE_ROUTES);

  expect(screen.queryByRole('button', { name: /^Sort/ })).toBeNull();
});
