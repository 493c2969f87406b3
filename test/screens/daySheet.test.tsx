import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { buildBooking, buildPage, buildStaffUser } from '../support/builders';
import {
  buildDaySheetDriver,
  buildDaySheetParty,
  buildDaySheetStay,
} from '../support/daySheetBuilders';
import { dropRequest } from '../support/fakeApi';
import { buildTodaySummary } from '../support/operationsBuilders';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
} from '../support/renderApp';
import {
  buildTransport,
  buildTripReservations,
} from '../support/reservationBuilders';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const SHEET_ROUTE = 'GET /staff/day-sheet';
const DOWNLOAD_DURATION_MS = 6_000;

/** Answers every date with `parties`. */
function buildSheetHandler(parties) {
  return ({ query }) => ({ date: query.date, parties });
}

function renderStaffApp(parties, { route, routes } = {}) {
  return renderApp({
    user: buildStaffUser(),
    route,
    routes: { [SHEET_ROUTE]: buildSheetHandler(parties), ...routes },
  });
}

function renderDaySheet(partyOverrides = {}, routes = {}) {
  return renderStaffApp([buildDaySheetParty(partyOverrides)], {
    route: { name: 'DaySheet' },
    routes,
  });
}

async function readCachedSheets() {
  await advanceTime(500);
  return AsyncStorage.getItem('pamposh.savedDaySheets');
}

