import { expect, test } from 'vitest';
import { fetchBooking } from '../support/builders.ts';
import { recordPushes } from '../support/push.ts';
import { readBody } from '../support/serverClient.ts';
import { setUpTrip, fetchVoucher } from '../support/trips.ts';

async function setUpEditedPackage() {
  const fixture = await setUpTrip();
  const packagePath = `/staff/packages/${fixture.departure.packageId}`;
  await readBody(
    fixture.staff.patch(packagePath, {
      title: 'Nigeen Lake Romance',
      pricePerPersonPaise: 15_000_00,
      itinerary: [{ day: 1, text: 'A walk in the old town.' }],
    }),
  );
  const applyEdit = () =>
    readBody(fixture.staff.post(`${packagePath}/apply-to-bookings`));
  return { ...fixture, packagePath, applyEdit };
}

test("an edit of the package leaves a booking's voucher as it was sold", async () => {
  const { traveller, booking } = await setUpEditedPackage();

  expect(await fetchVoucher(traveller, booking)).toMatchObject({
    packageTitle: 'Dal Lake Romance',
    itinerary: [{ text: 'A shikara ride at sunset.' }],
  });
});

test('staff see how many bookings keep the earlier terms', async () => {
  const { staff, packagePath } = await setUpEditedPackage();

  const response = await staff.get(`${packagePath}/outdated-bookings`);

  expect(response.body).toEqual({ bookingCount: 1 });
});

test('applying the edit changes the voucher', async () => {
  const { traveller, booking, applyEdit } = await setUpEditedPackage();

  await applyEdit();

  expect(await fetchVoucher(traveller, booking)).toMatchObject({
    packageTitle: 'Nigeen Lake Romance',
    itinerary: [{ text: 'A walk in the old town.' }],
  });
});

test('applying the edit keeps the price', async () => {
  const { traveller, booking, applyEdit } = await setUpEditedPackage();

  await applyEdit();

  expect((await fetchBooking(traveller, booking)).totalPaise).toBe(25_998_00);
});

test('applying the edit twice tells the traveller once', async () => {
  const { server, traveller, applyEdit } = await setUpEditedPackage();
  const listPushes = await recordPushes(server, traveller);

  await applyEdit();
  await applyEdit();

  expect(await listPushes()).toMatchObject([
    { title: 'Your trip plan has changed' },
  ]);
});
