import { isEqual } from 'es-toolkit';
import type { Context, Session } from '../../context.ts';
import {
  type Sql,
  sql,
  queryOneRow,
  type Database,
  writeOneRow,
  queryRows,
} from '../../database/query.ts';
import {
  type Transaction,
  runInTransaction,
} from '../../database/transaction.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { toIndiaDate, type CalendarDate } from '../../utils/calendarDates.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';
import { notifyUser } from '../notifications/sendPush.ts';
import { getBookingForUpdate } from './access.ts';
import { bookingTables, endDate, type BookingRow } from './queries.ts';
import { tierStaysJson } from '../catalogue/rateCards/rateCardQueries.ts';
import { buildDayFilter, mergedItinerary } from './itinerary/queries.ts';

/** The hotels that the tier of `terms` now has in `packages`. A withdrawn tier keeps its own. */
const currentStays = sql`coalesce((
  SELECT ${tierStaysJson} FROM jsonb_array_elements(packages.tiers) AS tier
  WHERE tier ->> 'id' = terms.tier_id::text
), terms.stays)`;

/**
 * Reduces `stays` to hotel ids and nights, so that a hotel's new image or name is no
 * difference.
 */
function buildStayNights(stays: Sql): Sql {
  return sql`ARRAY(
    SELECT sold_stay - '{name,location,imageId}'::text[] FROM jsonb_array_elements(${stays}) AS sold_stay
  )`;
}

/**
 * Selects the upcoming bookings whose `booking_terms` differ from the current package,
 * except those from a quotation.
 */
function buildOutdatedQuery(packageId: string, today: CalendarDate): Sql {
  return sql`
    SELECT bookings.id FROM ${bookingTables}
    JOIN booking_terms AS terms ON terms.booking_id = bookings.id
    WHERE packages.id = ${packageId} AND bookings.progress IN ('booked', 'confirmed', 'on_trip')
      AND ${endDate} >= ${today} AND bookings.source <> 'quotation'
      AND (package_title, ${buildDayFilter(sql`terms.itinerary`, sql`true`)},
          terms.inclusions, terms.exclusions, terms.destination_ids,
          ${buildStayNights(sql`terms.stays`)})
        <> (title, ${mergedItinerary}, packages.inclusions, packages.exclusions, packages.destination_ids,
          ${buildStayNights(currentStays)})`;
}

export function countOutdatedBookings(
  { pool, clock }: Context,
  packageId: string,
): Promise<{ bookingCount: number }> {
  const outdatedQuery = buildOutdatedQuery(packageId, toIndiaDate(clock.now()));
  return queryOneRow(
    pool,
    sql`SELECT count(*) AS booking_count FROM (${outdatedQuery}) AS outdated`,
  );
}

function getBookingTerms(
  database: Database,
  bookingId: string,
): Promise<object> {
  return queryOneRow(
    database,
    sql`
      SELECT package_title, itinerary, inclusions, exclusions, destination_ids, stays
      FROM booking_terms JOIN bookings ON id = booking_id WHERE id = ${bookingId}`,
  );
}

function copyPackageTerms(
  transaction: Transaction,
  { id, packageId }: BookingRow,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      WITH package AS (
        SELECT * FROM packages WHERE id = ${packageId}
      ), retitled AS (
        UPDATE bookings SET package_title = title FROM package WHERE bookings.id = ${id}
      )
      UPDATE booking_terms AS terms
      SET (itinerary, inclusions, exclusions, destination_ids, stays) = (
        SELECT ${mergedItinerary}, inclusions, exclusions, destination_ids, ${currentStays}
        FROM package AS packages JOIN bookings ON bookings.id = ${id}
      )
      WHERE booking_id = ${id}`,
  );
}

/**
 * Copies the package's current text and hotels to its upcoming bookings and notifies their
 * users. No price changes.
 */
export function applyPackageToBookings(
  { pool, clock }: Context,
  session: Session,
  packageId: string,
): Promise<{ bookingCount: number }> {
  const actor = toActor(session, clock.now());
  return runInTransaction(pool, async (transaction) => {
    const outdatedBookings = await queryRows<{ id: string }>(
      transaction,
      sql`${buildOutdatedQuery(packageId, toIndiaDate(actor.now))} ORDER BY bookings.id`,
    );
    let bookingCount = 0;
    for (const { id } of outdatedBookings) {
      const booking = await getBookingForUpdate(transaction, id);
      const before = await getBookingTerms(transaction, id);
      await copyPackageTerms(transaction, booking);
      const after = await getBookingTerms(transaction, id);
      // A concurrent request can have applied the same edit during the lock wait.
      if (isEqual(before, after)) continue;

      bookingCount += 1;
      await recordAuditEvent(transaction, actor, {
        action: 'applyPackageToBookings',
        description: 'Itinerary updated from the package',
        recordType: 'booking',
        recordId: id,
        bookingId: id,
        before,
        after,
      });
      await publishInvalidation(
        transaction,
        { userId: booking.userId, staff: true },
        ['Bookings', 'Vouchers'],
      );
      await notifyUser(transaction, booking.userId, {
        title: (t) => t('bookings.planPushTitle'),
        body: (t) =>
          t('bookings.planPushBody', { packageTitle: booking.packageTitle }),
        path: `bookings/${id}`,
      });
    }
    return { bookingCount };
  });
}
