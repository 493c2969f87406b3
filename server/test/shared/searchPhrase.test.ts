import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { mergeFilters, removeParts } from '../../src/shared/searchParts.ts';
import { parseSearchPhrase } from '../../src/shared/searchPhrase.ts';

// A Wednesday.
const TODAY = '2027-03-10';

function readFilters(phrase: string, today = TODAY) {
  return mergeFilters(parseSearchPhrase(phrase, today).parts);
}

function readRequiredWords(phrase: string) {
  return parseSearchPhrase(phrase, TODAY)
    .words.filter(({ role }) => role === 'required')
    .map(({ text }) => text);
}

describe('price', () => {
  test.each([
    'under 20000',
    'under 20k',
    'under20K',
    'below ₹20,000',
    'less than Rs. 20000/-',
    'up to 20 thousand',
    'not more than twenty thousand',
    'within 0.2 lakh',
    'budget of 20 000',
    '20k budget',
    '< 20000',
    '20000',
    'under 20000 per person',
    '20000 ke andar',
    '२०००० से कम',
    'बीस हज़ार तक',
    '۲۰۰۰۰ سے کم',
  ])('"%s" is at most ₹20,000', (phrase) => {
    expect(readFilters(phrase)).toEqual({ maxPricePaise: 20_000_00 });
  });

  test.each([
    'above 20k',
    '20k+',
    'from 20000',
    '20000 and above',
    '20k se upar',
  ])('"%s" is at least ₹20,000', (phrase) => {
    expect(readFilters(phrase)).toEqual({ minPricePaise: 20_000_00 });
  });

  test.each([
    ['10k to 20k', 10_000_00, 20_000_00],
    ['₹10–20k', 10_000_00, 20_000_00],
    ['between 20000 and 10000', 10_000_00, 20_000_00],
    ['above 10k under 20k', 10_000_00, 20_000_00],
    ['10 se 15 hazar', 10_000_00, 15_000_00],
    ['1-1.5L', 1_00_000_00, 1_50_000_00],
    ['around 15000', 12_000_00, 18_000_00],
  ])('"%s" is a range', (phrase, minPricePaise, maxPricePaise) => {
    expect(readFilters(phrase)).toEqual({ minPricePaise, maxPricePaise });
  });

  test.each(['under 40000 for 2', '40k for two people', '40k per couple'])(
    '"%s" is divided between the travellers',
    (phrase) => {
      expect(readFilters(phrase)).toEqual({
        maxPricePaise: 20_000_00,
        travellers: 2,
      });
    },
  );
});

test.each([
  ['5 nights 6 days', 6, 6],
  ['6 days / 5 nights', 6, 6],
  ['5N6D', 6, 6],
  ['5days', 5, 5],
  ['five-day trip', 5, 5],
  ['3 nights', 4, 4],
  ['a week', 7, 7],
  ['2 weeks', 14, 14],
  ['3-5 days', 3, 5],
  ['3 or 4 nights', 4, 5],
  ['about 5 days', 4, 6],
  ['up to 5 days', undefined, 5],
  ['5 days or less', undefined, 5],
  ['less than 5 days', undefined, 4],
  ['weekend', undefined, 3],
  ['7+ days', 7, undefined],
  ['more than a week', 8, undefined],
  ['do din', 2, 2],
  ['पांच दिन', 5, 5],
  ['4 رات 5 دن', 5, 5],
])('"%s" is %s to %s days', (phrase, minDays, maxDays) => {
  expect(readFilters(phrase)).toEqual({ minDays, maxDays });
});

describe('dates', () => {
  test.each([
    ['in march', '2027-03-01', '2027-03-31'],
    ['dec', '2027-12-01', '2027-12-31'],
    ['february', '2028-02-01', '2028-02-29'],
    ['febuary', '2028-02-01', '2028-02-29'],
    ['gulmarg in dece', '2027-12-01', '2027-12-31'],
    ['जुलाई में', '2027-07-01', '2027-07-31'],
    ['جولائی میں', '2027-07-01', '2027-07-31'],
    ['march 2028', '2028-03-01', '2028-03-31'],
    ['dec to feb', '2027-12-01', '2028-02-29'],
    ['may or june', '2027-05-01', '2027-06-30'],
    ['next month', '2027-04-01', '2027-04-30'],
    ['next week', '2027-03-15', '2027-03-21'],
    ['winter', '2027-12-01', '2028-02-29'],
    ['summer trip in june', '2027-06-01', '2027-06-30'],
    ['winter in gulmarg on 14 feb', '2028-02-11', '2028-02-17'],
    ['end of april', '2027-04-21', '2027-04-30'],
    ['april end', '2027-04-21', '2027-04-30'],
    ['15th april', '2027-04-12', '2027-04-18'],
    ['10-15 may', '2027-05-10', '2027-05-15'],
    ['28 dec to 3 jan', '2027-12-28', '2028-01-03'],
    ['christmas', '2027-12-22', '2027-12-28'],
    ['after june', '2027-07-01', undefined],
    ['before june', undefined, '2027-05-31'],
    ['2028', '2028-01-01', '2028-12-31'],
  ])('"%s" is %s to %s', (phrase, minStartDate, maxStartDate) => {
    expect(readFilters(phrase)).toEqual({ minStartDate, maxStartDate });
  });

  test("on its last day, a month is next year's", () => {
    expect(readFilters('march', '2027-03-31').minStartDate).toBe('2028-03-01');
  });

  test('in January, winter is the one that has begun', () => {
    expect(readFilters('winter', '2027-01-10').maxStartDate).toBe('2027-02-28');
  });
});

