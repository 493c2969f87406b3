import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  buildBookingRequest,
  createTestDeparture,
  createTestPackage,
  fetchSeatsBooked,
} from '../support/builders.ts';
import { raceOnRow } from '../support/races.ts';
import {
  buildStaffBookingRequest,
  createTestStaffBooking,
  setUpStaffDeparture,
} from '../support/staffBuilders.ts';

test('holds seats for a customer without an account until the chosen time', async () => {
  const { server, staff, departure } = await setUpStaffDeparture();

  const booking = await createTestStaffBooking(staff, departure);

  expect(booking).toMatchObject({
    userId: null,
    source: 'staff',
    status: 'pending_payment',
    totalPaise: 25_998_00,
    holdExpiresAt: '2027-03-02T04:30:00.000Z',
  });
  expect(await fetchSeatsBooked(server, departure)).toBe(2);
});

test('a phone booking and an app booking cannot both take the last seats', async () => {
  const { server, staff, traveller, departure } = await setUpStaffDeparture({
    seatsTotal: 2,
  });

  const responses = await raceOnRow(
    server,
    { table: 'departures', id: departure.id },
    [
      () => staff.post('/staff/bookings', buildStaffBookingRequest(departure)),
      () => traveller.post('/bookings', buildBookingRequest(departure)),
    ],
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test('an agreed total below the list price becomes a discount', async () => {
  const { staff, departure } = await setUpStaffDeparture();

  const booking = await createTestStaffBooking(staff, departure, {
    agreedTotalPaise: 24_000_00,
  });

  expect(booking).toMatchObject({
    pricePerPersonPaise: 12_999_00,
    discountPaise: 1_998_00,
    totalPaise: 24_000_00,
    advancePaise: 4_800_00,
  });
});

test('an agreed total above the list price raises the price per person', async () => {
  const { staff, departure } = await setUpStaffDeparture();

  const booking = await createTestStaffBooking(staff, departure, {
    agreedTotalPaise: 30_000_00,
  });

  expect(booking).toMatchObject({
    pricePerPersonPaise: 15_000_00,
    discountPaise: 0,
    totalPaise: 30_000_00,
  });
});

test('quotes the advance of an agreed total', async () => {
  const { staff, departure } = await setUpStaffDeparture();

  const response = await staff.get('/staff/quotes').query({
    departureId: departure.id,
    travellers: 2,
    agreedTotalPaise: 24_000_00,
  });

  expect(response.body).toMatchObject({
    advancePaise: 4_800_00,
    balancePaise: 19_200_00,
  });
});

test('the limit of three holds does not apply to staff', async () => {
  const { server, staff, departure } = await setUpStaffDeparture();

  await Promise.all(
    range(4).map(() => createTestStaffBooking(staff, departure)),
  );

  expect(await fetchSeatsBooked(server, departure)).toBe(8);
});

test('books a walk-in on the start date, with the whole total due', async () => {
  const { server, staff, departure } = await setUpStaffDeparture({
    startDate: '2027-03-02',
  });
  await server.advanceClockTo('2027-03-02T03:00:00Z');

  const booking = await createTestStaffBooking(staff, departure);

  expect(booking.advancePaise).toBe(25_998_00);
});

test('rejects a departure whose start date has passed', async () => {
  const { server, staff, departure } = await setUpStaffDeparture({
    startDate: '2027-03-02',
  });
  await server.advanceClockTo('2027-03-02T18:30:00Z');

  const response = await staff.post(
    '/staff/bookings',
    buildStaffBookingRequest(departure, {
      holdExpiresAt: '2027-03-04T04:30:00Z',
    }),
  );

  expect(response.body.code).toBe('sales_closed');
});

test('rejects an inactive package, also on the start date', async () => {
  const { server, staff } = await setUpStaffDeparture();
  const { id: packageId } = await createTestPackage(server, { active: false });
  const departure = await createTestDeparture(server, {
    packageId,
    startDate: '2027-03-02',
  });
  await server.advanceClockTo('2027-03-02T03:00:00Z');

  const response = await staff.post(
    '/staff/bookings',
    buildStaffBookingRequest(departure),
  );

  expect(response.body.code).toBe('sales_closed');
});

test('a hold ends with the start date at the latest', async () => {
  const { staff, departure } = await setUpStaffDeparture();

  const booking = await createTestStaffBooking(staff, departure, {
    holdExpiresAt: '2027-12-01T00:00:00Z',
  });

  expect(booking.holdExpiresAt).toBe('2027-07-20T18:30:00.000Z');
});

test.each([
  [
    { holdExpiresAt: '2027-03-01T04:30:00Z' },
    { holdExpiresAt: 'Choose a time that is still to come.' },
  ],
  [
    { holdExpiresAt: 'tomorrow' },
    { holdExpiresAt: 'Enter a valid date and time.' },
  ],
  [{ agreedTotalPaise: 0 }, { agreedTotalPaise: 'Enter at least ₹1.' }],
  [
    { travellerNames: ['Aarav', 'Meera', 'Kabir'] },
    { travellerNames: 'There are more names than travellers.' },
  ],
])('reports %j at its field', async (overrides, expectedFieldErrors) => {
  const { staff, departure } = await setUpStaffDeparture();

  const response = await staff.post(
    '/staff/bookings',
    buildStaffBookingRequest(departure, overrides),
  );

  expect(response.body.fieldErrors).toEqual(expectedFieldErrors);
});

function postWithIdempotencyKey(staff, departure, overrides = {}) {
  return staff
    .post('/staff/bookings', buildStaffBookingRequest(departure, overrides))
    .set('Idempotency-Key', 'key-1');
}

test('simultaneous requests with one idempotency key make one booking', async () => {
  const { server, staff, departure } = await setUpStaffDeparture();

  await Promise.all(
    range(5).map(() => readBody(postWithIdempotencyKey(staff, departure))),
  );

  expect(await fetchSeatsBooked(server, departure)).toBe(2);
});

test('an idempotency key cannot be reused with another agreed total', async () => {
  const { staff, departure } = await setUpStaffDeparture();
  await readBody(postWithIdempotencyKey(staff, departure));

  const response = await postWithIdempotencyKey(staff, departure, {
    agreedTotalPaise: 24_000_00,
  });

  expect(response.body.code).toBe('idempotency_key_reused');
});

test('a staff quote applies agreed payment terms', async () => {
  const { staff, departure } = await setUpStaffDeparture();

  const response = await staff.get(
    `/staff/quotes?departureId=${departure.id}&travellers=2&advancePaise=200000&balanceDueDate=2027-07-20`,
  );

  expect(response.body).toMatchObject({
    advancePaise: 2_000_00,
    balancePaise: 23_998_00,
    balanceDueDate: '2027-07-20',
  });
});
