import { expect, test } from 'vitest';
import { fetchItems } from '../support/serverClient.ts';
import {
  createPaidBooking,
  createTestDeparture,
  createTestPackage,
} from '../support/builders.ts';
import { requestCancellation } from '../support/money.ts';
import { raceOnRow } from '../support/races.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  acknowledgeTestVoucher,
  fetchVoucher,
  saveTestVoucher,
} from '../support/trips.ts';

async function setUpChecklist() {
  const server = await startTestServer();
  const { id: packageId } = await createTestPackage(server, {
    checklist: ['Permit', 'Postpaid SIM'],
  });
  const departure = await createTestDeparture(server, { packageId });
  const traveller = await server.signIn();
  const staff = await server.signInStaff();
  const booking = await createPaidBooking(traveller, departure);
  const fetchReadiness = () =>
    fetchItems(staff, `/staff/departures/${departure.id}/readiness`);
  return { server, staff, traveller, departure, booking, fetchReadiness };
}

function updateItem(client, booking, text: string, isCompleted = true) {
  return client.patch(`/bookings/${booking.id}/checklist`, {
    text,
    isCompleted,
  });
}

test("the list shows the package's items with their status", async () => {
  const { traveller, booking } = await setUpChecklist();

  await updateItem(traveller, booking, 'Permit');

  expect(await fetchItems(traveller, '/checklists')).toEqual([
    {
      bookingId: booking.id,
      packageTitle: 'Dal Lake Romance',
      startDate: '2027-07-20',
      travellers: [
        { id: expect.any(String), name: 'Aarav Sharma' },
        { id: expect.any(String), name: 'Meera Sharma' },
      ],
      items: [
        {
          text: 'Permit',
          isCompleted: true,
          completedTravellerIds: [expect.any(String), expect.any(String)],
        },
        { text: 'Postpaid SIM', isCompleted: false, completedTravellerIds: [] },
      ],
      completedCount: 1,
    },
  ]);
});

test('a completed item can be cleared', async () => {
  const { traveller, booking } = await setUpChecklist();
  await updateItem(traveller, booking, 'Permit').expect(200);

  const { body } = await updateItem(traveller, booking, 'Permit', false);

  expect(body.completedCount).toBe(0);
});

test('concurrent updates keep each item once', async () => {
  const { server, traveller, booking } = await setUpChecklist();

  await raceOnRow(server, { table: 'bookings', id: booking.id }, [
    () => updateItem(traveller, booking, 'Permit').expect(200),
    () => updateItem(traveller, booking, 'Permit').expect(200),
    () => updateItem(traveller, booking, 'Postpaid SIM').expect(200),
  ]);

  expect(await fetchItems(traveller, '/checklists')).toMatchObject([
    { completedCount: 2 },
  ]);
});

test("text outside the package's list is rejected", async () => {
  const { traveller, booking } = await setUpChecklist();

  const { body } = await updateItem(traveller, booking, 'Permit 123456');

  expect(body.code).toBe('unknown_item');
});

test("a status follows its item when the package's list changes", async () => {
  const { server, traveller, booking } = await setUpChecklist();
  await updateItem(traveller, booking, 'Permit');

  await server.context.pool.query(
    "UPDATE packages SET checklist = '{Boots,Permit}'",
  );

  const { body } = await traveller.get(`/bookings/${booking.id}/checklist`);
  expect(body.items).toMatchObject([
    { text: 'Boots', isCompleted: false },
    { text: 'Permit', isCompleted: true },
  ]);
});

test("correcting an item's spelling keeps its status", async () => {
  const { staff, traveller, departure, booking } = await setUpChecklist();
  await updateItem(traveller, booking, 'Postpaid SIM');

  await staff.patch(`/staff/packages/${departure.packageId}`, {
    checklist: ['Permit', 'Post-paid SIM'],
  });

  const { body } = await traveller.get(`/bookings/${booking.id}/checklist`);
  expect(body.items).toMatchObject([
    { text: 'Permit', isCompleted: false },
    { text: 'Post-paid SIM', isCompleted: true },
  ]);
});

test('staff can complete an item for a traveller', async () => {
  const { staff, booking } = await setUpChecklist();

  const { body } = await updateItem(staff, booking, 'Permit');

  expect(body.completedCount).toBe(1);
});

test('a cancelled booking has no checklist', async () => {
  const { traveller, booking } = await setUpChecklist();

  await requestCancellation(traveller, booking);

  expect(await fetchItems(traveller, '/checklists')).toEqual([]);
});

test("a traveller cannot read or change another's checklist", async () => {
  const { server, departure, booking } = await setUpChecklist();
  const otherTraveller = await server.signIn('sana@example.com');

  expect(await fetchItems(otherTraveller, '/checklists')).toEqual([]);
  await otherTraveller.get(`/bookings/${booking.id}/checklist`).expect(404);
  await otherTraveller
    .get(`/staff/departures/${departure.id}/readiness`)
    .expect(403);
  await updateItem(otherTraveller, booking, 'Permit').expect(404);
});

test('staff see the missing items of each booking', async () => {
  const { server, traveller, departure, booking, fetchReadiness } =
    await setUpChecklist();
  await server.advanceClock(1);
  const laterBooking = await createPaidBooking(traveller, departure);

  await updateItem(traveller, booking, 'Permit');

  expect(await fetchReadiness()).toMatchObject([
    { bookingId: booking.id, missingItems: ['Postpaid SIM'] },
    { bookingId: laterBooking.id, missingItems: ['Permit', 'Postpaid SIM'] },
  ]);
});

test('staff see that a phone has the latest voucher', async () => {
  const { traveller, booking, fetchReadiness } = await setUpChecklist();

  await acknowledgeTestVoucher(
    traveller,
    await fetchVoucher(traveller, booking),
  );

  expect(await fetchReadiness()).toMatchObject([{ voucherState: 'latest' }]);
});

test('a voucher that changed before its acknowledgement is outdated', async () => {
  const { staff, traveller, departure, booking, fetchReadiness } =
    await setUpChecklist();
  const storedVoucher = await fetchVoucher(traveller, booking);
  await saveTestVoucher(staff, departure);

  await acknowledgeTestVoucher(traveller, storedVoucher);

  expect(await fetchReadiness()).toMatchObject([{ voucherState: 'outdated' }]);
});

test('staff see that a voucher has no details', async () => {
  const { fetchReadiness } = await setUpChecklist();

  expect(await fetchReadiness()).toMatchObject([{ isVoucherEmpty: true }]);
});

test("a voucher with only the departure's details is not empty", async () => {
  const { staff, departure, fetchReadiness } = await setUpChecklist();

  await saveTestVoucher(staff, departure);

  expect(await fetchReadiness()).toMatchObject([{ isVoucherEmpty: false }]);
});

test('a phone that signed out has no voucher', async () => {
  const { traveller, booking, fetchReadiness } = await setUpChecklist();
  await acknowledgeTestVoucher(
    traveller,
    await fetchVoucher(traveller, booking),
  ).expect(204);

  await traveller.delete('/auth/session');

  expect(await fetchReadiness()).toMatchObject([{ voucherState: 'missing' }]);
});
