import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  buildBooking,
  buildDeparture,
  buildQuote,
  buildTravelPackage,
} from '../support/builders';
import { buildDealPackage } from '../support/catalogueBuilders';
import { renderApp } from '../support/renderApp';

beforeAll(() => {
  Dimensions.set({
    window: { width: 375, height: 760, scale: 2, fontScale: 2 },
  });
});

function renderPackage(travelPackage) {
  return renderApp({
    route: { name: 'Package', params: { packageId: 'package-1' } },
    routes: { 'GET /packages/package-1': travelPackage },
  });
}

function getHostParent({ parent }) {
  return parent.type === 'View' ? parent : getHostParent(parent);
}

test("moves a departure's seat count below its date", async () => {
  await renderApp({
    route: { name: 'BookingForm', params: { packageId: 'package-1' } },
    routes: {
      'GET /quotes': buildQuote(),
      'GET /packages/package-1': buildTravelPackage(),
    },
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

test("offers two of a package's dates side by side", async () => {
  const departures = [
    buildDeparture(),
    buildDeparture({ id: 'departure-2', startDate: '2027-04-17' }),
    buildDeparture({ id: 'departure-3', startDate: '2027-04-24' }),
  ];

  await renderPackage(buildTravelPackage({ departures }));

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test("shortens a deal's badge to the discount and the time left", async () => {
  await renderPackage(buildDealPackage());

  expect(screen.getByText(/^\d+% off · [\d:]+$/)).toBeOnTheScreen();
});

test('moves the amount of a refund term below its date', async () => {
  await renderPackage(buildTravelPackage());

  const titleColumn = getHostParent(
    screen.getByText('At least 30 days before'),
  );
  expect(titleColumn).toHaveTextContent(/Full refund/);
});

test('shows a label that is otherwise only a placeholder', async () => {
  await renderApp({ user: null, session: { isBrowsing: false } });

  expect(
    screen.getByText('Referral code (optional)', {
      includeHiddenElements: true,
    }),
  ).toBeOnTheScreen();
});
