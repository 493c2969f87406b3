import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import { fetchBooking } from '../support/builders.ts';
import { openTestSocket } from '../support/testSocket.ts';
import { setUpTrip } from '../support/trips.ts';

test('corrects the names and keeps the phone', async () => {
  const { staff, traveller, booking } = await setUpTrip();

  await readBody(
    staff.patch(`/staff/bookings/${booking.id}`, {
      travellerNames: [' Arav Sharma ', 'मीरा शर्मा'],
    }),
  );

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    travellerNames: ['Arav Sharma', 'मीरा शर्मा'],
    leadPhone: '+919876543210',
  });
});

test('corrects the phone and keeps the names', async () => {
  const { staff, booking } = await setUpTrip();

  const response = await staff.patch(`/staff/bookings/${booking.id}`, {
    leadPhone: '094190 12345',
  });

  expect(response.body).toMatchObject({
    travellerNames: ['Aarav Sharma', 'Meera Sharma'],
    leadPhone: '+919419012345',
  });
});

test.each([
  [
    { travellerNames: ['Aarav', 'Meera', 'Dev'] },
    { travellerNames: 'Enter a name for each traveller.' },
  ],
  [{ travellerNames: ['Aarav', ''] }, { 'travellerNames.1': 'Enter a name.' }],
  [
    { leadPhone: '12345' },
    { leadPhone: 'Enter a mobile number, such as 98765 43210.' },
  ],
])('reports %j at its field', async (correction, expectedFieldErrors) => {
  const { staff, booking } = await setUpTrip();

  const response = await staff.patch(
    `/staff/bookings/${booking.id}`,
    correction,
  );

  expect(response.body.fieldErrors).toEqual(expectedFieldErrors);
});

test("refreshes the traveller's open screens", async () => {
  const { server, staff, traveller, booking } = await setUpTrip();
  const { listEvents } = await openTestSocket(server, traveller);

  await readBody(
    staff.patch(`/staff/bookings/${booking.id}`, { leadPhone: '94190 12345' }),
  );

  await expect
    .poll(() => listEvents('cache:invalidate'))
    .toContainEqual({
      type: 'cache:invalidate',
      tags: ['Bookings', 'Checklists', 'Vouchers'],
    });
});
