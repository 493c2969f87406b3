import { secondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import { startMigratedServer } from '../migrations/databaseAt0018.ts';
import { payTestBooking } from '../support/builders.ts';
import { readBody } from '../support/serverClient.ts';
import {
  recordCashPayment,
  cancelAsOperator,
} from '../support/staffBuilders.ts';
import {
  setUpUnregisteredHold,
  registerOperator,
  completeTestBooking,
  fetchTaxDocuments,
  requestInvoice,
  setUpTaxedAdvance,
  fetchDocumentTotals,
  fetchRegister,
  setUpTaxedHold,
} from '../support/tax.ts';

test.each([
  ['no GSTIN', { gstin: null }],
  ['no address', { address: null }],
])('an operator with %s issues nothing', async (_case, overrides) => {
  const { server, traveller, staff, booking } = await setUpUnregisteredHold();
  await registerOperator(staff, overrides);

  await payTestBooking(traveller, booking);
  await completeTestBooking(server, booking);

  expect(await fetchTaxDocuments(traveller, booking)).toEqual([]);
});

test('an operator without a GSTIN cannot issue an invoice', async () => {
  const { staff, booking } = await setUpUnregisteredHold();

  const { body } = await requestInvoice(staff, booking).expect(409);

  expect(body.code).toBe('not_registered');
});

test('clearing the GSTIN stops new documents and keeps the issued ones', async () => {
  const { traveller, staff, booking } = await setUpTaxedAdvance();
  await registerOperator(staff, { gstin: null });

  await payTestBooking(traveller, booking);

  expect(await fetchDocumentTotals(traveller, booking)).toEqual([
    ['RV/26-27/0001', 7_000_00],
  ]);
});

test('money received before the GSTIN gets no voucher, and the invoice covers the whole trip', async () => {
  const { server, traveller, staff, booking } = await setUpUnregisteredHold();
  await payTestBooking(traveller, booking);
  await registerOperator(staff);

  await payTestBooking(traveller, booking);
  await completeTestBooking(server, booking);

  expect(await fetchRegister(staff)).toMatchObject([
    { Number: 'RV/26-27/0001', 'Total (₹)': 28_000 },
    {
      Number: 'INV/26-27/0001',
      'Total (₹)': 35_000,
      'Advances adjusted (₹)': 28_000,
    },
  ]);
});

test('correcting a payment from before the GSTIN issues nothing', async () => {
  const { staff, booking } = await setUpUnregisteredHold();
  const { payments } = await recordCashPayment(staff, booking, 7_000_00);
  await registerOperator(staff);

  await readBody(
    staff.patch(`/staff/payments/${payments[0].id}`, {
      amountPaise: 8_000_00,
      reason: 'Miscounted',
    }),
  );

  expect(await fetchTaxDocuments(staff, booking)).toEqual([]);
});

test('a payment that staff date before the GSTIN gets no voucher', async () => {
  const { server, traveller, staff, booking } = await setUpUnregisteredHold();
  await payTestBooking(traveller, booking);
  await server.advanceClock(secondsInDay);
  await registerOperator(staff);

  await recordCashPayment(staff, booking, 1_000_00, {
    receivedOn: '2027-03-01',
  });

  expect(await fetchTaxDocuments(staff, booking)).toEqual([]);
});

test('refunding money from before the GSTIN issues nothing', async () => {
  const { server, traveller, staff, booking } = await setUpUnregisteredHold();
  await payTestBooking(traveller, booking);
  await registerOperator(staff);
  const { refunds } = await cancelAsOperator(staff, booking);

  await readBody(staff.post(`/staff/refunds/${refunds[0].id}/approve`));
  await server.runBackgroundWork();

  expect(await fetchTaxDocuments(staff, booking)).toEqual([]);
});

test('a trip completed before the GSTIN gets nothing for a later payment', async () => {
  const { server, traveller, staff, booking } = await setUpUnregisteredHold();
  await payTestBooking(traveller, booking);
  await completeTestBooking(server, booking);
  await registerOperator(staff);

  await recordCashPayment(staff, booking, 28_000_00);

  expect(await fetchTaxDocuments(staff, booking)).toEqual([]);
});

test('a later edit of the business details keeps the start of the documents', async () => {
  const { server, staff, booking } = await setUpTaxedAdvance();
  await server.advanceClock(secondsInDay);
  await registerOperator(staff, { name: 'Chinar Tours' });

  await recordCashPayment(staff, booking, 1_000_00, {
    receivedOn: '2027-03-01',
  });

  expect(await fetchTaxDocuments(staff, booking)).toHaveLength(2);
});

test('a rate other than 5% or 18% is rejected', async () => {
  const { staff } = await setUpUnregisteredHold();

  const { body } = await staff
    .patch('/staff/operator', { gstRatePercent: 12 })
    .expect(400);

  expect(body.fieldErrors).toEqual({ gstRatePercent: 'Choose 5% or 18%.' });
});

test('an upgraded database has the rate 5%, and no documents for its earlier money', async () => {
  const server = await startMigratedServer(
    "UPDATE operator_settings SET gstin = '01ABCDE1234F1ZE'",
  );
  const staff = await server.signInStaff();

  const operator = await registerOperator(staff);

  expect(operator.gstRatePercent).toBe(5);
  expect(await fetchRegister(staff, '2000-01-01', '2099-12-31')).toEqual([]);
});

test.each([
  ['/privacy', 'The law requires us to keep the GST invoices'],
  ['/delete-account', 'Issued GST invoices and vouchers stay'],
])('%s says that erasure leaves tax documents', async (path, expectedText) => {
  const { server } = await setUpTaxedHold();

  const { text } = await server.guest.get(path);

  expect(text).toContain(expectedText);
});
