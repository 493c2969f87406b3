import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';

const VIEWPORT_WIDTHS = [320, 390, 1280];
const LONG_NAME =
  'Zabarwan Himalayan Houseboats, Treks and Pilgrimages Private Limited';

/** Saves the whole page at each width, light and dark, and asserts that it fits the width. */
async function captureWebPage(page: Page, url: string, name: string) {
  await page.goto(url);
  for (const width of VIEWPORT_WIDTHS) {
    await page.setViewportSize({ width, height: 844 });
    await page.evaluate(async () => {
      for (const image of document.images) image.loading = 'eager';
      await new Promise(requestAnimationFrame);
      await Promise.all([...document.images].map((image) => image.decode()));
      await document.fonts.ready;
    });
    expect(
      await page.evaluate(() => document.documentElement.scrollWidth),
    ).toBe(width);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.screenshot({
        path: `screenshots/website/${name}-${width}-${colorScheme}.png`,
        fullPage: true,
      });
    }
  }
}

test('a new operator', async ({ page, server }) => {
  await captureWebPage(page, server.url, '11-home-empty');
  await captureWebPage(page, `${server.url}/trips`, '12-trips-empty');
  await captureWebPage(page, `${server.url}/about`, '13-about-empty');
  await captureWebPage(page, `${server.url}/contact`, '14-contact-empty');
});

test('long names and a package without images', async ({
  page,
  server,
  scenario,
}) => {
  await scenario.staff.patch('/staff/operator', { name: LONG_NAME });
  const { shareUrl } = await scenario.createPackage({
    title: LONG_NAME,
    pricePerPersonPaise: 10_00_000_00,
  });
  await captureWebPage(page, server.url, '15-home-minimal');
  await captureWebPage(page, shareUrl, '16-package-minimal');
});

test.describe('with demo data', () => {
  test.use({ demoData: true });

  test('every page', async ({ page, server, scenario }) => {
    const deals = await scenario.guest.get('/packages?dealOnly=true');
    const winter = await scenario.guest.get('/packages?search=heated+rooms');
    const paths = {
      '01-home': '/',
      '02-trips': '/trips',
      '03-trips-destination': '/trips?destinationId=gulmarg',
      '04-trips-no-match': '/trips?search=submarine',
      '05-package': `/trips/${deals.items[0].id}`,
      '05-package-tiers': `/trips/${winter.items[0].id}`,
      '06-about': '/about',
      '07-contact': '/contact',
      '08-refund-policy': '/refund-policy',
      '09-shipping-policy': '/shipping-policy',
      '10-not-found': '/unknown',
    };
    for (const [name, path] of Object.entries(paths)) {
      await captureWebPage(page, server.url + path, name);
    }
  });
});
