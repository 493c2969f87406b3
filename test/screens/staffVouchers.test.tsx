import { screen } from '@testing-library/react-native';
import { buildBooking, buildStaffUser } from '../support/builders';
import { dropRequest, rejectRequest } from '../support/fakeApi';
import { buildManifest } from '../support/operationsBuilders';
import { enterText, pressControl, renderApp } from '../support/renderApp';
import {
  EMPTY_VOUCHER_DETAILS,
  VOUCHER_DETAILS,
} from '../support/tripBuilders';

const SAVE_ROUTE = 'PATCH /staff/departures/departure-1/voucher';
const OVERRIDE_ROUTE = 'PATCH /staff/bookings/booking-1/voucher-override';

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
      'GET /bookings/booking-1': buildBooking(),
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
    stays: [{ name: 'Dawar Camp', address: '', phone: null }],
    expected: { pickup: null, stays: [] },
  });
});

test.each([
  ["Driver's name", 'Bilal', 'Enter a mobile number, such as 98765 43210.'],
  ["Driver's mobile", '98765 43220', 'Enter a name.'],
  ['Pickup point', 'Srinagar airport', 'Choose the pickup time.'],
])('rejects a section with only "%s"', async (label, text, expectedError) => {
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
    rejectRequest(400, {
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

describe("a conflict with a colleague's driver", () => {
  const colleagueDriver = { name: 'Imran', phone: '+919876543221' };

  async function renderConflict() {
    const app = await renderDepartureEditor(
      VOUCHER_DETAILS,
      rejectRequest(409, {
        code: 'edit_conflict',
        message: 'Driver: Imran',
        fieldErrors: { driver: 'Someone else has changed this.' },
        currentValues: { driver: colleagueDriver },
      }),
    );
    await enterText("Driver's name", 'Farooq');
    await pressControl('Save trip pass');
    return app;
  }

  test('is shown, and keeps the typed text', async () => {
    await renderConflict();

    expect(screen.getByRole('alert')).toHaveTextContent('Driver: Imran');
    expect(screen.getByLabelText("Driver's name")).toHaveDisplayValue('Farooq');
  });

  test('is replaced by a second save', async () => {
    const { api } = await renderConflict();

    await pressControl('Save trip pass');

    expect(api.listRequests(SAVE_ROUTE)[1].body).toMatchObject({
      driver: { name: 'Farooq' },
      expected: { driver: colleagueDriver },
    });
  });

  test("leaves the colleague's driver once the edit is taken back", async () => {
    const { api } = await renderConflict();
    await enterText("Driver's name", 'Bilal');

    await pressControl('Save trip pass');

    expect(api.listRequests(SAVE_ROUTE)[1].body).toEqual({ expected: {} });
  });
});

test('sends a field again whose unanswered edit was taken back', async () => {
  const { api } = await renderDepartureEditor(VOUCHER_DETAILS, dropRequest);
  await enterText('Vehicle', 'Grey Scorpio');
  await pressControl('Save trip pass');
  await enterText('Vehicle', 'White Innova');

  await pressControl('Save trip pass');

  expect(api.listRequests(SAVE_ROUTE)[1].body.vehicle).toBe('White Innova');
});

test('overrides only the sections that are filled in', async () => {
  const { api } = await renderOverrideEditor();
  await enterText('Vehicle', 'Grey Scorpio');

  await pressControl('Save trip pass');

  expect(api.listRequests(OVERRIDE_ROUTE)[0].body).toEqual({
    vehicle: 'Grey Scorpio',
    expected: { vehicle: null },
  });
});

test("copies the departure's stays into an override", async () => {
  await renderOverrideEditor();

  await pressControl('Copy and edit: Stays');

  expect(screen.getByLabelText('Stay 1 name')).toHaveDisplayValue(
    'Lotus Houseboat',
  );
});
