import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { deviceServices } from './src/services/device/deviceServices';
import { expoPushService } from './src/services/device/expoPushService';
import { ProviderSignInButtons } from './src/services/device/signIn/ProviderSignInButtons';
import type { Services } from './src/services/services';

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl)
  throw new Error('EXPO_PUBLIC_API_URL was not set at build time');

const services: Services = {
  ...deviceServices,
  apiBaseUrl: apiBaseUrl.replace(/\/+$/, ''),
  SignInButtons: ProviderSignInButtons,
  push: expoPushService,
};

registerRootComponent(() => createElement(App, { services }));
