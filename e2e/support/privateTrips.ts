import type { Page } from '@playwright/test';
import { formatDate } from '../../src/utils/dates';
import { findButton, pressButton } from './actions';
import { getDateInDays } from './scenario';

export function findRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name }).filter({ visible: true }).last();
}

/** On sale from 30 days ahead. */
export function createPrivatePackage(scenario, overrides = {}) {
  return scenario.createPackage({
    title: 'Winter in Kashmir',
    days: 6,
    pricePerPersonPaise: 13_500_00,
    tiers: [
      {
        name: 'Deluxe',
        pricePerPersonPaise: 13_500_00,
        extraBedPaise: 6_000_00,
        childWithoutBedPaise: 3_000_00,
        singleSupplementPaise: 9_000_00,
      },
      { name: 'Luxury', pricePerPersonPaise: 20_500_00 },
    ],
    addOns: [{ name: 'Gondola', unit: 'person', pricePaise: 2_250_00 }],
    freeUnderAge: 5,
    availability: {
      startDate: getDateInDays(30),
      endDate: getDateInDays(150),
      noticeDays: 2,
      maxBookingsPerDay: 1,
    },
    ...overrides,
  });
}

/** `date` is in the month that the calendar shows. */
export function findDay(page: Page, date: string) {
  return findRadio(page, new RegExp(`^${formatDate(date, 'EEE d MMM yyyy')}`));
}

export function findFirstOpenDay(page: Page) {
  return page.getByRole('radio', { name: /^\w{3} \d+ \w{3} \d{4}, ₹/ }).first();
}

export async function addChild(page: Page, age: number) {
  await pressButton(page, 'More children');
  await findRadio(page, new RegExp(`^${age} years`)).click();
  await findButton(page, new RegExp(`${age} years`)).waitFor();
}
