import { secondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import { createTestBooking } from '../support/builders.ts';
import { markEnquiryLost } from '../support/enquiries.ts';
import { setUpQuotation } from '../support/quotations.ts';
import { fetchPageHtml, fetchPageText } from '../support/sitePages.ts';

test('the page shows the options, the days, the terms and the refund policy', async () => {
  const { server, page } = await setUpQuotation();

  const text = await fetchPageText(server, page.path);

  expect(text).toContain('Premium · ₹30,500');
  expect(text).toContain('A shikara ride at sunset.');
  expect(text).toContain('The rest, by 13 Jul 2027 ₹24,400');
  expect(text).toContain('If you cancel');
  expect(text).toContain('Reserve with ₹6,100');
});

test("the enquiry's notes and phone are not on the page", async () => {
  const { page } = await setUpQuotation();

  expect(page.html).not.toMatch(/Will pay more|98111/);
});

test('the link preview names the trip and not the customer', async () => {
  const { page } = await setUpQuotation();

  const previewTags = page.html.match(/<meta property="og:.*>/g).join();

  expect(previewTags).toContain('Winter in Kashmir');
  expect(previewTags).not.toContain('Neha');
});

test('the token stays out of referrers and search engines', async () => {
  const { server, page } = await setUpQuotation();

  await server.guest
    .get(page.path)
    .expect('Referrer-Policy', 'no-referrer')
    .expect('X-Robots-Tag', 'noindex, nofollow');
});

test('the page follows Accept-Language', async () => {
  const { server, page } = await setUpQuotation();

  const { text } = await server.guest
    .get(page.path)
    .set('Accept-Language', 'hi');

  expect(text).toContain('₹6,100 देकर बुक करें');
});

test("staff's text is escaped", async () => {
  const { server, page } = await setUpQuotation({ note: '<b>Hello</b>' });

  const { text } = await server.guest.get(page.path);

  expect(text).toContain('&lt;b&gt;Hello');
});

test('an unknown token is not found', async () => {
  const { server } = await setUpQuotation();

  await server.guest.get(`/quote/${'a'.repeat(43)}`).expect(404);
});

test.each([
  [
    'This quotation has expired',
    ({ server }) => server.advanceClock(8 * secondsInDay),
  ],
  ['This quotation was withdrawn', ({ withdraw }) => withdraw().expect(200)],
  [
    'These dates are no longer available',
    ({ traveller, departure }) => createTestBooking(traveller, departure),
  ],
])('"%s" offers WhatsApp and books nothing', async (title, closeQuotation) => {
  const fixture = await setUpQuotation({}, { seatsTotal: 3 });
  const { server, staff, page } = fixture;
  await staff
    .patch('/staff/operator', { whatsappPhone: '98765 43210' })
    .expect(200);
  await closeQuotation(fixture);

  await page.accept().expect(303).expect('Location', page.path);

  const html = await fetchPageHtml(server, page.path);
  expect(html).toContain(title);
  expect(html).toContain('https://wa.me/919876543210');
  expect(html).not.toContain('Reserve with');
});

test('a deleted departure is shown as unavailable', async () => {
  const { server, staff, departure, page } = await setUpQuotation();

  await staff.delete(`/staff/departures/${departure.id}`).expect(204);

  expect(await fetchPageText(server, page.path)).toContain(
    'no longer available',
  );
});

test("a lost enquiry's page is gone after a year", async () => {
  const { server, staff, enquiry, page } = await setUpQuotation();
  await markEnquiryLost(staff, enquiry);

  await server.advanceClock(366 * secondsInDay);

  await server.guest.get(page.path).expect(404);
});
