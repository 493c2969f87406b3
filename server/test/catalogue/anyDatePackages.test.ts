import { describe, expect, test } from 'vitest';
import {
  setUpAnyDate,
  createAnyDateBooking,
  buildAvailability,
  setUpFullDay,
  postAnyDateBooking,
  postStaffAnyDateBooking,
} from '../support/anyDate.ts';
import {
  buildPackageInput,
  fetchBooking,
  createTestPackage,
} from '../support/builders.ts';
import {
  setUpStaff,
  fetchPackage,
  fetchFieldValues,
  fetchTitles,
  setUpPackage,
} from '../support/catalogueBuilders.ts';
import { raceOnRow } from '../support/races.ts';
import { fetchItems } from '../support/serverClient.ts';
import type { TestServer } from '../support/testServer.ts';
import { createTestAdvisory } from '../support/trips.ts';

const ONE_DAY = { startDate: '2027-07-20', endDate: '2027-07-20' };

/** The package offers only 20 July 2027, and a hold fills it. */
async function setUpFullPackage() {
  const fixture = await setUpAnyDate(ONE_DAY);
  await createAnyDateBooking(fixture.traveller, fixture.travelPackage);
  return fixture;
}

describe('editing', () => {
  test('a package keeps its availability', async () => {
    const { travelPackage } = await setUpAnyDate();

    expect(travelPackage.availability).toEqual({
      startDate: '2027-06-01',
      endDate: '2027-08-31',
      noticeDays: 3,
      maxBookingsPerDay: 1,
    });
  });

  test.each([
    [{ endDate: '2027-05-31' }, 'availability.endDate'],
    [{ noticeDays: -1 }, 'availability.noticeDays'],
    [{ maxBookingsPerDay: 0 }, 'availability.maxBookingsPerDay'],
  ])('%o gets an error on %s', async (overrides, fieldName) => {
    const { staff } = await setUpStaff();

    const response = await staff.post(
      '/staff/packages',
      buildPackageInput({ availability: buildAvailability(overrides) }),
    );

    expect(Object.keys(response.body.fieldErrors)).toEqual([fieldName]);
  });

  test('an edit of another field keeps the availability', async () => {
    const { staff, travelPackage } = await setUpAnyDate();

    const response = await staff.patch(`/staff/packages/${travelPackage.id}`, {
      title: 'Lake',
    });

    expect(response.body.firstOpenDate).toBe('2027-06-01');
  });

  test('a copy has the same availability', async () => {
    const { staff, travelPackage } = await setUpAnyDate();

    const response = await staff.post(
      `/staff/packages/${travelPackage.id}/duplicate`,
    );

    expect(response.body.availability).toEqual(buildAvailability());
  });

  test('removing the availability leaves its bookings', async () => {
    const { staff, traveller, travelPackage, booking } = await setUpFullDay();

    await staff
      .patch(`/staff/packages/${travelPackage.id}`, { availability: null })
      .expect(200);

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'pending_payment',
      startDate: '2027-07-20',
    });
  });

  test('the length cannot change under a concurrent booking', async () => {
    const { server, staff, traveller, travelPackage } = await setUpAnyDate();

    const responses = await raceOnRow(
      server,
      { table: 'users', id: traveller.user.id },
      [
        () => postAnyDateBooking(traveller, travelPackage),
        () => staff.patch(`/staff/packages/${travelPackage.id}`, { days: 5 }),
      ],
    );

    expect(responses.map(({ status }) => status)).toEqual([201, 409]);
  });

  test('a package without bookings can be deleted', async () => {
    const { staff, travelPackage } = await setUpAnyDate();

    await staff.delete(`/staff/packages/${travelPackage.id}`).expect(204);
  });

  test('a package with a booking cannot be deleted', async () => {
    const { staff, travelPackage } = await setUpFullDay();

    await staff.delete(`/staff/packages/${travelPackage.id}`).expect(409);
  });
});

