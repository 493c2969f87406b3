import { describe, expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  buildBookingRequest,
  createTestBooking,
  createTestDeparture,
  fetchBooking,
  payTestBooking,
  setUpDeparture,
  UNKNOWN_ID,
} from '../support/builders.ts';
import {
  fetchFieldValues,
  setUpPackage,
  setUpStaff,
} from '../support/catalogueBuilders.ts';
import { createTestAdvisory } from '../support/trips.ts';

async function setUpEditor() {
  const fixture = await setUpDeparture();
  return {
    ...fixture,
    staff: await fixture.server.signInStaff(),
    departurePath: `/staff/departures/${fixture.departure.id}`,
    listPath: `/staff/packages/${fixture.departure.packageId}/departures`,
  };
}

function postWeeklyDepartures(staff, { packageId }, dateRange) {
  return staff.post('/staff/departures/weekly', {
    packageId,
    seatsTotal: 12,
    ...dateRange,
  });
}

describe('create', () => {
  test('every departure of a group package is a fixed group', async () => {
    const { server, travelPackage } = await setUpPackage({ category: 'group' });

    const departure = await createTestDeparture(server, {
      packageId: travelPackage.id,
      fixedGroup: false,
    });

    expect(departure.fixedGroup).toBe(true);
  });

  test('a departure of an unknown package is rejected', async () => {
    const { staff } = await setUpStaff();

    const response = await staff.post('/staff/departures', {
      packageId: UNKNOWN_ID,
      startDate: '2027-07-20',
      seatsTotal: 10,
    });

    expect(response.status).toBe(404);
  });

  test('weekly repetition includes both bounds and skips an existing date', async () => {
    const { staff, departure } = await setUpEditor();

    const result = await readBody(
      postWeeklyDepartures(staff, departure, {
        startDate: '2027-07-13',
        untilDate: '2027-07-27',
      }),
    );

    expect(result).toMatchObject({
      departures: [
        { startDate: '2027-07-13', seatsTotal: 12 },
        { startDate: '2027-07-27', seatsTotal: 12 },
      ],
      skippedDates: ['2027-07-20'],
    });
  });

  test.each([
    ['2027-02-28', '2027-03-31', { startDate: 'That date has passed.' }],
    [
      '2027-04-02',
      '2027-04-01',
      { untilDate: "The last date can't be before the first." },
    ],
    [
      '2027-04-01',
      '2028-04-02',
      { untilDate: 'Add up to a year of departures at a time.' },
    ],
    ['soon', '2027-04-01', { startDate: 'Enter a valid date.' }],
  ])(
    'the range %s to %s is rejected',
    async (startDate, untilDate, expectedErrors) => {
      const { staff, departure } = await setUpEditor();

      const response = await postWeeklyDepartures(staff, departure, {
        startDate,
        untilDate,
      });

      expect(response.body.fieldErrors).toEqual(expectedErrors);
    },
  );
});

describe('list', () => {
  test('the second page continues the upcoming departures', async () => {
    const { staff, departure, listPath } = await setUpEditor();
    await postWeeklyDepartures(staff, departure, {
      startDate: '2027-07-20',
      untilDate: '2027-12-14',
    });
    const { nextCursor } = await readBody(staff.get(listPath));

    const dates = await fetchFieldValues(
      staff,
      `${listPath}?cursor=${nextCursor}`,
      'startDate',
    );

    expect(dates).toEqual(['2027-12-07', '2027-12-14']);
  });

  test('past departures are listed latest first', async () => {
    const { server, staff, departure, listPath } = await setUpEditor();
    await postWeeklyDepartures(staff, departure, {
      startDate: '2027-03-01',
      untilDate: '2027-03-15',
    });
    await server.advanceClockTo('2027-03-15T04:30:00Z');

    const dates = await fetchFieldValues(
      staff,
      `${listPath}?period=past`,
      'startDate',
    );

    expect(dates).toEqual(['2027-03-08', '2027-03-01']);
  });
});

