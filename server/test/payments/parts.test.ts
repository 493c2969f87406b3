import { expect, test } from 'vitest';
import {
  createTestBooking,
  payTestBooking,
  fetchBooking,
  fetchWalletPaise,
  setUpHold,
  setUpDeparture,
  settleTestPayment,
} from '../support/builders.ts';
import { changeTestBooking, buildCredit } from '../support/changes.ts';
import {
  fetchLedger,
  adjustWallet,
  payTestLink,
  submitLinkForm,
  startLinkPayment,
} from '../support/money.ts';
import { setUpRateCard } from '../support/rateCards.ts';
import { readBody, getUrlPath } from '../support/serverClient.ts';
import { fetchPageText } from '../support/sitePages.ts';
import {
  setUpStaffDeparture,
  createTestStaffBooking,
} from '../support/staffBuilders.ts';

/** A total of ₹1,87,500, whose advance is paid by card. ₹1,50,000 is due. */
async function setUpLargeBalance() {
  const { server, staff, traveller, departure } = await setUpRateCard({
    tiers: [{ name: 'Standard', pricePerPersonPaise: 93_750_00 }],
    addOns: [],
  });
  const booking = await createTestBooking(traveller, departure);
  await payTestBooking(traveller, booking, { method: 'card' });
  return {
    ...{ server, staff, traveller, booking },
    payPart: (amountPaise, overrides = {}) =>
      payTestBooking(traveller, booking, { amountPaise, ...overrides }),
    requestPart: (amountPaise, overrides = {}) =>
      traveller.post('/payments', {
        bookingId: booking.id,
        method: 'upi',
        amountPaise,
        ...overrides,
      }),
    createLink: (amountPaise) =>
      readBody(
        staff.post(`/staff/bookings/${booking.id}/payment-link`, {
          amountPaise,
        }),
      ),
  };
}

test('₹1,00,000 and ₹50,000 by UPI pay the balance, and earn ₹500 in all', async () => {
  const { traveller, booking, payPart } = await setUpLargeBalance();

  await payPart(1_00_000_00);
  await payPart(50_000_00);

  expect((await fetchBooking(traveller, booking)).status).toBe('fully_paid');
  expect(await fetchLedger(traveller)).toEqual([['upi_cashback', 500_00]]);
});

test('a part is offered the cashback that the cap leaves', async () => {
  const { traveller, booking, payPart } = await setUpLargeBalance();
  await payPart(20_000_00);

  const options = await readBody(
    traveller.get(
      `/bookings/${booking.id}/payment-options?amountPaise=5000000`,
    ),
  );

  expect(options).toMatchObject({
    duePaise: 1_30_000_00,
    offers: {
      amountPaise: 50_000_00,
      upiCashbackPaise: 100_00,
      upiUnavailableReason: null,
    },
  });
});

test.each([
  [1_20_000_00, 500_00],
  [1_40_000_00, 200_00],
])(
  'a refund of %i from two parts leaves cashback of %i',
  async (creditPaise, walletPaise) => {
    const { staff, traveller, booking, payPart } = await setUpLargeBalance();
    await payPart(20_000_00);
    await payPart(1_00_000_00);
    await payPart(30_000_00);

    await changeTestBooking(staff, booking, {
      adjustments: [buildCredit(creditPaise)],
    });

    expect(await fetchWalletPaise(traveller)).toBe(walletPaise);
  },
);

test.each([
  [999_00, 400, 'Enter at least ₹1,000.'],
  [1_50_001_00, 409, 'Only ₹1,50,000 is due.'],
  [1_00_001_00, 409, 'UPI is for payments up to ₹1,00,000'],
])('a UPI part of %i gets %i', async (amountPaise, status, message) => {
  const { requestPart } = await setUpLargeBalance();

  expect(await requestPart(amountPaise)).toMatchObject({
    status,
    body: { message },
  });
});

test('a last part can be under ₹1,000', async () => {
  const { payPart, requestPart } = await setUpLargeBalance();
  await payPart(1_49_500_00, { method: 'card' });

  expect((await requestPart(500_00)).status).toBe(201);
});

