import { act, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { expoPushService } from '../../src/services/device/expoPushService';
import { buildBooking } from '../support/builders';
import { sendInvalidResponse } from '../support/fakeApi';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(async () => null),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getExpoPushTokenAsync: jest.fn(async () => ({
    data: 'ExponentPushToken[1]',
  })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({
    remove: jest.fn(),
  })),
}));

const BOOKING_LINK = 'pamposh://bookings/booking-1';
const bookingTap = {
  notification: { request: { content: { data: { url: BOOKING_LINK } } } },
};

function launchApp(booking = buildBooking()) {
  return renderApp({
    services: { push: expoPushService },
    routes: { 'GET /bookings/booking-1': booking },
  });
}

async function tapNotification() {
  const [listener] = jest.mocked(
    Notifications.addNotificationResponseReceivedListener,
  ).mock.lastCall;
  await act(async () => listener(bookingTap));
  await advanceTime(0);
}

test('a link opens its booking from a cold start', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(BOOKING_LINK);

  await launchApp();

  expect(
    await screen.findByRole('button', { name: 'Pay balance' }),
  ).toBeOnTheScreen();
});

test('a notification tap opens its booking from a cold start', async () => {
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValueOnce(bookingTap);

  await launchApp();

  expect(
    await screen.findByRole('button', { name: 'Pay balance' }),
  ).toBeOnTheScreen();
});

test('going back from a linked screen leads to Home', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(BOOKING_LINK);
  await launchApp();

  await pressControl('Back');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a notification tap opens its booking while the app runs', async () => {
  await launchApp();

  await tapNotification();

  expect(
    await screen.findByRole('button', { name: 'Pay balance' }),
  ).toBeOnTheScreen();
});

test('a handled tap is cleared, so that a recovery does not replay it', async () => {
  await launchApp();
  jest.mocked(Notifications.clearLastNotificationResponse).mockClear();

  await tapNotification();

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('the return link of a checkout leaves the screen as it is', async () => {
  await launchApp();
  await tapNotification();
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;

  await act(async () => listener({ url: 'pamposh://checkout-return' }));

  expect(screen.getByRole('button', { name: 'Pay balance' })).toBeOnTheScreen();
});

test("registers the phone's push token on connecting", async () => {
  const { api, socket } = await launchApp();

  await socket.openConnection();
  await advanceTime(0);

  expect(api.listRequests('PUT /me/push-token')[0].body).toEqual({
    token: 'ExponentPushToken[1]',
  });
});

test('a render error leads to a recovery screen and back to Home', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await launchApp(sendInvalidResponse({ ...buildBooking(), payments: null }));
  await tapNotification();

  await pressControl('Start again');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
