import { addCalendarDays } from './calendarDates.ts';
import { PERIOD, readPeriod, widenSingleDay } from './searchDates.ts';
import type { FilterKind, SearchFilters } from './searchParts.ts';

/** "Around ₹15,000" accepts this share more or less. */
const PRICE_TOLERANCE = 0.2;

type Groups = (string | undefined)[];

export interface SearchRule {
  /** Absent when the matched words are ignored. */
  kind?: FilterKind;
  /** A regular expression over the tokens' symbols, which spaces separate. */
  pattern: string;
  read?: (groups: Groups, today: string) => SearchFilters;
}

const BOUND = 'under|less|over|more';
const PREFIX = `(?:(${BOUND}|from|about|between) (?:for |in )?)?`;
// In "5 days under 20000", "under" applies to the amount and not to the days.
const SUFFIX = `(?: (?:and |or )?(orless|ormore|(?:${BOUND})(?! (?:[₹\\d]|${PERIOD}))))?`;
const RANGE = ' (?:to|and|or) ';

const COUNT = '[1-9]\\d?';
const NUMBER = '₹?[\\d.]+';
const AMOUNT = '₹[\\d.]+|\\d{3,9}(?:\\.\\d+)?';
const YEAR = '20[23]\\d';
const DAY = '(?:[12]?[1-9]|[123]0|31)(?![\\d.]| people)';
const THIRD = '(?:early|mid|late)';
const DAYS_BEFORE = `(?:${THIRD}|${DAY}(?: to ${DAY})?) (?:for |to )?`;
const DAYS_AFTER = ` (?:${THIRD}|${DAY}(?: to ${DAY}(?! ${PERIOD}))?)`;
const DATE = `(?:${DAYS_BEFORE})?${PERIOD}(?:${DAYS_AFTER})?(?: ${YEAR})?`;

function isLowerBound(bound: string | undefined): boolean {
  return ['over', 'more', 'from', 'ormore'].includes(bound ?? '');
}

function isUpperBound(bound: string | undefined): boolean {
  return ['under', 'less', 'orless'].includes(bound ?? '');
}

function toDays(count: string | undefined, unit: string | undefined): number {
  if (unit === 'weeks') return Number(count) * 7;
  return unit === 'nights' ? Number(count) + 1 : Number(count);
}

function readLength([prefix, count, unit, suffix]: Groups): SearchFilters {
  const days = toDays(count, unit);
  const bound = prefix ?? suffix;
  if (prefix === 'less') return { maxDays: Math.max(days - 1, 1) };
  if (prefix === 'more') return { minDays: days + 1 };
  if (isUpperBound(bound)) return { maxDays: days };
  if (isLowerBound(bound)) return { minDays: days };
  const tolerance = bound === 'about' ? 1 : 0;
  return { minDays: Math.max(days - tolerance, 1), maxDays: days + tolerance };
}

function readLengthRange([
  first,
  firstUnit,
  last,
  unit,
]: Groups): SearchFilters {
  const days = [toDays(first, firstUnit ?? unit), toDays(last, unit)];
  return { minDays: Math.min(...days), maxDays: Math.max(...days) };
}

function readDates(
  [prefix, first = '', last, suffix]: Groups,
  today: string,
): SearchFilters {
  const period = readPeriod(first, today);
  const [startDate, endDate] = period;
  if (last) {
    const [lastStart, lastEnd] = readPeriod(
      last,
      addCalendarDays(startDate, -1),
    );
    return {
      minStartDate: lastStart < startDate ? lastStart : startDate,
      maxStartDate: lastEnd > endDate ? lastEnd : endDate,
    };
  }
  if (prefix === 'less')
    return { maxStartDate: addCalendarDays(startDate, -1) };
  if (prefix === 'more') return { minStartDate: addCalendarDays(endDate, 1) };
  if (isUpperBound(prefix ?? suffix)) return { maxStartDate: endDate };
  if (isLowerBound(prefix ?? suffix)) return { minStartDate: startDate };
  const [minStartDate, maxStartDate] = widenSingleDay(period);
  return { minStartDate, maxStartDate };
}

/** A past year is ignored: people search for "amarnath yatra 2025" out of habit. */
function readYear([year = '']: Groups, today: string): SearchFilters {
  return year < today.slice(0, 4)
    ? {}
    : { minStartDate: `${year}-01-01`, maxStartDate: `${year}-12-31` };
}

function toRupees(amount = ''): number {
  return Number(amount.replace('₹', ''));
}

