import { expect, test } from 'vitest';
import {
  fetchPageLink,
  payOnPage,
  setUpBookingPage,
  setUpClaimedBooking,
  submitPaymentForm,
} from '../support/bookingPages.ts';
import { fetchBooking } from '../support/builders.ts';
import { extractPdfPages } from '../support/pdfPages.ts';
import { setUpReservedTrip, setUpSoldStays } from '../support/reservations.ts';
import { getUrlPath, readBody } from '../support/serverClient.ts';
import { fetchPageHtml, fetchPageText } from '../support/sitePages.ts';
import {
  cancelAsOperator,
  createTestStaffBooking,
  recordCashPayment,
  setUpStaffDeparture,
} from '../support/staffBuilders.ts';
import { fetchTaxDocuments, setUpTaxedAdvance } from '../support/tax.ts';
import { saveTestVoucher } from '../support/trips.ts';

async function fetchPdfText(server, path: string) {
  return (await extractPdfPages(await readBody(server.guest.get(path)))).join(
    ' ',
  );
}

async function setUpHoldPage() {
  const fixture = await setUpStaffDeparture();
  const booking = await createTestStaffBooking(
    fixture.staff,
    fixture.departure,
  );
  return { ...fixture, page: await fetchPageLink(fixture.staff, booking) };
}

test('the page shows the statement without a session', async () => {
  const { server, page } = await setUpBookingPage();

  expect(await fetchPageText(server, page.path)).toContain(
    'Trip total, including GST ₹25,998 1 Mar 2027 · Cash ₹5,200 Total received ₹5,200 Left to pay ₹20,798',
  );
});

test("the page shows the voucher's pickup", async () => {
  const { server, staff, departure, page } = await setUpBookingPage();
  await readBody(saveTestVoucher(staff, departure));

  expect(await fetchPageText(server, page.path)).toContain(
    'Pickup: 20 Jul 2027, 10:30 am Srinagar airport',
  );
});

test('a hold has no voucher', async () => {
  const { server, page } = await setUpHoldPage();

  await server.guest.get(`${page.path}/trip-pass`).expect(404);
});

test('a hold asks for its advance', async () => {
  const { server, page } = await setUpHoldPage();

  expect(await fetchPageText(server, page.path)).toContain(
    'Advance to pay ₹5,200',
  );
});

test('an ended hold says so', async () => {
  const { server, page } = await setUpHoldPage();
  await server.advanceClockTo('2027-03-03T00:00:00Z');

  expect(await fetchPageText(server, page.path)).toContain(
    'Your seats are no longer held',
  );
});

test('a cancelled booking has no payment form', async () => {
  const { server, staff, booking, page } = await setUpBookingPage();
  await cancelAsOperator(staff, booking);

  expect(await fetchPageHtml(server, page.path)).not.toContain('<form');
});

test('the page follows Accept-Language', async () => {
  const { server, page } = await setUpBookingPage();

  const { text } = await server.guest
    .get(page.path)
    .set('Accept-Language', 'hi-IN,hi;q=0.9');

  expect(text).toContain('₹20,798 का भुगतान करें');
});

test.each(['', '/receipt'])(
  '"%s" stays out of search engines, referrers and caches',
  async (suffix) => {
    const { server, page } = await setUpBookingPage();

    const { headers } = await server.guest.get(page.path + suffix);

    expect(headers).toMatchObject({
      'x-robots-tag': 'noindex, nofollow',
      'referrer-policy': 'no-referrer',
      'cache-control': 'no-store',
    });
  },
);

test("a payment's private note does not reach the page", async () => {
  const { server, staff, booking, page } = await setUpBookingPage();
  await recordCashPayment(staff, booking, 1_000_00, { note: 'Haggles a lot' });

  expect(await fetchPageHtml(server, page.path)).not.toContain('Haggles');
});

