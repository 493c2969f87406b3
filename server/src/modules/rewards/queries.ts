import { buildKeysetClauses } from '../../database/keyset.ts';
import {
  queryRows,
  sql,
  writeOneRow,
  writeRows,
  type Database,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { CalendarDate } from '../../utils/calendarDates.ts';
import type { RefundTerms } from '../operator/refundWindows.ts';
import type { WalletEntry } from './schemas.ts';

export interface NewWalletEntry extends Omit<
  WalletEntry,
  'id' | 'packageTitle'
> {
  bookingId: string | null;
  /** Set when a refund reverses or restores a reward. */
  refundId?: string;
}

/** Changes the ledger and the balance together. False when the entry exists. */
export async function insertWalletEntry(
  transaction: Transaction,
  entry: NewWalletEntry,
): Promise<boolean> {
  const rowCount = await writeRows(
    transaction,
    sql`
      WITH entry AS (
        INSERT INTO wallet_entries
          (user_id, amount_paise, reason, ref_id, booking_id, refund_id, created_at)
        VALUES (
          ${entry.userId}, ${entry.amountPaise}, ${entry.reason},
          ${entry.refId}, ${entry.bookingId}, ${entry.refundId}, ${entry.createdAt}
        )
        ON CONFLICT (user_id, reason, ref_id) DO NOTHING
        RETURNING user_id, amount_paise
      )
      UPDATE users SET wallet_paise = wallet_paise + entry.amount_paise
      FROM entry WHERE users.id = entry.user_id`,
  );
  return rowCount === 1;
}

export interface WalletOwner {
  id: string;
  isErased: boolean;
}

/** Locks the wallets that a payment can change: the user's and their referrer's. */
export function listWalletOwnersForUpdate(
  transaction: Transaction,
  userId: string | null,
): Promise<WalletOwner[]> {
  return queryRows(
    transaction,
    sql`
      SELECT id, erased_at IS NOT NULL AS is_erased FROM users
      WHERE id IN (${userId}, (SELECT referred_by FROM users WHERE id = ${userId}))
      ORDER BY id FOR NO KEY UPDATE`,
  );
}

/** Locks the wallets of `listWalletOwnersForUpdate`, and those of the booking's former claimants. */
export async function lockBookingWallets(
  transaction: Transaction,
  { id, ownerId }: { id: string; ownerId: string | null },
): Promise<void> {
  await queryRows(
    transaction,
    sql`
      SELECT FROM users
      WHERE id = ANY (
        ARRAY[${ownerId}::uuid, (SELECT referred_by FROM users WHERE id = ${ownerId})]
          || ARRAY(SELECT user_id FROM wallet_entries WHERE booking_id = ${id})
      )
      ORDER BY id FOR NO KEY UPDATE`,
  );
}

export interface BookingReward {
  userId: string;
  isErased: boolean;
  refId: string;
  reason: 'upi_cashback' | 'referral';
  /** The reward less the reversals of earlier refunds and voids. */
  amountPaise: number;
  /** What the refund `refundId` has taken back so far. */
  reversedPaise: number;
}

/** An entry that adjusts a reward has the reference `<the reward's refId>:<suffix>`. */
export function listBookingRewards(
  database: Database,
  bookingId: string,
  refundId?: string,
): Promise<BookingReward[]> {
  return queryRows(
    database,
    sql`
      SELECT user_id, split_part(ref_id, ':', 1) AS ref_id,
        (SELECT erased_at IS NOT NULL FROM users WHERE users.id = user_id) AS is_erased,
        min(reason) FILTER (WHERE amount_paise > 0) AS reason,
        sum(amount_paise) FILTER (WHERE (refund_id = ${refundId}) IS NOT TRUE)::bigint
          AS amount_paise,
        coalesce(-sum(amount_paise) FILTER (WHERE refund_id = ${refundId}), 0)::bigint
          AS reversed_paise
      FROM wallet_entries
      WHERE booking_id = ${bookingId} AND reason IN (
        'upi_cashback', 'cashback_reversal', 'referral', 'referral_reversal'
      )
      GROUP BY user_id, split_part(ref_id, ':', 1)
      ORDER BY min(id)`,
  );
}

export interface ReferrerReward extends RefundTerms {
  bookingId: string;
  amountPaise: number;
}

/** The rewards of `userId` for friends' bookings that the friend can still cancel. */
export function listReferrerRewards(
  database: Database,
  userId: string,
  today: CalendarDate,
): Promise<ReferrerReward[]> {
  return queryRows(
    database,
    sql`
      SELECT booking_id, sum(amount_paise)::bigint AS amount_paise, refund_policy,
        start_date, total_paise, advance_paise, minimum_fee_pct
      FROM wallet_entries AS entries
      JOIN bookings ON bookings.id = booking_id
      JOIN departures ON departures.id = departure_id
      WHERE entries.user_id = ${userId} AND reason IN ('referral', 'referral_reversal')
        AND bookings.user_id IS DISTINCT FROM entries.user_id AND start_date >= ${today}
        AND status IN ('pending_payment', 'advance_paid', 'fully_paid', 'confirmed')
      GROUP BY booking_id, bookings.id, start_date HAVING sum(amount_paise) > 0
      ORDER BY start_date`,
  );
}

/** What voided payments took back from `userId` for referring `referredUserId`. */
export function listReferralWithdrawals(
  database: Database,
  userId: string,
  referredUserId: string,
): Promise<Pick<WalletEntry, 'refId' | 'amountPaise'>[]> {
  return queryRows(
    database,
    sql`
      SELECT ref_id, -amount_paise AS amount_paise FROM wallet_entries
      WHERE user_id = ${userId} AND reason = 'referral_reversal' AND refund_id IS NULL
        AND starts_with(ref_id, ${`${referredUserId}:`})
      ORDER BY id`,
  );
}

/** A referrer's entry has no package title: the booking is their friend's. */
export function listWalletEntries(
  database: Database,
  userId: string,
  beforeId?: string,
): Promise<WalletEntry[]> {
  const { isAfterCursor, orderAndLimit } = buildKeysetClauses(
    'descending',
    { id: sql`entries.id` },
    beforeId ? { id: beforeId } : undefined,
  );
  return queryRows(
    database,
    sql`
      SELECT entries.id::text, user_id, amount_paise, reason, ref_id, created_at,
        (
          SELECT packages.title FROM bookings
          JOIN departures ON departures.id = bookings.departure_id
          JOIN packages ON packages.id = departures.package_id
          WHERE bookings.id = entries.booking_id AND bookings.user_id = entries.user_id
        ) AS package_title
      FROM wallet_entries AS entries
      WHERE user_id = ${userId} AND ${isAfterCursor} ${orderAndLimit}`,
  );
}

export function insertCheckIn(
  transaction: Transaction,
  checkIn: { userId: string; date: CalendarDate; streakCount: number },
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      WITH check_in AS (
        INSERT INTO check_ins (user_id, date)
        VALUES (${checkIn.userId}, ${checkIn.date})
        RETURNING user_id, date
      )
      UPDATE users
      SET streak_count = ${checkIn.streakCount}, last_checkin_date = check_in.date
      FROM check_in WHERE users.id = check_in.user_id`,
  );
}

export function listCheckInsOfMonth(
  database: Database,
  userId: string,
  dateInMonth: CalendarDate,
): Promise<{ date: CalendarDate }[]> {
  return queryRows(
    database,
    sql`
      SELECT date FROM check_ins, date_trunc('month', ${dateInMonth}::timestamp) AS month
      WHERE user_id = ${userId} AND date >= month AND date < month + interval '1 month'
      ORDER BY date`,
  );
}
