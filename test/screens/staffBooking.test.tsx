import { screen } from '@testing-library/react-native';
import {
  buildBooking,
  buildHold,
  buildQuote,
  buildStaffUser,
} from '../support/builders';
import { dropRequest, refuseRequest } from '../support/fakeApi';
import {
  buildManifest,
  buildScheduledDeparture,
} from '../support/operationsBuilders';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
} from '../support/renderApp';

const BOOKING_ROUTE = 'GET /bookings/booking-1';
const ACTIVITY_ROUTE = 'GET /staff/bookings/booking-1/activity';
const PAYMENT_ROUTE = 'POST /staff/bookings/booking-1/payments';
const UNDO_ROUTE = 'POST /staff/bookings/booking-1/stage/undo';
const CORRECTION_ROUTE = 'PATCH /staff/bookings/booking-1';
const CANCEL_ROUTE = 'POST /bookings/booking-1/cancel';
const CREATE_ROUTE = 'POST /staff/bookings';

describe('the staff booking screen', () => {
  function renderBooking(routes = {}) {
    return renderApp({
      user: buildStaffUser(),
      route: { name: 'StaffBooking', params: { bookingId: 'booking-1' } },
      routes: {
        [BOOKING_ROUTE]: buildBooking({
          status: 'confirmed',
          nextStage: 'on_trip',
        }),
        [ACTIVITY_ROUTE]: {
          items: [
            {
              id: 'stage:3',
              kind: 'stage',
              description: 'Confirmed',
              note: null,
              actorName: 'Bilal Dar',
              at: '2027-03-01T04:29:00Z',
            },
          ],
          undo: { expectedStatus: 'confirmed', previousStatus: 'advance_paid' },
        },
        [PAYMENT_ROUTE]: buildBooking(),
        [UNDO_ROUTE]: buildBooking(),
        [CORRECTION_ROUTE]: buildBooking(),
        ...routes,
      },
    });
  }

  test('lists who made a change, and when', async () => {
    await renderBooking();

    expect(screen.getByText('Bilal Dar · 1 Mar, 9:59 am')).toBeOnTheScreen();
  });

  test('says that a part-paid walk-in hold does not end', async () => {
    await renderBooking({
      [BOOKING_ROUTE]: buildHold({ source: 'staff', paidPaise: 1_000_00 }),
    });

    expect(screen.getByText(/the hold does not end/)).toBeOnTheScreen();
  });

  test('records the whole balance with its method and reference', async () => {
    const { api } = await renderBooking();
    await pressControl('Record payment');
    await pressControl('Bank transfer', 'radio');
    await pressControl('All ₹20,798', 'radio');
    await enterText('Reference (optional)', 'UTR123 ');

    await pressControl('Record ₹20,798');

    expect(api.listRequests(PAYMENT_ROUTE)[0].body).toEqual({
      method: 'bank_transfer',
      amountPaise: 20_798_00,
      reference: 'UTR123',
    });
  });

  test('retries a payment with the same idempotency key', async () => {
    const { api } = await renderBooking({ [PAYMENT_ROUTE]: dropRequest });
    await pressControl('Record payment');
    await enterText('Amount received', '5000');
    await pressControl('Record ₹5,000');

    await pressControl('Record ₹5,000');

    const [first, second] = api.listRequests(PAYMENT_ROUTE);
    expect(first.headers['idempotency-key']).toHaveLength(36);
    expect(second.headers['idempotency-key']).toBe(
      first.headers['idempotency-key'],
    );
  });

  test('requires a reason to undo', async () => {
    await renderBooking();
    await pressControl('Undo');

    await pressControl('Undo stage change');

    expect(screen.getByText('Say why you are undoing this.')).toBeOnTheScreen();
  });

  test('undoes from the stage that the sheet opened on, also after a live update', async () => {
    const { api, socket } = await renderBooking();
    await socket.openConnection();
    await pressControl('Undo');
    await enterText('Reason', 'Wrong booking');
    api.setRoutes({
      [ACTIVITY_ROUTE]: {
        items: [],
        undo: { expectedStatus: 'on_trip', previousStatus: 'confirmed' },
      },
    });
    await socket.emitEvent({
      type: 'booking:stage',
      bookingId: 'booking-1',
      status: 'on_trip',
    });
    await advanceTime(2_000);

    await pressControl('Undo stage change');

    expect(api.listRequests(UNDO_ROUTE)[0].body).toEqual({
      expectedStatus: 'confirmed',
      reason: 'Wrong booking',
    });
  });

  test('corrects a name', async () => {
    const { api } = await renderBooking();
    await pressControl('Correct: Travellers');
    await enterText('Traveller 2', 'Mira Sharma');

    await pressControl('Save details');

    expect(api.listRequests(CORRECTION_ROUTE)[0].body).toEqual({
      travellerNames: ['Aarav Sharma', 'Mira Sharma'],
      leadPhone: '+91 98765 43210',
    });
  });

  test('shares a payment link with its amount', async () => {
    const { services } = await renderBooking({
      'POST /staff/bookings/booking-1/payment-link': {
        url: 'https://pamposh.test/pay/abc',
        amountPaise: 20_798_00,
      },
    });
    await pressControl(/Send a payment link/);

    await pressControl('Share another way');

    expect(services.shareText).toHaveBeenCalledWith(
      'Hello Aarav Sharma, you can pay ₹20,798 for Dal Lake Romance (PM-7K4Q2X) here: https://pamposh.test/pay/abc',
    );
  });

  test("cancels as the operator's decision, with the reason", async () => {
    const { api } = await renderBooking({
      'GET /bookings/booking-1/cancellation-quote': {
        paidPaise: 5_200_00,
        feePct: 0,
        feePaise: 0,
        refundPaise: 5_200_00,
      },
      [CANCEL_ROUTE]: buildBooking({ status: 'cancelled' }),
    });
    await pressControl(/Cancel booking/);
    await pressControl(/Our decision/, 'radio');
    await enterText('Reason (optional)', 'Road closed');

    await pressControl('Yes, cancel booking');

    expect(api.listRequests(CANCEL_ROUTE)[0].body).toEqual({
      cancelledBy: 'operator',
      reason: 'Road closed',
      expectedRefundPaise: 5_200_00,
    });
  });
});