test.each([
  { isClosure: true, expected: [false] },
  { isClosure: false, expected: [true] },
])(
  'an advisory with isClosure=$isClosure lists isOperating as $expected',
  async ({ isClosure, expected }) => {
    const { staff, listPath } = await setUpEditor();

    await createTestAdvisory(staff, { isClosure });

    expect(await fetchFieldValues(staff, listPath, 'isOperating')).toEqual(
      expected,
    );
  },
);

describe('without bookings', () => {
  test('a patch changes only the given fields', async () => {
    const { staff, departurePath } = await setUpEditor();
    await readBody(staff.patch(departurePath, { fixedGroup: true }));

    await readBody(staff.patch(departurePath, { startDate: '2027-08-01' }));

    expect(await readBody(staff.get(departurePath))).toMatchObject({
      startDate: '2027-08-01',
      endDate: '2027-08-04',
      seatsTotal: 10,
      fixedGroup: true,
      active: true,
      hasBookings: false,
    });
  });

  test.each([
    [{ startDate: '2027-02-28' }, { startDate: 'That date has passed.' }],
    [
      { packageId: UNKNOWN_ID },
      { packageId: "A departure can't move to another package." },
    ],
  ])('%j is rejected at its field', async (changes, expectedErrors) => {
    const { staff, departurePath } = await setUpEditor();

    const response = await staff.patch(departurePath, changes);

    expect(response.body.fieldErrors).toEqual(expectedErrors);
  });

  test('the departure can be deleted', async () => {
    const { staff, departurePath, listPath } = await setUpEditor();

    await readBody(staff.delete(departurePath));

    expect(await fetchFieldValues(staff, listPath, 'startDate')).toEqual([]);
  });
});

describe('with a booking of 2 seats', () => {
  async function setUpBookedEditor() {
    const fixture = await setUpEditor();
    return {
      ...fixture,
      booking: await createTestBooking(fixture.traveller, fixture.departure),
    };
  }

  test('the whole form is accepted with 2 seats and the same date', async () => {
    const { staff, departure, departurePath } = await setUpBookedEditor();

    const result = await readBody(
      staff.patch(departurePath, { ...departure, seatsTotal: 2 }),
    );

    expect(result).toMatchObject({
      seatsTotal: 2,
      seatsLeft: 0,
      hasBookings: true,
    });
  });

  test('the seats cannot go below 2', async () => {
    const { staff, departurePath } = await setUpBookedEditor();

    const response = await staff.patch(departurePath, { seatsTotal: 1 });

    expect(response.status).toBe(409);
    expect(response.body.fieldErrors).toEqual({
      seatsTotal: '2 seats are already booked or held.',
    });
  });

  test('the date cannot change', async () => {
    const { staff, departurePath } = await setUpBookedEditor();

    const response = await staff.patch(departurePath, {
      startDate: '2027-07-21',
    });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'has_bookings' },
    });
  });

  test('the departure cannot be deleted', async () => {
    const { staff, departurePath } = await setUpBookedEditor();

    const response = await staff.delete(departurePath);

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'has_bookings' },
    });
  });

  test('deactivation stops new bookings', async () => {
    const { staff, traveller, departure, departurePath } =
      await setUpBookedEditor();
    await readBody(staff.patch(departurePath, { active: false }));

    const response = await traveller.post(
      '/bookings',
      buildBookingRequest(departure),
    );

    expect(response.body.code).toBe('sales_closed');
  });

  test('deactivation keeps a paid booking', async () => {
    const { staff, traveller, booking, departurePath } =
      await setUpBookedEditor();
    await payTestBooking(traveller, booking);

    await readBody(staff.patch(departurePath, { active: false }));

    expect((await fetchBooking(traveller, booking)).status).toBe(
      'advance_paid',
    );
  });
});
