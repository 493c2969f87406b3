import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import type { PushService } from '../services/services';
import type { StackParams } from './routes';
import { stackScreens } from './stackScreens';

const pathsByScreen = Object.fromEntries(
  stackScreens.flatMap(([name, { path }]) => (path ? [[name, path]] : [])),
);

/** Opens a screen from a link or a notification tap, at launch or later. */
export function createLinking(push: PushService): LinkingOptions<StackParams> {
  return {
    prefixes: ['pamposh://'],
    config: { initialRouteName: 'Main', screens: pathsByScreen },
    getInitialURL: async () =>
      push.getInitialUrl() ?? (await Linking.getInitialURL()),
    subscribe(openUrl) {
      const linkSubscription = Linking.addEventListener('url', ({ url }) =>
        openUrl(url),
      );
      const unsubscribeTaps = push.subscribeToTaps(openUrl);
      return () => {
        linkSubscription.remove();
        unsubscribeTaps();
      };
    },
  };
}
