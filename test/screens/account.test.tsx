import { act, fireEvent, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { createFakePushService } from '../../dev/fakePushService';
import { buildOperator, buildUser } from '../support/builders';
import { delayResponse, dropRequest, rejectRequest } from '../support/fakeApi';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
} from '../support/renderApp';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(async () => {}),
}));

const tab = { name: 'Profile' };

describe("the operator's details", () => {
  function renderProfile(operatorOverrides = {}) {
    return renderApp({
      tab,
      routes: { 'GET /operator': buildOperator(operatorOverrides) },
    });
  }

  test('include the office address', async () => {
    await renderProfile({ address: 'Boulevard Road, Srinagar' });

    expect(screen.getByText('Boulevard Road, Srinagar')).toBeOnTheScreen();
  });

  test('include the tourism registration number', async () => {
    await renderProfile({ tourismRegistrationNumber: 'JKEA00001234' });

    expect(
      screen.getByText(/Tourism registration JKEA00001234/),
    ).toBeOnTheScreen();
  });
});

describe('personal details', () => {
  const route = { name: 'PersonalDetails' };

  test('saves the name, and the phone as it was typed', async () => {
    const { api } = await renderApp({
      tab,
      route,
      routes: { 'PATCH /me': buildUser() },
    });
    await enterText('Full name', 'आरव शर्मा');
    await enterText('Mobile number (optional)', '098765 43210');

    await pressControl('Save');

    expect(api.listRequests('PATCH /me')[0].body).toEqual({
      name: 'आरव शर्मा',
      phone: '098765 43210',
      expected: { name: 'Aarav Sharma', phone: null },
    });
  });

  test('rejects an invalid phone at its field', async () => {
    await renderApp({ tab, route });
    await enterText('Mobile number (optional)', '12345');

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a mobile number, such as 98765 43210.',
    );
  });

  test('asks before discarding a change', async () => {
    await renderApp({ tab, route });
    await enterText('Full name', 'Aarav S');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('does not warn of being offline when it asks to discard', async () => {
    await renderApp({ tab, route });
    await enterText('Full name', 'Aarav S');
    await setOnline(false);

    await pressControl('Back');

    expect(screen.queryByText(/nothing can be sent/)).toBeNull();
  });
});

describe('theme', () => {
  test("keeps a guest's choice after a restart", async () => {
    await renderApp({ tab, user: null });
    await pressControl('Dark theme', 'radio');

    await restartApp({ tab });

    expect(screen.getByRole('radio', { name: 'Dark theme' })).toBeChecked();
  });

  test('saves the choice to the account once connected', async () => {
    const { api, socket } = await renderApp({
      tab,
      routes: { 'PATCH /me': buildUser({ theme: 'dark' }) },
    });
    await pressControl('Dark theme', 'radio');

    await socket.openConnection();
    await advanceTime(0);

    expect(api.listRequests('PATCH /me')).toMatchObject([
      { body: { theme: 'dark' } },
    ]);
  });

  test('takes a theme that another phone saved, and does not overwrite it', async () => {
    const { api, socket } = await renderApp({
      tab,
      routes: { 'GET /me': buildUser({ theme: 'dark' }) },
    });

    await socket.openConnection();
    await advanceTime(0);

    expect(screen.getByRole('radio', { name: 'Dark theme' })).toBeChecked();
    expect(api.listRequests('PATCH /me')).toEqual([]);
  });

  test('saves the last of two quick choices after the first is answered', async () => {
    const { api, socket } = await renderApp({
      tab,
      routes: {
        'PATCH /me': delayResponse(buildUser({ theme: 'dark' }), 1_500),
      },
    });
    await socket.openConnection();
    await pressControl('Dark theme', 'radio');
    await pressControl('System theme', 'radio');

    await advanceTime(1_500);

    expect(api.listRequests('PATCH /me')).toMatchObject([
      { body: { theme: 'dark' } },
      { body: { theme: 'system' } },
    ]);
    expect(screen.getByRole('radio', { name: 'System theme' })).toBeChecked();
  });

  test('returns to the system theme for the next user', async () => {
    await renderApp({
      tab,
      user: buildUser({ theme: 'dark' }),
      routes: { 'DELETE /auth/session': null },
    });
    await pressControl('Sign out');
    await pressControl('Yes, sign out');

    await pressControl('Browse first');
    await pressControl(/Profile/, 'tab');

    expect(screen.getByRole('radio', { name: 'System theme' })).toBeChecked();
  });

  test("applies the account's theme at sign-in", async () => {
    const user = buildUser({ theme: 'dark' });
    await renderApp({
      tab,
      user: null,
      routes: {
        'POST /auth/google': {
          token: 'new-token',
          user,
          referralOutcome: 'none',
        },
        'GET /me': user,
      },
    });
    await pressControl('Sign in');

    await pressControl('Demo traveller');

    expect(screen.getByRole('radio', { name: 'Dark theme' })).toBeChecked();
  });
});

describe('notifications', () => {
  test('registers the phone when they are switched on', async () => {
    const { api } = await renderApp({
      tab,
      routes: { 'PATCH /me': buildUser(), 'PUT /me/push-token': null },
    });

    await act(async () =>
      fireEvent(screen.getByLabelText('Notifications'), 'valueChange', true),
    );
    await advanceTime(0);

    expect(api.listRequests('PUT /me/push-token')).toHaveLength(1);
  });

  test('leads to the system settings when the permission is denied', async () => {
    const push = {
      ...createFakePushService(),
      getPermission: async () => 'denied',
    };
    await renderApp({ tab, services: { push } });

    await pressControl(/Notifications are blocked/);

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('sign-out', () => {
  const SIGN_OUT_ROUTE = 'DELETE /auth/session';
  const expectedRequest = {
    headers: { authorization: 'Bearer session-token' },
  };

  async function signOut() {
    await pressControl('Sign out');
    await pressControl('Yes, sign out');
  }

  test('closes the socket', async () => {
    const { socket } = await renderApp({
      tab,
      routes: { [SIGN_OUT_ROUTE]: null },
    });
    await socket.openConnection();

    await signOut();

    expect(socket.isOpen()).toBe(false);
  });

  test('revokes a session that ended offline at the next launch', async () => {
    const { api } = await renderApp({
      tab,
      routes: { [SIGN_OUT_ROUTE]: null },
    });
    await setOnline(false);
    await signOut();

    await restartApp();

    expect(api.listRequests(SIGN_OUT_ROUTE)).toMatchObject([expectedRequest]);
  });

  test('repeats the revocation until the server has answered', async () => {
    const { api } = await renderApp({
      tab,
      routes: { [SIGN_OUT_ROUTE]: dropRequest },
    });
    await signOut();
    api.setRoutes({ [SIGN_OUT_ROUTE]: null });

    await advanceTime(30_000);
    await advanceTime(30_000);

    expect(api.listRequests(SIGN_OUT_ROUTE)).toMatchObject([
      expectedRequest,
      expectedRequest,
    ]);
  });

  test('keeps the next session when the earlier one has already expired', async () => {
    const { api } = await renderApp({
      tab,
      routes: {
        [SIGN_OUT_ROUTE]: dropRequest,
        'POST /auth/google': {
          token: 'new-token',
          user: buildUser(),
          referralOutcome: 'none',
        },
      },
    });
    await signOut();
    await pressControl('Demo traveller');
    api.setRoutes({
      [SIGN_OUT_ROUTE]: rejectRequest(401, {
        code: 'unauthorized',
        message: 'Please sign in.',
      }),
    });

    await advanceTime(30_000);

    expect(screen.getByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
  });
});
