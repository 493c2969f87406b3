import { screen } from '@testing-library/react-native';
import { buildBooking, buildPage, buildStaffUser } from '../support/builders';
import { buildPackageSummary } from '../support/catalogueBuilders';
import { dropRequest, rejectRequest, stallRequest } from '../support/fakeApi';
import {
  buildBookingCounts,
  buildScheduledDeparture,
  buildTodaySummary,
} from '../support/operationsBuilders';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  setOnline,
} from '../support/renderApp';
import { buildEditablePackage } from '../support/staffCatalogue';

const TODAY_ROUTE = 'GET /staff/today';
const QUEUE_ROUTE = 'GET /staff/bookings';
const COUNTS_ROUTE = 'GET /staff/booking-counts';
const STATUS_ROUTE = 'POST /staff/bookings/booking-1/stage';

const overdueRoutes = {
  [QUEUE_ROUTE]: buildPage([
    buildBooking({ balanceDueDate: '2027-02-27', overdueDays: 2 }),
  ]),
};

function renderTab(name: string, routes = {}) {
  return renderApp({
    user: buildStaffUser(),
    tab: { name },
    routes: {
      [TODAY_ROUTE]: buildTodaySummary(),
      [COUNTS_ROUTE]: buildBookingCounts(),
      [QUEUE_ROUTE]: buildPage([buildBooking()]),
      [STATUS_ROUTE]: buildBooking({ status: 'confirmed' }),
      ...routes,
    },
  });
}

