import { registerRootComponent } from 'expo';
import { Appearance, TextInput } from 'react-native';
import { App } from '../../src/App';
import type { Services } from '../../src/services/services';
import { DemoSignInButtons } from '../DemoSignInButtons';
import { createFakePushService } from '../fakePushService';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserFontScale } from './BrowserFontScale';
import { BrowserMap } from './BrowserMap';
import { browserMediaService } from './browserMediaService';
import { copyText, downloadFile, openCheckoutWindow } from './browserWindows';

// react-native-web lacks these two methods of React Native.
Object.assign(Appearance, { setColorScheme: () => {} });
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement,
});

const services: Services = {
  // Each e2e test stores the address of its own server.
  apiBaseUrl:
    localStorage.getItem('apiBaseUrl') ??
    `http://localhost:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`,
  SignInButtons: DemoSignInButtons,
  push: createFakePushService(),
  openCheckout: openCheckoutWindow,
  shareText: copyText,
  shareFile: downloadFile,
  deleteSharedFiles: () => {},
  DatePicker: BrowserDatePicker,
  PinMap: BrowserMap,
  media: browserMediaService,
};

registerRootComponent(() => (
  <BrowserFontScale>
    <App services={services} />
  </BrowserFontScale>
));
