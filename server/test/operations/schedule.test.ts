import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import { createTestDeparture } from '../support/builders.ts';
import {
  createPaidStaffBooking,
  setUpStaffDeparture,
} from '../support/staffBuilders.ts';
import { createTestAdvisory, setUpTrip } from '../support/trips.ts';

function fetchSchedule(staff, query = {}) {
  return readBody(staff.get('/staff/schedule').query(query));
}

test.each([
  ['2027-03-05T18:29:59Z', 1],
  ['2027-03-05T18:30:00Z', 0],
])(
  'at %s, a booked trip of 2 to 5 March gives %i items',
  async (instant, expectedCount) => {
    const { server, staff, departure } = await setUpStaffDeparture({
      startDate: '2027-03-02',
    });
    await createPaidStaffBooking(staff, departure);

    await server.advanceClockTo(instant);

    expect((await fetchSchedule(staff)).items).toHaveLength(expectedCount);
  },
);

test('omits a departure that started yesterday without travellers', async () => {
  const { server, staff } = await setUpStaffDeparture({
    startDate: '2027-03-02',
  });

  await server.advanceClockTo('2027-03-03T04:30:00Z');

  expect((await fetchSchedule(staff)).items).toEqual([]);
});

test('the booked scope omits an empty departure', async () => {
  const { server, staff, departure } = await setUpTrip();
  await createTestDeparture(server);

  const { items } = await fetchSchedule(staff, { scope: 'booked' });

  expect(items).toMatchObject([{ id: departure.id }]);
});

test('filters by package', async () => {
  const { server, staff } = await setUpStaffDeparture();
  const { id, packageId } = await createTestDeparture(server);

  const { items } = await fetchSchedule(staff, { packageId });

  expect(items).toMatchObject([{ id }]);
});

test('the second page continues by start date', async () => {
  const { server, staff, departure } = await setUpStaffDeparture({
    startDate: '2027-07-20',
  });
  await Promise.all(
    range(10, 31).map((day) =>
      createTestDeparture(server, {
        packageId: departure.packageId,
        startDate: `2027-05-${day}`,
      }),
    ),
  );
  const { nextCursor } = await fetchSchedule(staff);

  const page = await fetchSchedule(staff, { cursor: nextCursor });

  expect(page).toMatchObject({
    items: [{ startDate: '2027-05-30' }, { startDate: '2027-07-20' }],
    nextCursor: null,
  });
});

test('a departure under a closure is not operating', async () => {
  const { staff } = await setUpTrip();

  await createTestAdvisory(staff, { isClosure: true });

  expect((await fetchSchedule(staff)).items).toMatchObject([
    { isOperating: false },
  ]);
});