/** The filters are per person, and "₹40,000 for 2" is the total of both. */
function toPriceFilters(
  minRupees: number | undefined,
  maxRupees: number | undefined,
  count: string | undefined,
): SearchFilters {
  const travellers = Number(count ?? 1);
  const toPaise = (rupees: number): number =>
    Math.round((rupees * 100) / travellers);
  return {
    ...(minRupees !== undefined && { minPricePaise: toPaise(minRupees) }),
    ...(maxRupees !== undefined && { maxPricePaise: toPaise(maxRupees) }),
    ...(travellers > 1 && { travellers }),
  };
}

function readPrice([prefix, amount, suffix, count]: Groups): SearchFilters {
  const rupees = toRupees(amount);
  if (isLowerBound(prefix ?? suffix))
    return toPriceFilters(rupees, undefined, count);
  if (prefix !== 'about') return toPriceFilters(undefined, rupees, count);
  const margin = rupees * PRICE_TOLERANCE;
  return toPriceFilters(rupees - margin, rupees + margin, count);
}

function readPriceRange([first, last, count]: Groups): SearchFilters {
  // In "10-20k", the first number has the unit of the second.
  const firstRupees = [1_00_000, 1_000]
    .map((multiplier) => toRupees(first) * multiplier)
    .find((rupees) => rupees <= toRupees(last));
  const prices = [firstRupees ?? toRupees(first), toRupees(last)];
  return toPriceFilters(Math.min(...prices), Math.max(...prices), count);
}

function createKeywordRule(
  kind: FilterKind,
  pattern: string,
  filters: SearchFilters,
): SearchRule {
  return { kind, pattern, read: () => filters };
}

const UNIT = '(days|nights|weeks)';
const BUDGET = '(?:budget (?:for |filler )?)?';
const PAYERS = `(?: budget)?(?: each| for (${COUNT})(?: people)?)?`;

/** Each rule consumes its tokens. When two set the same filter, the earlier one wins. */
export const SEARCH_RULES: SearchRule[] = [
  // The catalogue does not say what a trip lacks, so a negated word is not searched for.
  { pattern: 'no (?:filler )?(?:word|honeymoon|yatra|solo|group)' },
  {
    kind: 'length',
    pattern: `${COUNT} nights (?:to |and |ormore )?(${COUNT}) days|(${COUNT}) days (?:to |and |ormore )?${COUNT} nights`,
    read: ([after, before]) => readLength([undefined, after ?? before, 'days']),
  },
  {
    kind: 'length',
    pattern: `(?:between |from )?(${COUNT})(?: ${UNIT})?${RANGE}(${COUNT}) ${UNIT}`,
    read: readLengthRange,
  },
  {
    kind: 'length',
    pattern: `(${COUNT}) ormore ${UNIT}`,
    read: ([count, unit]) => readLength(['over', count, unit]),
  },
  {
    kind: 'length',
    pattern: `${PREFIX}(${COUNT}) (?:to )?${UNIT}${SUFFIX}`,
    read: readLength,
  },
  {
    kind: 'dates',
    pattern: `${PREFIX}(${DATE})(?:(?:${RANGE}| under | )(${DATE}))*${SUFFIX}`,
    read: readDates,
  },
  { kind: 'dates', pattern: `(${YEAR})`, read: readYear },
  {
    kind: 'price',
    pattern: `${BUDGET}(?:between |from )?(${NUMBER})${RANGE}(${AMOUNT})(?: orless)?${PAYERS}`,
    read: readPriceRange,
  },
  {
    kind: 'price',
    pattern: `${BUDGET}${PREFIX}(${AMOUNT})${SUFFIX}${PAYERS}`,
    read: readPrice,
  },
  // The size of the party, and the start of an amount that is still being typed.
  { pattern: `${COUNT} people|(?:for|between|${BOUND}) ${NUMBER}` },

  // After a place, the Hindi word for a yatra means any journey: "गुलमर्ग यात्रा".
  { pattern: '(?<=(?:word|filler) )journey' },
  // "Family honeymoon" is a honeymoon, and "group yatra" is a yatra.
  createKeywordRule('category', 'honeymoon', { category: 'honeymoon' }),
  createKeywordRule('category', 'yatra|journey', { category: 'yatra' }),
  createKeywordRule('category', 'solo', { category: 'solo' }),
  createKeywordRule('category', 'group', { category: 'group' }),
  createKeywordRule('deal', 'deals', { dealOnly: true }),
  createKeywordRule('sort', 'cheap|budget', { sort: 'price_asc' }),
  createKeywordRule('sort', 'luxury', { sort: 'price_desc' }),
  createKeywordRule('sort', 'shortest', { sort: 'days_asc' }),
  createKeywordRule('sort', 'longest', { sort: 'days_desc' }),
  createKeywordRule('sort', 'rated', { sort: 'rating' }),
];
