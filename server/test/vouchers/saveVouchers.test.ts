import { expect, test } from 'vitest';
import { voucherInputSchema } from '../../src/modules/vouchers/staffSchemas.ts';
import { createPaidBooking, UNKNOWN_ID } from '../support/builders.ts';
import { recordPushes } from '../support/push.ts';
import { raceOnRow } from '../support/races.ts';
import { openTestSocket } from '../support/testSocket.ts';
import {
  fetchVoucher,
  saveTestOverride,
  saveTestVoucher,
  setUpTrip,
} from '../support/trips.ts';
import { toMessageKey } from '../../src/i18n/i18n.ts';

function parsePickupTime(time: string) {
  return voucherInputSchema.safeParse({
    pickup: { time, location: 'Airport' },
  });
}

test.for([
  ['14:30', '14:30'],
  ['9:05', '09:05'],
  [' 10:30 am ', '10:30'],
  ['2.30 PM', '14:30'],
  ['2pm', '14:00'],
  ['12 am', '00:00'],
])('the pickup time %j becomes %s', ([time, expectedTime]) => {
  expect(parsePickupTime(time).data.pickup.time).toBe(expectedTime);
});

test.for(['', '9', '25:00', '10:60', '14:30 pm', 'noon'])(
  'the pickup time %j is rejected',
  (time) => {
    expect(parsePickupTime(time).error.issues).toMatchObject([
      { path: ['pickup', 'time'], message: toMessageKey('input.time') },
    ]);
  },
);

test("an invalid driver's phone is rejected at its field", async () => {
  const { staff, departure } = await setUpTrip();

  const { body } = await saveTestVoucher(staff, departure, {
    driver: { name: 'Bilal', phone: '12345' },
  });

  expect(body.fieldErrors).toEqual({
    'driver.phone': 'Enter a mobile number, such as 98765 43210.',
  });
});

test('an unknown departure is not found', async () => {
  const { staff } = await setUpTrip();

  expect((await saveTestVoucher(staff, { id: UNKNOWN_ID })).status).toBe(404);
});

test('a traveller cannot edit voucher details', async () => {
  const { traveller, departure, booking } = await setUpTrip();

  expect((await saveTestVoucher(traveller, departure)).status).toBe(403);
  expect((await saveTestOverride(traveller, booking, {})).status).toBe(403);
});

test("staff read a departure's saved details", async () => {
  const { staff, departure } = await setUpTrip();
  await saveTestVoucher(staff, departure);

  const { body } = await staff.get(`/staff/departures/${departure.id}/voucher`);

  expect(body).toMatchObject({ vehicle: 'White Innova', note: null });
});

test("staff read an override beside the departure's details", async () => {
  const { staff, departure, booking } = await setUpTrip();
  await saveTestVoucher(staff, departure);
  await saveTestOverride(staff, booking, { vehicle: 'Red Thar' });

  const { body } = await staff.get(
    `/staff/bookings/${booking.id}/voucher-override`,
  );

  expect(body).toMatchObject({
    departureDetails: { vehicle: 'White Innova' },
    overrideDetails: { vehicle: 'Red Thar', driver: null },
  });
});

test('an override replaces only its own sections', async () => {
  const { staff, traveller, departure, booking } = await setUpTrip();
  await saveTestVoucher(staff, departure);

  await saveTestOverride(staff, booking, { vehicle: 'Red Thar' });

  expect(await fetchVoucher(traveller, booking)).toMatchObject({
    vehicle: 'Red Thar',
    driver: { name: 'Bilal' },
    stays: [{ name: 'Lotus Houseboat' }],
  });
});

test("an override leaves the departure's other bookings unchanged", async () => {
  const { staff, traveller, departure, booking } = await setUpTrip();
  const otherBooking = await createPaidBooking(traveller, departure);
  await saveTestVoucher(staff, departure);

  await saveTestOverride(staff, booking, { vehicle: 'Red Thar' }).expect(200);

  expect((await fetchVoucher(traveller, otherBooking)).vehicle).toBe(
    'White Innova',
  );
});

test("an empty override restores the departure's details", async () => {
  const { staff, traveller, departure, booking } = await setUpTrip();
  await saveTestVoucher(staff, departure);
  await saveTestOverride(staff, booking, { vehicle: 'Red Thar' }).expect(200);

  await saveTestOverride(staff, booking, {});

  expect((await fetchVoucher(traveller, booking)).vehicle).toBe('White Innova');
});

test('a note keeps its time when another section changes', async () => {
  const { server, staff, departure } = await setUpTrip();
  await saveTestVoucher(staff, departure, { note: 'Bring boots.' });
  await server.advanceClock(3600);

  const { body } = await saveTestVoucher(staff, departure, {
    note: 'Bring boots.',
    vehicle: 'Red Thar',
  });

  expect(body.note.updatedAt).toBe('2027-03-01T04:30:00.000Z');
});

test('a new note is pushed with a link to the voucher', async () => {
  const { server, staff, traveller, departure, booking } = await setUpTrip();
  const listPushes = await recordPushes(server, traveller);

  await saveTestVoucher(staff, departure, { note: 'Bring boots.' });

  expect(await listPushes()).toMatchObject([
    {
      title: 'Your trip pass has been updated',
      body: 'Bring boots.',
      url: `pamposh://bookings/${booking.id}/pass`,
    },
  ]);
});

test("an override invalidates the traveller's vouchers", async () => {
  const { server, staff, traveller, booking } = await setUpTrip();
  const { listEvents } = await openTestSocket(server, traveller);

  await saveTestOverride(staff, booking, { vehicle: 'Red Thar' });

  await expect
    .poll(() => listEvents('cache:invalidate'))
    .toContainEqual({ type: 'cache:invalidate', tags: ['Vouchers'] });
});

test('a change that an override hides is not pushed', async () => {
  const { server, staff, traveller, departure, booking } = await setUpTrip();
  await saveTestVoucher(staff, departure);
  await saveTestOverride(staff, booking, { vehicle: 'Red Thar' });
  const listPushes = await recordPushes(server, traveller);

  await saveTestVoucher(staff, departure, { vehicle: 'Grey Scorpio' }).expect(
    200,
  );

  expect(await listPushes()).toEqual([]);
});

test('two concurrent saves of the same details push once', async () => {
  const { server, staff, traveller, departure } = await setUpTrip();
  const listPushes = await recordPushes(server, traveller);
  const saveVoucher = () => saveTestVoucher(staff, departure).expect(200);

  await raceOnRow(server, { table: 'departures', id: departure.id }, [
    saveVoucher,
    saveVoucher,
  ]);

  expect(await listPushes()).toHaveLength(1);
});
