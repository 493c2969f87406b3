import { expect, test } from 'vitest';
import {
  createPaidBooking,
  createTestDeparture,
  createTestPackage,
} from '../support/builders.ts';
import { changeTestBooking, FAMILY_NAMES } from '../support/changes.ts';
import { fetchItems, readBody } from '../support/serverClient.ts';
import { createPaidStaffBooking } from '../support/staffBuilders.ts';
import { startTestServer } from '../support/testServer.ts';

function updatePermit(client, booking, update = {}) {
  return client.patch(`/bookings/${booking.id}/checklist`, {
    text: 'Permit',
    isCompleted: true,
    ...update,
  });
}

function fetchChecklist(client, booking) {
  return readBody(client.get(`/bookings/${booking.id}/checklist`));
}

async function fetchNamesWithPermit(client, booking) {
  const { travellers, items } = await fetchChecklist(client, booking);
  return travellers
    .filter(({ id }) => items[0].completedTravellerIds.includes(id))
    .map(({ name }) => name);
}

/** Aarav, Meera, Kabir and Zoya each need a permit. */
async function setUpFamily() {
  const server = await startTestServer();
  const { id: packageId } = await createTestPackage(server, {
    checklist: ['Permit'],
  });
  const departure = await createTestDeparture(server, { packageId });
  const traveller = await server.signIn();
  const booking = await createPaidBooking(traveller, departure, {
    travellers: 4,
    travellerNames: FAMILY_NAMES,
  });
  const { travellers } = await fetchChecklist(traveller, booking);
  const [aaravId, meeraId, kabirId, zoyaId] = travellers.map(({ id }) => id);
  const staff = await server.signInStaff();
  return {
    server,
    staff,
    traveller,
    departure,
    booking,
    aaravId,
    meeraId,
    kabirId,
    zoyaId,
  };
}

test("one traveller's tick does not complete the item", async () => {
  const { traveller, booking, meeraId } = await setUpFamily();

  const { body } = await updatePermit(traveller, booking, {
    travellerId: meeraId,
  });

  expect(body.items).toEqual([
    { text: 'Permit', isCompleted: false, completedTravellerIds: [meeraId] },
  ]);
});

test("clearing one traveller's tick keeps the others", async () => {
  const { traveller, booking, meeraId } = await setUpFamily();
  await updatePermit(traveller, booking).expect(200);

  await updatePermit(traveller, booking, {
    travellerId: meeraId,
    isCompleted: false,
  }).expect(200);

  expect(await fetchNamesWithPermit(traveller, booking)).toEqual([
    'Aarav Sharma',
    'Kabir Bhat',
    'Zoya Bhat',
  ]);
});

test("another booking's traveller is rejected", async () => {
  const { server, departure, meeraId } = await setUpFamily();
  const otherTraveller = await server.signIn('sana@example.com');
  const otherBooking = await createPaidBooking(otherTraveller, departure);

  const { body } = await updatePermit(otherTraveller, otherBooking, {
    travellerId: meeraId,
  });

  expect(body.code).toBe('unknown_traveller');
});

test('an added traveller starts without ticks', async () => {
  const { staff, traveller, booking } = await setUpFamily();
  await updatePermit(traveller, booking).expect(200);

  await changeTestBooking(staff, booking, {
    travellerNames: [...FAMILY_NAMES, 'Shanti Sharma'],
  });

  expect(await fetchNamesWithPermit(traveller, booking)).toEqual(FAMILY_NAMES);
});

test('a tick stays with its traveller when an earlier one leaves', async () => {
  const { staff, traveller, booking, kabirId } = await setUpFamily();
  await updatePermit(traveller, booking, { travellerId: kabirId }).expect(200);

  await changeTestBooking(staff, booking, {
    travellerNames: ['Aarav Sharma', 'Kabir Bhat', 'Zoya Bhat'],
  });

  expect(await fetchNamesWithPermit(traveller, booking)).toEqual([
    'Kabir Bhat',
  ]);
});

test('a traveller who replaces another does not inherit a tick', async () => {
  const { staff, traveller, booking, aaravId, meeraId, kabirId, zoyaId } =
    await setUpFamily();
  await updatePermit(traveller, booking, { travellerId: zoyaId }).expect(200);

  await changeTestBooking(staff, booking, {
    travellerNames: FAMILY_NAMES.with(3, 'Shanti Sharma'),
    travellerIds: [aaravId, meeraId, kabirId, null],
  });

  expect(await fetchNamesWithPermit(traveller, booking)).toEqual([]);
});

test('a corrected name keeps its tick', async () => {
  const { staff, traveller, booking, zoyaId } = await setUpFamily();
  await updatePermit(traveller, booking, { travellerId: zoyaId }).expect(200);

  await changeTestBooking(staff, booking, {
    travellerNames: FAMILY_NAMES.with(3, 'Zoya Bhatt'),
  });

  expect(await fetchNamesWithPermit(traveller, booking)).toEqual([
    'Zoya Bhatt',
  ]);
});

test('staff tick an item for a customer without an account', async () => {
  const { staff, departure } = await setUpFamily();
  const staffBooking = await createPaidStaffBooking(staff, departure);

  const { body } = await updatePermit(staff, staffBooking);

  expect(body.completedCount).toBe(1);
});

test('the readiness list names the traveller who lacks an item', async () => {
  const { staff, traveller, departure, booking, meeraId } = await setUpFamily();
  await updatePermit(traveller, booking).expect(200);

  await updatePermit(traveller, booking, {
    travellerId: meeraId,
    isCompleted: false,
  }).expect(200);

  expect(
    await fetchItems(staff, `/staff/departures/${departure.id}/readiness`),
  ).toMatchObject([{ missingItems: ['Permit (Meera Sharma)'] }]);
});

test('the readiness list counts three travellers who lack an item', async () => {
  const { staff, traveller, departure, booking, meeraId } = await setUpFamily();

  await updatePermit(traveller, booking, { travellerId: meeraId }).expect(200);

  expect(
    await fetchItems(staff, `/staff/departures/${departure.id}/readiness`),
  ).toMatchObject([{ missingItems: ['Permit (3 of 4 travellers)'] }]);
});
