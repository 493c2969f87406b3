import { expect, test } from 'vitest';
import {
  createPaidBooking,
  moveTestBooking,
  payTestBooking,
} from '../support/builders.ts';
import { cancelAndRefund, requestCancellation } from '../support/money.ts';
import { raceOnRow } from '../support/races.ts';
import { findReconciliationErrors } from '../support/reconciliation.ts';
import { readBody } from '../support/serverClient.ts';
import { requestUndo, cancelAsOperator } from '../support/staffBuilders.ts';
import {
  fetchTaxDocuments,
  setUpTaxedFullPayment,
  completeTestBooking,
  setUpTaxedAdvance,
  fetchRegister,
  fetchDocumentTotals,
  setUpEarlyInvoice,
  requestInvoice,
  adjustTestBooking,
  registerOperator,
} from '../support/tax.ts';

async function fetchLastDocument(client, booking) {
  return (await fetchTaxDocuments(client, booking)).at(-1);
}

test("a completed trip without a buyer's state is invoiced with CGST and SGST", async () => {
  const { server, traveller, booking } = await setUpTaxedFullPayment();

  await completeTestBooking(server, booking);

  expect(await fetchLastDocument(traveller, booking)).toMatchObject({
    kind: 'invoice',
    number: 'INV/26-27/0001',
    taxablePaise: 33_333_34,
    cgstPaise: 833_33,
    sgstPaise: 833_33,
    igstPaise: 0,
    totalPaise: 35_000_00,
  });
});

test('completing a departure invoices each of its bookings', async () => {
  const { traveller, staff, departure } = await setUpTaxedAdvance();
  await createPaidBooking(traveller, departure);

  for (const status of ['confirmed', 'on_trip', 'completed'])
    await readBody(
      staff.post(`/staff/departures/${departure.id}/stage`, { status }),
    );

  expect((await fetchRegister(staff)).map((row) => row.Number)).toEqual([
    'RV/26-27/0001',
    'RV/26-27/0002',
    'INV/26-27/0001',
    'INV/26-27/0002',
  ]);
});

test('completing a trip again after an undo keeps its one invoice', async () => {
  const { server, staff, booking } = await setUpTaxedAdvance();
  await completeTestBooking(server, booking);

  await readBody(requestUndo(staff, booking, 'completed'));
  await moveTestBooking(server, booking, ['completed']);

  expect(await fetchDocumentTotals(staff, booking)).toEqual([
    ['RV/26-27/0001', 7_000_00],
    ['INV/26-27/0001', 35_000_00],
  ]);
});

test('after an early invoice, the balance and the completion issue nothing', async () => {
  const { server, traveller, booking } = await setUpEarlyInvoice();

  await payTestBooking(traveller, booking);
  await completeTestBooking(server, booking);

  expect(await fetchDocumentTotals(traveller, booking)).toEqual([
    ['RV/26-27/0001', 7_000_00],
    ['INV/26-27/0001', 35_000_00],
  ]);
});

test('two staff members who ask for the invoice at once get one', async () => {
  const { server, staff, booking } = await setUpTaxedAdvance();

  await raceOnRow(server, { table: 'bookings', id: booking.id }, [
    () => requestInvoice(staff, booking).expect(201),
    () => requestInvoice(staff, booking).expect(201),
  ]);

  expect(await fetchTaxDocuments(staff, booking)).toHaveLength(2);
});

test('an early invoice for a stale total is rejected', async () => {
  const { staff, booking } = await setUpTaxedAdvance();

  const { body } = await requestInvoice(staff, booking, {
    expectedTotalPaise: 30_000_00,
  }).expect(409);

  expect(body.code).toBe('price_changed');
});

test('a booking that was cancelled free of charge cannot be invoiced', async () => {
  const { staff, booking } = await setUpTaxedAdvance();
  await cancelAsOperator(staff, booking);

  const { body } = await requestInvoice(staff, booking).expect(409);

  expect(body.code).toBe('booking_ended');
});

