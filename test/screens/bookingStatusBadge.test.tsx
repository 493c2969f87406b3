import { screen } from '@testing-library/react-native';
import {
  buildBooking,
  buildHold,
  buildPage,
  buildStaffUser,
} from '../support/builders';
import { renderApp } from '../support/renderApp';

test('marks a part-paid walk-in booking as overdue', async () => {
  const booking = buildHold({
    source: 'staff',
    paidPaise: 1_000_00,
    holdExpiresAt: null,
    balanceDueDate: '2027-02-27',
    overdueDays: 2,
  });

  await renderApp({
    user: buildStaffUser(),
    tab: { name: 'Bookings' },
    routes: { 'GET /staff/bookings': buildPage([booking]) },
  });

  expect(await screen.findByText('2 days overdue')).toBeOnTheScreen();
});

test('marks a booking as overdue when its response predates the due date', async () => {
  const booking = buildBooking({
    balanceDueDate: '2027-02-27',
    overdueDays: null,
  });

  await renderApp({
    tab: { name: 'Trips' },
    routes: { 'GET /bookings': buildPage([booking]) },
  });

  expect(screen.getByText('2 days overdue')).toBeOnTheScreen();
});
