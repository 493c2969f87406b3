import { expect, test } from 'vitest';
import { startMigratedServer } from './databaseAt0018.ts';
import {
  fetchChangeOptions,
  changeTestBooking,
  FAMILY_NAMES,
} from '../support/changes.ts';
import { fetchItems } from '../support/serverClient.ts';

async function setUpStoredBooking(extraSql = '') {
  const server = await startMigratedServer(extraSql);
  const staff = await server.signInStaff();
  const [booking] = await fetchItems(staff, '/staff/bookings?search=PM-9BHUS5');
  return { staff, booking };
}

test('a stored booking has its one price as its rate card', async () => {
  const { staff, booking } = await setUpStoredBooking();

  expect(await fetchChangeOptions(staff, booking)).toMatchObject({
    tiers: [{ pricePerPersonPaise: 12_999_00, extraBedPaise: null, stays: [] }],
    addOns: [],
  });
});

test.each([
  ['no discount', '', 38_997_00],
  [
    'an agreed total',
    "UPDATE bookings SET discount_paise = 199800, total_paise = 2400000 WHERE code = 'PM-9BHUS5'",
    36_999_00,
  ],
  [
    'a 10% deal',
    "UPDATE bookings SET source = 'app', discount_paise = 259980, total_paise = 2339820 WHERE code = 'PM-9BHUS5'",
    35_097_20,
  ],
])(
  'a stored booking with %s takes a third traveller',
  async (_title, extraSql, totalPaise) => {
    const { staff, booking } = await setUpStoredBooking(extraSql);

    const changed = await changeTestBooking(staff, booking, {
      travellerNames: FAMILY_NAMES.slice(0, 3),
    });

    expect(changed.totalPaise).toBe(totalPaise);
  },
);
