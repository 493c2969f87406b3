import { expect, test } from 'vitest';
import { setUpPackage } from '../support/catalogueBuilders.ts';
import { createTestSeason, setUpStay } from '../support/rateCards.ts';
import { readBody } from '../support/serverClient.ts';
import { fetchPageText } from '../support/sitePages.ts';

test('the package page shows each tier with its hotels, then extras and seasons', async () => {
  const { server, staff, travelPackage } = await setUpStay();
  await createTestSeason(staff, travelPackage);

  const text = await fetchPageText(server, `/trips/${travelPackage.id}`);

  expect(text).toContain(
    'Where you stay Deluxe ₹13,500 per person, two sharing Chinar Court 3 nights · Srinagar 4 or more guests ₹11,500 each',
  );
  expect(text).toContain('Luxury ₹20,500');
  expect(text).toContain(
    'Gondola: from ₹2,250 a person Local cab: ₹3,500 for your party',
  );
  expect(text).toContain('cost 25% more');
});

test("a hotel's name stays text, and its phone is not on the page", async () => {
  const { server, staff, travelPackage, hotel } = await setUpStay();
  await readBody(
    staff.patch(`/staff/hotels/${hotel.id}`, { name: '<b>Chinar</b>' }),
  );

  const { text: html } = await server.guest.get(`/trips/${travelPackage.id}`);

  expect(html).toContain('&lt;b&gt;Chinar');
  expect(html).not.toContain('2450000');
});

test('a package with one price has no tiers on its page', async () => {
  const { server, travelPackage } = await setUpPackage();

  expect(
    await fetchPageText(server, `/trips/${travelPackage.id}`),
  ).not.toContain('two sharing');
});
