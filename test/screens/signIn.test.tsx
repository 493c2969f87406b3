import { screen } from '@testing-library/react-native';
import { buildBooking, buildUser } from '../support/builders';
import { dropRequest, rejectRequest } from '../support/fakeApi';
import { enterText, pressControl, renderApp } from '../support/renderApp';

const signInResult = {
  token: 'new-token',
  user: buildUser(),
  referralOutcome: 'none',
};

function renderWelcome(signInHandler = signInResult) {
  return renderApp({
    user: null,
    session: { isBrowsing: false },
    routes: { 'POST /auth/google': signInHandler, 'GET /me': buildUser() },
  });
}

test('opens Home after signing in', async () => {
  await renderWelcome();

  await pressControl('Demo traveller');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('opens Home without an account', async () => {
  await renderWelcome();

  await pressControl('Browse first');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('signs in on a retry after the server was unreachable', async () => {
  const { api } = await renderWelcome(dropRequest);
  await pressControl('Demo traveller');
  api.setRoutes({ 'POST /auth/google': signInResult });

  await pressControl('Try again');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('shows a rejected referral code at its field and keeps it', async () => {
  const message = "That referral code isn't valid.";
  await renderWelcome(
    rejectRequest(400, {
      code: 'invalid_input',
      message,
      fieldErrors: { referralCode: message },
    }),
  );
  await enterText('Referral code (optional)', 'NOPE');

  await pressControl('Demo traveller');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText('Referral code (optional)')).toHaveDisplayValue(
    'NOPE',
  );
});

test('tells an existing user that their code was not applied', async () => {
  await renderWelcome({ ...signInResult, referralOutcome: 'existing_user' });

  await pressControl('Demo traveller');

  expect(screen.getByText(/this one wasn't applied/)).toBeOnTheScreen();
});

test('shows a linked booking once the guest has signed in', async () => {
  await renderApp({
    user: null,
    route: { name: 'Tracker', params: { bookingId: 'booking-1' } },
    routes: {
      'POST /auth/google': signInResult,
      'GET /me': buildUser(),
      'GET /bookings/booking-1': buildBooking(),
    },
  });
  await pressControl('Sign in');

  await pressControl('Demo traveller');

  expect(screen.getByRole('button', { name: 'Pay balance' })).toBeOnTheScreen();
});

test('asks for a new sign-in when the server rejects the session', async () => {
  await renderApp({
    routes: {
      'GET /me': rejectRequest(401, {
        code: 'unauthorized',
        message: 'Please sign in to continue.',
      }),
    },
  });

  expect(
    screen.getByText('Your session has ended. Please sign in again.'),
  ).toBeOnTheScreen();
});

test('tells an erased user that the account is deleted', async () => {
  await renderApp({
    routes: {
      'GET /me': rejectRequest(401, {
        code: 'account_erased',
        message: 'Your account has been deleted.',
      }),
    },
  });

  expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
});
