import { queryRows, sql, writeOneRow } from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { BookingRow } from '../bookings/queries.ts';

export async function lockDepartures(
  transaction: Transaction,
  departureIds: string[],
): Promise<void> {
  await queryRows(
    transaction,
    sql`SELECT FROM departures WHERE id = ANY (${departureIds}) ORDER BY id FOR NO KEY UPDATE`,
  );
}

export function updateBookingSchedule(
  transaction: Transaction,
  bookingId: string,
  schedule: Pick<
    BookingRow,
    'departureId' | 'balanceDueDate' | 'minimumFeePct'
  >,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      UPDATE bookings
      SET departure_id = ${schedule.departureId},
        balance_due_date = ${schedule.balanceDueDate},
        minimum_fee_pct = ${schedule.minimumFeePct}
      WHERE id = ${bookingId}`,
  );
}
