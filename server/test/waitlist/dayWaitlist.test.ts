import { expect, test } from 'vitest';
import {
  setUpFullDay,
  buildAvailability,
  createAnyDateBooking,
} from '../support/anyDate.ts';
import { HOLD_SECONDS } from '../support/builders.ts';
import { requestCancellation } from '../support/money.ts';
import { recordPushes } from '../support/push.ts';
import { fetchItems } from '../support/serverClient.ts';
import { createTestAdvisory } from '../support/trips.ts';

function getEntryPath(travelPackage, startDate = '2027-07-20') {
  return `/waitlist/${travelPackage.id}/days/${startDate}`;
}

/** A hold fills 20 July 2027, and `otherTraveller` waits for that day. */
async function setUpDayWaitlist() {
  const fixture = await setUpFullDay();
  const { server, otherTraveller, travelPackage } = fixture;
  await otherTraveller
    .put(getEntryPath(travelPackage), { travellers: 2 })
    .expect(204);
  return { ...fixture, listPushes: await recordPushes(server, otherTraveller) };
}

test('an entry for a full day is listed without a departure', async () => {
  const { otherTraveller } = await setUpDayWaitlist();

  expect(await fetchItems(otherTraveller, '/waitlist')).toMatchObject([
    {
      departureId: null,
      startDate: '2027-07-20',
      endDate: '2027-07-23',
      isOnSale: true,
      isBookable: false,
    },
  ]);
});

test('a cancellation notifies the party, with a link to the day', async () => {
  const { traveller, travelPackage, booking, listPushes } =
    await setUpDayWaitlist();

  await requestCancellation(traveller, booking);

  expect(await listPushes()).toMatchObject([
    {
      title: 'Your date has opened',
      url: `pamposh://packages/${travelPackage.id}?startDate=2027-07-20&travellerCount=2`,
    },
  ]);
});

test('a higher daily limit makes the entry bookable', async () => {
  const { staff, otherTraveller, travelPackage } = await setUpDayWaitlist();

  await staff.patch(`/staff/packages/${travelPackage.id}`, {
    availability: buildAvailability({ maxBookingsPerDay: 2 }),
  });

  expect(await fetchItems(otherTraveller, '/waitlist')).toMatchObject([
    { isBookable: true },
  ]);
});

test('a day that empties under a closure notifies nobody', async () => {
  const { staff, traveller, booking, listPushes } = await setUpDayWaitlist();
  await createTestAdvisory(staff);

  await requestCancellation(traveller, booking);

  expect(await listPushes()).toEqual([]);
});

test('booking the day ends the entry', async () => {
  const { server, otherTraveller, travelPackage } = await setUpDayWaitlist();
  await server.advanceClock(HOLD_SECONDS);

  await createAnyDateBooking(otherTraveller, travelPackage);

  expect(await fetchItems(otherTraveller, '/waitlist')).toEqual([]);
});

test('joining again replaces the party', async () => {
  const { otherTraveller, travelPackage } = await setUpDayWaitlist();

  await otherTraveller.put(getEntryPath(travelPackage), { travellers: 4 });

  expect(await fetchItems(otherTraveller, '/waitlist')).toMatchObject([
    { travellers: 4 },
  ]);
});

test('leaving removes the entry', async () => {
  const { otherTraveller, travelPackage } = await setUpDayWaitlist();

  await otherTraveller.delete(getEntryPath(travelPackage)).expect(204);

  expect(await fetchItems(otherTraveller, '/waitlist')).toEqual([]);
});

test.each([
  ['2027-07-21', 'seats_available'],
  ['2027-09-01', 'invalid_input'],
])('waiting for %s is rejected as %s', async (startDate, code) => {
  const { otherTraveller, travelPackage } = await setUpFullDay();

  const response = await otherTraveller.put(
    getEntryPath(travelPackage, startDate),
    { travellers: 2 },
  );

  expect(response.body.code).toBe(code);
});
