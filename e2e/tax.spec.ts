import { readFile } from 'node:fs/promises';
import {
  findText,
  openTab,
  openTracker,
  pressButton,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { STAFF_EMAIL } from './support/scenario';
import { fillCompany, registerOperator } from './support/taxActions';

test("a company's details reach its invoice and the manager's register", async ({
  page,
  scenario,
  openSecondPhone,
}) => {
  await registerOperator(scenario.staff);
  const booking = await scenario.createPaidBooking();
  await signIn(page);
  await openTracker(page);
  await pressButton(page, /Add GST details/);
  await fillCompany(page);
  await pressButton(page, 'Save details');
  await expect(findText(page, 'Billing details saved')).toBeVisible();

  await scenario.moveBooking(booking, ['confirmed', 'on_trip', 'completed']);

  const invoiceDownload = page.waitForEvent('download');
  await pressButton(page, /^Tax invoice/);
  expect((await invoiceDownload).suggestedFilename()).toMatch(
    /^INV-\d\d-\d\d-0001\.pdf$/,
  );

  const staffPage = await openSecondPhone();
  await signIn(staffPage, STAFF_EMAIL);
  await openTab(staffPage, 'Bookings');
  await pressButton(staffPage, 'Export');
  await staffPage.getByRole('radio', { name: 'GST register' }).click();
  const registerDownload = staffPage.waitForEvent('download');
  await pressButton(staffPage, 'Export CSV');
  expect(
    await readFile(await (await registerDownload).path(), 'utf8'),
  ).toContain('"27-Maharashtra","998555",5,24760,0,0,1238,25998,5200,');
});
