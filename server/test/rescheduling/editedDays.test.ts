import { expect, test } from 'vitest';
import { changeTestBooking } from '../support/changes.ts';
import { closeSonmarg, setUpSonmargTrip } from '../support/closures.ts';
import { createTestDeparture } from '../support/builders.ts';
import { readBody } from '../support/serverClient.ts';

/**
 * The booking visits Sonmarg on day 3, and its package on day 2. Sonmarg is closed on
 * 12 August, and departures start on 10 and 11 August.
 */
async function setUpEditedDays() {
  const { server, staff, departure, booking } = await setUpSonmargTrip();
  await changeTestBooking(staff, booking, {
    days: [
      { day: 2, text: 'At leisure.', destinationIds: [] },
      { day: 3, text: 'The glacier.', destinationIds: ['sonmarg'] },
    ],
  });
  const { packageId } = departure;
  const createDeparture = (startDate: string) =>
    createTestDeparture(server, { packageId, startDate });
  const closedDeparture = await createDeparture('2027-08-10');
  const openDeparture = await createDeparture('2027-08-11');
  await closeSonmarg(staff, '2027-08-12');
  const path = `/bookings/${booking.id}`;
  return {
    closedDeparture,
    openDeparture,
    requestMove: (target) => staff.post(`${path}/reschedule`, target),
    fetchOptions: () =>
      readBody(
        staff.get(`${path}/reschedule-options`).query({ month: '2027-08' }),
      ),
    staff,
  };
}

test("a move is refused when the booking's own day is closed", async () => {
  const { closedDeparture, requestMove } = await setUpEditedDays();

  const { body } = await requestMove({ departureId: closedDeparture.id });

  expect(body.code).toBe('sales_closed');
});

test("a move is allowed when only the package's day is closed", async () => {
  const { openDeparture, requestMove } = await setUpEditedDays();

  await requestMove({ departureId: openDeparture.id }).expect(200);
});

test("a move back to a private date is refused when the booking's own day is closed", async () => {
  const { staff, requestMove } = await setUpEditedDays();
  await readBody(requestMove({ startDate: '2027-09-01' }));
  await readBody(requestMove({ startDate: '2027-09-10' }));
  await closeSonmarg(staff, '2027-09-03');

  const { body } = await requestMove({ startDate: '2027-09-01' });

  expect(body.code).toBe('sales_closed');
});

test("the offered departures follow the booking's own days", async () => {
  const { fetchOptions } = await setUpEditedDays();

  const { departures } = await fetchOptions();

  expect(departures).toMatchObject([{ startDate: '2027-08-11' }]);
});

test("the offered calendar follows the booking's own days", async () => {
  const { fetchOptions } = await setUpEditedDays();

  const { calendar } = await fetchOptions();

  expect(
    calendar.days.filter(({ status }) => status === 'closed'),
  ).toMatchObject([{ date: '2027-08-10' }]);
});
