import type { Context } from '../../context.ts';
import { NotFoundError } from '../../http/errors.ts';
import { listBookingAdvisories } from '../advisories/queries.ts';
import type { BookingRow } from '../bookings/queries.ts';
import { findBookingDetail } from '../bookings/reading/detailQueries.ts';
import { buildBooking } from '../bookings/reading/readBookings.ts';
import type { Booking } from '../bookings/schemas.ts';
import { findVoucherRow, VOUCHER_STATUSES } from '../vouchers/queries.ts';
import { buildVersionedContent } from '../vouchers/readVouchers.ts';
import type { VoucherContent } from '../vouchers/schemas.ts';
import { getPageBookingId } from './getPageBookingId.ts';

export interface PageData {
  token: string;
  row: BookingRow;
  booking: Booking;
  /** Null before the advance, and after the trip or a cancellation. */
  voucher: VoucherContent | null;
}

async function findVoucher(
  { pool }: Context,
  bookingId: string,
): Promise<VoucherContent | null> {
  const row = await findVoucherRow(pool, bookingId);
  if (!row || !VOUCHER_STATUSES.includes(row.status)) return null;
  return buildVersionedContent(row, await listBookingAdvisories(pool, row.id));
}

/** Reads only what the booking's traveller sees in the app. */
export async function readPageData(
  context: Context,
  token: string,
): Promise<PageData> {
  const bookingId = await getPageBookingId(context.pool, token);
  const row = await findBookingDetail(context.pool, bookingId);
  if (!row) throw new NotFoundError('notFound.booking');
  return {
    token,
    row,
    booking: buildBooking(context, row),
    voucher: await findVoucher(context, bookingId),
  };
}
