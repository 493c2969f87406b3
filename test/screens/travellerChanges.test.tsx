import { screen } from '@testing-library/react-native';
import { buildBooking, buildMethodOffers } from '../support/builders';
import {
  buildChangeOptions,
  buildChangePreview,
  GONDOLA,
} from '../support/changeBuilders';
import { stallRequest } from '../support/fakeApi';
import { buildPaymentOptions } from '../support/paymentBuilders';
import { enterText, pressControl, renderApp } from '../support/renderApp';

const BOOKING_ROUTE = 'GET /bookings/booking-1';
const OPTIONS_ROUTE = 'GET /bookings/booking-1/change-options';
const ADD_ON_ROUTE = 'POST /bookings/booking-1/add-ons';

function renderScreen(name: string, routes = {}) {
  return renderApp({
    route: { name, params: { bookingId: 'booking-1' } },
    routes: { [BOOKING_ROUTE]: buildBooking(), ...routes },
  });
}

async function enterPart(amountText: string) {
  const app = await renderScreen('PaymentOptions', {
    'POST /payments': stallRequest,
    'GET /bookings/booking-1/payment-options': ({ query }) => {
      const offers = buildMethodOffers({
        amountPaise: Number(query.amountPaise ?? 20_798_00),
      });
      return buildPaymentOptions({
        purpose: 'balance',
        duePaise: 20_798_00,
        offers,
        offersWithWallet: offers,
      });
    },
  });
  await pressControl(/Pay a part now/);
  await enterText('Amount to pay now', amountText);
  await pressControl('Continue');
  return app;
}

test('shows the tier and its hotels', async () => {
  const stay = {
    hotelId: 'hotel-1',
    name: 'Chinar Court',
    location: 'Srinagar',
    image: null,
    nightCount: 3,
  };

  await renderScreen('Tracker', {
    [BOOKING_ROUTE]: buildBooking({ tierName: 'Deluxe', stays: [stay] }),
  });

  expect(await screen.findByText('Deluxe · 1 room')).toBeOnTheScreen();
  expect(screen.getByText('Chinar Court · 3 nights')).toBeOnTheScreen();
});

test('offers no correction of names once the trip has started', async () => {
  await renderScreen('Tracker', {
    [BOOKING_ROUTE]: buildBooking({ status: 'on_trip' }),
  });

  expect(
    await screen.findByText('Aarav Sharma, Meera Sharma'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Correct names')).toBeNull();
});

test('offers no add-on that the package has withdrawn', async () => {
  const dinner = { ...GONDOLA, id: 'add-on-2', name: 'Dinner' };

  await renderScreen('Tracker', {
    [OPTIONS_ROUTE]: buildChangeOptions({
      addOns: [GONDOLA, dinner],
      withdrawnIds: [GONDOLA.id],
    }),
  });

  expect(await screen.findByText('Dinner')).toBeOnTheScreen();
  expect(screen.queryByText(/Gondola/)).toBeNull();
});

test('adds an add-on at the total of its preview', async () => {
  const line = {
    kind: 'add_on',
    description: 'Gondola',
    quantity: 2,
    unitPricePaise: 1_500_00,
    amountPaise: 3_000_00,
  };
  const { api } = await renderScreen('Tracker', {
    [OPTIONS_ROUTE]: buildChangeOptions({ addOns: [GONDOLA] }),
    'GET /bookings/booking-1/add-on-preview': buildChangePreview({
      lines: [line],
      totalPaise: 28_998_00,
    }),
    [ADD_ON_ROUTE]: buildBooking(),
  });
  await pressControl(/Add an extra/);
  await pressControl(/Gondola/, 'checkbox');

  await pressControl('Add for ₹3,000');

  expect(api.listRequests(ADD_ON_ROUTE)[0].body).toEqual({
    addOns: [{ addOnId: 'add-on-1', quantity: 2 }],
    expectedTotalPaise: 28_998_00,
  });
});

test('rejects a part under ₹1,000', async () => {
  await enterPart('999');

  expect(screen.getByText('Enter at least ₹1,000.')).toBeOnTheScreen();
});

test('pays the chosen part', async () => {
  const { api } = await enterPart('5000');

  await pressControl('Pay ₹5,000');

  expect(api.listRequests('POST /payments')[0].body).toMatchObject({
    amountPaise: 5_000_00,
    expectedAmountPaise: 5_000_00,
  });
});
