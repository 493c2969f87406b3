import type { Page } from '@playwright/test';
import {
  fillBookingForm,
  findLabel,
  findText,
  openBookingForm,
  openTracker,
  payAtCheckout,
  pressButton,
  readSharedText,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { createSplitHold, startSharePayment } from './support/splitActions';

async function payShare(
  friendPage: Page,
  sharedText: string,
  payerName: string,
) {
  await startSharePayment(
    friendPage,
    sharedText.slice(sharedText.indexOf('http')),
    payerName,
  );
  await pressButton(friendPage, 'Succeed');
  await expect(findText(friendPage, 'Your share is paid')).toBeVisible();
}

test('two friends pay their shares from their own browsers, and the lead pays the rest', async ({
  page,
  scenario,
  openSecondPhone,
}) => {
  await scenario.createDeparture();
  await signIn(page);
  await openBookingForm(page);
  await fillBookingForm(page);
  await page.getByRole('radio', { name: 'Split with friends' }).click();
  await pressButton(page, 'Split ₹5,200');
  await pressButton(page, 'More people paying');
  await findLabel(page, "Friend 1's mobile").fill('98765 43211');
  await findLabel(page, "Friend 2's mobile").fill('098765-43212');
  await pressButton(page, 'Create payment links');

  await payShare(
    await openSecondPhone(),
    await readSharedText(page, 'Send link to +91 98765 43211'),
    'Rohan',
  );
  await payShare(
    await openSecondPhone(),
    await readSharedText(page, 'Send link to +91 98765 43212'),
    'Sana',
  );
  await pressButton(page, 'Pay the remaining ₹1,734');
  await payAtCheckout(page, 'Pay ₹1,734');

  await expect(findLabel(page, /^Advance paid, done/)).toBeVisible();
  await expect(findLabel(page, 'Paid: ₹5,200')).toBeVisible();
});

test("a friend who is paying is not disturbed when the lead corrects another friend's number", async ({
  page,
  scenario,
  openSecondPhone,
}) => {
  const friendPage = await openSecondPhone();
  await startSharePayment(friendPage, await createSplitHold(scenario), 'Rohan');
  await signIn(page);
  await openTracker(page);
  await pressButton(page, 'View the split');
  await pressButton(page, /^Change/);
  await findLabel(page, "Friend 2's mobile").fill('98765 43212');
  await pressButton(page, 'Save the shares');
  await expect(findText(page, '+91 98765 43212')).toBeVisible();

  await pressButton(friendPage, 'Succeed');

  await expect(findText(friendPage, 'Your share is paid')).toBeVisible();
  await expect(findText(page, 'Paid')).toBeVisible();
});
