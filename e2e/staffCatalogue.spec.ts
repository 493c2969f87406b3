import type { Page } from '@playwright/test';
import {
  fillBookingForm,
  findButton,
  findLabel,
  findText,
  openTab,
  payAtCheckout,
  pressButton,
  signIn,
} from './support/actions';
import {
  openCatalogue,
  pickArtwork,
  pickDate,
  pickPackage,
} from './support/catalogueActions';
import { expect, test } from './support/fixtures';
import { getDateInDays } from './support/scenario';

async function publishPackage(page: Page) {
  await pressButton(page, 'Add your first package');
  await findLabel(page, 'Title').fill('Gulmarg in Snow');
  await findLabel(page, 'Price per person').fill('10,000');
  await page.getByRole('checkbox', { name: 'Gulmarg' }).click();
  await pressButton(page, 'Continue');
  await pickArtwork(page, 'Add photos', ['gulmarg-gondola.webp']);
  await expect(findText(page, 'Cover')).toBeVisible();
  await pressButton(page, 'Continue');
  await findLabel(page, 'Day 1 description').fill('Ride the gondola.');
  await pressButton(page, 'Continue');
  await findLabel(page, 'Inclusion 1').fill('Gondola tickets');
  await pressButton(page, 'Continue');
  await findLabel(page, 'Checklist item 1').fill('Snow boots');
  await pressButton(page, 'Continue');
  await findLabel(page, 'Featured').check();
  await pressButton(page, 'Publish package');
}

async function addDeparture(page: Page) {
  await pressButton(page, 'Add a departure');
  await pickDate(page, 'Start date', getDateInDays(60));
  await findLabel(page, 'Seats').fill('12');
  await pressButton(page, 'Open for booking');
}

async function addDeal(page: Page) {
  await pressButton(page, /^Flash deal/);
  await findLabel(page, 'Discount, in percent').fill('10');
  await pressButton(page, 'Save deal');
}

async function publishReel(page: Page) {
  await openTab(page, 'Reels');
  await pressButton(page, 'Upload a reel');
  await pickArtwork(page, 'Choose a video', ['gulmarg-gondola-reel.mp4']);
  await expect(findButton(page, 'Replace video')).toBeEnabled();
  await findLabel(page, 'Caption').fill('Above the pines');
  await pickPackage(page, 'Gulmarg in Snow');
  await pressButton(page, 'Publish reel');
  await expect(findButton(page, /Above the pines/)).toBeVisible();
}

test('from an empty catalogue, staff publish a package with an image, departure, deal and reel that a traveller books', async ({
  page,
  openSecondPhone,
}) => {
  test.slow();
  await openCatalogue(page);
  await publishPackage(page);
  await addDeparture(page);
  await addDeal(page);
  await expect(findButton(page, /^Flash deal 10% off/)).toBeVisible();
  await pressButton(page, 'Back');
  await publishReel(page);

  const travellerPage = await openSecondPhone();
  await signIn(travellerPage);
  await pressButton(travellerPage, /^Watch reels/);
  await pressButton(travellerPage, 'View Gulmarg in Snow');
  await pressButton(travellerPage, 'Book');
  await fillBookingForm(travellerPage);
  await payAtCheckout(travellerPage, 'Pay advance ₹3,600');

  await openTab(page, 'Bookings');
  await expect(findText(page, '₹3,600 of ₹18,000')).toBeVisible();
});

test('weekly repetition skips a date that already has a departure', async ({
  page,
  scenario,
}) => {
  await scenario.createDeparture({ startDate: getDateInDays(37) });
  await openCatalogue(page);
  await findText(page, 'Dal Lake Romance').click();
  await pressButton(page, /^Departures/);
  await pressButton(page, 'Add departures');
  await pickDate(page, 'Start date', getDateInDays(30));
  await findLabel(page, 'Seats').fill('12');
  await findLabel(page, 'Repeat weekly').check();
  await pickDate(page, 'Repeat until', getDateInDays(44));

  await pressButton(page, 'Open for booking');

  await expect(findText(page, '0 of 12 seats')).toHaveCount(2);
});

test('an overlapping deal is rejected with the details of the other deal', async ({
  page,
  scenario,
}) => {
  const { id: packageId } = await scenario.createPackage();
  await scenario.staff.post('/staff/deals', {
    packageId,
    discountPct: 20,
    startsAt: `${getDateInDays(1)}T03:30:00Z`,
    endsAt: `${getDateInDays(5)}T03:30:00Z`,
  });
  await openCatalogue(page);
  await openTab(page, 'Deals');
  await pressButton(page, 'New deal');
  await pickPackage(page, 'Dal Lake Romance');
  await findLabel(page, 'Discount, in percent').fill('10');

  await pressButton(page, 'Save deal');

  await expect(page.getByRole('alert')).toContainText(
    'Dal Lake Romance is already 20% off from',
  );
});

test('a duplicate opens off sale', async ({ page, scenario }) => {
  await scenario.createPackage();
  await openCatalogue(page);
  await findText(page, 'Dal Lake Romance').click();

  await pressButton(page, 'Duplicate');

  await expect(findText(page, 'Dal Lake Romance (copy)')).toBeVisible();
  await expect(findLabel(page, 'On sale')).not.toBeChecked();
});

test("saving a section keeps a colleague's change to another", async ({
  page,
  scenario,
}) => {
  const packagePath = `/staff/packages/${(await scenario.createPackage()).id}`;
  await openCatalogue(page);
  await findText(page, 'Dal Lake Romance').click();
  await pressButton(page, /^What's included/);
  await findLabel(page, 'Exclusion 1').fill('Flights');
  await scenario.staff.put(packagePath, {
    ...(await scenario.staff.get(packagePath)),
    title: 'Dal Lake in Spring',
  });
  await expect(findText(page, 'Dal Lake in Spring')).toBeVisible();

  await pressButton(page, 'Save changes');

  await expect
    .poll(() => scenario.staff.get(packagePath))
    .toMatchObject({ title: 'Dal Lake in Spring', exclusions: ['Flights'] });
});

test('scrolling a list loads its later pages', async ({ page, scenario }) => {
  const { packageId } = await scenario.createDeparture({
    startDate: getDateInDays(350),
    seatsTotal: 99,
  });
  await scenario.staff.post('/staff/departures/weekly', {
    packageId,
    startDate: getDateInDays(10),
    untilDate: getDateInDays(340),
    seatsTotal: 12,
  });
  await openCatalogue(page);
  await findText(page, 'Dal Lake Romance').click();
  await pressButton(page, /^Departures/);
  await findText(page, '0 of 12 seats').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1_500);
    await expect(findText(page, '0 of 99 seats')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 30_000 });
});
