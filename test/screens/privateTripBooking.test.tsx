import { screen } from '@testing-library/react-native';
import { fillTravellers, renderBookingForm } from '../support/bookingForm';
import { buildDeparture, buildOperator, buildQuote } from '../support/builders';
import { rejectRequest, stallRequest } from '../support/fakeApi';
import {
  buildAnyDatePackage,
  buildCalendar,
  DELUXE_TIER,
} from '../support/rateCardBuilders';
import { advanceTime, enterText, pressControl } from '../support/renderApp';

const PACKAGE_ROUTE = 'GET /packages/package-1';
const CALENDAR_ROUTE = 'GET /packages/package-1/calendar';
const OPEN_DAY = 'Sat 10 Apr 2027, ₹25,998';

function renderAnyDateForm(routes = {}) {
  return renderBookingForm({
    [PACKAGE_ROUTE]: buildAnyDatePackage(),
    [CALENDAR_ROUTE]: buildCalendar(),
    ...routes,
  });
}

async function openReviewStep() {
  await pressControl(OPEN_DAY, 'radio');
  await fillTravellers();
  await pressControl('Continue');
}

async function chooseLuxury() {
  await pressControl(/Deluxe · 1 room/);
  await pressControl(/^Luxury/, 'radio');
  await pressControl('Done');
}

test('a package with one price asks only for a number of travellers', async () => {
  await renderBookingForm();

  expect(screen.getByText('Travellers')).toBeOnTheScreen();
  expect(screen.queryByText(/Children|room/)).toBeNull();
});

test('waits for a date before it continues', async () => {
  await renderAnyDateForm();

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('disables a closed day', async () => {
  await renderAnyDateForm();

  expect(
    await screen.findByRole('radio', { name: 'Mon 12 Apr 2027, Closed' }),
  ).toBeDisabled();
});

test("prices the calendar for the party's children", async () => {
  const { api } = await renderAnyDateForm();
  await pressControl('More children');

  await pressControl('9 years', 'radio');

  expect(api.listRequests(CALENDAR_ROUTE).at(-1).query).toMatchObject({
    travellers: '3',
    children: '[{"age":9,"hasBed":true}]',
  });
});

test('books the chosen date, tier, child and add-on', async () => {
  const { api } = await renderAnyDateForm();
  await pressControl('More children');
  await pressControl('4 years', 'radio');
  await chooseLuxury();
  await pressControl(OPEN_DAY, 'radio');
  await fillTravellers();
  await enterText('Child 1 · 4 years', 'Tara Sharma');
  await pressControl('Continue');
  await pressControl(/Gondola/, 'checkbox');

  await pressControl(/^Pay advance/);

  expect(api.listRequests('POST /bookings')[0].body).toEqual({
    packageId: 'package-1',
    startDate: '2027-04-10',
    travellers: 3,
    tierId: 'tier-2',
    children: [{ age: 4, hasBed: false }],
    addOns: [{ addOnId: 'add-on-1', quantity: 2 }],
    travellerNames: ['Aarav Sharma', 'Meera Sharma', 'Tara Sharma'],
    leadPhone: '98765 43210',
    expectedTotalPaise: 25_998_00,
  });
});

test('cannot pay while the price of a new add-on loads', async () => {
  const { api } = await renderAnyDateForm();
  await openReviewStep();
  api.setRoutes({ 'GET /quotes': stallRequest });

  await pressControl(/Gondola/, 'checkbox');

  expect(screen.getByRole('button', { name: /^Pay advance/ })).toBeDisabled();
});

test('shows the new total when the chosen tier is withdrawn', async () => {
  const { api, socket } = await renderAnyDateForm();
  await chooseLuxury();
  await openReviewStep();
  api.setRoutes({
    [PACKAGE_ROUTE]: buildAnyDatePackage({ tiers: [DELUXE_TIER] }),
  });

  await socket.openConnection();
  await advanceTime(0);

  expect(
    await screen.findByText(/no longer offered. The total is now ₹25,998/),
  ).toBeOnTheScreen();
});

test('joins the waitlist of a full day', async () => {
  const joinRoute = 'PUT /waitlist/package-1/days/2027-04-11';
  const { api } = await renderAnyDateForm({
    'GET /quotes': buildQuote({ seatsLeft: 0 }),
    [joinRoute]: stallRequest,
  });
  await pressControl('Sun 11 Apr 2027, Full', 'radio');

  await pressControl('Tell me when seats open');

  expect(api.listRequests(joinRoute)[0].body).toEqual({ travellers: 2 });
});

test('says that the chosen day has closed', async () => {
  await renderAnyDateForm({
    'GET /quotes': rejectRequest(409, {
      code: 'sales_closed',
      message: 'This date is no longer open.',
    }),
  });

  await pressControl(OPEN_DAY, 'radio');

  expect(
    await screen.findByText('Sat 10 Apr is no longer available'),
  ).toBeOnTheScreen();
});

test('lists the departures of a package that also sells any date', async () => {
  await renderAnyDateForm({
    [PACKAGE_ROUTE]: buildAnyDatePackage({ departures: [buildDeparture()] }),
  });

  await pressControl('Fixed departures', 'radio');

  expect(screen.getByText('Until Tue 13 Apr')).toBeOnTheScreen();
});

test('offers a group quote at 10 travellers', async () => {
  await renderBookingForm();
  for (let count = 2; count < 10; count += 1)
    await pressControl('More travellers');

  await pressControl(/Get a group quote/);

  expect(screen.getByText('Ask or customise')).toBeOnTheScreen();
});

test('offers GST details when the operator has a GSTIN', async () => {
  await renderAnyDateForm({
    'GET /operator': buildOperator({
      gstin: '01AAACP1234A1Z5',
      address: 'Boulevard Road, Srinagar',
    }),
  });

  await openReviewStep();

  expect(screen.getByText('Add GST details')).toBeOnTheScreen();
});
