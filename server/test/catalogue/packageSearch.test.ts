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
  ['कश्मीर 🏔️', []],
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
