import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildPage } from '../support/builders';
import { dropRequest, stallRequest } from '../support/fakeApi';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  setOnline,
} from '../support/renderApp';
import {
  buildAdvisory,
  buildChecklist,
  buildVoucher,
  EMPTY_VOUCHER_DETAILS,
} from '../support/tripBuilders';

const ACKNOWLEDGE_ROUTE = 'PUT /bookings/booking-1/voucher/acknowledgement';
const UPDATE_ITEM_ROUTE = 'PATCH /bookings/booking-1/checklist';
const ARRIVAL_ROUTE = 'PUT /bookings/booking-1/arrival';
const params = { bookingId: 'booking-1' };

describe('voucher', () => {
  function renderVoucher(response = buildPage([buildVoucher()])) {
    return renderApp({
      route: { name: 'Voucher', params },
      routes: { 'GET /vouchers': response },
    });
  }

  test('loads the voucher on a retry', async () => {
    const { api } = await renderVoucher(dropRequest);
    api.setRoutes({ 'GET /vouchers': buildPage([buildVoucher()]) });

    await pressControl('Try again');

    expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
  });

  test("shows the departure's message and the booking's own", async () => {
    await renderVoucher(
      buildPage([
        buildVoucher({
          note: { text: 'Road blocked.', updatedAt: '2027-03-01T04:00:00Z' },
          earlierNote: {
            text: 'Lake view.',
            updatedAt: '2027-02-20T04:00:00Z',
          },
        }),
      ]),
    );

    expect(screen.getByText('Road blocked.')).toBeOnTheScreen();
    expect(screen.getByText('Lake view.')).toBeOnTheScreen();
  });

  test('shows the nights at a stay', async () => {
    const stay = { name: 'Chinar Court', address: 'Srinagar', phone: null };
    const stays = [{ ...stay, startDate: '2027-04-10', endDate: '2027-04-12' }];

    await renderVoucher(buildPage([buildVoucher({ stays })]));

    expect(screen.getByText(/^10–12 Apr · 2 nights/)).toBeOnTheScreen();
  });

  test('saves the arrival flight and time', async () => {
    const { api } = await renderVoucher();
    api.setRoutes({ [ARRIVAL_ROUTE]: null });
    await pressControl(/Add your arrival/);
    await pressControl('Arrival time: Choose a time');
    await enterText('Arrival time picker', '11:05');
    await enterText('Flight number', '6E 2134');

    await pressControl('Save arrival');

    expect(api.listRequests(ARRIVAL_ROUTE)[0].body).toEqual({
      flight: '6E 2134',
      time: '11:05',
    });
  });

  test('explains a booking without a voucher', async () => {
    await renderVoucher(buildPage([buildVoucher({ bookingId: 'booking-2' })]));

    expect(screen.getByText('No pass for this booking')).toBeOnTheScreen();
  });

  test('lists a large party one name a line', async () => {
    const travellerNames = ['Aarav', 'मीरा', 'غلام نبی', 'Om'];

    await renderVoucher(buildPage([buildVoucher({ travellerNames })]));

    expect(screen.getByText(/^Aarav/).props.children).toBe(
      'Aarav\nमीरा\nغلام نبی\nOm',
    );
  });

  test('says that the pickup is not set yet', async () => {
    await renderVoucher(buildPage([buildVoucher(EMPTY_VOUCHER_DETAILS)]));

    expect(screen.getByText('Pickup details to come')).toBeOnTheScreen();
  });

  test("shows the voucher's advisories", async () => {
    await renderVoucher(
      buildPage([buildVoucher({ advisories: [buildAdvisory()] })]),
    );

    expect(screen.getByText('Snow on Razdan Pass.')).toBeOnTheScreen();
  });

  test("dates the staff's note in India time", async () => {
    const note = { text: 'We leave at 8.', updatedAt: '2027-02-28T19:00:00Z' };

    await renderVoucher(buildPage([buildVoucher({ note })]));

    expect(screen.getByText('Today, 12:30 am')).toBeOnTheScreen();
  });

  test.each([
    ['Call Driver Bilal', 'tel:+919876543220'],
    ['Call Lotus Houseboat', 'tel:+919876543230'],
    ['Call Pamposh helpline', 'tel:+919876543200'],
  ])('"%s" opens %s', async (buttonName, expectedUrl) => {
    await renderVoucher();

    await pressControl(buttonName);

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  test('shares the voucher as text', async () => {
    const { services } = await renderVoucher();

    await pressControl('Share trip pass');

    expect(services.shareText).toHaveBeenCalledWith(`Trip pass: Dal Lake Romance
Booking: PM-7K4Q2X
Dates: 10–13 Apr 2027
Travellers: Aarav Sharma, Meera Sharma
Payment: ₹20,798 due by Sat 3 Apr

Pickup, 10:30 am · Srinagar airport
Driver Bilal · White Innova · +91 98765 43220
Lotus Houseboat · Ghat 9 · +91 98765 43230
Pamposh helpline · For help on your trip · +91 98765 43200

Day 1: Houseboat on Dal Lake`);
  });
});

describe('voucher sync', () => {
  async function renderConnectedApp(voucher, acknowledgementResponse = null) {
    const app = await renderApp({
      routes: {
        'GET /vouchers': buildPage([voucher]),
        [ACKNOWLEDGE_ROUTE]: acknowledgementResponse,
      },
    });
    await app.socket.openConnection();
    await advanceTime(1_000);
    return app;
  }

  test('acknowledges a saved voucher that was never opened', async () => {
    const { api } = await renderConnectedApp(
      buildVoucher({ isAcknowledged: false }),
    );

    expect(api.listRequests(ACKNOWLEDGE_ROUTE)).toMatchObject([
      { body: { version: 'version-1' } },
    ]);
  });

  test('skips a voucher that is already acknowledged', async () => {
    const { api } = await renderConnectedApp(buildVoucher());

    expect(api.listRequests(ACKNOWLEDGE_ROUTE)).toHaveLength(0);
  });

  test('does not acknowledge a voucher that the phone cannot store', async () => {
    const { api, socket } = await renderApp({
      routes: {
        'GET /vouchers': buildPage([buildVoucher({ isAcknowledged: false })]),
        [ACKNOWLEDGE_ROUTE]: null,
      },
    });
    await advanceTime(1_000);
    jest
      .mocked(AsyncStorage.setItem)
      .mockRejectedValueOnce(new Error('Database or disk is full'));

    await socket.openConnection();
    await advanceTime(1_000);

    expect(api.listRequests(ACKNOWLEDGE_ROUTE)).toHaveLength(0);
  });

  test('retries a failed acknowledgement once per connection', async () => {
    const { api, socket } = await renderConnectedApp(
      buildVoucher({ isAcknowledged: false }),
      dropRequest,
    );
    await socket.dropConnection();
    await advanceTime(500);

    await socket.openConnection();
    await advanceTime(1_000);

    expect(api.listRequests(ACKNOWLEDGE_ROUTE)).toHaveLength(2);
  });
});

describe('checklist', () => {
  function renderChecklist(routes = {}) {
    return renderApp({
      route: { name: 'Checklist', params },
      routes: {
        'GET /checklists': buildPage([buildChecklist()]),
        [UPDATE_ITEM_ROUTE]: stallRequest,
        ...routes,
      },
    });
  }

  test.each([
    ['Postpaid SIM', true],
    ['Original photo ID', false],
  ])('a tap on "%s" sends isCompleted %s', async (text, isCompleted) => {
    const { api } = await renderChecklist();

    await pressControl(text, 'checkbox');

    expect(api.listRequests(UPDATE_ITEM_ROUTE)[0].body).toEqual({
      text,
      isCompleted,
    });
  });

  test('checks an item before the server responds', async () => {
    await renderChecklist();

    await pressControl('Postpaid SIM', 'checkbox');

    expect(
      screen.getByRole('checkbox', { name: 'Postpaid SIM' }),
    ).toBeChecked();
  });

  test('unchecks an item whose update fails', async () => {
    await renderChecklist({ [UPDATE_ITEM_ROUTE]: dropRequest });

    await pressControl('Postpaid SIM', 'checkbox');

    expect(
      screen.getByRole('checkbox', { name: 'Postpaid SIM' }),
    ).not.toBeChecked();
    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });

  test('disables the items while offline', async () => {
    await renderChecklist();

    await setOnline(false);

    expect(
      screen.getByRole('checkbox', { name: 'Postpaid SIM' }),
    ).toBeDisabled();
  });

  test('explains a checklist without items', async () => {
    await renderChecklist({
      'GET /checklists': buildPage([
        buildChecklist({ items: [], completedCount: 0 }),
      ]),
    });

    expect(screen.getByText('Nothing to prepare')).toBeOnTheScreen();
  });
});
