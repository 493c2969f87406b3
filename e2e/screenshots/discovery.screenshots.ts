import type { Page } from '@playwright/test';
import { waitUntilStored } from '../support/accountActions';
import {
  browseAsGuest,
  findButton,
  findLabel,
  findText,
  launchApp,
  openTab,
  pressButton,
  signIn,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { goOffline } from '../support/network';
import { getDateInDays } from '../support/scenario';
import { captureLargeText, captureScreen } from './capture';

async function captureWithText(
  page: Page,
  text: string | RegExp,
  name: string,
) {
  await expect(findText(page, text).first()).toBeVisible();
  await captureScreen(page, `discovery/${name}`);
}

async function captureSection(page: Page, title: string, name: string) {
  await findText(page, title).evaluate((heading) =>
    heading.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(page, `discovery/${name}`);
}

test.describe('with the demo catalogue', () => {
  test.use({ demoData: true });

  test('a search phrase', async ({ page, server }) => {
    await signIn(page);
    await openTab(page, 'Explore');
    const searchField = page.getByRole('searchbox');
    await searchField.fill('honeymoon under 20k in march 4-5 days');
    await captureWithText(page, '3 packages', 'search-phrase');
    await captureLargeText(page, 'discovery/search-phrase');
    await searchField.fill('gulmarg yatra');
    await captureWithText(page, /^Without “Yatra”/, 'search-no-match');

    await waitUntilStored(page, 'savedCatalogue', 'alternativeNames');
    await goOffline(page, server);
    await searchField.fill('gul marg under 15k');
    await captureWithText(page, '5 packages', 'search-offline');
    await searchField.fill('kahwa honeymoon');
    await captureWithText(
      page,
      /^Without a connection/,
      'search-offline-no-match',
    );
  });

  test('every discovery screen', async ({ page, context }) => {
    await signIn(page);
    await captureWithText(page, 'Honeymoon', '01-home');
    await captureSection(page, 'Places to see', '02-home-carousels');
    await captureSection(page, 'Kashmir in motion', '03-home-reels');

    await openTab(page, 'Explore');
    await pressButton(page, 'Save Dal Lake Romance to wishlist');
    await captureWithText(page, /\d+ packages/, '04-explore');
    await pressButton(page, /^Sort/);
    await captureWithText(page, 'Sort by', '05-sort');
    await pressButton(page, 'Close');
    await pressButton(page, 'Filters');
    await page.getByRole('radio', { name: '₹10–20k' }).click();
    await page.getByRole('radio', { name: '4–6 days' }).click();
    await captureWithText(page, /^Show \d+ packages/, '06-filters');
    await captureSection(page, 'Dates', '06-filters-dates');
    await pressButton(page, /^Show \d+ packages/);
    await captureWithText(page, '₹10,000–₹20,000', '07-explore-filtered');
    await page.getByRole('searchbox').fill('scuba');
    await captureWithText(page, 'No packages match', '08-explore-no-match');
    await pressButton(page, 'Clear filters');

    await findText(page, 'Dal Lake Romance').click();
    await captureWithText(page, 'Departures', '09-package');
    await pressButton(page, /^All dates/);
    await captureWithText(page, /^Until \w+ \d/, '10-package-dates');
    await pressButton(page, 'Close');
    await captureSection(page, "What's included", '11-package-itinerary');
    await captureSection(page, 'If you cancel', '12-package-terms');
    await pressButton(page, 'Back');

    await pressButton(page, 'Map');
    await captureWithText(page, 'Places to see', '13-map');
    await pressButton(page, 'Gulmarg pin');
    await captureWithText(page, 'Gulmarg Snow Escape', '14-map-destination');
    await pressButton(page, 'Back');
    await pressButton(page, 'Reels');
    await captureWithText(page, 'View', '15-reels');
    await pressButton(page, 'Back');

    await openTab(page, 'Budget');
    await captureWithText(page, /trips fit/, '16-budget');
    await pressButton(page, /^Days/);
    await captureWithText(page, '3 days', '17-budget-days');
    await pressButton(page, 'Close');
    await findLabel(page, 'Total for everyone').fill('500');
    await captureWithText(page, /^Enter a budget/, '18-budget-invalid');
    await findLabel(page, 'Total for everyone').fill('5000');
    await captureWithText(page, 'No trips fit yet', '19-budget-no-match');

    await openTab(page, 'Home');
    await pressButton(page, 'Wishlist');
    await captureWithText(page, 'Dal Lake Romance', '20-wishlist');
    await pressButton(page, 'Back');
    await findText(page, 'Gulmarg Snow Escape').first().click();
    await captureWithText(page, 'Departures', '21-package-deal');
    await context.setOffline(true);
    await captureWithText(page, 'Go online to book', '22-package-offline');
    await pressButton(page, 'Back');
    await captureWithText(page, /^Weather from/, '23-home-offline');
  });
});

test('trips that cannot be booked as they were shown', async ({
  page,
  scenario,
}) => {
  const createPackage = (title: string, pricePerPersonPaise: number) =>
    scenario.createPackage({ title, pricePerPersonPaise });
  await createPackage('Sacred Srinagar', 6_999_00);
  await scenario.createDeparture({
    packageId: (
      await scenario.createPackage({
        title: 'Gurez Valley Trek',
        pricePerPersonPaise: 7_499_00,
        featured: true,
      })
    ).id,
    seatsTotal: 1,
    startDate: getDateInDays(400),
  });
  const { id } = await createPackage('Dal Lake Romance', 9_499_00);
  for (const dayCount of [60, 400, 407])
    await scenario.createDeparture({
      packageId: id,
      startDate: getDateInDays(dayCount),
    });
  await signIn(page);
  await openTab(page, 'Explore');
  await captureSection(page, '1 seat left', '34-card-next-year');
  await captureLargeText(page, 'discovery/34-card-next-year');

  await openTab(page, 'Budget');
  await captureSection(
    page,
    'In budget, but not open to book',
    '35-budget-marks',
  );
  await findText(page, 'Dal Lake Romance').click();
  await captureSection(page, 'Departures', '36-package-party');

  await pressButton(page, 'Book');
  await scenario.staff.patch(`/staff/packages/${id}`, {
    pricePerPersonPaise: 9_999_00,
  });
  await captureWithText(page, /^The price has changed/, '37-price-changed');
});

test('an empty catalogue', async ({ page }) => {
  await signIn(page);
  await captureWithText(page, 'Trips are on their way', '24-home-empty');
  await pressButton(page, 'Wishlist');
  await captureWithText(page, 'Nothing saved yet', '25-wishlist-empty');
  await pressButton(page, 'Browse packages');
  await captureWithText(page, 'Trips are on their way', '26-explore-empty');
  await pressButton(page, 'Reels');
  await captureWithText(page, 'No reels yet', '27-reels-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Map');
  await pressButton(page, 'Dal Lake pin');
  await captureWithText(page, /^No trips visit/, '28-map-empty');
});

test('loading and failed screens, as a guest', async ({ page, server }) => {
  await page.route(`${server.url}/**`, () => {});
  await browseAsGuest(page);
  await captureWithText(page, 'Travel your way', '29-home-loading');
  await openTab(page, 'Explore');
  await captureWithText(page, 'Recommended', '30-explore-loading');

  await page.route(`${server.url}/**`, (route) => route.abort());
  await launchApp(page);
  await captureWithText(page, 'Try again', '31-home-failed');
  await pressButton(page, 'Wishlist');
  await expect(findButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'discovery/32-wishlist-guest');
  await pressButton(page, 'Back');
  await openTab(page, 'Explore');
  await captureWithText(page, "We couldn't load this", '33-explore-failed');
});
