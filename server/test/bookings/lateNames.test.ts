import { expect, test } from 'vitest';
import { createTestDeparture, createTestPackage } from '../support/builders.ts';
import { fetchChangeOptions, requestChange } from '../support/changes.ts';
import { readBody } from '../support/serverClient.ts';
import {
  createTestStaffBooking,
  setUpStaffDeparture,
} from '../support/staffBuilders.ts';

const travellerNames = ['Imran Wani', 'Asma Wani', 'Traveller 3'];

/** Books three travellers, of whom only the lead has a name and an age. */
async function setUpUnnamedParty(ageLimits: object = { minAge: 13 }) {
  const { server, staff } = await setUpStaffDeparture();
  const { id: packageId } = await createTestPackage(server, ageLimits);
  const departure = await createTestDeparture(server, { packageId });
  const booking = await createTestStaffBooking(staff, departure, {
    travellers: 3,
    travellerNames: ['Imran Wani'],
    travellerAges: [40],
  });
  const correctNames = (body = {}) =>
    staff.patch(`/staff/bookings/${booking.id}`, {
      travellerNames,
      expected: { travellerNames: booking.travellerNames },
      ...body,
    });
  return { staff, booking, correctNames };
}

test.for([
  [undefined, "Enter this traveller's age."],
  [[null, 12], 'This trip is for ages 13 and over.'],
])(
  'a new name with the ages %j is refused',
  async ([travellerAges, message]) => {
    const { correctNames } = await setUpUnnamedParty();

    const { body } = await correctNames({ travellerAges });

    expect(body.fieldErrors).toEqual({ 'travellerAges.1': message });
  },
);

test("only a newly named traveller's age is stored", async () => {
  const { staff, booking, correctNames } = await setUpUnnamedParty();

  await readBody(correctNames({ travellerAges: [20, 38, 20] }));

  const { party } = await fetchChangeOptions(staff, booking);
  expect(party.map(({ age }) => age)).toEqual([40, 38, null]);
});

test('a repeated correction with an age succeeds', async () => {
  const { correctNames } = await setUpUnnamedParty();
  await readBody(correctNames({ travellerAges: [null, 38] }));

  await correctNames({ travellerAges: [null, 38] }).expect(200);
});

test("a name over a colleague's is an edit conflict", async () => {
  const { correctNames } = await setUpUnnamedParty();
  await readBody(correctNames({ travellerAges: [null, 38] }));

  const { body } = await correctNames({
    travellerNames: ['Imran Wani', 'Zoya Wani', 'Traveller 3'],
    travellerAges: [null, 25],
  });

  expect(body.code).toBe('edit_conflict');
});

test('a package without age limits needs no age', async () => {
  const { correctNames } = await setUpUnnamedParty({});

  await correctNames().expect(200);
});

test('a change that names a traveller needs their age', async () => {
  const { staff, booking } = await setUpUnnamedParty();

  const { body } = await requestChange(staff, booking, { travellerNames });

  expect(body.fieldErrors).toEqual({
    'travellerAges.1': "Enter this traveller's age.",
  });
});
