import * as Notifications from 'expo-notifications';
import { t } from '../../i18n/i18n';
import type { PushPermission, PushService } from '../services';

// The server's expoPushSender.ts addresses every message to this channel.
const ANDROID_CHANNEL_ID = 'default';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner when `shouldPlaySound` is false.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android needs a channel before it grants permission or a token; iOS ignores it. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: t('common.notificationChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toPushPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function getTapUrl(
  response: Notifications.NotificationResponse | null,
): string | undefined {
  const url = response?.notification.request.content.data?.url;
  return typeof url === 'string' ? url : undefined;
}

export const expoPushService: PushService = {
  getPermission: async () =>
    toPushPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return toPushPermission(await Notifications.requestPermissionsAsync());
  },

  async getToken() {
    await createChannel();
    return (await Notifications.getExpoPushTokenAsync()).data;
  },

  getInitialUrl() {
    const url = getTapUrl(Notifications.getLastNotificationResponse());
    Notifications.clearLastNotificationResponse();
    return url;
  },

  subscribeToTaps(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(
      (response) => {
        // Otherwise `getInitialUrl` would replay this tap when the navigator remounts.
        Notifications.clearLastNotificationResponse();
        const url = getTapUrl(response);
        if (url) listener(url);
      },
    );
    return () => subscription.remove();
  },
};
