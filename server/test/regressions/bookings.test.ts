import { countBy, range } from 'es-toolkit';
import { afterEach, expect, test, vi } from 'vitest';
import {
  buildBookingRequest,
  createTestBooking,
  setUpDeparture,
} from '../support/builders.ts';

afterEach(() => vi.unstubAllEnvs());

test('20 users who book the last seat at once make one booking', async () => {
  const { server, departure } = await setUpDeparture({ seatsTotal: 1 });
  const travellers = await Promise.all(
    range(20).map((index) => server.signIn(`user${index}@example.com`)),
  );
  const request = buildBookingRequest(departure, { travellers: 1 });

  const responses = await Promise.all(
    travellers.map((traveller) => traveller.post('/bookings', request)),
  );

  expect(countBy(responses, ({ status }) => status)).toEqual({
    201: 1,
    409: 19,
  });
  expect(countBy(responses, ({ body }) => body.message)).toMatchObject({
    'Only 0 seats left': 19,
  });
});

test.each([
  ['UTC', '2027-07-13T18:29:59Z', 5_200_00],
  ['UTC', '2027-07-13T18:30:00Z', 25_998_00],
  ['America/Los_Angeles', '2027-07-13T18:29:59Z', 5_200_00],
  ['America/Los_Angeles', '2027-07-13T18:30:00Z', 25_998_00],
])(
  'in time zone %s, a booking at %s for 20 July has %i paise due now',
  async (timeZone, instant, advancePaise) => {
    vi.stubEnv('TZ', timeZone);
    const { server, traveller, departure } = await setUpDeparture();
    await server.advanceClockTo(instant);

    const booking = await createTestBooking(traveller, departure);

    expect(booking).toMatchObject({ advancePaise, startDate: '2027-07-20' });
  },
);
