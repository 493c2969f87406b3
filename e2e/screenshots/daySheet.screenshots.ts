import type { Page } from '@playwright/test';
import {
  findLabel,
  findText,
  openTab,
  pressButton,
  signIn,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createPeakDay, enterCosts, setUpPartySales } from '../support/peakDay';
import { STAFF_EMAIL } from '../support/scenario';
import { captureLargeText, captureScreen } from './capture';
import { captureStaffStates } from './captureStaffStates';

async function captureWithText(
  page: Page,
  text: string | RegExp,
  name: string,
) {
  await findText(page, text).first().scrollIntoViewIfNeeded();
  await captureScreen(page, `day-sheet/${name}`);
}

function selectFilter(page: Page, name: RegExp) {
  return page.getByRole('radio', { name }).click();
}

async function openMargins(page: Page) {
  await openTab(page, 'More');
  await pressButton(page, /^Margins/);
}

test('a peak day of 30 parties', async ({ page, scenario }) => {
  await createPeakDay(scenario);
  await signIn(page, STAFF_EMAIL);
  await captureWithText(page, 'Needs you', '01-today');
  await captureLargeText(page, 'day-sheet/01-today');
  await pressButton(page, /^Arriving: /);
  await captureWithText(page, 'All 30', '02-arriving');
  await captureLargeText(page, 'day-sheet/02-arriving');
  await selectFilter(page, /^Needs you/);
  await captureWithText(page, 'No driver', '03-needs-you');
  await selectFilter(page, /^On trip/);
  await captureWithText(page, /^Day \d of 4/, '04-on-trip');
  await selectFilter(page, /^Leaving/);
  await captureWithText(page, /^Checks out of/, '05-leaving');
  await findText(page, /^Checks out of/)
    .first()
    .click();
  await captureWithText(page, 'WhatsApp', '06-hotel');
  await pressButton(page, 'Close');
  await pressButton(page, 'Choose another day');
  await captureWithText(page, 'Choose a day', '07-choose-day');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, /^Stays to confirm/);
  await captureWithText(page, 'The next 14 days', '08-stays-to-confirm');
  await pressButton(page, 'Back');

  await captureWithText(page, 'We owe suppliers', '09-money');
  await pressButton(page, 'Margins: Money');
  await captureWithText(page, 'Sales without GST', '10-month');
  await captureLargeText(page, 'day-sheet/10-month');
  await pressButton(page, /^What we owe/);
  await captureWithText(page, /for all trips$/, '11-balances');
  await pressButton(page, /Chinar Court/);
  await captureWithText(page, /in all$/, '12-unpaid');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await findText(page, '12% of sales').first().click();
  await expect(findLabel(page, 'Margin: ₹3,014.29')).toBeVisible();
  await captureWithText(page, 'Only managers see this.', '13-booking');
});

test('a day and a month without trips', async ({ page, scenario }) => {
  await scenario.createPaidBooking();
  await signIn(page, STAFF_EMAIL);
  await captureWithText(page, 'Nobody is travelling today', '14-quiet-today');
  await pressButton(page, /^Day sheet/);
  await captureWithText(page, 'No trips on this day', '15-empty-day');
  await pressButton(page, 'Back');
  await openMargins(page);
  await captureWithText(page, 'No bookings in this month', '16-empty-month');
});

test('the states of the day sheet and the margins', async ({
  page,
  server,
  scenario,
}) => {
  const sellParty = await setUpPartySales(scenario);
  await enterCosts(scenario, (await sellParty(0)).reservations);
  await captureStaffStates(page, server, [
    {
      name: 'day-sheet',
      requestPath: /^\/staff\/day-sheet/,
      async openScreen() {
        await openTab(page, 'More');
        await pressButton(page, /^Day sheet/);
      },
      loadedText: 'Rohit Verma + 1',
    },
    {
      name: 'margins',
      requestPath: /^\/staff\/margins/,
      openScreen: () => openMargins(page),
      loadedText: 'Sales without GST',
    },
  ]);
});

test.describe('with the demo data', () => {
  test.use({ demoData: true });

  test("the demo's day", async ({ page }) => {
    await signIn(page, STAFF_EMAIL);
    await captureWithText(page, 'Needs you', '17-demo-today');
    await pressButton(page, /^Arriving: /);
    await captureWithText(page, /to collect$/, '18-demo-day');
  });
});
