import { expect, test } from 'vitest';
import {
  createTestDeal,
  setUpNumberedPackages,
  setUpPackage,
  setUpPackages,
} from '../support/catalogueBuilders.ts';
import { REVIEW_TEXT, setUpReview } from '../support/reviews.ts';
import { readBody } from '../support/serverClient.ts';
import { fetchPageHtml, fetchPageText } from '../support/sitePages.ts';
import { startTestServer } from '../support/testServer.ts';
import { createTestPackage, createTestDeparture } from '../support/builders.ts';
import { setUpAnyDate } from '../support/anyDate.ts';

test.each(['/', '/trips'])(
  '%s says that trips are coming while the catalogue is empty',
  async (path) => {
    const server = await startTestServer();

    expect(await fetchPageText(server, path)).toContain(
      'Our trips are on their way',
    );
  },
);

test.each(['/', '/trips'])(
  '%s shows a package with its price',
  async (path) => {
    const { server } = await setUpPackage();

    expect(await fetchPageText(server, path)).toContain(
      'Dal Lake Romance Srinagar, Dal Lake ₹12,999 per person',
    );
  },
);

test.each(['/', '/trips'])('%s omits an inactive package', async (path) => {
  const { server } = await setUpPackage({ active: false });

  expect(await fetchPageText(server, path)).not.toContain('Dal Lake Romance');
});

test('a card shows the deal price beside the list price', async () => {
  const { server, staff, travelPackage } = await setUpPackage({
    pricePerPersonPaise: 20_000_00,
  });
  await createTestDeal(staff, travelPackage);

  expect(await fetchPageText(server, '/trips')).toContain(
    '₹17,000 Usually ₹20,000',
  );
});

test("the home page shows each category's lowest price with a date", async () => {
  const { server } = await setUpPackages([
    { category: 'yatra', pricePerPersonPaise: 4_999_00 },
  ]);
  const { id: packageId } = await createTestPackage(server, {
    category: 'yatra',
    pricePerPersonPaise: 6_999_00,
  });
  await createTestDeparture(server, { packageId });

  expect(await fetchPageText(server, '/')).toContain('Yatra from ₹6,999');
});

test('the home page quotes a review', async () => {
  const { server } = await setUpReview();

  expect(await fetchPageText(server, '/')).toContain(REVIEW_TEXT);
});

test('the home page omits a hidden review', async () => {
  const { server, review } = await setUpReview();
  const staff = await server.signInStaff();
  await readBody(
    staff.post(`/staff/reviews/${review.id}/moderation`, { action: 'hide' }),
  );

  expect(await fetchPageText(server, '/')).not.toContain(REVIEW_TEXT);
});

test.each([
  [
    [
      { minDaysBefore: 10, feePct: 0 },
      { minDaysBefore: 0, feePct: 50 },
    ],
    'Cancel for free until 10 days before your trip.',
  ],
  [
    [{ minDaysBefore: 0, feePct: 0 }],
    'Cancel for free until your trip starts.',
  ],
  [[{ minDaysBefore: 0, feePct: 10 }], 'Covered for closures'],
])(
  'with the refund policy %j, the home page says "%s"',
  async (refundPolicy, expectedText) => {
    const { server, staff } = await setUpPackage();
    await staff.patch('/staff/operator', { refundPolicy });

    expect(await fetchPageText(server, '/')).toContain(expectedText);
  },
);

test.each(['category=solo', 'destinationId=gurez-valley', 'search=camping'])(
  'the list is filtered by %s',
  async (query) => {
    const { server } = await setUpPackages([
      { title: 'Dal Lake Romance' },
      {
        title: 'Gurez Camping',
        category: 'solo',
        destinationIds: ['gurez-valley'],
      },
    ]);

    const text = await fetchPageText(server, `/trips?${query}`);

    expect(text).toContain('Gurez Camping');
    expect(text).not.toContain('Dal Lake Romance');
  },
);

test('a search without a match says so', async () => {
  const { server } = await setUpPackage();

  expect(await fetchPageText(server, '/trips?search=submarine')).toContain(
    'No packages match',
  );
});

test('markup in a search stays text', async () => {
  const { server } = await setUpPackage();

  const { text } = await server.guest.get('/trips').query({ search: '"><b>' });

  expect(text).toContain('value="&quot;&gt;&lt;b&gt;"');
});

test('the 21st package is on the next page, which keeps the filter', async () => {
  const { server } = await setUpNumberedPackages(21);
  const firstHtml = await fetchPageHtml(server, '/trips?category=honeymoon');
  const [, nextPath] = firstHtml.match(/href="([^"]*)" rel="next"/);

  const text = await fetchPageText(server, nextPath);

  expect(nextPath).toContain('category=honeymoon');
  expect(text.match(/per person/g)).toHaveLength(1);
});

test('an unknown category gives a 400 page', async () => {
  const server = await startTestServer();

  const response = await server.guest.get('/trips?category=cruise');

  expect(response).toMatchObject({ status: 400, type: 'text/html' });
});

test('the card of an any-date package says so', async () => {
  const { server } = await setUpAnyDate();

  expect(await fetchPageText(server, '/trips')).toContain(
    'Any date from 1 Jun 2027',
  );
});
