import { expect, test } from 'vitest';
import {
  createTestBooking,
  createTestDeparture,
  createTestPackage,
  fetchBooking,
  payTestBooking,
  setUpHold,
  startTestPayment,
} from '../support/builders.ts';
import { setUpBalance } from '../support/money.ts';
import { recordCashPayment } from '../support/staffBuilders.ts';
import { startTestServer } from '../support/testServer.ts';

/** One traveller, so the advance is a fifth of the price. */
async function setUpAdvance(advancePaise: number) {
  const server = await startTestServer();
  const travelPackage = await createTestPackage(server, {
    pricePerPersonPaise: advancePaise * 5,
  });
  const departure = await createTestDeparture(server, {
    packageId: travelPackage.id,
  });
  const traveller = await server.signIn();
  return {
    traveller,
    booking: await createTestBooking(traveller, departure, { travellers: 1 }),
  };
}

test('the options for an advance give its cashback and EMI plans', async () => {
  const { traveller, booking } = await setUpHold();

  const response = await traveller.get(
    `/bookings/${booking.id}/payment-options`,
  );

  expect(response.body.offers).toEqual({
    amountPaise: 5_200_00,
    upiCashbackPaise: 104_00,
    upiUnavailableReason: null,
    emiUnavailableReason: null,
    emiPlans: [
      { months: 3, monthlyPaise: 1_733_34 },
      { months: 6, monthlyPaise: 866_67 },
      { months: 9, monthlyPaise: 577_78 },
    ],
  });
});

test.each([3, 6, 9])(
  '₹3,000 can be paid by EMI over %i months',
  async (emiMonths) => {
    const { traveller, booking } = await setUpAdvance(3_000_00);

    await payTestBooking(traveller, booking, { method: 'emi', emiMonths });

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      paidPaise: 3_000_00,
      payments: [{ settledMethod: 'emi', emiMonths }],
    });
  },
);

test('EMI is rejected under ₹3,000', async () => {
  const { traveller, booking } = await setUpAdvance(2_999_00);

  const response = await traveller.post('/payments', {
    bookingId: booking.id,
    method: 'emi',
    emiMonths: 3,
  });

  expect(response.body).toEqual({
    code: 'method_unavailable',
    message: 'EMI is for payments of ₹3,000 or more',
  });
});

test('the EMI minimum applies to the charge after the wallet debit', async () => {
  const { server, traveller, booking } = await setUpBalance();
  await recordCashPayment(await server.signInStaff(), booking, 17_798_00);

  const response = await traveller.post('/payments', {
    bookingId: booking.id,
    method: 'emi',
    emiMonths: 3,
    walletDebitPaise: 1,
  });

  expect(response.body.code).toBe('method_unavailable');
});

test('UPI accepts exactly ₹1,00,000', async () => {
  const { traveller, booking } = await setUpAdvance(1_00_000_00);

  const payment = await startTestPayment(traveller, booking);

  expect(payment.amountPaise).toBe(1_00_000_00);
});

test('UPI is rejected over ₹1,00,000', async () => {
  const { traveller, booking } = await setUpAdvance(1_00_001_00);

  const response = await traveller.post('/payments', {
    bookingId: booking.id,
    method: 'upi',
  });

  expect(response.body).toEqual({
    code: 'method_unavailable',
    message: 'UPI is for payments up to ₹1,00,000',
  });
});

test.each([
  [{ method: 'emi' }, { emiMonths: 'Choose 3, 6 or 9 months.' }],
  [{ method: 'emi', emiMonths: 12 }, { emiMonths: 'Choose 3, 6 or 9 months.' }],
  [
    { method: 'upi', emiMonths: 3 },
    { emiMonths: 'Choose EMI to pay in instalments on a card.' },
  ],
  [{ method: 'cash' }, { method: 'Choose UPI, card or EMI.' }],
  [
    { method: 'upi', walletDebitPaise: -1 },
    { walletDebitPaise: "The amount can't be negative." },
  ],
])('the request %j is rejected at its field', async (terms, fieldErrors) => {
  const { traveller, booking } = await setUpHold();

  const response = await traveller.post('/payments', {
    bookingId: booking.id,
    ...terms,
  });

  expect(response.body.fieldErrors).toEqual(fieldErrors);
});
