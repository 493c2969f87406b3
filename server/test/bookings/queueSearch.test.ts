import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  createTestStaffBooking,
  setUpStaffDeparture,
} from '../support/staffBuilders.ts';

async function setUpSearch() {
  const { server, staff, departure } = await setUpStaffDeparture();
  const createParty = async (code, leadPhone, travellerNames) => {
    const { id } = await createTestStaffBooking(staff, departure, {
      leadPhone,
      travellerNames,
    });
    // A random code could contain the search text.
    await server.context.pool.query(
      `UPDATE bookings SET code = $1, search_text = build_booking_search_text($1, lead_phone, $3)
      WHERE id = $2`,
      [code, id, travellerNames],
    );
    return { id };
  };
  const booking = await createParty('PM-7K4Q2X', '98765 40210', [
    'Rohan Iyer',
    "Joel D'Souza",
  ]);
  await createParty('PM-3H8D5N', '94190 11210', ['आरव शर्मा', 'Rohan Kaul']);

  async function searchCodes(search: string) {
    const { items } = await readBody(
      staff.get('/staff/bookings').query({ search }),
    );
    return items.map(({ code }) => code).sort();
  }
  return { staff, booking, searchCodes };
}

test.each([
  'iyer',
  '  IYER   roh ',
  "D'Souza",
  'D’Souza',
  'dsouza',
  '98765 40210',
  '+91-98765-40210',
  '098765 40210',
  '0091 98765 40210',
  '\u202a+91 98765 40210\u202c',
  '0210',
  '९८७६५ ४०२१०',
  'iy\u200Ber',
  'PM-7K4Q2X',
  'pm7k4q2x',
  'pm 7k4 q2x',
  '7K4Q',
  'PM-7',
  'jo',
])('the search %j finds the one matching booking', async (search) => {
  const { searchCodes } = await setUpSearch();

  expect(await searchCodes(search)).toEqual(['PM-7K4Q2X']);
});

test('finds a name in Devanagari', async () => {
  const { searchCodes } = await setUpSearch();

  expect(await searchCodes('शर्मा')).toEqual(['PM-3H8D5N']);
});

test.each(['rohan', '  ', 'r', 'PM-', '+91 9'])(
  'the search %j finds both bookings',
  async (search) => {
    const { searchCodes } = await setUpSearch();

    expect(await searchCodes(search)).toEqual(['PM-3H8D5N', 'PM-7K4Q2X']);
  },
);

test.each(['iyer kaul', '%', '_', '\\'])(
  'the search %j finds nothing',
  async (search) => {
    const { searchCodes } = await setUpSearch();

    expect(await searchCodes(search)).toEqual([]);
  },
);

test('finds a booking by its corrected name', async () => {
  const { staff, booking, searchCodes } = await setUpSearch();

  await readBody(
    staff.patch(`/staff/bookings/${booking.id}`, {
      travellerNames: ['Rohan Aiyar', 'Joel Thomas'],
    }),
  );

  expect(await searchCodes('aiyar')).toEqual(['PM-7K4Q2X']);
});

test('the counts follow the search', async () => {
  const { staff } = await setUpSearch();

  const response = await staff.get('/staff/booking-counts?search=iyer');

  expect(response.body.items).toContainEqual({
    filter: 'held',
    count: 1,
    isCapped: false,
  });
});
