import { secondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  setUpTaxedHold,
  requestBilling,
  setUpTaxedAdvance,
  fetchTaxDocuments,
  DELHI_COMPANY,
  completeTestBooking,
  fetchRegister,
  setUpEarlyInvoice,
  setUpTaxedFullPayment,
  fetchDocumentText,
  fetchDocumentTotals,
} from '../support/tax.ts';
import { requestCancellation } from '../support/money.ts';
import { createPaidBooking } from '../support/builders.ts';
import { createPaidStaffBooking } from '../support/staffBuilders.ts';

test('a GSTIN is cleaned and gives the state', async () => {
  const { traveller, booking } = await setUpTaxedHold();

  const { billing } = await readBody(
    requestBilling(traveller, booking, {
      name: 'Deodar Labs',
      gstin: '27 aapfu0939f 1zv',
    }),
  );

  expect(billing).toEqual({
    name: 'Deodar Labs',
    stateCode: '27',
    address: null,
    gstin: '27AAPFU0939F1ZV',
  });
});

test('details given with the booking name the buyer of its first voucher', async () => {
  const { traveller, staff, departure } = await setUpTaxedHold();

  await createPaidBooking(traveller, departure, { billing: DELHI_COMPANY });

  expect(await fetchRegister(staff)).toMatchObject([
    { Buyer: 'Deodar Labs Pvt Ltd', 'IGST (₹)': 333.33 },
  ]);
});

test('staff can give the details with a booking', async () => {
  const { staff, departure } = await setUpTaxedHold();

  await createPaidStaffBooking(staff, departure, { billing: DELHI_COMPANY });

  expect(await fetchRegister(staff)).toMatchObject([
    { Buyer: 'Deodar Labs Pvt Ltd' },
  ]);
});

test.each([
  [
    { gstin: '27AAPFU0939F1ZW' },
    { gstin: "That GSTIN isn't valid. Check its 15 characters." },
  ],
  [
    { gstin: '27AAPFU0939F1ZV', stateCode: '07' },
    { gstin: 'This GSTIN belongs to another state.' },
  ],
  [{ stateCode: '99' }, { stateCode: 'Choose a state.' }],
  [{}, { stateCode: 'Choose a state.' }],
  [{ name: ' ', stateCode: '07' }, { name: 'Enter the name for the invoice.' }],
])('the billing details %j are rejected', async (fields, fieldErrors) => {
  const { traveller, booking } = await setUpTaxedHold();

  const { body } = await requestBilling(traveller, booking, {
    name: 'Deodar Labs',
    ...fields,
  }).expect(400);

  expect(body.fieldErrors).toEqual(fieldErrors);
});

