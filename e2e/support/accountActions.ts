import type { Page } from '@playwright/test';
import { openTab, pressButton } from './actions';

export async function openProfileRow(page: Page, title: string) {
  await openTab(page, 'Profile');
  await pressButton(page, new RegExp(`^${title}`));
}

export async function signOut(page: Page) {
  await openProfileRow(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
  await page.getByRole('button', { name: 'Browse first' }).waitFor();
}

/** Waits until the app has persisted `text` in the entry of `sliceName`. */
export function waitUntilStored(page: Page, sliceName: string, text: string) {
  return page.waitForFunction(
    ([key, expectedText]) => localStorage.getItem(key)?.includes(expectedText),
    [`pamposh.${sliceName}`, text],
  );
}

export function submitWebDeletionRequest(
  server: { url: string },
  email: string,
) {
  return fetch(`${server.url}/delete-account`, {
    method: 'POST',
    body: new URLSearchParams({ email }),
  });
}
