import { sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  payTestBooking,
  createFullyPaidBooking,
  createPaidBooking,
} from '../support/builders.ts';
import { cancelAndRefund, requestCancellation } from '../support/money.ts';
import { findReconciliationErrors } from '../support/reconciliation.ts';
import { readBody } from '../support/serverClient.ts';
import {
  recordAndVoidCash,
  createTestStaffBooking,
  recordCashPayment,
  requestVoid,
} from '../support/staffBuilders.ts';
import {
  setUpTaxedHold,
  requestBilling,
  DELHI_COMPANY,
  completeTestBooking,
  adjustTestBooking,
  fetchRegister,
  setUpTaxedAdvance,
} from '../support/tax.ts';

function sumColumnPaise(rows, heading: string) {
  return sumBy(rows, (row) => Math.round(row[heading] * 100));
}

function sumNetPaise(rows) {
  return {
    taxable: sumColumnPaise(rows, 'Net taxable value (₹)'),
    cgst: sumColumnPaise(rows, 'Net CGST (₹)'),
    sgst: sumColumnPaise(rows, 'Net SGST (₹)'),
    igst: sumColumnPaise(rows, 'Net IGST (₹)'),
  };
}

/** Four bookings of ₹35,000: completed and changed, cancelled, voided, and with an advance. */
async function setUpMonth() {
  const fixture = await setUpTaxedHold();
  const { server, traveller, staff, departure, booking } = fixture;
  await readBody(requestBilling(traveller, booking, DELHI_COMPANY));
  await payTestBooking(traveller, booking, { method: 'card' });
  await payTestBooking(traveller, booking, { method: 'card' });
  await completeTestBooking(server, booking);
  await adjustTestBooking(staff, booking, 'Gondola', 4_500_00);
  await adjustTestBooking(staff, booking, 'Missed shikara ride', -2_000_00);

  await cancelAndRefund(
    server,
    traveller,
    await createFullyPaidBooking(traveller, departure),
  );
  await recordAndVoidCash(
    staff,
    await createTestStaffBooking(staff, departure),
    7_000_00,
  );
  await createPaidBooking(traveller, departure);
  return fixture;
}

test('the register has one signed row for each document', async () => {
  const { staff } = await setUpMonth();

  const rows = await fetchRegister(staff);

  expect(
    rows.map((row) => [
      row.Number,
      row.Status,
      row['Taxable value (₹)'],
      row['CGST (₹)'],
      row['IGST (₹)'],
      row['Advances adjusted (₹)'],
    ]),
  ).toEqual([
    ['RV/26-27/0001', 'Issued', 6_666.67, 0, 333.33, 0],
    ['RV/26-27/0002', 'Issued', 26_666.67, 0, 1_333.33, 0],
    ['INV/26-27/0001', 'Issued', 33_333.33, 0, 1_666.67, 35_000],
    ['DN/26-27/0001', 'Issued', 4_285.71, 0, 214.29, 0],
    ['CN/26-27/0001', 'Issued', -1_904.76, 0, -95.24, 0],
    ['RV/26-27/0003', 'Issued', 6_666.66, 166.67, 0, 0],
    ['RV/26-27/0004', 'Issued', 26_666.66, 666.67, 0, 0],
    ['INV/26-27/0002', 'Issued', 6_666.66, 166.67, 0, 7_000],
    ['RF/26-27/0001', 'Issued', -26_666.66, -666.67, 0, 0],
    ['RV/26-27/0005', 'Cancelled', 0, 0, 0, 0],
    ['RV/26-27/0006', 'Issued', 6_666.66, 166.67, 0, 0],
  ]);
});

test("the month's net tax is that of ₹37,500 to Delhi, a ₹7,000 fee and a ₹7,000 advance", async () => {
  const { server, staff } = await setUpMonth();

  const rows = await fetchRegister(staff);

  // IGST: 1,666.67 + 214.29 − 95.24. CGST and SGST: 2 × 166.67. Taxable: the rest of ₹51,500.
  expect(sumNetPaise(rows)).toEqual({
    taxable: 49_047_60,
    cgst: 333_34,
    sgst: 333_34,
    igst: 1_785_72,
  });
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});

