import { secondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import {
  payTestBooking,
  startTestPayment,
  settleTestPayment,
} from '../support/builders.ts';
import { adjustWallet, sendWebhook } from '../support/money.ts';
import { readBody } from '../support/serverClient.ts';
import {
  recordCashPayment,
  cancelAsOperator,
  requestVoid,
} from '../support/staffBuilders.ts';
import {
  setUpTaxedHold,
  requestBilling,
  fetchTaxDocuments,
  setUpTaxedAdvance,
  registerOperator,
  fetchDocumentTotals,
  setUpTaxedFullPayment,
  fetchRegister,
  DELHI_COMPANY,
} from '../support/tax.ts';

function requestCorrection(staff, payment, changes: object) {
  return staff.patch(`/staff/payments/${payment.id}`, {
    reason: 'Miscounted',
    ...changes,
  });
}

async function setUpCashAdvance() {
  const fixture = await setUpTaxedHold();
  const { payments } = await recordCashPayment(
    fixture.staff,
    fixture.booking,
    7_000_00,
  );
  return { ...fixture, payment: payments[0] };
}

test('an advance from Delhi gets a receipt voucher with IGST', async () => {
  const { traveller, booking } = await setUpTaxedHold();
  await readBody(
    requestBilling(traveller, booking, {
      name: 'Aarav Sharma',
      stateCode: '07',
    }),
  );

  await payTestBooking(traveller, booking);

  expect(await fetchTaxDocuments(traveller, booking)).toEqual([
    {
      id: expect.any(String),
      kind: 'receipt_voucher',
      number: 'RV/26-27/0001',
      issuedOn: '2027-03-01',
      cancelledOn: null,
      isReplaced: false,
      taxablePaise: 6_666_67,
      cgstPaise: 0,
      sgstPaise: 0,
      igstPaise: 333_33,
      totalPaise: 7_000_00,
    },
  ]);
});

test("the operator's rate applies to the next voucher", async () => {
  const { traveller, staff, booking } = await setUpTaxedAdvance();
  await registerOperator(staff, { gstRatePercent: 18 });

  await payTestBooking(traveller, booking);

  expect(await fetchTaxDocuments(traveller, booking)).toMatchObject([
    { cgstPaise: 166_67 },
    { cgstPaise: 2_135_59 },
  ]);
});

test('one voucher covers a charge and its wallet money', async () => {
  const { server, traveller, booking } = await setUpTaxedAdvance();
  await adjustWallet(server, traveller, 2_000_00);

  await payTestBooking(traveller, booking, { walletDebitPaise: 2_000_00 });

  expect(await fetchDocumentTotals(traveller, booking)).toEqual([
    ['RV/26-27/0001', 7_000_00],
    ['RV/26-27/0002', 28_000_00],
  ]);
});

test('a repeated webhook issues no second voucher', async () => {
  const { server, traveller, booking } = await setUpTaxedHold();
  const payment = await payTestBooking(traveller, booking);

  await sendWebhook(server, payment);

  expect(await fetchTaxDocuments(traveller, booking)).toHaveLength(1);
});

test('an approved refund has no voucher until its money is returned', async () => {
  const { staff, booking } = await setUpCashAdvance();
  const { refunds } = await cancelAsOperator(staff, booking);

  await readBody(staff.post(`/staff/refunds/${refunds[0].id}/approve`));

  expect(await fetchDocumentTotals(staff, booking)).toEqual([
    ['RV/26-27/0001', 7_000_00],
  ]);
});

test('a full refund gets a refund voucher for each receipt voucher, and no invoice', async () => {
  const { server, staff, booking } = await setUpTaxedFullPayment();
  const { refunds } = await cancelAsOperator(staff, booking);

  await readBody(staff.post(`/staff/refunds/${refunds[0].id}/approve`));
  await server.runBackgroundWork();

  const rows = await fetchRegister(staff);
  expect(
    rows
      .slice(2)
      .map((row) => [row.Type, row['Total (₹)'], row['Original document']]),
  ).toEqual(
    expect.arrayContaining([
      ['Refund voucher', -7_000, 'RV/26-27/0001'],
      ['Refund voucher', -28_000, 'RV/26-27/0002'],
    ]),
  );
  expect(rows).toHaveLength(4);
});

test('a surplus is received, then refunded against its own voucher', async () => {
  const { server, traveller, staff, booking } = await setUpTaxedHold();
  const firstPayment = await startTestPayment(traveller, booking);
  await payTestBooking(traveller, booking, { method: 'card' });

  await settleTestPayment(traveller, firstPayment);
  await server.runBackgroundWork();

  expect(await fetchRegister(staff)).toMatchObject([
    { Number: 'RV/26-27/0001', 'Total (₹)': 7_000 },
    { Number: 'RV/26-27/0002', 'Total (₹)': 7_000 },
    {
      Number: 'RF/26-27/0001',
      'Total (₹)': -7_000,
      'Original document': 'RV/26-27/0002',
    },
  ]);
});

test("a refund voucher has its receipt voucher's tax, after the buyer's state changed", async () => {
  const { server, traveller, staff, booking } = await setUpTaxedAdvance();
  await readBody(requestBilling(traveller, booking, DELHI_COMPANY));
  const { refunds } = await cancelAsOperator(staff, booking);

  await readBody(staff.post(`/staff/refunds/${refunds[0].id}/approve`));
  await server.runBackgroundWork();

  expect((await fetchTaxDocuments(staff, booking))[1]).toMatchObject({
    kind: 'refund_voucher',
    cgstPaise: 166_67,
    igstPaise: 0,
  });
});

test("a voided payment's voucher is cancelled and keeps its number", async () => {
  const { staff, booking, payment } = await setUpCashAdvance();

  await readBody(requestVoid(staff, payment));
  await recordCashPayment(staff, booking, 7_000_00);

  expect(await fetchTaxDocuments(staff, booking)).toMatchObject([
    { number: 'RV/26-27/0001', cancelledOn: '2027-03-01' },
    { number: 'RV/26-27/0002', cancelledOn: null },
  ]);
});

test('a corrected amount cancels the voucher and issues another', async () => {
  const { staff, booking, payment } = await setUpCashAdvance();

  await readBody(requestCorrection(staff, payment, { amountPaise: 9_000_00 }));

  expect(await fetchTaxDocuments(staff, booking)).toMatchObject([
    { totalPaise: 7_000_00, cancelledOn: '2027-03-01' },
    { totalPaise: 9_000_00, cancelledOn: null },
  ]);
});

test('a corrected reference keeps the voucher', async () => {
  const { staff, booking, payment } = await setUpCashAdvance();

  await readBody(requestCorrection(staff, payment, { reference: 'Book 4' }));

  expect(await fetchTaxDocuments(staff, booking)).toMatchObject([
    { cancelledOn: null },
  ]);
});

test("a payment dated in the past gets today's voucher, with the date of receipt", async () => {
  const { server, staff, booking } = await setUpTaxedAdvance();
  await server.advanceClock(3 * secondsInDay);

  await recordCashPayment(staff, booking, 1_000_00, {
    receivedOn: '2027-03-02',
  });

  expect((await fetchRegister(staff))[1]).toMatchObject({
    Date: '2027-03-04',
    'Advance received on': '2027-03-02',
  });
});
