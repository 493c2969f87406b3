import { expect, test } from 'vitest';
import { fetchItems, readBody } from '../support/serverClient.ts';
import {
  fetchBooking,
  settleTestPayment,
  startTestPayment,
  UNKNOWN_ID,
} from '../support/builders.ts';
import { cancelAndRefund, requestCancellation } from '../support/money.ts';
import { recordPushes } from '../support/push.ts';
import { raceOnRow } from '../support/races.ts';
import { findReconciliationErrors } from '../support/reconciliation.ts';
import {
  fetchActivity,
  recordAndVoidCash,
  recordCashPayment,
  requestVoid,
} from '../support/staffBuilders.ts';
import { openTestSocket } from '../support/testSocket.ts';
import { setUpTrip } from '../support/trips.ts';

const EXPORT_RANGE = { startDate: '2027-03-01', endDate: '2027-03-31' };

/** Starts a server with a ₹5,200 advance by UPI, and then `amountPaise` in cash. */
async function setUpCashPayment(
  amountPaise = 1_000_00,
  departureOverrides = {},
) {
  const fixture = await setUpTrip(departureOverrides);
  const { payments } = await recordCashPayment(
    fixture.staff,
    fixture.booking,
    amountPaise,
  );
  return { ...fixture, cashPayment: payments.at(-1) };
}

test("a voided payment leaves the booking's payments and its paid amount", async () => {
  const { staff, cashPayment } = await setUpCashPayment();

  const booking = await readBody(requestVoid(staff, cashPayment));

  expect(booking).toMatchObject({
    paidPaise: 5_200_00,
    duePaise: 20_798_00,
    payments: [{ method: 'upi' }],
  });
});

test('the activity keeps the payment, and shows who voided it, when and why', async () => {
  const { server, staff, booking, cashPayment } = await setUpCashPayment();
  const colleague = await server.signInStaff('bilal.dar@example.com');
  await server.advanceClock(60);

  await readBody(requestVoid(colleague, cashPayment, 'It was for PM-7K4Q2X'));

  const { items } = await fetchActivity(staff, booking);
  expect(items[0]).toMatchObject({
    kind: 'void',
    description: '₹1,000 voided · Cash',
    note: 'It was for PM-7K4Q2X',
    actorName: 'Bilal Dar',
    at: '2027-03-01T04:31:00.000Z',
  });
  expect(items).toContainEqual(
    expect.objectContaining({
      description: '₹1,000 received · Cash',
      at: '2027-03-01T04:30:00.000Z',
    }),
  );
});

test('the activity offers only recorded payments, each with the status after its void', async () => {
  const { staff, booking, cashPayment } = await setUpCashPayment(20_798_00);

  const { voidablePayments } = await fetchActivity(staff, booking);

  expect(voidablePayments).toMatchObject([
    {
      id: cashPayment.id,
      amountPaise: 20_798_00,
      statusAfterVoid: 'advance_paid',
    },
  ]);
});

test("a voided payment leaves Today's takings", async () => {
  const { staff, cashPayment } = await setUpCashPayment();

  await readBody(requestVoid(staff, cashPayment));

  const { collectedByDay } = await readBody(staff.get('/staff/today'));
  expect(collectedByDay.at(-1).amountPaise).toBe(5_200_00);
});

test('the payments export shows a voided payment with its reversal', async () => {
  const { staff, cashPayment } = await setUpCashPayment();

  await readBody(requestVoid(staff, cashPayment));

  const { text } = await staff
    .get('/staff/exports/payments')
    .query(EXPORT_RANGE);
  expect(text.split('\r\n').slice(1, -1)).toEqual([
    expect.stringContaining('UPI'),
    expect.stringContaining('"Payment","Reversed",1000,'),
    expect.stringContaining('"Correction","Completed",-1000,'),
  ]);
});

test("a void refreshes the traveller's tracker when the status stays", async () => {
  const { server, staff, traveller, cashPayment } = await setUpCashPayment();
  const { listEvents } = await openTestSocket(server, traveller);

  await readBody(requestVoid(staff, cashPayment));

  await expect
    .poll(() => listEvents('cache:invalidate'))
    .toMatchObject([{ tags: ['Bookings'] }]);
});

test('the traveller is told of a void, without its reason', async () => {
  const { server, staff, traveller, cashPayment } = await setUpCashPayment();
  const listPushes = await recordPushes(server, traveller);

  await readBody(requestVoid(staff, cashPayment));

  expect(await listPushes()).toMatchObject([
    {
      body: 'We removed ₹1,000 that we had recorded by mistake for Dal Lake Romance.',
    },
  ]);
});

