import { addCalendarDays, toUtcDate } from './calendarDates.ts';

/** Departures are weekly, so a single day stands for the week around it. */
const DAY_TOLERANCE = 3;

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const SEASONS: Record<string, [firstMonth: string, monthCount: number]> = {
  spring: ['mar', 2],
  summer: ['may', 4],
  monsoon: ['jul', 3],
  autumn: ['sep', 3],
  winter: ['dec', 3],
};

const DAYS_BY_THIRD: Record<string, [firstDay: number, lastDay?: number]> = {
  early: [1, 10],
  mid: [11, 20],
  late: [21],
};

/** Matches the symbol of any period. */
export const PERIOD = `(?:${[...MONTHS, ...Object.keys(SEASONS)].join('|')}|(?:this|next)(?:month|week))`;

/** The first and last day, as `YYYY-MM-DD`. */
export type Period = [startDate: string, endDate: string];

/** `monthIndex` and `day` can overflow; day 0 is the last of the month before. */
function buildDate(year: number, monthIndex: number, day: number): string {
  return toUtcDate(Date.UTC(year, monthIndex, day));
}

function getWeek(today: string, weekOffset: number): Period {
  // A week starts on Monday. On a Sunday, this week is the one that starts tomorrow.
  const monday = addCalendarDays(
    today,
    1 - new Date(today).getUTCDay() + 7 * weekOffset,
  );
  return [monday, addCalendarDays(monday, 6)];
}

function getMonths(name: string, today: string): [number, number] {
  const currentIndex = new Date(today).getUTCMonth();
  if (name === 'thismonth') return [currentIndex, 1];
  if (name === 'nextmonth') return [currentIndex + 1, 1];
  const [firstMonth, monthCount] = SEASONS[name] ?? [name, 1];
  return [MONTHS.indexOf(firstMonth), monthCount];
}

function getDays(symbols: string[]): [firstDay: number, lastDay?: number] {
  const days = symbols.filter((symbol) => /^\d\d?$/.test(symbol)).map(Number);
  if (days.length > 0) return [Math.min(...days), Math.max(...days)];
  return symbols.map((symbol) => DAYS_BY_THIRD[symbol]).find(Boolean) ?? [1];
}

/**
 * Reads symbols such as `mar`, `late dec 2027` or `10 to 15 may`. Without a year, the
 * period is the first that ends after `today`, because no trip is sold on its start date.
 */
export function readPeriod(text: string, today: string): Period {
  const symbols = text.split(' ');
  const name = new RegExp(PERIOD).exec(text)?.[0] ?? '';
  if (name.endsWith('week')) return getWeek(today, name === 'nextweek' ? 1 : 0);

  const [monthIndex, monthCount] = getMonths(name, today);
  const [firstDay, lastDay] = monthCount === 1 ? getDays(symbols) : [1];
  const buildPeriod = (year: number): Period => [
    buildDate(year, monthIndex, firstDay),
    lastDay
      ? buildDate(year, monthIndex, lastDay)
      : buildDate(year, monthIndex + monthCount, 0),
  ];

  const typedYear = symbols.find((symbol) => /^\d{4}$/.test(symbol));
  if (typedYear) return buildPeriod(Number(typedYear));
  const year = new Date(today).getUTCFullYear();
  if (name.endsWith('month')) return buildPeriod(year);
  const periods = [year - 1, year].map(buildPeriod);
  return periods.find(([, end]) => end > today) ?? buildPeriod(year + 1);
}

export function widenSingleDay([startDate, endDate]: Period): Period {
  return startDate === endDate
    ? [
        addCalendarDays(startDate, -DAY_TOLERANCE),
        addCalendarDays(endDate, DAY_TOLERANCE),
      ]
    : [startDate, endDate];
}