describe('a phone booking', () => {
  function renderPhoneBooking(routes = {}) {
    return renderApp({
      user: buildStaffUser(),
      route: { name: 'PhoneBooking', params: { departureId: 'departure-1' } },
      routes: {
        'GET /staff/departures/departure-1/manifest': buildManifest(),
        'GET /staff/quotes': buildQuote(),
        [CREATE_ROUTE]: buildHold(),
        ...routes,
      },
    });
  }

  async function submitParty() {
    await enterText('Lead traveller', 'Imran Wani');
    await enterText('Mobile number', '98765 43219');
    await enterText('Traveller 2', 'Asma Wani');
    await pressControl('Continue');
    await advanceTime(0);
  }

  test('holds the seats until 6 pm tomorrow, India time, at the quoted total', async () => {
    const { api } = await renderPhoneBooking();
    await submitParty();

    await pressControl('Book 2 seats');

    expect(api.listRequests(CREATE_ROUTE)[0].body).toEqual({
      departureId: 'departure-1',
      travellers: 2,
      travellerNames: ['Imran Wani', 'Asma Wani'],
      leadPhone: '98765 43219',
      holdExpiresAt: '2027-03-02T12:30:00.000Z',
      expectedTotalPaise: 25_998_00,
    });
  });

  test('refuses an agreed total that is not an amount', async () => {
    await renderPhoneBooking();
    await submitParty();
    await enterText('Agreed total (optional)', '24k');

    await pressControl('Book 2 seats');

    expect(
      screen.getByText('Enter an amount in rupees, such as 20,000.'),
    ).toBeOnTheScreen();
  });

  test('returns to the last step while the agreed total is invalid', async () => {
    await renderPhoneBooking();
    await submitParty();
    await enterText('Agreed total (optional)', '24k');
    await pressControl('Back');

    await pressControl('Continue');

    expect(screen.getByText('Price and hold')).toBeOnTheScreen();
  });

  test("returns to the travellers for the server's error at a name", async () => {
    await renderPhoneBooking({
      [CREATE_ROUTE]: refuseRequest(400, {
        code: 'invalid_input',
        message: 'Check the form.',
        fieldErrors: { 'travellerNames.1': 'Use letters.' },
      }),
    });
    await submitParty();

    await pressControl('Book 2 seats');

    expect(screen.getByText('Use letters.')).toBeOnTheScreen();
  });

  test('refuses a party larger than the free seats', async () => {
    await renderPhoneBooking({
      'GET /staff/departures/departure-1/manifest': buildManifest({
        departure: buildScheduledDeparture({ seatsLeft: 1 }),
      }),
    });

    expect(screen.getByText('Only 1 seats left')).toBeOnTheScreen();
  });

  test('asks before it discards typed names', async () => {
    await renderPhoneBooking();
    await enterText('Lead traveller', 'Imran Wani');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
