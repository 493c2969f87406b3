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

const COMPLETION_STATUSES = ['confirmed', 'on_trip', 'completed'];

test.beforeEach(({ scenario }) => registerOperator(scenario.staff));

test('a company downloads its invoice after the trip', async ({
  page,
  scenario,
}) => {
  const booking = await scenario.createPaidBooking();
  await signIn(page);
  await openTracker(page);
  await pressButton(page, /Add GST details/);
  await fillCompany(page);
  await pressButton(page, 'Save details');
  await expect(findText(page, 'Billing details saved')).toBeVisible();
  await scenario.moveBooking(booking, COMPLETION_STATUSES);
  const download = page.waitForEvent('download');

  await pressButton(page, /^Tax invoice/);

  expect((await download).suggestedFilename()).toMatch(
    /^INV-\d\d-\d\d-0001\.pdf$/,
  );
});

test("a manager exports this month's register", async ({ page, scenario }) => {
  await scenario.moveBooking(
    await scenario.createPaidBooking(),
    COMPLETION_STATUSES,
  );
  await signIn(page, STAFF_EMAIL);
  await openTab(page, 'Bookings');
  await pressButton(page, 'Export');
  await page.getByRole('radio', { name: 'GST register' }).click();
  const download = page.waitForEvent('download');

  await pressButton(page, 'Export CSV');

  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    '"998555",5,24760,619,619,0,25998,5200,',
  );
});
