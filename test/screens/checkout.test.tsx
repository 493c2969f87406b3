import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  buildBooking,
  buildHold,
  buildMethodOffers,
  buildQuote,
  buildTravelPackage,
} from '../support/builders';
import { dropRequest, stallRequest } from '../support/fakeApi';
import {
  buildPaymentAttempt,
  buildPaymentOptions,
  buildPaymentOutcome,
} from '../support/paymentBuilders';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const openPayment = buildPaymentOutcome({ status: 'created' });
const failedPayment = buildPaymentOutcome({ status: 'failed' });

function renderCheckout(routes = {}) {
  return renderApp({
    route: {
      name: 'Checkout',
      params: { bookingId: 'booking-1', method: 'upi' },
    },
    routes: {
      'GET /bookings/booking-1': buildHold(),
      'POST /payments': buildPaymentAttempt(),
      'GET /payments/payment-1': openPayment,
      ...routes,
    },
  });
}

function renderBalanceOptions() {
  return renderApp({
    route: { name: 'PaymentOptions', params: { bookingId: 'booking-1' } },
    routes: {
      'POST /payments': stallRequest,
      'GET /bookings/booking-1': buildBooking(),
      'GET /bookings/booking-1/payment-options': buildPaymentOptions({
        purpose: 'balance',
        duePaise: 20_798_00,
        walletPaise: 3_000_00,
        maxWalletDebitPaise: 2_079_80,
        offers: buildMethodOffers({ amountPaise: 20_798_00 }),
        offersWithWallet: buildMethodOffers({ amountPaise: 18_718_20 }),
      }),
    },
  });
}

function listIdempotencyKeys(api) {
  return api
    .listRequests('POST /payments')
    .map((request) => request.headers['idempotency-key']);
}

test('opens the payment page once', async () => {
  const { services } = await renderCheckout();

  expect(services.openCheckout.mock.calls).toEqual([
    ['https://pamposh.test/checkout/token-1'],
  ]);
});

test('says "Still checking" when the result is slow', async () => {
  await renderCheckout();

  await advanceTime(8_000);

  expect(screen.getByText('Still checking')).toBeOnTheScreen();
});

test('learns of a success by polling', async () => {
  const { api } = await renderCheckout();
  api.setRoutes({
    'GET /payments/payment-1': buildPaymentOutcome({ cashbackPaise: 104_00 }),
  });

  await advanceTime(2_100);

  expect(
    screen.getByText(
      'Thank you. You paid ₹5,200. Your ₹104 cashback is in your wallet.',
    ),
  ).toBeOnTheScreen();
});

test('announces a success to screen readers', async () => {
  await renderCheckout({ 'GET /payments/payment-1': buildPaymentOutcome() });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Payment received',
  );
});

test('goes on to the tracker after a success', async () => {
  await renderCheckout({
    'GET /payments/payment-1': buildPaymentOutcome(),
    'GET /bookings/booking-1': buildBooking(),
  });

  await advanceTime(2_500);

  expect(screen.getByRole('button', { name: 'Pay balance' })).toBeOnTheScreen();
});

test('asks for notification permission after a success and registers the device', async () => {
  const { api } = await renderCheckout({
    'GET /payments/payment-1': buildPaymentOutcome(),
  });

  expect(api.listRequests('PUT /me/push-token')).toHaveLength(1);
});

test('says that a late payment is being returned', async () => {
  await renderCheckout({
    'GET /payments/payment-1': buildPaymentOutcome({ refundedPaise: 5_200_00 }),
  });

  expect(screen.getByText("We're returning ₹5,200")).toBeOnTheScreen();
});

test('starts a new attempt after a failed one', async () => {
  const { api } = await renderCheckout({
    'GET /payments/payment-1': failedPayment,
  });

  await pressControl('Try again');

  expect(new Set(listIdempotencyKeys(api)).size).toBe(2);
});

test('repeats the same attempt after a lost request', async () => {
  const { api } = await renderCheckout({ 'POST /payments': dropRequest });
  const [firstKey] = listIdempotencyKeys(api);

  await pressControl('Try again');

  expect(listIdempotencyKeys(api)).toEqual([firstKey, firstKey]);
});

test('offers no retry once another payment has covered the advance', async () => {
  await renderCheckout({
    'GET /payments/payment-1': failedPayment,
    'GET /bookings/booking-1': buildBooking(),
  });

  expect(
    screen.getByRole('button', { name: 'View booking' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('pays part of a balance from the wallet by default', async () => {
  const { api } = await renderBalanceOptions();

  await pressControl('Pay ₹18,718.20');

  expect(api.listRequests('POST /payments')[0].body).toMatchObject({
    walletDebitPaise: 2_079_80,
    expectedAmountPaise: 18_718_20,
  });
});

test('pays a whole balance when the wallet is switched off', async () => {
  const { api } = await renderBalanceOptions();
  await pressControl('Use ₹2,079.80 from your wallet', 'checkbox');

  await pressControl('Pay ₹20,798');

  expect(api.listRequests('POST /payments')[0].body.walletDebitPaise).toBe(0);
});

describe('after the hold has ended', () => {
  const expiredBooking = buildHold({ status: 'expired', duePaise: 0 });

  test('says that the seats were released, also without the socket', async () => {
    const { api } = await renderCheckout({
      'GET /bookings/booking-1': buildHold({
        holdExpiresAt: '2027-03-01T04:30:05Z',
      }),
    });
    api.setRoutes({ 'GET /bookings/booking-1': expiredBooking });

    await advanceTime(5_000);
    await advanceTime(3_000);

    expect(
      await screen.findByText('The seats were released'),
    ).toBeOnTheScreen();
  });

  test('books the same date and party again', async () => {
    const { api } = await renderCheckout({
      'GET /quotes': buildQuote(),
      'GET /bookings/booking-1': { ...expiredBooking, travellers: 3 },
      'GET /packages/package-1': buildTravelPackage(),
    });

    await pressControl('Book again');

    expect(await screen.findByLabelText('Travellers: 3')).toBeOnTheScreen();
    expect(api.listRequests('GET /quotes')[0].query.departureId).toBe(
      'departure-1',
    );
  });

  test('still shows a payment that arrives late', async () => {
    const { api } = await renderCheckout({
      'GET /bookings/booking-1': expiredBooking,
    });
    api.setRoutes({ 'GET /payments/payment-1': buildPaymentOutcome() });

    await advanceTime(2_100);

    expect(screen.getByText('Payment received')).toBeOnTheScreen();
  });

  test('the choice of method offers to book again', async () => {
    await renderApp({
      route: { name: 'PaymentOptions', params: { bookingId: 'booking-1' } },
      routes: {
        'GET /bookings/booking-1/payment-options': stallRequest,
        'GET /bookings/booking-1': expiredBooking,
      },
    });

    expect(screen.getByRole('button', { name: 'Book again' })).toBeEnabled();
  });
});

test('says that the booking was cancelled during the payment', async () => {
  await renderCheckout({
    'GET /bookings/booking-1': buildHold({ status: 'cancelled', duePaise: 0 }),
  });

  expect(screen.getByText('This booking was cancelled')).toBeOnTheScreen();
});
