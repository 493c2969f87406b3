import type { Page } from '@playwright/test';
import {
  findButton,
  findLabel,
  findText,
  launchApp,
  openTab,
  openTracker,
  pressButton,
  signIn,
} from '../support/actions';
import {
  openModeration,
  openPackageReviews,
  openStaffInbox,
  openSupportChat,
  sendChatText,
} from '../support/communityActions';
import { expect, test } from '../support/fixtures';
import { goOffline } from '../support/network';
import { captureScreen } from './capture';

async function captureWithText(
  page: Page,
  text: string | RegExp,
  name: string,
) {
  await expect(findText(page, text).first()).toBeVisible();
  await captureScreen(page, `community/${name}`);
}

test.describe('with demo data', () => {
  test.use({ demoData: true });

  test("the traveller's reviews and chat", async ({ page, server }) => {
    await signIn(page);
    await openPackageReviews(page);
    await captureWithText(page, /^Helpful/, '01-reviews');
    await findButton(page, /^Options for/)
      .first()
      .click();
    await captureWithText(page, 'Report this review', '02-review-options');
    await pressButton(page, /Report this review/);
    await page.getByRole('radio', { name: 'Spam or advertising' }).click();
    await captureWithText(page, 'Send report', '03-report');
    await pressButton(page, 'Close');
    await findButton(page, /^Options for/)
      .first()
      .click();
    await pressButton(page, /Hide reviews by/);
    await captureWithText(page, 'Undo', '04-author-hidden');
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await openTab(page, 'Profile');
    await pressButton(page, /Hidden/);
    await captureWithText(page, 'Show', '05-hidden-authors');
    await pressButton(page, 'Back');

    await openTracker(page);
    await pressButton(page, 'Chat');
    await captureWithText(page, 'Thank you!', '07-chat');
    await server.stopProcess();
    await sendChatText(page, 'Could we add a night in Gulmarg?');
    await captureWithText(page, 'Send again', '08-chat-unsent');
    await pressButton(page, 'Delete unsent message');
    await findLabel(page, 'Write a message').fill(
      'One more thing: is there a heater on the houseboat?',
    );
    await goOffline(page, server);
    await captureWithText(page, 'We reply shortly', '09-chat-offline');
  });

  test("staff's inbox and moderation", async ({ page }) => {
    await openStaffInbox(page);
    await captureWithText(page, 'Needs a reply', '10-inbox');
    await findText(page, 'Harpreet Kaur').click();
    await captureWithText(page, 'Mark as answered', '11-staff-chat');
    await pressButton(page, 'Back');
    await openModeration(page);
    await captureWithText(page, 'Keep', '12-moderation');
    await findButton(page, 'Reply').first().click();
    await captureWithText(page, 'Post reply', '13-reply');
    await pressButton(page, 'Close');
    await findButton(page, 'Hide').first().click();
    await captureWithText(page, 'Hide review', '14-hide-review');
  });
});

test('a first chat and a first review', async ({ page, scenario }) => {
  const booking = await scenario.createPaidBooking();
  await scenario.moveBooking(booking, ['confirmed', 'on_trip', 'completed']);
  await signIn(page);
  await page.goto(`/packages/${booking.packageId}/reviews`);
  await captureWithText(page, 'No reviews yet', '06-reviews-empty');
  await launchApp(page);
  await openSupportChat(page);
  await captureWithText(page, 'How can we help?', '15-chat-empty');
  await pressButton(page, 'Back');
  await openTracker(page);
  await captureWithText(page, 'Write review', '16-review-prompt');
  await pressButton(page, 'Write review');
  await pressButton(page, 'Post review');
  await captureWithText(page, 'Choose 1 to 5 stars.', '17-editor-invalid');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await findLabel(page, 'Your review').fill(
    'The houseboat was warm and quiet.',
  );
  await captureWithText(page, 'Very good', '18-editor');
  await pressButton(page, 'Post review');
  await captureWithText(page, 'Verified traveller', '19-own-review');
});

test("a new operator's inbox and moderation", async ({ page }) => {
  await openStaffInbox(page);
  await captureWithText(page, 'No chats yet', '20-inbox-empty');
  await openModeration(page);
  await captureWithText(page, 'No reviews yet', '21-moderation-empty');
});
