import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  createTestBooking,
  payTestBooking,
  setUpHold,
} from '../support/builders.ts';
import {
  createPaidStaffBooking,
  requestUndo,
  setUpProgressedBooking,
} from '../support/staffBuilders.ts';
import { startTestServer } from '../support/testServer.ts';
import { openTestSocket } from '../support/testSocket.ts';

test('a status change reaches a socket on another server', async () => {
  const { server, traveller, booking } = await setUpHold();
  const otherServer = await startTestServer({
    environment: { DATABASE_URL: server.context.config.databaseUrl },
  });
  const { listEvents } = await openTestSocket(otherServer, traveller);

  await payTestBooking(traveller, booking);

  await expect
    .poll(() => listEvents('booking:stage'))
    .toEqual([
      { type: 'booking:stage', bookingId: booking.id, status: 'advance_paid' },
    ]);
});

test("staff receive the status change of a traveller's booking", async () => {
  const { server, traveller, booking } = await setUpHold();
  const { listEvents } = await openTestSocket(
    server,
    await server.signInStaff(),
  );

  await payTestBooking(traveller, booking);

  await expect
    .poll(() => listEvents('booking:stage'))
    .toMatchObject([{ bookingId: booking.id, status: 'advance_paid' }]);
});

test('a traveller receives only the status changes of their own bookings', async () => {
  const { server, traveller, departure, booking } = await setUpHold();
  const otherTraveller = await server.signIn('rohan.iyer@example.com');
  const otherBooking = await createTestBooking(otherTraveller, departure);
  const { listEvents } = await openTestSocket(server, traveller);

  // Events arrive in order, so a leaked event would precede the traveller's own.
  await payTestBooking(otherTraveller, otherBooking);
  await createPaidStaffBooking(await server.signInStaff(), departure);
  await payTestBooking(traveller, booking);

  await expect
    .poll(() => listEvents('booking:stage'))
    .toMatchObject([{ bookingId: booking.id }]);
});

test('an undo reaches the traveller as a change to the earlier status', async () => {
  const { server, staff, traveller, booking } = await setUpProgressedBooking([
    'confirmed',
  ]);
  const { listEvents } = await openTestSocket(server, traveller);

  await readBody(requestUndo(staff, booking, 'confirmed'));

  await expect
    .poll(() => listEvents('booking:stage').at(-1))
    .toMatchObject({ bookingId: booking.id, status: 'advance_paid' });
});
