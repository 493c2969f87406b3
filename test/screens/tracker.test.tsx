import { screen } from '@testing-library/react-native';
import {
  buildBooking,
  buildHold,
  buildPage,
  buildPayment,
} from '../support/builders';
import { dropRequest, rejectRequest, stallRequest } from '../support/fakeApi';
import { buildRescheduleCandidate } from '../support/operationsBuilders';
import {
  buildCancellationQuote,
  buildRefund,
} from '../support/paymentBuilders';
import {
  advanceTime,
  pressControl,
  renderApp,
  setOnline,
} from '../support/renderApp';
import {
  buildAdvisory,
  buildChecklist,
  buildVoucher,
} from '../support/tripBuilders';

const BOOKING_ROUTE = 'GET /bookings/booking-1';

const cancellationRoutes = {
  'GET /bookings/booking-1/cancellation-quote': buildCancellationQuote({
    rewardDeductionPaise: 104_00,
    refundPaise: 5_096_00,
  }),
  'POST /bookings/booking-1/cancel': buildBooking({ status: 'cancelled' }),
};

function renderTracker(booking, routes = {}) {
  return renderApp({
    route: { name: 'Tracker', params: { bookingId: 'booking-1' } },
    routes: { [BOOKING_ROUTE]: booking, ...routes },
  });
}

