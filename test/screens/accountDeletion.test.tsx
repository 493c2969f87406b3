import { screen } from '@testing-library/react-native';
import { pickSchemaProperties } from '../support/apiContract';
import { buildBooking, buildUser } from '../support/builders';
import { pressControl, renderApp } from '../support/renderApp';

function buildPreview(overrides = {}) {
  return {
    canDelete: true,
    blockingBookings: [],
    paidTrips: [],
    pendingRefunds: [],
    isLastStaff: false,
    forfeitPaise: 0,
    needsManualAppleRevocation: false,
    requestedAt: null,
    erasesAt: '2027-03-15T04:30:00Z',
    ...overrides,
  };
}

function buildOpenBooking(overrides = {}) {
  return pickSchemaProperties('OpenBooking', buildBooking(overrides));
}

function renderDeletion(previewOverrides = {}) {
  return renderApp({
    tab: { name: 'Profile' },
    route: { name: 'AccountDeletion' },
    routes: {
      'GET /me/deletion': buildPreview(previewOverrides),
      'GET /bookings/booking-1': buildBooking(),
      'DELETE /me': buildUser({ deletedRequestedAt: '2027-03-01T04:30:00Z' }),
      'DELETE /me/deletion': buildUser(),
    },
  });
}

test('is blocked by an open balance, and says so', async () => {
  await renderDeletion({
    canDelete: false,
    blockingBookings: [buildOpenBooking()],
  });

  expect(screen.getByText('You have an open balance')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Delete my account' }),
  ).toBeDisabled();
});

test('links to the booking that blocks it', async () => {
  await renderDeletion({
    canDelete: false,
    blockingBookings: [buildOpenBooking()],
  });

  await pressControl(/₹20,798 due/);

  expect(screen.getByRole('button', { name: 'Pay balance' })).toBeOnTheScreen();
});

test('offers to cancel a paid trip', async () => {
  await renderDeletion({ paidTrips: [buildOpenBooking({ duePaise: 0 })] });

  expect(
    screen.getByRole('button', {
      name: 'Cancel this trip: Dal Lake Romance',
    }),
  ).toBeEnabled();
});

test('names the wallet and the paid trips in the confirmation', async () => {
  await renderDeletion({
    forfeitPaise: 654_00,
    paidTrips: [buildOpenBooking({ duePaise: 0 })],
  });

  await pressControl('Delete my account');

  expect(
    screen.getByText(
      "We'll erase it for good on 15 Mar 2027. You'll lose the ₹654 in your wallet. You're leaving 1 paid trip booked without an account.",
    ),
  ).toBeOnTheScreen();
});

test('shows the erasure date after the request', async () => {
  const { api } = await renderDeletion();
  await pressControl('Delete my account');
  api.setRoutes({
    'GET /me/deletion': buildPreview({ requestedAt: '2027-03-01T04:30:00Z' }),
  });

  await pressControl('Yes, delete my account');

  expect(
    await screen.findByText('Your account will be erased on 15 Mar 2027.'),
  ).toBeOnTheScreen();
});

test('withdraws a pending request', async () => {
  const { api } = await renderDeletion({
    requestedAt: '2027-03-01T04:30:00Z',
  });

  await pressControl('Keep my account');

  expect(api.listRequests('DELETE /me/deletion')).toHaveLength(1);
});

test('names a refund that is still owed', async () => {
  await renderDeletion({
    pendingRefunds: [
      {
        bookingId: 'booking-1',
        packageTitle: 'Dal Lake Romance',
        amountPaise: 25_998_00,
      },
    ],
  });

  expect(screen.getByText('₹25,998 to come back to you')).toBeOnTheScreen();
});