describe('a party', () => {
  test('shows its flight, stay, driver and amount to collect', async () => {
    await renderDaySheet();

    expect(
      screen.getByText('11:05 am · 6E 2134 · Airport to Srinagar'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Chinar Court · 1 room')).toBeOnTheScreen();
    expect(screen.getByText('Imran Lone · Ertiga')).toBeOnTheScreen();
    expect(screen.getByText('Collect ₹31,500')).toBeOnTheScreen();
  });

  test.each([
    ['No driver', { drivers: [], flags: ['no_driver'] }],
    ['No stay', { stays: [], flags: ['no_stay'] }],
    ['Closure', { flags: ['closure'] }],
    ['Requested', { stays: [buildDaySheetStay({ status: 'requested' })] }],
    ['Check this', { stays: [buildDaySheetStay({ isOutdated: true })] }],
    ['Check reservations', { flags: ['outdated_reservation'] }],
    [
      'Also on another trip',
      { drivers: [buildDaySheetDriver({ hasOverlap: true })] },
    ],
  ])('is marked "%s"', async (expectedText, overrides) => {
    await renderDaySheet(overrides);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is called with one tap', async () => {
    await renderDaySheet();

    await pressControl('Call Rohit Verma');

    expect(openURL).toHaveBeenCalledWith('tel:+919876543210');
  });

  test("leads to its hotel's number", async () => {
    await renderDaySheet();
    await pressControl(/Chinar Court/);

    await pressControl(/194 250 1234/);

    expect(openURL).toHaveBeenCalledWith('tel:+911942501234');
  });

  test("shares its driver's whole duty", async () => {
    const { services } = await renderDaySheet(
      {},
      {
        'GET /staff/bookings/booking-1/reservations': buildTripReservations({
          reservations: [buildTransport()],
        }),
      },
    );

    await pressControl('Send duty to Imran Lone');

    expect(services.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/^Duty: 10–13 Apr 2027/),
    );
  });

  test('shares no duty with a driver who has just been replaced', async () => {
    const { services } = await renderDaySheet();

    await pressControl('Send duty to Imran Lone');

    expect(services.shareText).not.toHaveBeenCalled();
  });

  test("shares the day's duty when the server cannot be reached", async () => {
    const { services } = await renderDaySheet(
      {},
      { 'GET /staff/bookings/booking-1/reservations': dropRequest },
    );

    await pressControl('Send duty to Imran Lone');

    expect(services.shareText).toHaveBeenCalledWith(
      [
        'Duty for Imran Lone, Monday 1 March',
        '',
        'Rohit Verma + 3 · +91 98765 43210',
        '11:05 am · 6E 2134 · Airport to Srinagar',
        'Stay: Chinar Court · +91 194 250 1234',
      ].join('\n'),
    );
  });

  test('is started on its first day', async () => {
    const statusRoute = 'POST /staff/bookings/booking-1/stage';
    const { api } = await renderDaySheet(
      {},
      { [statusRoute]: buildBooking({ status: 'on_trip' }) },
    );

    await pressControl('Start trip');

    expect(api.listRequests(statusRoute)[0].body).toEqual({
      status: 'on_trip',
      expectedStatus: 'confirmed',
    });
  });

  test('cannot be completed before its last day', async () => {
    await renderDaySheet({ status: 'on_trip', nextStage: 'completed' });

    expect(screen.queryByRole('button', { name: 'Complete trip' })).toBeNull();
  });

  test('opens the payment form', async () => {
    await renderDaySheet({}, { 'GET /bookings/booking-1': buildBooking() });

    await pressControl('Record a payment from Rohit Verma');

    expect(await screen.findByText('Record a payment')).toBeOnTheScreen();
  });
});

test('"Needs you" keeps only the flagged parties', async () => {
  const parties = ['Asha', 'Bilal', 'Charu', 'Dev'].map((name) =>
    buildDaySheetParty({ id: name, travellerNames: [name] }),
  );
  await renderStaffApp(
    [...parties, buildDaySheetParty({ drivers: [], flags: ['no_driver'] })],
    { route: { name: 'DaySheet' } },
  );

  await pressControl('Needs you 1', 'radio');

  expect(screen.getByText('Rohit Verma + 3')).toBeOnTheScreen();
  expect(screen.queryByText('Asha + 3')).toBeNull();
});

test('any day can be chosen', async () => {
  const { api } = await renderDaySheet();
  await pressControl('Choose another day');
  await pressControl(/^Day\b.*1 Mar 2027/);
  await enterText('Day picker', '2027-12-14');

  await pressControl('Show Tue 14 Dec');

  expect(api.listRequests(SHEET_ROUTE).at(-1).query).toEqual({
    date: '2027-12-14',
  });
});

test('the shared sheet lists each party under its heading', async () => {
  const { services } = await renderDaySheet({ stays: [] });

  await pressControl('Share the day sheet');

  expect(services.shareText).toHaveBeenCalledWith(
    [
      'Day sheet, Monday 1 March',
      '',
      'Arriving (1)',
      '',
      'Rohit Verma + 3 · +91 98765 43210',
      '11:05 am · 6E 2134 · Airport to Srinagar',
      'Driver: Imran Lone · Ertiga · +91 98765 43220',
      'Collect ₹31,500',
    ].join('\n'),
  );
});

describe('Today', () => {
  test('leads with the counts and the next arrival', async () => {
    await renderStaffApp([buildDaySheetParty()]);

    expect(
      screen.getByLabelText('Arriving: 1, On trip: 0, Leaving: 0'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(/11:05 am · Imran Lone picks up/),
    ).toBeOnTheScreen();
  });

  test('does not mention suppliers to an operator without any', async () => {
    await renderStaffApp([]);

    expect(screen.queryByText(/driver|Stays|suppliers/)).toBeNull();
  });

  test.each([
    [/Trips without a driver/, 'driver'],
    [/Stays to confirm/, 'stay'],
    [/Reservations to check/, 'review'],
  ])('opens the list of %s', async (rowName, expectedNeed) => {
    const { api } = await renderStaffApp([], {
      routes: {
        'GET /staff/today': buildTodaySummary({
          noDriverCount: 1,
          unconfirmedStayCount: 4,
          outdatedTripCount: 2,
        }),
        'GET /staff/unready-trips': buildPage([]),
      },
    });

    await pressControl(rowName);

    expect(api.listRequests('GET /staff/unready-trips')[0].query).toEqual({
      need: expectedNeed,
    });
  });
});

describe("the phone's copy", () => {
  test('opens a day that was never shown, after a cold start without a network', async () => {
    const { api } = await renderStaffApp([buildDaySheetParty()]);
    await advanceTime(DOWNLOAD_DURATION_MS);
    api.setRoutes({
      [SHEET_ROUTE]: dropRequest,
      'GET /staff/today': dropRequest,
    });
    await restartApp();
    await setOnline(false);

    await pressControl(/Next: Rohit Verma/);
    await pressControl('Wednesday 3 March', 'tab');

    expect(screen.getByText('Rohit Verma + 3')).toBeOnTheScreen();
    expect(screen.getByText(/^Saved on this phone/)).toBeOnTheScreen();
  });

  test('omits a day that has passed', async () => {
    await renderDaySheet();

    await pressControl('Sunday 28 February', 'tab');

    expect(await readCachedSheets()).not.toContain('2027-02-28');
  });

  test('loses an erased name at the next sync, even if no sheet loads', async () => {
    const { api, socket } = await renderStaffApp([buildDaySheetParty()]);
    await advanceTime(DOWNLOAD_DURATION_MS);
    api.setRoutes({
      [SHEET_ROUTE]: dropRequest,
      'GET /staff/erasures': {
        erasedUserIds: [],
        lastErasedAt: new Date(Date.now() + 1_000).toISOString(),
      },
    });

    await socket.emitEvent({ type: 'cache:invalidate', tags: ['Staff'] });

    expect(await readCachedSheets()).not.toContain('Rohit Verma');
  });

  test('of every day follows a booking that is anonymised later', async () => {
    const { api, socket } = await renderStaffApp([buildDaySheetParty()]);
    await advanceTime(DOWNLOAD_DURATION_MS);
    api.setRoutes({
      [SHEET_ROUTE]: buildSheetHandler([
        buildDaySheetParty({ travellerNames: ['Deleted user'] }),
      ]),
    });

    await socket.emitEvent({ type: 'cache:invalidate', tags: ['Bookings'] });
    await advanceTime(0);
    await advanceTime(DOWNLOAD_DURATION_MS);

    expect(await readCachedSheets()).not.toContain('Rohit Verma');
  });
});
