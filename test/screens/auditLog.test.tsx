import { screen } from '@testing-library/react-native';
import { buildBooking, buildPage, buildStaffUser } from '../support/builders';
import { pressControl, renderApp } from '../support/renderApp';

const LOG_ROUTE = 'GET /staff/audit-events';
const ACTOR_ID = '00000000-0000-4000-8000-000000000001';

function buildEntry(overrides = {}) {
  return {
    id: '1',
    createdAt: '2027-03-01T04:28:00Z',
    actorId: ACTOR_ID,
    actorName: 'Asha Koul',
    action: 'correctPayment',
    description: 'Payment of ₹5,200 corrected',
    kind: 'money',
    recordType: 'payment',
    recordId: 'payment-1',
    isRecordDeleted: false,
    bookingId: 'booking-1',
    subject: 'PM-7K2Q9X · Aarav Sharma',
    changes: [
      { label: 'Method', before: 'Cash', after: 'Direct UPI' },
      { label: 'Reference', before: 'Book 4', after: null },
      { label: 'Reason', before: null, after: 'Wrong method' },
    ],
    ...overrides,
  };
}

function renderLog(entry = buildEntry()) {
  return renderApp({
    user: buildStaffUser(),
    route: { name: 'AuditLog' },
    routes: {
      [LOG_ROUTE]: ({ query }) =>
        buildPage(query.kind === 'trips' ? [] : [entry]),
      'GET /bookings/booking-1': buildBooking(),
      'GET /staff/members': buildPage([
        {
          id: ACTOR_ID,
          name: 'Asha Koul',
          email: 'asha@example.com',
          phone: null,
          isManager: true,
        },
      ]),
    },
  });
}

test('an entry shows who changed a field, when, and from what to what', async () => {
  await renderLog();

  expect(screen.getByText('Asha Koul · 1 Mar, 9:58 am')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Method: from Cash to Direct UPI'),
  ).toBeOnTheScreen();
});

test("an entry's sheet shows the changes that its card omits", async () => {
  await renderLog();

  await pressControl(/1 more/);

  expect(screen.getByLabelText('Reason: Wrong method')).toBeOnTheScreen();
});

test('an entry opens its booking', async () => {
  await renderLog();
  await pressControl(/corrected/);

  await pressControl('Open the booking');

  expect(await screen.findByText('Open the manifest')).toBeOnTheScreen();
});

test('a deleted record has no link', async () => {
  await renderLog(
    buildEntry({
      recordType: 'package',
      bookingId: null,
      isRecordDeleted: true,
    }),
  );

  await pressControl(/corrected/);

  expect(screen.getByText('This record has been deleted.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open the package' })).toBeNull();
});

test('the filters by person and kind combine', async () => {
  const { api } = await renderLog();
  await pressControl('Filter by person');
  await pressControl(/Asha Koul/, 'radio');

  await pressControl('Money', 'radio');

  expect(api.listRequests(LOG_ROUTE).at(-1).query).toEqual({
    actorId: ACTOR_ID,
    kind: 'money',
  });
});

test('a filter without a match offers to show everything', async () => {
  await renderLog();
  await pressControl('Trips', 'radio');

  await pressControl('Show all changes');

  expect(screen.getByText('Payment of ₹5,200 corrected')).toBeOnTheScreen();
});
