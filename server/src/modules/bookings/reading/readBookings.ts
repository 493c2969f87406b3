import type { Context, Session } from '../../../context.ts';
import {
  getCreationKey,
  toPage,
  type CreationKey,
  type Page,
} from '../../../http/pagination.ts';
import { buildStatement } from '../../../shared/buildStatement.ts';
import { countDaysBetween, toIndiaDate } from '../../../utils/calendarDates.ts';
import { attachImages, buildOptionalImage } from '../../media/images.ts';
import { listRefundWindows } from '../../operator/refundWindows.ts';
import { assertBookingAccess } from '../access.ts';
import {
  findBookingDetail,
  listUserBookingDetails,
  type BookingDetailRow,
} from './detailQueries.ts';
import { summarizeLines } from '../money/lines.ts';
import type { Booking } from '../schemas.ts';
import { getNextProgress } from '../status/statusRules.ts';
import { getUserBookingKey, type UserBookingKey } from './userBookingKey.ts';
import { limitStays } from './selectionJson.ts';

export function buildBooking(
  { config, clock }: Context,
  row: BookingDetailRow,
): Booking {
  const today = toIndiaDate(clock.now());
  const isOverdue =
    row.hasOpenBalance &&
    !row.isAwaitingClosureChoice &&
    row.balanceDueDate <= today;
  return {
    ...row,
    ...row.selection,
    stays: attachImages(
      config,
      limitStays(
        row.selection.stays,
        countDaysBetween(row.startDate, row.endDate),
      ),
    ),
    cover: buildOptionalImage(config, row.coverImageId),
    refundWindows: listRefundWindows(row, today),
    overdueDays: isOverdue ? countDaysBetween(row.balanceDueDate, today) : null,
    nextStage: getNextProgress(row),
    ...summarizeLines(row.lines, row.travellers),
    statement: buildStatement(row),
  };
}

export function buildBookingListPage(
  context: Context,
  rows: BookingDetailRow[],
  getCursorKey: (row: BookingDetailRow) => CreationKey = getCreationKey,
): Page<Booking> {
  const { items, nextCursor } = toPage(rows, getCursorKey);
  const bookings = items.map((row) =>
    buildBooking(context, {
      ...row,
      payments: row.payments.filter(({ status }) => status !== 'failed'),
    }),
  );
  return { items: bookings, nextCursor };
}

export async function getBooking(
  context: Context,
  session: Session,
  bookingId: string,
): Promise<Booking> {
  const row = await findBookingDetail(context.pool, bookingId);
  assertBookingAccess(row, session);
  return buildBooking(context, row);
}

export async function listUserBookings(
  context: Context,
  userId: string,
  cursor?: UserBookingKey,
): Promise<Page<Booking>> {
  const rows = await listUserBookingDetails(context.pool, userId, cursor);
  return buildBookingListPage(context, rows, getUserBookingKey);
}