test.each([
  ['Honeymoon', 'honeymoon'],
  ['honey-moon', 'honeymoon'],
  ['hani moon', 'honeymoon'],
  ['honymoon', 'honeymoon'],
  ['honey', 'honeymoon'],
  ['for couples', 'honeymoon'],
  ['हनीमून', 'honeymoon'],
  ['ہنی مون', 'honeymoon'],
  ['pilgrimage', 'yatra'],
  ['यात्रा', 'yatra'],
  ['yaatra', 'yatra'],
  ['amarnathyatra', 'yatra'],
  ['group yatra', 'yatra'],
  ['back packing', 'solo'],
  ['family of 4', 'group'],
])('"%s" is the category %s', (phrase, category) => {
  expect(readFilters(phrase)).toEqual({ category });
});

test.each([
  ['cheap', { sort: 'price_asc' }],
  ['budget trip', { sort: 'price_asc' }],
  ['not expensive', { sort: 'price_asc' }],
  ['सस्ता', { sort: 'price_asc' }],
  ['luxury', { sort: 'price_desc' }],
  ['short trip', { sort: 'days_asc' }],
  ['top rated', { sort: 'rating' }],
  ['offers', { dealOnly: true }],
  ['5 days under 20000', { minDays: 5, maxDays: 5, maxPricePaise: 20_000_00 }],
  ['for 2 under 20000', { maxPricePaise: 20_000_00 }],
])('"%s" is %j', (phrase, expectedFilters) => {
  expect(readFilters(phrase)).toEqual(expectedFilters);
});

test.each([
  'may i see gulmarg',
  'under 2',
  'katra',
  'gul marg',
  'kashmir 2025',
])('"%s" sets no filter', (phrase) => {
  expect(readFilters(phrase)).toEqual({});
});

test.each([
  ['best kashmir package', []],
  ['kashmeer pakage for 2 people', []],
  ['I want to go to Gulmarg with my wife in May for 5 days', ['gulmarg']],
  ['mujhe gulmarg jana hai', ['gulmarg']],
  ['गुलमर्ग का टूर पैकेज', ['गुलमर्ग']],
  ['gulmarg from new delhi', ['gulmarg']],
  ['gulmarg without trekking', ['gulmarg']],
  ['char chinar', ['char', 'chinar']],
])('"%s" requires the words %j', (phrase, expectedWords) => {
  expect(readRequiredWords(phrase)).toEqual(expectedWords);
});

test.each([
  ['Gulmarg in March under 20k', 'dates', 'Gulmarg under 20k'],
  ['🏔️ Gulmarg, Rs. 20,000/-', 'price', '🏔️ Gulmarg'],
  ['above 10k Gulmarg under 20k', 'price', 'Gulmarg'],
  ['4N/5D Gulmarg', 'length', 'Gulmarg'],
  ['मार्च में हनीमून', 'dates', 'हनीमून'],
])('"%s" without its %s is "%s"', (phrase, kind, expectedPhrase) => {
  const { parts } = parseSearchPhrase(phrase, TODAY);

  const removedParts = parts.filter((part) => part.kind === kind);

  expect(removeParts(phrase, removedParts)).toBe(expectedPhrase);
});

test('any sequence of keywords and numbers gives whole numbers and real dates', () => {
  const wordArbitrary = fc.constantFrom(
    ...`under around between to and or + - for people each budget k lakh crore rs days
      nights weeks weekend march feb winter late next week 0 1 2.5 31 99 500 2027 2039
      20000.555 999999999 9999999999999 gulmarg`.split(/\s+/),
  );

  fc.assert(
    fc.property(fc.array(wordArbitrary), (words) => {
      const values = Object.values(readFilters(words.join(' ')));
      expect(values.join()).toMatch(
        /^((\d{1,16}|\d{4}-\d\d-\d\d|price_asc)(,|$))*$/,
      );
    }),
    { numRuns: 2_000, seed: 1 },
  );
});
