import { expect, test } from 'vitest';
import {
  getOperator,
  updateOperator,
} from '../../src/modules/operator/queries.ts';
import { readBody } from '../support/serverClient.ts';
import {
  createTestBooking,
  payTestBooking,
  setUpDeparture,
  setUpHold,
  setUpPaidBooking,
  settleTestPayment,
  startTestPayment,
} from '../support/builders.ts';
import { extractPdfPages } from '../support/pdfPages.ts';
import {
  createTestStaffBooking,
  recordAndVoidCash,
  setUpStaffDeparture,
} from '../support/staffBuilders.ts';
import type { TestUser } from '../support/testServer.ts';
import { cancelAndRefund } from '../support/money.ts';

function requestReceipt(client: TestUser, booking) {
  return client.get(`/bookings/${booking.id}/receipt`);
}

async function fetchReceiptPages(client: TestUser, booking) {
  return extractPdfPages(await readBody(requestReceipt(client, booking)));
}

/** Every attempt succeeds, so all but one are refunded as a surplus. */
async function overpayAdvance(
  traveller: TestUser,
  booking,
  paymentCount: number,
) {
  const payments = await Promise.all(
    Array.from({ length: paymentCount }, () =>
      startTestPayment(traveller, booking),
    ),
  );
  for (const payment of payments) await settleTestPayment(traveller, payment);
}

test('the receipt is a PDF named after the booking', async () => {
  const { traveller, booking } = await setUpPaidBooking();

  const { headers } = await requestReceipt(traveller, booking);

  expect(headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': `attachment; filename=Receipt-${booking.code}.pdf`,
  });
});

test("staff can open a traveller's receipt", async () => {
  const { server, booking } = await setUpPaidBooking();

  const response = await requestReceipt(await server.signInStaff(), booking);

  expect(response.status).toBe(200);
});

test("a traveller cannot open another's receipt", async () => {
  const { server, booking } = await setUpPaidBooking();

  const response = await requestReceipt(
    await server.signIn('zoya@example.com'),
    booking,
  );

  expect(response.status).toBe(404);
});

test('a guest cannot open a receipt', async () => {
  const { server, booking } = await setUpPaidBooking();

  expect((await requestReceipt(server.guest, booking)).status).toBe(401);
});

test('the receipt shows the total, the advance and the balance in rupees', async () => {
  const { traveller, booking, payment } = await setUpPaidBooking();

  const [page] = await fetchReceiptPages(traveller, booking);

  expect(page).toContain('Trip total, including GST ₹25,998');
  expect(page).toContain(
    `1 Mar 2027 Advance · UPI Aarav Sharma · ${payment.providerRef} ₹5,200`,
  );
  expect(page).toContain('Balance due by 13 Jul 2027 ₹20,798');
});

test('an agreed total below the list price is shown as a discount', async () => {
  const { staff, departure } = await setUpStaffDeparture();
  const booking = await createTestStaffBooking(staff, departure, {
    agreedTotalPaise: 24_000_00,
  });

  const [page] = await fetchReceiptPages(staff, booking);

  expect(page).toContain('2 travellers × ₹12,999 ₹25,998 Discount −₹1,998');
});

test('the receipt of an unpaid hold gives no due date for the whole price', async () => {
  const { traveller, booking } = await setUpHold();

  const [page] = await fetchReceiptPages(traveller, booking);

  expect(page).toContain('Left to pay ₹25,998');
});

test("the receipt shows the operator's name, GSTIN and helpline", async () => {
  const { server, traveller, booking } = await setUpPaidBooking();
  await updateOperator(server.context.pool, {
    ...(await getOperator(server.context.pool)),
    name: 'Chinar Tours',
    gstin: '01ABCDE1234F1Z5',
    helplinePhone: '+919876543200',
  });

  const [page] = await fetchReceiptPages(traveller, booking);

  expect(page).toContain(
    'Chinar Tours GSTIN 01ABCDE1234F1Z5 Helpline +91 98765 43200',
  );
});

test('a payment is dated by its success, not by the start of its attempt', async () => {
  const { server, traveller, booking } = await setUpPaidBooking();
  await server.advanceClockTo('2027-03-01T23:55:00+05:30');
  const payment = await startTestPayment(traveller, booking);
  await server.advanceClockTo('2027-03-02T00:05:00+05:30');
  await settleTestPayment(traveller, payment);

  const [page] = await fetchReceiptPages(traveller, booking);

  expect(page).toContain('2 Mar 2027 Balance · UPI');
});

test('a voided payment is not on the receipt', async () => {
  const { server, traveller, booking } = await setUpPaidBooking();
  await recordAndVoidCash(await server.signInStaff(), booking, 1_000_00);

  const [page] = await fetchReceiptPages(traveller, booking);

  expect(page).toContain('Total received ₹5,200');
  expect(page).not.toContain('Cash');
});

test('a failed attempt is not on the receipt', async () => {
  const { traveller, booking } = await setUpHold();
  await settleTestPayment(
    traveller,
    await startTestPayment(traveller, booking),
    'failed',
  );

  const [page] = await fetchReceiptPages(traveller, booking);

  expect(page).toContain('including GST ₹25,998 Total received ₹0');
});

