import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { buildCatalogueRoutes } from '../support/catalogueBuilders';
import { renderApp } from '../support/renderApp';

test('opens in the language that was chosen', async () => {
  await AsyncStorage.setItem(
    'pamposh.settings',
    '{"theme":"system","locale":"hi"}',
  );

  await renderApp({ routes: buildCatalogueRoutes() });

  expect(screen.getByText('चेक-इन करें')).toBeOnTheScreen();
});
