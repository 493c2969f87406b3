import { expect, test } from 'vitest';
import { createPaidBooking, moveTestBooking } from '../support/builders.ts';
import {
  closeSonmarg,
  fetchNeedsChoice,
  setUpSonmargTrip,
} from '../support/closures.ts';
import { requestCancellation } from '../support/money.ts';
import { recordPushes } from '../support/push.ts';
import { raceOnRow } from '../support/races.ts';
import { fetchItems, readBody } from '../support/serverClient.ts';
import {
  createTestAdvisory,
  fetchVoucher,
  liftTestAdvisory,
} from '../support/trips.ts';

const UNNAMED_DAYS = {
  itinerary: [{ day: 2, title: 'The glacier', text: 'By pony.' }],
};

/** Sonmarg is closed on 21 July, the second day of the booking. */
async function setUpDayClosure(packageOverrides = {}) {
  const fixture = await setUpSonmargTrip(packageOverrides);
  const { staff, booking } = fixture;
  const closure = await closeSonmarg(staff, '2027-07-21');
  const path = `/staff/advisories/${closure.id}`;
  const requestSubstitution = (overrides = {}) =>
    staff.post(`${path}/substitution`, {
      date: '2027-07-21',
      title: 'Gulmarg',
      text: 'The gondola and the meadow.',
      destinationIds: ['gulmarg'],
      bookingIds: [booking.id],
      ...overrides,
    });
  return { ...fixture, closure, path, requestSubstitution };
}

test('staff see the day of each party that would be replaced', async () => {
  const { staff, path } = await setUpDayClosure();

  expect(await fetchItems(staff, `${path}/closed-days`)).toMatchObject([
    {
      leadName: 'Aarav Sharma',
      day: 2,
      dayTitle: 'Sonmarg',
      namesDestination: true,
    },
  ]);
});

test('staff see that an itinerary does not name the destination', async () => {
  const { staff, path } = await setUpDayClosure(UNNAMED_DAYS);

  expect(await fetchItems(staff, `${path}/closed-days`)).toMatchObject([
    { day: 2, dayTitle: 'The glacier', namesDestination: false },
  ]);
});

test('a substitution replaces only the closed day', async () => {
  const { traveller, booking, requestSubstitution } = await setUpDayClosure();

  await requestSubstitution().expect(200);

  expect((await fetchVoucher(traveller, booking)).itinerary).toMatchObject([
    { day: 1, text: 'Arrive.' },
    { day: 2, title: 'Gulmarg', text: 'The gondola and the meadow.' },
    { day: 4, title: 'Pahalgam' },
  ]);
});

test.each([
  ['names', {}],
  ['does not name', UNNAMED_DAYS],
])(
  'a substitution withdraws the choice where the day %s the destination',
  async (_case, overrides) => {
    const { traveller, booking, requestSubstitution } =
      await setUpDayClosure(overrides);

    await requestSubstitution().expect(200);

    expect(await fetchNeedsChoice(traveller, booking)).toBe(false);
  },
);

test('one request covers parties before and on their trip', async () => {
  const { server, staff, traveller, departure, booking } =
    await setUpSonmargTrip();
  const startedBooking = await createPaidBooking(traveller, departure);
  await moveTestBooking(server, startedBooking, ['confirmed', 'on_trip']);
  const closure = await closeSonmarg(staff, '2027-07-21');

  const { body } = await staff.post(
    `/staff/advisories/${closure.id}/substitution`,
    {
      date: '2027-07-21',
      text: 'The Mughal gardens.',
      bookingIds: [booking.id, startedBooking.id],
    },
  );

  expect(body).toMatchObject({
    substitutedCount: 2,
    pendingCount: 0,
    departedCount: 0,
  });
});

test('a party that staff leave out keeps its choice', async () => {
  const { traveller, booking, requestSubstitution } = await setUpDayClosure();

  await requestSubstitution({ bookingIds: [crypto.randomUUID()] }).expect(200);

  expect(await fetchNeedsChoice(traveller, booking)).toBe(true);
});

