import { openProfileRow } from './support/accountActions';
import {
  fillBookingForm,
  findButton,
  findLabel,
  findText,
  launchApp,
  openBookingForm,
  payAtCheckout,
  pressButton,
  signIn,
  submitSignIn,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function bookByUpi(page) {
  await openBookingForm(page);
  await fillBookingForm(page);
  await payAtCheckout(page, 'Pay advance ₹5,200');
  await expect(findLabel(page, /^Advance paid, done/)).toBeVisible();
}

async function relaunchAtRewards(page) {
  await launchApp(page);
  await openProfileRow(page, 'Rewards');
}

test('acceptance 5, UPI cashback: a ₹5,200 advance adds ₹104 to the wallet', async ({
  page,
  scenario,
}) => {
  await scenario.createDeparture();
  await signIn(page);

  await bookByUpi(page);

  await relaunchAtRewards(page);
  await expect(findLabel(page, 'Wallet balance: ₹104')).toBeVisible();
  await expect(findLabel(page, /^UPI cashback: \+₹104\./)).toBeVisible();
});

test('acceptance 6, referral reward: both wallets gain ₹500, and a second booking adds nothing', async ({
  page,
  scenario,
  openSecondPhone,
}) => {
  const departure = await scenario.createDeparture();
  const { user: referrer } = await scenario.signIn();
  const referrerPage = await openSecondPhone();
  await signIn(referrerPage);
  await openProfileRow(referrerPage, 'Rewards');
  await launchApp(page);
  await findLabel(page, 'Referral code (optional)').fill(referrer.referralCode);
  await submitSignIn(page, 'sana@example.com');

  await bookByUpi(page);
  await expect(findLabel(referrerPage, 'Wallet balance: ₹500')).toBeVisible();
  const friend = await scenario.signIn('sana@example.com');
  await scenario.payBooking(
    friend,
    await scenario.createBooking(friend, departure),
    'card',
  );

  await relaunchAtRewards(referrerPage);
  await expect(
    findLabel(referrerPage, /^Referral reward: \+₹500\./),
  ).toHaveCount(1);
  await relaunchAtRewards(page);
  await expect(findLabel(page, /^Referral reward: \+₹500\./)).toHaveCount(1);
  // The screens can still show saved balances, so the server has the last word.
  expect((await friend.get('/me')).walletPaise).toBe(604_00);
  expect((await scenario.signIn()).user.walletPaise).toBe(500_00);
});

test('acceptance 7, streak: the next day adds one, and a second tap is refused', async ({
  page,
  scenario,
}) => {
  const traveller = await scenario.signIn();
  await traveller.post('/me/check-ins');
  await scenario.advanceClock(24 * 3600);
  await signIn(page);
  await expect(findText(page, '1-day streak')).toBeVisible();

  await pressButton(page, 'Check in');
  await expect(findText(page, '2-day streak')).toBeVisible();
  await pressButton(page, 'Checked in');

  await expect(
    findText(page, "You've already checked in today. Come back tomorrow."),
  ).toBeVisible();
  await expect(findButton(page, /^2-day streak/)).toBeVisible();
});