test('an unknown token gets a page that says what to do', async () => {
  const { server } = await setUpStaffDeparture();

  const { text } = await server.guest
    .get(`/booking/${'a'.repeat(43)}`)
    .expect(404);

  expect(text).toContain('incomplete or has been replaced');
});

test('the checkout returns to the page, which is then fully paid', async () => {
  const { server, page } = await setUpBookingPage();

  const url = await payOnPage(server, page, { amountPaise: 20_798_00 });

  expect(await fetchPageText(server, getUrlPath(url))).toContain(
    'Paid ₹25,998 Fully paid',
  );
});

test('a failed payment is shown on the page', async () => {
  const { server, page } = await setUpBookingPage();

  const url = await payOnPage(server, page, {}, 'failed');

  expect(await fetchPageText(server, getUrlPath(url))).toContain(
    "That payment didn't go through",
  );
});

test('a typed part of the balance is paid', async () => {
  const { server, staff, booking, page } = await setUpBookingPage();

  await payOnPage(server, page, { part: '5,000' });

  expect(await fetchBooking(staff, booking)).toMatchObject({
    duePaise: 15_798_00,
  });
});

test.each([
  ['500', 'Enter at least ₹1,000.'],
  ['30000', 'Only ₹20,798 is due.'],
  ['half', 'Enter an amount in rupees, such as 5000.'],
])(
  'the part "%s" is rejected beside its field',
  async (part, expectedMessage) => {
    const { server, page } = await setUpBookingPage();

    const { text } = await submitPaymentForm(server, page, { part });

    expect(text).toContain(
      `class="field-error" role="alert">${expectedMessage}`,
    );
  },
);

test('an outdated page starts no payment', async () => {
  const { server, staff, booking, page } = await setUpBookingPage();
  await recordCashPayment(staff, booking, 1_000_00);

  const { text } = await submitPaymentForm(server, page, {
    amountPaise: 20_798_00,
  }).expect(409);

  expect(text).toContain('Pay ₹19,798');
});

test('the voucher downloads as a PDF', async () => {
  const { server, staff, departure, page } = await setUpBookingPage();
  await readBody(saveTestVoucher(staff, departure));

  expect(await fetchPdfText(server, `${page.path}/trip-pass`)).toContain(
    'Srinagar airport',
  );
});

test("the booking's tax document downloads", async () => {
  const { server, staff, booking } = await setUpTaxedAdvance();
  const page = await fetchPageLink(staff, booking);
  const [{ id, number }] = await fetchTaxDocuments(staff, booking);

  expect(
    await fetchPdfText(server, `${page.path}/tax-documents/${id}`),
  ).toContain(number);
});

test("another booking's tax document is not found", async () => {
  const { server, staff, departure, booking } = await setUpTaxedAdvance();
  const otherPage = await fetchPageLink(
    staff,
    await createTestStaffBooking(staff, departure),
  );
  const [{ id }] = await fetchTaxDocuments(staff, booking);

  await server.guest.get(`${otherPage.path}/tax-documents/${id}`).expect(404);
});

test('an unclaimed booking links to the claim screen', async () => {
  const { server, page } = await setUpBookingPage();

  expect(await fetchPageHtml(server, page.path)).toContain(
    `claim/${page.token}"`,
  );
});

test('a claimed booking offers no second claim', async () => {
  const { server, page } = await setUpClaimedBooking();

  expect(await fetchPageText(server, page.path)).not.toContain(
    'Add this trip to the app',
  );
});

test('a confirmed stay shows its nights', async () => {
  const { server, staff, booking } = await setUpReservedTrip();
  const page = await fetchPageLink(staff, booking);

  expect(await fetchPageText(server, page.path)).toContain(
    'Chinar Court 20–23 Jul 2027 · 3 nights',
  );
});

test('a sold hotel without a reservation is shown as unconfirmed', async () => {
  const { server, staff, booking } = await setUpSoldStays();
  const page = await fetchPageLink(staff, booking);

  expect(await fetchPageText(server, page.path)).toContain(
    '3 nights We are confirming your rooms',
  );
});
