import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildBooking, buildTravelPackage } from '../support/builders';
import { renderApp } from '../support/renderApp';

beforeAll(() => {
  Dimensions.set({
    window: { width: 375, height: 760, scale: 2, fontScale: 2 },
  });
});

test("moves a departure's seat count below its date", async () => {
  await renderApp({
    route: { name: 'BookingForm', params: { packageId: 'package-1' } },
    routes: { 'GET /packages/package-1': buildTravelPackage() },
  });

  expect(
    screen.getByText('Until Tue 13 Apr · 10 seats left'),
  ).toBeOnTheScreen();
});

test("reduces the tracker's chat button to a labelled icon", async () => {
  await renderApp({
    route: { name: 'Tracker', params: { bookingId: 'booking-1' } },
    routes: { 'GET /bookings/booking-1': buildBooking() },
  });

  expect(screen.getByRole('button', { name: 'Chat' })).not.toHaveTextContent(
    /Chat/,
  );
});
