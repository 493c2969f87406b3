import { daysInWeek } from 'date-fns/constants';
import { findRepetitionError } from '../../../../server/src/shared/weeklyRepetition';
import type {
  EditableDeparture,
  EditablePackage,
  WeeklyDepartures,
} from '../../../services/api/generatedApi';
import {
  addCalendarDays,
  countDaysBetween,
  formatDate,
  type CalendarDate,
} from '../../../utils/dates';
import { formatCount } from '../../../utils/text';

export interface DepartureValues {
  startDate: CalendarDate;
  seatsTotal: string;
  fixedGroup: boolean;
  active: boolean;
  repeatsWeekly: boolean;
  untilDate: CalendarDate;
}

export function buildDepartureValues(
  { category }: EditablePackage,
  stored?: EditableDeparture,
): DepartureValues {
  return {
    startDate: stored?.startDate ?? '',
    seatsTotal: String(stored?.seatsTotal ?? ''),
    fixedGroup: stored?.fixedGroup ?? category === 'group',
    active: stored?.active ?? true,
    repeatsWeekly: false,
    untilDate: '',
  };
}

/** Undefined while a date is missing. */
export function findUntilDateError(
  startDate: CalendarDate,
  untilDate: CalendarDate,
): string | undefined {
  if (!startDate || !untilDate) return undefined;
  return findRepetitionError(countDaysBetween(startDate, untilDate));
}

/** Undefined until the dates form a range that the server accepts. */
export function describeRepetition(
  startDate: CalendarDate,
  untilDate: CalendarDate,
): string | undefined {
  if (!startDate || !untilDate || findUntilDateError(startDate, untilDate))
    return undefined;
  const weekCount = Math.floor(
    countDaysBetween(startDate, untilDate) / daysInWeek,
  );
  const lastDate = addCalendarDays(startDate, weekCount * daysInWeek);
  return `${formatCount(weekCount + 1, 'departure')}, every ${formatDate(startDate, 'EEEE')}. The last is on ${formatDate(lastDate, 'd MMMM')}.`;
}

export function describeWeeklyResult({
  departures,
  skippedDates,
}: WeeklyDepartures): string {
  const added = `${formatCount(departures.length, 'departure')} added`;
  if (skippedDates.length === 0) return added;
  return `${added}. ${formatCount(skippedDates.length, 'date')} already had one.`;
}
