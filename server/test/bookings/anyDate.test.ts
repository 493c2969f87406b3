import { describe, expect, test } from 'vitest';
import { fetchItems, readBody } from '../support/serverClient.ts';
import { runInTransaction } from '../../src/database/transaction.ts';
import { findDepartureForUpdate } from '../../src/modules/catalogue/departures/departureQueries.ts';
import { reserveSeats } from '../../src/modules/catalogue/departures/seats.ts';
import {
  setUpAnyDate,
  postAnyDateBooking,
  countDepartures,
  createAnyDateBooking,
  postStaffAnyDateBooking,
  setUpFullDay,
} from '../support/anyDate.ts';
import {
  setUpDeparture,
  UNKNOWN_ID,
  buildBookingRequest,
  createTestDeparture,
  fetchSeatsBooked,
} from '../support/builders.ts';
import {
  createTestDeal,
  setUpPackage,
  fetchPackage,
  fetchFieldValues,
} from '../support/catalogueBuilders.ts';
import { requestCancellation } from '../support/money.ts';
import { buildStaffBookingRequest } from '../support/staffBuilders.ts';

describe('a traveller', () => {
  test('books a date of their own', async () => {
    const { traveller, travelPackage } = await setUpAnyDate();

    const response = await postAnyDateBooking(traveller, travelPackage);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      status: 'pending_payment',
      startDate: '2027-07-20',
      endDate: '2027-07-23',
      totalPaise: 25_998_00,
      advancePaise: 5_200_00,
      balanceDueDate: '2027-07-13',
    });
  });

  test('gets a quote that stores no departure', async () => {
    const { server, travelPackage } = await setUpAnyDate();

    const response = await server.guest.get(
      `/quotes?packageId=${travelPackage.id}&startDate=2027-07-20&travellers=2`,
    );

    expect(response.body).toMatchObject({
      totalPaise: 25_998_00,
      seatsLeft: 60,
    });
    expect(await countDepartures(server)).toBe(0);
  });

  test('pays the price of an active deal', async () => {
    const { staff, traveller, travelPackage } = await setUpAnyDate();
    await createTestDeal(staff, travelPackage);

    const booking = await createAnyDateBooking(traveller, travelPackage);

    expect(booking.totalPaise).toBe(22_098_00);
  });

  test.each([
    ['2027-05-31', 400],
    ['2027-06-01', 201],
    ['2027-08-31', 201],
    ['2027-09-01', 400],
  ])('who chooses %s of June to August gets %i', async (startDate, status) => {
    const { traveller, travelPackage } = await setUpAnyDate();

    await postAnyDateBooking(traveller, travelPackage, { startDate }).expect(
      status,
    );
  });

  test.each([
    [3, '2027-03-03', 400],
    [3, '2027-03-04', 201],
    [0, '2027-03-01', 400],
    [0, '2027-03-02', 201],
  ])(
    'with %i days of notice who chooses %s gets %i',
    async (noticeDays, startDate, status) => {
      const { traveller, travelPackage } = await setUpAnyDate({
        startDate: '2027-01-01',
        noticeDays,
      });

      await postAnyDateBooking(traveller, travelPackage, { startDate }).expect(
        status,
      );
    },
  );

  test('who chooses a date outside the availability is told the range, and holds nothing', async () => {
    const { server, traveller, travelPackage } = await setUpAnyDate();

    const response = await postAnyDateBooking(traveller, travelPackage, {
      startDate: '2027-09-01',
    });

    expect(response.body.fieldErrors).toEqual({
      startDate: 'Choose a date from 1 Jun 2027 to 31 Aug 2027.',
    });
    expect(await countDepartures(server)).toBe(0);
  });

  test('cannot choose a date of a package that has only departures', async () => {
    const { traveller, departure } = await setUpDeparture();

    const response = await postAnyDateBooking(traveller, {
      id: departure.packageId,
    });

    expect(response.body.fieldErrors).toEqual({
      startDate:
        "This trip can't be booked on a date of your own. Choose a departure, or ask us.",
    });
  });

  test('cannot book an inactive package', async () => {
    const { staff, traveller, travelPackage } = await setUpAnyDate();
    await staff.patch(`/staff/packages/${travelPackage.id}`, { active: false });

    const response = await postAnyDateBooking(traveller, travelPackage);

    expect(response.body.code).toBe('sales_closed');
  });

  test.each([
    [{ startDate: undefined }, 'startDate'],
    [{ packageId: undefined }, 'packageId'],
    [{ packageId: undefined, startDate: undefined }, 'departureId'],
    [{ departureId: UNKNOWN_ID }, 'startDate'],
  ])('who sends %o gets an error on %s', async (overrides, fieldName) => {
    const { traveller, travelPackage } = await setUpAnyDate();

    const response = await postAnyDateBooking(
      traveller,
      travelPackage,
      overrides,
    );

    expect(Object.keys(response.body.fieldErrors)).toEqual([fieldName]);
  });

  test('can hold 10 unpaid seats on one date, across bookings', async () => {
    const { traveller, travelPackage } = await setUpAnyDate({
      maxBookingsPerDay: 5,
    });
    await createAnyDateBooking(traveller, travelPackage, { travellers: 9 });

    const response = await postAnyDateBooking(traveller, travelPackage);

    expect(response.body.code).toBe('too_many_holds');
  });
});