describe('the first open date', () => {
  test('follows the notice period', async () => {
    const { travelPackage } = await setUpAnyDate({ startDate: '2027-01-01' });

    expect(travelPackage.firstOpenDate).toBe('2027-03-04');
  });

  test('skips a full day', async () => {
    const { server, traveller, travelPackage } = await setUpAnyDate();

    await createAnyDateBooking(traveller, travelPackage, {
      startDate: '2027-06-01',
    });

    expect((await fetchPackage(server, travelPackage)).firstOpenDate).toBe(
      '2027-06-02',
    );
  });

  test('skips a closure', async () => {
    const { server, staff, travelPackage } = await setUpAnyDate();

    await createTestAdvisory(staff, {
      startDate: '2027-06-04',
      endDate: '2027-06-10',
    });

    expect((await fetchPackage(server, travelPackage)).firstOpenDate).toBe(
      '2027-06-11',
    );
  });

  test('is null after the availability has ended', async () => {
    const { travelPackage } = await setUpAnyDate({
      startDate: '2027-01-01',
      endDate: '2027-03-03',
    });

    expect(travelPackage.firstOpenDate).toBeNull();
  });

  test('is on the wishlist', async () => {
    const { traveller, travelPackage } = await setUpAnyDate();

    await traveller.put(`/me/wishlist/${travelPackage.id}`);

    expect(
      await fetchFieldValues(traveller, '/me/wishlist', 'firstOpenDate'),
    ).toEqual(['2027-06-01']);
  });
});

describe('search', () => {
  test.each([
    ['search=honeymoon in july', ['2027-07-01']],
    ['search=honeymoon in september', []],
    ['minStartDate=2027-08-31', ['2027-08-31']],
    ['minStartDate=2027-09-01', []],
    ['maxStartDate=2027-06-01', ['2027-06-01']],
    ['maxStartDate=2027-05-31', []],
  ])('%s finds the first open dates %o', async (query, expectedDates) => {
    const { server } = await setUpAnyDate();

    const dates = await fetchFieldValues(
      server.guest,
      `/packages?${query}`,
      'firstOpenDate',
    );

    expect(dates).toEqual(expectedDates);
  });

  test('a date filter omits a package whose days in it are full', async () => {
    const { server } = await setUpFullDay();

    const titles = await fetchTitles(
      server.guest,
      '/packages?minStartDate=2027-07-20&maxStartDate=2027-07-20',
    );

    expect(titles).toEqual([]);
  });

  test("an any-date package sets its category's lowest price", async () => {
    const { server } = await setUpAnyDate();
    await createTestPackage(server, { pricePerPersonPaise: 5_000_00 });

    expect(await fetchItems(server.guest, '/categories')).toMatchObject([
      { isBookable: true, fromPricePaise: 12_999_00 },
    ]);
  });
});

describe('a budget match', () => {
  async function fetchBudgetAvailability(server: TestServer) {
    const [match] = await fetchItems(
      server.guest,
      '/packages?budgetPaise=5000000&travellers=2',
    );
    return match.budget.availability;
  }

  test('is bookable with an open day', async () => {
    const { server } = await setUpAnyDate();

    expect(await fetchBudgetAvailability(server)).toBe('bookable');
  });

  test('is too full when every day is full', async () => {
    const { server } = await setUpFullPackage();

    expect(await fetchBudgetAvailability(server)).toBe('too_full');
  });

  test('is closed when a closure stops every day', async () => {
    const { server, staff } = await setUpAnyDate(ONE_DAY);

    await createTestAdvisory(staff);

    expect(await fetchBudgetAvailability(server)).toBe('closed');
  });

  test('has no dates when only staff have sold one', async () => {
    const { server, staff, travelPackage } = await setUpPackage();

    await postStaffAnyDateBooking(staff, travelPackage).expect(201);

    expect(await fetchBudgetAvailability(server)).toBe('no_dates');
  });
});