test('shows a skeleton while loading', async () => {
  await renderTracker(stallRequest);

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('loads the booking on a retry', async () => {
  const { api } = await renderTracker(dropRequest);
  api.setRoutes({ [BOOKING_ROUTE]: buildBooking() });

  await pressControl('Try again');

  expect(screen.getByLabelText('Paid: ₹5,200')).toBeOnTheScreen();
});

test("counts a hold down by the server's clock, not the phone's", async () => {
  await renderTracker(() =>
    Response.json(buildHold(), {
      headers: { 'Server-Time': '2027-03-01T04:38:00Z' },
    }),
  );

  await advanceTime(5_000);

  expect(screen.getByText('Seats held for 01:55')).toBeOnTheScreen();
});

test('offers to book again when the countdown ends', async () => {
  await renderTracker(buildHold({ holdExpiresAt: '2027-03-01T04:30:02Z' }));

  await advanceTime(2_000);

  expect(screen.getByRole('button', { name: 'Book again' })).toBeOnTheScreen();
});

test('updates on a booking:stage event', async () => {
  const { api, socket } = await renderTracker(buildHold());
  await socket.openConnection();
  api.setRoutes({ [BOOKING_ROUTE]: buildBooking() });

  await socket.emitEvent({
    type: 'booking:stage',
    bookingId: 'booking-1',
    status: 'advance_paid',
  });

  expect(
    await screen.findByLabelText('Advance paid, done. 1 Mar, 9:58 am'),
  ).toBeOnTheScreen();
});

test('dates each step of the timeline by its own status', async () => {
  await renderTracker(buildBooking());

  expect(
    screen.getByLabelText('Seats held, done. 1 Mar, 9:55 am'),
  ).toBeOnTheScreen();
});

test('refetches what it missed when the socket reconnects', async () => {
  const { api, socket } = await renderTracker(buildHold());
  await socket.openConnection();
  await socket.dropConnection();
  await advanceTime(500);
  api.setRoutes({ [BOOKING_ROUTE]: buildBooking() });

  await socket.openConnection();

  expect(await screen.findByLabelText('Paid: ₹5,200')).toBeOnTheScreen();
});

test('keeps "Fully paid" open on a confirmed booking with a balance', async () => {
  await renderTracker(buildBooking({ status: 'confirmed' }));

  expect(
    screen.getByLabelText('Fully paid, next. Due in 33 days'),
  ).toBeOnTheScreen();
});

test.each([
  ['2027-03-04', 'Balance due in 3 days'],
  ['2027-03-02', 'Balance due tomorrow'],
  ['2027-02-27', 'Balance 2 days overdue'],
])(
  'reminds of a balance due on %s',
  async (balanceDueDate, expectedReminder) => {
    await renderTracker(buildBooking({ balanceDueDate }));

    expect(screen.getByText(expectedReminder)).toBeOnTheScreen();
  },
);

test('disables paying while offline', async () => {
  await renderTracker(buildBooking());

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Pay balance' })).toBeDisabled();
});

test('says that spent rewards come off the refund', async () => {
  await renderTracker(buildBooking(), cancellationRoutes);

  await pressControl('Cancel booking');

  expect(
    screen.getByLabelText('Rewards from this booking, already spent: −₹104'),
  ).toBeOnTheScreen();
});

test('cancels at the refund that the sheet shows', async () => {
  const { api } = await renderTracker(buildBooking(), cancellationRoutes);
  await pressControl('Cancel booking');

  await pressControl('Yes, cancel booking');

  expect(api.listRequests('POST /bookings/booking-1/cancel')[0].body).toEqual({
    expectedRefundPaise: 5_096_00,
  });
});

test.each([
  ['requested', 'Awaiting approval'],
  ['processing', 'On its way'],
  ['succeeded', 'Refunded'],
  ['failed', 'Delayed'],
])('shows a %s refund as "%s"', async (status, expectedLabel) => {
  await renderTracker(
    buildBooking({
      status: 'cancelled',
      duePaise: 0,
      refunds: [buildRefund({ status })],
    }),
  );

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('does not call an approved refund of ₹0 refunded', async () => {
  await renderTracker(
    buildBooking({
      status: 'cancelled',
      duePaise: 0,
      refunds: [buildRefund({ status: 'succeeded', amountPaise: 0 })],
    }),
  );

  expect(screen.getByText('Nothing to return')).toBeOnTheScreen();
  expect(screen.queryByText('Money returned')).not.toBeOnTheScreen();
});

test.each([
  ['card', 'Advance · Card'],
  ['netbanking', 'Advance · Net banking'],
  ['paylater', 'Advance · Online'],
])(
  'shows a UPI order settled by %s as "%s"',
  async (settledMethod, expectedTitle) => {
    await renderTracker(
      buildBooking({ payments: [buildPayment({ settledMethod })] }),
    );

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  },
);

test('opens the voucher from its tile', async () => {
  await renderTracker(buildBooking(), {
    'GET /vouchers': buildPage([buildVoucher()]),
  });

  await pressControl('Trip pass');

  expect(screen.getByText('Driver Bilal')).toBeOnTheScreen();
});

test("shows the checklist's progress on its tile", async () => {
  await renderTracker(buildBooking(), {
    'GET /checklists': buildPage([buildChecklist()]),
  });

  expect(await screen.findByText('1 of 2 done')).toBeOnTheScreen();
});

test("falls back to the voucher's advisories", async () => {
  await renderTracker(buildBooking(), {
    'GET /bookings/booking-1/advisories': dropRequest,
    'GET /vouchers': buildPage([
      buildVoucher({ advisories: [buildAdvisory()] }),
    ]),
  });

  expect(await screen.findByText('Snow on Razdan Pass.')).toBeOnTheScreen();
});

describe('under a closure', () => {
  const OPTIONS_ROUTE = 'GET /bookings/booking-1/reschedule-options';
  const RESCHEDULE_ROUTE = 'POST /bookings/booking-1/reschedule';
  const target = buildRescheduleCandidate();

  async function renderRescheduleSheet(routes = {}) {
    const app = await renderTracker(buildBooking(), {
      'GET /bookings/booking-1/advisories': {
        advisories: [buildAdvisory({ isClosure: true })],
        needsClosureChoice: true,
      },
      [OPTIONS_ROUTE]: {
        departures: [target],
        calendar: null,
        minimumFeePct: 20,
      },
      [RESCHEDULE_ROUTE]: buildBooking(),
      ...routes,
    });
    await pressControl('Choose another date');
    return app;
  }

  test('reschedules to the chosen departure', async () => {
    const { api } = await renderRescheduleSheet();
    await pressControl('Sat 1 May 2027', 'radio');

    await pressControl('Move to Sat 1 May');

    expect(api.listRequests(RESCHEDULE_ROUTE)[0].body).toEqual({
      departureId: 'departure-2',
    });
  });

  test('reschedules a private trip to a day of the calendar', async () => {
    const day = {
      date: '2027-05-03',
      status: 'open',
      balanceDueDate: '2027-04-26',
      isUndo: false,
    };
    const calendar = {
      month: '2027-05',
      firstMonth: '2027-05',
      lastMonth: '2027-06',
      days: [day],
      isAnyDate: true,
      undoDate: null,
    };
    const { api } = await renderRescheduleSheet({
      [OPTIONS_ROUTE]: { departures: [], calendar, minimumFeePct: 0 },
    });
    await pressControl('Mon 3 May 2027', 'radio');

    await pressControl('Move to Mon 3 May');

    expect(api.listRequests(RESCHEDULE_ROUTE)[0].body).toEqual({
      startDate: '2027-05-03',
    });
  });

  test('states the minimum fee that a move keeps', async () => {
    await renderRescheduleSheet();

    expect(screen.getByText(/at least 20% of the total/)).toBeOnTheScreen();
  });

  test("shows the server's rejection of a move", async () => {
    await renderRescheduleSheet({
      [RESCHEDULE_ROUTE]: rejectRequest(409, {
        code: 'not_enough_seats',
        message: 'Only 1 seats left',
      }),
    });
    await pressControl('Sat 1 May 2027', 'radio');

    await pressControl('Move to Sat 1 May');

    expect(screen.getByText('Only 1 seats left')).toBeOnTheScreen();
  });

  test('says when no other departure has seats', async () => {
    await renderRescheduleSheet({
      [OPTIONS_ROUTE]: { departures: [], calendar: null, minimumFeePct: 0 },
    });

    expect(screen.getByText('No other date has room')).toBeOnTheScreen();
  });
});

test('offers no payment while a closure awaits the choice', async () => {
  await renderTracker(buildBooking(), {
    'GET /bookings/booking-1/advisories': {
      advisories: [buildAdvisory({ isClosure: true })],
      needsClosureChoice: true,
    },
  });

  await screen.findByRole('button', { name: 'Cancel with no fee' });

  expect(screen.queryByRole('button', { name: 'Pay balance' })).toBeNull();
});

test('opens from an empty checklist that a link opened', async () => {
  await renderApp({
    route: { name: 'Checklist', params: { bookingId: 'booking-1' } },
    routes: {
      [BOOKING_ROUTE]: buildBooking(),
      'GET /checklists': buildPage([]),
    },
  });

  await pressControl('View booking');

  expect(await screen.findByLabelText('Paid: ₹5,200')).toBeOnTheScreen();
});

test('shows no countdown for a hold that does not expire', async () => {
  await renderTracker(buildHold({ holdExpiresAt: null }));

  expect(screen.getByText('Your seats are held')).toBeOnTheScreen();
  expect(screen.queryByText(/^Seats held for/)).toBeNull();
});

test('dates a payment by the day on which its money moved', async () => {
  await renderTracker(buildBooking());

  expect(screen.getByText('1 Mar 2027')).toBeOnTheScreen();
});

test('shows the fee that a cancelled booking keeps', async () => {
  await renderTracker(buildBooking({ status: 'cancelled', duePaise: 0 }));

  expect(screen.getByLabelText('Cancellation fee: ₹5,200')).toBeOnTheScreen();
});

test('offers no cancellation after the start date', async () => {
  await renderTracker(buildBooking({ startDate: '2027-02-28' }));

  expect(screen.queryByText('Cancel booking')).not.toBeOnTheScreen();
});
