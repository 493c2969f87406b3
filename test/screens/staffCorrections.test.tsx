import { screen } from '@testing-library/react-native';
import { buildBooking, buildHold, buildStaffUser } from '../support/builders';
import { dropRequest, rejectRequest } from '../support/fakeApi';
import { buildRefund } from '../support/paymentBuilders';
import { enterText, pressControl, renderApp } from '../support/renderApp';

const VOID_ROUTE = 'POST /staff/payments/payment-2/void';
const REFUND_ROUTE = 'POST /staff/bookings/booking-1/refunds';
const CORRECTION_ROUTE = 'PATCH /staff/payments/payment-2';
const GOODWILL_ROW = /Give a goodwill refund/;

function buildCashPayment(overrides = {}) {
  return {
    id: 'payment-2',
    method: 'cash',
    amountPaise: 5_200_00,
    reference: null,
    createdAt: '2027-03-01T04:28:00Z',
    receivedOn: '2027-03-01',
    statusAfterVoid: 'pending_payment',
    ...overrides,
  };
}

function buildCancelledBooking(overrides = {}) {
  return buildBooking({
    status: 'cancelled',
    duePaise: 0,
    nextStage: null,
    ...overrides,
  });
}

function renderBooking({
  booking = buildBooking(),
  payment = buildCashPayment(),
  routes = {},
} = {}) {
  return renderApp({
    user: buildStaffUser(),
    route: { name: 'StaffBooking', params: { bookingId: 'booking-1' } },
    routes: {
      'GET /bookings/booking-1': booking,
      'GET /staff/bookings/booking-1/activity': {
        items: [],
        undo: null,
        voidablePayments: [payment],
      },
      [VOID_ROUTE]: booking,
      [CORRECTION_ROUTE]: booking,
      [REFUND_ROUTE]: booking,
      ...routes,
    },
  });
}

describe('voiding a payment', () => {
  test('sends the reason', async () => {
    const { api } = await renderBooking();
    await pressControl('Void it');
    await enterText('Reason', 'Wrong booking');

    await pressControl('Void ₹5,200');

    expect(api.listRequests(VOID_ROUTE)[0].body).toEqual({
      reason: 'Wrong booking',
    });
  });

  test('requires a reason', async () => {
    await renderBooking();
    await pressControl('Void it');

    await pressControl('Void ₹5,200');

    expect(screen.getByText('Say why you are voiding this.')).toBeOnTheScreen();
  });

  test.each([
    [
      'pending_payment',
      buildBooking(),
      'The booking goes back to “Seats held”, and keeps its seats until you cancel it.',
    ],
    ['advance_paid', buildBooking(), 'The booking stays at “Advance paid”.'],
    [
      'cancelled',
      buildCancelledBooking({ refunds: [buildRefund()] }),
      'The refund to approve goes down too.',
    ],
  ])(
    'says what a void to %s does',
    async (statusAfterVoid, booking, expectedText) => {
      await renderBooking({
        booking,
        payment: buildCashPayment({ statusAfterVoid }),
      });

      await pressControl('Void it');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test("shows the server's rejection and keeps the reason", async () => {
    await renderBooking({
      routes: {
        [VOID_ROUTE]: rejectRequest(409, {
          code: 'payment_refunded',
          message: 'A refund draws on it.',
        }),
      },
    });
    await pressControl('Void it');
    await enterText('Reason', 'Wrong booking');

    await pressControl('Void ₹5,200');

    expect(screen.getByText('A refund draws on it.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Wrong booking')).toBeOnTheScreen();
  });

  test('says that the hold no longer ends', async () => {
    await renderBooking({ booking: buildHold({ holdExpiresAt: null }) });

    expect(
      screen.getByText('A payment was voided, so the hold does not end'),
    ).toBeOnTheScreen();
  });
});

describe('a goodwill refund', () => {
  async function fillRefundForm(routes = {}) {
    const app = await renderBooking({
      booking: buildCancelledBooking(),
      routes,
    });
    await pressControl(GOODWILL_ROW);
    await pressControl('All ₹5,200', 'radio');
    await enterText('Reason', 'Illness');
    return app;
  }

  test('sends the amount and the reason', async () => {
    const { api } = await fillRefundForm();

    await pressControl('Refund ₹5,200');

    expect(api.listRequests(REFUND_ROUTE)[0].body).toEqual({
      amountPaise: 5_200_00,
      reason: 'Illness',
      expectedPaidPaise: 5_200_00,
    });
  });

  test('is shown as approved when only the response was lost', async () => {
    const { api } = await fillRefundForm({ [REFUND_ROUTE]: dropRequest });
    api.setRoutes({
      'GET /bookings/booking-1': buildCancelledBooking({
        refunds: [buildRefund({ status: 'processing' })],
      }),
    });

    await pressControl('Refund ₹5,200');

    expect(
      await screen.findByText('The ₹5,200 refund is approved'),
    ).toBeOnTheScreen();
  });

  test('is retried with the same idempotency key, also with another reason', async () => {
    const { api } = await fillRefundForm({ [REFUND_ROUTE]: dropRequest });
    await pressControl('Refund ₹5,200');
    await enterText('Reason', 'A long illness');

    await pressControl('Refund ₹5,200');

    const [first, second] = api.listRequests(REFUND_ROUTE);
    expect(first.headers['idempotency-key']).toHaveLength(36);
    expect(second.headers['idempotency-key']).toBe(
      first.headers['idempotency-key'],
    );
  });

  test.each([
    ['is not cancelled', buildBooking()],
    ['retains nothing', buildCancelledBooking({ paidPaise: 0 })],
    [
      'has a refund to approve',
      buildCancelledBooking({ refunds: [buildRefund()] }),
    ],
  ])('is not offered on a booking that %s', async (_state, booking) => {
    await renderBooking({ booking });

    expect(screen.getByText('Send the receipt')).toBeOnTheScreen();
    expect(screen.queryByText(GOODWILL_ROW)).not.toBeOnTheScreen();
  });
});

test('a correction sends only the field that changed', async () => {
  const { api } = await renderBooking();
  await pressControl('Correct ₹5,200');
  await pressControl('Direct UPI', 'radio');
  await enterText('Reason', 'It came by UPI');

  await pressControl('Save correction');

  expect(api.listRequests(CORRECTION_ROUTE)[0].body).toEqual({
    method: 'direct_upi',
    reason: 'It came by UPI',
    expectedPaidPaise: 5_200_00,
  });
});
