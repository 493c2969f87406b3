import {
  openProfileRow,
  submitWebDeletionRequest,
} from '../support/accountActions';
import {
  findButton,
  findLabel,
  findText,
  launchApp,
  openTab,
  pressButton,
  signIn,
  submitSignIn,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { goOffline } from '../support/network';
import { STAFF_EMAIL, TRAVELLER_EMAIL } from '../support/scenario';
import { captureScreen } from './capture';

async function captureWithText(page, text: string | RegExp, name: string) {
  await expect(findText(page, text).first()).toBeVisible();
  await captureScreen(page, `account/${name}`);
}

test.describe('with demo data', () => {
  test.use({ demoData: true });

  test('profile and rewards', async ({ page, server }) => {
    await signIn(page);
    await openTab(page, 'Profile');
    await captureWithText(page, /^₹/, '01-profile');
    await findText(page, /Tourism registration/).scrollIntoViewIfNeeded();
    await captureWithText(page, 'Our office', '01-profile-operator');
    await pressButton(page, 'Edit your details');
    await captureWithText(page, 'Personal details', '02-details');
    await pressButton(page, 'Back');
    await openProfileRow(page, 'Rewards');
    await captureWithText(page, 'Streak reward', '03-rewards');
    await pressButton(page, 'Calendar');
    await captureWithText(page, /^\d+ check-ins?$/, '04-calendar');
    await pressButton(page, 'Close');
    await pressButton(page, 'Back');
    await openProfileRow(page, 'Delete account');
    await captureWithText(
      page,
      'You have an open balance',
      '05-deletion-blocked',
    );
    await pressButton(page, 'Back');

    await goOffline(page, server);
    await captureWithText(page, 'Sign out', '06-profile-offline');
    await pressButton(page, 'Sign out');
    await captureWithText(page, 'Sign out?', '07-sign-out-offline');
    await pressButton(page, 'Not now');
    await openProfileRow(page, 'Rewards');
    await captureWithText(page, 'Wallet history', '08-rewards-offline');
  });
});

test('a guest, a new account and its deletion', async ({ page, scenario }) => {
  await launchApp(page);
  await pressButton(page, 'Browse first');
  await openTab(page, 'Profile');
  await captureWithText(page, 'Preferences', '09-guest');

  await openTab(page, 'Trips');
  await captureWithText(page, 'Your trips live here', '10-trips-guest');
  await pressButton(page, 'Sign in');
  await captureWithText(page, /^Your Kashmir trip/, '11-sign-in-later');
  await submitSignIn(page);
  await openProfileRow(page, 'Rewards');
  await captureWithText(page, 'No rewards yet', '12-rewards-empty');
  await pressButton(page, 'Back');

  const booking = await scenario.createPaidBooking();
  await scenario.payBooking(await scenario.signIn(), booking);
  await openProfileRow(page, 'Delete account');
  await captureWithText(page, 'Cancel this trip', '13-deletion');
  await pressButton(page, 'Delete my account');
  await captureWithText(page, 'Delete your account?', '14-deletion-sheet');
  await pressButton(page, 'Yes, delete my account');
  await captureWithText(page, 'Deletion requested', '15-deletion-pending');
});

test('the staff More tab', async ({ page, server, scenario }) => {
  await (await scenario.signIn()).patch('/me', { phone: '98765 43210' });
  await scenario.signIn('bilal.dar@example.com');
  await submitWebDeletionRequest(server, TRAVELLER_EMAIL);
  await signIn(page, STAFF_EMAIL);
  await openTab(page, 'More');
  await captureWithText(page, '1 waiting', '16-more');

  await pressButton(page, /^Operator details/);
  await findLabel(page, 'GSTIN').fill('01ABCDE');
  await pressButton(page, 'Save');
  await captureWithText(page, /GSTIN isn't valid/, '17-operator');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await pressButton(page, /^Refund policy/);
  await findLabel(page, 'Fee (%), period 1').fill('30');
  await pressButton(page, 'Save');
  await captureWithText(page, /fee can't go down/, '18-refund-policy');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await pressButton(page, /^Deletion requests/);
  await captureWithText(page, 'Confirm deletion', '19-deletion-requests');
  await pressButton(page, 'Confirm deletion');
  await captureWithText(page, 'Yes, delete the account', '20-confirm-request');
  await pressButton(page, 'Yes, delete the account');
  await captureWithText(page, 'No requests waiting', '21-no-requests');
  await pressButton(page, 'Back');

  await pressButton(page, /^Staff members/);
  await pressButton(page, 'Add a staff member');
  await findLabel(page, 'Their email').fill('bilal.dar@example.com');
  await captureScreen(page, 'account/22-grant-staff');
  await pressButton(page, 'Give staff access');
  await expect(findButton(page, /bilal.dar@/)).toBeVisible();
  await captureScreen(page, 'account/23-staff-members');
  await pressButton(page, /bilal.dar@/);
  await captureWithText(page, 'Remove from staff', '24-staff-member');
  await pressButton(page, 'Remove from staff');
  await captureWithText(page, 'Yes, remove', '25-revoke-staff');
});