test("a traveller cannot read or change another's tax details", async () => {
  const { server, traveller, booking } = await setUpTaxedAdvance();
  const [voucher] = await fetchTaxDocuments(traveller, booking);
  const stranger = await server.signIn('zoya@example.com');

  const responses = await Promise.all([
    stranger.get(`/bookings/${booking.id}/tax-documents`),
    stranger.get(`/tax-documents/${voucher.id}`),
    requestBilling(stranger, booking, DELHI_COMPANY),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
});

test('details added after the advance reach the invoice and leave the voucher', async () => {
  const { server, traveller, staff, booking } = await setUpTaxedAdvance();

  await readBody(requestBilling(traveller, booking, DELHI_COMPANY));
  await completeTestBooking(server, booking);

  expect(await fetchRegister(staff)).toMatchObject([
    {
      Buyer: 'Aarav Sharma',
      'Place of supply': '01-Jammu and Kashmir',
      'Net CGST (₹)': 166.67,
    },
    {
      Buyer: 'Deodar Labs Pvt Ltd',
      'Buyer GSTIN': '07AABCD1234E1ZA',
      'Place of supply': '07-Delhi',
      'Net CGST (₹)': -166.67,
      'Net IGST (₹)': 1_666.67,
    },
  ]);
});

test('a traveller cannot change the buyer after the invoice', async () => {
  const { traveller, booking } = await setUpEarlyInvoice();

  const { body } = await requestBilling(
    traveller,
    booking,
    DELHI_COMPANY,
  ).expect(409);

  expect(body.code).toBe('invoice_issued');
});

test('staff correct a wrong buyer with a credit note and a new invoice', async () => {
  const { staff, booking } = await setUpEarlyInvoice();

  const { items } = await readBody(
    requestBilling(staff, booking, DELHI_COMPANY),
  );

  expect(items.slice(1)).toMatchObject([
    { number: 'INV/26-27/0001', isReplaced: true, cgstPaise: 833_33 },
    { number: 'CN/26-27/0001', totalPaise: 35_000_00, cgstPaise: 833_33 },
    { number: 'INV/26-27/0002', isReplaced: false, igstPaise: 1_666_67 },
  ]);
});

test('the new invoice takes over the advances of the one that it replaces', async () => {
  const { staff, booking } = await setUpEarlyInvoice();

  await readBody(requestBilling(staff, booking, DELHI_COMPANY));

  expect(
    (await fetchRegister(staff)).map((row) => row['Advances adjusted (₹)']),
  ).toEqual([0, 7_000, -7_000, 7_000]);
});

test('a repeated correction replaces the invoice once', async () => {
  const { staff, booking } = await setUpEarlyInvoice();
  await readBody(requestBilling(staff, booking, DELHI_COMPANY));

  const { items } = await readBody(
    requestBilling(staff, booking, DELHI_COMPANY),
  );

  expect(items).toHaveLength(4);
});

test('a staff member who has not seen the invoice does not replace it', async () => {
  const { staff, booking } = await setUpEarlyInvoice();

  const { body } = await requestBilling(staff, booking, {
    ...DELHI_COMPANY,
    expectedInvoiceId: null,
  }).expect(409);

  expect(body.code).toBe('invoice_changed');
});

test("an edit that would overwrite another user's details is rejected", async () => {
  const { traveller, staff, booking } = await setUpTaxedAdvance();
  await readBody(requestBilling(traveller, booking, DELHI_COMPANY));

  const { body } = await requestBilling(staff, booking, {
    name: 'Aarav Sharma',
    stateCode: '03',
    expected: { billing: null },
  }).expect(409);

  expect(body.message).toContain(
    'Billing details: Deodar Labs Pvt Ltd, 07AABCD1234E1ZA, Delhi',
  );
});

test('erasure removes the billing details and keeps the issued invoice', async () => {
  const { server, traveller, staff, booking } = await setUpTaxedFullPayment();
  await readBody(requestBilling(traveller, booking, DELHI_COMPANY));
  await completeTestBooking(server, booking);
  await readBody(traveller.delete('/me'));

  await server.advanceClock(14 * secondsInDay);

  const { billing } = await readBody(
    staff.get(`/bookings/${booking.id}/tax-documents`),
  );
  expect(billing).toBeNull();
  expect(await fetchDocumentText(staff, booking, 'INV/26-27/0001')).toContain(
    'Billed to Deodar Labs Pvt Ltd',
  );
});

test('replacing an invoice that a credit note lowered bills only the rest', async () => {
  const { server, traveller, staff, booking } = await setUpTaxedAdvance();
  await requestCancellation(traveller, booking);
  await readBody(
    staff.post(`/staff/bookings/${booking.id}/refunds`, {
      amountPaise: 2_000_00,
      reason: 'Goodwill',
    }),
  );
  await server.runBackgroundWork();

  await readBody(requestBilling(staff, booking, DELHI_COMPANY));

  expect((await fetchDocumentTotals(staff, booking)).slice(3)).toEqual([
    ['CN/26-27/0002', 5_000_00],
    ['INV/26-27/0002', 5_000_00],
  ]);
});
