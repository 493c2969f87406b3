import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { buildUser } from '../support/builders';
import { buildCatalogueRoutes } from '../support/catalogueBuilders';
import { dropRequest } from '../support/fakeApi';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
} from '../support/renderApp';

jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));

const tab = { name: 'Profile' };

function setPhoneLanguage(languageCode: string) {
  jest.mocked(useLocales).mockReturnValue([{ languageCode }]);
}

function storeLocale(locale: string) {
  return AsyncStorage.setItem('pamposh.settings', JSON.stringify({ locale }));
}

function renderWelcome(user = buildUser()) {
  return renderApp({
    user: null,
    session: { isBrowsing: false },
    routes: {
      'POST /auth/google': {
        token: 'new-token',
        user,
        referralOutcome: 'none',
      },
      'GET /me': user,
    },
  });
}

beforeEach(() => setPhoneLanguage('en'));

test('opens in the language that was chosen', async () => {
  await storeLocale('hi');

  await renderApp({ routes: buildCatalogueRoutes() });

  expect(screen.getByText('चेक-इन करें')).toBeOnTheScreen();
});

test.each([
  ['hi', 'होम'],
  ['ta', 'Home'],
])('a phone in %s names the first tab %s', async (languageCode, name) => {
  setPhoneLanguage(languageCode);

  await renderApp();

  expect(screen.getByRole('tab', { name })).toBeSelected();
});

test("a choice overrides the phone's language", async () => {
  setPhoneLanguage('hi');
  await storeLocale('en');

  await renderApp();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('the staff view stays in English', async () => {
  await storeLocale('hi');

  await renderApp({
    user: buildUser({ role: 'staff' }),
    route: { name: 'PersonalDetails' },
  });

  expect(screen.getByText('Personal details')).toBeOnTheScreen();
});

test('a failure without a response is in Hindi', async () => {
  await storeLocale('hi');

  await renderApp({
    route: { name: 'Rewards' },
    routes: { 'GET /me/rewards': dropRequest },
  });

  expect(
    screen.getByText('Pamposh से संपर्क नहीं हो रहा। इंटरनेट देखकर फिर कोशिश करें।'),
  ).toBeOnTheScreen();
});

describe('at sign-in', () => {
  test('a change keeps what was typed', async () => {
    await renderWelcome();
    await enterText('Referral code (optional)', 'MEERA42');

    await pressControl('हिंदी');

    expect(screen.getByLabelText('रेफ़रल कोड (अगर हो)')).toHaveDisplayValue(
      'MEERA42',
    );
  });

  test('the consent sentence has its links in Hindi word order', async () => {
    await renderWelcome();

    await pressControl('हिंदी');

    expect(
      screen.getByText('आगे बढ़कर आप हमारी शर्तें और प्राइवेसी पॉलिसी स्वीकार करते हैं।'),
    ).toBeOnTheScreen();
  });

  test("a new phone takes the account's Hindi", async () => {
    await renderWelcome(buildUser({ locale: 'hi' }));

    await pressControl('Demo traveller');

    expect(screen.getByRole('tab', { name: 'होम' })).toBeSelected();
  });

  test("a new account's English does not undo the phone's Hindi", async () => {
    setPhoneLanguage('hi');
    await renderWelcome();

    await pressControl('Demo traveller');

    expect(screen.getByRole('tab', { name: 'होम' })).toBeSelected();
  });
});

describe('in Profile', () => {
  test('a change reaches a tab that is already mounted', async () => {
    await renderApp();
    await pressControl('Profile', 'tab');

    await pressControl('हिंदी', 'radio');
    await pressControl('होम', 'tab');

    expect(screen.getByText('चलिए, कश्मीर')).toBeOnTheScreen();
  });

  test('a change made offline survives a restart', async () => {
    await renderApp({ tab });
    await setOnline(false);

    await pressControl('हिंदी', 'radio');
    await restartApp({ tab });

    expect(screen.getByRole('radio', { name: 'हिंदी' })).toBeChecked();
  });

  test('a change is saved to the account once the app is connected', async () => {
    const { api, socket } = await renderApp({
      tab,
      routes: { 'PATCH /me': buildUser({ locale: 'hi' }) },
    });
    await pressControl('हिंदी', 'radio');

    await socket.openConnection();
    await advanceTime(0);

    expect(api.listRequests('PATCH /me').map(({ body }) => body)).toEqual([
      { locale: 'hi' },
    ]);
  });

  test("another phone's language is not overwritten while both are connected", async () => {
    const { api, socket } = await renderApp({ tab });
    await socket.openConnection();
    api.setRoutes({ 'GET /me': buildUser({ locale: 'hi' }) });

    await socket.emitEvent({ type: 'cache:invalidate', tags: ['Me'] });
    await advanceTime(5_000);

    expect(api.listRequests('PATCH /me')).toEqual([]);
  });
});
