import type { Context, Session } from '../../../context.ts';
import { runInTransaction } from '../../../database/transaction.ts';
import { NotFoundError } from '../../../http/errors.ts';
import { formatRupees } from '../../../shared/rupees.ts';
import { generateSecretToken } from '../../../utils/randomCodes.ts';
import { recordAuditEvent, toActor } from '../../audit/recordAuditEvent.ts';
import { findBooking } from '../../bookings/queries.ts';
import { assertValidPart, getAmountDue } from '../amountDue.ts';
import { buildPaymentLinkUrl } from '../paymentUrls.ts';
import { insertPartLink, upsertBookingLink } from './queries.ts';

/** Each call with a `partPaise` makes a new link, so that several people can pay equal parts. */
export async function createPaymentLink(
  { pool, config, clock }: Context,
  session: Session,
  bookingId: string,
  partPaise?: number,
): Promise<{ url: string; amountPaise: number }> {
  const booking = await findBooking(pool, bookingId);
  if (!booking) throw new NotFoundError('notFound.booking');

  const now = clock.now();
  const { duePaise } = getAmountDue(booking, now);
  if (partPaise !== undefined) assertValidPart(partPaise, booking.duePaise);
  const amountPaise = partPaise ?? duePaise;
  const { token } = await runInTransaction(pool, async (transaction) => {
    await recordAuditEvent(transaction, toActor(session, now), {
      action: 'createPaymentLink',
      description: `Payment link made for ${formatRupees(amountPaise)}`,
      recordType: 'payment',
      recordId: bookingId,
      bookingId,
    });
    const newToken = generateSecretToken();
    return partPaise === undefined
      ? upsertBookingLink(transaction, bookingId, newToken)
      : insertPartLink(transaction, {
          bookingId,
          token: newToken,
          amountPaise,
        });
  });
  return { url: buildPaymentLinkUrl(config, token), amountPaise };
}