describe('Today', () => {
  test('shows a skeleton while loading', async () => {
    await renderTab('Today', { [TODAY_ROUTE]: stallRequest });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('loads the summary on a retry', async () => {
    const { api } = await renderTab('Today', { [TODAY_ROUTE]: dropRequest });
    api.setRoutes({ [TODAY_ROUTE]: buildTodaySummary() });

    await pressControl('Try again');

    expect(
      screen.getByLabelText('Collected, last 7 days: ₹31,198'),
    ).toBeOnTheScreen();
  });

  test("labels a bar with its day's exact amount", async () => {
    await renderTab('Today');

    expect(screen.getByLabelText('Sunday: ₹25,998')).toBeOnTheScreen();
  });

  test.each([
    [/Overdue balances/, 'overdue'],
    [/Ready to confirm/, 'to_confirm'],
    [/Still due/, 'balance_due'],
  ])(
    'opens the queue from %s with the filter %s',
    async (rowName, expectedFilter) => {
      const { api } = await renderTab('Today');

      await pressControl(rowName);

      expect(api.listRequests(QUEUE_ROUTE)[0].query).toEqual({
        filter: expectedFilter,
      });
    },
  );

  test('counts approved refunds apart from those to approve', async () => {
    await renderTab('Today', {
      [TODAY_ROUTE]: buildTodaySummary({
        refundActionCount: 3,
        refundApprovalCount: 1,
      }),
    });

    expect(
      screen.getByRole('button', { name: /Refunds to approve/ }),
    ).toHaveTextContent(/approve1/);
    expect(
      screen.getByRole('button', { name: /Refunds to return/ }),
    ).toHaveTextContent(/return2/);
  });

  test('clears an earlier search when it opens the queue', async () => {
    await renderTab('Bookings');
    await enterText('Name, phone or code', 'rohan');
    await pressControl('Today', 'tab');

    await pressControl(/Overdue balances/);

    expect(screen.getByLabelText('Name, phone or code')).toHaveDisplayValue('');
  });

  test('refetches the summary after midnight in India', async () => {
    const { api } = await renderTab('Today');
    api.setRoutes({ [TODAY_ROUTE]: buildTodaySummary({ date: '2027-03-02' }) });

    jest.setSystemTime(new Date('2027-03-01T18:30:00Z'));
    await advanceTime(1_000);

    expect(await screen.findByLabelText('Monday: ₹5,200')).toBeOnTheScreen();
  });

  test('shows the setup steps before the first booking', async () => {
    await renderTab('Today', {
      'GET /staff/packages': buildPage([]),
      [COUNTS_ROUTE]: buildBookingCounts({ count: 0 }),
    });

    expect(
      screen.getByRole('button', { name: /Add a package/ }),
    ).toBeOnTheScreen();
  });

  test('opens the departure editor of the first package from the setup steps', async () => {
    const { api } = await renderTab('Today', {
      [COUNTS_ROUTE]: buildBookingCounts({ count: 0 }),
      'GET /staff/packages': buildPage([buildPackageSummary()]),
      'GET /staff/packages/package-1': buildEditablePackage(),
    });
    await advanceTime(0);

    await pressControl(/Put dates on sale/);

    expect(api.listRequests('GET /staff/packages/package-1')).toHaveLength(1);
  });

  test.each([
    ['Closure not answered', { unansweredClosureCount: 5 }],
    ['Trips to start', { toStartCount: 5 }],
    ['Trips to complete', { toCompleteCount: 5 }],
  ])('counts "%s"', async (title, counts) => {
    await renderTab('Today', { 'GET /staff/today': buildTodaySummary(counts) });

    expect(
      screen.getByRole('button', { name: new RegExp(title) }),
    ).toHaveTextContent(/5/);
  });

  test("opens a failing service's reason", async () => {
    await renderTab('Today', {
      'GET /staff/today': buildTodaySummary({
        failingServices: [
          {
            service: 'payments',
            since: '2027-03-01T04:30:00Z',
            reason: 'status 401',
          },
        ],
      }),
    });

    await pressControl(/Payments are failing/);

    expect(screen.getByText('Last error: status 401')).toBeOnTheScreen();
  });

  test('shows no count of unanswered chats when they fail to load', async () => {
    await renderTab('Today', { 'GET /staff/chats': dropRequest });

    expect(
      screen.getByRole('button', { name: /Unanswered chats/ }),
    ).not.toHaveTextContent(/0/);
  });

  test('shows the unanswered chat count on the Inbox tab', async () => {
    await renderTab('Today', {
      'GET /staff/chats': buildPage([], { unansweredCount: 3 }),
    });

    expect(screen.getByRole('tab', { name: 'Inbox, 3 new' })).toBeOnTheScreen();
  });

  test('lists a running departure in the schedule by its last day', async () => {
    await renderTab('Today', {
      'GET /staff/schedule': buildPage([
        buildScheduledDeparture({
          startDate: '2027-02-28',
          endDate: '2027-03-03',
          seatsBooked: 4,
        }),
      ]),
    });

    await pressControl('See all: Starting soon');

    expect(
      await screen.findByText('Away until 3 Mar · 4 of 10 seats'),
    ).toBeOnTheScreen();
  });
});

describe('the booking queue', () => {
  test('marks a capped count', async () => {
    await renderTab('Bookings', {
      [COUNTS_ROUTE]: buildBookingCounts({ count: 1000, isCapped: true }),
    });

    expect(screen.getByRole('radio', { name: 'All 1000+' })).toBeChecked();
  });

  test('searches for the trimmed text', async () => {
    const { api } = await renderTab('Bookings');

    await enterText('Name, phone or code', ' 43210 ');
    await advanceTime(300);
    await advanceTime(0);

    expect(api.listRequests(QUEUE_ROUTE)[1].query).toEqual({
      search: '43210',
      filter: 'all',
    });
  });

  test('sends the displayed status with a status change', async () => {
    const { api } = await renderTab('Bookings');

    await pressControl('Confirm booking');

    expect(api.listRequests(STATUS_ROUTE)[0].body).toEqual({
      status: 'confirmed',
      expectedStatus: 'advance_paid',
    });
  });

  test('shows why a status change was rejected', async () => {
    await renderTab('Bookings', {
      [STATUS_ROUTE]: rejectRequest(409, {
        code: 'stale_stage',
        message: 'This booking has changed.',
      }),
    });

    await pressControl('Confirm booking');

    expect(screen.getByText('This booking has changed.')).toBeOnTheScreen();
  });

  test('offers to record a payment on an overdue booking', async () => {
    await renderTab('Bookings', overdueRoutes);

    expect(
      screen.getByRole('button', { name: 'Record payment' }),
    ).toBeEnabled();
  });

  test('offers to confirm an overdue booking under "To confirm"', async () => {
    await renderTab('Bookings', overdueRoutes);

    await pressControl('To confirm', 'radio');

    expect(
      await screen.findByRole('button', { name: 'Confirm booking' }),
    ).toBeEnabled();
  });

  test('offers WhatsApp for a customer without an account', async () => {
    await renderTab('Bookings', {
      [QUEUE_ROUTE]: buildPage([buildBooking({ userId: null })]),
    });

    expect(screen.getByLabelText('WhatsApp Aarav Sharma')).toBeOnTheScreen();
  });

  test('disables status changes while offline', async () => {
    await renderTab('Bookings');

    await setOnline(false);

    expect(
      screen.getByRole('button', { name: 'Confirm booking' }),
    ).toBeDisabled();
  });
});

describe('the export', () => {
  test("shares last month's payments", async () => {
    const { services } = await renderTab('Bookings');
    await pressControl('Export');
    await pressControl(/Payments/, 'radio');
    await pressControl('Last month', 'radio');

    await pressControl('Export CSV');

    expect(services.shareFile.mock.lastCall[0].url).toBe(
      'https://pamposh.test/staff/exports/payments?startDate=2027-02-01&endDate=2027-02-28',
    );
  });

  test('rejects a reversed date range', async () => {
    await renderTab('Bookings');
    await pressControl('Export');
    await pressControl(/^Last day/);

    await enterText('Last day picker', '2027-02-01');

    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  });
});

test('an overpaid booking shows the amount to refund', async () => {
  const booking = buildBooking({
    totalPaise: 31_000_00,
    paidPaise: 33_000_00,
    duePaise: 0,
  });

  await renderTab('Bookings', { [QUEUE_ROUTE]: buildPage([booking]) });

  expect(await screen.findByText('₹2,000 to refund')).toBeOnTheScreen();
});
