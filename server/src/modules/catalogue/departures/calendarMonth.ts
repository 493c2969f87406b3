import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Database } from '../../../database/query.ts';
import type { DateRange } from '../../../http/inputSchemas.ts';
import { getMonth } from '../../../shared/calendarDates.ts';
import { listDays, type TripDays } from './availabilityQueries.ts';
import type { CalendarMonth } from './availabilitySchemas.ts';

function clampText(text: string, min: string, max: string): string {
  if (text < min) return min;
  return text > max ? max : text;
}

/** The days of `saleWindow` in `requestedMonth`, or in the nearest month that has any. */
export async function getCalendarMonth(
  database: Database,
  packageId: string,
  { startDate, endDate }: DateRange,
  requestedMonth = getMonth(startDate),
  tripDays?: TripDays,
): Promise<CalendarMonth> {
  const firstMonth = getMonth(startDate);
  const lastMonth = getMonth(endDate);
  const month = clampText(requestedMonth, firstMonth, lastMonth);
  const monthEndDate = format(endOfMonth(parseISO(month)), 'yyyy-MM-dd');
  const days = await listDays(
    database,
    packageId,
    {
      startDate: clampText(`${month}-01`, startDate, endDate),
      endDate: clampText(monthEndDate, startDate, endDate),
    },
    tripDays,
  );
  return { month, firstMonth, lastMonth, days };
}