test("an invoice deducts the tax that an earlier month's advance paid", async () => {
  const { server, staff, booking } = await setUpTaxedAdvance();
  await server.advanceClockTo('2027-04-02T10:00:00+05:30');

  await completeTestBooking(server, booking);

  expect(await fetchRegister(staff, '2027-04-01', '2027-04-30')).toMatchObject([
    {
      'CGST (₹)': 833.33,
      'Adjusted CGST (₹)': 166.67,
      'Net CGST (₹)': 666.66,
      'Vouchers adjusted': 'RV/26-27/0001',
    },
  ]);
});

test('a void in a later month leaves the first month, and is deducted in its own', async () => {
  const { server, staff, booking } = await setUpTaxedHold();
  const { payments } = await recordCashPayment(staff, booking, 7_000_00);
  await server.advanceClockTo('2027-04-02T10:00:00+05:30');

  await readBody(requestVoid(staff, payments[0]));

  expect(await fetchRegister(staff)).toMatchObject([
    { Status: 'Issued', 'Net CGST (₹)': 166.67 },
  ]);
  expect(await fetchRegister(staff, '2027-04-01', '2027-04-30')).toMatchObject([
    {
      Number: 'RV/26-27/0001',
      Status: 'Cancelled, from an earlier period',
      'Net CGST (₹)': -166.67,
    },
  ]);
});

test("a void after the invoice leaves the invoice's whole tax to pay", async () => {
  const { server, staff, booking } = await setUpTaxedHold();
  const { payments } = await recordCashPayment(staff, booking, 7_000_00);
  await completeTestBooking(server, booking);

  await readBody(requestVoid(staff, payments[0]));

  expect(sumNetPaise(await fetchRegister(staff))).toMatchObject({
    taxable: 33_333_34,
    cgst: 833_33,
  });
});

test('a void of the payment that a fee was taken from taxes the fee once', async () => {
  const { server, traveller, staff, booking } = await setUpTaxedHold();
  const { payments } = await recordCashPayment(staff, booking, 7_000_00);
  await payTestBooking(traveller, booking, { method: 'card' });
  const refund = await requestCancellation(traveller, booking);

  await readBody(requestVoid(staff, payments[0]));
  await readBody(staff.post(`/staff/refunds/${refund.id}/approve`));
  await server.runBackgroundWork();

  expect(sumNetPaise(await fetchRegister(staff))).toMatchObject({
    taxable: 6_666_66,
    cgst: 166_67,
  });
});

test("a buyer's formula stays text", async () => {
  const { traveller, staff, booking } = await setUpTaxedHold();
  await readBody(
    requestBilling(traveller, booking, {
      name: '=SUM(A1,"x")',
      stateCode: '07',
      address: '@cmd\nDelhi',
    }),
  );

  await payTestBooking(traveller, booking);

  expect(await fetchRegister(staff)).toMatchObject([
    { Buyer: `'=SUM(A1,"x")`, 'Buyer address': "'@cmd\nDelhi" },
  ]);
});

test('a register longer than one batch has each document once', async () => {
  const { server, staff } = await setUpTaxedAdvance();
  await server.context.pool.query(`
    INSERT INTO tax_documents (
      number, booking_id, kind, issued_on, taxable_paise, cgst_paise, sgst_paise, igst_paise,
      total_paise, snapshot
    )
    SELECT 'COPY/' || generate_series(1, 600), booking_id, kind, issued_on, taxable_paise,
      cgst_paise, sgst_paise, igst_paise, total_paise, snapshot
    FROM tax_documents`);

  const numbers = (await fetchRegister(staff)).map((row) => row.Number);

  expect([numbers.length, new Set(numbers).size]).toEqual([601, 601]);
});

test('only a manager exports the register', async () => {
  const { server } = await setUpTaxedHold();
  const member = await server.signInMember();

  await member
    .get('/staff/exports/tax-register')
    .query({ startDate: '2027-03-01', endDate: '2027-03-31' })
    .expect(403);
});
