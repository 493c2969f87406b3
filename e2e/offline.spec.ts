import {
  openProfileRow,
  signOut,
  waitUntilStored,
} from './support/accountActions';
import {
  findButton,
  findLabel,
  findText,
  launchApp,
  openTab,
  openTracker,
  pressButton,
  signIn,
  submitSignIn,
} from './support/actions';
import { createApiClient } from './support/serverClient';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';

test('acceptance 11, offline mode: Home shows the weather with its age, and paying is disabled', async ({
  page,
  server,
  scenario,
}) => {
  await scenario.createPaidBooking();
  await signIn(page);
  await expect(findText(page, '14°')).toBeVisible();
  await waitUntilStored(page, 'savedAccount', 'listBookings');

  await goOffline(page, server);
  await page.clock.setSystemTime(Date.now() + 125 * 60_000);

  await expect(findText(page, 'Weather from 2 hours ago')).toBeVisible();
  await expect(findText(page, '14°')).toBeVisible();
  await expect(
    findText(page, "You're offline. Showing saved trips."),
  ).toBeVisible();
  await openTracker(page);
  await expect(findButton(page, 'Pay balance')).toBeDisabled();
});

test('a cold start without a network shows screens that were never opened', async ({
  page,
  server,
  scenario,
}) => {
  await scenario.createPaidBooking();
  const { id } = await scenario.createPackage({
    title: 'Sacred Srinagar',
    category: 'yatra',
  });
  await (await scenario.signIn()).put(`/me/wishlist/${id}`);
  await signIn(page);
  await waitUntilStored(page, 'savedReviews', id);

  await goOffline(page, server);
  await launchApp(page);

  await expect(findText(page, '14°')).toBeVisible();
  await openTab(page, 'Explore');
  await findText(page, 'Dal Lake Romance').click();
  await expect(findText(page, 'A shikara ride at sunset.')).toBeVisible();
  await pressButton(page, 'Back');
  await openTracker(page);
  await expect(findLabel(page, 'Paid: ₹5,200')).toBeVisible();
  await pressButton(page, 'Back');
  await openProfileRow(page, 'Wishlist');
  await findText(page, 'Sacred Srinagar').click();
  await expect(
    findText(page, /^Only travellers who have completed/),
  ).toBeVisible();
});

test("a second user who goes offline sees nothing of the first's bookings, wishlist or chat", async ({
  page,
  server,
  scenario,
}) => {
  const { packageId, code } = await scenario.createPaidBooking();
  await (await scenario.signIn()).put(`/me/wishlist/${packageId}`);
  await signIn(page);
  await openProfileRow(page, 'Chat with us');
  await findLabel(page, 'Write a message').fill('Our flight lands at ten');
  await pressButton(page, 'Send');
  await waitUntilStored(page, 'chat', 'sequenceNumber');
  await waitUntilStored(page, 'savedAccount', code);
  await pressButton(page, 'Back');
  await signOut(page);

  await submitSignIn(page, 'sana@example.com');
  await waitUntilStored(page, 'session', 'sana@example.com');
  await waitUntilStored(page, 'savedAccount', 'listWalletEntries');
  await goOffline(page, server);
  await launchApp(page);

  await openTab(page, 'Trips');
  await expect(findText(page, 'No trips yet')).toBeVisible();
  await openProfileRow(page, 'Wishlist');
  await expect(findText(page, 'Nothing saved yet')).toBeVisible();
  await pressButton(page, 'Back');
  await openProfileRow(page, 'Chat with us');
  await expect(findLabel(page, 'Write a message')).toHaveValue('');
  await expect(findText(page, 'Our flight lands at ten')).toBeHidden();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    new RegExp(`${code}|aarav|flight lands`, 'i'),
  );
});

test('a session that is signed out offline is revoked after a restart, once online', async ({
  page,
  server,
}) => {
  await signIn(page);
  const token = await page.evaluate(
    () => JSON.parse(localStorage.getItem('pamposh.session')).token,
  );
  await goOffline(page, server);
  await signOut(page);
  await waitUntilStored(page, 'revocations', token);
  await launchApp(page);
  await expect(findButton(page, 'Browse first')).toBeVisible();

  await goOnline(page, server);
  await waitUntilStored(page, 'revocations', '"pendingTokens":[]');

  await expect(createApiClient(server.url, token).get('/me')).rejects.toThrow(
    'received status 401',
  );
});
