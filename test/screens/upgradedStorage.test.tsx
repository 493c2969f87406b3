import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { CACHED_SCOPES } from '../../src/store/offline/offlineSet';
import { createAppStore } from '../../src/store/store';
// What the app at 84ee791 stored for the traveller of server/test/migrations/release1.
import releasedStorage from '../fixtures/release1Storage.json';
import {
  findTemplateByOperationId,
  listResponseErrors,
  listSchemaErrors,
} from '../support/apiContract';
import { API_BASE_URL, dropRequest } from '../support/fakeApi';
import { installFakeSocket } from '../support/fakeSocket';
import { mountApp } from '../support/renderApp';

const releasedAccount = releasedStorage['pamposh.savedAccount'];
const releasedBookings = releasedAccount['listBookings[]'].data.items;

function findBookingParams(code: string) {
  return {
    bookingId: releasedBookings.find((booking) => booking.code === code).id,
  };
}

const CONFIRMED = findBookingParams('PM-7JSNP3');
const REFUNDED = findBookingParams('PM-83UFCC');
const WITH_DEAL = findBookingParams('PM-DZXEZG');
const UNDER_CLOSURE = findBookingParams('PM-788P85');
const PACKAGE = { packageId: releasedBookings[0].packageId };

async function restoreState() {
  const store = createAppStore({ apiBaseUrl: API_BASE_URL });
  await jest.advanceTimersByTimeAsync(0);
  return store.getState();
}

beforeEach(async () => {
  await AsyncStorage.multiSet(
    Object.entries(releasedStorage).map(([key, entry]) => [
      key,
      JSON.stringify(entry),
    ]),
  );
  globalThis.fetch = dropRequest;
  installFakeSocket();
});

const releasedScopes = Object.keys(CACHED_SCOPES).filter(
  (scope) => `pamposh.${scope}` in releasedStorage,
);

describe.each(releasedScopes)('%s', (scope) => {
  test('keeps every response', async () => {
    const state = await restoreState();

    expect([...Object.keys(state[scope]), 'formatVersion']).toEqual(
      Object.keys(releasedStorage[`pamposh.${scope}`]),
    );
  });

  // To fix a failure, add the field's default to upgradeFromVersion2.ts.
  test('is upgraded to the responses of openapi.json', async () => {
    const state = await restoreState();

    const errors = Object.entries(state[scope]).flatMap(([key, { data }]) =>
      listResponseErrors(
        findTemplateByOperationId(key.split('[')[0]),
        200,
        data,
      ),
    );

    expect(errors).toEqual([]);
  });
});

test("the session's user is upgraded to the User of openapi.json", async () => {
  const { session } = await restoreState();

  expect(listSchemaErrors('User', session.user)).toEqual([]);
});

test('the chat messages match the ChatMessage of openapi.json', async () => {
  const { chat } = await restoreState();

  const messages = Object.values(chat.recentMessages).flat();

  expect(
    messages.map((message) => listSchemaErrors('ChatMessage', message)),
  ).toEqual([[], []]);
});

test('a rejected chat message keeps its reason', async () => {
  await AsyncStorage.mergeItem(
    'pamposh.chat',
    '{"outbox":[{"status":"refused","refusalMessage":"Slow down."}]}',
  );

  const { chat } = await restoreState();

  expect(chat.outbox).toEqual([
    { status: 'refused', rejectionMessage: 'Slow down.' },
  ]);
});

test('a refund gets an entry for each way that it was returned', async () => {
  const { savedAccount } = await restoreState();

  const { statement } =
    savedAccount[`getBooking[["id","${REFUNDED.bookingId}"]]`].data;

  expect(statement).toMatchObject({
    feePaise: 5_200_00,
    receivedPaise: 25_998_00,
    refundedPaise: 20_798_00,
  });
  expect(statement.entries.slice(3)).toMatchObject([
    { channel: 'card', amountPaise: -15_998_00 },
    { channel: 'cash', amountPaise: -4_800_00 },
  ]);
});

test.each([
  ['Home', 'from ₹12,999'],
  ['Explore', 'Gurez Trek'],
  ['Trips', 'Amarnath Yatra'],
  ['Profile', 'Aarav Sharma'],
])('offline, the %s tab shows "%s"', async (name, expectedText) => {
  await mountApp({ tab: { name } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Package', 'Four unhurried days for two.', PACKAGE],
  ['Reviews', 'Thank you, Aarav.', PACKAGE],
  ['Tracker', '₹20,798', CONFIRMED],
  ['Tracker', 'Cancellation fee', REFUNDED],
  ['Tracker', 'Flash deal', WITH_DEAL],
  ['Tracker', 'Gurez Valley is closed', UNDER_CLOSURE],
  ['Voucher', /Grey Ertiga/, CONFIRMED],
  ['Checklist', 'Postpaid SIM', CONFIRMED],
  ['Rewards', 'Used for a balance', undefined],
  ['Wishlist', 'Gurez Trek', undefined],
  ['Reels', 'Sunrise on the Dal', undefined],
  ['Map', 'Gondola ride', { destinationId: 'gulmarg' }],
  ['Chat', 'Yes, from 10 am.', undefined],
])('offline, %s shows "%s"', async (name, expectedText, params) => {
  await mountApp({ tab: { name: 'Profile' }, route: { name, params } });

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});
