import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  fetchBooking,
  fetchSeatsBooked,
  settleTestPayment,
} from '../support/builders.ts';
import {
  cancelAsOperator,
  createTestStaffBooking,
  recordCashPayment,
  setUpStaffDeparture,
} from '../support/staffBuilders.ts';

const HOLD_END = '2027-03-02T04:30:00Z';

async function setUpStaffBooking() {
  const fixture = await setUpStaffDeparture();
  const booking = await createTestStaffBooking(
    fixture.staff,
    fixture.departure,
    {
      holdExpiresAt: HOLD_END,
    },
  );
  return { ...fixture, booking };
}

test.each([
  [2_000_00, 'pending_payment'],
  [5_200_00, 'advance_paid'],
  [25_998_00, 'fully_paid'],
])(
  '%i paise in cash leaves the booking %s',
  async (amountPaise, expectedStatus) => {
    const { staff, booking } = await setUpStaffBooking();

    const paidBooking = await recordCashPayment(staff, booking, amountPaise);

    expect(paidBooking.status).toBe(expectedStatus);
  },
);

test('the customer pays the advance through a payment link, hours later', async () => {
  const { server, staff, booking } = await setUpStaffBooking();
  const { url } = await readBody(
    staff.post(`/staff/bookings/${booking.id}/payment-link`),
  );
  await server.advanceClockTo('2027-03-01T15:00:00Z');
  await server.guest
    .post(new URL(url).pathname)
    .type('form')
    .send({ payerName: 'Aarav Sharma' });
  const { payments } = await fetchBooking(staff, booking);

  await settleTestPayment(staff, payments[0]);

  expect(await fetchBooking(staff, booking)).toMatchObject({
    status: 'advance_paid',
    paidPaise: 5_200_00,
  });
});

test('an unpaid phone booking expires at its hold end and releases its seats', async () => {
  const { server, staff, departure, booking } = await setUpStaffBooking();

  await server.advanceClockTo(HOLD_END);

  expect((await fetchBooking(staff, booking)).status).toBe('expired');
  expect(await fetchSeatsBooked(server, departure)).toBe(0);
});

test('a phone booking with any money recorded does not expire', async () => {
  const { server, staff, booking } = await setUpStaffBooking();
  await recordCashPayment(staff, booking, 500_00);

  await server.advanceClockTo(HOLD_END);

  expect((await fetchBooking(staff, booking)).status).toBe('pending_payment');
});

test('cash cannot be recorded on an expired phone booking', async () => {
  const { server, staff, booking } = await setUpStaffBooking();
  await server.advanceClockTo(HOLD_END);

  const response = await staff.post(`/staff/bookings/${booking.id}/payments`, {
    method: 'cash',
    amountPaise: 5_200_00,
  });

  expect(response.body.code).toBe('hold_expired');
});

test('cancelling a phone booking releases its seats', async () => {
  const { server, staff, departure, booking } = await setUpStaffBooking();

  await cancelAsOperator(staff, booking);

  expect(await fetchSeatsBooked(server, departure)).toBe(0);
});

test('the cash of a cancelled phone booking is returned by hand', async () => {
  const { staff, booking } = await setUpStaffBooking();
  await recordCashPayment(staff, booking, 2_000_00);
  const { refunds } = await cancelAsOperator(staff, booking);

  await readBody(staff.post(`/staff/refunds/${refunds[0].id}/approve`));

  const [refund] = (await fetchBooking(staff, booking)).refunds;
  expect(refund.allocations).toEqual([
    { destination: 'manual', status: 'processing', amountPaise: 2_000_00 },
  ]);
});
