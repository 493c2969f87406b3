import { fetchBooking, settleTestPayment } from './builders.ts';
import { createTestEnquiry } from './enquiries.ts';
import { setUpRateCard } from './rateCards.ts';
import { fetchItems, readBody } from './serverClient.ts';
import { fetchPageHtml } from './sitePages.ts';
import type { TestServer } from './testServer.ts';

const HONEYMOON_DISCOUNT = {
  description: 'Honeymoon offer',
  amountPaise: -1_000_00,
};

/** Starts a server with the standard rate card and an enquiry that has no quotation. */
export async function setUpQuoting(
  packageOverrides = {},
  departureOverrides = {},
) {
  const fixture = await setUpRateCard(packageOverrides, departureOverrides);
  const { staff, departure, deluxe, premium, luxury } = fixture;
  const enquiry = await createTestEnquiry(staff, {
    notes: 'Will pay more if pushed',
  });
  /** Three tiers for two adults: ₹27,000, ₹30,500 and ₹41,000 less ₹1,000. */
  const buildInput = (overrides = {}) => ({
    departureId: departure.id,
    travellers: 2,
    options: [
      { tierId: deluxe.id },
      { tierId: premium.id },
      { tierId: luxury.id, adjustments: [HONEYMOON_DISCOUNT] },
    ],
    ...overrides,
  });
  return {
    ...fixture,
    enquiry,
    buildInput,
    postQuotation: (overrides = {}, { id } = enquiry) =>
      staff.post(`/staff/enquiries/${id}/quotations`, buildInput(overrides)),
  };
}

/** Loads the customer's page. `accept` and `pay` submit the form as it was then. */
export async function openQuotationPage(server: TestServer, { url }) {
  const path = new URL(url).pathname;
  const html = await fetchPageHtml(server, path);
  const version = html.match(/name="version" value="(.*?)"/)?.[1];
  const accept = (form = {}) =>
    server.guest
      .post(path)
      .type('form')
      .send({ version, optionIndex: 1, ...form });

  async function startPayment(form = {}) {
    const { headers } = await accept(form).expect(303);
    const { rows } = await server.context.pool.query(
      'SELECT provider_ref FROM payments WHERE checkout_token = $1',
      [headers.location.split('/').at(-1)],
    );
    return { providerRef: rows[0].provider_ref };
  }

  return {
    path,
    html,
    accept,
    startPayment,
    pay: async (form = {}) =>
      settleTestPayment(server.guest, await startPayment(form)),
  };
}

export async function setUpQuotation(overrides = {}, departureOverrides = {}) {
  const fixture = await setUpQuoting({}, departureOverrides);
  const { staff, buildInput, postQuotation } = fixture;
  const quotation = await readBody(postQuotation(overrides));
  const path = `/staff/quotations/${quotation.id}`;
  return {
    ...fixture,
    quotation,
    page: await openQuotationPage(fixture.server, quotation),
    fetchQuotation: () => readBody(staff.get(path)),
    revise: (changes = {}) => staff.put(path, buildInput(changes)),
    acceptAsStaff: (overrides = {}) =>
      staff.post(`${path}/accept`, {
        optionIndex: 1,
        expectedRevision: 1,
        ...overrides,
      }),
    withdraw: () => staff.post(`${path}/withdraw`),
  };
}

export async function fetchQuotedBooking({ staff, fetchQuotation }) {
  return fetchBooking(staff, { id: (await fetchQuotation()).bookingId });
}

export function fetchStaffBookings(staff) {
  return fetchItems(staff, '/staff/bookings');
}
