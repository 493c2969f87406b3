import type { Session } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { NotFoundError } from '../../http/errors.ts';
import { findBookingForUpdate, type BookingRow } from './queries.ts';

/** Another traveller's booking is reported as missing, which hides that it exists. */
export function assertBookingAccess<Row extends BookingRow>(
  booking: Row | undefined,
  session: Session,
): asserts booking is Row {
  if (
    booking &&
    (session.role === 'staff' || booking.userId === session.userId)
  )
    return;
  throw new NotFoundError('notFound.booking');
}

export function assertBookingOwner<Row extends BookingRow>(
  booking: Row | undefined,
  session: Session,
): asserts booking is Row {
  if (booking?.userId !== session.userId)
    throw new NotFoundError('notFound.booking');
}

export async function getBookingForUpdate(
  transaction: Transaction,
  bookingId: string,
): Promise<BookingRow> {
  const booking = await findBookingForUpdate(transaction, bookingId);
  if (!booking) throw new NotFoundError('notFound.booking');
  return booking;
}

/** Undoing the claim deletes what such a session entered. */
export function isClaimant(booking: BookingRow, session: Session): boolean {
  return booking.isClaimed && booking.userId === session.userId;
}
