import { expect, test } from 'vitest';
import {
  createTestPackage,
  fetchBooking,
  UNKNOWN_ID,
} from '../support/builders.ts';
import {
  fetchFieldValues,
  fetchPackage,
} from '../support/catalogueBuilders.ts';
import { raceOnRow } from '../support/races.ts';
import {
  buildSeasonInput,
  createTestSeason,
  setUpRateCard,
} from '../support/rateCards.ts';
import { fetchItems, readBody } from '../support/serverClient.ts';

const DAY_SECONDS = 86_400;

/** The departure has two of its five nights in the season. */
async function setUpSeason() {
  const fixture = await setUpRateCard({}, { startDate: '2027-12-21' });
  const { staff, travelPackage } = fixture;
  const season = await createTestSeason(staff, travelPackage);
  const postSeason = (overrides) =>
    staff.post('/staff/seasons', buildSeasonInput(travelPackage, overrides));
  return {
    ...fixture,
    season,
    seasonPath: `/staff/seasons/${season.id}`,
    postSeason,
  };
}

test('a season adds its share of the nights to a booking', async () => {
  const { postBooking } = await setUpSeason();

  const { body } = await postBooking();

  expect(body).toMatchObject({
    totalPaise: 29_700_00,
    advancePaise: 5_940_00,
    lines: [
      { kind: 'adult' },
      { description: 'New Year', amountPaise: 2_700_00 },
    ],
  });
});

test("the package shows its season, and a departure's advance includes it", async () => {
  const { server, travelPackage } = await setUpSeason();

  expect(await fetchPackage(server, travelPackage)).toMatchObject({
    seasons: [{ name: 'New Year', surchargePercent: 25 }],
    departures: [{ advancePerPersonPaise: 2_970_00 }],
  });
});

test.each([
  [{ startDate: '2028-01-02', endDate: '2028-01-10' }, 'startDate'],
  [{ startDate: '2027-12-01', endDate: '2027-12-24' }, 'endDate'],
])('a season of %j overlaps', async (dates, fieldPath) => {
  const { postSeason } = await setUpSeason();

  const { status, body } = await postSeason(dates);

  expect([status, body.fieldErrors]).toEqual([
    409,
    {
      [fieldPath]: expect.stringContaining(
        'Winter in Kashmir already has the season New Year',
      ),
    },
  ]);
});

test('a season can start on the day after another', async () => {
  const { postSeason } = await setUpSeason();

  expect(
    (await postSeason({ startDate: '2028-01-03', endDate: '2028-01-10' }))
      .status,
  ).toBe(201);
});

test('another package can have a season on the same dates, but not both seasons', async () => {
  const { server, staff, travelPackage, seasonPath } = await setUpSeason();
  const otherPackage = await createTestPackage(server);
  await createTestSeason(staff, otherPackage);

  const { body } = await staff.patch(seasonPath, {
    packageIds: [travelPackage.id, otherPackage.id],
  });

  expect(body.code).toBe('season_overlap');
});

test('of two concurrent overlapping seasons, one is saved', async () => {
  const { server, travelPackage, postSeason } = await setUpSeason();
  const postTulipSeason = () =>
    postSeason({ startDate: '2027-04-01', endDate: '2027-04-20' });

  const responses = await raceOnRow(
    server,
    { table: 'packages', id: travelPackage.id },
    [postTulipSeason, postTulipSeason],
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test.each([
  [
    { endDate: '2027-12-23' },
    { endDate: "The last day can't be before the first." },
  ],
  [
    { startDate: '2027-02-01', endDate: '2027-02-28' },
    { endDate: 'That date has passed.' },
  ],
  [
    { surchargePercent: 0 },
    { surchargePercent: 'Enter a whole percentage from 1 to 200.' },
  ],
  [{ packageIds: [] }, { packageIds: 'Choose at least one package.' }],
  [
    { packageIds: [UNKNOWN_ID] },
    { packageIds: 'Choose packages from the list.' },
  ],
])('a season with %j is rejected', async (overrides, fieldErrors) => {
  const { postSeason } = await setUpSeason();

  expect((await postSeason(overrides)).body.fieldErrors).toEqual(fieldErrors);
});

test('a package that leaves a season has its list price again', async () => {
  const { server, staff, seasonPath, postBooking } = await setUpSeason();
  const otherPackage = await createTestPackage(server);

  await readBody(staff.patch(seasonPath, { packageIds: [otherPackage.id] }));

  expect((await postBooking()).body.totalPaise).toBe(27_000_00);
});

test("a colleague's change is an edit conflict", async () => {
  const { staff, seasonPath } = await setUpSeason();
  await readBody(staff.patch(seasonPath, { surchargePercent: 30 }));

  const { body } = await staff.patch(seasonPath, {
    surchargePercent: 20,
    expected: { surchargePercent: 25 },
  });

  expect(body).toMatchObject({
    code: 'edit_conflict',
    currentValues: { surchargePercent: 30 },
  });
});

test('deleting a season changes new bookings only', async () => {
  const { staff, traveller, seasonPath, postBooking } = await setUpSeason();
  const booking = await readBody(postBooking());

  await staff.delete(seasonPath).expect(204);

  expect((await fetchBooking(traveller, booking)).totalPaise).toBe(29_700_00);
  expect((await postBooking()).body.totalPaise).toBe(27_000_00);
});

test('a copy of a package has its seasons', async () => {
  const { staff, travelPackage } = await setUpSeason();

  const { body } = await staff.post(
    `/staff/packages/${travelPackage.id}/duplicate`,
  );

  expect(body.seasons).toMatchObject([{ name: 'New Year' }]);
});

test('an ended season is listed last, and leaves the package', async () => {
  const { server, staff, travelPackage, postSeason } = await setUpSeason();
  await readBody(
    postSeason({
      name: 'Almond blossom',
      startDate: '2027-03-01',
      endDate: '2027-03-01',
    }),
  );
  await readBody(
    postSeason({
      name: 'Tulips',
      startDate: '2027-04-01',
      endDate: '2027-04-20',
    }),
  );

  server.context.clock.advance(DAY_SECONDS);

  expect(await fetchFieldValues(staff, '/staff/seasons', 'name')).toEqual([
    'Tulips',
    'New Year',
    'Almond blossom',
  ]);
  expect((await fetchPackage(server, travelPackage)).seasons).toHaveLength(2);
});

test('the list counts the packages of a season, and marks the requested one', async () => {
  const { server, staff, travelPackage, postSeason } = await setUpSeason();
  const otherPackages = [
    await createTestPackage(server),
    await createTestPackage(server),
  ];
  await readBody(
    postSeason({
      name: 'Tulips',
      startDate: '2027-04-01',
      endDate: '2027-04-20',
      packageIds: otherPackages.map(({ id }) => id),
    }),
  );

  const seasons = await fetchItems(
    staff,
    `/staff/seasons?packageId=${travelPackage.id}`,
  );

  expect(seasons).toMatchObject([
    { name: 'Tulips', packageCount: 2, hasPackage: false },
    { name: 'New Year', packageCount: 1, hasPackage: true },
  ]);
});
