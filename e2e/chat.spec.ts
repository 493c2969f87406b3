import type { Page } from '@playwright/test';
import {
  findButton,
  findLabel,
  findText,
  openTracker,
  pressButton,
  signIn,
} from './support/actions';
import {
  openStaffInbox,
  openSupportChat,
  sendChatText,
} from './support/communityActions';
import { expect, test } from './support/fixtures';

/** The labels of the bubbles from top to bottom, without their time and status. */
async function readTranscript(page: Page) {
  const labels = await findLabel(
    page,
    /^(You|Support|Traveller): /,
  ).evaluateAll((bubbles) => bubbles.map((bubble) => bubble.ariaLabel));
  return labels.map((label) => label.replace(/ \(.*\)$/, '')).reverse();
}

test('a traveller and staff chat across a server restart with nothing lost or duplicated', async ({
  page,
  server,
  openSecondPhone,
}) => {
  await signIn(page);
  await openSupportChat(page);
  await sendChatText(page, 'Is the gondola open?');
  const staffPage = await openSecondPhone();
  await openStaffInbox(staffPage);
  await findText(staffPage, 'Is the gondola open?').click();
  await sendChatText(staffPage, 'Let me check.');
  await expect(findLabel(page, /^Support: Let me check/)).toBeVisible();

  await server.stopProcess();
  await sendChatText(page, 'We are four.');
  await sendChatText(page, 'Two are children.');
  await server.startProcess();
  await expect(findLabel(page, /^You: Two are children.*Read/)).toBeVisible();
  await sendChatText(staffPage, 'It opens at 10.');

  await expect
    .poll(() => readTranscript(page))
    .toEqual([
      'You: Is the gondola open?',
      'Support: Let me check.',
      'You: We are four.',
      'You: Two are children.',
      'Support: It opens at 10.',
    ]);
  await expect
    .poll(() => readTranscript(staffPage))
    .toEqual([
      'Traveller: Is the gondola open?',
      'You: Let me check.',
      'Traveller: We are four.',
      'Traveller: Two are children.',
      'You: It opens at 10.',
    ]);
});

test('"Chat" on a booking attaches it to the message', async ({
  page,
  scenario,
}) => {
  const { code, userId } = await scenario.createPaidBooking();
  await signIn(page);
  await openTracker(page);
  await pressButton(page, 'Chat');

  await sendChatText(page, 'Can we arrive early?');

  await expect(findLabel(page, /^You: .*Sent/)).toBeVisible();
  const { items } = await scenario.staff.get(`/staff/chats/${userId}/messages`);
  expect(items).toMatchObject([{ booking: { code } }]);
});

test('a reply shows a badge on Home until it is read', async ({
  page,
  openSecondPhone,
}) => {
  const staffPage = await openSecondPhone();
  await openStaffInbox(staffPage);
  await signIn(page);
  await openSupportChat(page);
  await sendChatText(page, 'Hello');
  await pressButton(page, 'Back');
  await findText(staffPage, 'Hello').click();
  await sendChatText(staffPage, 'Welcome!');

  await pressButton(page, 'Chat with support, 1 new');
  await expect(findLabel(page, /^Support: Welcome/)).toBeVisible();
  await pressButton(page, 'Back');

  await expect(findButton(page, 'Chat with support')).toBeVisible();
});