test('a wallet debit has its own line and counts as received', async () => {
  const { traveller, booking } = await setUpPaidBooking();
  await payTestBooking(traveller, booking, { walletDebitPaise: 104_00 });

  const [page] = await fetchReceiptPages(traveller, booking);

  expect(page).toContain(
    'Balance · Pamposh wallet Aarav Sharma ₹104 Total received ₹25,998',
  );
});

test('a refund that waits for approval is shown as pending', async () => {
  const { traveller, booking } = await setUpPaidBooking();
  await readBody(traveller.post(`/bookings/${booking.id}/cancel`));

  const [page] = await fetchReceiptPages(traveller, booking);

  expect(page).toContain('Total received ₹5,200 Refund pending ₹5,200');
});

test('a completed refund is shown as refunded', async () => {
  const { server, traveller, booking } = await setUpPaidBooking();
  const { refunds } = await readBody(
    traveller.post(`/bookings/${booking.id}/cancel`),
  );
  const staff = await server.signInStaff();
  await readBody(staff.post(`/staff/refunds/${refunds[0].id}/approve`));
  await server.runBackgroundWork();

  const [page] = await fetchReceiptPages(traveller, booking);

  expect(page).toContain(
    'Refund · UPI Aarav Sharma ₹5,200 Total received ₹5,200 Total refunded ₹5,200',
  );
});

test('a refund that staff approved at ₹0 is not listed', async () => {
  const { server, traveller, booking } = await setUpPaidBooking();
  const { refunds } = await readBody(
    traveller.post(`/bookings/${booking.id}/cancel`),
  );
  const staff = await server.signInStaff();
  await readBody(
    staff.post(`/staff/refunds/${refunds[0].id}/approve`, {
      amountPaise: 0,
      reason: 'Rooms were paid for',
    }),
  );

  const [page] = await fetchReceiptPages(traveller, booking);

  expect(page).not.toContain('Refunded');
});

test('a long receipt continues on numbered pages and loses no entry', async () => {
  const { traveller, booking } = await setUpHold();
  await overpayAdvance(traveller, booking, 11);

  const pages = await fetchReceiptPages(traveller, booking);

  expect(pages).toEqual([
    expect.stringContaining('Page 1 of 2'),
    expect.stringContaining('Page 2 of 2'),
  ]);
  expect(pages.join().match(/Advance · UPI/g)).toHaveLength(11);
});

// Extraction returns glyphs in visual order, so these names have no reordered vowel.
test.each([
  ['Devanagari', 'मीरा कौल'],
  ['Urdu', 'محمد اسلم'],
  ['Bengali', 'অমল দাস'],
  ['Gujarati', 'મીરા શાહ'],
  ['Gurmukhi', 'ਅਮਨ ਕੌਰ'],
  ['Kannada', 'ಕಮಲ'],
  ['Malayalam', 'കമല'],
  ['Odia', 'କମଳା'],
  ['Tamil', 'கமலா'],
  ['Telugu', 'కమల'],
  ['Thai', 'สมชาย'],
  ['Hebrew', 'דוד כהן'],
])('a name in %s is printed', async (_script, name) => {
  const { traveller, departure } = await setUpDeparture();
  const booking = await createTestBooking(traveller, departure, {
    travellers: 1,
    travellerNames: [name],
  });

  const [page] = await fetchReceiptPages(traveller, booking);

  expect(page).toContain(name);
});

test('a name in Chinese is transliterated, and its emoji is dropped', async () => {
  const { traveller, departure } = await setUpDeparture();
  const booking = await createTestBooking(traveller, departure, {
    travellers: 1,
    travellerNames: ['王小明 🌸'],
  });

  const [page] = await fetchReceiptPages(traveller, booking);

  expect(page).toContain('Travellers WangXiaoMing Phone');
});

test('a name that is wider than its column wraps', async () => {
  const { traveller, departure } = await setUpDeparture();
  const booking = await createTestBooking(traveller, departure, {
    travellers: 1,
    travellerNames: ['W'.repeat(80)],
  });

  const [page] = await fetchReceiptPages(traveller, booking);

  expect(page).toMatch(/Travellers W{40} W{40} Phone/);
});

test('a user can request 10 receipts a minute', async () => {
  const { traveller, booking } = await setUpPaidBooking();
  await Promise.all(
    Array.from({ length: 10 }, () =>
      requestReceipt(traveller, booking).expect(200),
    ),
  );

  expect((await requestReceipt(traveller, booking)).status).toBe(429);
});

test('an agreed total above the list price is one line', async () => {
  const { staff, departure } = await setUpStaffDeparture();
  const booking = await createTestStaffBooking(staff, departure, {
    travellers: 3,
    agreedTotalPaise: 40_000_00,
  });

  const [page] = await fetchReceiptPages(staff, booking);

  expect(page).toContain('Price Agreed price ₹40,000 Trip total');
});

test('a cancelled booking shows the fee that was kept', async () => {
  const { server, traveller, booking } = await setUpPaidBooking({
    startDate: '2027-03-21',
  });
  await payTestBooking(traveller, booking);
  await cancelAndRefund(server, traveller, booking);

  const [page] = await fetchReceiptPages(traveller, booking);

  expect(page).toContain('Cancellation fee ₹5,200 Total charged ₹5,200');
});
