import { expect, test } from 'vitest';
import { buildAvailability } from '../support/anyDate.ts';
import {
  createTestBooking,
  createTestDeparture,
  createTestPackage,
} from '../support/builders.ts';
import { changeTestBooking } from '../support/changes.ts';
import {
  closeSonmarg,
  fetchNeedsChoice,
  setUpSonmargTrip,
  SONMARG_TRIP,
} from '../support/closures.ts';
import { requestCancellation } from '../support/money.ts';
import { recordPushes } from '../support/push.ts';
import { fetchItems, readBody } from '../support/serverClient.ts';
import { createTestAdvisory, fetchVoucher } from '../support/trips.ts';

const SONMARG_ON_DAY_3 = [
  { day: 3, text: 'The glacier.', destinationIds: ['sonmarg'] },
];

async function fetchDepartureDates(client, { packageId }) {
  const { departures } = await readBody(client.get(`/packages/${packageId}`));
  return departures.map(({ startDate }) => startDate);
}

function fetchPreview(staff, date: string) {
  return readBody(
    staff.get(
      `/staff/closure-preview?destinationId=sonmarg&startDate=${date}&endDate=${date}`,
    ),
  );
}

test.each([
  ['2027-07-21', '2027-07-21', true],
  ['2027-07-15', '2027-07-21', true],
  ['2027-07-21', '2027-07-30', true],
  ['2027-07-15', '2027-07-20', false],
  ['2027-07-22', '2027-07-30', false],
])(
  'for a visit on 21 July, a closure from %s to %s gives a choice: %s',
  async (from, to, expected) => {
    const { staff, traveller, booking } = await setUpSonmargTrip();

    await closeSonmarg(staff, from, to);

    expect(await fetchNeedsChoice(traveller, booking)).toBe(expected);
  },
);

test('a destination that no day names counts on every day', async () => {
  const { staff, traveller, booking } = await setUpSonmargTrip();

  await createTestAdvisory(staff, {
    destinationId: 'srinagar',
    startDate: '2027-07-21',
    endDate: '2027-07-21',
  });

  expect(await fetchNeedsChoice(traveller, booking)).toBe(true);
});

test('a closure on another day sends no push', async () => {
  const { server, staff, traveller } = await setUpSonmargTrip();
  const listPushes = await recordPushes(server, traveller);

  await closeSonmarg(staff, '2027-07-23');

  expect(await listPushes()).toEqual([]);
});

test('a closure on another day is not on the voucher', async () => {
  const { staff, traveller, booking } = await setUpSonmargTrip();

  await closeSonmarg(staff, '2027-07-23');

  expect(await fetchVoucher(traveller, booking)).toMatchObject({
    advisories: [],
  });
});

test("a closure on another day does not make a cancellation the operator's", async () => {
  const { staff, traveller, booking } = await setUpSonmargTrip();
  await closeSonmarg(staff, '2027-07-23');

  const refund = await requestCancellation(traveller, booking);

  expect(refund.reason).toBe('cancellation');
});

test('a closure on another day leaves a hold open', async () => {
  const { server, staff, traveller, departure } = await setUpSonmargTrip();
  const hold = await createTestBooking(traveller, departure);

  await closeSonmarg(staff, '2027-07-23');

  await server.runBackgroundWork();
  expect(await readBody(traveller.get(`/bookings/${hold.id}`))).toMatchObject({
    holdExpiresAt: hold.holdExpiresAt,
  });
});

test('only the departure that visits on the closed day goes off sale', async () => {
  const { server, staff, traveller, departure } = await setUpSonmargTrip();
  await createTestDeparture(server, {
    packageId: departure.packageId,
    startDate: '2027-07-22',
  });

  await closeSonmarg(staff, '2027-07-23');

  expect(await fetchDepartureDates(traveller, departure)).toEqual([
    '2027-07-20',
  ]);
});

test('a closure of one day closes one start date of an any-date package', async () => {
  const { server, staff, traveller } = await setUpSonmargTrip();
  const { id } = await createTestPackage(server, {
    ...SONMARG_TRIP,
    availability: buildAvailability(),
  });

  await closeSonmarg(staff, '2027-07-23');

  const { days } = await readBody(
    traveller.get(`/packages/${id}/calendar?month=2027-07&travellers=2`),
  );
  expect(days.filter(({ status }) => status === 'closed')).toMatchObject([
    { date: '2027-07-22' },
  ]);
});

test('the preview counts the trips that visit on the day', async () => {
  const { server, staff } = await setUpSonmargTrip();
  await createTestPackage(server, {
    ...SONMARG_TRIP,
    availability: buildAvailability(),
  });

  expect(await fetchPreview(staff, '2027-07-21')).toMatchObject({
    departureCount: 1,
    anyDateCount: 1,
    bookingCount: 1,
  });
});

test('the preview omits the trips that visit on another day', async () => {
  const { staff } = await setUpSonmargTrip();

  expect(await fetchPreview(staff, '2027-07-23')).toMatchObject({
    packages: [],
  });
});

test('a booking keeps the days that it was sold with', async () => {
  const { staff, traveller, departure, booking } = await setUpSonmargTrip();
  await readBody(
    staff.patch(`/staff/packages/${departure.packageId}`, {
      itinerary: SONMARG_ON_DAY_3,
    }),
  );

  await closeSonmarg(staff, '2027-07-21');

  expect(await fetchNeedsChoice(traveller, booking)).toBe(true);
});

test("a booking that the package's new days close is not affected", async () => {
  const { staff, departure } = await setUpSonmargTrip();
  await readBody(
    staff.patch(`/staff/packages/${departure.packageId}`, {
      itinerary: SONMARG_ON_DAY_3,
    }),
  );

  const { id } = await closeSonmarg(staff, '2027-07-22');

  expect(await fetchItems(staff, `/staff/advisories/${id}/bookings`)).toEqual(
    [],
  );
});

test('a trip that ends before the visit is not affected on any day', async () => {
  const { staff, traveller, booking } = await setUpSonmargTrip();
  await changeTestBooking(staff, booking, { endDate: '2027-07-20' });

  await closeSonmarg(staff, '2027-07-15', '2027-07-30');

  expect(await fetchNeedsChoice(traveller, booking)).toBe(false);
});

test("rewriting a day's text keeps its destinations", async () => {
  const { staff, traveller, booking } = await setUpSonmargTrip();
  await changeTestBooking(staff, booking, {
    days: [{ day: 2, text: 'The glacier, by pony.' }],
  });

  await closeSonmarg(staff, '2027-07-21');

  expect(await fetchNeedsChoice(traveller, booking)).toBe(true);
});

test('a destination that leaves the package leaves its days', async () => {
  const { staff, departure } = await setUpSonmargTrip();

  const { itinerary } = await readBody(
    staff.patch(`/staff/packages/${departure.packageId}`, {
      destinationIds: ['pahalgam'],
    }),
  );

  expect(itinerary.map(({ destinationIds }) => destinationIds)).toEqual([
    undefined,
    undefined,
    ['pahalgam'],
  ]);
});
