import { sql, writeOneRow } from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { BookingRow } from './queries.ts';

export type BookingContact = Pick<BookingRow, 'travellerNames' | 'leadPhone'>;

export interface BookingChange {
  bookingId: string;
  /** Shown to staff. It outlives account erasure, so it holds no name or phone. */
  description: string;
  changedBy: string;
  changedAt: Date;
}

export function recordBookingChange(
  transaction: Transaction,
  { bookingId, description, changedBy, changedAt }: BookingChange,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      INSERT INTO booking_changes (booking_id, description, changed_by, changed_at)
      VALUES (${bookingId}, ${description}, ${changedBy}, ${changedAt})`,
  );
}

export function updateBookingContact(
  transaction: Transaction,
  bookingId: string,
  { travellerNames, leadPhone }: BookingContact,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      UPDATE bookings SET traveller_names = ${travellerNames}, lead_phone = ${leadPhone}
      WHERE id = ${bookingId}`,
  );
}
