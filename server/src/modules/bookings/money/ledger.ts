import { sql, writeOneRow } from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import type { StatementEntry } from '../../../shared/buildStatement.ts';
import {
  type CalendarDate,
  toIndiaDate,
} from '../../../utils/calendarDates.ts';
import { issueTaxDocumentsAtCommit } from '../invoicing/issueTaxDocuments.ts';

export const WALLET_CHANNEL = 'pamposh_wallet';

export interface NewLedgerEntry extends Omit<StatementEntry, 'id' | 'movedOn'> {
  bookingId: string;
  /** By default, the date of `createdAt`. */
  movedOn?: CalendarDate;
  allocationId?: string;
  reversedEntryId?: number;
  /** The staff member who recorded it. */
  createdBy?: string | null;
  note?: string | null;
  createdAt: Date;
}

/**
 * The only writer of the ledger. It keeps `paid_paise` equal to the sum of the entries,
 * and skips a zero amount. The caller has locked the booking.
 */
export async function appendLedgerEntry(
  transaction: Transaction,
  entry: NewLedgerEntry,
): Promise<void> {
  if (entry.amountPaise === 0) return;
  await writeOneRow(
    transaction,
    sql`
      WITH entry AS (
        INSERT INTO ledger_entries (
          booking_id, kind, channel, amount_paise, moved_on, payment_id, allocation_id,
          reversed_entry_id, created_by, note, created_at
        ) VALUES (
          ${entry.bookingId}, ${entry.kind}, ${entry.channel}, ${entry.amountPaise},
          ${entry.movedOn ?? toIndiaDate(entry.createdAt)}, ${entry.paymentId},
          ${entry.allocationId}, ${entry.reversedEntryId}, ${entry.createdBy}, ${entry.note},
          ${entry.createdAt}
        )
        RETURNING booking_id, amount_paise
      )
      UPDATE bookings SET paid_paise = paid_paise + entry.amount_paise
      FROM entry WHERE bookings.id = entry.booking_id`,
  );
  issueTaxDocumentsAtCommit(transaction, entry.bookingId, entry.createdAt);
}
