import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {
  act,
  fireEvent,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { App } from '../../src/App';
import { BACKGROUND_ROUTES } from './backgroundRoutes';
import { buildUser } from './builders';
import { installFakeApi } from './fakeApi';
import { createFakeServices } from './fakeServices';
import { installFakeSocket } from './fakeSocket';

const PERSIST_DELAY_MS = 200;

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function setOnline(isConnected: boolean) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  return act(async () => listener({ isConnected }));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
  await advanceTime(0);
}

export async function enterText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Starts the app from what is stored, with the installed `fetch` and `WebSocket`. */
export async function mountApp({
  route,
  tab,
  services = createFakeServices(),
}) {
  const mainRoute = { name: 'Main', state: tab && { routes: [tab] } };
  const routes = route ? [mainRoute, route] : [mainRoute];
  // Without an initial state, the app follows its launch link.
  await renderAsync(
    <App
      services={services}
      initialNavigationState={(route || tab) && { routes }}
    />,
  );
  // The first step restores the saved state, and the second answers the first requests.
  await advanceTime(0);
  await advanceTime(0);
}

/**
 * Renders the whole app against a fake API. `route` is a stack screen and `tab` a tab,
 * each as `{ name, params }`; `user: null` is a guest who chose to browse.
 */
export async function renderApp({
  route,
  tab,
  user = buildUser(),
  session,
  routes = {},
  services: serviceOverrides,
} = {}) {
  await AsyncStorage.setItem(
    'pamposh.session',
    JSON.stringify({
      token: user && 'session-token',
      user,
      isBrowsing: !user,
      hasExpired: false,
      ...session,
    }),
  );
  const api = installFakeApi({
    ...BACKGROUND_ROUTES,
    'GET /me': user,
    ...routes,
  });
  const socket = installFakeSocket();
  const services = createFakeServices(serviceOverrides);

  await mountApp({ route, tab, services });
  return { api, socket, services };
}

/** Closes the app and starts it again from what it has stored. */
export async function restartApp({ route, tab } = {}) {
  await advanceTime(PERSIST_DELAY_MS);
  await screen.unmountAsync();
  await mountApp({ route, tab });
}
