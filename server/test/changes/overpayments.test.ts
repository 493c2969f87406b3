import { expect, test } from 'vitest';
import {
  fetchBooking,
  fetchWalletPaise,
  payTestBooking,
  startTestPayment,
  settleTestPayment,
  moveTestBooking,
} from '../support/builders.ts';
import {
  setUpPaidCouple,
  changeTestBooking,
  buildCredit,
  EXTRA_NIGHT,
  setUpCouple,
} from '../support/changes.ts';
import { cancelAndRefund } from '../support/money.ts';
import { readBody } from '../support/serverClient.ts';
import { recordCashPayment, requestVoid } from '../support/staffBuilders.ts';
import { registerOperator, fetchTaxDocuments } from '../support/tax.ts';

/** ₹35,000 is paid, and a credit has lowered the total. */
async function setUpOverpayment({
  creditPaise = 4_500_00,
  method = 'card',
} = {}) {
  const fixture = await setUpPaidCouple(method);
  const { server, staff } = fixture;
  const booking = await changeTestBooking(staff, fixture.booking, {
    adjustments: [buildCredit(creditPaise)],
  });
  const requestApproval = (approval = {}) =>
    staff.post(`/staff/refunds/${booking.refunds[0].id}/approve`, approval);
  async function approveRefund(approval = {}) {
    await readBody(requestApproval(approval));
    await server.runBackgroundWork();
    return fetchBooking(staff, booking);
  }
  return { ...fixture, booking, requestApproval, approveRefund };
}

test('a credit of ₹4,500 on a paid booking gives a refund that awaits approval', async () => {
  const { booking } = await setUpOverpayment();

  expect(booking).toMatchObject({
    totalPaise: 30_500_00,
    status: 'fully_paid',
    refunds: [
      { amountPaise: 4_500_00, status: 'requested', reason: 'booking_change' },
    ],
    statement: {
      chargedPaise: 30_500_00,
      receivedPaise: 35_000_00,
      refundOwedPaise: 4_500_00,
      waivedPaise: 0,
      duePaise: 0,
    },
  });
});

test('approval returns the overpayment', async () => {
  const { approveRefund } = await setUpOverpayment();

  expect(await approveRefund()).toMatchObject({
    paidPaise: 30_500_00,
    statement: { refundedPaise: 4_500_00, refundOwedPaise: 0, duePaise: 0 },
  });
});

test.each([
  [-1_000_00, [{ amountPaise: 5_500_00 }], 0],
  [1_000_00, [{ amountPaise: 3_500_00 }], 0],
  [6_000_00, [], 1_500_00],
])(
  'a later adjustment of %i leaves the refunds %o and %i due',
  async (amountPaise, refunds, duePaise) => {
    const { staff, booking } = await setUpOverpayment();

    const changed = await changeTestBooking(staff, booking, {
      adjustments: [{ ...EXTRA_NIGHT, amountPaise }],
    });

    expect(changed).toMatchObject({ refunds, duePaise });
  },
);

test('approving less adds a line for the kept money', async () => {
  const { approveRefund } = await setUpOverpayment();

  const booking = await approveRefund({
    amountPaise: 4_000_00,
    reason: 'The ticket office kept ₹500',
  });

  expect(booking).toMatchObject({
    totalPaise: 31_000_00,
    paidPaise: 31_000_00,
  });
  expect(booking.lines.at(-1)).toMatchObject({
    amountPaise: 500_00,
    reason: 'The ticket office kept ₹500',
  });
});

test.each([
  [
    { amountPaise: 4_000_00 },
    'Say why the rest is kept. The traveller sees this.',
  ],
  [
    { amountPaise: 5_000_00, reason: 'Goodwill' },
    'Only ₹4,500 is overpaid. To return more, add a credit to the booking.',
  ],
])('the approval %o is rejected', async (approval, message) => {
  const { requestApproval } = await setUpOverpayment();

  expect((await requestApproval(approval)).body.message).toBe(message);
});

