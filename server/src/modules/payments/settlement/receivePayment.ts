import type { Transaction } from '../../../database/transaction.ts';
import {
  type NewLedgerEntry,
  appendLedgerEntry,
  WALLET_CHANNEL,
} from '../../bookings/money/ledger.ts';
import { type PaymentRow, markPaymentSucceeded } from '../queries.ts';

export interface ReceivedPayment extends PaymentRow {
  /** Set when staff recorded the payment. */
  recording?: Pick<NewLedgerEntry, 'movedOn' | 'createdBy' | 'note'>;
}

/** Marks `payment` as succeeded, and enters its charge and its wallet debit in the ledger. */
export async function receivePayment(
  transaction: Transaction,
  payment: ReceivedPayment,
  now: Date,
): Promise<void> {
  await markPaymentSucceeded(transaction, payment, now);
  const entry = {
    ...payment.recording,
    bookingId: payment.bookingId,
    kind: 'payment',
    paymentId: payment.id,
    createdAt: now,
  } as const;
  await appendLedgerEntry(transaction, {
    ...entry,
    channel: payment.settledMethod ?? payment.method,
    amountPaise: payment.amountPaise,
  });
  await appendLedgerEntry(transaction, {
    ...entry,
    channel: WALLET_CHANNEL,
    amountPaise: payment.walletDebitPaise,
  });
}
