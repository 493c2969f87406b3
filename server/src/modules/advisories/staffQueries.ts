import { buildKeysetClauses } from '../../database/keyset.ts';
import {
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../database/query.ts';
import { type CreationKey } from '../../http/pagination.ts';
import type { CalendarDate } from '../../utils/calendarDates.ts';
import { bookingColumns, bookingTables } from '../bookings/queries.ts';
import { closureAnswer } from './bookingQueries.ts';
import { advisoryColumns, advisoryTables } from './queries.ts';
import type {
  ClosureAnswer,
  ClosureBooking,
  ClosureBookingKey,
  StaffAdvisory,
} from './schemas.ts';

/** Groups before the join, which then reads each departure once. */
const selectAnswerCounts = sql`
  SELECT ${closureAnswer} AS answer, booking_count
  FROM (
    SELECT departure_id, closed_start_date, is_substituted, status, source,
      count(*) AS booking_count, max(hold_expires_at) AS hold_expires_at
    FROM advisory_notifications JOIN bookings ON bookings.id = booking_id
    WHERE advisory_id = advisories.id AND closed_start_date IS NOT NULL
    GROUP BY departure_id, closed_start_date, is_substituted, status, source, hold_expires_at IS NULL
  ) AS bookings
  JOIN departures ON departures.id = bookings.departure_id`;

function buildAnswerCount(answer: ClosureAnswer): Sql {
  return sql`coalesce(sum(booking_count) FILTER (WHERE answer = ${answer}), 0)::bigint`;
}

function buildStaffAdvisoryQuery(
  condition: Sql,
  today: CalendarDate,
  cursor?: CreationKey,
): Sql {
  const { isAfterCursor, orderAndLimit } = buildKeysetClauses(
    'descending',
    { createdAt: sql`created_at`, id: sql`id` },
    cursor,
  );
  return sql`
    WITH advisories AS (
      SELECT * FROM advisories WHERE ${condition} AND ${isAfterCursor} ${orderAndLimit}
    )
    SELECT ${advisoryColumns}, answers.*,
      CASE
        WHEN lifted_at IS NOT NULL THEN 'lifted'
        WHEN end_date < ${today} THEN 'ended'
        ELSE 'current'
      END AS status
    FROM ${advisoryTables}, LATERAL (
      SELECT ${buildAnswerCount('pending')} AS pending_count,
        ${buildAnswerCount('substituted')} AS substituted_count,
        ${buildAnswerCount('moved')} AS moved_count,
        ${buildAnswerCount('cancelled')} AS cancelled_count,
        ${buildAnswerCount('departed')} AS departed_count
      FROM (${selectAnswerCounts}) AS answer_counts
    ) AS answers
    ORDER BY advisories.created_at DESC, advisories.id DESC`;
}

export function findStaffAdvisory(
  database: Database,
  advisoryId: string,
  today: CalendarDate,
): Promise<StaffAdvisory | undefined> {
  return queryOptionalRow(
    database,
    buildStaffAdvisoryQuery(sql`id = ${advisoryId}`, today),
  );
}

export function listStaffAdvisories(
  database: Database,
  today: CalendarDate,
  cursor?: CreationKey,
): Promise<StaffAdvisory[]> {
  return queryRows(database, buildStaffAdvisoryQuery(sql`true`, today, cursor));
}

export function listClosureBookings(
  database: Database,
  advisoryId: string,
  { answer, cursor }: { answer?: ClosureAnswer; cursor?: ClosureBookingKey },
): Promise<ClosureBooking[]> {
  const hasAnswer = answer
    ? sql`${closureAnswer} = ${answer}`
    : sql`${closureAnswer} IS NOT NULL`;
  const { isAfterCursor, orderAndLimit } = buildKeysetClauses(
    'ascending',
    { closedStartDate: sql`closed_start_date`, id: sql`booking_id` },
    cursor,
  );
  // Sorting before the joins lets them stop at the end of the page.
  return queryRows(
    database,
    sql`
      WITH advisory_notifications AS (
        SELECT booking_id, closed_start_date, is_substituted FROM advisory_notifications
        WHERE advisory_id = ${advisoryId} AND closed_start_date IS NOT NULL AND ${isAfterCursor}
        ORDER BY closed_start_date, booking_id
      )
      SELECT ${bookingColumns}, closed_start_date, ${closureAnswer} AS answer
      FROM ${bookingTables} JOIN advisory_notifications ON booking_id = bookings.id
      WHERE ${hasAnswer}
      ${orderAndLimit}`,
  );
}
