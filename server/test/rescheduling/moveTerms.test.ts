import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  setUpStaffDeparture,
  createTestStaffBooking,
  recordCashPayment,
} from '../support/staffBuilders.ts';
import {
  createAlternativeDeparture,
  requestReschedule,
  setUpReschedule,
} from '../support/trips.ts';

async function setUpStaffHold({
  from,
  to,
  holdExpiresAt = '2027-03-02T04:30:00Z',
}) {
  const { server, staff, departure } = await setUpStaffDeparture({
    startDate: from,
  });
  const hold = await createTestStaffBooking(staff, departure, {
    holdExpiresAt,
  });
  const target = await createAlternativeDeparture(server, departure, {
    startDate: to,
  });
  return { server, staff, departure, hold, target };
}

test('a move to a later date counts the money paid as the new advance', async () => {
  const { staff, hold, target } = await setUpStaffHold({
    from: '2027-03-03',
    to: '2027-05-11',
  });
  await recordCashPayment(staff, hold, 10_000_00);

  const response = await requestReschedule(staff, hold, target);

  expect(response.body).toMatchObject({
    status: 'advance_paid',
    advancePaise: 5_200_00,
    duePaise: 15_998_00,
    balanceDueDate: '2027-05-04',
  });
});

test('a move to within 7 days makes the whole total the advance', async () => {
  const { staff, hold, target } = await setUpStaffHold({
    from: '2027-05-11',
    to: '2027-03-03',
  });

  const response = await requestReschedule(staff, hold, target);

  expect(response.body.advancePaise).toBe(25_998_00);
});

test('a moved hold ends with the start date of its new trip', async () => {
  const { staff, hold, target } = await setUpStaffHold({
    from: '2027-05-11',
    to: '2027-03-03',
    holdExpiresAt: '2027-04-01T04:30:00Z',
  });

  const response = await requestReschedule(staff, hold, target);

  expect(response.body.holdExpiresAt).toBe('2027-03-03T18:30:00.000Z');
});

test('a booking with nothing paid gains no minimum fee', async () => {
  const { staff, hold, target } = await setUpStaffHold({
    from: '2027-03-03',
    to: '2027-05-11',
  });

  const response = await requestReschedule(staff, hold, target);

  expect(response.body.refundWindows[0].feePct).toBe(0);
});

test('moving a booking back restores its fees and due date', async () => {
  const { staff, booking, departure, target } = await setUpReschedule({
    to: '2027-03-04',
  });
  await readBody(requestReschedule(staff, booking, target));

  const { body } = await requestReschedule(staff, booking, departure);

  expect(body.refundWindows[0].feePct).toBe(0);
  expect(body.balanceDueDate).toBe('2027-07-13');
});

test('moving a hold back restores its end', async () => {
  const { staff, hold, departure, target } = await setUpStaffHold({
    from: '2027-05-11',
    to: '2027-03-03',
    holdExpiresAt: '2027-04-01T04:30:00Z',
  });
  await readBody(requestReschedule(staff, hold, target));

  const response = await requestReschedule(staff, hold, departure);

  expect(response.body.holdExpiresAt).toBe('2027-04-01T04:30:00.000Z');
});

test('the options mark the departure that undoes the last move', async () => {
  const { staff, booking, departure, target } = await setUpReschedule();
  await readBody(requestReschedule(staff, booking, target));

  const response = await staff.get(
    `/bookings/${booking.id}/reschedule-options`,
  );

  expect(response.body.departures).toMatchObject([
    { id: departure.id, isUndo: true },
  ]);
});
