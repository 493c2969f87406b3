import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildBooking,
  buildDeparture,
  buildPage,
  buildQuote,
  buildStaffUser,
  buildTravelPackage,
} from '../support/builders';
import { advanceTime, renderApp } from '../support/renderApp';

const THUMB_POINT = { pageX: 200, pageY: 780 };
const QUEUE_ROUTE = 'GET /staff/bookings';
const SECOND_STATUS_ROUTE = 'POST /staff/bookings/booking-2/stage';

async function tapButton(name: string, nativeEvent = THUMB_POINT) {
  const [button] = screen.getAllByRole('button', { name });
  await act(async () => fireEvent.press(button, { nativeEvent }));
  await advanceTime(0);
}

describe('on the booking form', () => {
  function renderForm() {
    return renderApp({
      route: { name: 'BookingForm', params: { packageId: 'package-1' } },
      routes: {
        'GET /packages/package-1': buildTravelPackage({
          departures: [buildDeparture()],
        }),
        'GET /quotes': buildQuote(),
      },
    });
  }

  test("a second tap 350 ms later does not reach the next step's button", async () => {
    await renderForm();
    await tapButton('Continue');
    await advanceTime(350);

    await tapButton('Continue', { pageX: 210, pageY: 772 });

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('a tap on the same point counts after 600 ms', async () => {
    await renderForm();
    await tapButton('Continue');
    await advanceTime(600);

    await tapButton('Continue');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  test('a tap on another point counts at once', async () => {
    await renderForm();
    await tapButton('Continue');

    await tapButton('Continue', { pageX: 100, pageY: 780 });

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  test('a stepper counts every tap', async () => {
    await renderForm();
    await tapButton('More travellers');

    await tapButton('More travellers');

    expect(screen.getByLabelText('Travellers: 4')).toBeOnTheScreen();
  });
});

describe('after a slow refetch moves the next booking under the thumb', () => {
  async function confirmFirstBooking() {
    const secondBooking = buildBooking({ id: 'booking-2', code: 'PM-9T2W6B' });
    const { api } = await renderApp({
      user: buildStaffUser(),
      tab: { name: 'Bookings' },
      routes: {
        [QUEUE_ROUTE]: buildPage([buildBooking(), secondBooking]),
        'POST /staff/bookings/booking-1/stage': () =>
          new Promise((resolve) => setTimeout(resolve, 1_500, buildBooking())),
        [SECOND_STATUS_ROUTE]: secondBooking,
      },
    });
    api.setRoutes({
      [QUEUE_ROUTE]: () =>
        new Promise((resolve) =>
          setTimeout(resolve, 1_500, buildPage([secondBooking])),
        ),
    });
    await tapButton('Confirm booking');
    await advanceTime(1_500);
    await advanceTime(1_500);
    await advanceTime(0);
    return api;
  }

  test('a tap within a second confirms nobody', async () => {
    const api = await confirmFirstBooking();
    await advanceTime(900);

    await tapButton('Confirm booking');

    expect(api.listRequests(SECOND_STATUS_ROUTE)).toEqual([]);
  });

  test('a tap after a second confirms it', async () => {
    const api = await confirmFirstBooking();
    await advanceTime(1_000);

    await tapButton('Confirm booking');

    expect(api.listRequests(SECOND_STATUS_ROUTE)).toHaveLength(1);
  });
});
