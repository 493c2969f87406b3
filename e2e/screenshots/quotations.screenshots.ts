import type { Page } from '@playwright/test';
import {
  findButton,
  findLabel,
  findText,
  openTab,
  pressButton,
  readSharedText,
  signIn,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { STAFF_EMAIL } from '../support/scenario';
import { captureLargeText, captureScreen } from './capture';

const MAX_PAGE_BYTES = 250_000;

test.use({ demoData: true });

async function findPackage({ guest }, title: string) {
  const { items } = await guest.get(`/packages?q=${title}`);
  const { id } = items.find((item) => item.title === title);
  return guest.get(`/packages/${id}`);
}

async function createEnquiry(scenario) {
  const travelPackage = await findPackage(scenario, 'Winter in Kashmir');
  const trip = {
    packageId: travelPackage.id,
    startDate: travelPackage.availability.endDate,
    travellers: 2,
  };
  const enquiry = await scenario.guest.post('/enquiries', {
    ...trip,
    name: 'Neha Kapoor',
    phone: '98111 22335',
    message: 'Can we spend two nights in Gulmarg?',
  });
  return { travelPackage, trip, enquiry };
}

async function createQuotation(scenario) {
  const { travelPackage, trip, enquiry } = await createEnquiry(scenario);
  const [deluxe, premium, luxury] = travelPackage.tiers;
  const input = {
    ...trip,
    note: 'Congratulations! Day 4 is your second day in Gulmarg.',
    options: [
      { tierId: deluxe.id },
      { tierId: premium.id },
      {
        tierId: luxury.id,
        addOns: [{ addOnId: travelPackage.addOns[0].id, quantity: 1 }],
        adjustments: [
          { description: 'Honeymoon offer', amountPaise: -1_000_00 },
        ],
      },
    ],
  };
  const quotation = await scenario.staff.post(
    `/staff/enquiries/${enquiry.id}/quotations`,
    input,
  );
  return { input, quotation };
}

async function capturePage(page: Page, name: string, expectedText: string) {
  await page.getByText(expectedText).first().scrollIntoViewIfNeeded();
  await captureScreen(page, `quotations/page-${name}`);
}

async function measureEagerBytes(page: Page) {
  await page.evaluate(() => document.fonts.ready);
  return page.evaluate(() => {
    const lazyUrls = [...document.querySelectorAll('img[loading=lazy]')].map(
      (image) => image.src,
    );
    return performance
      .getEntries()
      .filter(({ name }) => !lazyUrls.includes(name))
      .reduce((sum, entry) => sum + (entry.encodedBodySize ?? 0), 0);
  });
}

test("the customer's page", async ({ browser, page, scenario }) => {
  const { input, quotation } = await createQuotation(scenario);
  const path = `/staff/quotations/${quotation.id}`;
  await page.goto(quotation.url);
  expect(await measureEagerBytes(page)).toBeLessThan(MAX_PAGE_BYTES);
  await capturePage(page, '01-open', 'Made for');
  await page.getByText('Luxury ·').click();
  await capturePage(page, '02-price', 'Honeymoon offer');
  await capturePage(page, '03-days', "What's included");
  await page.getByText('Who is travelling?').click();
  await capturePage(page, '04-names', 'Read the terms');

  await scenario.staff.put(path, { ...input, travellers: 3 });
  await page.getByRole('button', { name: /Reserve/ }).click();
  await capturePage(page, '05-outdated', 'has changed');

  const hindiPage = await browser.newPage({ locale: 'hi-IN' });
  await hindiPage.goto(quotation.url);
  expect(await measureEagerBytes(hindiPage)).toBeLessThan(MAX_PAGE_BYTES);
  await capturePage(hindiPage, '06-hindi', 'के लिए तैयार');
  await hindiPage.close();

  await scenario.staff.post(`${path}/withdraw`);
  await page.goto(quotation.url);
  await capturePage(page, '07-withdrawn', 'was withdrawn');

  await scenario.staff.put(path, input);
  await page.goto(quotation.url);
  await page.getByRole('button', { name: /Reserve/ }).click();
  await page.getByRole('button', { name: 'Succeed' }).waitFor();
  await page.goto(quotation.url);
  await capturePage(page, '08-held', 'One step left');

  await scenario.advanceClock(8 * 24 * 60 * 60);
  await page.reload();
  await capturePage(page, '09-expired', 'has expired');
});

async function captureStep(
  page: Page,
  name: string,
  expectedText: string | RegExp,
) {
  await expect(findText(page, expectedText).first()).toBeVisible();
  await captureScreen(page, `quotations/staff-${name}`);
}

async function openEnquiry(page: Page, name: string) {
  await signIn(page, STAFF_EMAIL);
  await openTab(page, 'Inbox');
  await openTab(page, 'Enquiries');
  await findText(page, name).click();
}

test('the editor', async ({ page, scenario }) => {
  await createEnquiry(scenario);
  await openEnquiry(page, 'Neha Kapoor');
  await captureStep(page, '01-enquiry', 'Make a quote');
  await pressButton(page, 'Make a quote');
  await pressButton(page, /^Luxury/);
  await pressButton(page, 'Add a discount or a charge');
  await findLabel(page, 'Amount').fill('1000');
  await findLabel(page, 'What it is for').fill('Honeymoon offer');
  await captureStep(page, '02-discount', 'Change the price');
  await pressButton(page, 'Add');
  await captureStep(page, '03-option', '₹40,000');
  await pressButton(page, 'Done');
  await pressButton(page, /^Day by day/);
  await findLabel(page, 'Day 1 heading').fill('Straight to Gulmarg');
  await captureStep(page, '04-days', 'Undo');
  await pressButton(page, 'Done');
  await pressButton(page, /What's included/);
  await findLabel(page, 'Inclusion 1').fill('Candlelight dinner');
  await captureStep(page, '04-inclusions', 'In the price');
  await pressButton(page, 'Done');
  await captureStep(page, '05-overview', '₹40,000');
  await captureLargeText(page, 'quotations/staff-05-overview');
  await pressButton(page, /^Winter in Kashmir/);
  await captureStep(page, '06-trip', 'Start date');
  await pressButton(page, 'Done');
  await pressButton(page, /now, the rest/);
  await captureStep(page, '07-terms', 'Payment terms');
  await pressButton(page, 'Use these terms');
  await pressButton(page, /^Valid for/);
  await captureStep(page, '08-validity', 'How long is it valid?');
  await findText(page, 'Valid for 3 days').click();
  await pressButton(page, /^Copy an earlier quote/);
  await captureStep(page, '09-copy', /options/);
  await pressButton(page, 'Back');
  await pressButton(page, 'Preview');
  await captureStep(page, '10-preview', 'Made for Neha Kapoor');
  await readSharedText(page, 'Send another way');
  await findButton(page, 'Withdraw').scrollIntoViewIfNeeded();
  await captureStep(page, '11-sent', 'Revise');
  await pressButton(page, 'Send again');
  await captureStep(page, '12-send-again', 'Send the quote');
  await pressButton(page, 'Close');
  await pressButton(page, 'Book it for them');
  await page.getByRole('radio', { name: /^Premium/ }).click();
  await captureStep(page, '13-book', 'Book for Neha');
  await pressButton(page, 'Hold the seats');
  await captureStep(page, '14-held', 'Record payment');
});

test("the traveller's card", async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Trips');
  await expect(findText(page, 'Your quotations')).toBeVisible();
  await captureScreen(page, 'quotations/trips');
});
