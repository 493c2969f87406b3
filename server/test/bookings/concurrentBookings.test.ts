import { countBy, range } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  buildBookingRequest,
  createTestDeparture,
  fetchSeatsBooked,
  setUpDeparture,
} from '../support/builders.ts';

test('200 simultaneous requests for 10 seats book exactly 10', async () => {
  const { server, departure } = await setUpDeparture({ seatsTotal: 10 });
  const travellers = await Promise.all(
    range(200).map((index) => server.signIn(`user${index}@example.com`)),
  );
  const request = buildBookingRequest(departure, { travellers: 1 });

  const responses = await Promise.all(
    travellers.map((traveller) => traveller.post('/bookings', request)),
  );

  expect(countBy(responses, (response) => response.status)).toEqual({
    201: 10,
    409: 190,
  });
  expect(await fetchSeatsBooked(server, departure)).toBe(10);
});

test('simultaneous requests with one idempotency key make one booking', async () => {
  const { server, traveller, departure } = await setUpDeparture({
    seatsTotal: 2,
  });

  const responses = await Promise.all(
    range(5).map(() =>
      traveller
        .post('/bookings', buildBookingRequest(departure))
        .set('Idempotency-Key', 'key-1'),
    ),
  );

  expect(responses.map((response) => response.status)).toEqual([
    201, 201, 201, 201, 201,
  ]);
  expect(new Set(responses.map((response) => response.body.id)).size).toBe(1);
  expect(await fetchSeatsBooked(server, departure)).toBe(2);
});

test('an idempotency key cannot be reused for another party', async () => {
  const { traveller, departure } = await setUpDeparture();
  await traveller
    .post('/bookings', buildBookingRequest(departure))
    .set('Idempotency-Key', 'key-1');

  const response = await traveller
    .post('/bookings', buildBookingRequest(departure, { travellers: 3 }))
    .set('Idempotency-Key', 'key-1');

  expect(response.body.code).toBe('idempotency_key_reused');
});

test('simultaneous requests on different departures give one user at most 3 holds', async () => {
  const { server, traveller } = await setUpDeparture();
  const departures = await Promise.all(
    range(8).map(() => createTestDeparture(server)),
  );

  const responses = await Promise.all(
    departures.map((departure) =>
      traveller.post('/bookings', buildBookingRequest(departure)),
    ),
  );

  expect(countBy(responses, (response) => response.status)).toEqual({
    201: 3,
    409: 5,
  });
});
