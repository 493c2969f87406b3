import type { Database } from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ConflictError } from '../../http/errors.ts';
import type { BookingRow } from '../bookings/queries.ts';
import { applyWalletEntry } from '../rewards/wallet.ts';
import {
  findPaymentByIdempotencyKey,
  listOpenAttempts,
  markPaymentFailed,
  type PaymentRow,
} from './queries.ts';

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

export async function findRepeatedPayment(
  database: Database,
  request: Pick<PaymentRow, 'bookingId' | 'method'> & {
    idempotencyKey?: string;
  },
): Promise<PaymentRow | undefined> {
  if (!request.idempotencyKey) return undefined;
  const payment = await findPaymentByIdempotencyKey(
    database,
    request.bookingId,
    request.idempotencyKey,
  );
  if (!payment || payment.method === request.method) return payment;
  throw new ConflictError(
    'idempotency_key_reused',
    'This request already started a payment by another method.',
  );
}
