import { secondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import { fetchSeatsBooked } from '../support/builders.ts';
import { fetchEnquiry, postEnquiry } from '../support/enquiries.ts';
import {
  fetchQuotedBooking,
  fetchStaffBookings,
  openQuotationPage,
  setUpQuotation,
  setUpQuoting,
} from '../support/quotations.ts';
import { raceOnRow } from '../support/races.ts';
import {
  createTestHotel,
  DELUXE,
  LUXURY,
  PREMIUM,
} from '../support/rateCards.ts';
import { findReconciliationErrors } from '../support/reconciliation.ts';
import { fetchItems, readBody } from '../support/serverClient.ts';
import { fetchPageHtml } from '../support/sitePages.ts';
import { createTestAdvisory } from '../support/trips.ts';

test('accepting holds the seats and opens the checkout', async () => {
  const { server, departure, page } = await setUpQuotation();

  await page
    .accept()
    .expect(303)
    .expect('Location', /\/checkout\//);

  expect(await fetchSeatsBooked(server, departure)).toBe(2);
});

test('the advance books the chosen option', async () => {
  const fixture = await setUpQuotation();

  await fixture.page.pay();

  expect(await fetchQuotedBooking(fixture)).toMatchObject({
    status: 'advance_paid',
    source: 'quotation',
    tierName: 'Premium',
    totalPaise: 30_500_00,
    paidPaise: 6_100_00,
    travellerNames: ['Neha Sethi', 'Traveller 2'],
  });
  expect(await findReconciliationErrors(fixture.server.context.pool)).toEqual(
    [],
  );
});

test('the advance wins the enquiry', async () => {
  const { staff, enquiry, page } = await setUpQuotation();

  await page.pay();

  expect(await fetchEnquiry(staff, enquiry)).toMatchObject({
    status: 'won',
    latestQuotation: { status: 'booked' },
  });
});

test('the booking has the edited days', async () => {
  const fixture = await setUpQuotation({
    days: [{ day: 1, text: 'Straight to Gulmarg.' }],
  });

  await fixture.page.pay();

  const { id } = await fetchQuotedBooking(fixture);
  const voucher = await readBody(fixture.staff.get(`/bookings/${id}/voucher`));
  expect(voucher.itinerary).toMatchObject([{ text: 'Straight to Gulmarg.' }]);
});

test("the booking has the option's own hotels", async () => {
  const fixture = await setUpQuotation();
  const { server, staff, quotation, revise } = fixture;
  const hotel = await createTestHotel(staff, { name: 'Apharwat Chalet' });
  await revise({
    options: [{ stays: [{ hotelId: hotel.id, nightCount: 2 }] }],
  }).expect(200);

  await (await openQuotationPage(server, quotation)).pay({ optionIndex: 0 });

  expect((await fetchQuotedBooking(fixture)).stays).toMatchObject([
    { name: 'Apharwat Chalet', nightCount: 2 },
  ]);
});

test('an advisory skips a destination whose day was replaced', async () => {
  const { server, staff, postQuotation } = await setUpQuoting({
    itinerary: [{ day: 1, text: 'The lake.', destinationIds: ['dal-lake'] }],
  });
  const quotation = await readBody(
    postQuotation({
      days: [{ day: 1, text: 'The old city.', destinationIds: ['srinagar'] }],
    }),
  );
  await (await openQuotationPage(server, quotation)).pay();
  const [{ id }] = await fetchStaffBookings(staff);

  await createTestAdvisory(staff, { destinationId: 'dal-lake' });

  const { advisories } = await readBody(
    staff.get(`/bookings/${id}/advisories`),
  );
  expect(advisories).toEqual([]);
});

test('the quoted price outlasts a price rise', async () => {
  const fixture = await setUpQuotation();
  await fixture
    .editPackage({
      tiers: [DELUXE, { ...PREMIUM, pricePerPersonPaise: 18_000_00 }, LUXURY],
    })
    .expect(200);

  await fixture.page.pay();

  expect((await fetchQuotedBooking(fixture)).totalPaise).toBe(30_500_00);
});

test('the booking has the quoted terms', async () => {
  const fixture = await setUpQuotation({
    advancePaise: 3_500_00,
    balanceDueDate: '2027-07-20',
  });

  await fixture.page.pay();

  expect(await fetchQuotedBooking(fixture)).toMatchObject({
    status: 'advance_paid',
    paidPaise: 3_500_00,
    balanceDueDate: '2027-07-20',
  });
});

test('a private trip is booked on its own date', async () => {
  const { server, staff, travelPackage, postQuotation } = await setUpQuoting();
  const quotation = await readBody(
    postQuotation({
      departureId: undefined,
      packageId: travelPackage.id,
      startDate: '2027-04-09',
    }),
  );

  await (await openQuotationPage(server, quotation)).pay();

  expect(await fetchStaffBookings(staff)).toMatchObject([
    { startDate: '2027-04-09' },
  ]);
});

test("an app user's quotation is booked on their account", async () => {
  const { server, traveller, postQuotation } = await setUpQuoting();
  const enquiry = await readBody(postEnquiry(traveller));
  const quotation = await readBody(postQuotation({}, enquiry));

  await (await openQuotationPage(server, quotation)).pay();

  expect(await fetchItems(traveller, '/bookings')).toMatchObject([
    { totalPaise: 30_500_00 },
  ]);
});

test.each([
  ['the same option', 1],
  ['different options', 2],
])(
  'two people who accept %s at once make one booking',
  async (_, optionIndex) => {
    const { server, staff, quotation, page } = await setUpQuotation();

    const responses = await raceOnRow(
      server,
      { table: 'quotations', id: quotation.id },
      [() => page.accept(), () => page.accept({ optionIndex })],
    );

    expect(responses.map(({ status }) => status)).toEqual([303, 303]);
    expect(await fetchStaffBookings(staff)).toMatchObject([
      { totalPaise: 30_500_00 },
    ]);
  },
);

test('an outdated page shows the new price and books nothing', async () => {
  const { staff, page, revise } = await setUpQuotation();
  await revise({ travellers: 4 }).expect(200);

  const { text } = await page.accept().expect(409);

  expect(text).toContain('This quotation has changed');
  expect(text).toContain('₹61,000');
  expect(await fetchStaffBookings(staff)).toEqual([]);
});

test('a page from before the balance fell due shows the larger amount', async () => {
  const { server, page } = await setUpQuotation(
    {},
    { startDate: '2027-03-08' },
  );
  await server.advanceClock(secondsInDay);

  const { text } = await page.accept().expect(409);

  expect(text).toContain('Reserve with ₹30,500');
});

test("a booked quotation links to the booking's page", async () => {
  const { server, page } = await setUpQuotation();

  await page.pay();

  expect(await fetchPageHtml(server, page.path)).toMatch(
    /\/booking\/[\w-]{43}/,
  );
});

test('an age outside the limits is shown at its field, with the typed names', async () => {
  const { server, postQuotation } = await setUpQuoting({
    minAge: 13,
    maxAge: 70,
  });
  const page = await openQuotationPage(server, await readBody(postQuotation()));

  const { text } = await page
    .accept({ names: ['Neha Sethi', 'Om Sethi'], ages: [30, 74] })
    .expect(400);

  expect(text).toContain('id="error-1">This trip is for ages 13 to 70.');
  expect(text).toContain('value="Om Sethi"');
});
