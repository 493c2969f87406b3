import {
  hasRows,
  queryOneRow,
  queryOptionalRow,
  queryRows,
  sql,
  writeOneRow,
  type Database,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { CalendarDate } from '../../utils/calendarDates.ts';
import type { AgreedTerms } from '../catalogue/pricing.ts';
import { packageCoverId } from '../media/artwork.ts';
import type { RefundPolicy } from '../operator/schemas.ts';
import type { BookingStatus, StaffStatus } from './schemas.ts';

/** The stored state. `status` follows from it and the amounts, in `derive_booking_status`. */
export type Progress = 'booked' | StaffStatus | 'cancelled' | 'expired';

export interface BookingRow extends AgreedTerms {
  id: string;
  code: string;
  userId: string | null;
  departureId: string;
  packageId: string;
  packageTitle: string;
  coverImageId: string | null;
  startDate: CalendarDate;
  endDate: CalendarDate;
  travellers: number;
  travellerNames: string[];
  /** Null unless every traveller's age is known. */
  travellerAges: number[] | null;
  leadName: string;
  leadPhone: string;
  totalPaise: number;
  advancePaise: number;
  paidPaise: number;
  duePaise: number;
  balanceDueDate: CalendarDate;
  refundPolicy: RefundPolicy;
  minimumFeePct: number;
  progress: Progress;
  status: BookingStatus;
  /** Null when the booking does not expire. */
  holdExpiresAt: Date | null;
  hasOpenBalance: boolean;
  source: 'app' | 'staff' | 'quotation';
  /** Null when a customer without an account accepted a quotation. */
  createdBy: string | null;
  /** The account that made or claimed the booking. Unlike `userId`, erasure keeps it. */
  ownerId: string | null;
  isClaimed: boolean;
  enquiryId: string | null;
  createdAt: Date;
}

/** `due_paise` is positive and `hold_expires_at` is null. Matches a partial index. */
export const hasOpenBalance = sql`(bookings.due_paise > 0 AND bookings.hold_expires_at IS NULL)`;

export const leadName = sql`(
  SELECT name FROM booking_travellers WHERE booking_id = bookings.id AND position = 0
)`;

/** Needs `bookings` joined to `departures`. */
export const endDate = sql`(departures.start_date + bookings.day_count - 1)`;

/** Selects a BookingRow from bookingTables. */
export const bookingColumns = sql`
  bookings.id, bookings.code, bookings.user_id, bookings.departure_id,
  packages.id AS package_id, bookings.package_title, ${packageCoverId} AS cover_image_id,
  departures.start_date, ${endDate} AS end_date, bookings.travellers,
  ARRAY(
    SELECT name FROM booking_travellers WHERE booking_id = bookings.id ORDER BY position
  ) AS traveller_names,
  (
    SELECT array_agg(age ORDER BY position) FROM booking_travellers
    WHERE booking_id = bookings.id HAVING count(age) = count(*)
  ) AS traveller_ages,
  ${leadName} AS lead_name, bookings.lead_phone,
  bookings.total_paise, bookings.advance_paise, bookings.paid_paise, bookings.due_paise,
  bookings.balance_due_date, bookings.refund_policy, bookings.minimum_fee_pct,
  bookings.agreed_advance_paise, bookings.agreed_due_days,
  bookings.progress, bookings.status, bookings.hold_expires_at,
  ${hasOpenBalance} AS has_open_balance,
  bookings.source, bookings.created_by, bookings.created_at, bookings.enquiry_id,
  coalesce(bookings.claimed_by, CASE WHEN bookings.source <> 'staff' THEN bookings.created_by END)
    AS owner_id,
  bookings.claimed_by IS NOT NULL AS is_claimed`;

export const bookingTables = sql`
  bookings
  JOIN departures ON departures.id = bookings.departure_id
  JOIN packages ON packages.id = departures.package_id`;

/** While true, the booking gets no balance reminder and is not overdue. */
export const isAwaitingClosureChoice = sql`(
  bookings.status IN ('pending_payment', 'advance_paid', 'fully_paid', 'confirmed')
  -- PostgreSQL would hash an EXISTS, which reads the bookings of every closure.
  AND (SELECT count(*) > 0 FROM booking_advisories WHERE booking_id = bookings.id AND is_closure)
)`;

export function findBooking(
  database: Database,
  bookingId: string,
): Promise<BookingRow | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT ${bookingColumns} FROM ${bookingTables} WHERE bookings.id = ${bookingId}`,
  );
}

/**
 * Locks first and reads second. In one statement, a booking that moved to another
 * departure during the wait for the lock would fail the join and be missed.
 */
export async function findBookingForUpdate(
  transaction: Transaction,
  bookingId: string,
): Promise<BookingRow | undefined> {
  await queryRows(
    transaction,
    sql`SELECT FROM bookings WHERE id = ${bookingId} FOR NO KEY UPDATE`,
  );
  return findBooking(transaction, bookingId);
}

export function getBookingRow(
  database: Database,
  bookingId: string,
): Promise<BookingRow> {
  return queryOneRow(
    database,
    sql`SELECT ${bookingColumns} FROM ${bookingTables} WHERE bookings.id = ${bookingId}`,
  );
}

export function updateProgress(
  transaction: Transaction,
  bookingId: string,
  progress: Progress,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`UPDATE bookings SET progress = ${progress} WHERE id = ${bookingId}`,
  );
}

export function isBookingUnderClosure(
  database: Database,
  bookingId: string,
): Promise<boolean> {
  return hasRows(
    database,
    sql`SELECT FROM booking_advisories WHERE booking_id = ${bookingId} AND is_closure`,
  );
}
