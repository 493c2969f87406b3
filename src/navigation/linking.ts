import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import type { Services } from '../services/services';
import type { StackParams } from '../routes/screenProps';
import { stackScreens } from './stackScreens';

const pathsByScreen = Object.fromEntries(
  stackScreens.flatMap(([name, { path, webPath, parse }]) =>
    path
      ? [
          [
            name,
            { path, parse, alias: webPath ? [{ path: webPath, parse }] : [] },
          ],
        ]
      : [],
  ),
);

/** Opens a screen from a link or a notification tap, at launch or later. */
export function createLinking({
  apiBaseUrl,
  extraLinkPrefixes = [],
  push,
}: Services): LinkingOptions<StackParams> {
  return {
    prefixes: ['pamposh://', apiBaseUrl, ...extraLinkPrefixes],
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
