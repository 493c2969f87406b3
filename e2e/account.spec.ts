import {
  openProfileRow,
  submitWebDeletionRequest,
  waitUntilStored,
} from './support/accountActions';
import {
  findText,
  launchApp,
  openTab,
  openTracker,
  pressButton,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { STAFF_EMAIL, TRAVELLER_EMAIL } from './support/scenario';

const DARK_BACKGROUND = 'rgb(11, 20, 18)';
const LIGHT_BACKGROUND = 'rgb(248, 250, 252)';
const LIGHT_SURFACE = 'rgb(255, 255, 255)';

async function expectDarkPalette(page) {
  // A round control on an image is white in both themes, and narrower than this.
  const backgroundColors = await page.evaluate(() =>
    [...document.querySelectorAll('#root *')]
      .filter((element) => element.clientWidth > 100)
      .map((element) => getComputedStyle(element).backgroundColor),
  );
  expect(backgroundColors).toContain(DARK_BACKGROUND);
  expect(backgroundColors).not.toContain(LIGHT_BACKGROUND);
  expect(backgroundColors).not.toContain(LIGHT_SURFACE);
}

test('acceptance 12, dark mode: the screens are dark after a restart', async ({
  page,
  scenario,
}) => {
  await scenario.createPaidBooking();
  await signIn(page);
  await openTab(page, 'Profile');
  await page.getByRole('radio', { name: 'Dark theme' }).click();
  await waitUntilStored(page, 'settings', 'dark');

  await launchApp(page);

  for (const tab of ['Home', 'Explore', 'Budget', 'Trips', 'Profile']) {
    await openTab(page, tab);
    await expectDarkPalette(page);
  }
  await openProfileRow(page, 'Rewards');
  await expect(findText(page, 'Wallet history')).toHaveCSS(
    'color',
    'rgb(236, 245, 241)',
  );
  await expectDarkPalette(page);
  await pressButton(page, 'Back');
  await openTracker(page);
  await pressButton(page, 'Pay balance');
  await expect(findText(page, 'Pay with')).toBeVisible();
  await expectDarkPalette(page);
});

test('a deleted account is signed out when its 14 days have passed', async ({
  page,
  scenario,
}) => {
  await signIn(page);
  await openProfileRow(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Yes, delete my account');
  await expect(findText(page, 'Deletion requested')).toBeVisible();

  await scenario.advanceClock(15 * 24 * 3600);
  await launchApp(page);

  await expect(findText(page, 'Your account has been deleted')).toBeVisible();
});

test('a traveller withdraws a web deletion request that staff confirmed', async ({
  page,
  server,
  openSecondPhone,
}) => {
  await signIn(page);
  await openTab(page, 'Profile');
  await submitWebDeletionRequest(server, TRAVELLER_EMAIL);
  const staffPage = await openSecondPhone();
  await signIn(staffPage, STAFF_EMAIL);
  await openTab(staffPage, 'More');
  await pressButton(staffPage, /^Deletion requests/);
  await pressButton(staffPage, 'Confirm deletion');
  await pressButton(staffPage, 'Yes, delete the account');

  await pressButton(page, 'Review the request');
  await pressButton(page, 'Keep my account');

  await expect(findText(page, 'Preferences')).toBeVisible();
  await expect(
    findText(page, 'Your account is set to be deleted'),
  ).toBeHidden();
});
