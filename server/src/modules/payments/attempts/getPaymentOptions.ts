import type { Context, Session } from '../../../context.ts';
import { assertBookingAccess } from '../../bookings/access.ts';
import { buildMethodOffers } from '../../bookings/money/methodOffers.ts';
import { findBooking } from '../../bookings/queries.ts';
import { getAmountDue, selectPart } from '../amountDue.ts';
import { getSpendableWalletPaise } from './attempts.ts';
import {
  buildEqualSplits,
  calculateWalletLimitPaise,
} from '../paymentRules.ts';
import type { PaymentOptions } from '../schemas.ts';
import { listRefundablePayments } from '../refunds/allocationQueries.ts';
import { sumCashbackParts } from '../refunds/cashbackParts.ts';

export async function getPaymentOptions(
  { pool, clock }: Context,
  session: Session,
  bookingId: string,
  partPaise?: number,
): Promise<PaymentOptions> {
  const booking = await findBooking(pool, bookingId);
  assertBookingAccess(booking, session);

  const amountDue = getAmountDue(booking, clock.now());
  const { purpose, duePaise } = amountDue;
  const amountPaise = selectPart(amountDue, partPaise).duePaise;
  const earlierUpiPaise = sumCashbackParts(
    await listRefundablePayments(pool, bookingId),
    purpose,
  );
  const walletPaise = await getSpendableWalletPaise(pool, booking, clock.now());
  const maxWalletDebitPaise =
    purpose === 'balance'
      ? Math.min(walletPaise, calculateWalletLimitPaise(amountPaise))
      : 0;
  return {
    purpose,
    duePaise,
    walletPaise,
    maxWalletDebitPaise,
    offers: buildMethodOffers(amountPaise, earlierUpiPaise),
    offersWithWallet: buildMethodOffers(
      amountPaise - maxWalletDebitPaise,
      earlierUpiPaise,
    ),
    equalSplits: booking.paidPaise === 0 ? buildEqualSplits(duePaise) : [],
  };
}
