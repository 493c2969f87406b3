import {
  buildLimit,
  join,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../../database/query.ts';
import type { CalendarDate } from '../../../utils/calendarDates.ts';
import { buildNameCondition } from '../../users/nameSearch.ts';
import { listBookingDetails, type BookingDetailRow } from './detailQueries.ts';
import {
  endDate,
  hasOpenBalance,
  isAwaitingClosureChoice,
} from '../queries.ts';
import { buildSearchPatterns, isSelectiveSearch } from './searchTerms.ts';
import {
  bookingFilterSchema,
  MAX_QUEUE_COUNT,
  MAX_SEARCH_COUNT,
  type BookingCount,
  type BookingFilter,
  type QueueRequest,
} from '../staffSchemas.ts';

/**
 * A balance is due by the start date, unless staff deferred it, which stores 0 in
 * `agreed_due_days`. So the inner query, which matches bookings_awaiting_start_idx, drops
 * most later trips, and OFFSET 0 reads a departure only for the rest.
 */
function buildStartableBookingIds(today: CalendarDate): Sql {
  return sql`
    SELECT id FROM (
      SELECT id, departure_id FROM bookings
      WHERE (status IN ('advance_paid', 'fully_paid', 'confirmed')
          OR (status = 'pending_payment' AND ${hasOpenBalance}))
        AND CASE WHEN agreed_due_days = 0 THEN '-infinity' ELSE balance_due_date END <= ${today}
      OFFSET 0
    ) AS candidates
    WHERE (SELECT start_date FROM departures WHERE id = departure_id) <= ${today}`;
}

export function buildFilterCondition(
  filter: BookingFilter,
  today: CalendarDate,
): Sql {
  const conditionByFilter: Record<BookingFilter, Sql> = {
    all: sql`true`,
    overdue: sql`
      ${hasOpenBalance} AND bookings.balance_due_date <= ${today}
      AND NOT ${isAwaitingClosureChoice}`,
    to_start: sql`bookings.id = ANY (ARRAY(${buildStartableBookingIds(today)}))`,
    to_complete: sql`
      bookings.status = 'on_trip' AND (SELECT ${endDate} FROM departures WHERE id = bookings.departure_id) <= ${today}`,
    to_confirm: sql`bookings.status IN ('advance_paid', 'fully_paid')`,
    balance_due: hasOpenBalance,
    held: sql`bookings.status = 'pending_payment'`,
    confirmed: sql`bookings.status = 'confirmed'`,
    on_trip: sql`bookings.status = 'on_trip'`,
    completed: sql`bookings.status = 'completed'`,
    cancelled: sql`bookings.status = 'cancelled'`,
    expired: sql`bookings.status = 'expired'`,
  };
  return conditionByFilter[filter];
}

function buildSearchCondition(search: string | undefined): Sql {
  if (!isSelectiveSearch(search)) return sql`true`;
  const patterns = buildSearchPatterns(search);
  if (patterns.length === 0) return sql`false`;
  return buildNameCondition(sql`bookings.search_text`, patterns);
}

export function listQueueBookings(
  database: Database,
  { filter, search, cursor }: QueueRequest,
  today: CalendarDate,
): Promise<BookingDetailRow[]> {
  return listBookingDetails(
    database,
    sql`${buildFilterCondition(filter, today)} AND ${buildSearchCondition(search)}`,
    cursor,
    // The generic plan joins and sorts every match, also of a common name.
    { forceCustomPlan: isSelectiveSearch(search) },
  );
}

export function countQueueBookings(
  database: Database,
  search: string | undefined,
  today: CalendarDate,
): Promise<BookingCount[]> {
  const maxCount = isSelectiveSearch(search)
    ? MAX_SEARCH_COUNT
    : MAX_QUEUE_COUNT;
  const selectMatches = sql`
    SELECT id, status, due_paise, balance_due_date, hold_expires_at, departure_id, day_count
    FROM bookings WHERE ${buildSearchCondition(search)}`;
  // A search runs once for all filters and stops at the cap, which makes every count
  // a lower bound. Without a search, each filter uses its own index.
  const [matches, isTruncated] = isSelectiveSearch(search)
    ? [
        sql`MATERIALIZED (${selectMatches} LIMIT ${maxCount + 1})`,
        sql`max(match_count) OVER () > ${maxCount}`,
      ]
    : [
        sql`NOT MATERIALIZED (${selectMatches})`,
        sql`match_count > ${maxCount}`,
      ];
  const countRows = bookingFilterSchema.options.map(
    (filter) => sql`(${filter}, (
      SELECT count(*) FROM (
        SELECT FROM matches AS bookings WHERE ${buildFilterCondition(filter, today)}
        ${buildLimit(maxCount + 1)}
      ) AS counted
    ))`,
  );
  return queryRows(
    database,
    sql`
      WITH matches AS ${matches}
      SELECT filter, least(match_count, ${maxCount}) AS count,
        ${isTruncated} AS is_capped
      FROM (VALUES ${join(countRows)}) AS counts (filter, match_count)`,
    { forceCustomPlan: isSelectiveSearch(search) },
  );
}
