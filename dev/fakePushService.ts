import { randomUUID } from 'expo-crypto';
import type { PushPermission, PushService } from '../src/services/services';

/** Expo Go cannot receive push. The dev server lists its messages at /dev/push-messages. */
export function createFakePushService(): PushService {
  const token = `ExponentPushToken[${randomUUID()}]`;
  let permission: PushPermission = 'undetermined';
  return {
    getPermission: async () => permission,
    async requestPermission() {
      permission = 'granted';
      return permission;
    },
    getToken: async () => token,
    getInitialUrl: () => undefined,
    subscribeToTaps: () => () => {},
  };
}
