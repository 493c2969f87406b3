import { expect, test } from 'vitest';
import { payTestBooking } from '../support/builders.ts';
import { cancelAndRefund } from '../support/money.ts';
import { readBody } from '../support/serverClient.ts';
import { recordAndVoidCash } from '../support/staffBuilders.ts';
import {
  setUpTaxedAdvance,
  fetchTaxDocuments,
  setUpTaxedHold,
  requestBilling,
  DELHI_COMPANY,
  completeTestBooking,
  fetchDocumentText,
  setUpTaxedFullPayment,
  setUpEarlyInvoice,
  adjustTestBooking,
  setUpUnregisteredHold,
  registerOperator,
} from '../support/tax.ts';

test('a document is a PDF named after its number', async () => {
  const { traveller, booking } = await setUpTaxedAdvance();
  const [voucher] = await fetchTaxDocuments(traveller, booking);

  const { headers } = await traveller.get(`/tax-documents/${voucher.id}`);

  expect(headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': 'attachment; filename=RV-26-27-0001.pdf',
  });
});

test('an invoice has the particulars of rule 46, and its advances', async () => {
  const { server, traveller, booking } = await setUpTaxedHold();
  await readBody(requestBilling(traveller, booking, DELHI_COMPANY));
  await payTestBooking(traveller, booking);
  await completeTestBooking(server, booking);

  const text = await fetchDocumentText(traveller, booking, 'INV/26-27/0001');

  for (const particular of [
    'Pamposh Boulevard Road, Srinagar 190001 Jammu and Kashmir (01) GSTIN 01ABCDE1234F1ZE',
    'Tax invoice INV/26-27/0001 1 Mar 2027',
    'Billed to Deodar Labs Pvt Ltd Address 14 Barakhamba Road, New Delhi 110001 State Delhi (07) GSTIN 07AABCD1234E1ZA',
    'Place of supply Delhi (07) Service Tour operator services, SAC 998555',
    '2 travellers × ₹17,500 ₹35,000',
    'Receipt voucher RV/26-27/0001 Includes GST of ₹333.33 ₹7,000',
    'Taxable value ₹33,333.33 IGST at 5% ₹1,666.67 Invoice total ₹35,000',
    'Tax is not payable on reverse charge.',
    'For Pamposh Authorised signatory',
  ])
    expect(text).toContain(particular);
});

test('a refund voucher names its receipt voucher', async () => {
  const { server, traveller, booking } = await setUpTaxedFullPayment();
  await cancelAndRefund(server, traveller, booking);

  const text = await fetchDocumentText(traveller, booking, 'RF/26-27/0001');

  expect(text).toContain('Receipt voucher RV/26-27/0002 of 1 Mar 2027');
});

test('a credit note names its invoice and the line that caused it', async () => {
  const { staff, traveller, booking } = await setUpEarlyInvoice();
  await adjustTestBooking(staff, booking, 'Gondola', 4_500_00);
  await adjustTestBooking(staff, booking, 'Missed shikara ride', -2_000_00);

  const text = await fetchDocumentText(traveller, booking, 'CN/26-27/0001');

  expect(text).toContain(
    'Against invoice INV/26-27/0001 of 1 Mar 2027 Particulars, including GST Missed shikara ride ₹2,000 Taxable',
  );
});

test('a cancelled voucher says so', async () => {
  const { staff, booking } = await setUpTaxedHold();
  await recordAndVoidCash(staff, booking, 7_000_00);

  const text = await fetchDocumentText(staff, booking, 'RV/26-27/0001');

  expect(text).toContain('Cancelled on 1 Mar 2027.');
});

test('an operator in Ladakh charges UTGST', async () => {
  const { traveller, staff, booking } = await setUpUnregisteredHold();
  await registerOperator(staff, { gstin: '38AABCD1234E1Z5' });
  await payTestBooking(traveller, booking);

  const text = await fetchDocumentText(staff, booking, 'RV/26-27/0001');

  expect(text).toContain('CGST at 2.5% ₹166.67 UTGST at 2.5% ₹166.67');
});

test('a document is unchanged by later edits of the operator and the names', async () => {
  const { staff, booking } = await setUpTaxedAdvance();
  const issuedText = await fetchDocumentText(staff, booking, 'RV/26-27/0001');

  await registerOperator(staff, { name: 'Chinar Tours', gstRatePercent: 18 });
  await readBody(
    staff.patch(`/staff/bookings/${booking.id}`, {
      travellerNames: ['Kabir Bhat', 'Zoya Bhat'],
    }),
  );

  expect(await fetchDocumentText(staff, booking, 'RV/26-27/0001')).toBe(
    issuedText,
  );
});
