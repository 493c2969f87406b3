import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  createTestBooking,
  HOLD_SECONDS,
  setUpDeparture,
} from '../support/builders.ts';
import { openTestSocket } from '../support/testSocket.ts';
import { createAlternativeDeparture } from '../support/trips.ts';
import { setUpAnyDate, createAnyDateBooking } from '../support/anyDate.ts';

// Longer than the topic's batchIntervalMs.
const POLL_OPTIONS = { timeout: 10_000 };

async function setUpGuest(departureOverrides = {}) {
  const fixture = await setUpDeparture(departureOverrides);
  const { listEvents } = await openTestSocket(fixture.server, {});
  const getLatestSeats = () => listEvents('seats:changed').at(-1)?.packages[0];
  return { ...fixture, listEvents, getLatestSeats };
}

test('a booking sends the new seat counts to a guest', async () => {
  const { traveller, departure, getLatestSeats } = await setUpGuest({
    startDate: '2027-04-10',
    seatsTotal: 10,
  });

  await createTestBooking(traveller, departure);

  await expect.poll(getLatestSeats).toEqual({
    id: departure.packageId,
    nextDepartureDate: '2027-04-10',
    seatsLeft: 8,
    departures: [
      {
        id: departure.id,
        startDate: '2027-04-10',
        seatsBooked: 2,
        seatsLeft: 8,
      },
    ],
  });
});

test("a date that sells out is followed by the package's next date", async () => {
  const { server, traveller, departure, getLatestSeats } = await setUpGuest({
    startDate: '2027-04-10',
    seatsTotal: 2,
  });
  await createAlternativeDeparture(server, departure, {
    startDate: '2027-05-01',
  });

  await createTestBooking(traveller, departure);

  await expect
    .poll(getLatestSeats)
    .toMatchObject({ nextDepartureDate: '2027-05-01' });
});

test('an expired hold sends its seats back', async () => {
  const { server, traveller, departure, getLatestSeats } = await setUpGuest({
    seatsTotal: 10,
  });
  await createTestBooking(traveller, departure);
  await expect.poll(getLatestSeats).toMatchObject({ seatsLeft: 8 });

  await server.advanceClock(HOLD_SECONDS);

  await expect
    .poll(getLatestSeats, POLL_OPTIONS)
    .toMatchObject({ seatsLeft: 10 });
});

test('a rush of 20 bookings sends a guest a few events and no invalidation', async () => {
  const { server, departure, listEvents, getLatestSeats } = await setUpGuest({
    seatsTotal: 50,
  });
  const travellers = await Promise.all(
    range(20).map((index) => server.signIn(`traveller${index}@example.com`)),
  );

  await Promise.all(
    travellers.map((traveller) => createTestBooking(traveller, departure)),
  );

  await expect
    .poll(getLatestSeats, POLL_OPTIONS)
    .toMatchObject({ seatsLeft: 10 });
  expect(listEvents('seats:changed').length).toBeLessThan(5);
  expect(listEvents('cache:invalidate')).toEqual([]);
});

test('a private trip that fills a day sends its status and the first open date', async () => {
  const { server, traveller, travelPackage } = await setUpAnyDate();
  const { listEvents } = await openTestSocket(server, {});

  await createAnyDateBooking(traveller, travelPackage, {
    startDate: '2027-06-01',
  });

  await expect
    .poll(() => listEvents('seats:changed')[0]?.packages)
    .toMatchObject([
      {
        departures: [],
        anyDate: {
          firstOpenDate: '2027-06-02',
          days: [{ date: '2027-06-01', status: 'full' }],
        },
      },
    ]);
});
