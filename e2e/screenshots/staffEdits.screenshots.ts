import {
  findLabel,
  findText,
  openTab,
  openTracker,
  pressButton,
  signIn,
} from '../support/actions';
import {
  openCatalogue,
  pickArtwork,
  pickDate,
} from '../support/catalogueActions';
import { expect, test } from '../support/fixtures';
import { dropNextResponse } from '../support/network';
import { getDateInDays } from '../support/scenario';
import { captureLargeText, captureScreen } from './capture';

test('a conflict and a lost response', async ({ page, server, scenario }) => {
  const { id } = await scenario.createPackage();
  await openCatalogue(page);
  await findText(page, 'Dal Lake Romance').click();
  await pressButton(page, /^Basics and price/);
  await findLabel(page, 'Title').fill('Dal Lake in Spring');
  await findLabel(page, 'Price per person').fill('19,000');
  await scenario.staff.patch(`/staff/packages/${id}`, {
    title: 'Houseboat Honeymoon',
    pricePerPersonPaise: 15_000_00,
  });
  await pressButton(page, 'Save changes');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'edit-conflict');
  await captureLargeText(page, 'edit-conflict');
  await pressButton(page, 'Save changes');

  await pressButton(page, 'Add a departure');
  await pickDate(page, 'Start date', getDateInDays(30));
  await findLabel(page, 'Seats').fill('12');
  await dropNextResponse(page, `${server.url}/staff/departures`);
  await pressButton(page, 'Open for booking');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'create-unanswered');
});

test('warnings in the editors', async ({ page, server, scenario }) => {
  await scenario.createPackage({ active: false });
  await openCatalogue(page);
  await findText(page, 'Dal Lake Romance').click();

  await pressButton(page, 'Add a departure');
  await pickDate(page, 'Start date', getDateInDays(30));
  await findLabel(page, 'Repeat weekly').check();
  await pickDate(page, 'Repeat until', getDateInDays(540));
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(page, 'departure-editor-warnings');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await pressButton(page, /^Photos/);
  await dropNextResponse(page, `${server.url}/staff/pictures`);
  await pickArtwork(page, 'Add photos', ['gulmarg-gondola.webp']);
  await expect(page.getByRole('alert')).toContainText('gulmarg-gondola.webp');
  await captureScreen(page, 'package-photos-failed');
  await pressButton(page, 'Back');

  await pressButton(page, /^Flash deal/);
  await findLabel(page, 'Discount, in percent').fill('10');
  await captureScreen(page, 'deal-editor-off-sale');
  await pressButton(page, 'Save deal');
  await expect(findText(page, /^Deal saved/)).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Deals');
  await expect(findText(page, 'Package off sale')).toBeVisible();
  await captureScreen(page, 'deals-off-sale');
});

test('artwork and a kept cover for staff', async ({ page }) => {
  await openCatalogue(page);
  await openTab(page, 'Destinations');
  await expect(findText(page, 'Gulmarg')).toBeVisible();
  await captureScreen(page, 'artwork-destinations');
  await findText(page, 'Gulmarg').click();
  await expect(findLabel(page, 'Highlight 1')).toBeVisible();
  await captureScreen(page, 'artwork-destination-editor');
  await pressButton(page, 'Back');

  await openTab(page, 'Reels');
  await pressButton(page, 'Upload a reel');
  await pickArtwork(page, 'Choose a video', ['gulmarg-gondola-reel.mp4']);
  await pickArtwork(page, 'Change cover', ['night-camp-portrait.webp']);
  await expect(findText(page, 'Use first frame')).toBeVisible();
  await captureScreen(page, 'reel-editor-own-cover');
});

test("a traveller's artwork, two messages and posted review", async ({
  page,
  server,
  scenario,
}) => {
  const booking = await scenario.createPaidBooking();
  await scenario.staff.patch(`/staff/bookings/${booking.id}/voucher-override`, {
    note: 'Your room faces the lake.',
  });
  await scenario.staff.patch(
    `/staff/departures/${booking.departureId}/voucher`,
    {
      note: 'Road blocked: be at the gate by 5 am',
    },
  );
  await signIn(page);
  await openTab(page, 'Explore');
  await findText(page, 'Dal Lake Romance').click();
  await expect(findText(page, 'Book')).toBeVisible();
  await captureScreen(page, 'artwork-package');
  await pressButton(page, 'Back');

  await openTracker(page);
  await pressButton(page, /^Trip pass/);
  await findText(page, 'Your room faces the lake.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'trip-pass-two-messages');
  await pressButton(page, 'Back');

  await scenario.moveBooking(booking, ['confirmed', 'on_trip', 'completed']);
  await pressButton(page, 'Write review');
  await page.getByRole('radio', { name: '5 stars' }).click();
  await findLabel(page, 'Your review').fill(
    'The houseboat was warm and quiet.',
  );
  await dropNextResponse(page, `${server.url}/bookings/*/review`);
  await pressButton(page, 'Post review');
  await expect(findText(page, 'Your review is posted')).toBeVisible();
  await captureScreen(page, 'review-posted');
});
