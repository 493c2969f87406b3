import type { Context, Session } from '../../context.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { assertBookingOwner } from '../bookings/access.ts';
import { findBooking } from '../bookings/queries.ts';
import { upsertAcknowledgement } from './queries.ts';

/** An outdated `version` is stored too: it is what the phone holds. */
export async function acknowledgeVoucher(
  { pool }: Context,
  session: Session,
  bookingId: string,
  version: string,
): Promise<void> {
  assertBookingOwner(await findBooking(pool, bookingId), session);
  await upsertAcknowledgement(pool, bookingId, {
    sessionId: session.id,
    version,
  });
  await publishInvalidation(pool, { staff: true }, ['Vouchers']);
}
