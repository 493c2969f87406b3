import { expect, test } from 'vitest';
import { notifyWaitlist } from '../../src/modules/waitlist/scheduledTasks.ts';
import { fetchItems } from '../support/serverClient.ts';
import {
  createTestBooking,
  createTestDeparture,
  HOLD_SECONDS,
  payTestBooking,
  setUpHold,
  UNKNOWN_ID,
} from '../support/builders.ts';
import { requestCancellation } from '../support/money.ts';
import { recordPushes } from '../support/push.ts';
import {
  createAlternativeDeparture,
  createTestAdvisory,
  requestReschedule,
} from '../support/trips.ts';

function joinWaitlist(client, departure, travellers = 2) {
  return client.put(`/waitlist/${departure.id}`, { travellers });
}

/** A hold has both seats of the departure, and `subscriber` waits for two. */
async function setUpWaitlist(departureOverrides = {}) {
  const fixture = await setUpHold({ seatsTotal: 2, ...departureOverrides });
  const { server, departure } = fixture;
  const subscriber = await server.signIn('sana@example.com');
  await joinWaitlist(subscriber, departure).expect(204);
  return {
    ...fixture,
    subscriber,
    staff: await server.signInStaff(),
    listPushes: await recordPushes(server, subscriber),
  };
}

test('an entry is listed for its user only', async () => {
  const { traveller, subscriber, departure } = await setUpWaitlist();

  expect(await fetchItems(subscriber, '/waitlist')).toMatchObject([
    {
      departureId: departure.id,
      packageTitle: 'Dal Lake Romance',
      travellers: 2,
      seatsLeft: 0,
      isBookable: false,
      notifiedAt: null,
    },
  ]);
  expect(await fetchItems(traveller, '/waitlist')).toEqual([]);
});

test('a cancellation notifies a party that now fits', async () => {
  const { traveller, departure, booking, listPushes } = await setUpWaitlist();

  await requestCancellation(traveller, booking);

  expect(await listPushes()).toMatchObject([
    {
      title: 'Seats have opened',
      url: `pamposh://packages/${departure.packageId}?departureId=${departure.id}&travellerCount=2`,
    },
  ]);
});

test('an expired hold marks the entry as notified', async () => {
  const { server, subscriber } = await setUpWaitlist();

  await server.advanceClock(HOLD_SECONDS);

  expect(await fetchItems(subscriber, '/waitlist')).toMatchObject([
    { isBookable: true, notifiedAt: '2027-03-01T04:45:00.000Z' },
  ]);
});

test('a rescheduled booking notifies', async () => {
  const { server, staff, departure, booking, listPushes } =
    await setUpWaitlist();

  await requestReschedule(
    staff,
    booking,
    await createAlternativeDeparture(server, departure),
  );

  expect(await listPushes()).toHaveLength(1);
});

test.for([
  [3, 0],
  [4, 1],
])(
  'raising the seats to %i sends %i notifications',
  async ([seatsTotal, expectedCount]) => {
    const { staff, departure, listPushes } = await setUpWaitlist();

    await staff
      .patch(`/staff/departures/${departure.id}`, { seatsTotal })
      .expect(200);

    expect(await listPushes()).toHaveLength(expectedCount);
  },
);

test('a second release of seats does not notify again', async () => {
  const { server, traveller, departure, listPushes } = await setUpWaitlist();
  await server.advanceClock(HOLD_SECONDS);

  await requestCancellation(
    traveller,
    await createTestBooking(traveller, departure),
  );

  expect(await listPushes()).toHaveLength(1);
});

test('joining again after the seats went asks for another notification', async () => {
  const { server, traveller, subscriber, departure, listPushes } =
    await setUpWaitlist();
  await server.advanceClock(HOLD_SECONDS);
  await createTestBooking(traveller, departure);

  await joinWaitlist(subscriber, departure);
  await server.advanceClock(HOLD_SECONDS);

  expect(await listPushes()).toHaveLength(2);
});

test('concurrent processes notify once', async () => {
  const { server, traveller, booking, listPushes } = await setUpWaitlist();
  await requestCancellation(traveller, booking);

  await Promise.all(
    Array.from({ length: 5 }, () => notifyWaitlist(server.context)),
  );

  expect(await listPushes()).toHaveLength(1);
});

