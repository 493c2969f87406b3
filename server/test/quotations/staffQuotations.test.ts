import { secondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import {
  createTestEnquiry,
  fetchEnquiry,
  markEnquiryLost,
  postEnquiry,
} from '../support/enquiries.ts';
import { setUpQuotation, setUpQuoting } from '../support/quotations.ts';
import {
  createTestHotel,
  DELUXE,
  LUXURY,
  PREMIUM,
} from '../support/rateCards.ts';
import { fetchItems, readBody } from '../support/serverClient.ts';

function listTotals({ options }) {
  return options.map(({ totalPaise }) => totalPaise);
}

test('each option is priced on the rate card, with its adjustments', async () => {
  const { quotation } = await setUpQuotation();

  expect(listTotals(quotation)).toEqual([27_000_00, 30_500_00, 40_000_00]);
});

test('the preview has the same totals and stores nothing', async () => {
  const { staff, buildInput } = await setUpQuoting();
  const { options, ...trip } = buildInput();

  const preview = await readBody(
    staff
      .get('/staff/quotation-preview')
      .query({ ...trip, options: JSON.stringify(options) }),
  );

  expect(listTotals(preview)).toEqual([27_000_00, 30_500_00, 40_000_00]);
  expect(await fetchItems(staff, '/staff/quotations')).toEqual([]);
});

test('a quotation is valid for 7 days and asks for a 20% advance', async () => {
  const { quotation } = await setUpQuotation();

  expect(quotation.validUntil).toBe('2027-03-08');
  expect(quotation.options[1].advancePaise).toBe(6_100_00);
});

test('the default expiry is before the start date', async () => {
  const { quotation } = await setUpQuotation({}, { startDate: '2027-03-05' });

  expect(quotation.validUntil).toBe('2027-03-04');
});

test('a quotation holds no seat', async () => {
  const { server, travelPackage } = await setUpQuotation();

  const { departures } = await readBody(
    server.guest.get(`/packages/${travelPackage.id}`),
  );

  expect(departures[0].seatsBooked).toBe(0);
});

test('a package edit leaves the quoted prices', async () => {
  const { editPackage, fetchQuotation } = await setUpQuotation();

  await editPackage({
    tiers: [{ ...DELUXE, pricePerPersonPaise: 14_000_00 }, PREMIUM, LUXURY],
  }).expect(200);

  expect((await fetchQuotation()).lowestTotalPaise).toBe(27_000_00);
});

test("an edited day replaces the package's day", async () => {
  const { quotation } = await setUpQuotation({
    days: [{ day: 3, title: 'Gulmarg again', text: 'A second day of snow.' }],
  });

  expect(quotation.editedDays).toEqual([3]);
  expect(quotation.itinerary).toContainEqual(
    expect.objectContaining({ day: 3, title: 'Gulmarg again' }),
  );
});

test("an option's hotels end with the trip", async () => {
  const { staff, postQuotation } = await setUpQuoting();
  const hotel = await createTestHotel(staff);
  const stay = { hotelId: hotel.id, nightCount: 2 };

  const { options } = await readBody(
    postQuotation({ dayCount: 4, options: [{ stays: [stay, stay, stay] }] }),
  );

  expect(options[0].stays).toMatchObject([
    { name: 'Chinar Court', nightCount: 2 },
    { name: 'Chinar Court', nightCount: 1 },
  ]);
});

test('quoting assigns the enquiry and sets a follow-up in 2 days', async () => {
  const { staff, enquiry } = await setUpQuotation();

  expect(await fetchEnquiry(staff, enquiry)).toMatchObject({
    status: 'quoted',
    assigneeId: staff.user.id,
    followUpDate: '2027-03-03',
    latestQuotation: { status: 'open', lowestTotalPaise: 27_000_00 },
  });
});

test('a quotation that expires sooner is followed up on its last day', async () => {
  const { staff, enquiry } = await setUpQuotation({ validUntil: '2027-03-02' });

  expect(await fetchEnquiry(staff, enquiry)).toMatchObject({
    followUpDate: '2027-03-02',
  });
});

test('quoting reopens a lost enquiry', async () => {
  const { staff, enquiry, postQuotation } = await setUpQuoting();
  await markEnquiryLost(staff, enquiry);

  await postQuotation().expect(201);

  expect((await fetchEnquiry(staff, enquiry)).status).toBe('quoted');
});

test.each([
  ['options', { options: [] }],
  ['options', { options: [{}, {}, {}, {}] }],
  ['options.1.tierId', { options: [{}, { tierId: crypto.randomUUID() }] }],
  [
    'options.0.adjustments',
    {
      options: [
        { adjustments: [{ description: 'Free', amountPaise: -27_000_00 }] },
      ],
    },
  ],
  [
    'options.0.stays.0.hotelId',
    { options: [{ stays: [{ hotelId: crypto.randomUUID(), nightCount: 1 }] }] },
  ],
  ['advancePaise', { advancePaise: 27_001_00 }],
  ['validUntil', { validUntil: '2027-02-28' }],
  ['days', { days: [{ day: 7, text: 'One more day' }] }],
])('an invalid %s is rejected (%#)', async (fieldPath, overrides) => {
  const { postQuotation } = await setUpQuoting();

  const { body } = await postQuotation(overrides).expect(400);

  expect(Object.keys(body.fieldErrors)).toEqual([fieldPath]);
});

test('a departure with too few seats cannot be quoted', async () => {
  const { postQuotation } = await setUpQuoting({}, { seatsTotal: 1 });

  const { body } = await postQuotation().expect(409);

  expect(body.code).toBe('not_enough_seats');
});

test('a revision keeps the link', async () => {
  const { quotation, revise } = await setUpQuotation();

  const revised = await readBody(revise({ travellers: 4 }));

  expect(revised).toMatchObject({
    url: quotation.url,
    revision: 2,
    lowestTotalPaise: 46_000_00,
  });
});

test('a repeated revision changes nothing', async () => {
  const { revise } = await setUpQuotation();
  await revise({ travellers: 4, expectedRevision: 1 }).expect(200);

  const repeat = await readBody(revise({ travellers: 4, expectedRevision: 1 }));

  expect(repeat.revision).toBe(2);
});

test("a revision over a colleague's is an edit conflict", async () => {
  const { revise } = await setUpQuotation();
  await revise({ travellers: 4 }).expect(200);

  const { body } = await revise({ expectedRevision: 1 }).expect(409);

  expect(body).toMatchObject({
    code: 'edit_conflict',
    currentValues: { revision: 2 },
  });
});

test('a quotation expires after its last day', async () => {
  const { server, fetchQuotation } = await setUpQuotation();

  await server.advanceClock(8 * secondsInDay);

  expect((await fetchQuotation()).status).toBe('expired');
});

test('a revision reopens a withdrawn quotation', async () => {
  const { revise, withdraw } = await setUpQuotation();
  expect((await readBody(withdraw())).status).toBe('withdrawn');

  expect((await readBody(revise())).status).toBe('open');
});

test.each([
  ['search', () => 'search=sanjay'],
  ['enquiryId', (enquiry) => `enquiryId=${enquiry.id}`],
])('the list filters by %s', async (_name, buildQuery) => {
  const { staff, postQuotation } = await setUpQuotation();
  const enquiry = await createTestEnquiry(staff, { name: 'Sanjay Iyer' });
  await postQuotation({}, enquiry).expect(201);

  const items = await fetchItems(
    staff,
    `/staff/quotations?${buildQuery(enquiry)}`,
  );

  expect(items).toMatchObject([{ customerName: 'Sanjay Iyer' }]);
});

test('a user lists only the open quotations of their own enquiries', async () => {
  const { staff, traveller, postQuotation } = await setUpQuotation();
  const enquiry = await readBody(postEnquiry(traveller));
  const open = await readBody(postQuotation({}, enquiry));
  const withdrawn = await readBody(postQuotation({}, enquiry));
  await staff.post(`/staff/quotations/${withdrawn.id}/withdraw`).expect(200);

  const items = await fetchItems(traveller, '/me/quotations');

  expect(items).toMatchObject([{ url: open.url, optionCount: 3 }]);
});
