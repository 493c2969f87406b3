import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { buildCatalogueRoutes } from '../support/catalogueBuilders';
import { renderApp } from '../support/renderApp';

jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const EXPO_GO_PREFIX = 'exp://192.0.2.1:8081/--/';

function launchWithLink(url: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  return renderApp({
    user: null,
    services: { extraLinkPrefixes: [EXPO_GO_PREFIX] },
    routes: buildCatalogueRoutes(),
  });
}

test.each([
  'https://pamposh.test/trips/package-1',
  'https://pamposh.test/trips/package-1?utm_source=whatsapp',
  'pamposh://packages/package-1',
  `${EXPO_GO_PREFIX}packages/package-1`,
])('%s opens the package', async (url) => {
  await launchWithLink(url);

  expect(
    await screen.findByRole('button', { name: /^Book/ }),
  ).toBeOnTheScreen();
});

test.each([
  'https://another.test/trips/package-1',
  'https://pamposh.test/auth/google/callback?code=code-1&state=state-1',
])('%s opens Home', async (url) => {
  await launchWithLink(url);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
