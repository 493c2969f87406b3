import { queryRows, sql } from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import type { CalendarDate } from '../../../utils/calendarDates.ts';
import {
  bookingColumns,
  bookingTables,
  hasOpenBalance,
  isAwaitingClosureChoice,
  type BookingRow,
} from '../queries.ts';

export interface DueReminder extends BookingRow {
  daysBefore: number;
}

/** Marks today's unsent reminders as sent, and returns them. */
export function claimDueReminders(
  transaction: Transaction,
  today: CalendarDate,
): Promise<DueReminder[]> {
  return queryRows(
    transaction,
    sql`
      WITH claimed AS (
        INSERT INTO balance_reminders (booking_id, due_date, days_before)
        SELECT id, balance_due_date, days_before
        FROM unnest(ARRAY[3, 1, 0]) AS days_before
        JOIN bookings ON balance_due_date = ${today}::date + days_before
        WHERE ${hasOpenBalance} AND NOT ${isAwaitingClosureChoice}
        ORDER BY id
        ON CONFLICT DO NOTHING
        RETURNING booking_id, days_before
      )
      SELECT ${bookingColumns}, claimed.days_before
      FROM ${bookingTables} JOIN claimed ON claimed.booking_id = bookings.id`,
  );
}
