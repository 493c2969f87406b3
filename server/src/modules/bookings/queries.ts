import {
  queryOneRow,
  queryOptionalRow,
  queryRows,
  sql,
  writeOneRow,
  type Database,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import {
  getStartOfIndiaDay,
  toIndiaDate,
  type CalendarDate,
} from '../../utils/calendarDates.ts';
import { packageCoverId } from '../media/artwork.ts';
import type { RefundPolicy } from '../operator/schemas.ts';
import type { BookingAmounts, BookingStatus } from './schemas.ts';

export interface NewBooking extends BookingAmounts {
  userId: string | null;
  departureId: string;
  travellerNames: string[];
  /** Null unless the package has age limits. */
  travellerAges: number[] | null;
  leadPhone: string;
  refundPolicy: RefundPolicy;
  holdExpiresAt: Date;
  source: 'app' | 'staff';
  createdBy: string;
  createdAt: Date;
}

export interface BookingRow extends Omit<NewBooking, 'holdExpiresAt'> {
  id: string;
  code: string;
  /** Null once a voided payment has left the advance unpaid. */
  holdExpiresAt: Date | null;
  leadName: string;
  paidPaise: number;
  duePaise: number;
  minimumFeePct: number;
  status: BookingStatus;
  packageId: string;
  packageTitle: string;
  coverImageId: string | null;
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Selects a BookingRow from bookingTables. */
export const bookingColumns = sql`
  bookings.id, bookings.code, bookings.user_id, bookings.departure_id,
  bookings.travellers, bookings.traveller_names, bookings.traveller_ages,
  bookings.lead_phone,
  bookings.price_per_person_paise, bookings.discount_paise, bookings.total_paise,
  bookings.advance_paise, bookings.paid_paise, bookings.due_paise,
  bookings.balance_due_date, bookings.refund_policy, bookings.minimum_fee_pct,
  bookings.status, bookings.hold_expires_at, bookings.source, bookings.created_by,
  bookings.created_at,
  bookings.traveller_names[1] AS lead_name,
  packages.id AS package_id, packages.title AS package_title,
  ${packageCoverId} AS cover_image_id, departures.start_date,
  departures.start_date + packages.days - 1 AS end_date`;

export const bookingTables = sql`
  bookings
  JOIN departures ON departures.id = bookings.departure_id
  JOIN packages ON packages.id = departures.package_id`;

/** Money is owed on a booking that can no longer expire. Matches a partial index. */
export const hasOpenBalance = sql`(
  bookings.due_paise > 0 AND (
    bookings.hold_expires_at IS NULL OR (
      bookings.paid_paise > 0
      AND (bookings.status <> 'pending_payment' OR bookings.source = 'staff')
    )
  )
)`;

/** A closure stops a trip that has not left, so its balance is not chased. */
export const isAwaitingClosureChoice = sql`(
  bookings.status IN ('pending_payment', 'advance_paid', 'fully_paid', 'confirmed')
  AND bookings.departure_id IN (
    SELECT departure_id FROM departure_advisories WHERE is_closure
  )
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

export interface HoldCounts {
  openCount: number;
  /** The seats of the open holds on one departure. */
  heldSeatCount: number;
  endedUnpaidCount: number;
}

/** Counts the open holds, and those that ended unpaid today without a closure. */
export function countUnpaidHolds(
  database: Database,
  userId: string,
  departureId: string,
  now: Date,
): Promise<HoldCounts> {
  const startOfDay = getStartOfIndiaDay(toIndiaDate(now));
  return queryOneRow(
    database,
    sql`
      WITH holds AS (
        SELECT departure_id, travellers,
          status = 'pending_payment' AND hold_expires_at > ${now} AS is_open
        FROM bookings
        WHERE user_id = ${userId} AND source = 'app' AND hold_expires_at >= ${startOfDay}
          AND NOT EXISTS (
            SELECT FROM booking_stages
            WHERE booking_id = bookings.id AND status IN ('advance_paid', 'fully_paid')
          )
          AND NOT EXISTS (
            SELECT FROM advisory_notifications
            WHERE booking_id = bookings.id AND closed_start_date IS NOT NULL
          )
      )
      SELECT count(*) FILTER (WHERE is_open) AS open_count,
        coalesce(sum(travellers) FILTER (WHERE is_open AND departure_id = ${departureId}), 0)
          AS held_seat_count,
        count(*) FILTER (WHERE NOT is_open) AS ended_unpaid_count
      FROM holds`,
  );
}

/** Resolves to undefined when `code` is taken. */
export function insertBooking(
  transaction: Transaction,
  booking: NewBooking,
  code: string,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(
    transaction,
    sql`
      WITH inserted AS (
        INSERT INTO bookings (
          code, user_id, departure_id, travellers,
          traveller_names, traveller_ages, lead_phone,
          price_per_person_paise, discount_paise, total_paise, advance_paise,
          balance_due_date, refund_policy, status, hold_expires_at,
          source, created_by, created_at
        ) VALUES (
          ${code}, ${booking.userId}, ${booking.departureId}, ${booking.travellers},
          ${booking.travellerNames}, ${booking.travellerAges}, ${booking.leadPhone},
          ${booking.pricePerPersonPaise}, ${booking.discountPaise},
          ${booking.totalPaise}, ${booking.advancePaise}, ${booking.balanceDueDate},
          ${JSON.stringify(booking.refundPolicy)}, 'pending_payment',
          ${booking.holdExpiresAt}, ${booking.source}, ${booking.createdBy},
          ${booking.createdAt}
        )
        ON CONFLICT (code) DO NOTHING
        RETURNING id, status, created_by, created_at
      )
      INSERT INTO booking_stages (booking_id, status, changed_by, changed_at)
      SELECT id, status, created_by, created_at FROM inserted
      RETURNING booking_id AS id`,
  );
}

export interface StageEntry {
  status: BookingStatus;
  changedAt: Date;
  /** Absent when a payment or a scheduled task causes the change. */
  changedBy?: string;
  reason?: string;
}

export function updateBookingStage(
  transaction: Transaction,
  bookingId: string,
  entry: StageEntry,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      WITH updated AS (
        UPDATE bookings SET status = ${entry.status} WHERE id = ${bookingId}
        RETURNING id, status
      )
      INSERT INTO booking_stages (booking_id, status, changed_by, reason, changed_at)
      SELECT id, status, ${entry.changedBy}, ${entry.reason}, ${entry.changedAt}
      FROM updated`,
  );
}

