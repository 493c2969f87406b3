import { once } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { DEMO_PACKAGES, seedPackage } from '../../dev/seed/seedCatalogue.ts';
import { uploadTestImage } from '../support/catalogueBuilders.ts';
import { readBody } from '../support/serverClient.ts';
import { copyTemplateDatabase } from '../support/testDatabases.ts';
import { startTestServer } from '../support/testServer.ts';

const AMARNATH_TITLES = [
  'Amarnath Yatra by Baltal',
  'Amarnath, the Traditional Route',
];
const GULMARG_TITLES = [
  'Chinar Company Retreat',
  'Classic Kashmir for Two',
  'Dal Lake Romance',
  'Gulmarg Backpacker Week',
  'Gulmarg Snow Escape',
  'Lidder Valley Family Trip',
  'Meadows with Friends',
];
const PAHALGAM_TITLES = [
  'Amarnath, the Traditional Route',
  'Classic Kashmir for Two',
  'Lidder Valley Family Trip',
  'Tulips and Valleys',
];

/** The tests only read, so they share one database. */
const seedDemoDatabase = once(async () => {
  const environment = { DATABASE_URL: await copyTemplateDatabase() };
  const server = await startTestServer({ environment });
  const image = await uploadTestImage(await server.signInStaff());
  for (const demoPackage of DEMO_PACKAGES)
    await seedPackage(server.context, demoPackage, async () => image.id);
  return environment;
});

async function searchDemo(q: string, parameters = {}) {
  const server = await startTestServer({
    environment: await seedDemoDatabase(),
  });
  const query = new URLSearchParams({ q, ...parameters });
  return readBody(server.guest.get(`/packages?${query}`));
}

async function searchTitles(phrase: string, parameters = {}) {
  const { items } = await searchDemo(phrase, parameters);
  return items.map(({ title }) => title);
}

test.each([
  [
    'honeymoon under 20000',
    ['Dal Lake Romance', 'Gulmarg Snow Escape', 'Tulips and Valleys'],
  ],
  ['honeymoon under 15k', ['Dal Lake Romance']],
  [
    'honeymoon in march',
    [
      'Classic Kashmir for Two',
      'Dal Lake Romance',
      'Gulmarg Snow Escape',
      'Tulips and Valleys',
    ],
  ],
  ['honeymoon in july', ['Classic Kashmir for Two', 'Dal Lake Romance']],
  ['gulmarg in december', GULMARG_TITLES],
  ['amarnath in december', []],
  [
    '5 nights 6 days',
    [
      'Amarnath, the Traditional Route',
      'Classic Kashmir for Two',
      'Lidder Valley Family Trip',
    ],
  ],
  [
    '5days',
    ['Gulmarg Backpacker Week', 'Gulmarg Snow Escape', 'Tulips and Valleys'],
  ],
  ['amarnath ji yatra', AMARNATH_TITLES],
  ['अमरनाथ यात्रा', AMARNATH_TITLES],
  ['गुलमर्ग', GULMARG_TITLES],
  ['गुलमर्ग यात्रा', GULMARG_TITLES],
  ['گلمرگ', GULMARG_TITLES],
  ['پہلگام', PAHALGAM_TITLES],
  ['pahalgam package from delhi', PAHALGAM_TITLES],
  [
    'gulmarg and pahalgam',
    ['Classic Kashmir for Two', 'Lidder Valley Family Trip'],
  ],
  [
    'amarnath or gurez',
    [...AMARNATH_TITLES, 'Grand Kashmir Circuit', 'Gurez, the Hidden Valley'],
  ],
  ['tulip', ['Tulips and Valleys']],
])('"%s" finds %j', async (phrase, expectedTitles) => {
  expect((await searchTitles(phrase)).toSorted()).toEqual(expectedTitles);
});

test.each([
  ['under 20k', 14],
  ['best kashmir package', 16],
  ['कश्मीर', 16],
  ['kashmir tou', 16],
])('"%s" finds %i packages', async (phrase, expectedCount) => {
  expect((await searchDemo(phrase)).totalCount).toBe(expectedCount);
});

