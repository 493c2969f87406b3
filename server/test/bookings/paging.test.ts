import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  createTestBooking,
  createTestDeparture,
  setUpDeparture,
  setUpHold,
} from '../support/builders.ts';
import { requestCancellation } from '../support/money.ts';
import { insertBookingCopies } from '../support/staffBuilders.ts';
import { setUpTrip } from '../support/trips.ts';

test("lists a traveller's bookings newest first", async () => {
  const { server, traveller, departure, booking } = await setUpHold();
  await server.advanceClock(60);
  const newerBooking = await createTestBooking(traveller, departure);

  const response = await traveller.get('/bookings');

  expect(response.body.items).toMatchObject([
    { id: newerBooking.id },
    { id: booking.id },
  ]);
});

test("lists a traveller's upcoming bookings by start date", async () => {
  const { server, traveller, booking } = await setUpHold({
    startDate: '2027-04-10',
  });
  await server.advanceClock(60);
  const laterBooking = await createTestBooking(
    traveller,
    await createTestDeparture(server, { startDate: '2027-05-01' }),
  );

  const response = await traveller.get('/bookings');

  expect(response.body.items).toMatchObject([
    { id: booking.id },
    { id: laterBooking.id },
  ]);
});

/** One upcoming booking, and 21 newer ones that are cancelled. */
async function setUpPastBookings() {
  const fixture = await setUpHold();
  const { server, traveller, departure } = fixture;
  await server.advanceClock(60);
  const pastBooking = await createTestBooking(traveller, departure);
  await requestCancellation(traveller, pastBooking);
  await insertBookingCopies(server, pastBooking, 20);
  return fixture;
}

test('lists an upcoming booking before 21 newer past ones', async () => {
  const { traveller, booking } = await setUpPastBookings();

  const response = await traveller.get('/bookings');

  expect(response.body.items[0].id).toBe(booking.id);
});

test('continues among the past bookings on the next page', async () => {
  const { traveller } = await setUpPastBookings();
  const { nextCursor } = await readBody(traveller.get('/bookings'));

  const response = await traveller
    .get('/bookings')
    .query({ cursor: nextCursor });

  expect(response.body.items).toMatchObject([
    { status: 'cancelled' },
    { status: 'cancelled' },
  ]);
});

test.each([
  ['/bookings', 'traveller'],
  ['/staff/bookings', 'staff'],
])(
  '%s pages through 25 bookings of one instant without a repeat',
  async (path, role) => {
    const fixture = await setUpTrip();
    await insertBookingCopies(fixture.server, fixture.booking, 24);
    const firstPage = await readBody(fixture[role].get(path));

    const lastPage = await readBody(
      fixture[role].get(path).query({ cursor: firstPage.nextCursor }),
    );

    const ids = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
    expect(lastPage.items).toHaveLength(5);
    expect(new Set(ids).size).toBe(25);
  },
);

test('a full last page has no cursor', async () => {
  const { server, traveller, booking } = await setUpHold();
  await insertBookingCopies(server, booking, 19);

  const response = await traveller.get('/bookings');

  expect(response.body.items).toHaveLength(20);
  expect(response.body.nextCursor).toBeNull();
});

test('rejects a malformed cursor', async () => {
  const { traveller } = await setUpDeparture();

  const response = await traveller.get('/bookings?cursor=abc');

  expect(response.body.fieldErrors).toEqual({ cursor: 'Reload the list.' });
});
