import { expect, test } from 'vitest';
import { fetchItems, readBody } from '../support/serverClient.ts';
import { startMigratedServer } from './databaseAt0018.ts';

test('a stored package has one tier at its price, which its bookings name', async () => {
  const server = await startMigratedServer();
  const staff = await server.signInStaff();

  const [booking] = await fetchItems(staff, '/staff/bookings');
  const { tiers } = await readBody(staff.get(`/packages/${booking.packageId}`));

  expect(tiers).toMatchObject([
    { id: booking.tierId, pricePerPersonPaise: 12_999_00 },
  ]);
  expect(booking).toMatchObject({
    tierName: null,
    roomCount: 1,
    children: [],
    addOns: [],
    stays: [],
  });
});

test('a stored package fits the same budget', async () => {
  const server = await startMigratedServer();

  const items = await fetchItems(
    server.guest,
    '/packages?budgetPaise=3899700&travellers=3',
  );

  expect(items).toMatchObject([{ budget: { totalPaise: 38_997_00 } }]);
});