/** Adds no history entry: the same transaction goes on to record a paid stage. */
export function markBookingPending(
  transaction: Transaction,
  bookingId: string,
): Promise<Pick<BookingRow, 'status' | 'duePaise'>> {
  return queryOneRow(
    transaction,
    sql`
      UPDATE bookings SET status = 'pending_payment'
      WHERE id = ${bookingId} AND status = 'expired'
      RETURNING status, due_paise`,
  );
}

/** `amountPaise` is negative for a refund or a void. */
export function addPaidAmount(
  transaction: Transaction,
  bookingId: string,
  amountPaise: number,
): Promise<Pick<BookingRow, 'paidPaise' | 'duePaise'>> {
  return queryOneRow(
    transaction,
    sql`
      UPDATE bookings SET paid_paise = paid_paise + ${amountPaise}
      WHERE id = ${bookingId}
      RETURNING paid_paise, due_paise`,
  );
}

export function listEndedHolds(
  database: Database,
  now: Date,
): Promise<{ id: string }[]> {
  return queryRows(
    database,
    sql`
      SELECT id FROM bookings
      WHERE status = 'pending_payment' AND hold_expires_at <= ${now}
        AND (source = 'app' OR paid_paise = 0)
      ORDER BY hold_expires_at`,
  );
}
