import { expect, type Page } from '@playwright/test';
import { TRAVELLER_EMAIL } from './scenario';

// Screens below the current one stay in the page, so these locators skip hidden ones.

export function findText(page: Page, text: string | RegExp) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export function findLabel(page: Page, label: string | RegExp) {
  return page
    .getByLabel(label, { exact: true })
    .and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export function findButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return findButton(page, name).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function launchApp(page: Page) {
  return page.goto('/');
}

export async function browseAsGuest(page: Page) {
  await launchApp(page);
  await pressButton(page, 'Browse first');
}

export async function submitSignIn(page: Page, email = TRAVELLER_EMAIL) {
  await findLabel(page, 'Any email, as a new user').fill(email);
  await pressButton(page, 'Sign in with this email');
}

export async function signIn(page: Page, email = TRAVELLER_EMAIL) {
  await launchApp(page);
  await submitSignIn(page, email);
  await expect(page.getByRole('tablist')).toBeVisible();
  await page.waitForFunction(
    () => JSON.parse(localStorage.getItem('pamposh.session') ?? '{}').token,
  );
}

export async function openBookingForm(
  page: Page,
  packageTitle = 'Dal Lake Romance',
) {
  await openTab(page, 'Explore');
  await findText(page, packageTitle).click();
  await pressButton(page, 'Book');
}

/** Goes from the booking form's first step to its last, for two travellers. */
export async function fillBookingForm(page: Page) {
  await pressButton(page, 'Continue');
  await findLabel(page, 'Mobile number').fill('98765 43210');
  await findLabel(page, 'Traveller 2').fill('Meera Sharma');
  await pressButton(page, 'Continue');
}

export async function openTracker(
  page: Page,
  packageTitle = 'Dal Lake Romance',
) {
  await openTab(page, 'Trips');
  await findText(page, packageTitle).click();
}

/** Presses a button that opens the fake gateway's page, and chooses the result there. */
export async function payAtCheckout(
  page: Page,
  buttonName: string | RegExp,
  result: 'Succeed' | 'Fail' = 'Succeed',
) {
  const checkoutOpened = page.waitForEvent('popup');
  await pressButton(page, buttonName);
  const checkoutPage = await checkoutOpened;
  const resultReceived = checkoutPage.waitForResponse('**/result');
  await pressButton(checkoutPage, result);
  await resultReceived;
  await page.bringToFront();
}

/** Presses a button that opens the share sheet, and returns the shared text. */
export async function readSharedText(page: Page, buttonName: string | RegExp) {
  const sharedText = page.waitForEvent('dialog').then(async (dialog) => {
    await dialog.dismiss();
    return dialog.defaultValue();
  });
  await pressButton(page, buttonName);
  return sharedText;
}
