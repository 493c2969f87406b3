import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import { payTestBooking } from '../support/builders.ts';
import {
  cancelAsOperator,
  createPaidStaffBooking,
  createTestStaffBooking,
  insertBookingCopies,
  setUpStaffDeparture,
  setUpProgressedBooking,
} from '../support/staffBuilders.ts';
import { setUpTrip } from '../support/trips.ts';

/** The filters under which at least one booking is counted. */
async function fetchMatchingFilters(staff) {
  const { items } = await readBody(staff.get('/staff/booking-counts'));
  return items.filter(({ count }) => count > 0).map(({ filter }) => filter);
}

test.each([
  [[], ['all', 'to_confirm', 'balance_due']],
  [['confirmed'], ['all', 'balance_due', 'confirmed']],
  [
    ['confirmed', 'on_trip'],
    ['all', 'balance_due', 'on_trip'],
  ],
  [
    ['confirmed', 'on_trip', 'completed'],
    ['all', 'balance_due', 'completed'],
  ],
])(
  'an advance-paid booking moved through %j counts under %j',
  async (statuses, expectedFilters) => {
    const { staff } = await setUpProgressedBooking(statuses);

    expect(await fetchMatchingFilters(staff)).toEqual(expectedFilters);
  },
);

test('a fully paid booking only waits for confirmation', async () => {
  const { staff, traveller, booking } = await setUpTrip();

  await payTestBooking(traveller, booking);

  expect(await fetchMatchingFilters(staff)).toEqual(['all', 'to_confirm']);
});

test('a cancelled booking has no balance due', async () => {
  const { staff, booking } = await setUpTrip();

  await cancelAsOperator(staff, booking);

  expect(await fetchMatchingFilters(staff)).toEqual(['all', 'cancelled']);
});

test('an unpaid hold is not overdue, even with its total due today', async () => {
  const { staff, departure } = await setUpStaffDeparture({
    startDate: '2027-03-04',
  });

  await createTestStaffBooking(staff, departure);

  expect(await fetchMatchingFilters(staff)).toEqual(['all', 'held']);
});

test('an ended hold counts as expired', async () => {
  const { server, staff, departure } = await setUpStaffDeparture();
  const { holdExpiresAt } = await createTestStaffBooking(staff, departure);

  await server.advanceClockTo(holdExpiresAt);

  expect(await fetchMatchingFilters(staff)).toEqual(['all', 'expired']);
});

test.each([
  ['2027-03-02T18:29:59Z', []],
  ['2027-03-02T18:30:00Z', [{ overdueDays: 0 }]],
  ['2027-03-05T04:30:00Z', [{ overdueDays: 2 }]],
])(
  'at %s, a balance due on 3 March gives the overdue list %j',
  async (instant, expectedItems) => {
    const { server, staff, departure } = await setUpStaffDeparture({
      startDate: '2027-03-10',
    });
    await createPaidStaffBooking(staff, departure);
    await server.advanceClockTo(instant);

    const response = await staff.get('/staff/bookings?filter=overdue');

    expect(response.body.items).toMatchObject(expectedItems);
  },
);

test('a filter and a search apply together', async () => {
  const { staff, departure } = await setUpStaffDeparture();
  await createTestStaffBooking(staff, departure);
  await createPaidStaffBooking(staff, departure, {
    travellerNames: ['Rohan Iyer', 'Dev Iyer'],
  });
  const { id } = await createPaidStaffBooking(staff, departure);

  const response = await staff.get(
    '/staff/bookings?filter=to_confirm&search=aarav+sharma',
  );

  expect(response.body.items).toMatchObject([{ id }]);
});

test.each([
  [1000, {}],
  [100, { search: 'aarav' }],
])('counting stops at %i for the query %j', async (expectedCount, query) => {
  const { server, staff, departure } = await setUpStaffDeparture();
  await insertBookingCopies(
    server,
    await createTestStaffBooking(staff, departure),
    1000,
  );

  const response = await staff.get('/staff/booking-counts').query(query);

  expect(response.body.items).toContainEqual({
    filter: 'all',
    count: expectedCount,
    isCapped: true,
  });
});

test('reports an unknown filter at its field', async () => {
  const { staff } = await setUpStaffDeparture();

  const response = await staff.get('/staff/bookings?filter=late');

  expect(response.body.fieldErrors).toEqual({
    filter: 'This is not a valid value.',
  });
});
