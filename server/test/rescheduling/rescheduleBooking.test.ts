import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  createTestBooking,
  createTestDeparture,
  fetchSeatsBooked,
  HOLD_SECONDS,
  moveTestBooking,
  UNKNOWN_ID,
} from '../support/builders.ts';
import {
  fetchCancellationQuote,
  requestCancellation,
} from '../support/money.ts';
import { recordPushes } from '../support/push.ts';
import {
  createAlternativeDeparture,
  createTestAdvisory,
  fetchVoucher,
  requestReschedule,
  saveTestOverride,
  saveTestVoucher,
  setUpReschedule,
} from '../support/trips.ts';

test('the options are the open departures of the package that fit the party', async () => {
  const { server, staff, booking, target } = await setUpReschedule({
    from: '2027-03-10',
  });
  await createAlternativeDeparture(server, target, {
    startDate: '2027-09-01',
    seatsTotal: 1,
  });
  await createAlternativeDeparture(server, target, { startDate: '2027-07-20' });
  await createTestAdvisory(staff);
  await createTestDeparture(server, { startDate: '2027-09-02' });

  const { body } = await staff.get(
    `/bookings/${booking.id}/reschedule-options`,
  );

  expect(body).toMatchObject({
    minimumFeePct: 50,
    departures: [{ id: target.id, balanceDueDate: '2027-08-13' }],
  });
});

test('the seats move to the new departure', async () => {
  const { server, staff, departure, booking, target } = await setUpReschedule();

  await requestReschedule(staff, booking, target);

  expect(await fetchSeatsBooked(server, departure)).toBe(0);
  expect(await fetchSeatsBooked(server, target)).toBe(2);
});

test('the booking keeps its amounts after a price rise', async () => {
  const { staff, booking, target } = await setUpReschedule();
  await readBody(
    staff.patch(`/staff/packages/${booking.packageId}`, {
      pricePerPersonPaise: 20_000_00,
    }),
  );

  const { body } = await requestReschedule(staff, booking, target);

  expect(body).toMatchObject({
    status: 'advance_paid',
    totalPaise: 25_998_00,
    duePaise: 20_798_00,
  });
});

test.for([
  ['2027-08-20', '2027-08-13'],
  ['2027-03-05', '2027-03-01'],
  ['2027-03-01', '2027-03-01'],
])(
  'after a move to %s the balance is due on %s',
  async ([to, expectedDueDate]) => {
    const { staff, booking, target } = await setUpReschedule({ to });

    const { body } = await requestReschedule(staff, booking, target);

    expect(body.balanceDueDate).toBe(expectedDueDate);
  },
);

test('a reminder that was sent is sent again for the new due date', async () => {
  const { server, staff, traveller, booking, target } = await setUpReschedule({
    from: '2027-03-11',
    to: '2027-03-20',
  });
  await server.runBackgroundWork();
  await requestReschedule(staff, booking, target);
  const listPushes = await recordPushes(server, traveller);

  await server.advanceClockTo('2027-03-10T03:30:00Z');

  expect(await listPushes()).toMatchObject([
    { title: 'Balance due in 3 days' },
  ]);
});

test('the fee on the day of the move stays as a minimum', async () => {
  const { staff, traveller, booking, target } = await setUpReschedule({
    from: '2027-03-10',
  });

  await requestReschedule(staff, booking, target).expect(200);

  expect((await fetchCancellationQuote(traveller, booking)).feePct).toBe(50);
});

test('a second move keeps the minimum fee of the first', async () => {
  const { server, staff, traveller, booking, target } = await setUpReschedule({
    from: '2027-03-10',
  });
  const laterTarget = await createAlternativeDeparture(server, target, {
    startDate: '2027-09-20',
  });
  await requestReschedule(staff, booking, target).expect(200);

  await requestReschedule(staff, booking, laterTarget).expect(200);

  expect((await fetchCancellationQuote(traveller, booking)).feePct).toBe(50);
});

