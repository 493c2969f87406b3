import type { Transaction } from '../../../database/transaction.ts';
import { getBookingRow, type BookingRow } from '../../bookings/queries.ts';
import type { StatusChange } from '../../bookings/status/statusQueries.ts';
import { lockBookingWallets } from '../../rewards/queries.ts';
import { failOpenAttempts } from '../attempts/attempts.ts';
import { expireOpenShares } from '../links/queries.ts';
import { recordPaidStatus } from './recordPaidStatus.ts';

/**
 * Call after a write to the total or the advance of `previous`. Shares that no longer sum to
 * the advance expire, and an attempt that would leave it incomplete fails. Any other attempt
 * stays open, because `applyPayment` refunds its surplus.
 */
export async function applyNewTerms(
  transaction: Transaction,
  previous: BookingRow,
  change: StatusChange,
): Promise<BookingRow> {
  await lockBookingWallets(transaction, previous);
  const { advancePaise } = await getBookingRow(transaction, previous.id);
  if (
    previous.status === 'pending_payment' &&
    advancePaise !== previous.advancePaise
  ) {
    await expireOpenShares(transaction, previous.id);
    await failOpenAttempts(
      transaction,
      previous,
      change.changedAt,
      ({ splitShareId }) =>
        splitShareId !== null || advancePaise > previous.advancePaise,
    );
  }
  return recordPaidStatus(transaction, previous, change);
}
