import { queryOneRow, sql, type Database } from '../../../database/query.ts';
import {
  formatCalendarDate,
  type CalendarDate,
} from '../../../utils/calendarDates.ts';

/** For an audit event: `Dal Lake Romance, 20 Jul 2027`. */
export async function describeDeparture(
  database: Database,
  departureId: string,
): Promise<string> {
  const { title, startDate } = await queryOneRow<{
    title: string;
    startDate: CalendarDate;
  }>(
    database,
    sql`
      SELECT title, start_date FROM departures JOIN packages ON packages.id = package_id
      WHERE departures.id = ${departureId}`,
  );
  return `${title}, ${formatCalendarDate(startDate)}`;
}
