import type { Context, Session } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ConflictError } from '../../http/errors.ts';
import { createOnce } from '../../http/idempotency.ts';
import {
  recordAuditEvent,
  toActor,
  type Actor,
} from '../audit/recordAuditEvent.ts';
import { getBookingForUpdate } from '../bookings/access.ts';
import { getBookingRow } from '../bookings/queries.ts';
import { buildBookingPageUrl } from '../payments/paymentUrls.ts';
import { undoClaim } from './claims.ts';
import {
  findBookingPage,
  replacePageToken,
  upsertBookingPage,
} from './queries.ts';
import type { PageLink, PageLinkRequest } from './schemas.ts';

function createErasedError(): ConflictError {
  return new ConflictError(
    'booking_erased',
    "This customer's details have been erased, so the booking has no page.",
  );
}

async function savePage(
  transaction: Transaction,
  actor: Actor,
  bookingId: string,
  { replace }: PageLinkRequest,
): Promise<void> {
  const booking = await getBookingForUpdate(transaction, bookingId);
  if (booking.leadPhone === '') throw createErasedError();
  const storedPage = await findBookingPage(transaction, bookingId);
  if (storedPage && !replace) return;

  if (storedPage) await replacePageToken(transaction, bookingId);
  else await upsertBookingPage(transaction, bookingId);
  if (booking.isClaimed) await undoClaim(transaction, booking, actor.now);
  await recordAuditEvent(transaction, actor, {
    action: 'issuePageLink',
    description: storedPage ? 'Trip page link replaced' : 'Trip page link made',
    recordType: 'booking',
    recordId: bookingId,
    bookingId,
  });
}

/**
 * The first call creates the page. `replace` gives it a new token and undoes a claim, once
 * for an `Idempotency-Key`.
 */
export async function issuePageLink(
  context: Context,
  session: Session,
  bookingId: string,
  request: PageLinkRequest,
): Promise<PageLink> {
  const { pool, config, clock } = context;
  const actor = toActor(session, clock.now());
  await createOnce(context, (transaction) =>
    savePage(transaction, actor, bookingId, request),
  );
  const page = await findBookingPage(pool, bookingId);
  if (!page) throw createErasedError();
  const { isClaimed } = await getBookingRow(pool, bookingId);
  return { url: buildBookingPageUrl(config, page.token), isClaimed };
}