test('seats that a closure releases notify nobody', async () => {
  const { staff, listPushes } = await setUpWaitlist();

  await createTestAdvisory(staff);

  expect(await listPushes()).toEqual([]);
});

test('a user who has left is not notified', async () => {
  const { server, subscriber, departure, listPushes } = await setUpWaitlist();

  await subscriber.delete(`/waitlist/${departure.id}`);
  await server.advanceClock(HOLD_SECONDS);

  expect(await listPushes()).toEqual([]);
});

test("leaving keeps another user's entry", async () => {
  const { traveller, subscriber, departure } = await setUpWaitlist();

  await traveller.delete(`/waitlist/${departure.id}`).expect(204);

  expect(await fetchItems(subscriber, '/waitlist')).toHaveLength(1);
});

test('booking the departure ends the entry', async () => {
  const { server, subscriber, departure } = await setUpWaitlist();
  await server.advanceClock(HOLD_SECONDS);

  await createTestBooking(subscriber, departure);

  expect(await fetchItems(subscriber, '/waitlist')).toEqual([]);
});

test('a cancelled hold keeps the entry', async () => {
  const { server, subscriber, departure } = await setUpWaitlist();
  await server.advanceClock(HOLD_SECONDS);
  const hold = await createTestBooking(subscriber, departure);

  await requestCancellation(subscriber, hold);

  expect(await fetchItems(subscriber, '/waitlist')).toHaveLength(1);
});

test('an expired hold keeps the entry', async () => {
  const { server, subscriber, departure } = await setUpWaitlist();
  await server.advanceClock(HOLD_SECONDS);
  await createTestBooking(subscriber, departure);

  await server.advanceClock(HOLD_SECONDS);

  expect(await fetchItems(subscriber, '/waitlist')).toHaveLength(1);
});

test('cancelling a paid booking does not restore the entry', async () => {
  const { server, subscriber, departure } = await setUpWaitlist();
  await server.advanceClock(HOLD_SECONDS);
  const booking = await createTestBooking(subscriber, departure);
  await payTestBooking(subscriber, booking);

  await requestCancellation(subscriber, booking);

  expect(await fetchItems(subscriber, '/waitlist')).toEqual([]);
});

test('an entry is deleted when its start date begins', async () => {
  const { server } = await setUpWaitlist({ startDate: '2027-03-02' });

  await server.advanceClockTo('2027-03-01T18:30:00Z');

  const { rowCount } = await server.context.pool.query(
    'SELECT FROM waitlist_entries',
  );
  expect(rowCount).toBe(0);
});

test('a party that fits is told to book', async () => {
  const { server, subscriber } = await setUpWaitlist();

  const { body } = await joinWaitlist(
    subscriber,
    await createTestDeparture(server, { seatsTotal: 2 }),
  );

  expect(body.code).toBe('seats_available');
});

test.for([0, 11, 1.5])('a party of %d is refused', async (travellers) => {
  const { subscriber, departure } = await setUpWaitlist();

  const { body } = await joinWaitlist(subscriber, departure, travellers);

  expect(body.fieldErrors).toEqual({
    travellers: 'Choose 1 to 10 travellers.',
  });
});

test('an unknown departure is not found', async () => {
  const { subscriber } = await setUpWaitlist();

  expect((await joinWaitlist(subscriber, { id: UNKNOWN_ID })).status).toBe(404);
});

test('a user waits for at most 20 departures', async () => {
  const { server, subscriber } = await setUpWaitlist();

  await Promise.all(
    Array.from({ length: 20 }, async () =>
      joinWaitlist(
        subscriber,
        await createTestDeparture(server, { seatsTotal: 1 }),
      ),
    ),
  );

  expect(await fetchItems(subscriber, '/waitlist')).toHaveLength(20);
});

test("a waitlist and a voucher's note do not block deleting a departure", async () => {
  const { server, staff, subscriber } = await setUpWaitlist();
  const departure = await createTestDeparture(server, { seatsTotal: 1 });
  await joinWaitlist(subscriber, departure).expect(204);
  await staff
    .put(`/staff/departures/${departure.id}/voucher`, { note: 'Bring boots.' })
    .expect(200);

  const response = await staff.delete(`/staff/departures/${departure.id}`);

  expect(response.status).toBe(204);
});