test('"cheap honeymoon" lists every honeymoon, cheapest first', async () => {
  expect(await searchTitles('cheap honeymoon')).toEqual([
    'Dal Lake Romance',
    'Tulips and Valleys',
    'Gulmarg Snow Escape',
    'Classic Kashmir for Two',
  ]);
});

test.each([
  ['honey moon', 'honeymoon'],
  ['hanimoon', 'honeymoon'],
  ['gul marg', 'gulmarg'],
  ['golmerg', 'gulmarg'],
  ['amar nath', 'amarnath'],
  ['house boat', 'houseboat'],
  ['hous boat', 'houseboat'],
  ['home stay', 'homestay'],
  ['dallake', 'dal lake'],
  ['dudh patri', 'doodhpathri'],
  ['pehal', 'pahalgam'],
  ['pehl', 'pahalgam'],
  ['sonam', 'sonmarg'],
  ['sikara', 'shikara'],
  ['treking', 'trek'],
  ['vazwan', 'wazwan'],
  ['cable car', 'gondola'],
  ['barf', 'snow'],
  ['सोनमार्ग', 'sonmarg'],
  ['گل مرگ', 'gulmarg'],
  // With the Arabic keyboard's heh.
  ['پهلگام', 'pahalgam'],
])('"%s" lists what "%s" does', async (phrase, baselinePhrase) => {
  const expectedTitles = await searchTitles(baselinePhrase);

  const titles = await searchTitles(phrase);

  expect(titles).not.toEqual([]);
  expect(titles).toEqual(expectedTitles);
});

test.each([
  'goa',
  'manali',
  'shimla',
  'paris',
  'katra',
  'beach',
  'sea',
  'गोवा',
])('"%s" finds nothing', async (phrase) => {
  expect(await searchTitles(phrase)).toEqual([]);
});

test.each(DEMO_PACKAGES.map(({ title }) => title))(
  'the title "%s" finds its package first',
  async (title) => {
    expect((await searchTitles(title))[0]).toBe(title);
  },
);

test("a trip's own text ranks above its destination's highlight", async () => {
  const titles = await searchTitles('skiing');

  expect(titles[0]).toBe('Gulmarg Snow Escape');
  expect(titles.toSorted()).toEqual(GULMARG_TITLES);
});

test("a card shows the first departure of the phrase's month", async () => {
  const { items } = await searchDemo('baltal in august');

  expect(items[0].nextDepartureDate).toBe('2027-08-07');
});

test('the response reports what was read', async () => {
  const { phraseParts } = await searchDemo('Gul marg under 20k');

  expect(phraseParts).toEqual([
    {
      kind: 'price',
      spans: [{ start: 9, end: 18 }],
      filters: { maxPricePaise: 20_000_00 },
    },
    { kind: 'word', spans: [{ start: 0, end: 8 }], filters: {} },
  ]);
});

test("the sort parameter overrides the phrase's order", async () => {
  const titles = await searchTitles('cheap honeymoon', { sort: 'price_desc' });

  expect(titles[0]).toBe('Classic Kashmir for Two');
});

describe('when nothing matches', () => {
  test('each part whose removal finds packages is suggested', async () => {
    const { suggestions } = await searchDemo('gulmarg yatra');

    expect(suggestions).toMatchObject([
      { parts: [{ kind: 'category' }], packageCount: 7 },
      { parts: [{ kind: 'word' }], packageCount: 4 },
    ]);
  });

  test('a part whose removal finds nothing is not suggested', async () => {
    const { suggestions } = await searchDemo('honeymoon under 5000');

    expect(suggestions).toMatchObject([
      { parts: [{ kind: 'price' }], packageCount: 4 },
    ]);
  });

  test('two parts are suggested together when neither is enough', async () => {
    const { suggestions } = await searchDemo('goa honeymoon 9 days');

    expect(suggestions).toMatchObject([
      { parts: [{ kind: 'length' }, { kind: 'word' }], packageCount: 4 },
    ]);
  });

  test('a filter parameter is suggested without spans', async () => {
    const { suggestions } = await searchDemo('amarnath', { maxDays: '3' });

    expect(suggestions).toContainEqual({
      parts: [{ kind: 'length', spans: [], filters: { maxDays: 3 } }],
      packageCount: 2,
    });
  });
});
