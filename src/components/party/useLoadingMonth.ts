import { useLatestData } from '../../hooks/queries/useLatestData';
import type { CalendarMonth } from './MonthCalendar';

/**
 * Returns `calendar`, or while it loads the grid of `requestedMonth` without totals, so
 * that the layout does not shift. Undefined until the first response.
 */
export function useLoadingMonth(
  calendar: CalendarMonth | undefined,
  requestedMonth: string | undefined,
): CalendarMonth | undefined {
  const latestCalendar = useLatestData(calendar);
  if (calendar || !latestCalendar) return calendar;
  return {
    ...latestCalendar,
    month: requestedMonth ?? latestCalendar.month,
    days: latestCalendar.days.map(({ date, status }) => ({ date, status })),
  };
}
