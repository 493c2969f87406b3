import { expect, test } from 'vitest';
import { payTestBooking } from '../support/builders.ts';
import { changeTestBooking, setUpFamily } from '../support/changes.ts';
import { findReconciliationErrors } from '../support/reconciliation.ts';
import { readBody } from '../support/serverClient.ts';
import {
  adjustTestBooking,
  completeTestBooking,
  fetchDocumentText,
  fetchDocumentTotals,
  registerOperator,
  requestInvoice,
  setUpEarlyInvoice,
  setUpTaxedAdvance,
  setUpTaxedFullPayment,
} from '../support/tax.ts';

async function returnOverpayment({ server, staff }, { refunds }) {
  await readBody(staff.post(`/staff/refunds/${refunds[0].id}/approve`));
  await server.runBackgroundWork();
}

/** The ₹28,000 balance is paid as ₹10,000 and ₹18,000. */
async function setUpParts() {
  const fixture = await setUpTaxedAdvance();
  const { traveller, booking } = fixture;
  await payTestBooking(traveller, booking, {
    method: 'card',
    amountPaise: 10_000_00,
  });
  await payTestBooking(traveller, booking, { method: 'card' });
  return fixture;
}

async function setUpInvoicedFamily() {
  const fixture = await setUpFamily();
  await registerOperator(fixture.staff);
  await readBody(requestInvoice(fixture.staff, fixture.booking));
  return fixture;
}

function removeTraveller(staff, booking) {
  return changeTestBooking(staff, booking, {
    travellerNames: booking.travellerNames.slice(0, 3),
    roomCount: 1,
  });
}

test('each part of a balance gets its own receipt voucher', async () => {
  const { traveller, booking } = await setUpParts();

  expect(await fetchDocumentTotals(traveller, booking)).toEqual([
    ['RV/26-27/0001', 7_000_00],
    ['RV/26-27/0002', 10_000_00],
    ['RV/26-27/0003', 18_000_00],
  ]);
});

test('the invoice adjusts the voucher of each part', async () => {
  const { server, traveller, booking } = await setUpParts();

  await completeTestBooking(server, booking);

  const text = await fetchDocumentText(traveller, booking, 'INV/26-27/0001');
  expect(text.match(/RV\/26-27\/\d+/g)).toEqual([
    'RV/26-27/0001',
    'RV/26-27/0002',
    'RV/26-27/0003',
  ]);
});

test('a credit that is refunded before the invoice gets a refund voucher', async () => {
  const fixture = await setUpTaxedFullPayment();
  const { server, staff, booking } = fixture;

  await returnOverpayment(
    fixture,
    await adjustTestBooking(staff, booking, 'Gondola closed', -4_500_00),
  );
  await completeTestBooking(server, booking);

  expect((await fetchDocumentTotals(staff, booking)).slice(2)).toEqual([
    ['RF/26-27/0001', 4_500_00],
    ['INV/26-27/0001', 30_500_00],
  ]);
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});

test('a credit that is refunded after the invoice gets only a credit note', async () => {
  const fixture = await setUpTaxedFullPayment();
  const { server, staff, booking } = fixture;
  await completeTestBooking(server, booking);

  await returnOverpayment(
    fixture,
    await adjustTestBooking(staff, booking, 'Gondola closed', -4_500_00),
  );

  expect((await fetchDocumentTotals(staff, booking)).slice(2)).toEqual([
    ['INV/26-27/0001', 35_000_00],
    ['CN/26-27/0001', 4_500_00],
  ]);
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});

test('a charge and a credit in one change give one note for their sum', async () => {
  const { staff, booking } = await setUpEarlyInvoice();

  await changeTestBooking(staff, booking, {
    adjustments: [
      { description: 'Extra night', amountPaise: 4_500_00 },
      { description: 'Gondola closed', amountPaise: -2_000_00 },
    ],
  });

  expect((await fetchDocumentTotals(staff, booking)).slice(2)).toEqual([
    ['DN/26-27/0001', 2_500_00],
  ]);
});

test('a traveller who leaves after the invoice is credited less the fee', async () => {
  const { staff, booking } = await setUpInvoicedFamily();

  await removeTraveller(staff, booking);

  expect(await fetchDocumentTotals(staff, booking)).toEqual([
    ['INV/26-27/0001', 46_000_00],
    ['CN/26-27/0001', 10_400_00],
  ]);
});

test('a credit note lists what was removed, less what was added', async () => {
  const { staff, booking } = await setUpInvoicedFamily();

  await removeTraveller(staff, booking);

  expect(await fetchDocumentText(staff, booking, 'CN/26-27/0001')).toContain(
    'GST 4 travellers × ₹11,500 ₹46,000 Less: 2 travellers × ₹13,500 −₹27,000 Less: Extra bed −₹6,000',
  );
});

test('an invoice omits the reason for a change', async () => {
  const { server, staff, booking } = await setUpTaxedAdvance();
  await adjustTestBooking(staff, booking, 'Extra night', 4_500_00);

  await completeTestBooking(server, booking);

  expect(
    await fetchDocumentText(staff, booking, 'INV/26-27/0001'),
  ).not.toContain('Agreed by phone');
});
