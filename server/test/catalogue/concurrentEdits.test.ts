import { expect, test } from 'vitest';
import { buildBookingRequest, setUpDeparture } from '../support/builders.ts';
import {
  fetchFieldValues,
  setUpPackage,
} from '../support/catalogueBuilders.ts';
import { raceOnRow } from '../support/races.ts';

test('two simultaneous weekly requests add each date once', async () => {
  const { server, staff, travelPackage } = await setUpPackage();
  const { id } = travelPackage;
  const postWeeklyDepartures = () =>
    staff.post('/staff/departures/weekly', {
      packageId: id,
      startDate: '2027-08-01',
      untilDate: '2027-08-14',
      seatsTotal: 12,
    });

  await raceOnRow(server, { table: 'packages', id }, [
    postWeeklyDepartures,
    postWeeklyDepartures,
  ]);

  const dates = await fetchFieldValues(
    staff,
    `/staff/packages/${id}/departures`,
    'startDate',
  );
  expect(dates).toEqual(['2027-08-01', '2027-08-08']);
});

test('a date change that waits for a booking is rejected', async () => {
  const { server, traveller, departure } = await setUpDeparture();
  const staff = await server.signInStaff();
  const { id } = departure;

  const responses = await raceOnRow(server, { table: 'departures', id }, [
    () => traveller.post('/bookings', buildBookingRequest(departure)),
    () => staff.patch(`/staff/departures/${id}`, { startDate: '2027-07-21' }),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([201, 409]);
});
