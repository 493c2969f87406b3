import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { notificationAsync } from 'expo-haptics';
import { buildPage, buildUser } from '../support/builders';
import { dropRequest, rejectRequest } from '../support/fakeApi';
import { buildRewards } from '../support/paymentBuilders';
import { pressControl, renderApp, setOnline } from '../support/renderApp';

jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

function buildEntry(overrides = {}) {
  return {
    id: '2',
    userId: 'user-1',
    amountPaise: 104_00,
    reason: 'upi_cashback',
    refId: 'payment-1',
    packageTitle: 'Dal Lake Romance',
    createdAt: '2027-02-27T19:00:00Z',
    ...overrides,
  };
}

function renderRewards(routes = {}) {
  return renderApp({
    route: { name: 'Rewards' },
    tab: { name: 'Trips' },
    routes: {
      'GET /me/rewards': buildRewards(),
      'GET /me/wallet-entries': buildPage([]),
      'POST /me/check-ins': buildUser({ streakCount: 5 }),
      ...routes,
    },
  });
}

describe('wallet', () => {
  test('loads the balance on a retry', async () => {
    const { api } = await renderRewards({ 'GET /me/rewards': dropRequest });
    api.setRoutes({ 'GET /me/rewards': buildRewards() });

    await pressControl('Try again');

    expect(screen.getByLabelText('Wallet balance: ₹654')).toBeOnTheScreen();
  });

  test('says how to earn when the ledger is empty', async () => {
    await renderRewards();

    expect(screen.getByText('No rewards yet')).toBeOnTheScreen();
  });

  test("shows a debit from the ledger's second page, dated in India time", async () => {
    const pagesByCursor = {
      undefined: buildPage([buildEntry()], { nextCursor: 'page-2' }),
      'page-2': buildPage([
        buildEntry({ id: '1', reason: 'redeem', amountPaise: -50_00 }),
      ]),
    };

    await renderRewards({
      'GET /me/wallet-entries': ({ query }) => pagesByCursor[query.cursor],
    });

    expect(
      await screen.findByLabelText(
        'Used for a balance: −₹50. 28 Feb 2027 · Dal Lake Romance',
      ),
    ).toBeOnTheScreen();
  });
});

describe('streak', () => {
  test('confirms a check-in with haptics', async () => {
    await renderRewards();

    await pressControl('Check in for today');

    expect(notificationAsync).toHaveBeenCalledWith('success');
  });

  test('announces the reward on day 7', async () => {
    await renderRewards({
      'POST /me/check-ins': buildUser({ streakCount: 7 }),
    });

    await pressControl('Check in for today');

    expect(screen.getByText('Day 7! ₹50 is in your wallet.')).toBeOnTheScreen();
  });

  test('shows the rejection of a second check-in, without haptics', async () => {
    const message = "You've already checked in today.";
    await renderRewards({
      'GET /me/rewards': buildRewards({ lastCheckinDate: '2027-03-01' }),
      'POST /me/check-ins': rejectRequest(409, {
        code: 'already_checked_in',
        message,
      }),
    });

    await pressControl('Checked in');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(notificationAsync).not.toHaveBeenCalled();
  });

  test('disables the check-in while offline', async () => {
    await renderRewards();

    await setOnline(false);

    expect(
      screen.getByRole('button', { name: 'Check in for today' }),
    ).toBeDisabled();
  });

  test('ends a saved streak whose last check-in was two days ago', async () => {
    await renderRewards({
      'GET /me/rewards': buildRewards({ lastCheckinDate: '2027-02-27' }),
    });

    expect(screen.getByText('Start a streak')).toBeOnTheScreen();
  });

  test('shows days 8 to 14, without a reward, after the first week', async () => {
    await renderRewards({
      'GET /me/rewards': buildRewards({ streakCount: 7 }),
    });

    expect(
      screen.getByLabelText('₹50 earned. Keep it going'),
    ).toHaveTextContent('891011121314');
  });

  test("marks the previous month's check-ins in the calendar", async () => {
    const pagesByMonth = {
      '2027-03-01': buildPage([]),
      '2027-02-01': buildPage([{ date: '2027-02-28' }]),
    };
    await renderRewards({
      'GET /me/check-ins': ({ query }) => pagesByMonth[query.dateInMonth],
    });
    await pressControl('Calendar');

    await pressControl('Previous month');

    expect(screen.getByLabelText('28 February, checked in')).toBeOnTheScreen();
  });

  test('checks a guest in from Home once they have signed in', async () => {
    await renderApp({
      user: null,
      routes: {
        'POST /auth/google': {
          token: 'new-token',
          user: buildUser(),
          referralOutcome: 'none',
        },
        'GET /me': buildUser(),
        'POST /me/check-ins': buildUser({ streakCount: 1 }),
      },
    });
    await pressControl('Check in');

    await pressControl('Demo traveller');

    expect(
      await screen.findByText('Day 1 done. See you tomorrow.'),
    ).toBeOnTheScreen();
  });
});

describe('referral', () => {
  test('copies the code', async () => {
    await renderRewards();

    await pressControl('Copy your referral code, K7M4QX2R');

    expect(setStringAsync).toHaveBeenCalledWith('K7M4QX2R');
  });

  test('shares the code and the reward', async () => {
    const { services } = await renderRewards();

    await pressControl('Share your referral code');

    expect(services.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/K7M4QX2R.*₹500/),
    );
  });
});

test('one retry loads both the balance and the history', async () => {
  const { api } = await renderRewards({
    'GET /me/rewards': dropRequest,
    'GET /me/wallet-entries': dropRequest,
  });
  api.setRoutes({
    'GET /me/rewards': buildRewards(),
    'GET /me/wallet-entries': buildPage([buildEntry()]),
  });

  await pressControl('Try again');

  expect(screen.getByText('UPI cashback')).toBeOnTheScreen();
});

test('says from when a referral reward can be spent', async () => {
  await renderRewards({
    'GET /me/rewards': buildRewards({
      lockedRewards: [{ amountPaise: 500_00, spendableOn: '2027-06-21' }],
    }),
  });

  expect(
    screen.getByText('₹500 is yours to spend from 21 June 2027'),
  ).toBeOnTheScreen();
});
