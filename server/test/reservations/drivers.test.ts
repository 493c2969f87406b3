import { expect, test } from 'vitest';
import { recordPushes } from '../support/push.ts';
import {
  fetchReservations,
  patchReservation,
  setUpReservedTrip,
} from '../support/reservations.ts';
import { readBody } from '../support/serverClient.ts';

async function fetchDrivers(staff, query = {}) {
  return (await readBody(staff.get('/staff/drivers').query(query))).items;
}

test.for([
  ['2027-07-25', true],
  ['2027-07-26', false],
])('on %s isBusy is %s', async ([startDate, isBusy]) => {
  const { staff } = await setUpReservedTrip();

  expect(await fetchDrivers(staff, { startDate })).toMatchObject([{ isBusy }]);
});

test('a driver is saved once', async () => {
  const { staff } = await setUpReservedTrip();

  const { body } = await staff.post('/staff/drivers', {
    name: 'Imran Lone',
    phone: '+91 98765 43225',
  });

  expect(body.code).toBe('driver_exists');
});

test("a driver's new phone is pushed to their travellers", async () => {
  const { server, staff, traveller, driver } = await setUpReservedTrip();
  const listPushes = await recordPushes(server, traveller);

  await staff.patch(`/staff/drivers/${driver.id}`, { phone: '98765 43226' });

  expect(await listPushes()).toMatchObject([
    { title: 'Your trip pass has been updated' },
  ]);
});

test('a driver with a coming trip cannot be removed', async () => {
  const { staff, driver } = await setUpReservedTrip();

  const { body } = await staff.delete(`/staff/drivers/${driver.id}`);

  expect(body.message).toBe(
    'Imran Lone has a trip from 20 Jul 2027. Give it another driver first.',
  );
});

test('a removed driver leaves the list and stays on a reservation', async () => {
  const { staff, booking, driver, transport } = await setUpReservedTrip();
  await patchReservation(staff, transport, { status: 'cancelled' });

  await staff.delete(`/staff/drivers/${driver.id}`);

  const { reservations } = await fetchReservations(staff, booking);
  expect(await fetchDrivers(staff)).toEqual([]);
  expect(reservations[0].driver.name).toBe('Imran Lone');
});
