import type { Page } from '@playwright/test';
import { formatRupees } from '../src/utils/money';
import {
  fillBookingForm,
  findButton,
  findLabel,
  findText,
  openBookingForm,
  pressButton,
  signIn,
} from './support/actions';
import { openCatalogue, pickDate } from './support/catalogueActions';
import { expect, test } from './support/fixtures';
import { findFirstOpenDay, findRadio } from './support/privateTrips';
import { getDateInDays } from './support/scenario';

// In rupees. `totals` are for two adults: the stay alone, with the gondola, and with both extras.
const SHEET = [
  {
    name: 'Standard',
    adult: '13,500',
    gondola: '2,250',
    totals: [27_000, 31_500, 35_000],
  },
  {
    name: 'Deluxe',
    adult: '15,250',
    gondola: '2,250',
    totals: [30_500, 35_000, 38_500],
  },
  {
    name: 'Premium',
    adult: '17,500',
    gondola: '2,250',
    totals: [35_000, 39_500, 43_000],
  },
  {
    name: 'Luxury',
    adult: '20,500',
    gondola: '2,500',
    totals: [41_000, 46_000, 49_500],
  },
  {
    name: 'Heritage',
    adult: '27,000',
    gondola: '2,500',
    totals: [54_000, 59_000, 62_500],
  },
  {
    name: 'Royal',
    adult: '34,500',
    gondola: '2,750',
    totals: [69_000, 74_500, 78_000],
  },
];

async function publishPackage(page: Page) {
  await pressButton(page, 'Add your first package');
  await findLabel(page, 'Title').fill('Winter in Kashmir');
  await findLabel(page, 'Price per person').fill(SHEET[0].adult);
  for (let stepCount = 0; stepCount < 5; stepCount += 1)
    await pressButton(page, 'Continue');
  await pressButton(page, 'Publish package');
}

async function enterTiers(page: Page) {
  await pressButton(page, /^Tiers and prices/);
  await pressButton(page, /^Hotels/);
  await findLabel(page, 'Hotel name').fill('Chinar Court');
  await findLabel(page, 'Place').fill('Srinagar');
  await pressButton(page, 'Save hotel');
  await pressButton(page, 'More nights');
  await pressButton(page, 'Done');
  for (const { name, adult } of SHEET.slice(1)) {
    await pressButton(page, 'Add a tier');
    await findLabel(page, 'Tier name').fill(name);
    await findLabel(page, 'Adult, two sharing').fill(adult);
  }
  await expect(findLabel(page, 'A couple: ₹69,000')).toBeVisible();
  await pressButton(page, 'Save prices');
}

async function enterAddOns(page: Page) {
  await pressButton(page, /^Extras/);
  await pressButton(page, 'Add an extra');
  await findLabel(page, 'Name').fill('Gondola');
  await page.getByRole('radio', { name: 'Price by tier' }).click();
  for (const { name, gondola } of SHEET)
    await findLabel(page, name).fill(gondola);
  await pressButton(page, 'Add an extra');
  await findLabel(page, 'Name').last().fill('Local cab');
  await page.getByRole('radio', { name: 'Whole party' }).last().click();
  await findLabel(page, 'Price').fill('3,500');
  await pressButton(page, 'Save extras');
}

async function sellOnAnyDate(page: Page) {
  await pressButton(page, /^Any date/);
  await findLabel(page, 'Sell on any date').check();
  await pickDate(page, 'First start date', getDateInDays(10));
  await pickDate(page, 'Last start date', getDateInDays(120));
  await pressButton(page, 'Save changes');
  await expect(findButton(page, /^Any date.*5 parties a day/)).toBeVisible();
}

/** One traveller for each tier, because a traveller can hold three bookings. */
async function bookEveryBundle(
  scenario,
  { id: packageId, addOns },
  tier,
  tierIndex: number,
) {
  const traveller = await scenario.signIn(`guest${tierIndex}@example.com`);
  const gondola = { addOnId: addOns[0].id, quantity: 2 };
  const localCab = { addOnId: addOns[1].id, quantity: 1 };
  const bookings = [];
  for (const bundle of [[], [gondola], [gondola, localCab]]) {
    const request = {
      packageId,
      startDate: getDateInDays(30 + tierIndex),
      tierId: tier.id,
      addOns: bundle,
    };
    bookings.push(await scenario.createBooking(traveller, {}, request));
  }
  return bookings;
}

/** From the form's first step to its last and back, where each bundle must show its total. */
async function expectTotalsInForm(
  page: Page,
  { name, totals }: (typeof SHEET)[number],
) {
  const toggleAddOn = (addOn: RegExp) =>
    page.getByRole('checkbox', { name: addOn }).click();
  const expectTotal = (rupees: number) =>
    expect(
      findLabel(page, new RegExp(`^Total.*: ${formatRupees(rupees * 100)}$`)),
    ).toBeVisible();
  await pressButton(page, /^(Standard|Deluxe|Premium|Luxury|Heritage)/);
  await findRadio(page, new RegExp(`^${name}`)).click();
  await pressButton(page, 'Done');
  await fillBookingForm(page);
  await expectTotal(totals[0]);
  await toggleAddOn(/Gondola/);
  await expectTotal(totals[1]);
  await toggleAddOn(/Local cab/);
  await expectTotal(totals[2]);
  await toggleAddOn(/Gondola/);
  await toggleAddOn(/Local cab/);
  await pressButton(page, 'Change the date or party');
}

test('from an empty catalogue, staff enter a sheet of 6 tiers and 3 bundles, and each of its 18 prices is booked', async ({
  page,
  scenario,
  openSecondPhone,
}) => {
  test.slow();
  await openCatalogue(page);
  await publishPackage(page);
  await enterTiers(page);
  await expect(findText(page, '6 tiers · ₹13,500 to ₹34,500')).toBeVisible();
  await enterAddOns(page);
  await sellOnAnyDate(page);

  const travellerPage = await openSecondPhone();
  await signIn(travellerPage);
  await openBookingForm(travellerPage, 'Winter in Kashmir');
  await findFirstOpenDay(travellerPage).click();
  for (const tier of SHEET) await expectTotalsInForm(travellerPage, tier);

  const { items } = await scenario.guest.get('/packages');
  const travelPackage = await scenario.guest.get(`/packages/${items[0].id}`);
  const bookingsByTier = await Promise.all(
    travelPackage.tiers.map((tier, index) =>
      bookEveryBundle(scenario, travelPackage, tier, index),
    ),
  );

  expect(
    bookingsByTier.map((bookings) =>
      bookings.map(({ totalPaise }) => totalPaise / 100),
    ),
  ).toEqual(SHEET.map(({ totals }) => totals));
  expect(bookingsByTier[0][0].stays).toMatchObject([
    { name: 'Chinar Court', nightCount: 2 },
  ]);
});
