import type { Page } from '@playwright/test';
import {
  findButton,
  findLabel,
  findText,
  openTab,
  pressButton,
} from '../support/actions';
import { openCatalogue } from '../support/catalogueActions';
import { expect, test } from '../support/fixtures';
import { captureLargeText, captureScreen } from './capture';
import { captureStaffStates } from './captureStaffStates';

function captureRateCardScreen(page: Page, name: string) {
  return captureScreen(page, `staff-rate-card/${name}`);
}

async function openPackageRow(page: Page, rowName: RegExp) {
  await openTab(page, 'Catalogue');
  await pressButton(page, /^Winter in Kashmir.*\sdays · /);
  await pressButton(page, rowName);
}

async function openHotels(page: Page) {
  await openTab(page, 'Catalogue');
  await openTab(page, 'Hotels');
}

test.describe('with the demo data', () => {
  test.use({ demoData: true });

  test('the prices of a package', async ({ page }) => {
    await openCatalogue(page);
    await pressButton(page, /^Winter in Kashmir.*\sdays · /);
    await findButton(page, /^Seasons/).scrollIntoViewIfNeeded();
    await captureRateCardScreen(page, '01-package');
    await pressButton(page, /^Tiers and prices/);
    await expect(findButton(page, /^Hotels Chinar Court/)).toBeVisible();
    await captureRateCardScreen(page, '02-prices');
    await findButton(page, 'Remove Deluxe').scrollIntoViewIfNeeded();
    await captureRateCardScreen(page, '03-preview');
    await pressButton(page, /^Larger parties/);
    await findLabel(page, 'Each pays').last().fill('12,000');
    await pressButton(page, 'Done');
    await captureRateCardScreen(page, '04-party-prices');
    await findLabel(page, 'Each pays').last().fill('10,500');
    await pressButton(page, 'Done');
    await pressButton(page, /^Hotels/);
    await captureRateCardScreen(page, '05-stays');
    await pressButton(page, /^Night 4/);
    await captureRateCardScreen(page, '06-hotel-picker');
    await pressButton(page, 'New hotel');
    await captureRateCardScreen(page, '07-new-hotel-sheet');
    await pressButton(page, 'Close');
    await findLabel(page, 'Adult, two sharing').fill('16,000');
    await pressButton(page, 'Save prices');
    await findButton(page, 'Sort tiers by price').scrollIntoViewIfNeeded();
    await captureRateCardScreen(page, '08-first-tier-not-cheapest');
  });

  test('any date, meals and a hotel in use', async ({ page }) => {
    await openCatalogue(page);
    await openPackageRow(page, /^Any date/);
    await expect(findLabel(page, 'Days of notice')).toBeVisible();
    await captureRateCardScreen(page, '09-any-date');
    await pressButton(page, 'Back');
    await pressButton(page, /^Meals and transport/);
    await expect(findText(page, 'All meals')).toBeVisible();
    await captureRateCardScreen(page, '10-meals');
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await openTab(page, 'Hotels');
    await pressButton(page, /^Lidder Lodge/);
    await pressButton(page, 'Delete hotel');
    await pressButton(page, 'Yes, delete hotel');
    await expect(findText(page, /uses this hotel/)).toBeVisible();
    await captureRateCardScreen(page, '11-hotel-in-use');
  });

  test('the states of prices, extras, seasons and hotels', ({ page, server }) =>
    captureStaffStates(page, server, [
      {
        name: 'hotels',
        requestPath: /^\/staff\/hotels/,
        openScreen: () => openHotels(page),
        loadedText: 'Nigeen Lotus',
      },
      {
        name: 'hotel',
        requestPath: /^\/staff\/hotels\//,
        async openScreen() {
          await openHotels(page);
          await pressButton(page, /^Nigeen Lotus/);
        },
        loadedText: 'Hotel name',
      },
      {
        name: 'seasons',
        requestPath: /^\/staff\/seasons/,
        openScreen: () => openPackageRow(page, /^Seasons/),
        loadedText: 'In this package',
      },
      {
        name: 'season',
        requestPath: /^\/staff\/seasons\//,
        async openScreen() {
          await openPackageRow(page, /^Seasons/);
          await pressButton(page, /^New Year/);
        },
        loadedText: '2 packages chosen',
      },
    ]));

  test('prices and extras in large text', async ({ page }) => {
    await openCatalogue(page);
    await openPackageRow(page, /^Extras/);
    await expect(findText(page, 'Extra 1')).toBeVisible();
    await captureRateCardScreen(page, '12-extras');
    await captureLargeText(page, 'staff-rate-card/12-extras');
    await pressButton(page, 'Back');
    await pressButton(page, /^Tiers and prices/);
    await expect(findButton(page, /^Hotels Chinar Court/)).toBeVisible();
    await captureLargeText(page, 'staff-rate-card/02-prices');
  });
});

test('a package with one price, and a new destination', async ({
  page,
  scenario,
}) => {
  await scenario.createPackage();
  await openCatalogue(page);
  await pressButton(page, /^Dal Lake Romance/);
  for (const [rowName, loadedText, name] of [
    [/^Tiers and prices/, 'What travellers will pay', '13-one-price'],
    [/^Extras/, 'No extras yet', '14-no-extras'],
    [/^Seasons/, 'No seasons yet', '15-no-seasons'],
  ]) {
    await pressButton(page, rowName);
    await expect(findText(page, loadedText)).toBeVisible();
    await captureRateCardScreen(page, name);
    await pressButton(page, 'Back');
  }
  await pressButton(page, 'Back');
  await openTab(page, 'Hotels');
  await expect(findText(page, 'No hotels yet')).toBeVisible();
  await captureRateCardScreen(page, '16-no-hotels');

  await openTab(page, 'Destinations');
  await pressButton(page, 'New destination');
  await findLabel(page, 'Name').fill('Katra');
  await findLabel(page, 'Highlight 1').fill('Vaishno Devi');
  await captureRateCardScreen(page, '17-new-destination');
  await findLabel(page, 'Latitude and longitude').fill('74.93, 32.99');
  await findLabel(page, 'Height, in metres').fill('875');
  await findLabel(page, 'When to go').fill('Good all year');
  await findLabel(page, 'Spelling 1').fill('Katara');
  await pressButton(page, 'Add destination');
  await captureRateCardScreen(page, '18-destination-outside-india');
  await findLabel(page, 'Latitude and longitude').fill('32.99, 74.93');
  await pressButton(page, 'Add destination');
  await findButton(page, /^Katra/).scrollIntoViewIfNeeded();
  await captureRateCardScreen(page, '19-destination-added');
});
