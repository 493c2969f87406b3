import { addMonths } from 'date-fns/addMonths';
import { daysInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { chunk, range } from 'es-toolkit';
import { addCalendarDays, type CalendarDate } from '../../utils/dates';

export function shiftMonth(month: string, monthCount: number): string {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

/** Whole weeks from Monday to Sunday, so the first and the last can hold dates of other months. */
export function listWeeks(month: string): CalendarDate[][] {
  const firstDate = `${month}-01`;
  const leadingDayCount = getISODay(parseISO(firstDate)) - 1;
  const weekCount = Math.ceil(
    (leadingDayCount + getDaysInMonth(parseISO(firstDate))) / daysInWeek,
  );
  const dates = range(weekCount * daysInWeek).map((index) =>
    addCalendarDays(firstDate, index - leadingDayCount),
  );
  return chunk(dates, daysInWeek);
}
