import type { Page } from '@playwright/test';
import { findLabel, findText, openTab, pressButton } from './actions';

export async function openStaffBooking(
  page: Page,
  partyLabel: string | RegExp,
) {
  await openTab(page, 'Bookings');
  await findText(page, partyLabel).click();
}

export async function fillWalkInParty(page: Page) {
  await findLabel(page, 'Lead traveller').fill('Imran Wani');
  await findLabel(page, 'Mobile number').fill('098765 43219');
  await findLabel(page, 'Traveller 2').fill('Asma Wani');
}

export async function recordCashPayment(page: Page, amountText: string) {
  await pressButton(page, 'Record payment');
  await page.getByRole('radio', { name: 'Cash' }).click();
  await findLabel(page, 'Amount received').fill(amountText);
  await pressButton(page, `Record ₹${amountText}`);
}
