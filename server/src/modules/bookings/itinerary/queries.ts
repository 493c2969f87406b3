import {
  type Sql,
  sql,
  type Database,
  queryOneRow,
  writeOneRow,
} from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import type { ItineraryDayInput } from '../../catalogue/staffSchemas.ts';
import { bookingTables } from '../queries.ts';

export interface BookingItinerary {
  dayCount: number;
  /** Sorted by day number, which can have gaps. */
  itinerary: ItineraryDayInput[];
  /** The day numbers that `editBookingDays` wrote. A package edit does not overwrite them. */
  editedDays: number[];
  /** Destinations that no closure applies to, unless a day's `destinationIds` lists them. */
  skippedDestinationIds: string[];
}

/** A JSON array of the days in `days` that satisfy `condition`, which names one `item`. */
export function buildDayFilter(days: Sql, condition: Sql): Sql {
  return sql`(
    SELECT coalesce(jsonb_agg(item ORDER BY (item ->> 'day')::integer), '[]')
    FROM jsonb_array_elements(${days}) AS item WHERE ${condition}
  )`;
}

export const isEditedDay = sql`(item ->> 'day')::integer = ANY (terms.edited_days)`;

/** What `terms` takes from `packages`: the days that were not edited, up to the booking's length. */
export const mergedItinerary = buildDayFilter(
  sql`${buildDayFilter(sql`terms.itinerary`, isEditedDay)}
    || ${buildDayFilter(sql`packages.itinerary`, sql`NOT ${isEditedDay}`)}`,
  sql`(item ->> 'day')::integer <= bookings.day_count`,
);

export function getBookingItinerary(
  database: Database,
  bookingId: string,
): Promise<BookingItinerary & { packageItinerary: ItineraryDayInput[] }> {
  return queryOneRow(
    database,
    sql`
      SELECT day_count, terms.itinerary, edited_days, skipped_destination_ids,
        packages.itinerary AS package_itinerary
      FROM ${bookingTables} JOIN booking_terms AS terms ON booking_id = bookings.id
      WHERE bookings.id = ${bookingId}`,
  );
}

export function updateBookingItinerary(
  transaction: Transaction,
  bookingId: string,
  { dayCount, itinerary, editedDays, skippedDestinationIds }: BookingItinerary,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      WITH resized AS (UPDATE bookings SET day_count = ${dayCount} WHERE id = ${bookingId})
      UPDATE booking_terms SET itinerary = ${JSON.stringify(itinerary)}, edited_days = ${editedDays},
        skipped_destination_ids = ${skippedDestinationIds}
      WHERE booking_id = ${bookingId}`,
  );
}
