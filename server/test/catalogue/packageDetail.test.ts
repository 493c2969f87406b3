import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  createTestDeparture,
  setUpDeparture,
  setUpHold,
} from '../support/builders.ts';
import {
  fetchPackage,
  setUpPackage,
  setUpPackages,
} from '../support/catalogueBuilders.ts';

test('a package lists its departures with the advance and the refund date', async () => {
  const { server, departure } = await setUpHold();

  const { departures } = await fetchPackage(server, {
    id: departure.packageId,
  });

  expect(departures).toMatchObject([
    {
      startDate: '2027-07-20',
      endDate: '2027-07-23',
      seatsLeft: 8,
      advancePerPersonPaise: 2_600_00,
      freeCancellationUntil: '2027-06-20',
    },
  ]);
});

test('a departure is withdrawn when its start date begins in India', async () => {
  const { server, departure } = await setUpDeparture({
    startDate: '2027-03-02',
  });

  await server.advanceClockTo('2027-03-01T18:30:00Z');

  expect(await fetchPackage(server, { id: departure.packageId })).toMatchObject(
    { departures: [], nextDepartureDate: null },
  );
});

test('a card shows the seats of the next departure that has some', async () => {
  const { server, departure } = await setUpHold({ seatsTotal: 2 });
  await createTestDeparture(server, {
    packageId: departure.packageId,
    startDate: '2027-07-27',
    seatsTotal: 6,
  });

  const { items } = await readBody(server.guest.get('/packages'));

  expect(items).toMatchObject([
    { nextDepartureDate: '2027-07-27', seatsLeft: 6 },
  ]);
});

test('the highest altitude defaults to that of the highest destination', async () => {
  const { server, travelPackage } = await setUpPackage({
    destinationIds: ['srinagar', 'gulmarg'],
  });

  const { highestAltitudeMetres } = await fetchPackage(server, travelPackage);

  expect(highestAltitudeMetres).toBe(2650);
});

test('an inactive package is not found', async () => {
  const { server, travelPackage } = await setUpPackage({ active: false });

  const response = await server.guest.get(`/packages/${travelPackage.id}`);

  expect(response.status).toBe(404);
});

test('a category without dates starts at the lowest list price of its active packages', async () => {
  const { server } = await setUpPackages([
    { category: 'yatra', pricePerPersonPaise: 6_999_00 },
    { pricePerPersonPaise: 20_000_00 },
    { pricePerPersonPaise: 12_999_00 },
    { pricePerPersonPaise: 5_000_00, active: false },
  ]);

  const { items } = await readBody(server.guest.get('/categories'));

  expect(items).toEqual([
    {
      category: 'honeymoon',
      packageCount: 2,
      isBookable: false,
      fromPricePaise: 12_999_00,
    },
    {
      category: 'yatra',
      packageCount: 1,
      isBookable: false,
      fromPricePaise: 6_999_00,
    },
  ]);
});
