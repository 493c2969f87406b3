import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createURL } from 'expo-linking';
import { App } from '../../src/App';
import {
  deviceServices,
  openCheckoutSession,
} from '../../src/services/device/deviceServices';
import type { Services } from '../../src/services/services';
import { DemoSignInButtons } from '../DemoSignInButtons';
import { createFakePushService } from '../fakePushService';

// The server runs on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);

const services: Services = {
  ...deviceServices,
  apiBaseUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`,
  // Expo Go registers only exp://, which the dev server's pages link to.
  extraLinkPrefixes: [createURL('/')],
  openCheckout: (url) => openCheckoutSession(url, createURL('checkout-return')),
  SignInButtons: DemoSignInButtons,
  push: createFakePushService(),
};

registerRootComponent(() => <App services={services} />);
