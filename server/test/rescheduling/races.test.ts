import { expect, test } from 'vitest';
import {
  buildBookingRequest,
  createPaidBooking,
  fetchBooking,
  fetchSeatsBooked,
  settleTestPayment,
  startTestPayment,
} from '../support/builders.ts';
import { requestCancellation } from '../support/money.ts';
import { raceOnRow } from '../support/races.ts';
import { findReconciliationErrors } from '../support/reconciliation.ts';
import {
  createAlternativeDeparture,
  requestReschedule,
  setUpReschedule,
  setUpTrip,
} from '../support/trips.ts';

test('a move that loses the last seats to a new booking keeps its own', async () => {
  const { server, staff, traveller, departure, booking } = await setUpTrip();
  const target = await createAlternativeDeparture(server, departure, {
    seatsTotal: 3,
  });

  const [, moveResponse] = await raceOnRow(
    server,
    { table: 'departures', id: target.id },
    [
      () => traveller.post('/bookings', buildBookingRequest(target)),
      () => requestReschedule(staff, booking, target),
    ],
  );

  expect(moveResponse.body.message).toBe('Only 1 seats left');
  expect(await fetchSeatsBooked(server, departure)).toBe(2);
});

test('two moves in opposite directions do not deadlock', async () => {
  const { server, staff, traveller, departure, booking, target } =
    await setUpReschedule();
  const otherBooking = await createPaidBooking(traveller, target, {
    travellers: 3,
  });

  await raceOnRow(server, { table: 'departures', id: target.id }, [
    () => requestReschedule(staff, booking, target).expect(200),
    () => requestReschedule(staff, otherBooking, departure).expect(200),
  ]);

  expect(await fetchSeatsBooked(server, departure)).toBe(3);
  expect(await fetchSeatsBooked(server, target)).toBe(2);
});

test('a repeated request moves the seats once', async () => {
  const { server, staff, departure, booking } = await setUpTrip();
  const target = await createAlternativeDeparture(server, departure, {
    seatsTotal: 2,
  });
  const moveBooking = () =>
    requestReschedule(staff, booking, target).expect(200);

  await raceOnRow(server, { table: 'bookings', id: booking.id }, [
    moveBooking,
    moveBooking,
  ]);

  expect(await fetchSeatsBooked(server, target)).toBe(2);
});

test('a cancellation during a move releases the new seats', async () => {
  const { server, staff, traveller, booking, target } = await setUpReschedule();

  await raceOnRow(server, { table: 'bookings', id: booking.id }, [
    () => requestReschedule(staff, booking, target).expect(200),
    () => requestCancellation(traveller, booking),
  ]);

  expect(await fetchSeatsBooked(server, target)).toBe(0);
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});

test('a balance that settles during a move is credited', async () => {
  const { server, staff, traveller, booking, target } = await setUpReschedule();
  const payment = await startTestPayment(traveller, booking);

  await raceOnRow(server, { table: 'bookings', id: booking.id }, [
    () => requestReschedule(staff, booking, target),
    () => settleTestPayment(traveller, payment),
  ]);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'fully_paid',
    startDate: '2027-08-20',
  });
});
