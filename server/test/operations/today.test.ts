import { expect, test } from 'vitest';
import { fetchToday } from '../support/daySheet.ts';
import { readBody } from '../support/serverClient.ts';
import {
  createTestDeparture,
  settleTestPayment,
  startTestPayment,
} from '../support/builders.ts';
import {
  cancelAsOperator,
  createPaidStaffBooking,
  createTestStaffBooking,
  recordCashPayment,
  setUpStaffDeparture,
  setUpProgressedBooking,
} from '../support/staffBuilders.ts';
import { startTestServer } from '../support/testServer.ts';
import { setUpTrip } from '../support/trips.ts';

test('a new operator has nothing collected, due or waiting', async () => {
  const server = await startTestServer();

  const summary = await fetchToday(await server.signInStaff());

  expect(summary).toMatchObject({
    date: '2027-03-01',
    collectedPaise: 0,
    duePaise: 0,
    overdueCount: 0,
    refundActionCount: 0,
    toConfirmCount: 0,
    leavingSoon: [],
  });
});

test('sums seven days of payments, split at midnight in India', async () => {
  const { server, staff, booking } = await setUpTrip();
  await server.advanceClockTo('2027-03-01T18:29:59Z');
  await recordCashPayment(staff, booking, 1_000_00);
  await server.advanceClockTo('2027-03-01T18:30:00Z');
  await recordCashPayment(staff, booking, 300_00);

  const summary = await fetchToday(staff);

  expect(summary.collectedByDay).toEqual([
    { date: '2027-02-24', amountPaise: 0 },
    { date: '2027-02-25', amountPaise: 0 },
    { date: '2027-02-26', amountPaise: 0 },
    { date: '2027-02-27', amountPaise: 0 },
    { date: '2027-02-28', amountPaise: 0 },
    { date: '2027-03-01', amountPaise: 6_200_00 },
    { date: '2027-03-02', amountPaise: 300_00 },
  ]);
});

test.each([
  ['2027-03-07T18:29:59Z', 5_200_00],
  ['2027-03-07T18:30:00Z', 0],
])(
  'at %s, a payment of 1 March adds %i paise to the week',
  async (instant, expectedPaise) => {
    const { server, staff } = await setUpTrip();

    await server.advanceClockTo(instant);

    expect((await fetchToday(staff)).collectedPaise).toBe(expectedPaise);
  },
);

test('a failed payment is not collected', async () => {
  const { staff, traveller, booking } = await setUpTrip();
  const payment = await startTestPayment(traveller, booking);

  await settleTestPayment(traveller, payment, 'failed');

  expect((await fetchToday(staff)).collectedPaise).toBe(5_200_00);
});

test('the amount due omits unpaid holds and cancelled bookings', async () => {
  const { staff, departure } = await setUpTrip();
  await createTestStaffBooking(staff, departure);
  await cancelAsOperator(staff, await createPaidStaffBooking(staff, departure));

  expect((await fetchToday(staff)).duePaise).toBe(20_798_00);
});

test('counts the paid bookings that are not confirmed', async () => {
  const { staff, departure } = await setUpProgressedBooking(['confirmed']);
  await createTestStaffBooking(staff, departure);
  await createPaidStaffBooking(staff, departure);

  expect((await fetchToday(staff)).toConfirmCount).toBe(1);
});

test('counts a balance as overdue on its due date', async () => {
  const { server, staff } = await setUpTrip();
  const departure = await createTestDeparture(server, {
    startDate: '2027-03-08',
  });
  await createPaidStaffBooking(staff, departure);

  expect((await fetchToday(staff)).overdueCount).toBe(1);
});

test('counts a refund that waits for approval', async () => {
  const { staff, booking } = await setUpTrip();

  await cancelAsOperator(staff, booking);

  expect(await fetchToday(staff)).toMatchObject({
    refundActionCount: 1,
    refundApprovalCount: 1,
  });
});

test('does not count a refund to return by hand as one to approve', async () => {
  const { staff, departure } = await setUpStaffDeparture();
  const booking = await createPaidStaffBooking(staff, departure);
  const { refunds } = await cancelAsOperator(staff, booking);

  await readBody(staff.post(`/staff/refunds/${refunds[0].id}/approve`));

  expect(await fetchToday(staff)).toMatchObject({
    refundActionCount: 1,
    refundApprovalCount: 0,
  });
});

test('does not count a refund that is with the gateway', async () => {
  const { staff, booking } = await setUpTrip();
  const { refunds } = await cancelAsOperator(staff, booking);

  await readBody(staff.post(`/staff/refunds/${refunds[0].id}/approve`));

  expect((await fetchToday(staff)).refundActionCount).toBe(0);
});

test('lists the booked departures of the next 14 days, soonest first', async () => {
  const { server, staff } = await setUpStaffDeparture({
    startDate: '2027-03-03',
  });
  const bookDeparture = async (startDate: string) =>
    createTestStaffBooking(
      staff,
      await createTestDeparture(server, { startDate }),
    );
  await bookDeparture('2027-03-16');
  await bookDeparture('2027-03-15');
  await bookDeparture('2027-03-04');

  const { leavingSoon } = await fetchToday(staff);

  expect(leavingSoon).toMatchObject([
    {
      startDate: '2027-03-04',
      packageTitle: 'Dal Lake Romance',
      seatsBooked: 2,
      seatsTotal: 10,
    },
    { startDate: '2027-03-15' },
  ]);
});
