import { secondsInHour } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import {
  setUpPaidBooking,
  startTestPayment,
  setUpHold,
  setUpDeparture,
  createTestBooking,
  buildBookingRequest,
  createPaidBooking,
} from '../support/builders.ts';
import { fetchItems } from '../support/serverClient.ts';

function requestPayment(traveller, booking) {
  return traveller.post('/payments', { bookingId: booking.id, method: 'upi' });
}

async function setUpFifteenAttempts() {
  const fixture = await setUpPaidBooking();
  await Promise.all(
    range(14).map(() => startTestPayment(fixture.traveller, fixture.booking)),
  );
  return fixture;
}

test('a 16th attempt in an hour creates no gateway order', async () => {
  const { server, traveller, booking } = await setUpFifteenAttempts();
  const createOrder = vi.spyOn(server.context.paymentGateway, 'createOrder');

  const response = await requestPayment(traveller, booking);

  expect(response.body).toEqual({
    code: 'rate_limited',
    message:
      'This booking has had too many payment attempts. Try again in 60 minutes, or contact us.',
  });
  expect(createOrder).not.toHaveBeenCalled();
});

test('a booking can be paid again after the hour', async () => {
  const { server, traveller, booking } = await setUpFifteenAttempts();
  await server.advanceClock(secondsInHour);

  const response = await requestPayment(traveller, booking);

  expect(response.status).toBe(201);
});

test('attempts that the gateway did not answer do not count', async () => {
  const { server, traveller, booking } = await setUpHold();
  const createOrder = vi
    .spyOn(server.context.paymentGateway, 'createOrder')
    .mockRejectedValue(new Error('timeout'));
  await Promise.all(range(15).map(() => requestPayment(traveller, booking)));
  createOrder.mockRestore();

  const response = await requestPayment(traveller, booking);

  expect(response.status).toBe(201);
});

test('a list of bookings omits failed attempts', async () => {
  const { server } = await setUpFifteenAttempts();

  const [booking] = await fetchItems(
    await server.signInStaff(),
    '/staff/bookings',
  );

  expect(booking.payments).toMatchObject([
    { status: 'succeeded' },
    { status: 'created' },
  ]);
});

test.each([
  [4, 201],
  [5, 409],
])(
  'beside 6 unpaid seats, %i more on the departure get status %i',
  async (travellers, expectedStatus) => {
    const { traveller, departure } = await setUpDeparture({ seatsTotal: 30 });
    await createTestBooking(traveller, departure, { travellers: 6 });

    const response = await traveller.post(
      '/bookings',
      buildBookingRequest(departure, { travellers }),
    );

    expect(response.status).toBe(expectedStatus);
  },
);

test('paid seats do not count towards the limit of unpaid ones', async () => {
  const { traveller, departure } = await setUpDeparture({ seatsTotal: 30 });
  await createPaidBooking(traveller, departure, { travellers: 10 });

  const response = await traveller.post(
    '/bookings',
    buildBookingRequest(departure),
  );

  expect(response.status).toBe(201);
});
