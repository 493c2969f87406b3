import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fillTravellers,
  renderBookingForm,
  renderReviewStep,
} from '../support/bookingForm';
import {
  buildBooking,
  buildDeparture,
  buildMethodOffers,
  buildPage,
  buildQuote,
  buildTravelPackage,
} from '../support/builders';
import { dropRequest, rejectRequest, stallRequest } from '../support/fakeApi';
import {
  advanceTime,
  enterText,
  pressControl,
  setOnline,
} from '../support/renderApp';
import { buildWaitlistEntry } from '../support/tripBuilders';

test('says how many seats are left when the party does not fit', async () => {
  const departures = [buildDeparture({ seatsLeft: 1 })];

  await renderBookingForm({
    'GET /packages/package-1': buildTravelPackage({ departures }),
  });

  expect(screen.getByText('Only 1 seats left')).toBeOnTheScreen();
});

test('shows the selected dates above the list of departures', async () => {
  await renderBookingForm();

  expect(screen.getByText('10–13 Apr 2027')).toBeOnTheScreen();
});

test('fills in the phone number of the latest booking', async () => {
  await renderBookingForm({ 'GET /bookings': buildPage([buildBooking()]) });

  await pressControl('Continue');

  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(
    '+91 98765 43210',
  );
});

test('keeps typed details when the latest booking loads afterwards', async () => {
  const { api, socket } = await renderBookingForm();
  await fillTravellers('91234 56789');
  api.setRoutes({ 'GET /bookings': buildPage([buildBooking()]) });

  await socket.openConnection();
  await advanceTime(0);

  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(
    '91234 56789',
  );
  expect(screen.getByLabelText('Traveller 2')).toHaveDisplayValue(
    'Meera Sharma',
  );
});

test('reports an invalid phone number at its field and keeps the text', async () => {
  await renderBookingForm();
  await fillTravellers('12345');

  await pressControl('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter a mobile number, such as 98765 43210.',
  );
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('12345');
});

test("rejects an age outside the package's limits", async () => {
  await renderBookingForm({
    'GET /packages/package-1': buildTravelPackage({ minAge: 13, maxAge: 70 }),
  });
  await fillTravellers();
  await enterText("Lead traveller's age", '70');
  await enterText("Traveller 2's age", '72');

  await pressControl('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Only ages 13 to 70.');
});

