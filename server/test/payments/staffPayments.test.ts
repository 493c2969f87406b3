import { expect, test } from 'vitest';
import { getUrlPath, readBody } from '../support/serverClient.ts';
import {
  fetchBooking,
  HOLD_SECONDS,
  payTestBooking,
  setUpHold,
  setUpPaidBooking,
} from '../support/builders.ts';
import { fetchLedger, payTestLink, submitLinkForm } from '../support/money.ts';
import { listPushTitles, registerPushToken } from '../support/push.ts';
import { recordCashPayment } from '../support/staffBuilders.ts';

async function createPaymentLink(server, booking) {
  const staff = await server.signInStaff();
  return readBody(staff.post(`/staff/bookings/${booking.id}/payment-link`));
}

test.each([
  [5_199_00, 'pending_payment'],
  [5_200_00, 'advance_paid'],
  [10_000_00, 'advance_paid'],
  [25_997_01, 'fully_paid'],
  [25_998_00, 'fully_paid'],
])('recording %i paise makes the booking %s', async (paidPaise, status) => {
  const { server, booking } = await setUpHold();

  expect(
    await recordCashPayment(await server.signInStaff(), booking, paidPaise),
  ).toMatchObject({
    paidPaise,
    status,
    refunds: [],
  });
});

test.each([
  [25_998_01, 'Only ₹25,998 is due.'],
  [99, 'Enter at least ₹1.'],
])(
  'recording %i paise is rejected at the amount',
  async (amountPaise, message) => {
    const { server, booking } = await setUpHold();
    const staff = await server.signInStaff();

    const response = await staff.post(
      `/staff/bookings/${booking.id}/payments`,
      { method: 'cash', amountPaise },
    );

    expect(response.body.fieldErrors).toEqual({ amountPaise: message });
  },
);

test('a repeated idempotency key records the money once', async () => {
  const { server, booking } = await setUpHold();
  const staff = await server.signInStaff();
  const recordPayment = () =>
    staff
      .post(`/staff/bookings/${booking.id}/payments`, {
        method: 'cash',
        amountPaise: 1_000_00,
      })
      .set('Idempotency-Key', 'key-1');
  await recordPayment();

  const response = await recordPayment();

  expect(response.body.paidPaise).toBe(1_000_00);
});

test('an idempotency key cannot record another amount', async () => {
  const { server, booking } = await setUpHold();
  const staff = await server.signInStaff();
  const recordPayment = (amountPaise: number) =>
    staff
      .post(`/staff/bookings/${booking.id}/payments`, {
        method: 'cash',
        amountPaise,
      })
      .set('Idempotency-Key', 'key-1');
  await recordPayment(1_000_00);

  const response = await recordPayment(2_000_00);

  expect(response.body.code).toBe('idempotency_key_reused');
});

test('an advance that is 40 paise short is charged ₹1, and the surplus goes to the wallet', async () => {
  const { server, traveller, booking } = await setUpHold();
  await recordCashPayment(await server.signInStaff(), booking, 5_199_60);

  const payment = await payTestBooking(traveller, booking, { method: 'card' });

  expect(payment.amountPaise).toBe(100);
  expect(await fetchLedger(traveller)).toEqual([['refund', 60]]);
});

test('staff are told to return the cash of a hold that expired', async () => {
  const { server, booking } = await setUpHold();
  await registerPushToken(await server.signInStaff());
  await recordCashPayment(await server.signInStaff(), booking, 1_000_00);

  await server.advanceClock(HOLD_SECONDS);

  expect(listPushTitles(server)).toContain('Refund to return by hand');
});

test('a payment link collects the advance', async () => {
  const { server, traveller, booking } = await setUpHold();
  const link = await createPaymentLink(server, booking);

  await payTestLink(server, link);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'advance_paid',
    payments: [{ method: 'link', amountPaise: 5_200_00 }],
  });
});

test('the link for the balance is the link that was sent for the advance', async () => {
  const { server, booking } = await setUpHold();
  const link = await createPaymentLink(server, booking);
  await payTestLink(server, link);

  expect(await createPaymentLink(server, booking)).toEqual({
    url: link.url,
    amountPaise: 20_798_00,
  });
});

test('a link page that still shows the advance does not charge the balance', async () => {
  const { server, booking } = await setUpPaidBooking();
  const link = await createPaymentLink(server, booking);

  const response = await submitLinkForm(server, link, {
    amountPaise: 5_200_00,
  });

  expect(response.status).toBe(409);
  expect(response.text).toContain('Pay ₹20,798');
});

test("a fully paid booking's link says so", async () => {
  const { server, booking } = await setUpPaidBooking();
  const link = await createPaymentLink(server, booking);
  await payTestLink(server, link);

  const response = await server.guest.get(getUrlPath(link.url));

  expect(response.text).toContain('<h1>Fully paid</h1>');
});

test("a payment link that is paid by UPI earns the booking's owner cashback", async () => {
  const { server, traveller, booking } = await setUpHold();

  await payTestLink(server, await createPaymentLink(server, booking));

  expect(await fetchLedger(traveller)).toEqual([['upi_cashback', 104_00]]);
});
