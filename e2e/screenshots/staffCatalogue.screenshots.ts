import type { Locator } from '@playwright/test';
import {
  findButton,
  findLabel,
  findText,
  openTab,
  pressButton,
} from '../support/actions';
import {
  openCatalogue,
  pickArtwork,
  pickDate,
} from '../support/catalogueActions';
import { expect, test } from '../support/fixtures';
import { getDateInDays } from '../support/scenario';
import { captureLargeText, captureScreen } from './capture';

async function captureWhenVisible(locator: Locator, name: string) {
  await expect(locator.first()).toBeVisible();
  await captureScreen(locator.page(), `staff-catalogue/${name}`);
  await captureLargeText(locator.page(), `staff-catalogue/${name}`);
}

test('an empty catalogue and its first package', async ({ page }) => {
  await openCatalogue(page);
  await captureWhenVisible(
    findText(page, 'No packages yet'),
    '01-packages-empty',
  );
  await openTab(page, 'Deals');
  await captureWhenVisible(
    findText(page, 'No deals running'),
    '02-deals-empty',
  );
  await openTab(page, 'Reels');
  await captureWhenVisible(findText(page, 'No reels yet'), '03-reels-empty');

  await openTab(page, 'Packages');
  await pressButton(page, 'New package');
  await findLabel(page, 'Title').fill('Gulmarg in Snow');
  await page.getByRole('checkbox', { name: 'Gulmarg' }).click();
  await pressButton(page, 'Continue');
  await captureWhenVisible(page.getByRole('alert'), '04-basics');
  await findLabel(page, 'Price per person').fill('14,499');
  await pressButton(page, 'Continue');
  await pickArtwork(page, 'Add photos', [
    'gulmarg-gondola.webp',
    'gulmarg-winter-cabin.webp',
  ]);
  await captureWhenVisible(findText(page, 'Photo 2'), '05-photos');
  await pressButton(page, 'Continue');
  await findLabel(page, 'Day 1 heading').fill('Up to Apharwat');
  await findLabel(page, 'Day 1 description').fill(
    'Both phases of the gondola, then kahwa at the cabin.',
  );
  await pressButton(page, 'Add a photo for day 1');
  await captureWhenVisible(findButton(page, 'Upload a photo'), '06-day-photo');
  await page.getByRole('radio', { name: 'Photo 1' }).click();
  await captureWhenVisible(findText(page, 'Change photo'), '07-itinerary');
  await pressButton(page, 'Continue');
  await findLabel(page, 'Inclusion 1').fill('Gondola tickets');
  await pressButton(page, 'Add inclusion');
  await captureWhenVisible(findLabel(page, 'Inclusion 2'), '08-inclusions');
  await pressButton(page, 'Continue');
  await captureWhenVisible(findText(page, 'Who can go'), '09-requirements');
  await pressButton(page, 'Continue');
  await captureWhenVisible(findButton(page, 'Publish package'), '10-review');
  await pressButton(page, 'Preview as a traveller');
  await captureWhenVisible(findButton(page, 'Close preview'), '11-preview');
  await pressButton(page, 'Close preview');
  await pressButton(page, 'Publish package');
  await captureWhenVisible(findButton(page, 'Add a departure'), '12-overview');
  await pressButton(page, 'Delete package');
  await captureWhenVisible(findButton(page, 'Not now'), '13-delete');
  await pressButton(page, 'Not now');

  await pressButton(page, /^Departures/);
  await captureWhenVisible(
    findText(page, 'No upcoming dates'),
    '14-departures-empty',
  );
  await pressButton(page, 'Add departures');
  await pickDate(page, 'Start date', getDateInDays(30));
  await findLabel(page, 'Seats').fill('12');
  await findLabel(page, 'Repeat weekly').check();
  await pickDate(page, 'Repeat until', getDateInDays(80));
  await captureWhenVisible(
    findText(page, /^8 departures/),
    '15-departure-weekly',
  );
  await pressButton(page, 'Open for booking');
  await captureWhenVisible(findButton(page, /^Manifest/), '16-departures');
  await page.getByRole('radio', { name: 'Past' }).click();
  await captureWhenVisible(
    findText(page, 'No past departures'),
    '17-past-departures-empty',
  );
  await pressButton(page, 'Back');
  await pressButton(page, /^Basics and price/);
  await captureWhenVisible(
    findButton(page, 'Save changes'),
    '18-section-editor',
  );
});

test.describe('with demo data', () => {
  test.use({ demoData: true });

  test('packages, deals, reels and destinations', async ({ page, context }) => {
    await openCatalogue(page);
    await findLabel(page, 'Search packages').fill('Kerala');
    await captureWhenVisible(
      findText(page, 'No packages match'),
      '19-no-match',
    );
    await openTab(page, 'Deals');
    await findButton(page, / left$/)
      .first()
      .click();
    await pressButton(page, 'End deal');
    await captureWhenVisible(findButton(page, 'Not now'), '20-end-deal');
    await pressButton(page, 'Not now');
    const packageTitle = await findButton(page, /^Package: (?!Loading)/)
      .getByText(/\w/)
      .innerText();
    await pressButton(page, 'Back');
    await pressButton(page, 'New deal');
    await pressButton(page, /^Package:/);
    await page.getByRole('radio', { name: packageTitle }).click();
    await findLabel(page, 'Discount, in percent').fill('10');
    await pressButton(page, 'Save deal');
    await findText(page, 'Overlaps').first().scrollIntoViewIfNeeded();
    await captureWhenVisible(page.getByRole('alert'), '21-deal-overlap');
    await pressButton(page, 'Back');
    await captureWhenVisible(findButton(page, 'Discard'), '22-discard');
    await pressButton(page, 'Discard');
    await page.getByRole('radio', { name: 'Ended' }).click();
    await captureWhenVisible(
      findText(page, 'No deal has ended yet'),
      '23-ended-deals-empty',
    );

    await openTab(page, 'Reels');
    await findText(page, /^Added /)
      .first()
      .click();
    await captureWhenVisible(
      findText(page, /^Travellers download/),
      '24-reel-size',
    );
    await pressButton(page, 'Remove reel');
    await captureWhenVisible(findButton(page, 'Not now'), '24-remove-reel');
    await pressButton(page, 'Not now');
    await pressButton(page, 'Back');
    await pressButton(page, 'New reel');
    await captureWhenVisible(findButton(page, 'Choose a video'), '25-reel-new');
    await pickArtwork(page, 'Choose a video', [
      '../../../test/media/videos/hevc-10bit.mov',
    ]);
    await captureWhenVisible(findText(page, /Many phones/), '25-reel-hdr');
    await page.route('**/staff/videos', () => {});
    await pickArtwork(page, 'Choose a video', ['night-camp-reel.mp4']);
    await captureWhenVisible(findText(page, /^Uploading/), '26-reel-uploading');
    await pressButton(page, 'Back');
    await pressButton(page, 'Discard');

    await openTab(page, 'Destinations');
    await findText(page, 'Gulmarg').click();
    await captureWhenVisible(findText(page, 'Highlights'), '27-destination');
    await context.setOffline(true);
    await captureWhenVisible(
      findText(page, /^You're offline/),
      '28-destination-offline',
    );
  });
});
