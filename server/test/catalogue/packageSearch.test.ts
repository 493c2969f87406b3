import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import { buildPackageInput } from '../support/builders.ts';
import {
  fetchTitles,
  setUpPackage,
  setUpPackages,
} from '../support/catalogueBuilders.ts';

const NO_DESCRIPTION = { itinerary: [], inclusions: [] };

function setUpCatalogue() {
  return setUpPackages([
    { title: 'Dal Lake Romance' },
    { ...NO_DESCRIPTION, title: 'Snow Escape', destinationIds: ['gulmarg'] },
    {
      ...NO_DESCRIPTION,
      title: 'Alpine Camp',
      category: 'solo',
      destinationIds: ['sonmarg'],
    },
    {
      ...NO_DESCRIPTION,
      title: 'Holy Cave',
      category: 'yatra',
      destinationIds: ['pahalgam', 'amarnath-cave'],
    },
  ]);
}

function searchTitles(server, text: string) {
  return fetchTitles(
    server.guest,
    `/packages?search=${encodeURIComponent(text)}`,
  );
}

test.each([
  ['  SNOW escape ', ['Snow Escape']],
  ['gul', ['Snow Escape']],
  ['am', ['Holy Cave']],
  ['gulmurg', ['Snow Escape']],
  ['Sonamarg', ['Alpine Camp']],
  ['pehalgam', ['Holy Cave']],
  ['pehelgaam', ['Holy Cave']],
  ['gondola', ['Snow Escape']],
  ['houseboat', ['Dal Lake Romance']],
  ['sunset', ['Dal Lake Romance']],
  ['trekking', ['Alpine Camp']],
  ['yatra', ['Holy Cave']],
  ['pilgrimage', ['Holy Cave']],
  ['honeymoon packages in Gulmarg, Kashmir', ['Snow Escape']],
  ['gulmarg yatra', []],
  ['Goa beach', []],
  ["%_\\'", []],
  ['गुलमर्ग 🏔️', ['Snow Escape']],
])('searching for "%s" finds %j', async (text, expectedTitles) => {
  const { server } = await setUpCatalogue();

  expect(await searchTitles(server, text)).toEqual(expectedTitles);
});

test('a match in the title ranks above a featured package that only visits', async () => {
  const { server } = await setUpPackages([
    { title: 'Grand Circuit', destinationIds: ['gulmarg'], featured: true },
    { title: 'Gulmarg Week', destinationIds: ['gulmarg'] },
  ]);

  expect(await searchTitles(server, 'gulmurg')).toEqual([
    'Gulmarg Week',
    'Grand Circuit',
  ]);
});

test('an exact match does not hide another spelling of the word', async () => {
  const { server } = await setUpPackages([
    { title: 'Sonamarg Day' },
    { title: 'Sonmarg Week' },
  ]);

  expect(await searchTitles(server, 'Sonamarg')).toEqual([
    'Sonamarg Day',
    'Sonmarg Week',
  ]);
});

test('an edited title replaces the old one in the search', async () => {
  const { server, staff, travelPackage } = await setUpPackage({
    title: 'Saffron Fields',
  });

  await readBody(
    staff.put(
      `/staff/packages/${travelPackage.id}`,
      buildPackageInput({ title: 'Almond Blossom' }),
    ),
  );

  expect(await searchTitles(server, 'almond')).toEqual(['Almond Blossom']);
  expect(await searchTitles(server, 'saffron')).toEqual([]);
});

test('a new highlight finds the packages that visit its destination', async () => {
  const { server, staff } = await setUpCatalogue();

  await readBody(
    staff.patch('/staff/destinations/gulmarg', { highlights: ['Igloo cafe'] }),
  );

  expect(await searchTitles(server, 'igloo')).toEqual(['Snow Escape']);
});

test("a destination's new spelling finds the packages that are already stored", async () => {
  const { server } = await setUpCatalogue();

  await server.context.pool.query(
    `UPDATE destinations SET alternative_names = '{গুলমার্গ}' WHERE id = 'gulmarg'`,
  );

  expect(await searchTitles(server, 'গুলমার্গ')).toEqual(['Snow Escape']);
});

test("a gateway's highlight finds its visitors when no package's text has the word", async () => {
  const { server } = await setUpCatalogue();

  expect(await searchTitles(server, 'tulip')).toEqual(['Dal Lake Romance']);
});

test.each([
  ['Spring in the Family Orchard', 'spring in the family orchard'],
  ['Café Crawl', 'cafe'],
  ['Traditional Route', 'traditi'],
  ['शंकराचार्य दर्शन', 'शंकराचार्य'],
])('the title "%s" is found by "%s"', async (title, text) => {
  const { server } = await setUpPackages([{ title }, { title: 'Other' }]);

  expect(await searchTitles(server, text)).toEqual([title]);
});

test("a misspelling in a draft does not hide the active packages' spelling", async () => {
  const { server } = await setUpPackages([
    { title: 'Safron Draft', active: false },
    { title: 'Saffron Fields' },
  ]);

  expect(await searchTitles(server, 'safron')).toEqual(['Saffron Fields']);
});

test.each(['winter', 'gul marg', 'winter trip 2'])(
  'staff find a draft without departures by "%s"',
  async (text) => {
    const { staff } = await setUpPackages([
      { title: 'Winter Trip 2', destinationIds: ['gulmarg'], active: false },
      { title: 'Summer Trip 1' },
    ]);

    expect(await fetchTitles(staff, `/staff/packages?search=${text}`)).toEqual([
      'Winter Trip 2',
    ]);
  },
);
