import { screen } from '@testing-library/react-native';
import { buildPage } from '../support/builders';
import { rejectRequest, stallRequest } from '../support/fakeApi';
import {
  buildEditableDeparture,
  buildPlainDeparture,
} from '../support/operationsBuilders';
import { enterText, pressControl } from '../support/renderApp';
import {
  buildEditablePackage,
  buildFlashDeal,
  getRequestBody,
  pickDate,
  renderCatalogue,
  setSwitch,
} from '../support/staffCatalogue';

function renderRoute(name: string, routes = {}, params = {}) {
  return renderCatalogue({
    route: { name, params: { packageId: 'package-1', ...params } },
    routes,
  });
}

async function renderWeeklyForm(routes = {}) {
  const app = await renderRoute('DepartureEditor', routes);
  await pickDate('Start date', '2027-04-10');
  await enterText('Seats', '12');
  await setSwitch('Repeat weekly', true);
  await pickDate('Repeat until', '2027-05-07');
  return app;
}

function renderStoredDeparture(departureOverrides = {}, routes = {}) {
  return renderRoute(
    'DepartureEditor',
    {
      'GET /staff/departures/departure-1':
        buildEditableDeparture(departureOverrides),
      ...routes,
    },
    { departureId: 'departure-1' },
  );
}

function renderActiveDeal(routes = {}) {
  return renderRoute(
    'DealEditor',
    { 'GET /staff/deals/deal-1': buildFlashDeal(), ...routes },
    { dealId: 'deal-1' },
  );
}

test('counts the weekly departures before they are added', async () => {
  await renderWeeklyForm();

  expect(
    screen.getByText('4 departures, every Saturday. The last is on 1 May.'),
  ).toBeOnTheScreen();
});

test('reports the weekly dates that were skipped', async () => {
  await renderWeeklyForm({
    'POST /staff/departures/weekly': {
      departures: [buildPlainDeparture()],
      skippedDates: ['2027-04-17', '2027-04-24', '2027-05-01'],
    },
  });

  await pressControl('Open for booking');

  expect(
    screen.getByText('1 departure added. 3 dates already had one.'),
  ).toBeOnTheScreen();
});

test('fixes the date of a departure with bookings', async () => {
  await renderStoredDeparture({ hasBookings: true });

  expect(screen.getByText(/can't be moved or deleted/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Start date/ })).toBeNull();
});

test('shows why the seats cannot go below those booked', async () => {
  const message = '4 seats are already booked or held.';
  await renderStoredDeparture(
    {},
    {
      'PATCH /staff/departures/departure-1': rejectRequest(409, {
        code: 'seats_booked',
        message,
        fieldErrors: { seatsTotal: message },
      }),
    },
  );
  await enterText('Seats', '3');

  await pressControl('Save changes');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('deletes an unbooked departure after confirmation', async () => {
  await renderStoredDeparture(
    {},
    { 'DELETE /staff/departures/departure-1': null },
  );
  await pressControl('Delete departure');

  await pressControl('Yes, delete departure');

  expect(screen.getByText('Departure deleted')).toBeOnTheScreen();
});

test("opens a departure's manifest", async () => {
  const { api } = await renderRoute('PackageDepartures', {
    'GET /staff/departures/departure-1/manifest': stallRequest,
    'GET /staff/packages/package-1/departures': buildPage([
      buildEditableDeparture(),
    ]),
  });

  await pressControl('Manifest for Sat 10 Apr 2027');

  expect(
    api.listRequests('GET /staff/departures/departure-1/manifest'),
  ).toHaveLength(1);
});

test('lists a departure under a closure as off sale', async () => {
  await renderRoute('PackageDepartures', {
    'GET /staff/packages/package-1/departures': buildPage([
      buildEditableDeparture({ active: true, isOperating: false }),
    ]),
  });

  expect(screen.getByText('Off sale')).toBeOnTheScreen();
});

test("reads a scheduled deal's times as India time", async () => {
  const { api } = await renderRoute('DealEditor', {
    'POST /staff/deals': buildFlashDeal(),
  });
  await enterText('Discount, in percent', '15%');
  await setSwitch('Start now', false);
  await pickDate('Start date', '2027-03-05');
  await pickDate('Start time', '06:00');
  await pressControl('3 days', 'radio');

  await pressControl('Save deal');

  expect(getRequestBody(api, 'POST /staff/deals')).toEqual({
    packageId: 'package-1',
    discountPct: 15,
    startsAt: '2027-03-05T00:30:00.000Z',
    endsAt: '2027-03-07T18:29:00.000Z',
  });
});

test('keeps the exact start of an active deal that is edited', async () => {
  const { api } = await renderActiveDeal({
    'PATCH /staff/deals/deal-1': buildFlashDeal(),
  });
  await enterText('Discount, in percent', '25');

  await pressControl('Save deal');

  expect(getRequestBody(api, 'PATCH /staff/deals/deal-1')).toEqual({
    discountPct: 25,
    expected: { discountPct: 20 },
  });
});

test("does not send back an end time that a colleague changed while the deal's editor was open", async () => {
  const { api, socket } = await renderActiveDeal({
    'PATCH /staff/deals/deal-1': buildFlashDeal(),
  });
  api.setRoutes({
    'GET /staff/deals/deal-1': buildFlashDeal({
      endsAt: '2027-03-09T18:29:00.000Z',
    }),
  });
  await socket.openConnection();
  await enterText('Discount, in percent', '25');

  await pressControl('Save deal');

  expect(getRequestBody(api, 'PATCH /staff/deals/deal-1')).not.toHaveProperty(
    'endsAt',
  );
});

test.each([
  [
    'DealEditor',
    "Travellers won't see the deal until you put the package on sale.",
  ],
  [
    'DepartureEditor',
    "Travellers can't book its dates until you put it on sale.",
  ],
])('%s warns that its package is off sale', async (name, expectedText) => {
  await renderRoute(name, {
    'GET /staff/packages/package-1': buildEditablePackage({ active: false }),
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('rejects a weekly repetition of 17 months as soon as it is chosen', async () => {
  await renderWeeklyForm();

  await enterText('Repeat until picker', '2028-09-10');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Add up to a year of departures at a time.',
  );
  expect(screen.queryByText(/every Saturday/)).toBeNull();
});

test.each(['', '0', '91', '12.5'])(
  'rejects the discount "%s"',
  async (text) => {
    await renderRoute('DealEditor');
    await enterText('Discount, in percent', text);

    await pressControl('Save deal');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a discount from 1% to 90%.',
    );
  },
);

test('marks the deal that a new one overlaps', async () => {
  await renderRoute('DealEditor', {
    'GET /staff/deals': buildPage([buildFlashDeal()]),
  });

  expect(await screen.findByText('Overlaps')).toBeOnTheScreen();
});

test('does not mark a deal that ends when the new one starts', async () => {
  await renderRoute('DealEditor', {
    'GET /staff/deals': buildPage([buildFlashDeal()]),
  });
  await setSwitch('Start now', false);
  await pickDate('Start date', '2027-03-02');

  await pickDate('Start time', '23:59');

  expect(
    screen.getByText('28 Feb, 10:00 am to 2 Mar, 11:59 pm'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Overlaps')).toBeNull();
});

test('ends an active deal after confirmation', async () => {
  await renderActiveDeal({ 'POST /staff/deals/deal-1/end': null });
  await pressControl('End deal');

  await pressControl('Yes, end deal');

  expect(screen.getByText('Deal ended')).toBeOnTheScreen();
});