test('an unpaid hold moves with no minimum fee', async () => {
  const { staff, traveller, departure, target } = await setUpReschedule({
    from: '2027-03-10',
  });
  const hold = await createTestBooking(traveller, departure);

  const { body } = await requestReschedule(staff, hold, target);

  expect(body.refundWindows[0].feePct).toBe(0);
});

test("a booking's own pickup follows it", async () => {
  const { staff, traveller, booking, target } = await setUpReschedule();
  const pickup = { time: '14:30', location: 'Ghat 9' };
  await saveTestOverride(staff, booking, { pickup }).expect(200);
  await saveTestVoucher(staff, target);

  await requestReschedule(staff, booking, target);

  expect((await fetchVoucher(traveller, booking)).pickup).toEqual(pickup);
});

test('the move is logged with its author', async () => {
  const { server, staff, booking, target } = await setUpReschedule();

  await requestReschedule(staff, booking, target);

  const { rows } = await server.context.pool.query(
    'SELECT description, actor_id AS changed_by FROM audit_events WHERE booking_id IS NOT NULL',
  );
  expect(rows).toEqual([
    {
      description: 'Moved from 20 Jul 2027 to 20 Aug 2027',
      changed_by: staff.user.id,
    },
  ]);
});

test('the traveller is told the new date', async () => {
  const { server, staff, traveller, booking, target } = await setUpReschedule();
  const listPushes = await recordPushes(server, traveller);

  await requestReschedule(staff, booking, target);

  expect(await listPushes()).toMatchObject([
    { body: 'Dal Lake Romance now starts on 20 Aug 2027.' },
  ]);
});

test('a departure of another package is rejected', async () => {
  const { server, staff, booking } = await setUpReschedule();

  const { body } = await requestReschedule(
    staff,
    booking,
    await createTestDeparture(server),
  );

  expect(body.code).toBe('different_package');
});

test('a closed departure is rejected', async () => {
  const { staff, booking, target } = await setUpReschedule();
  await createTestAdvisory(staff, { endDate: '2027-08-31' });

  const { body } = await requestReschedule(staff, booking, target);

  expect(body.code).toBe('sales_closed');
});

test('a departure that started yesterday is rejected', async () => {
  const { server, staff, booking, target } = await setUpReschedule({
    to: '2027-03-02',
  });
  await server.advanceClockTo('2027-03-02T18:30:00Z');

  const { body } = await requestReschedule(staff, booking, target);

  expect(body.code).toBe('sales_closed');
});

test('an unknown departure is not found', async () => {
  const { staff, booking } = await setUpReschedule();

  const response = await requestReschedule(staff, booking, { id: UNKNOWN_ID });

  expect(response.status).toBe(404);
});

test('a trip that has started cannot move', async () => {
  const { server, staff, booking, target } = await setUpReschedule();
  await moveTestBooking(server, booking, ['confirmed', 'on_trip']);

  const { body } = await requestReschedule(staff, booking, target);

  expect(body.code).toBe('trip_started');
});

test('a cancelled booking cannot move', async () => {
  const { staff, booking, target } = await setUpReschedule();
  await requestCancellation(staff, booking);

  const { body } = await requestReschedule(staff, booking, target);

  expect(body.code).toBe('booking_ended');
});

test('an ended hold cannot move before the expiry task runs', async () => {
  const { server, staff, traveller, departure, target } =
    await setUpReschedule();
  const hold = await createTestBooking(traveller, departure);
  server.context.clock.advance(HOLD_SECONDS);

  const { body } = await requestReschedule(staff, hold, target);

  expect(body.code).toBe('booking_ended');
});

test('a traveller cannot move a booking without a closure', async () => {
  const { traveller, booking, target } = await setUpReschedule();

  const { body } = await requestReschedule(traveller, booking, target);

  expect(body.code).toBe('no_closure');
});
