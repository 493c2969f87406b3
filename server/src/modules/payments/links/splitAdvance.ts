import { compact, isEqual, sumBy } from 'es-toolkit';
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
import { failOpenAttempts } from '../attempts/attempts.ts';
import { buildPaymentLinkUrl } from '../paymentUrls.ts';
import {
  insertSplitShare,
  listCurrentShares,
  markOtherSharesReplaced,
  updateSharePosition,
} from './queries.ts';
import type { SplitRequest, SplitShare } from './schemas.ts';
import { createOnce } from '../../../http/idempotency.ts';
import { publishBookingChange } from '../../bookings/status/statusChanges.ts';

/**
 * Replaces the booking's shares. An open share whose `payerPhone` and `amountPaise`
 * are repeated keeps its link and its payer's open attempt.
 */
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
    const matchedShares = shares.map((terms) =>
      currentShares.find(
        (share) =>
          share.status === 'open' &&
          share.payerPhone === terms.payerPhone &&
          share.amountPaise === terms.amountPaise,
      ),
    );
    if (isEqual(matchedShares, currentShares)) return;

    const keptIds = compact(matchedShares).map(({ id }) => id);
    await failOpenAttempts(
      transaction,
      booking,
      now,
      ({ splitShareId }) => !splitShareId || !keptIds.includes(splitShareId),
    );
    await markOtherSharesReplaced(transaction, bookingId, keptIds);
    for (const [index, terms] of shares.entries()) {
      const keptShare = matchedShares[index];
      if (keptShare) {
        await updateSharePosition(transaction, keptShare.id, index);
        continue;
      }
      await insertSplitShare(
        transaction,
        { ...terms, bookingId, token: generateSecretToken() },
        index,
      );
    }
    await publishBookingChange(transaction, booking);
  });
  return listSplitShares(context, session, bookingId);
}

function assertSplittable(
  booking: BookingRow,
  shares: SplitRequest['shares'],
): void {
  if (booking.status !== 'pending_payment') {
    throw new ConflictError('advance_paid', (t) => t('payments.splitClosed'));
  }
  if (booking.paidPaise > 0) {
    throw new ConflictError('shares_fixed', (t) => t('payments.sharesFixed'));
  }
  const sumPaise = sumBy(shares, (share) => share.amountPaise);
  if (sumPaise !== booking.advancePaise) {
    throw new InvalidInputError({
      shares: (t) =>
        t('payments.shareSum', {
          sum: formatRupees(sumPaise),
          advance: formatRupees(booking.advancePaise),
        }),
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
