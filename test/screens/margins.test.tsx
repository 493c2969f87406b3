import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { buildBooking, buildPage, buildStaffUser } from '../support/builders';
import {
  buildBookingMargin,
  buildMarginSummary,
} from '../support/daySheetBuilders';
import { buildTodaySummary } from '../support/operationsBuilders';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import {
  buildTransport,
  buildTripReservations,
} from '../support/reservationBuilders';

const MARGIN_ROUTE = 'GET /staff/bookings/booking-1/margin';
const MONTH_ROUTE = 'GET /staff/margins';

const CAB_LINE = {
  id: 'reservation-2',
  kind: 'transport',
  supplierName: 'Imran Lone',
  isCancelled: false,
  costPaise: 22_700_00,
  owedPaise: 12_000_00,
};

const EXAMPLE_FIGURES = {
  revenuePaise: 25_714_29,
  costPaise: 22_700_00,
  marginPaise: 3_014_29,
};

function renderBooking({
  isManager = true,
  reservations = [buildTransport()],
  ...marginOverrides
} = {}) {
  return renderApp({
    user: buildStaffUser({ isManager }),
    route: { name: 'StaffBooking', params: { bookingId: 'booking-1' } },
    routes: {
      'GET /bookings/booking-1': buildBooking(),
      'GET /staff/bookings/booking-1/reservations': buildTripReservations({
        reservations,
      }),
      'GET /staff/members': buildPage([]),
      'GET /staff/today': buildTodaySummary({ supplierOwedPaise: 12_000_00 }),
      [MARGIN_ROUTE]: buildBookingMargin({
        ...EXAMPLE_FIGURES,
        hasMissingCosts: false,
        costLines: [CAB_LINE],
        ...marginOverrides,
      }),
    },
  });
}

function renderMonth(totalOverrides = {}) {
  return renderApp({
    user: buildStaffUser(),
    route: { name: 'Margins' },
    routes: {
      [MONTH_ROUTE]: buildPage([buildMarginSummary()], {
        totals: {
          ...EXAMPLE_FIGURES,
          bookingCount: 1,
          missingCostCount: 0,
          unsharedCostPaise: 0,
          owedPaise: 12_000_00,
          ...totalOverrides,
        },
      }),
      'GET /staff/supplier-balances': buildPage([
        {
          id: 'driver-1',
          kind: 'transport',
          name: 'Imran Lone',
          reservationCount: 2,
          owedPaise: 19_000_00,
        },
      ]),
    },
  });
}

describe('a booking', () => {
  test('shows a manager its margin and what is unpaid', async () => {
    await renderBooking();

    expect(await screen.findByLabelText('Margin: ₹3,014.29')).toBeOnTheScreen();
    expect(screen.getByText('₹12,000 still to pay')).toBeOnTheScreen();
  });

  test('marks a margin with a missing cost', async () => {
    await renderBooking({ hasMissingCosts: true });

    expect(
      await screen.findByLabelText('Margin so far: ₹3,014.29'),
    ).toBeOnTheScreen();
  });

  test('requests no margin before its first reservation', async () => {
    const { api } = await renderBooking({ reservations: [] });

    expect(api.listRequests(MARGIN_ROUTE)).toEqual([]);
  });

  test('requests no margin for a member', async () => {
    const { api } = await renderBooking({ isManager: false });

    expect(api.listRequests(MARGIN_ROUTE)).toEqual([]);
  });

  test("leaves no cost in the phone's storage", async () => {
    await renderBooking();
    await advanceTime(6_000);

    const entries = await AsyncStorage.multiGet(
      await AsyncStorage.getAllKeys(),
    );

    expect(JSON.stringify(entries)).not.toMatch(/2270000|1200000|301429/);
  });
});

describe('a month', () => {
  test('shows its margin', async () => {
    await renderMonth();

    expect(screen.getByLabelText('Margin: ₹3,014.29')).toBeOnTheScreen();
  });

  test('counts the bookings with missing costs', async () => {
    await renderMonth({ missingCostCount: 1 });

    expect(screen.getByText(/missing for 1 booking/)).toBeOnTheScreen();
  });

  test('steps to the previous month', async () => {
    const { api } = await renderMonth();

    await pressControl('Previous month');

    expect(api.listRequests(MONTH_ROUTE).at(-1).query).toEqual({
      dateInMonth: '2027-02-01',
    });
  });

  test('leads to what is owed to each supplier', async () => {
    await renderMonth();

    await pressControl(/What we owe/);

    expect(
      screen.getByRole('button', { name: /Imran Lone/ }),
    ).toHaveTextContent(/₹19,000/);
  });
});
