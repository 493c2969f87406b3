import { expect, test } from 'vitest';
import { createPaidBooking } from '../support/builders.ts';
import { changeTestBooking, FAMILY_NAMES } from '../support/changes.ts';
import { requestCancellation } from '../support/money.ts';
import {
  fetchDepartureReservations,
  fetchReservations,
  patchReservation,
  createTestReservations,
  reserveForDeparture,
  setUpReservedTrip,
  setUpSoldStays,
} from '../support/reservations.ts';
import {
  createAlternativeDeparture,
  createTestAdvisory,
  fetchVoucher,
  liftTestAdvisory,
  requestReschedule,
} from '../support/trips.ts';

/** For the driver, the first stay and the last stay. */
async function fetchReasons({ staff, booking }) {
  const { reservations } = await fetchReservations(staff, booking);
  return reservations.map(({ outdatedReasons }) => outdatedReasons);
}

async function setUpMovedTrip() {
  const fixture = await setUpReservedTrip();
  const { server, staff, booking, departure } = fixture;
  const target = await createAlternativeDeparture(server, departure);
  await requestReschedule(staff, booking, target).expect(200);
  return { ...fixture, trip: await fetchReservations(staff, booking) };
}

test('a move flags every reservation', async () => {
  expect(await fetchReasons(await setUpMovedTrip())).toEqual([
    ['moved'],
    ['moved'],
    ['moved'],
  ]);
});

test('a moved reservation is offered the same nights of the new dates', async () => {
  const { trip } = await setUpMovedTrip();

  expect(trip.reservations[2].matchingSchedule).toEqual({
    startDate: '2027-08-23',
    endDate: '2027-08-25',
    roomCount: 1,
  });
});

test('a moved reservation leaves the voucher', async () => {
  const { traveller, booking } = await setUpMovedTrip();

  expect(await fetchVoucher(traveller, booking)).toMatchObject({
    driver: null,
    stays: [],
  });
});

test('a move back clears the flags', async () => {
  const fixture = await setUpMovedTrip();

  await requestReschedule(fixture.staff, fixture.booking, fixture.departure);

  expect(await fetchReasons(fixture)).toEqual([[], [], []]);
});

test('a review with the new dates clears that one flag', async () => {
  const fixture = await setUpMovedTrip();
  const { staff, trip, lastStay } = fixture;

  await patchReservation(staff, lastStay, {
    startDate: '2027-08-23',
    endDate: '2027-08-25',
    reviewedVersion: trip.version,
  });

  expect(await fetchReasons(fixture)).toEqual([['moved'], ['moved'], []]);
});

test('a review that keeps dates outside the trip is rejected', async () => {
  const { staff, trip, lastStay } = await setUpMovedTrip();

  const { body } = await patchReservation(staff, lastStay, {
    reviewedVersion: trip.version,
  });

  expect(body.message).toBe('The trip runs from 20 Aug 2027 to 25 Aug 2027.');
});

test('a review of an earlier version of the trip is rejected', async () => {
  const { staff, booking, firstStay } = await setUpReservedTrip();
  const { version } = await fetchReservations(staff, booking);
  await changeTestBooking(staff, booking, { roomCount: 2 });

  const { body } = await patchReservation(staff, firstStay, {
    reviewedVersion: version,
  });

  expect(body.code).toBe('trip_changed');
});

test('an outdated reservation is not confirmed in a batch', async () => {
  const { staff, firstStay } = await setUpMovedTrip();

  const { body } = await staff.post('/staff/reservations/confirm', {
    reservationIds: [firstStay.id],
  });

  expect(body.code).toBe('reservation_changed');
});

test.for([
  [
    { travellerNames: FAMILY_NAMES.slice(0, 3) },
    [['party'], ['party'], ['party']],
  ],
  [{ roomCount: 2 }, [[], ['rooms'], ['rooms']]],
  [{ endDate: '2027-07-26' }, [['length'], [], ['length']]],
  [
    { adjustments: [{ description: 'Cake', amountPaise: 500_00 }] },
    [[], [], []],
  ],
])('the change %j gives the flags %j', async ([change, expectedReasons]) => {
  const fixture = await setUpReservedTrip();

  await changeTestBooking(fixture.staff, fixture.booking, change);

  expect(await fetchReasons(fixture)).toEqual(expectedReasons);
});

test('a new tier flags the stays', async () => {
  const fixture = await setUpReservedTrip();
  const { staff, booking, luxury } = fixture;

  await changeTestBooking(staff, booking, { tierId: luxury.id });

  expect(await fetchReasons(fixture)).toEqual([[], ['tier'], ['tier']]);
});

test('a cancellation flags every reservation and cancels none', async () => {
  const { staff, traveller, booking } = await setUpReservedTrip();

  await requestCancellation(traveller, booking);

  expect((await fetchReservations(staff, booking)).reservations).toMatchObject(
    Array(3).fill({ status: 'confirmed', outdatedReasons: ['cancelled'] }),
  );
});

test("cancelling a cancelled booking's reservation clears its flag", async () => {
  const fixture = await setUpReservedTrip();
  const { staff, traveller, booking, transport } = fixture;
  await requestCancellation(traveller, booking);

  await patchReservation(staff, transport, { status: 'cancelled' });

  expect((await fetchReasons(fixture))[0]).toEqual([]);
});

test('a closure flags every reservation', async () => {
  const fixture = await setUpReservedTrip();

  await createTestAdvisory(fixture.staff);

  expect(await fetchReasons(fixture)).toEqual(Array(3).fill(['closure']));
});

test('lifting the closure clears the flags', async () => {
  const fixture = await setUpReservedTrip();
  const advisory = await createTestAdvisory(fixture.staff);

  await liftTestAdvisory(fixture.staff, advisory);

  expect(await fetchReasons(fixture)).toEqual([[], [], []]);
});

test("a booking that joins a group flags the group's stay", async () => {
  const { staff, traveller, departure, chinar } = await setUpSoldStays({
    fixedGroup: true,
  });
  await reserveForDeparture(staff, departure, { hotelId: chinar.id });

  await createPaidBooking(traveller, departure);

  expect(await fetchDepartureReservations(staff, departure)).toMatchObject({
    reservations: [
      {
        outdatedReasons: ['party', 'rooms'],
        matchingSchedule: { roomCount: 2 },
      },
    ],
  });
});

test.for([
  ['2027-07-25', [{ title: 'Aarav Sharma', endDate: '2027-07-25' }]],
  ['2027-07-26', []],
])(
  'a second trip of the driver from %s has the overlaps %j',
  async ([startDate, expectedOverlaps]) => {
    const { server, staff, traveller, departure, driver } =
      await setUpReservedTrip();
    const otherBooking = await createPaidBooking(
      traveller,
      await createAlternativeDeparture(server, departure, { startDate }),
    );

    const trip = await createTestReservations(staff, otherBooking, {
      driverId: driver.id,
    });

    expect(trip.reservations[0].overlaps).toMatchObject(expectedOverlaps);
  },
);

test.for([
  [false, 1],
  [true, 0],
])(
  'with fixedGroup %s, one driver for two bookings of a departure has %i overlaps',
  async ([fixedGroup, expectedCount]) => {
    const { staff, traveller, departure, booking, driver } =
      await setUpSoldStays({ fixedGroup });
    const otherBooking = await createPaidBooking(traveller, departure);
    await createTestReservations(staff, booking, { driverId: driver.id });

    const trip = await createTestReservations(staff, otherBooking, {
      driverId: driver.id,
    });

    expect(trip.reservations[0].overlaps).toHaveLength(expectedCount);
  },
);
