import { expect, test } from 'vitest';
import { migrateDatabase } from '../../src/database/migrations.ts';
import { runWithConnection } from '../../src/database/pool.ts';
import {
  fetchDepartureReservations,
  fetchReservations,
} from '../support/reservations.ts';
import { startTestServer } from '../support/testServer.ts';
import { fetchVoucher } from '../support/trips.ts';
import { releasedBookings, setUpUpgradedServer } from './release1.ts';
import { createStoredDatabase } from './storedDatabases.ts';

const booking = releasedBookings.confirmed;

test("a stored pass's driver and stay become confirmed reservations of its departure", async () => {
  const { staff } = await setUpUpgradedServer();

  const trip = await fetchDepartureReservations(staff, {
    id: booking.departureId,
  });

  expect(trip.reservations).toMatchObject([
    {
      driver: { name: 'Bilal', phone: '+919876543220' },
      vehicle: 'White Innova',
      startDate: '2027-07-20',
      endDate: '2027-07-23',
      status: 'confirmed',
      outdatedReasons: [],
    },
    {
      hotel: { name: 'Lotus Houseboat', phone: '+911942501234' },
      startDate: null,
      status: 'confirmed',
      outdatedReasons: [],
    },
  ]);
});

test("a booking's own vehicle becomes its own reservation", async () => {
  const { staff } = await setUpUpgradedServer();

  const { reservations } = await fetchReservations(staff, booking);

  expect(reservations.filter(({ bookingId }) => bookingId)).toMatchObject([
    { driver: null, vehicle: 'Grey Ertiga', overlaps: [] },
  ]);
});

test('the pass that a phone has stored is still the latest', async () => {
  const { traveller } = await setUpUpgradedServer();

  expect((await fetchVoucher(traveller, booking)).isAcknowledged).toBe(true);
});

test('repeated stays, and stays that differ only in case or phone, keep their text and order', async () => {
  const stays = [
    { name: 'Lotus Houseboat', address: 'Ghat 9', phone: null },
    { name: 'Snow Camp', address: '', phone: null },
    { name: 'lotus houseboat', address: 'Ghat 9', phone: '+919876543230' },
    { name: 'Snow Camp', address: '', phone: null },
  ];
  const databaseUrl = await createStoredDatabase(19, 'release1/data.sql');
  await runWithConnection(databaseUrl, (client) =>
    client.query(
      `UPDATE public.voucher_overrides SET details = jsonb_set(details, '{stays}', $1)`,
      [JSON.stringify(stays)],
    ),
  );

  await migrateDatabase(databaseUrl);

  const server = await startTestServer({
    environment: { DATABASE_URL: databaseUrl },
  });
  const voucher = await fetchVoucher(await server.signInStaff(), booking);
  expect(voucher.stays).toEqual(stays);
});

test("a cancelled booking's pass reserves no driver or hotel", async () => {
  const databaseUrl = await createStoredDatabase(19, 'release1/data.sql');
  await runWithConnection(databaseUrl, (client) =>
    client.query(
      `UPDATE public.bookings SET status = 'cancelled' WHERE id = $1`,
      [booking.id],
    ),
  );

  await migrateDatabase(databaseUrl);

  const { rows } = await runWithConnection(databaseUrl, (client) =>
    client.query(
      'SELECT DISTINCT status FROM reservations WHERE booking_id = $1',
      [booking.id],
    ),
  );
  expect(rows).toEqual([{ status: 'cancelled' }]);
});