test('asks before going back discards typed details', async () => {
  await renderBookingForm();
  await fillTravellers();
  await pressControl('Back');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('shows the dated refund amounts before paying', async () => {
  await renderReviewStep();

  expect(screen.getByText('By Thu 11 Mar')).toBeOnTheScreen();
  expect(screen.getByText('₹5,200 back')).toBeOnTheScreen();
});

test('books at the total that the screen shows', async () => {
  const { api } = await renderReviewStep();

  await pressControl('Pay advance ₹5,200');

  expect(api.listRequests('POST /bookings')[0].body).toEqual({
    departureId: 'departure-1',
    travellers: 2,
    travellerNames: ['Aarav Sharma', 'Meera Sharma'],
    leadPhone: '98765 43210',
    expectedTotalPaise: 25_998_00,
  });
});

test('sends one request for a double tap', async () => {
  const { api } = await renderReviewStep({ 'POST /bookings': stallRequest });
  const payButton = screen.getByRole('button', { name: 'Pay advance ₹5,200' });

  await act(async () => {
    fireEvent.press(payButton);
    fireEvent.press(payButton);
  });

  expect(api.listRequests('POST /bookings')).toHaveLength(1);
});

test('retries a lost request with the same idempotency key', async () => {
  const { api } = await renderReviewStep({ 'POST /bookings': dropRequest });
  await pressControl('Pay advance ₹5,200');

  await pressControl('Pay advance ₹5,200');

  const [first, second] = api.listRequests('POST /bookings');
  expect(first.headers['idempotency-key']).toHaveLength(36);
  expect(second.headers['idempotency-key']).toBe(
    first.headers['idempotency-key'],
  );
});

test('shows the new price when the server rejects the old one', async () => {
  const { api } = await renderReviewStep({
    'POST /bookings': rejectRequest(409, {
      code: 'price_changed',
      message: 'The price has changed. The total is now ₹30,000.',
    }),
  });
  api.setRoutes({
    'GET /quotes': buildQuote({
      totalPaise: 30_000_00,
      advancePaise: 6_000_00,
    }),
  });

  await pressControl('Pay advance ₹5,200');

  expect(
    screen.getByText('The price has changed. The total is now ₹30,000.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Pay advance ₹6,000' }),
  ).toBeEnabled();
});

test('asks for the full amount when no balance is left for later', async () => {
  await renderReviewStep({
    'GET /quotes': buildQuote({ advancePaise: 25_998_00, balancePaise: 0 }),
  });

  expect(
    screen.getByRole('button', { name: 'Pay in full ₹25,998' }),
  ).toBeOnTheScreen();
});

test('says why EMI is unavailable', async () => {
  const offers = buildMethodOffers({
    emiUnavailableReason: 'EMI is for payments of ₹3,000 or more',
  });

  await renderReviewStep({ 'GET /quotes': buildQuote({ offers }) });

  expect(
    screen.getByRole('radio', {
      name: 'EMI is for payments of ₹3,000 or more',
    }),
  ).toBeDisabled();
});

test('starts the payment with the chosen EMI plan', async () => {
  const { api } = await renderReviewStep();
  await pressControl('EMI', 'radio');
  await pressControl('6 × ₹866.67', 'radio');

  await pressControl('Pay advance ₹5,200');

  expect(api.listRequests('POST /payments')[0].body).toMatchObject({
    method: 'emi',
    emiMonths: 6,
  });
});

test('disables paying while offline', async () => {
  await renderReviewStep();

  await setOnline(false);

  expect(
    screen.getByRole('button', { name: 'Pay advance ₹5,200' }),
  ).toBeDisabled();
});

describe('on a sold-out departure', () => {
  const JOIN_ROUTE = 'PUT /waitlist/departure-1';

  function renderSoldOutForm(waitlistEntries = []) {
    const departures = [buildDeparture({ seatsLeft: 0 })];
    return renderBookingForm({
      'GET /packages/package-1': buildTravelPackage({ departures }),
      'GET /waitlist': buildPage(waitlistEntries),
      [JOIN_ROUTE]: null,
    });
  }

  test('joins the waitlist with the party size', async () => {
    const { api } = await renderSoldOutForm();

    await pressControl('Tell me when seats open');

    expect(api.listRequests(JOIN_ROUTE)[0].body).toEqual({ travellers: 2 });
  });

  test('requests push permission on joining', async () => {
    const { services } = await renderSoldOutForm();

    await pressControl('Tell me when seats open');

    expect(await services.push.getPermission()).toBe('granted');
  });

  test('points to the Trips tab when push permission is denied', async () => {
    const { services } = await renderSoldOutForm();
    jest.spyOn(services.push, 'getPermission').mockResolvedValue('denied');

    await pressControl('Tell me when seats open');

    expect(screen.getByText(/check Trips for open seats/)).toBeOnTheScreen();
  });

  test('shows an existing waitlist entry', async () => {
    await renderSoldOutForm([buildWaitlistEntry()]);

    expect(
      await screen.findByText("You're on the waitlist for 2 seats."),
    ).toBeOnTheScreen();
  });
});

test('says beside the pay button until when a cancellation is free', async () => {
  await renderReviewStep();

  expect(screen.getByText(/Full refund until 11 Mar\.$/)).toBeOnTheScreen();
});

test('warns beside the pay button when the advance cannot be refunded', async () => {
  const refundWindows = buildQuote().refundWindows.slice(1);

  await renderReviewStep({ 'GET /quotes': buildQuote({ refundWindows }) });

  expect(screen.getByText(/No refund if you cancel\.$/)).toBeOnTheScreen();
});
