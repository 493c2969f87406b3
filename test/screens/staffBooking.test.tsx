import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildBooking, buildHold, buildStaffUser } from '../support/builders';
import { buildChangeOptions } from '../support/changeBuilders';
import { dropRequest, rejectRequest, stallRequest } from '../support/fakeApi';
import { buildRescheduleCandidate } from '../support/operationsBuilders';
import { buildCancellationQuote } from '../support/paymentBuilders';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { buildVoucher } from '../support/tripBuilders';

const BOOKING_ROUTE = 'GET /bookings/booking-1';
const ACTIVITY_ROUTE = 'GET /staff/bookings/booking-1/activity';
const PAYMENT_ROUTE = 'POST /staff/bookings/booking-1/payments';
const UNDO_ROUTE = 'POST /staff/bookings/booking-1/stage/undo';
const CORRECTION_ROUTE = 'PATCH /staff/bookings/booking-1';
const CANCEL_ROUTE = 'POST /bookings/booking-1/cancel';
const RESCHEDULE_ROUTE = 'POST /bookings/booking-1/reschedule';
const VOUCHER_ROUTE = 'GET /bookings/booking-1/voucher';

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
        voidablePayments: [],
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
    [BOOKING_ROUTE]: buildHold({
      source: 'staff',
      paidPaise: 1_000_00,
      holdExpiresAt: null,
    }),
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
    expectedPaidPaise: 5_200_00,
  });
});

test('retries a payment with the same idempotency key', async () => {
  const { api } = await renderBooking({ [PAYMENT_ROUTE]: dropRequest });
  await pressControl('Record payment');
  await pressControl('Cash', 'radio');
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

test('undoes from the status that the sheet opened on, also after a live update', async () => {
  const { api, socket } = await renderBooking();
  await socket.openConnection();
  await pressControl('Undo');
  await enterText('Reason', 'Wrong booking');
  api.setRoutes({
    [ACTIVITY_ROUTE]: {
      items: [],
      voidablePayments: [],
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
    expected: { travellerNames: ['Aarav Sharma', 'Meera Sharma'] },
  });
});

test("fills a group's missing names from a pasted list", async () => {
  const { api } = await renderBooking({
    [BOOKING_ROUTE]: buildBooking({
      travellerNames: ['Aarav Sharma', 'Traveller 2'],
    }),
  });
  await pressControl('Correct: Travellers');
  await pressControl('Paste a list of names');
  await enterText('Names, one to a line', '1. Aarav Sharma\n\n2. Mira Sharma');
  await pressControl('Fill in 2 names');

  await pressControl('Save details');

  expect(api.listRequests(CORRECTION_ROUTE)[0].body.travellerNames).toEqual([
    'Aarav Sharma',
    'Mira Sharma',
  ]);
});

async function pasteNameUnderAgeLimit() {
  const view = await renderBooking({
    [BOOKING_ROUTE]: buildBooking({
      travellerNames: ['Aarav Sharma', 'Traveller 2'],
    }),
    'GET /bookings/booking-1/change-options': buildChangeOptions({
      minAge: 13,
    }),
  });
  await pressControl('Correct: Travellers');
  await pressControl('Paste a list of names');
  await enterText('Names, one to a line', 'Mira Sharma');
  await pressControl('Fill in 1 name');
  return view;
}

test('a pasted name needs an age on a package with age limits', async () => {
  const { api } = await pasteNameUnderAgeLimit();

  await pressControl('Save details');

  expect(api.listRequests(CORRECTION_ROUTE)).toEqual([]);
});

test("sends a pasted name's age", async () => {
  const { api } = await pasteNameUnderAgeLimit();
  await enterText("Traveller 2's age", '38');

  await pressControl('Save details');

  expect(api.listRequests(CORRECTION_ROUTE)[0].body.travellerAges).toEqual([
    null,
    38,
  ]);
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

test('makes a payment link for a part of the balance', async () => {
  const linkRoute = 'POST /staff/bookings/booking-1/payment-link';
  const { api } = await renderBooking({
    [linkRoute]: { url: 'https://pamposh.test/pay/abc', amountPaise: 5_000_00 },
  });
  await pressControl(/Send a payment link/);
  await pressControl('Ask for another amount');
  await enterText('Amount to ask for', '5000');

  await pressControl('Make the link');

  expect(api.listRequests(linkRoute)[1].body).toEqual({
    amountPaise: 5_000_00,
  });
});

test("cancels as the operator's decision, with the reason", async () => {
  const { api } = await renderBooking({
    'GET /bookings/booking-1/cancellation-quote': buildCancellationQuote(),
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

test('restates a payment before it is recorded', async () => {
  await renderBooking();
  await pressControl('Record payment');
  await pressControl('Bank transfer', 'radio');

  await enterText('Amount received', '15000');

  expect(
    screen.getByText('₹15,000 by bank transfer from Aarav Sharma'),
  ).toBeOnTheScreen();
});

test.each([
  ['Call', 'tel:+919876543210'],
  ['WhatsApp', 'https://wa.me/919876543210?text='],
])('%s opens %s', async (label, expectedUrl) => {
  await renderBooking();

  await pressControl(label);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test("opens the traveller's chat", async () => {
  const { api } = await renderBooking({
    'GET /staff/chats/user-7': stallRequest,
    'GET /staff/chats/user-7/messages': stallRequest,
    [BOOKING_ROUTE]: buildBooking({ userId: 'user-7' }),
  });

  await pressControl('Chat');

  expect(api.listRequests('GET /staff/chats/user-7')).toHaveLength(1);
});

test('shares the receipt', async () => {
  const { services } = await renderBooking();

  await pressControl(/Send the receipt/);

  expect(services.shareFile.mock.lastCall[0].url).toBe(
    'https://pamposh.test/bookings/booking-1/receipt',
  );
});

test('shares the voucher as text', async () => {
  const { services } = await renderBooking({ [VOUCHER_ROUTE]: buildVoucher() });

  await pressControl(/Send the trip pass/);

  expect(services.shareText.mock.lastCall[0]).toContain(
    'Driver Bilal · White Innova · +91 98765 43220',
  );
});

test('shows why the voucher could not be shared', async () => {
  await renderBooking({
    [VOUCHER_ROUTE]: rejectRequest(404, {
      code: 'not_found',
      message: "We couldn't find that trip pass.",
    }),
  });

  await pressControl(/Send the trip pass/);

  expect(
    screen.getByText("We couldn't find that trip pass."),
  ).toBeOnTheScreen();
});

test('offers no voucher to share before the advance is paid', async () => {
  await renderBooking({ [BOOKING_ROUTE]: buildHold() });

  expect(screen.queryByText('Send the trip pass')).not.toBeOnTheScreen();
});

test("opens the booking's voucher editor", async () => {
  await renderBooking({
    'GET /staff/bookings/booking-1/voucher-override': stallRequest,
  });

  await pressControl(/Edit for this booking/);

  expect(screen.getByText("Booking's trip pass")).toBeOnTheScreen();
});

test('reschedules to another departure', async () => {
  const { api } = await renderBooking({
    'GET /bookings/booking-1/reschedule-options': {
      departures: [buildRescheduleCandidate()],
      calendar: null,
      minimumFeePct: 0,
    },
    [RESCHEDULE_ROUTE]: buildBooking(),
  });
  await pressControl(/Move to another date/);
  await pressControl(/1 May/, 'radio');

  await pressControl('Move to Sat 1 May');

  expect(api.listRequests(RESCHEDULE_ROUTE)[0].body).toEqual({
    departureId: 'departure-2',
  });
});
