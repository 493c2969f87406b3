import {
  queryOneRow,
  queryRows,
  sql,
  type Database,
} from '../../database/query.ts';
import { type CalendarDate } from '../../utils/calendarDates.ts';
import { closureAnswer } from '../advisories/bookingQueries.ts';
import { WALLET_CHANNEL } from '../bookings/money/ledger.ts';
import { hasOpenBalance } from '../bookings/queries.ts';
import { buildFilterCondition } from '../bookings/reading/queueQueries.ts';
import { refundNeedsAction } from '../cancellations/queries.ts';
import type { TodaySummary } from './schemas.ts';

type OpenTotals = Pick<
  TodaySummary,
  | 'duePaise'
  | 'overdueCount'
  | 'refundActionCount'
  | 'refundApprovalCount'
  | 'toConfirmCount'
  | 'toStartCount'
  | 'toCompleteCount'
  | 'unansweredClosureCount'
>;

export function sumPaymentsByDay(
  database: Database,
  dates: CalendarDate[],
): Promise<TodaySummary['collectedByDay']> {
  return queryRows(
    database,
    sql`
      SELECT date, (
        SELECT coalesce(sum(amount_paise), 0)::bigint FROM ledger_entries
        WHERE moved_on = date AND kind = 'payment' AND channel <> ${WALLET_CHANNEL}
      ) AS amount_paise
      FROM unnest(${dates}::date[]) AS date
      ORDER BY date`,
  );
}

export function getOpenTotals(
  database: Database,
  today: CalendarDate,
): Promise<OpenTotals> {
  return queryOneRow(
    database,
    sql`
      SELECT
        (SELECT coalesce(sum(due_paise), 0)::bigint FROM bookings WHERE ${hasOpenBalance})
          AS due_paise,
        (SELECT count(*) FROM bookings WHERE ${buildFilterCondition('overdue', today)})
          AS overdue_count,
        (SELECT count(*) FROM bookings WHERE ${buildFilterCondition('to_confirm', today)})
          AS to_confirm_count,
        (SELECT count(*) FROM bookings WHERE ${buildFilterCondition('to_start', today)})
          AS to_start_count,
        (SELECT count(*) FROM bookings WHERE ${buildFilterCondition('to_complete', today)})
          AS to_complete_count,
        (
          SELECT count(DISTINCT booking_id) FROM advisory_notifications
          JOIN bookings ON bookings.id = booking_id
          JOIN departures ON departures.id = bookings.departure_id
          WHERE closed_start_date IS NOT NULL AND ${closureAnswer} = 'pending'
        ) AS unanswered_closure_count,
        (SELECT count(*) FROM refunds WHERE ${refundNeedsAction}) AS refund_action_count,
        (SELECT count(*) FROM refunds WHERE status = 'requested') AS refund_approval_count`,
  );
}
