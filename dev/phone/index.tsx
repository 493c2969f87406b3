import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '../../src/App';
import { deviceServices } from '../../src/services/device/deviceServices';
import type { Services } from '../../src/services/services';
import { DemoSignInButtons } from '../DemoSignInButtons';
import { createFakePushService } from '../fakePushService';

// The server runs on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);

const services: Services = {
  ...deviceServices,
  apiBaseUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`,
  SignInButtons: DemoSignInButtons,
  push: createFakePushService(),
};

registerRootComponent(() => <App services={services} />);
