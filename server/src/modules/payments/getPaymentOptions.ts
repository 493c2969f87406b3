import { sumBy } from 'es-toolkit';
import type { Context, Session } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import { assertBookingAccess } from '../bookings/access.ts';
import { findBooking, type BookingRow } from '../bookings/queries.ts';
import { getUser } from '../users/queries.ts';
import { getAmountDue } from './amountDue.ts';
import {
  buildMethodOffers,
  calculateWalletLimitPaise,
} from './paymentRules.ts';
import { listOpenAttempts } from './queries.ts';
import type { PaymentOptions } from './schemas.ts';

export async function getPaymentOptions(
  { pool, clock }: Context,
  session: Session,
  bookingId: string,
): Promise<PaymentOptions> {
  const booking = await findBooking(pool, bookingId);
  assertBookingAccess(booking, session);

  const { purpose, duePaise } = getAmountDue(booking, clock.now());
  const walletPaise = await getSpendableWalletPaise(pool, booking);
  const maxWalletDebitPaise =
    purpose === 'balance'
      ? Math.min(walletPaise, calculateWalletLimitPaise(duePaise))
      : 0;
  return {
    purpose,
    duePaise,
    walletPaise,
    maxWalletDebitPaise,
    offers: buildMethodOffers(duePaise),
    offersWithWallet: buildMethodOffers(duePaise - maxWalletDebitPaise),
  };
}

/** Includes the debit of an open attempt, which a new attempt restores first. */
async function getSpendableWalletPaise(
  database: Database,
  booking: BookingRow,
): Promise<number> {
  if (!booking.userId) return 0;
  const user = await getUser(database, booking.userId);
  const attempts = await listOpenAttempts(database, booking.id);
  return (
    user.walletPaise + sumBy(attempts, (attempt) => attempt.walletDebitPaise)
  );
}
