import type { Page } from '@playwright/test';
import { findLabel, findText, openTab, pressButton, signIn } from './actions';
import { STAFF_EMAIL } from './scenario';

export async function sendChatText(page: Page, text: string) {
  await findLabel(page, 'Write a message').fill(text);
  await pressButton(page, 'Send');
}

export function openSupportChat(page: Page) {
  return pressButton(page, /^Chat with support/);
}

export async function openStaffInbox(page: Page) {
  await signIn(page, STAFF_EMAIL);
  await openTab(page, 'Inbox');
}

export async function openPackageReviews(
  page: Page,
  packageTitle = 'Dal Lake Romance',
) {
  await openTab(page, 'Explore');
  await findText(page, packageTitle).click();
  await pressButton(page, 'See all: Reviews');
}

export async function openModeration(page: Page) {
  await openTab(page, 'More');
  await pressButton(page, /Moderation/);
}
