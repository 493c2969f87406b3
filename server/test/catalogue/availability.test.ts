import { expect, test } from 'vitest';
import { createTestDeparture, createTestPackage } from '../support/builders.ts';
import { fetchItems, readBody } from '../support/serverClient.ts';
import { startTestServer, type TestServer } from '../support/testServer.ts';
import { createTestAdvisory } from '../support/trips.ts';

const BUDGET_PATH = '/packages?budgetPaise=10000000&travellers=4';

async function createPricedPackage(
  server: TestServer,
  pricePerPersonPaise: number,
  departure?: object,
) {
  const { id } = await createTestPackage(server, { pricePerPersonPaise });
  if (departure)
    await createTestDeparture(server, { packageId: id, ...departure });
}

test.each([
  ['four free seats', 'bookable', { seatsTotal: 4 }],
  ['three free seats', 'too_full', { seatsTotal: 3 }],
  ['only a date that has begun', 'no_dates', { startDate: '2027-03-01' }],
  ['no departure', 'no_dates', undefined],
])(
  'for four travellers, a package with %s is %s',
  async (_title, expectedAvailability, departure) => {
    const server = await startTestServer();
    await createPricedPackage(server, 10_000_00, departure);

    const [match] = await fetchItems(server.guest, BUDGET_PATH);

    expect(match.budget.availability).toBe(expectedAvailability);
  },
);

test('a package whose every date is under a closure is closed', async () => {
  const server = await startTestServer();
  await createPricedPackage(server, 10_000_00, {});
  await createTestAdvisory(await server.signInStaff());

  const [match] = await fetchItems(server.guest, BUDGET_PATH);

  expect(match.budget.availability).toBe('closed');
});

test.each([
  ['2027-07-25', 'closed'],
  ['2027-07-26', 'bookable'],
])(
  'under a closure until 25 July, a package that departs on %s is %s',
  async (startDate, expectedAvailability) => {
    const server = await startTestServer();
    await createPricedPackage(server, 10_000_00, { startDate });
    await createTestAdvisory(await server.signInStaff(), {
      endDate: '2027-07-25',
    });

    const [match] = await fetchItems(server.guest, BUDGET_PATH);

    expect(match.budget.availability).toBe(expectedAvailability);
  },
);

test('a package is bookable when only its earlier departure has seats', async () => {
  const server = await startTestServer();
  const { id: packageId } = await createTestPackage(server);
  await createTestDeparture(server, {
    packageId,
    startDate: '2027-07-20',
    seatsTotal: 4,
  });
  await createTestDeparture(server, {
    packageId,
    startDate: '2027-08-20',
    seatsTotal: 3,
  });

  const [match] = await fetchItems(server.guest, BUDGET_PATH);

  expect(match.budget.availability).toBe('bookable');
});

test('a budget lists the bookable packages first, each group by price', async () => {
  const server = await startTestServer();
  await createPricedPackage(server, 6_000_00);
  await createPricedPackage(server, 5_000_00, { seatsTotal: 1 });
  await createPricedPackage(server, 9_000_00, {});
  await createPricedPackage(server, 8_000_00, {});

  const page = await readBody(server.guest.get(BUDGET_PATH));

  expect(page).toMatchObject({
    bookableCount: 2,
    items: [
      { pricePerPersonPaise: 8_000_00 },
      { pricePerPersonPaise: 9_000_00 },
      { pricePerPersonPaise: 5_000_00 },
      { pricePerPersonPaise: 6_000_00 },
    ],
  });
});

test("a dateless package does not set its category's price", async () => {
  const server = await startTestServer();
  await createPricedPackage(server, 5_000_00);
  await createPricedPackage(server, 9_000_00, {});

  expect(await fetchItems(server.guest, '/categories')).toMatchObject([
    { packageCount: 2, isBookable: true, fromPricePaise: 9_000_00 },
  ]);
});