test('a change before the invoice issues no note', async () => {
  const { server, staff, booking } = await setUpTaxedAdvance();

  await adjustTestBooking(staff, booking, 'Gondola', 4_500_00);
  await completeTestBooking(server, booking);

  expect(await fetchDocumentTotals(staff, booking)).toEqual([
    ['RV/26-27/0001', 7_000_00],
    ['INV/26-27/0001', 39_500_00],
  ]);
});

test.each([
  [4_500_00, 'debit_note', 'DN/26-27/0001'],
  [-4_500_00, 'credit_note', 'CN/26-27/0001'],
])(
  'a change of %i paise after the invoice issues a %s',
  async (amountPaise, kind, number) => {
    const { staff, booking } = await setUpEarlyInvoice();

    await adjustTestBooking(staff, booking, 'Gondola', amountPaise);

    expect(await fetchLastDocument(staff, booking)).toMatchObject({
      kind,
      number,
      taxablePaise: 4_285_72,
      cgstPaise: 107_14,
      totalPaise: 4_500_00,
    });
  },
);

test("a note has its invoice's rate, after the setting changed", async () => {
  const { staff, booking } = await setUpEarlyInvoice();
  await registerOperator(staff, { gstRatePercent: 18 });

  await adjustTestBooking(staff, booking, 'Gondola', 4_500_00);

  expect(await fetchLastDocument(staff, booking)).toMatchObject({
    cgstPaise: 107_14,
  });
});

test('a cancellation invoices its fee, and the rest gets a refund voucher', async () => {
  const { server, traveller, booking } = await setUpTaxedFullPayment();

  await cancelAndRefund(server, traveller, booking);

  expect((await fetchDocumentTotals(traveller, booking)).slice(2)).toEqual([
    ['INV/26-27/0001', 7_000_00],
    ['RF/26-27/0001', 28_000_00],
  ]);
});

test.each([
  [
    30_000_00,
    [
      ['CN/26-27/0001', 2_000_00],
      ['RF/26-27/0001', 28_000_00],
    ],
  ],
  [
    26_000_00,
    [
      ['DN/26-27/0001', 2_000_00],
      ['RF/26-27/0001', 26_000_00],
    ],
  ],
  [0, [['DN/26-27/0001', 28_000_00]]],
])(
  'a refund approved at %i paise corrects the invoiced fee',
  async (amountPaise, expectedTotals) => {
    const { server, traveller, booking } = await setUpTaxedFullPayment();

    await cancelAndRefund(server, traveller, booking, {
      amountPaise,
      reason: 'Agreed by phone',
    });

    expect((await fetchDocumentTotals(traveller, booking)).slice(3)).toEqual(
      expectedTotals,
    );
    expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
  },
);

test('goodwill from an invoiced fee gets a credit note and no refund voucher', async () => {
  const { server, traveller, staff, booking } = await setUpTaxedAdvance();
  await requestCancellation(traveller, booking);

  await readBody(
    staff.post(`/staff/bookings/${booking.id}/refunds`, {
      amountPaise: 2_000_00,
      reason: 'Goodwill',
    }),
  );
  await server.runBackgroundWork();

  expect((await fetchDocumentTotals(staff, booking)).slice(1)).toEqual([
    ['INV/26-27/0001', 7_000_00],
    ['CN/26-27/0001', 2_000_00],
  ]);
});

test('a cancellation after the invoice credits all but the fee', async () => {
  const { traveller, booking } = await setUpEarlyInvoice();

  await requestCancellation(traveller, booking);

  expect(await fetchLastDocument(traveller, booking)).toMatchObject({
    kind: 'credit_note',
    totalPaise: 28_000_00,
  });
});

test('an issued document cannot be rewritten', async () => {
  const { server } = await setUpTaxedAdvance();

  await expect(
    server.context.pool.query(
      "UPDATE tax_documents SET number = 'RV/26-27/0002'",
    ),
  ).rejects.toThrow('tax_documents is append-only');
});
