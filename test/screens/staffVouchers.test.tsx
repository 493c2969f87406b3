import { screen } from '@testing-library/react-native';
import { buildStaffUser } from '../support/builders';
import { dropRequest, refuseRequest } from '../support/fakeApi';
import { buildManifest } from '../support/operationsBuilders';
import { enterText, pressControl, renderApp } from '../support/renderApp';
import {
  EMPTY_VOUCHER_DETAILS,
  VOUCHER_DETAILS,
} from '../support/tripBuilders';

const SAVE_ROUTE = 'PUT /staff/departures/departure-1/voucher';
const OVERRIDE_ROUTE = 'PUT /staff/bookings/booking-1/voucher-override';

function renderDepartureEditor(details, saveResponse = details) {
  return renderApp({
    route: {
      name: 'DepartureVoucherEditor',
      params: { departureId: 'departure-1' },
    },
    user: buildStaffUser(),
    routes: {
      'GET /staff/departures/departure-1/voucher': details,
      'GET /staff/departures/departure-1/manifest': buildManifest(),
      [SAVE_ROUTE]: saveResponse,
    },
  });
}

function renderOverrideEditor() {
  const override = {
    departureDetails: VOUCHER_DETAILS,
    overrideDetails: EMPTY_VOUCHER_DETAILS,
  };
  return renderApp({
    route: { name: 'BookingVoucherEditor', params: { bookingId: 'booking-1' } },
    user: buildStaffUser(),
    routes: {
      'GET /staff/bookings/booking-1/voucher-override': override,
      [OVERRIDE_ROUTE]: override,
    },
  });
}

test('names the departure whose pass is edited', async () => {
  await renderDepartureEditor(EMPTY_VOUCHER_DETAILS);

  expect(screen.getByText('Sat 10 Apr · Dal Lake Romance')).toBeOnTheScreen();
});

test('saves a pickup and a stay without a phone', async () => {
  const { api } = await renderDepartureEditor(EMPTY_VOUCHER_DETAILS);
  await pressControl('Pickup time: Choose a time');
  await enterText('Pickup time picker', '10:30');
  await enterText('Pickup point', 'Srinagar airport');
  await pressControl('Add a stay');
  await enterText('Stay 1 name', 'Dawar Camp');

  await pressControl('Save trip pass');

  expect(api.listRequests(SAVE_ROUTE)[0].body).toEqual({
    pickup: { time: '10:30', location: 'Srinagar airport' },
    driver: null,
    vehicle: '',
    stays: [{ name: 'Dawar Camp', address: '', phone: null }],
    note: '',
  });
});

test.each([
  ["Driver's name", 'Bilal', 'Enter a mobile number, such as 98765 43210.'],
  ["Driver's mobile", '98765 43220', 'Enter a name.'],
  ['Pickup point', 'Srinagar airport', 'Choose the pickup time.'],
])('refuses a section with only "%s"', async (label, text, expectedError) => {
  await renderDepartureEditor(EMPTY_VOUCHER_DETAILS);
  await enterText(label, text);

  await pressControl('Save trip pass');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

test('saves a cleared pickup as null', async () => {
  const { api } = await renderDepartureEditor(VOUCHER_DETAILS);
  await pressControl('Clear: Pickup');

  await pressControl('Save trip pass');

  expect(api.listRequests(SAVE_ROUTE)[0].body.pickup).toBeNull();
});

test("shows the server's error at a stay's phone", async () => {
  await renderDepartureEditor(
    VOUCHER_DETAILS,
    refuseRequest(400, {
      code: 'invalid_input',
      message: 'Check the form.',
      fieldErrors: {
        'stays.0.phone': 'Enter a phone number with its area code.',
      },
    }),
  );

  await pressControl('Save trip pass');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter a phone number with its area code.',
  );
});

test('keeps the typed text when the save fails', async () => {
  await renderDepartureEditor(VOUCHER_DETAILS, dropRequest);
  await enterText('Vehicle', 'Grey Scorpio');

  await pressControl('Save trip pass');

  expect(screen.getByRole('alert')).toHaveTextContent(/Check your connection/);
  expect(screen.getByLabelText('Vehicle')).toHaveDisplayValue('Grey Scorpio');
});

test("shows the departure's details beside an override", async () => {
  await renderOverrideEditor();

  expect(
    screen.getByText('The departure has: 10:30 am · Srinagar airport'),
  ).toBeOnTheScreen();
});

test('overrides only the sections that are filled in', async () => {
  const { api } = await renderOverrideEditor();
  await enterText('Vehicle', 'Grey Scorpio');

  await pressControl('Save trip pass');

  expect(api.listRequests(OVERRIDE_ROUTE)[0].body).toEqual({
    pickup: null,
    driver: null,
    vehicle: 'Grey Scorpio',
    stays: [],
    note: '',
  });
});

test("copies the departure's stays into an override", async () => {
  await renderOverrideEditor();

  await pressControl('Copy and edit: Stays');

  expect(screen.getByLabelText('Stay 1 name')).toHaveDisplayValue(
    'Lotus Houseboat',
  );
});
