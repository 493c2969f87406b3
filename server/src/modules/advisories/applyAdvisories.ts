import type { Context } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import { NotFoundError } from '../../http/errors.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { formatCalendarDate, toIndiaDate } from '../../utils/calendarDates.ts';
import type { BookingRow } from '../bookings/queries.ts';
import { notifyUser, type Notification } from '../notifications/sendPush.ts';
import { buildAdvisoryTitle } from './advisoryText.ts';
import {
  claimAffectedBookings,
  claimReopenedBookings,
  endAffectedHolds,
} from './bookingQueries.ts';
import {
  findAdvisoryForUpdate,
  listCurrentAdvisories,
  type AdvisoryRow,
} from './queries.ts';
import { canChooseUnderClosure } from './readAdvisories.ts';

export async function getAdvisoryForUpdate(
  transaction: Transaction,
  advisoryId: string,
): Promise<AdvisoryRow> {
  const advisory = await findAdvisoryForUpdate(transaction, advisoryId);
  if (!advisory) throw new NotFoundError('notFound.advisory');
  return advisory;
}

/**
 * Ends the holds that the stored advisory closes, and sends its notifications. It is
 * idempotent, and locks the advisory before any booking.
 */
export async function applyAdvisory(
  transaction: Transaction,
  advisoryId: string,
  now: Date,
): Promise<void> {
  const advisory = await getAdvisoryForUpdate(transaction, advisoryId);
  if (advisory.isClosure) await endAffectedHolds(transaction, advisoryId, now);

  const affectedBookings = await claimAffectedBookings(transaction, advisoryId);
  for (const booking of affectedBookings) {
    await notifyUser(
      transaction,
      booking.userId,
      buildAdvisoryNotification(advisory, booking, now),
    );
  }
  if (affectedBookings.length > 0)
    await publishInvalidation(transaction, { staff: true }, ['Advisories']);

  for (const booking of await claimReopenedBookings(transaction, advisoryId)) {
    await notifyUser(transaction, booking.userId, {
      title: (t) => t('advisories.reopenedTitle'),
      body: (_t, locale) =>
        `${booking.packageTitle} · ${formatCalendarDate(booking.startDate, locale)}`,
      path: `bookings/${booking.id}`,
    });
  }
}

/**
 * Runs `applyAdvisory` again, for bookings that were created, paid or moved after the
 * advisory was saved.
 */
export async function applyCurrentAdvisories({
  pool,
  clock,
}: Context): Promise<void> {
  const now = clock.now();
  for (const { id } of await listCurrentAdvisories(pool, toIndiaDate(now))) {
    await runInTransaction(pool, (transaction) =>
      applyAdvisory(transaction, id, now),
    );
  }
}

function buildAdvisoryNotification(
  { destinationName, text, isClosure }: AdvisoryRow,
  booking: BookingRow,
  now: Date,
): Notification {
  return {
    title: buildAdvisoryTitle(
      isClosure ? 'advisories.closureTitle' : 'advisories.noticeTitle',
      destinationName,
    ),
    body:
      isClosure && canChooseUnderClosure(booking, now)
        ? (t) =>
            t('advisories.closureChoiceBody', {
              packageTitle: booking.packageTitle,
              text,
            })
        : text,
    path: `bookings/${booking.id}`,
  };
}
