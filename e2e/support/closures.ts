import type { Page } from '@playwright/test';
import { findLabel, openTab, pressButton } from './actions';
import { getDateInDays } from './scenario';

/** It covers day 10, when a traveller's own cancellation would cost 50%. */
export const GUREZ_CLOSURE = {
  destinationId: 'gurez-valley',
  startDate: getDateInDays(0),
  endDate: getDateInDays(14),
  text: 'Heavy snow has closed Razdan Pass.',
  isClosure: true,
};

/** Two Gurez packages, each with a ₹5,200 advance paid for day 10 and an empty departure on day 40. */
export async function createGurezTrips(scenario) {
  async function createTrip(
    title: string,
    email: string,
    travellerNames: string[],
  ) {
    const { id: packageId } = await scenario.createPackage({
      title,
      destinationIds: ['srinagar', 'gurez-valley'],
    });
    const departure = await scenario.createDeparture({
      packageId,
      startDate: getDateInDays(10),
    });
    await scenario.createDeparture({ packageId, startDate: getDateInDays(40) });
    const traveller = await scenario.signIn(email);
    const booking = await scenario.createBooking(traveller, departure, {
      travellerNames,
    });
    await scenario.payBooking(traveller, booking, 'card');
    return { packageId, bookingId: booking.id, traveller };
  }

  return [
    await createTrip('Hidden Gurez', 'aarav.sharma@example.com', [
      'Aarav Sharma',
      'Meera Sharma',
    ]),
    await createTrip('Kishanganga Camp', 'sana.qureshi@example.com', [
      'Sana Qureshi',
      'Zoya Qureshi',
    ]),
  ];
}

export async function openAdvisories(page: Page) {
  await openTab(page, 'More');
  await pressButton(page, /^Advisories/);
}

export async function fillGurezClosure(page: Page) {
  await page.getByRole('radio', { name: 'Closure' }).click();
  await page.getByRole('radio', { name: 'Gurez Valley' }).click();
  await pressButton(page, 'Last day: Choose a date');
  await findLabel(page, 'Last day picker').fill(GUREZ_CLOSURE.endDate);
  await findLabel(page, 'Last day picker').press('Enter');
  await findLabel(page, 'Message to travellers').fill(GUREZ_CLOSURE.text);
}

/** Four days from day 10, with Sonmarg on the second. Aarav has paid its advance. */
export async function createSonmargTrip(scenario) {
  const { id: packageId } = await scenario.createPackage({
    title: 'Meadows of Gold',
    destinationIds: ['srinagar', 'sonmarg', 'pahalgam'],
    itinerary: [
      { day: 1, title: 'Arrive in Srinagar', text: 'Kahwa and the gardens.' },
      {
        day: 2,
        title: 'Sonmarg',
        text: 'Thajiwas glacier.',
        destinationIds: ['sonmarg'],
      },
    ],
    checklist: ['Original photo ID', 'Health certificate', 'Postpaid SIM'],
  });
  return scenario.createPaidBooking({
    packageId,
    startDate: getDateInDays(10),
  });
}

export const SONMARG_CLOSURE = {
  destinationId: 'sonmarg',
  startDate: getDateInDays(11),
  endDate: getDateInDays(11),
  text: 'An avalanche warning has closed the road beyond Gagangir.',
  isClosure: true,
};
