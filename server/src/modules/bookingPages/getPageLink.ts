import type { Context, Session } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ConflictError } from '../../http/errors.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';
import { getBookingForUpdate } from '../bookings/access.ts';
import { buildBookingPageUrl } from '../payments/paymentUrls.ts';
import { undoClaim } from './claims.ts';
import {
  findBookingPage,
  replacePageToken,
  upsertBookingPage,
} from './queries.ts';
import type { PageLink, PageLinkRequest } from './schemas.ts';

/** The first call creates the page. `replace` gives it a new token, and undoes a claim. */
export function getPageLink(
  { pool, config, clock }: Context,
  session: Session,
  bookingId: string,
  { replace }: PageLinkRequest,
): Promise<PageLink> {
  const actor = toActor(session, clock.now());
  return runInTransaction(pool, async (transaction) => {
    const booking = await getBookingForUpdate(transaction, bookingId);
    if (booking.leadPhone === '')
      throw new ConflictError(
        'booking_erased',
        "This customer's details have been erased, so the booking has no page.",
      );

    const storedPage = await findBookingPage(transaction, bookingId);
    if (storedPage && !replace)
      return {
        url: buildBookingPageUrl(config, storedPage.token),
        isClaimed: booking.isClaimed,
      };

    const { token } = storedPage
      ? await replacePageToken(transaction, bookingId)
      : await upsertBookingPage(transaction, bookingId);
    if (booking.isClaimed) await undoClaim(transaction, booking, actor.now);
    await recordAuditEvent(transaction, actor, {
      action: 'getPageLink',
      description: storedPage
        ? 'Trip page link replaced'
        : 'Trip page link made',
      recordType: 'booking',
      recordId: bookingId,
      bookingId,
    });
    return { url: buildBookingPageUrl(config, token), isClaimed: false };
  });
}
