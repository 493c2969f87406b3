import type { Page } from '@playwright/test';
import {
  findButton,
  findLabel,
  findText,
  launchApp,
  openTab,
  openTracker,
  pressButton,
  signIn,
} from './support/actions';
import { openCatalogue, pickDate } from './support/catalogueActions';
import { expect, test } from './support/fixtures';
import { delayResponses, dropNextResponse } from './support/network';
import { getDateInDays, STAFF_EMAIL } from './support/scenario';

const RESPONSE_DELAY_MS = 1_500;

async function openPackage(page: Page) {
  await openCatalogue(page);
  await findText(page, 'Dal Lake Romance').click();
}

async function openVoucherEditor(page: Page) {
  await openPackage(page);
  await pressButton(page, /^Departures/);
  await pressButton(page, /manifest/i);
  await pressButton(page, /^Edit the trip pass/);
}

async function savePickupPoint(page: Page, location: string) {
  await findLabel(page, 'Pickup point').fill(location);
  await pressButton(page, 'Save trip pass');
}

async function createDepartureWithPickup(scenario) {
  const departure = await scenario.createDeparture();
  await scenario.staff.patch(`/staff/departures/${departure.id}/voucher`, {
    pickup: { time: '10:30', location: 'Srinagar airport' },
  });
  return departure;
}

test('on a slow connection, an itinerary, a price and Featured all survive each other', async ({
  page,
  server,
  scenario,
}) => {
  const { id } = await scenario.createPackage();
  await openPackage(page);
  await delayResponses(
    page,
    `${server.url}/staff/packages/**`,
    RESPONSE_DELAY_MS,
  );

  await pressButton(page, /^Itinerary/);
  await findLabel(page, 'Day 1 description').fill('A walk on the Boulevard.');
  await pressButton(page, 'Save changes');
  await pressButton(page, /^Basics and price/);
  await findLabel(page, 'Price per person').fill('19,000');
  await pressButton(page, 'Save changes');
  await findLabel(page, 'Featured').check();

  await expect(findLabel(page, 'Featured')).toBeEnabled();
  expect(await scenario.staff.get(`/staff/packages/${id}`)).toMatchObject({
    itinerary: [{ text: 'A walk on the Boulevard.' }],
    pricePerPersonPaise: 19_000_00,
    featured: true,
  });
});

test('a message saved on one phone keeps the pickup that another phone saved', async ({
  page,
  scenario,
  openSecondPhone,
}) => {
  const { id } = await createDepartureWithPickup(scenario);
  const colleaguePage = await openSecondPhone();
  await Promise.all([
    openVoucherEditor(page),
    openVoucherEditor(colleaguePage),
  ]);
  await findLabel(page, 'Message to travellers').fill('Bring boots.');
  await savePickupPoint(colleaguePage, 'Ghat 9');
  await expect(findText(colleaguePage, 'Trip pass saved')).toBeVisible();

  await pressButton(page, 'Save trip pass');

  await expect(findText(page, 'Trip pass saved')).toBeVisible();
  expect(
    await scenario.staff.get(`/staff/departures/${id}/voucher`),
  ).toMatchObject({
    pickup: { location: 'Ghat 9' },
    note: { text: 'Bring boots.' },
  });
});

test("a second phone's pickup is shown before it is replaced", async ({
  page,
  scenario,
  openSecondPhone,
}) => {
  const { id } = await createDepartureWithPickup(scenario);
  const colleaguePage = await openSecondPhone();
  await Promise.all([
    openVoucherEditor(page),
    openVoucherEditor(colleaguePage),
  ]);
  await expect(findLabel(page, 'Pickup point')).toBeVisible();
  await savePickupPoint(colleaguePage, 'Ghat 9');
  await expect(findText(colleaguePage, 'Trip pass saved')).toBeVisible();

  await savePickupPoint(page, 'Lal Chowk');
  await expect(page.getByRole('alert')).toContainText(
    'Pickup: 10:30 am, Ghat 9',
  );
  await pressButton(page, 'Save trip pass');

  await expect(findText(page, 'Trip pass saved')).toBeVisible();
  expect(
    await scenario.staff.get(`/staff/departures/${id}/voucher`),
  ).toMatchObject({
    pickup: { location: 'Lal Chowk' },
  });
});

test('a notice that is reworded after a lost response exists once, with the new text', async ({
  page,
  server,
  scenario,
}) => {
  await signIn(page, STAFF_EMAIL);
  await openTab(page, 'More');
  await pressButton(page, /^Advisories/);
  await pressButton(page, 'New advisory');
  await page.getByRole('radio', { name: 'Dal Lake' }).click();
  await pickDate(page, 'Last day', getDateInDays(5));
  await findLabel(page, 'Message to travellers').fill('The lake is hihg.');
  await dropNextResponse(page, `${server.url}/staff/advisories`);
  await pressButton(page, 'Post notice');
  await expect(page.getByRole('alert')).toContainText(
    "it won't be saved twice",
  );

  await findLabel(page, 'Message to travellers').fill('The lake is high.');
  await pressButton(page, 'Post notice');

  await expect(findButton(page, 'Lift notice')).toBeVisible();
  expect((await scenario.staff.get('/staff/advisories')).items).toMatchObject([
    { text: 'The lake is high.' },
  ]);
});

test('a review whose response was lost is shown as posted', async ({
  page,
  server,
  scenario,
}) => {
  const booking = await scenario.createPaidBooking();
  await scenario.moveBooking(booking, ['confirmed', 'on_trip', 'completed']);
  await signIn(page);
  await openTracker(page);
  await pressButton(page, 'Write review');
  await page.getByRole('radio', { name: '5 stars' }).click();
  await findLabel(page, 'Your review').fill('A lovely four days.');
  await dropNextResponse(page, `${server.url}/bookings/*/review`);

  await pressButton(page, 'Post review');

  await expect(findText(page, 'Your review is posted')).toBeVisible();
});

test("opening the app on a second phone takes the account's theme", async ({
  page,
  scenario,
  openSecondPhone,
}) => {
  const secondPage = await openSecondPhone();
  await signIn(secondPage);
  await secondPage.goto('about:blank');
  await signIn(page);
  await openTab(page, 'Profile');
  await page.getByRole('radio', { name: 'Dark theme' }).click();
  const traveller = await scenario.signIn();
  await expect
    .poll(() => traveller.get('/me'))
    .toMatchObject({ theme: 'dark' });

  await launchApp(secondPage);
  await openTab(secondPage, 'Profile');

  await expect(
    secondPage.getByRole('radio', { name: 'Dark theme' }),
  ).toBeChecked();
});

test('a deleted departure leaves its list without an error', async ({
  page,
  scenario,
}) => {
  const { packageId } = await scenario.createDeparture();
  await scenario.createDeparture({ packageId, startDate: getDateInDays(70) });
  await openPackage(page);
  await pressButton(page, /^Departures/);
  await findButton(page, /^Edit/).last().click();

  await pressButton(page, 'Delete departure');
  await pressButton(page, 'Yes, delete departure');

  await expect(findText(page, '0 of 10 seats')).toHaveCount(1);
});

test('a deleted package leaves its list without an error', async ({
  page,
  scenario,
}) => {
  await scenario.createPackage();
  await scenario.createPackage({ title: 'Gulmarg in Snow' });
  await openPackage(page);

  await pressButton(page, 'Delete package');
  await pressButton(page, 'Yes, delete package');

  await expect(findText(page, 'Gulmarg in Snow')).toBeVisible();
  await expect(findText(page, 'Dal Lake Romance')).toHaveCount(0);
});
