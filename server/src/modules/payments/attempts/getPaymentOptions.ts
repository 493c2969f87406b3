import type { Context, Session } from '../../../context.ts';
import { assertBookingAccess } from '../../bookings/access.ts';
import { buildMethodOffers } from '../../bookings/money/methodOffers.ts';
import { findBooking } from '../../bookings/queries.ts';
import { getAmountDue } from '../amountDue.ts';
import { getSpendableWalletPaise } from './attempts.ts';
import {
  buildEqualSplits,
  calculateWalletLimitPaise,
} from '../paymentRules.ts';
import type { PaymentOptions } from '../schemas.ts';

export async function getPaymentOptions(
  { pool, clock }: Context,
  session: Session,
  bookingId: string,
): Promise<PaymentOptions> {
  const booking = await findBooking(pool, bookingId);
  assertBookingAccess(booking, session);

  const { purpose, duePaise } = getAmountDue(booking, clock.now());
  const walletPaise = await getSpendableWalletPaise(pool, booking, clock.now());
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
    equalSplits: booking.paidPaise === 0 ? buildEqualSplits(duePaise) : [],
  };
}