test('a cancellation absorbs the refund, with its fee on the new total', async () => {
  const { server, booking } = await setUpOverpayment();
  await server.advanceClockTo('2027-06-30T04:30:00Z');
  const traveller = await server.signIn();

  const cancelled = await readBody(
    traveller.post(`/bookings/${booking.id}/cancel`),
  );

  expect(cancelled).toMatchObject({
    refunds: [{ amountPaise: 28_900_00, reason: 'cancellation' }],
    statement: { feePaise: 6_100_00 },
  });
});

test('voiding cash shrinks the refund', async () => {
  const { staff, booking } = await setUpCouple();
  await recordCashPayment(staff, booking, 34_000_00);
  const { payments } = await recordCashPayment(staff, booking, 1_000_00);
  await changeTestBooking(staff, booking, {
    adjustments: [buildCredit(4_500_00)],
  });

  const { refunds } = await readBody(requestVoid(staff, payments[1]));

  expect(refunds).toMatchObject([{ amountPaise: 3_500_00 }]);
});

// The advance earns ₹140, and the ₹28,000 balance ₹500.
test.each([
  [3_000_00, 640_00],
  [8_000_00, 540_00],
  [30_000_00, 100_00],
])('a refund of %i leaves cashback of %i', async (creditPaise, walletPaise) => {
  const { traveller, approveRefund } = await setUpOverpayment({
    creditPaise,
    method: 'upi',
  });

  await approveRefund();

  expect(await fetchWalletPaise(traveller)).toBe(walletPaise);
});

test('a charge that ends the overpayment restores the cashback', async () => {
  const { staff, traveller, booking } = await setUpOverpayment({
    creditPaise: 8_000_00,
    method: 'upi',
  });

  await changeTestBooking(staff, booking, {
    adjustments: [{ ...EXTRA_NIGHT, amountPaise: 8_000_00 }],
  });

  expect(await fetchWalletPaise(traveller)).toBe(640_00);
});

test('a cancellation does not reverse the cashback of an overpayment twice', async () => {
  const { server, traveller, booking } = await setUpOverpayment({
    creditPaise: 8_000_00,
    method: 'upi',
  });

  const { refunds } = await cancelAndRefund(server, traveller, booking);

  expect(refunds).toMatchObject([
    { amountPaise: 35_000_00, rewardDeductionPaise: 0 },
  ]);
  expect(await fetchWalletPaise(traveller)).toBe(0);
});

test('a payment in flight when the total falls is applied, and its surplus refunded', async () => {
  const { server, staff, traveller, booking } = await setUpCouple();
  await payTestBooking(traveller, booking);
  const payment = await startTestPayment(traveller, booking);
  await changeTestBooking(staff, booking, {
    adjustments: [buildCredit(4_500_00)],
  });

  await settleTestPayment(traveller, payment);
  await server.runBackgroundWork();

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'fully_paid',
    paidPaise: 30_500_00,
    refunds: [
      { reason: 'surplus', amountPaise: 4_500_00, status: 'succeeded' },
    ],
  });
});

test.each([
  [-5_000_00, 'created'],
  [5_000_00, 'failed'],
])(
  "an adjustment of %i leaves the advance's open attempt %s",
  async (amountPaise, status) => {
    const { staff, traveller, booking } = await setUpCouple();
    await startTestPayment(traveller, booking);

    const changed = await changeTestBooking(staff, booking, {
      adjustments: [{ ...EXTRA_NIGHT, amountPaise }],
    });

    expect(changed.payments).toMatchObject([{ status }]);
  },
);

test('a credit after the invoice issues a credit note, and a charge a debit note', async () => {
  const { server, staff, booking } = await setUpPaidCouple();
  await registerOperator(staff);
  await moveTestBooking(server, booking, ['confirmed', 'on_trip', 'completed']);

  await changeTestBooking(staff, booking, {
    adjustments: [buildCredit(2_000_00)],
  });
  await changeTestBooking(staff, booking, { adjustments: [EXTRA_NIGHT] });

  expect((await fetchTaxDocuments(staff, booking)).slice(-3)).toMatchObject([
    { kind: 'invoice', totalPaise: 35_000_00 },
    { kind: 'credit_note', totalPaise: 2_000_00 },
    { kind: 'debit_note', totalPaise: 4_500_00 },
  ]);
});
