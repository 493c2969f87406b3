import { expect, test } from 'vitest';
import { fetchBooking } from '../support/builders.ts';
import { recordPushes } from '../support/push.ts';
import { readBody } from '../support/serverClient.ts';
import { setUpTrip, createTestAdvisory } from '../support/trips.ts';

const DUE_DATE_MORNING = '2027-07-13T04:30:00Z';

async function setUpClosedTrip() {
  const fixture = await setUpTrip();
  await createTestAdvisory(fixture.staff);
  return fixture;
}

test('a balance under a closure is not overdue', async () => {
  const { server, staff, traveller, booking } = await setUpClosedTrip();

  await server.advanceClockTo(DUE_DATE_MORNING);

  expect((await fetchBooking(traveller, booking)).overdueDays).toBeNull();
  expect((await readBody(staff.get('/staff/today'))).overdueCount).toBe(0);
});

test('a balance under a closure gets no reminder', async () => {
  const { server, traveller } = await setUpClosedTrip();
  const listPushes = await recordPushes(server, traveller);

  await server.advanceClockTo('2027-07-12T04:30:00Z');

  expect(await listPushes()).toEqual([]);
});

test('Today counts a booking under two closures once', async () => {
  const { staff } = await setUpClosedTrip();

  await createTestAdvisory(staff, { destinationId: 'srinagar' });

  expect(
    (await readBody(staff.get('/staff/today'))).unansweredClosureCount,
  ).toBe(1);
});
