import { buildHold, buildQuote, buildTravelPackage } from './builders';
import { stallRequest } from './fakeApi';
import { enterText, pressControl, renderApp } from './renderApp';

export function renderBookingForm(routes = {}) {
  return renderApp({
    route: { name: 'BookingForm', params: { packageId: 'package-1' } },
    routes: {
      'GET /packages/package-1': buildTravelPackage(),
      'GET /quotes': buildQuote(),
      'POST /bookings': buildHold(),
      'GET /bookings/booking-1': buildHold(),
      'POST /payments': stallRequest,
      ...routes,
    },
  });
}

export async function fillTravellers(phone = '98765 43210') {
  await pressControl('Continue');
  await enterText('Mobile number', phone);
  await enterText('Traveller 2', 'Meera Sharma');
}

export async function renderReviewStep(routes = {}) {
  const app = await renderBookingForm(routes);
  await fillTravellers();
  await pressControl('Continue');
  return app;
}