test('a void needs a reason', async () => {
  const { staff, cashPayment } = await setUpCashPayment();

  const response = await requestVoid(staff, cashPayment, ' ');

  expect(response.body.fieldErrors).toEqual({
    reason: 'Say why you are voiding this.',
  });
});

test('a gateway payment cannot be voided', async () => {
  const { staff, payment } = await setUpTrip();

  expect((await requestVoid(staff, payment)).body.code).toBe('not_recorded');
});

test('an unknown payment is not found', async () => {
  const { staff } = await setUpTrip();

  expect((await requestVoid(staff, { id: UNKNOWN_ID })).status).toBe(404);
});

test('a payment that has been partly returned cannot be voided', async () => {
  const { server, staff, traveller, booking, cashPayment } =
    await setUpCashPayment();
  const { refunds } = await cancelAndRefund(server, traveller, booking, {
    amountPaise: 100_00,
    reason: 'Agreed',
  });
  await readBody(staff.post(`/staff/refunds/${refunds[0].id}/manual-return`));

  const response = await requestVoid(staff, cashPayment);

  expect(response.body.code).toBe('payment_refunded');
});

test('a void reduces a refund that awaits approval', async () => {
  const { staff, traveller, booking, cashPayment } = await setUpCashPayment();
  await requestCancellation(traveller, booking);

  const { status, refunds } = await readBody(requestVoid(staff, cashPayment));

  expect(status).toBe('cancelled');
  expect(refunds).toMatchObject([
    { status: 'requested', amountPaise: 5_200_00, policyAmountPaise: 5_200_00 },
  ]);
});

test('a void removes a requested refund when the fee takes what is left', async () => {
  const { staff, traveller, booking, cashPayment } = await setUpCashPayment(
    20_798_00,
    { startDate: '2027-03-11' },
  );
  await requestCancellation(traveller, booking);

  await readBody(requestVoid(staff, cashPayment));

  expect(await fetchItems(staff, '/staff/refunds')).toEqual([]);
});

test('an attempt that was open during a void is credited, and the voided amount stays due', async () => {
  const { staff, traveller, booking, cashPayment } = await setUpCashPayment();
  const attempt = await startTestPayment(traveller, booking);
  await readBody(requestVoid(staff, cashPayment));

  await settleTestPayment(traveller, attempt);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    duePaise: 1_000_00,
    refunds: [],
  });
});

test('a payment link keeps its address and asks for the new amount', async () => {
  const { staff, booking } = await setUpTrip();
  const createLink = () =>
    readBody(staff.post(`/staff/bookings/${booking.id}/payment-link`));
  const { url } = await createLink();

  await recordAndVoidCash(staff, booking, 20_798_00);

  expect(await createLink()).toEqual({ url, amountPaise: 20_798_00 });
});

test('a late retry of the request that recorded a voided payment records nothing', async () => {
  const { staff, booking } = await setUpTrip();
  const recordPayment = () =>
    readBody(
      staff
        .post(`/staff/bookings/${booking.id}/payments`, {
          method: 'cash',
          amountPaise: 1_000_00,
        })
        .set('Idempotency-Key', 'key-1'),
    );
  const { payments } = await recordPayment();
  await readBody(requestVoid(staff, payments.at(-1)));

  expect((await recordPayment()).paidPaise).toBe(5_200_00);
});

test('two concurrent voids of one payment void it once', async () => {
  const { server, staff, booking, cashPayment } = await setUpCashPayment();

  const responses = await raceOnRow(
    server,
    { table: 'bookings', id: booking.id },
    [
      () => requestVoid(staff, cashPayment),
      () => requestVoid(staff, cashPayment),
    ],
  );

  expect(responses.map(({ body }) => body.paidPaise)).toEqual([
    5_200_00, 5_200_00,
  ]);
});

test('a void that races the approval of a refund lowers that refund', async () => {
  const { server, staff, traveller, booking, cashPayment } =
    await setUpCashPayment();
  const refund = await requestCancellation(traveller, booking);

  const [, response] = await raceOnRow(
    server,
    { table: 'bookings', id: booking.id },
    [
      () => staff.post(`/staff/refunds/${refund.id}/approve`),
      () => requestVoid(staff, cashPayment),
    ],
  );

  expect(response.body.refunds).toMatchObject([{ amountPaise: 5_200_00 }]);
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});
