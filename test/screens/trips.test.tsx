import { screen } from '@testing-library/react-native';
import { buildBooking, buildHold, buildPage } from '../support/builders';
import { renderApp } from '../support/renderApp';

const tab = { name: 'Trips' };

test('invites a traveller without bookings to browse', async () => {
  await renderApp({ tab });

  expect(
    screen.getByRole('button', { name: 'Browse packages' }),
  ).toBeOnTheScreen();
});

test('asks a guest to sign in', async () => {
  await renderApp({ tab, user: null });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('shows the time left on an unpaid booking', async () => {
  await renderApp({
    tab,
    routes: { 'GET /bookings': buildPage([buildHold()]) },
  });

  expect(screen.getByText('Seats held for 10:00')).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  const pagesByCursor = {
    undefined: buildPage([buildBooking()], { nextCursor: 'page-2' }),
    'page-2': buildPage([
      buildBooking({ id: 'booking-2', packageTitle: 'Sacred Srinagar' }),
    ]),
  };
  await renderApp({
    tab,
    routes: { 'GET /bookings': ({ query }) => pagesByCursor[query.cursor] },
  });

  expect(await screen.findByText('Sacred Srinagar')).toBeOnTheScreen();
});
