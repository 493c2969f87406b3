import { screen } from '@testing-library/react-native';
import { buildBooking } from '../support/builders';
import { dropRequest, stallRequest } from '../support/fakeApi';
import { pressControl, renderApp, setOnline } from '../support/renderApp';

const BOOKING_ROUTE = 'GET /bookings/booking-1';
const OFFLINE_MESSAGE = "This will load when you're back online.";
const SHEET_NOTICE = "You're offline, so nothing can be sent.";

function renderTracker(routes) {
  return renderApp({
    route: { name: 'Tracker', params: { bookingId: 'booking-1' } },
    routes,
  });
}

describe('a screen with nothing saved', () => {
  test('says offline that it will load later', async () => {
    await renderTracker({ [BOOKING_ROUTE]: dropRequest });

    await setOnline(false);

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  test('does not claim to show saved trips', async () => {
    await renderTracker({ [BOOKING_ROUTE]: dropRequest });

    await setOnline(false);

    expect(screen.queryByText(/Showing saved trips/)).toBeNull();
  });

  test('shows the banner again once it has loaded', async () => {
    const { api } = await renderTracker({ [BOOKING_ROUTE]: dropRequest });
    api.setRoutes({ [BOOKING_ROUTE]: buildBooking() });
    await pressControl('Try again');

    await setOnline(false);

    expect(screen.getByText(/Showing saved trips/)).toBeOnTheScreen();
  });
});

describe('a response that lost its body', () => {
  test.each([
    ['an empty 200', () => new Response('', { status: 200 })],
    ['an empty 201', () => new Response('', { status: 201 })],
    ['truncated JSON', () => new Response('{"id":"booking-1",')],
  ])('%s is a failed request', async (_description, handler) => {
    await renderTracker({ [BOOKING_ROUTE]: handler });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('an offline sheet', () => {
  async function openCancelSheet(quoteHandler) {
    await renderTracker({
      [BOOKING_ROUTE]: buildBooking(),
      'GET /bookings/booking-1/cancellation-quote': quoteHandler,
    });
    await pressControl('Cancel booking');
  }

  test('says that nothing can be sent', async () => {
    await openCancelSheet(stallRequest);

    await setOnline(false);

    expect(screen.getByText(SHEET_NOTICE)).toBeOnTheScreen();
  });

  test('has one notice when its data did not load', async () => {
    await openCancelSheet(dropRequest);

    await setOnline(false);

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByText(SHEET_NOTICE)).toBeNull();
  });

  test('has only its own notice when it works offline', async () => {
    await renderApp({ tab: { name: 'Profile' } });
    await setOnline(false);

    await pressControl('Sign out');

    expect(screen.getByText(/can't sign back in/)).toBeOnTheScreen();
    expect(screen.queryByText(SHEET_NOTICE)).toBeNull();
  });
});
