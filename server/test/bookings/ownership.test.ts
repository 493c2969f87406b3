import { expect, test } from 'vitest';
import { setUpHold, startTestPayment } from '../support/builders.ts';
import {
  createTestStaffBooking,
  setUpStaffDeparture,
} from '../support/staffBuilders.ts';

const shares = [
  { payerPhone: '98765 43210', amountPaise: 2_600_00 },
  { payerPhone: '98765 43211', amountPaise: 2_600_00 },
];

async function setUpOtherTraveller() {
  const fixture = await setUpHold();
  return {
    ...fixture,
    otherTraveller: await fixture.server.signIn('rohan.iyer@example.com'),
  };
}

test.each([
  ['get', '/bookings/:id', undefined],
  ['get', '/bookings/:id/payment-options', undefined],
  ['get', '/bookings/:id/cancellation-quote', undefined],
  ['get', '/bookings/:id/split-shares', undefined],
  ['post', '/bookings/:id/split-shares', { shares }],
  ['post', '/bookings/:id/cancel', {}],
  ['post', '/bookings/:id/review', { rating: 5, text: 'A lovely houseboat.' }],
])(
  "%s %s does not find another traveller's booking",
  async (method, path, body) => {
    const { otherTraveller, booking } = await setUpOtherTraveller();

    const response = await otherTraveller[method](
      path.replace(':id', booking.id),
      body,
    );

    expect(response.status).toBe(404);
    expect(response.body.message).toBe("We couldn't find that booking.");
  },
);

test("a traveller cannot start a payment on another's booking", async () => {
  const { otherTraveller, booking } = await setUpOtherTraveller();

  const response = await otherTraveller.post('/payments', {
    bookingId: booking.id,
    method: 'upi',
  });

  expect(response.status).toBe(404);
});

test("a traveller cannot read another's payment", async () => {
  const { traveller, otherTraveller, booking } = await setUpOtherTraveller();
  const payment = await startTestPayment(traveller, booking);

  const response = await otherTraveller.get(`/payments/${payment.id}`);

  expect(response.status).toBe(404);
});

test("a traveller's list omits the bookings of others", async () => {
  const { otherTraveller } = await setUpOtherTraveller();

  const response = await otherTraveller.get('/bookings');

  expect(response.body.items).toEqual([]);
});

test('a traveller cannot read a booking without an account', async () => {
  const { staff, traveller, departure } = await setUpStaffDeparture();
  const booking = await createTestStaffBooking(staff, departure);

  const response = await traveller.get(`/bookings/${booking.id}`);

  expect(response.status).toBe(404);
});

test('a guest cannot read a booking', async () => {
  const { server, booking } = await setUpHold();

  const response = await server.guest.get(`/bookings/${booking.id}`);

  expect(response.status).toBe(401);
});
