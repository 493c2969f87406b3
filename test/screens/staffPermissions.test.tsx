import { screen } from '@testing-library/react-native';
import { buildBooking, buildPage, buildStaffUser } from '../support/builders';
import { rejectRequest } from '../support/fakeApi';
import { buildRefundQueueItem } from '../support/operationsBuilders';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const MEMBER = buildStaffUser({ isManager: false });
const BOOKING_ROUTE = {
  name: 'StaffBooking',
  params: { bookingId: 'booking-1' },
};

function buildStaffMember(name: string, isManager: boolean) {
  return { id: name, name, email: 'staff@example.com', phone: null, isManager };
}

const ROUTES = {
  'GET /staff/members': buildPage([
    buildStaffMember('Asha Koul', true),
    buildStaffMember('Bilal Dar', false),
    buildStaffMember('Imran Lone', true),
  ]),
  'GET /staff/bookings': buildPage([]),
  'GET /staff/packages': buildPage([]),
  'GET /staff/refunds': buildPage([buildRefundQueueItem()]),
  'GET /bookings/booking-1': buildBooking({
    status: 'cancelled',
    duePaise: 0,
    nextStage: null,
  }),
  'GET /staff/bookings/booking-1/activity': {
    items: [],
    undo: null,
    voidablePayments: [
      {
        id: 'payment-2',
        method: 'cash',
        amountPaise: 5_200_00,
        reference: null,
        createdAt: '2027-03-01T04:28:00Z',
        receivedOn: '2027-03-01',
        statusAfterVoid: 'cancelled',
      },
    ],
  },
};

function listPresentButtons(names: (string | RegExp)[]) {
  return names.filter((name) => screen.queryByRole('button', { name }));
}

describe.each([
  ['Today', { tab: { name: 'Today' } }, [/Refunds to approve/]],
  ['Bookings', { tab: { name: 'Bookings' } }, ['Export']],
  [
    'More',
    { tab: { name: 'More' } },
    [/Deletion requests/, /Operator details/, /Refund policy/, /Audit log/],
  ],
  ['Refunds', { route: { name: 'Refunds' } }, ['Approve', 'Change amount']],
  [
    'a booking',
    { route: BOOKING_ROUTE },
    ['Correct ₹5,200', 'Void it', /goodwill refund/],
  ],
  [
    'Staff members',
    { route: { name: 'StaffMembers' } },
    ['Add a staff member', /Asha Koul/],
  ],
])("the manager's controls on %s", (_screenName, location, names) => {
  test('are shown to a manager', async () => {
    await renderApp({ user: buildStaffUser(), routes: ROUTES, ...location });

    expect(listPresentButtons(names)).toEqual(names);
  });

  test('are hidden from a member', async () => {
    await renderApp({ user: MEMBER, routes: ROUTES, ...location });

    expect(listPresentButtons(names)).toEqual([]);
  });
});

test('a member is told who can approve a refund', async () => {
  await renderApp({ user: MEMBER, routes: ROUTES, route: { name: 'Refunds' } });

  expect(
    await screen.findByText(
      'Only a manager can approve, retry or return a refund. Ask Asha Koul or Imran Lone.',
    ),
  ).toBeOnTheScreen();
});

test("a demotion covers an open manager's screen when the socket reconnects", async () => {
  const { api, socket } = await renderApp({
    user: buildStaffUser(),
    routes: ROUTES,
    route: { name: 'RefundPolicy' },
  });
  api.setRoutes({ 'GET /me': MEMBER });

  await socket.openConnection();
  await advanceTime(0);

  expect(screen.getByText('For managers only')).toBeOnTheScreen();
});

test("without the socket, a rejected request removes the manager's controls", async () => {
  await renderApp({
    user: buildStaffUser(),
    route: { name: 'Refunds' },
    routes: {
      ...ROUTES,
      'POST /staff/refunds/refund-1/approve': rejectRequest(403, {
        code: 'manager_required',
        message: 'Only a manager can do this.',
      }),
    },
  });
  await pressControl('Approve');

  await pressControl('Approve ₹5,200');

  expect(listPresentButtons(['Approve', 'Approve ₹5,200'])).toEqual([]);
});

test('a session stored without isManager gains it from the server', async () => {
  const { isManager: _isManager, ...storedUser } = buildStaffUser();

  await renderApp({
    user: buildStaffUser(),
    session: { user: storedUser },
    routes: ROUTES,
    tab: { name: 'More' },
  });

  expect(await screen.findByText('Audit log')).toBeOnTheScreen();
});