test('concurrent substitutions tell the traveller once', async () => {
  const { server, traveller, booking, requestSubstitution } =
    await setUpDayClosure();
  const listPushes = await recordPushes(server, traveller);

  await raceOnRow(server, { table: 'bookings', id: booking.id }, [
    () => requestSubstitution().expect(200),
    () => requestSubstitution().expect(200),
  ]);

  expect(await listPushes()).toMatchObject([
    {
      title: 'Day 2 of your trip has a new plan',
      body: 'Sonmarg is closed that day. Instead: Gulmarg',
    },
  ]);
});

test('a traveller who uses Hindi is told in Hindi', async () => {
  const { server, traveller, requestSubstitution } = await setUpDayClosure();
  await readBody(traveller.patch('/me', { locale: 'hi' }));
  const listPushes = await recordPushes(server, traveller);

  await requestSubstitution().expect(200);

  expect(await listPushes()).toMatchObject([
    { body: 'उस दिन सोनमर्ग बंद है। नया प्लान: Gulmarg' },
  ]);
});

test('a booking that was cancelled meanwhile is left alone', async () => {
  const { traveller, booking, requestSubstitution } = await setUpDayClosure();
  await requestCancellation(traveller, booking);

  const { body } = await requestSubstitution();

  expect(body).toMatchObject({ substitutedCount: 0, cancelledCount: 1 });
});

test('lifting the closure sends nothing to a substituted party', async () => {
  const { server, staff, traveller, closure, requestSubstitution } =
    await setUpDayClosure();
  await requestSubstitution().expect(200);
  const listPushes = await recordPushes(server, traveller);

  await liftTestAdvisory(staff, closure);

  expect(await listPushes()).toEqual([]);
});

test('a closure of the new destination affects the party', async () => {
  const { staff, traveller, booking, requestSubstitution } =
    await setUpDayClosure();
  await requestSubstitution().expect(200);

  await createTestAdvisory(staff, {
    destinationId: 'gulmarg',
    startDate: '2027-07-21',
    endDate: '2027-07-21',
  });

  expect(await fetchNeedsChoice(traveller, booking)).toBe(true);
});

test('a closure that grows to a second visit asks the party again', async () => {
  const { staff, path, requestSubstitution } = await setUpDayClosure({
    itinerary: [
      { day: 2, text: 'The glacier.', destinationIds: ['sonmarg'] },
      { day: 3, text: 'The lake.', destinationIds: ['sonmarg'] },
    ],
  });
  await requestSubstitution().expect(200);

  const { body } = await staff.patch(path, { endDate: '2027-07-22' });

  expect(body).toMatchObject({ substitutedCount: 0, pendingCount: 1 });
});

test('a substitution does not make the booking outdated against its package', async () => {
  const { staff, departure, requestSubstitution } = await setUpDayClosure();

  await requestSubstitution().expect(200);

  expect(
    await readBody(
      staff.get(`/staff/packages/${departure.packageId}/outdated-bookings`),
    ),
  ).toEqual({
    bookingCount: 0,
  });
});

test('a closed destination is rejected as the substitute', async () => {
  const { requestSubstitution } = await setUpDayClosure();

  const { body } = await requestSubstitution({ destinationIds: ['sonmarg'] });

  expect(body.fieldErrors).toEqual({
    destinationIds: 'Sonmarg is closed on that day.',
  });
});

test('a closure that has grown to two days is rejected', async () => {
  const { staff, path, requestSubstitution } = await setUpDayClosure();
  await readBody(staff.patch(path, { endDate: '2027-07-22' }));

  const { body } = await requestSubstitution();

  expect(body.code).toBe('not_one_day_closure');
});

test('a lifted closure is rejected', async () => {
  const { staff, closure, requestSubstitution } = await setUpDayClosure();
  await liftTestAdvisory(staff, closure);

  const { body } = await requestSubstitution();

  expect(body.code).toBe('closure_over');
});
