import * as Notifications from 'expo-notifications';
import { expoPushService } from '../../src/services/device/expoPushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getExpoPushTokenAsync: async () => ({ data: 'ExponentPushToken[1]' }),
}));

const [[handler]] = jest.mocked(Notifications.setNotificationHandler).mock
  .calls;

test('a foreground notification has the sound that Android needs to show its banner', async () => {
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test('getToken creates the channel that the server addresses', async () => {
  await expoPushService.getToken();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'default',
    { name: 'Trip updates', importance: 6 },
  );
});