test.each([
  [1_000_00, { amountPaise: 9_000_00, walletDebitPaise: 1_000_00 }],
  [1_000_01, { code: 'wallet_limit' }],
])(
  'a wallet debit of %i on a part of ₹10,000 gives %o',
  async (walletDebitPaise, body) => {
    const { server, traveller, requestPart } = await setUpLargeBalance();
    await adjustWallet(server, traveller, 3_000_00);

    expect(
      (await requestPart(10_000_00, { walletDebitPaise })).body,
    ).toMatchObject(body);
  },
);

test('an advance that UPI can carry has no parts', async () => {
  const { traveller, booking } = await setUpHold();

  const response = await traveller.post('/payments', {
    bookingId: booking.id,
    method: 'upi',
    amountPaise: 1_000_00,
  });

  expect(response.body.code).toBe('part_not_allowed');
});

test('an advance above the UPI limit is paid in parts, under one cashback cap', async () => {
  const { traveller, departure } = await setUpDeparture({
    startDate: '2027-03-04',
  });
  const booking = await createTestBooking(traveller, departure, {
    travellers: 10,
  });

  await payTestBooking(traveller, booking, { amountPaise: 1_00_000_00 });
  await payTestBooking(traveller, booking);

  expect((await fetchBooking(traveller, booking)).status).toBe('fully_paid');
  expect(await fetchWalletPaise(traveller)).toBe(500_00);
});

test('a link for an amount asks for that part', async () => {
  const { server, createLink } = await setUpLargeBalance();

  const { url } = await createLink(60_000_00);

  expect(await fetchPageText(server, getUrlPath(url))).toContain(
    'Part of the ₹1,50,000 that is due ₹60,000',
  );
});

test('a paid link says so, and takes no second payment', async () => {
  const { server, createLink } = await setUpLargeBalance();
  const link = await createLink(60_000_00);
  await payTestLink(server, link);

  const response = await submitLinkForm(server, link);

  expect(response).toMatchObject({
    status: 409,
    text: expect.stringContaining('This link is paid'),
  });
});

test('a second success on one link is refunded', async () => {
  const { server, traveller, booking, createLink } = await setUpLargeBalance();
  const link = await createLink(60_000_00);
  const replacedPayment = await startLinkPayment(server, link);
  await payTestLink(server, link);

  await settleTestPayment(server.guest, replacedPayment);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    duePaise: 90_000_00,
    refunds: [{ amountPaise: 60_000_00 }],
  });
});

test("paying one link leaves another link's checkout open", async () => {
  const { server, createLink } = await setUpLargeBalance();
  const { checkoutUrl } = await startLinkPayment(
    server,
    await createLink(60_000_00),
  );

  await payTestLink(server, await createLink(60_000_00));

  expect((await server.guest.get(getUrlPath(checkoutUrl))).status).toBe(200);
});

test('the checkout returns to the link for its amount', async () => {
  const { server, createLink } = await setUpLargeBalance();
  await createLink(undefined);
  const link = await createLink(60_000_00);
  const payment = await startLinkPayment(server, link);
  await settleTestPayment(server.guest, payment);

  const { headers } = await server.guest.get(
    `${getUrlPath(payment.checkoutUrl)}/result`,
  );

  expect(headers.location).toBe(link.url);
});

test('a link asks for no more than is still due', async () => {
  const { server, payPart, createLink } = await setUpLargeBalance();
  const { url } = await createLink(60_000_00);
  await payPart(1_00_000_00);

  expect(await fetchPageText(server, getUrlPath(url))).toContain('Pay ₹50,000');
});

test('a link for more than the advance is applied whole', async () => {
  const { server, staff, departure } = await setUpStaffDeparture();
  const booking = await createTestStaffBooking(staff, departure);
  const link = await readBody(
    staff.post(`/staff/bookings/${booking.id}/payment-link`, {
      amountPaise: 10_000_00,
    }),
  );

  await payTestLink(server, link);

  expect(await fetchBooking(staff, booking)).toMatchObject({
    status: 'advance_paid',
    paidPaise: 10_000_00,
    refunds: [],
  });
});