describe('staff', () => {
  test('can book for today, inside the notice period', async () => {
    const { staff, travelPackage } = await setUpAnyDate({
      startDate: '2027-01-01',
    });

    await postStaffAnyDateBooking(staff, travelPackage, {
      startDate: '2027-03-01',
    }).expect(201);
  });

  test('cannot book outside the availability', async () => {
    const { staff, travelPackage } = await setUpAnyDate();

    await postStaffAnyDateBooking(staff, travelPackage, {
      startDate: '2027-09-01',
    }).expect(400);
  });

  test('can sell an unlisted date of a package that has only departures', async () => {
    const { staff, travelPackage } = await setUpPackage();

    await postStaffAnyDateBooking(staff, travelPackage).expect(201);
  });

  test('cannot sell a date that has passed', async () => {
    const { staff, travelPackage } = await setUpPackage();

    await postStaffAnyDateBooking(staff, travelPackage, {
      startDate: '2027-02-28',
    }).expect(400);
  });
});

describe('an unlisted departure', () => {
  test("is in neither the traveller's nor the staff's list of departures", async () => {
    const { server, staff, travelPackage } = await setUpFullDay();

    expect((await fetchPackage(server, travelPackage)).departures).toEqual([]);
    expect(
      await fetchItems(staff, `/staff/packages/${travelPackage.id}/departures`),
    ).toEqual([]);
  });

  test('cannot be quoted, booked or waited for by its id', async () => {
    const { staff, traveller, otherTraveller, booking } = await setUpFullDay();
    await requestCancellation(traveller, booking);
    const id = booking.departureId;

    await otherTraveller
      .get(`/quotes?departureId=${id}&travellers=1`)
      .expect(404);
    await otherTraveller
      .post('/bookings', buildBookingRequest({ id }, { travellers: 1 }))
      .expect(404);
    await staff
      .post('/staff/bookings', buildStaffBookingRequest({ id }))
      .expect(404);
    await otherTraveller.put(`/waitlist/${id}`, { travellers: 2 }).expect(404);
  });

  test('cannot be edited or deleted', async () => {
    const { staff, booking } = await setUpFullDay();
    const path = `/staff/departures/${booking.departureId}`;

    await staff.patch(path, { seatsTotal: 20 }).expect(404);
    await staff.delete(path).expect(404);
  });

  test('leaves its date free for a listed departure', async () => {
    const { server, travelPackage } = await setUpFullDay();

    const departure = await createTestDeparture(server, {
      packageId: travelPackage.id,
    });

    expect(departure).toMatchObject({ startDate: '2027-07-20', seatsLeft: 10 });
  });

  test('takes no seat of a listed departure on its date', async () => {
    const { server, traveller, travelPackage } = await setUpAnyDate();
    const departure = await createTestDeparture(server, {
      packageId: travelPackage.id,
    });

    await createAnyDateBooking(traveller, travelPackage);

    expect(await fetchSeatsBooked(server, departure)).toBe(0);
  });

  test('has a manifest with its party', async () => {
    const { staff, booking } = await setUpFullDay();

    const manifest = await readBody(
      staff.get(`/staff/departures/${booking.departureId}/manifest`),
    );

    expect(manifest).toMatchObject({
      departure: {
        isUnlisted: true,
        leadName: 'Aarav Sharma',
        seatsTotal: 2,
        seatsLeft: 0,
      },
      bookings: [{ id: booking.id }],
    });
  });

  test('is on the schedule only while it has travellers', async () => {
    const { staff, traveller, travelPackage, booking } = await setUpFullDay();
    await createAnyDateBooking(traveller, travelPackage, {
      startDate: '2027-07-21',
    });

    await requestCancellation(traveller, booking);

    expect(
      await fetchFieldValues(staff, '/staff/schedule', 'startDate'),
    ).toEqual(['2027-07-21']);
  });

  test('grows with its party, also on a full day', async () => {
    const { server, booking } = await setUpFullDay();
    const { pool, clock } = server.context;

    await runInTransaction(pool, async (transaction) => {
      const departure = await findDepartureForUpdate(
        transaction,
        booking.departureId,
        clock.now(),
      );
      await reserveSeats(transaction, departure, 3);
    });

    expect(await fetchSeatsBooked(server, { id: booking.departureId })).toBe(5);
  });
});
