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

test('saves a pickup', async () => {
  const { api } = await renderDepartureEditor(EMPTY_VOUCHER_DETAILS);
  await pressControl('Pickup time: Choose a time');
  await enterText('Pickup time picker', '10:30');
  await enterText('Pickup point', 'Srinagar airport');

  await pressControl('Save trip pass');

  expect(api.listRequests(SAVE_ROUTE)[0].body).toEqual({
    pickup: { time: '10:30', location: 'Srinagar airport' },
    expected: { pickup: null },
  });
});

test('rejects a pickup without a time', async () => {
  await renderDepartureEditor(EMPTY_VOUCHER_DETAILS);
  await enterText('Pickup point', 'Srinagar airport');

  await pressControl('Save trip pass');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Choose the pickup time.',
  );
});

test('saves a cleared pickup as null', async () => {
  const { api } = await renderDepartureEditor(VOUCHER_DETAILS);
  await pressControl('Clear: Pickup');

  await pressControl('Save trip pass');

  expect(api.listRequests(SAVE_ROUTE)[0].body.pickup).toBeNull();
});

test("shows the server's error at the pickup point", async () => {
  await renderDepartureEditor(
    VOUCHER_DETAILS,
    rejectRequest(400, {
      code: 'invalid_input',
      message: 'Check the form.',
      fieldErrors: {
        'pickup.location': 'Say where the pickup is.',
      },
    }),
  );

  await pressControl('Save trip pass');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Say where the pickup is.',
  );
});

test('keeps the typed text when the save fails', async () => {
  await renderDepartureEditor(VOUCHER_DETAILS, dropRequest);
  await enterText('Message to travellers', 'Bring boots.');

  await pressControl('Save trip pass');

  expect(screen.getByRole('alert')).toHaveTextContent(/Check your connection/);
  expect(screen.getByLabelText('Message to travellers')).toHaveDisplayValue(
    'Bring boots.',
  );
});

test("shows the departure's details beside an override", async () => {
  await renderOverrideEditor();

  expect(
    screen.getByText('The departure has: 10:30 am · Srinagar airport'),
  ).toBeOnTheScreen();
});

describe("a conflict with a colleague's pickup", () => {
  const colleaguePickup = { time: '10:30', location: 'Ghat 9' };

  async function renderConflict() {
    const app = await renderDepartureEditor(
      VOUCHER_DETAILS,
      rejectRequest(409, {
        code: 'edit_conflict',
        message: 'Pickup: 10:30 am, Ghat 9',
        fieldErrors: { pickup: 'Someone else has changed this.' },
        currentValues: { pickup: colleaguePickup },
      }),
    );
    await enterText('Pickup point', 'Lal Chowk');
    await pressControl('Save trip pass');
    return app;
  }

  test('is shown, and keeps the typed text', async () => {
    await renderConflict();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Pickup: 10:30 am, Ghat 9',
    );
    expect(screen.getByLabelText('Pickup point')).toHaveDisplayValue(
      'Lal Chowk',
    );
  });

  test('is replaced by a second save', async () => {
    const { api } = await renderConflict();

    await pressControl('Save trip pass');

    expect(api.listRequests(SAVE_ROUTE)[1].body).toMatchObject({
      pickup: { location: 'Lal Chowk' },
      expected: { pickup: colleaguePickup },
    });
  });

  test("leaves the colleague's pickup once the edit is taken back", async () => {
    const { api } = await renderConflict();
    await enterText('Pickup point', 'Srinagar airport');

    await pressControl('Save trip pass');

    expect(api.listRequests(SAVE_ROUTE)[1].body).toEqual({ expected: {} });
  });
});

test('sends a field again whose unanswered edit was taken back', async () => {
  const { api } = await renderDepartureEditor(VOUCHER_DETAILS, dropRequest);
  await enterText('Message to travellers', 'Bring boots.');
  await pressControl('Save trip pass');
  await enterText('Message to travellers', '');

  await pressControl('Save trip pass');

  expect(api.listRequests(SAVE_ROUTE)[1].body.note).toBe('');
});

test('overrides only the sections that are filled in', async () => {
  const { api } = await renderOverrideEditor();
  await enterText('Message to travellers', 'Bring boots.');

  await pressControl('Save trip pass');

  expect(api.listRequests(OVERRIDE_ROUTE)[0].body).toEqual({
    note: 'Bring boots.',
    expected: { note: null },
  });
});
