import { describe, expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  createTestDeparture,
  setUpDeparture,
  setUpHold,
} from '../support/builders.ts';
import {
  createTestDeal,
  fetchFieldValues,
  fetchTitles,
  setUpNumberedPackages,
  setUpPackage,
  setUpPackages,
} from '../support/catalogueBuilders.ts';
import { startTestServer } from '../support/testServer.ts';

function setUpCatalogue() {
  return setUpPackages([
    {
      title: 'Shrine',
      category: 'yatra',
      days: 3,
      pricePerPersonPaise: 6_999_00,
    },
    {
      title: 'Trek',
      category: 'solo',
      days: 8,
      pricePerPersonPaise: 10_000_00,
      destinationIds: ['sonmarg'],
    },
    { title: 'Lake', days: 4, pricePerPersonPaise: 10_000_01, featured: true },
  ]);
}

describe('filters', () => {
  test.each([
    ['category=yatra', ['Shrine']],
    ['destinationId=sonmarg', ['Trek']],
    ['featured=true', ['Lake']],
    ['minPricePaise=1000000', ['Trek', 'Lake']],
    ['maxPricePaise=1000000', ['Shrine', 'Trek']],
    ['minDays=4', ['Trek', 'Lake']],
    ['maxDays=4', ['Shrine', 'Lake']],
    ['maxDays=4&minPricePaise=700000', ['Lake']],
    ['maxPricePaise=&search=&dealOnly=false', ['Shrine', 'Trek', 'Lake']],
  ])('%s lists %j', async (query, expectedTitles) => {
    const { server } = await setUpCatalogue();

    const titles = await fetchTitles(
      server.guest,
      `/packages?sort=price_asc&${query}`,
    );

    expect(titles).toEqual(expectedTitles);
  });

  test('an inactive package is not listed', async () => {
    const { server } = await setUpPackage({ active: false });

    const page = await readBody(server.guest.get('/packages'));

    expect(page).toEqual({ items: [], nextCursor: null, totalCount: 0 });
  });

  test.each([
    ['dealOnly=true', ['Lake']],
    ['maxPricePaise=900000&sort=price_desc', ['Lake', 'Shrine']],
    ['sort=price_asc', ['Shrine', 'Lake', 'Trek']],
  ])('with a deal, %s lists %j', async (query, expectedTitles) => {
    const { server, staff, packages } = await setUpCatalogue();
    await createTestDeal(staff, packages[2]);

    expect(await fetchTitles(server.guest, `/packages?${query}`)).toEqual(
      expectedTitles,
    );
  });

  test.each([
    ['minDays=many', { minDays: 'Enter a number of days from 1 to 365.' }],
    ['category=cruise', { category: 'Choose a category.' }],
    ['cursor=abc', { cursor: 'Reload the list.' }],
    ['minStartDate=2027-02-30', { minStartDate: 'Enter a valid date.' }],
    [
      'minPricePaise=2&maxPricePaise=1',
      { maxPricePaise: "The highest price can't be below the lowest." },
    ],
    [
      'budgetPaise=99999',
      { budgetPaise: 'Enter a budget between ₹1,000 and ₹10,00,000.' },
    ],
    [
      'budgetPaise=100000001',
      { budgetPaise: 'Enter a budget between ₹1,000 and ₹10,00,000.' },
    ],
    ['travellers=11', { travellers: 'Choose 1 to 10 travellers.' }],
  ])('%s is rejected at its field', async (query, expectedErrors) => {
    const server = await startTestServer();

    const response = await server.guest.get(`/packages?${query}`);

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors).toEqual(expectedErrors);
  });
});

describe('departure date range', () => {
  test.each([
    ['minStartDate=2027-07-20&maxStartDate=2027-07-20', ['2027-07-20']],
    ['minStartDate=2027-07-21', ['2027-08-10']],
    ['minStartDate=2027-07-21&maxStartDate=2027-08-09', []],
    ['maxStartDate=2027-07-19', []],
  ])('%s shows the departure dates %j', async (query, expectedDates) => {
    const { server, departure } = await setUpDeparture();
    await createTestDeparture(server, {
      packageId: departure.packageId,
      startDate: '2027-08-10',
    });

    const dates = await fetchFieldValues(
      server.guest,
      `/packages?${query}`,
      'nextDepartureDate',
    );

    expect(dates).toEqual(expectedDates);
  });

  test('a sold-out departure does not match', async () => {
    const { server } = await setUpHold({ seatsTotal: 2 });

    expect(
      await fetchTitles(server.guest, '/packages?minStartDate=2027-07-01'),
    ).toEqual([]);
  });
});

describe('sorting and paging', () => {
  test.each([
    ['recommended', ['Lake', 'Shrine', 'Trek']],
    ['rating', ['Trek', 'Shrine', 'Lake']],
    ['price_desc', ['Lake', 'Trek', 'Shrine']],
    ['days_asc', ['Shrine', 'Lake', 'Trek']],
    ['days_desc', ['Trek', 'Lake', 'Shrine']],
  ])('sort=%s lists %j', async (sort, expectedTitles) => {
    const { server } = await setUpCatalogue();
    await server.context.pool.query(`
      UPDATE packages SET rating_sum = 40, rating_count = 10 WHERE title = 'Shrine';
      UPDATE packages SET rating_sum = 10, rating_count = 2 WHERE title = 'Trek'`);

    expect(await fetchTitles(server.guest, `/packages?sort=${sort}`)).toEqual(
      expectedTitles,
    );
  });

  test.each(['sort=price_desc', 'search=srinagr'])(
    '%s pages through equal sort keys without a gap or a repeat',
    async (query) => {
      const { server } = await setUpNumberedPackages(23);

      const firstPage = await readBody(server.guest.get(`/packages?${query}`));
      const lastPage = await readBody(
        server.guest.get(`/packages?${query}&cursor=${firstPage.nextCursor}`),
      );

      const ids = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
      expect(ids).toHaveLength(23);
      expect(new Set(ids).size).toBe(23);
      expect(lastPage).toMatchObject({ nextCursor: null, totalCount: 23 });
    },
  );
});

describe('budget calculator', () => {
  const BUDGET_PATH = '/packages?budgetPaise=2000000&travellers=2';

  test('₹20,000 for 2 lists packages of up to ₹10,000, cheapest first', async () => {
    const { server } = await setUpCatalogue();

    const { items } = await readBody(server.guest.get(BUDGET_PATH));

    expect(items).toMatchObject([
      {
        title: 'Shrine',
        budget: { totalPaise: 13_998_00, remainingPaise: 6_002_00 },
      },
      { title: 'Trek', budget: { totalPaise: 20_000_00, remainingPaise: 0 } },
    ]);
  });

  test('a deal does not bring a package into the budget', async () => {
    const { server, staff, packages } = await setUpCatalogue();
    await createTestDeal(staff, packages[2]);

    expect(await fetchTitles(server.guest, BUDGET_PATH)).toEqual([
      'Shrine',
      'Trek',
    ]);
  });

  test.each([1_000_00, 10_00_000_00])(
    'the bound of %i paise is accepted',
    async (budgetPaise) => {
      const { server } = await setUpPackage({ pricePerPersonPaise: 1_000_00 });

      const titles = await fetchTitles(
        server.guest,
        `/packages?budgetPaise=${budgetPaise}`,
      );

      expect(titles).toEqual(['Dal Lake Romance']);
    },
  );
});
