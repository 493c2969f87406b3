import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { buildBooking, buildPage, buildStaffUser } from '../support/builders';
import { sendText } from '../support/chatActions';
import {
  buildChatMessage,
  buildChatThread,
} from '../support/communityBuilders';
import { rejectRequest } from '../support/fakeApi';
import { advanceTime, enterText, renderApp } from '../support/renderApp';

const ERASURES_ROUTE = 'GET /staff/erasures';
const ERASED_AT = '2027-03-01T04:00:00Z';
const NO_ERASURE = { erasedUserIds: [], lastErasedAt: null };

async function readStorage(key: string) {
  await advanceTime(500);
  return AsyncStorage.getItem(`pamposh.${key}`);
}

function renderStaffApp({ route, routes } = {}) {
  return renderApp({
    user: buildStaffUser(),
    route,
    routes: { [ERASURES_ROUTE]: NO_ERASURE, ...routes },
  });
}

describe('a thread with a message, a draft and an unsent reply', () => {
  async function openThread() {
    const app = await renderStaffApp({
      route: { name: 'StaffChat', params: { userId: 'user-7' } },
      routes: {
        'GET /staff/chats/user-7': buildChatThread(),
        'GET /staff/chats/user-7/messages': buildPage([
          buildChatMessage(1, { userId: 'user-7' }),
        ]),
      },
    });
    await sendText('Your driver is Bilal');
    await enterText('Write a message', 'Half a thought');
    await advanceTime(500);
    return app;
  }

  test('leaves storage at the first sync after the erasure', async () => {
    const { api, socket } = await openThread();
    api.setRoutes({
      [ERASURES_ROUTE]: ({ query }) => ({
        erasedUserIds: query.userIds.split(',').filter(Boolean),
        lastErasedAt: ERASED_AT,
      }),
    });

    await socket.emitEvent({ type: 'cache:invalidate', tags: ['Staff'] });

    expect(await readStorage('chat')).not.toContain('user-7');
  });

  test('stays while its owner is not erased', async () => {
    const { socket } = await openThread();

    await socket.emitEvent({ type: 'cache:invalidate', tags: ['Staff'] });

    expect(await readStorage('chat')).toContain('Message 1');
  });

  test('leaves the open screen', async () => {
    const { api, socket } = await openThread();
    api.setRoutes({
      'GET /staff/chats/user-7': rejectRequest(404, {
        code: 'not_found',
        message: "We couldn't find that chat.",
      }),
    });

    await socket.emitEvent({ type: 'cache:invalidate', tags: ['Chat'] });

    expect(
      await screen.findByText('This account was deleted'),
    ).toBeOnTheScreen();
  });
});

test("a customer's booking that staff open is not kept", async () => {
  await renderStaffApp({
    route: { name: 'StaffBooking', params: { bookingId: 'booking-1' } },
    routes: { 'GET /bookings/booking-1': buildBooking({ userId: 'user-7' }) },
  });

  expect(screen.getByText('Meera Sharma')).toBeOnTheScreen();
  expect(await readStorage('savedAccount')).not.toContain('Meera Sharma');
});

test('only the reviews saved before an erasure are dropped', async () => {
  const buildStoredReview = (savedAt: string) => ({
    data: {},
    byteCount: 2,
    savedAt: Date.parse(savedAt),
  });
  await AsyncStorage.setItem(
    'pamposh.savedReviews',
    JSON.stringify({
      before: buildStoredReview('2027-03-01T03:59:00Z'),
      after: buildStoredReview('2027-03-01T04:01:00Z'),
      formatVersion: 2,
    }),
  );

  await renderStaffApp({
    routes: { [ERASURES_ROUTE]: { ...NO_ERASURE, lastErasedAt: ERASED_AT } },
  });

  expect(Object.keys(JSON.parse(await readStorage('savedReviews')))).toEqual([
    'after',
    'formatVersion',
  ]);
});

test('shared receipts and exports are deleted after an erasure', async () => {
  const { services } = await renderStaffApp({
    routes: { [ERASURES_ROUTE]: { ...NO_ERASURE, lastErasedAt: ERASED_AT } },
  });

  expect(services.deleteSharedFiles).toHaveBeenCalled();
});
