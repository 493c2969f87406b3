import type { Context, Session } from '../../../context.ts';
import { runInTransaction } from '../../../database/transaction.ts';
import { NotFoundError } from '../../../http/errors.ts';
import { formatRupees } from '../../../shared/rupees.ts';
import { generateSecretToken } from '../../../utils/randomCodes.ts';
import { recordAuditEvent, toActor } from '../../audit/recordAuditEvent.ts';
import { findBooking } from '../../bookings/queries.ts';
import { getAmountDue } from '../amountDue.ts';
import { buildPaymentLinkUrl } from '../paymentUrls.ts';
import { upsertBookingLink } from './queries.ts';

export async function createPaymentLink(
  { pool, config, clock }: Context,
  session: Session,
  bookingId: string,
): Promise<{ url: string; amountPaise: number }> {
  const booking = await findBooking(pool, bookingId);
  if (!booking) throw new NotFoundError('booking');

  const now = clock.now();
  const { duePaise } = getAmountDue(booking, now);
  const { token } = await runInTransaction(pool, async (transaction) => {
    await recordAuditEvent(transaction, toActor(session, now), {
      action: 'createPaymentLink',
      description: `Payment link made for ${formatRupees(duePaise)}`,
      recordType: 'payment',
      recordId: bookingId,
      bookingId,
    });
    return upsertBookingLink(transaction, bookingId, generateSecretToken());
  });
  return { url: buildPaymentLinkUrl(config, token), amountPaise: duePaise };
}
