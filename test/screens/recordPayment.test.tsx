import { screen } from '@testing-library/react-native';
import {
  buildBooking,
  buildPayment,
  buildStaffUser,
} from '../support/builders';
import { dropRequest } from '../support/fakeApi';
import { enterText, pressControl, renderApp } from '../support/renderApp';

const BOOKING_ROUTE = 'GET /bookings/booking-1';
const PAYMENT_ROUTE = 'POST /staff/bookings/booking-1/payments';
const UNKNOWN_RESULT = /can't tell whether this was saved/;

const bookingWithCash = buildBooking({
  payments: [
    buildPayment({ id: 'payment-2', method: 'cash', amountPaise: 5_000_00 }),
  ],
});

async function enterAmount(booking = buildBooking()) {
  const app = await renderApp({
    user: buildStaffUser(),
    route: { name: 'StaffBooking', params: { bookingId: 'booking-1' } },
    routes: { [BOOKING_ROUTE]: booking, [PAYMENT_ROUTE]: dropRequest },
  });
  await pressControl('Record payment');
  await enterText('Amount received', '5000');
  return app;
}

test('records nothing until the method is chosen', async () => {
  const { api } = await enterAmount();

  await pressControl('Record ₹5,000');

  expect(screen.getByText('Choose how it was paid.')).toBeOnTheScreen();
  expect(api.listRequests(PAYMENT_ROUTE)).toEqual([]);
});

test('says that the money is recorded when only the response was lost', async () => {
  const { api } = await enterAmount();
  await pressControl('Cash', 'radio');
  api.setRoutes({ [BOOKING_ROUTE]: bookingWithCash });

  await pressControl('Record ₹5,000');

  expect(await screen.findByText('₹5,000 is recorded')).toBeOnTheScreen();
});

test('does not mistake an earlier, equal payment for the unanswered one', async () => {
  await enterAmount(bookingWithCash);
  await pressControl('Cash', 'radio');

  await pressControl('Record ₹5,000');

  expect(screen.getByText(UNKNOWN_RESULT)).toBeOnTheScreen();
});

test('keeps the idempotency key when the amount is edited before a retry', async () => {
  const { api } = await enterAmount();
  await pressControl('Cash', 'radio');
  await pressControl('Record ₹5,000');
  await enterText('Amount received', '5500');

  await pressControl('Record ₹5,500');

  const [first, second] = api.listRequests(PAYMENT_ROUTE);
  expect(second.headers['idempotency-key']).toBe(
    first.headers['idempotency-key'],
  );
});

const bookingWithLargeCash = buildBooking({
  payments: [
    buildPayment({
      method: 'cash',
      settledMethod: 'cash',
      amountPaise: 1_95_000_00,
    }),
  ],
});

test("asks before cash that takes the booking's cash to ₹2,00,000", async () => {
  const { api } = await enterAmount(bookingWithLargeCash);
  await pressControl('Cash', 'radio');

  await pressControl('Record ₹5,000');

  expect(screen.getByText('Take ₹2,00,000 in cash?')).toBeOnTheScreen();
  expect(api.listRequests(PAYMENT_ROUTE)).toEqual([]);
});

test('records cash over the limit once staff confirm it', async () => {
  const { api } = await enterAmount(bookingWithLargeCash);
  await pressControl('Cash', 'radio');
  await pressControl('Record ₹5,000');

  await pressControl('Record the cash anyway');

  expect(api.listRequests(PAYMENT_ROUTE)).toHaveLength(1);
});

test('does not count a transfer towards the cash limit', async () => {
  const { api } = await enterAmount(bookingWithLargeCash);
  await pressControl('Bank transfer', 'radio');

  await pressControl('Record ₹5,000');

  expect(api.listRequests(PAYMENT_ROUTE)).toHaveLength(1);
});
