import {
  createPaidBooking,
  createTestDeparture,
  createTestPackage,
} from './builders.ts';
import { startTestServer, type TestServer } from './testServer.ts';
import { createTestAdvisory } from './trips.ts';

/** Four days. No day names Srinagar. */
export const SONMARG_TRIP = {
  title: 'Meadows of Gold',
  destinationIds: ['srinagar', 'sonmarg', 'pahalgam'],
  itinerary: [
    { day: 1, text: 'Arrive.' },
    {
      day: 2,
      title: 'Sonmarg',
      text: 'The glacier.',
      destinationIds: ['sonmarg'],
    },
    {
      day: 4,
      title: 'Pahalgam',
      text: 'The river.',
      destinationIds: ['pahalgam'],
    },
  ],
};

/** It starts on 20 July 2027, so it visits Sonmarg on the 21st. */
export async function createSonmargDeparture(
  server: TestServer,
  packageOverrides = {},
) {
  const { id } = await createTestPackage(server, {
    ...SONMARG_TRIP,
    ...packageOverrides,
  });
  return createTestDeparture(server, { packageId: id });
}

export function closeSonmarg(staff, startDate: string, endDate = startDate) {
  return createTestAdvisory(staff, {
    destinationId: 'sonmarg',
    text: 'The road is shut.',
    startDate,
    endDate,
  });
}

export async function setUpSonmargTrip(packageOverrides = {}) {
  const server = await startTestServer();
  const departure = await createSonmargDeparture(server, packageOverrides);
  const traveller = await server.signIn();
  const booking = await createPaidBooking(traveller, departure);
  return {
    server,
    departure,
    traveller,
    booking,
    staff: await server.signInStaff(),
  };
}

export async function fetchNeedsChoice(client, booking) {
  const { body } = await client
    .get(`/bookings/${booking.id}/advisories`)
    .expect(200);
  return body.needsClosureChoice;
}
