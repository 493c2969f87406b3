import { sumBy } from 'es-toolkit';
import type { Database } from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import type { BookingRow } from '../../bookings/queries.ts';
import { applyWalletEntry } from '../../rewards/wallet.ts';
import { getUser } from '../../users/queries.ts';
import {
  listOpenAttempts,
  markPaymentFailed,
  type PaymentRow,
} from '../queries.ts';
import { calculateUnlockedPaise } from '../../rewards/lockedRewards.ts';

/** Closes an open attempt and restores its wallet debit. The caller has locked the booking. */
export async function failAttempt(
  transaction: Transaction,
  booking: BookingRow,
  payment: PaymentRow,
  now: Date,
): Promise<void> {
  await markPaymentFailed(transaction, payment.id);
  if (!booking.userId) return;
  await applyWalletEntry(transaction, {
    userId: booking.userId,
    amountPaise: payment.walletDebitPaise,
    reason: 'redeem_reversal',
    refId: payment.id,
    bookingId: booking.id,
    createdAt: now,
  });
}

export async function failOpenAttempts(
  transaction: Transaction,
  booking: BookingRow,
  now: Date,
  shouldFail: (payment: PaymentRow) => boolean = () => true,
): Promise<void> {
  const attempts = await listOpenAttempts(transaction, booking.id);
  for (const attempt of attempts.filter(shouldFail)) {
    await failAttempt(transaction, booking, attempt, now);
  }
}

/** Includes the debit of an open attempt, which a new attempt or a cancellation restores. */
export async function getSpendableWalletPaise(
  database: Database,
  booking: BookingRow,
  now: Date,
): Promise<number> {
  if (!booking.userId) return 0;
  const user = await getUser(database, booking.userId);
  const attempts = await listOpenAttempts(database, booking.id);
  const walletPaise =
    user.walletPaise + sumBy(attempts, (attempt) => attempt.walletDebitPaise);
  return calculateUnlockedPaise(
    database,
    { ...user, walletPaise },
    { bookingId: booking.id, now },
  );
}
