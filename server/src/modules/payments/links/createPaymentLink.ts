import type { Context } from '../../../context.ts';
import { NotFoundError } from '../../../http/errors.ts';
import { generateSecretToken } from '../../../utils/randomCodes.ts';
import { findBooking } from '../../bookings/queries.ts';
import { getAmountDue } from '../amountDue.ts';
import { buildPaymentLinkUrl } from '../paymentUrls.ts';
import { upsertBookingLink } from './queries.ts';

export async function createPaymentLink(
  { pool, config, clock }: Context,
  bookingId: string,
): Promise<{ url: string; amountPaise: number }> {
  const booking = await findBooking(pool, bookingId);
  if (!booking) throw new NotFoundError('booking');

  const { duePaise } = getAmountDue(booking, clock.now());
  const { token } = await upsertBookingLink(
    pool,
    bookingId,
    generateSecretToken(),
  );
  return { url: buildPaymentLinkUrl(config, token), amountPaise: duePaise };
}
