import type { Page } from '@playwright/test';
import {
  findLabel,
  findText,
  openTab,
  openTracker,
  pressButton,
  signIn,
} from '../support/actions';
import { test } from '../support/fixtures';
import { delayResponses, dropNextResponse } from '../support/network';
import { STAFF_EMAIL } from '../support/scenario';
import { openStaffBooking } from '../support/staffBookingActions';
import { fillCompany, registerOperator } from '../support/taxActions';
import { captureLargeText, captureScreen } from './capture';

async function captureAt(page: Page, name: string, text: string | RegExp) {
  await findText(page, text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, `tax/${name}`);
}

test.beforeEach(({ scenario }) => registerOperator(scenario.staff));

test("a traveller's billing details", async ({ page, scenario }) => {
  const booking = await scenario.createPaidBooking();
  await signIn(page);
  await openTracker(page);
  await captureAt(page, '01-tracker', 'Add GST details');
  await pressButton(page, /Add GST details/);
  await pressButton(page, 'Save details');
  await captureAt(page, '02-person', 'Choose a state.');
  await pressButton(page, /^State/);
  await captureAt(page, '03-states', 'Andhra Pradesh');
  await page.getByRole('radio', { name: 'Delhi' }).click();
  await fillCompany(page);
  await captureAt(page, '04-company', 'Registered in Maharashtra.');
  await captureLargeText(page, 'tax/04-company');
  await dropNextResponse(page, '**/billing');
  await pressButton(page, 'Save details');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'tax/05-lost-response');
  await pressButton(page, 'Save details');
  await captureAt(page, '06-saved', '27AAPFU0939F1ZV · Maharashtra');
  await scenario.moveBooking(booking, ['confirmed', 'on_trip', 'completed']);
  await captureAt(page, '07-invoiced', 'Tax invoice');
});

test('staff issue and replace an invoice', async ({ page, scenario }) => {
  const booking = await scenario.createBooking(
    await scenario.signIn(),
    await scenario.createDeparture(),
    {
      travellerNames: ['Aarav Sharma', 'Meera Sharma', 'Kabir', 'Zoya'],
    },
  );
  const path = `/staff/bookings/${booking.id}/payments`;
  const { payments } = await scenario.staff.post(path, {
    method: 'cash',
    amountPaise: 1_040_00,
  });
  await scenario.staff.patch(`/staff/payments/${payments[0].id}`, {
    amountPaise: 10_400_00,
    reason: 'A missing zero',
  });
  await signIn(page, STAFF_EMAIL);
  await openStaffBooking(page, 'Aarav Sharma + 3');
  await captureAt(page, '08-staff', 'Add GST details');
  await pressButton(page, /Issue the invoice now/);
  await captureAt(page, '09-issue', 'Issue the invoice now?');
  await delayResponses(page, '**/invoice', 1000);
  await pressButton(page, 'Issue the invoice');
  await findText(page, 'Invoice issued').waitFor();
  await pressButton(page, /Add GST details/);
  await fillCompany(page);
  await captureAt(page, '10-replace', /A credit note will reverse/);
  await pressButton(page, 'Replace the invoice');
  await captureAt(page, '11-replaced', 'Replaced');
  await captureLargeText(page, 'tax/11-replaced');
});

test('the register and the rate', async ({ page }) => {
  await signIn(page, STAFF_EMAIL);
  await openTab(page, 'Bookings');
  await pressButton(page, 'Export');
  await page.getByRole('radio', { name: 'GST register' }).click();
  await captureScreen(page, 'tax/12-export');
  await pressButton(page, 'Close');
  await openTab(page, 'More');
  await pressButton(page, /^Operator details/);
  await findLabel(page, 'Office address').fill('');
  await captureAt(page, '13-rate', 'GST rate');
});

test('account deletion', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Profile');
  await pressButton(page, /Delete account/);
  await captureAt(page, '14-deletion', 'GST documents stay');
});
