import AsyncStorage from '@react-native-async-storage/async-storage';
import { api } from '../../src/services/api/generatedApi';
import { draftChanged } from '../../src/store/chatSlice';
import { signedOut } from '../../src/store/sessionSlice';
import { createAppStore } from '../../src/store/store';
import {
  buildBooking,
  buildPage,
  buildTravelPackage,
  buildUser,
} from '../support/builders';
import {
  API_BASE_URL,
  installFakeApi,
  rejectRequest,
} from '../support/fakeApi';

const PERSIST_DELAY_MS = 200;

/** Creates a store from what is stored, once earlier stores have finished writing. */
async function restoreStore() {
  await jest.advanceTimersByTimeAsync(PERSIST_DELAY_MS);
  const store = createAppStore({ apiBaseUrl: API_BASE_URL });
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

async function fetchPackage(store, id: string) {
  const query = store.dispatch(
    api.endpoints.getPackage.initiate({ id }, { forceRefetch: true }),
  );
  await jest.advanceTimersByTimeAsync(0);
  return query;
}

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await AsyncStorage.setItem(
    'pamposh.session',
    JSON.stringify({ token: 'session-token', user: buildUser() }),
  );
});

describe('versions', () => {
  test('restores the cached responses of version 2', async () => {
    await AsyncStorage.setItem(
      'pamposh.savedCatalogue',
      '{"listWeather[]":{"data":{"items":[]},"byteCount":12,"savedAt":7},"formatVersion":2}',
    );

    const store = await restoreStore();

    expect(store.getState().savedCatalogue).toEqual({
      'listWeather[]': { data: { items: [] }, byteCount: 12, savedAt: 7 },
    });
  });

  test('restores the time at which a response was cached', async () => {
    installFakeApi({ 'GET /packages/a': buildTravelPackage() });
    const firstStore = await restoreStore();
    await fetchPackage(firstStore, 'a');

    const secondStore = await restoreStore();

    expect(Object.values(secondStore.getState().savedPackages)).toMatchObject([
      { savedAt: Date.parse('2027-03-01T04:30:00.200Z') },
    ]);
  });

  test('gives a field that was added later its default', async () => {
    await AsyncStorage.setItem('pamposh.settings', '{"theme":"dark"}');

    const store = await restoreStore();

    expect(store.getState().settings).toEqual({
      theme: 'dark',
      isThemeUnsaved: false,
      locale: null,
      view: 'staff',
    });
  });
});

describe('an unusable entry', () => {
  test.each([
    ['truncated JSON', '{"getOperator[]":{"da'],
    ['a value that is not an object', 'null'],
    ['a response without data', '{"formatVersion":2,"getOperator[]":7}'],
    ['an earlier version', '{"getOperator[]":{"data":{}}}'],
    ['a later version', '{"formatVersion":4,"getOperator[]":{"data":{}}}'],
  ])('with %s is dropped, and the session stays', async (_title, json) => {
    await AsyncStorage.setItem('pamposh.savedCatalogue', json);

    const { session, savedCatalogue } = (await restoreStore()).getState();

    expect(savedCatalogue).toEqual({});
    expect(session.token).toBe('session-token');
  });

  test('that the phone cannot read leaves the session', async () => {
    const getItem = jest.mocked(AsyncStorage.getItem);
    // The session is the first entry that is read.
    getItem
      .mockImplementationOnce(getItem.getMockImplementation())
      .mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));

    const store = await restoreStore();

    expect(store.getState().session.token).toBe('session-token');
  });

  test('with an unknown theme falls back to the system theme', async () => {
    await AsyncStorage.setItem('pamposh.settings', '{"theme":"sepia"}');

    const store = await restoreStore();

    expect(store.getState().settings.theme).toBe('system');
  });
});

describe('size limits', () => {
  test('does not write an entry of 2 MB', async () => {
    const store = await restoreStore();

    store.dispatch(
      draftChanged({ userId: 'user-1', text: 'क'.repeat(700_000) }),
    );
    await jest.advanceTimersByTimeAsync(PERSIST_DELAY_MS);

    expect(await AsyncStorage.getItem('pamposh.chat')).toBeNull();
  });

  test('evicts the oldest response from a full scope', async () => {
    const largePackage = buildTravelPackage({ summary: 'क'.repeat(300_000) });
    installFakeApi({
      'GET /packages/a': largePackage,
      'GET /packages/b': largePackage,
    });
    const store = await restoreStore();
    await fetchPackage(store, 'a');

    await fetchPackage(store, 'b');

    expect(Object.keys(store.getState().savedPackages)).toEqual([
      'getPackage[["id","b"]]',
    ]);
  });

  test('evicts nothing for a response that is larger than its scope', async () => {
    installFakeApi({
      'GET /packages/a': buildTravelPackage(),
      'GET /packages/b': buildTravelPackage({ summary: 'क'.repeat(600_000) }),
    });
    const store = await restoreStore();
    await fetchPackage(store, 'a');

    await fetchPackage(store, 'b');

    expect(Object.keys(store.getState().savedPackages)).toEqual([
      'getPackage[["id","a"]]',
    ]);
  });
});

test('forgets a package that the server no longer has', async () => {
  const server = installFakeApi({ 'GET /packages/a': buildTravelPackage() });
  const store = await restoreStore();
  await fetchPackage(store, 'a');
  server.setRoutes({
    'GET /packages/a': rejectRequest(404, {
      code: 'not_found',
      message: 'Not found.',
    }),
  });

  await fetchPackage(store, 'a');

  expect(store.getState().savedPackages).toEqual({});
});

test("does not save a user's late response for the next user", async () => {
  let sendBookings;
  installFakeApi({
    'GET /bookings': () => new Promise((resolve) => (sendBookings = resolve)),
    'POST /auth/google': {
      token: 'second-token',
      user: buildUser({ id: 'user-2' }),
      referralOutcome: 'none',
    },
  });
  const store = await restoreStore();
  store.dispatch(api.endpoints.listBookings.initiate({}));
  await jest.advanceTimersByTimeAsync(0);
  store.dispatch(signedOut({ token: 'session-token' }));
  await store.dispatch(
    api.endpoints.signIn.initiate({
      signInRequest: { idToken: 'fake:sana@example.com' },
    }),
  );

  sendBookings(buildPage([buildBooking()]));
  await jest.advanceTimersByTimeAsync(PERSIST_DELAY_MS);

  expect(await AsyncStorage.getItem('pamposh.savedAccount')).toBe(
    '{"formatVersion":3}',
  );
});
