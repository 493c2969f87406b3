import { isEqual, pick, sumBy } from 'es-toolkit';
import type { Context, Session } from '../../../context.ts';
import { ConflictError, InvalidInputError } from '../../../http/errors.ts';
import { formatRupees } from '../../../utils/money.ts';
import { generateSecretToken } from '../../../utils/randomCodes.ts';
import {
  assertBookingAccess,
  assertBookingOwner,
} from '../../bookings/access.ts';
import {
  findBooking,
  findBookingForUpdate,
  type BookingRow,
} from '../../bookings/queries.ts';
import { assertPayable } from '../amountDue.ts';
import { failOpenAttempts } from '../attempts.ts';
import { buildPaymentLinkUrl } from '../paymentUrls.ts';
import {
  insertSplitShare,
  listCurrentShares,
  markSharesReplaced,
} from './queries.ts';
import type { SplitRequest, SplitShare } from './schemas.ts';
import { createOnce } from '../../../http/idempotency.ts';

/** Replaces the booking's shares. Repeating the open shares keeps their links. */
export async function splitAdvance(
  context: Context,
  session: Session,
  bookingId: string,
  { shares }: SplitRequest,
): Promise<SplitShare[]> {
  await createOnce(context, async (transaction) => {
    const now = context.clock.now();
    const booking = await findBookingForUpdate(transaction, bookingId);
    assertBookingOwner(booking, session);
    assertPayable(booking, now);
    assertSplittable(booking, shares);

    const currentShares = await listCurrentShares(transaction, bookingId);
    const currentTerms = currentShares
      .filter((share) => share.status === 'open')
      .map((share) => pick(share, ['payerPhone', 'amountPaise']));
    if (isEqual(currentTerms, shares)) return;

    await failOpenAttempts(transaction, booking, now);
    await markSharesReplaced(transaction, bookingId);
    for (const [index, share] of shares.entries()) {
      await insertSplitShare(
        transaction,
        { ...share, bookingId, token: generateSecretToken() },
        index,
      );
    }
  });
  return listSplitShares(context, session, bookingId);
}

function assertSplittable(
  booking: BookingRow,
  shares: SplitRequest['shares'],
): void {
  if (booking.status !== 'pending_payment') {
    throw new ConflictError(
      'advance_paid',
      'Only the advance can be split, and it is already paid.',
    );
  }
  if (booking.paidPaise > 0) {
    throw new ConflictError(
      'shares_fixed',
      "Someone has already paid, so the shares can't be changed.",
    );
  }
  const sumPaise = sumBy(shares, (share) => share.amountPaise);
  if (sumPaise !== booking.advancePaise) {
    throw new InvalidInputError({
      shares: `The shares add up to ${formatRupees(sumPaise)}, but the advance is ${formatRupees(booking.advancePaise)}.`,
    });
  }
}

export async function listSplitShares(
  { pool, config }: Context,
  session: Session,
  bookingId: string,
): Promise<SplitShare[]> {
  assertBookingAccess(await findBooking(pool, bookingId), session);
  const shares = await listCurrentShares(pool, bookingId);
  return shares.map((share) => ({
    ...share,
    url: buildPaymentLinkUrl(config, share.token),
  }));
}
