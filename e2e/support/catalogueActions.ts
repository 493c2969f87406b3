import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { findLabel, openTab, pressButton, signIn } from './actions';
import { STAFF_EMAIL } from './scenario';

const ARTWORK_DIRECTORY = 'server/dev/seed/artwork';

export async function openCatalogue(page: Page) {
  await signIn(page, STAFF_EMAIL);
  await openTab(page, 'Catalogue');
}

/** Presses a button that opens the media picker, and picks files of the demo artwork. */
export async function pickArtwork(
  page: Page,
  buttonName: string,
  fileNames: string[],
) {
  const chooserOpened = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const chooser = await chooserOpened;
  await chooser.setFiles(
    fileNames.map((name) => join(ARTWORK_DIRECTORY, name)),
  );
}

export async function pickDate(page: Page, label: string, value: string) {
  await pressButton(page, new RegExp(`^${label}:`));
  await findLabel(page, `${label} picker`).fill(value);
  await findLabel(page, `${label} picker`).press('Enter');
}

export async function pickPackage(page: Page, title: string) {
  await pressButton(page, /^Package:/);
  await page.getByRole('radio', { name: title }).click();
}
