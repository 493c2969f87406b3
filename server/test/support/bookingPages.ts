import { settleTestPayment } from './builders.ts';
import { getUrlPath, readBody } from './serverClient.ts';
import {
  createPaidStaffBooking,
  setUpStaffDeparture,
} from './staffBuilders.ts';
import type { TestServer, TestUser } from './testServer.ts';

export async function fetchPageLink(staff: TestUser, booking, body = {}) {
  const link = await readBody(
    staff.post(`/staff/bookings/${booking.id}/page-link`, body),
  );
  return {
    ...link,
    path: getUrlPath(link.url),
    token: link.url.split('/').at(-1),
  };
}

export function requestClaim(traveller: TestUser, { token }) {
  return traveller.post('/me/booking-claims', { token });
}

export function submitPaymentForm(server: TestServer, { path }, form = {}) {
  return server.guest.post(path).type('form').send(form);
}

/** Returns the URL on which the checkout ends. */
export async function payOnPage(
  server: TestServer,
  page,
  form = {},
  result?: 'failed',
) {
  const { headers } = await submitPaymentForm(server, page, form).expect(303);
  const { rows } = await server.context.pool.query(
    'SELECT provider_ref AS "providerRef" FROM payments WHERE checkout_token = $1',
    [headers.location.split('/').at(-1)],
  );
  await settleTestPayment(server.guest, rows[0], result);
  const redirect = await server.guest
    .get(`${getUrlPath(headers.location)}/result`)
    .expect(303);
  return redirect.headers.location;
}

/** A phone booking of ₹25,998 with its advance of ₹5,200 paid, and its page. */
export async function setUpBookingPage() {
  const fixture = await setUpStaffDeparture();
  const booking = await createPaidStaffBooking(
    fixture.staff,
    fixture.departure,
  );
  return {
    ...fixture,
    booking,
    page: await fetchPageLink(fixture.staff, booking),
  };
}

export async function setUpClaimedBooking() {
  const fixture = await setUpBookingPage();
  await readBody(requestClaim(fixture.traveller, fixture.page));
  return fixture;
}
