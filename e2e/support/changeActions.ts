import type { Page } from '@playwright/test';
import { findLabel, findText, pressButton, signIn } from './actions';
import { getDateInDays, STAFF_EMAIL } from './scenario';
import { openStaffBooking } from './staffBookingActions';

export const FOUR_NAMES = [
  'Aarav Sharma',
  'Meera Sharma',
  'Kabir Sharma',
  'Tara Sharma',
];

export const TIERED_PACKAGE = {
  pricePerPersonPaise: undefined,
  freeUnderAge: 5,
  tiers: [
    {
      name: 'Deluxe',
      pricePerPersonPaise: 13_500_00,
      partyPrices: [{ minGuestCount: 4, pricePerPersonPaise: 11_500_00 }],
      extraBedPaise: 6_000_00,
      childWithoutBedPaise: 3_000_00,
    },
    { name: 'Premium', pricePerPersonPaise: 18_500_00 },
  ],
  addOns: [
    { name: 'Gondola', unit: 'person', pricePaise: 1_500_00 },
    { name: 'Candlelight dinner', unit: 'party', pricePaise: 3_000_00 },
  ],
};

/** The demo traveller's booking, by default 2 × ₹17,500 with its advance and balance paid. */
export async function createSoldBooking(
  scenario,
  {
    packageFields = { pricePerPersonPaise: 17_500_00 },
    daysAhead = 20,
    seatsTotal = 10,
    paymentCount = 2,
    ...bookingFields
  } = {},
) {
  const traveller = await scenario.signIn();
  const departure = await scenario.createDeparture({
    packageId: (await scenario.createPackage(packageFields)).id,
    startDate: getDateInDays(daysAhead),
    seatsTotal,
  });
  const booking = await scenario.createBooking(
    traveller,
    departure,
    bookingFields,
  );
  for (let index = 0; index < paymentCount; index += 1)
    await scenario.payBooking(traveller, booking, 'card');
  return booking;
}

export async function openAsStaff(page: Page) {
  await signIn(page, STAFF_EMAIL);
  await openStaffBooking(page, /^Aarav Sharma \+ \d+$/);
}

export async function openChangeScreen(page: Page) {
  await openAsStaff(page);
  await findText(page, 'Change booking').click();
}

export async function addAdjustment(
  page: Page,
  kind: 'Charge' | 'Credit',
  description: string,
  amountText: string,
) {
  await pressButton(page, kind);
  await findLabel(page, 'What it is for').fill(description);
  await findLabel(page, 'Amount, with GST').fill(amountText);
  await pressButton(page, `Add the ${kind.toLowerCase()}`);
}

export async function addAdult(page: Page, name: string) {
  await findText(page, 'Travellers').click();
  await pressButton(page, 'Add a traveller');
  await findLabel(page, 'Name').fill(name);
  await pressButton(page, 'Add');
  await pressButton(page, 'Done');
}

export async function removeTraveller(page: Page, name: string) {
  await findText(page, 'Travellers').click();
  await findText(page, name).click();
  await pressButton(page, 'Remove from the trip');
  await pressButton(page, 'Done');
}

export async function saveChange(page: Page, reason: string) {
  await findLabel(page, 'Reason, which Aarav will see').fill(reason);
  await pressButton(page, 'Save and tell Aarav');
}
