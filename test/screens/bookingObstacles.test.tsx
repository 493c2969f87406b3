import { screen } from '@testing-library/react-native';
import { renderBookingForm, renderReviewStep } from '../support/bookingForm';
import {
  buildDeparture,
  buildHold,
  buildPage,
  buildQuote,
  buildTravelPackage,
  buildUser,
} from '../support/builders';
import { dropRequest, rejectRequest, stallRequest } from '../support/fakeApi';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { buildAdvisory } from '../support/tripBuilders';

const PACKAGE_ROUTE = 'GET /packages/package-1';
const OWN_HOLD_TITLE = "You're holding 2 seats on Sat 10 Apr";

const packageWithOneSeat = buildTravelPackage({
  departures: [buildDeparture({ seatsLeft: 1 })],
});

async function refetchWith({ api, socket }, routes: object) {
  api.setRoutes(routes);
  await socket.openConnection();
  await advanceTime(0);
}

test('the review shows every full name and the phone number', async () => {
  await renderReviewStep();

  expect(screen.getByText('Aarav Sharma')).toBeOnTheScreen();
  expect(screen.getByText('Meera Sharma')).toBeOnTheScreen();
  expect(screen.getByText('+91 98765 43210')).toBeOnTheScreen();
});

describe('when the seats run out at the review', () => {
  async function payForSoldOutSeats() {
    const app = await renderReviewStep({
      'POST /bookings': rejectRequest(409, {
        code: 'not_enough_seats',
        message: 'Only 1 seats left',
      }),
      'PUT /waitlist/departure-1': null,
    });
    app.api.setRoutes({ [PACKAGE_ROUTE]: packageWithOneSeat });
    await pressControl('Pay advance ₹5,200');
    return app;
  }

  test('the party can join the waitlist', async () => {
    const { api } = await payForSoldOutSeats();

    await pressControl('Tell me when seats open');

    expect(api.listRequests('PUT /waitlist/departure-1')[0].body).toEqual({
      travellers: 2,
    });
  });

  test('the party can choose another date', async () => {
    await payForSoldOutSeats();

    await pressControl('Choose another date');

    expect(screen.getByText('Choose a date')).toBeOnTheScreen();
  });

  test('the party can pay once seats are free again', async () => {
    const app = await payForSoldOutSeats();

    await refetchWith(app, { [PACKAGE_ROUTE]: buildTravelPackage() });

    expect(screen.getByRole('button', { name: /^Pay advance/ })).toBeEnabled();
    expect(screen.queryByText('Only 1 seats left')).toBeNull();
  });
});

describe('when the date closes at the review', () => {
  const packageWithLaterDate = buildTravelPackage({
    destinationIds: ['gurez-valley'],
    departures: [
      buildDeparture({
        id: 'departure-2',
        startDate: '2027-05-01',
        endDate: '2027-05-04',
      }),
    ],
  });

  test('the form names the date and the closure', async () => {
    await refetchWith(await renderReviewStep(), {
      [PACKAGE_ROUTE]: packageWithLaterDate,
      'GET /advisories': buildPage([buildAdvisory({ isClosure: true })]),
    });

    expect(
      screen.getByText('Sat 10 Apr is no longer available'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^Gurez Valley is closed/)).toBeOnTheScreen();
  });

  test('the names are kept for another date', async () => {
    await refetchWith(await renderReviewStep(), {
      [PACKAGE_ROUTE]: packageWithLaterDate,
    });
    await pressControl(/1 May/, 'radio');

    await pressControl('Continue');

    expect(screen.getByLabelText('Traveller 2')).toHaveDisplayValue(
      'Meera Sharma',
    );
  });

  test('a withdrawn package offers the chat', async () => {
    await refetchWith(await renderReviewStep(), {
      [PACKAGE_ROUTE]: rejectRequest(404, { code: 'not_found', message: '' }),
    });

    expect(
      screen.getByRole('button', { name: 'Ask us about other dates' }),
    ).toBeOnTheScreen();
  });
});

describe("the traveller's own hold", () => {
  const holdRoutes = {
    [PACKAGE_ROUTE]: packageWithOneSeat,
    'GET /bookings': buildPage([buildHold()]),
  };

  test('is shown in place of the seats that it took', async () => {
    await renderBookingForm(holdRoutes);

    expect(screen.getByText(OWN_HOLD_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('Only 1 seats left')).toBeNull();
  });

  test('does not prevent a second booking that fits', async () => {
    await renderBookingForm({ 'GET /bookings': buildPage([buildHold()]) });

    expect(screen.getByText(OWN_HOLD_TITLE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });

  test('is mentioned at the review of another party', async () => {
    await renderReviewStep({
      'GET /bookings': buildPage([
        buildHold({ travellerNames: ['Ira', 'Dev'] }),
      ]),
    });

    expect(screen.getByText(OWN_HOLD_TITLE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Pay advance/ })).toBeEnabled();
  });

  test('leads to its payment after a lost response', async () => {
    const { api } = await renderReviewStep({
      'POST /bookings': dropRequest,
      'GET /bookings/booking-1/payment-options': stallRequest,
    });
    api.setRoutes(holdRoutes);
    await pressControl('Pay advance ₹5,200');

    await pressControl('Continue to payment');

    expect(
      api.listRequests('GET /bookings/booking-1/payment-options'),
    ).toHaveLength(1);
  });
});

describe('with a pending deletion', () => {
  function renderForm() {
    return renderApp({
      user: buildUser({ deletedRequestedAt: '2027-02-27T04:30:00Z' }),
      route: { name: 'BookingForm', params: { packageId: 'package-1' } },
      routes: { [PACKAGE_ROUTE]: buildTravelPackage() },
    });
  }

  test('the form says so before its first step', async () => {
    await renderForm();

    expect(
      screen.getByText('Your account is due to be deleted'),
    ).toBeOnTheScreen();
  });

  test('keeping the account opens the first step', async () => {
    const { api } = await renderForm();
    api.setRoutes({
      'GET /quotes': buildQuote(),
      'DELETE /me/deletion': buildUser(),
      'GET /me': buildUser(),
    });

    await pressControl('Keep my account');

    expect(screen.getByText('Choose a date')).toBeOnTheScreen();
  });
});
