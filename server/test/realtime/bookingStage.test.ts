import { expect, test } from 'vitest';
import { payTestBooking, setUpHold } from '../support/builders.ts';
import { startTestServer } from '../support/testServer.ts';
import { openTestSocket } from '../support/testSocket.ts';

test('a stage change reaches a socket on another server', async () => {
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
