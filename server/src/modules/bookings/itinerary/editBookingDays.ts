import { compact, difference, isEqual, pick, sortBy, union } from 'es-toolkit';
import type { Transaction } from '../../../database/transaction.ts';
import { InvalidInputError } from '../../../http/errors.ts';
import { publishInvalidation } from '../../../realtime/topics.ts';
import type { ItineraryDayInput } from '../../catalogue/staffSchemas.ts';
import type { BookingRow } from '../queries.ts';
import {
  type BookingItinerary,
  getBookingItinerary,
  updateBookingItinerary,
} from './queries.ts';

export interface DayEdits {
  /** Each is merged into the stored day with its number. */
  days?: ItineraryDayInput[];
  /** The trip's new length. A day that is added takes the package's itinerary for that day. */
  dayCount?: number;
  /** A destination to add to `skippedDestinationIds`, even if no stored day lists it. */
  skippedDestinationId?: string;
}

type ItineraryValues = Pick<BookingItinerary, 'dayCount' | 'itinerary'>;

export function listNamedDestinationIds(
  itinerary: ItineraryDayInput[],
): string[] {
  return itinerary.flatMap(({ destinationIds = [] }) => destinationIds);
}

/**
 * Changes the days of one locked booking, and refreshes the screens that show them. The
 * caller records the returned values in its audit event, and tells the traveller.
 */
export async function editBookingDays(
  transaction: Transaction,
  booking: Pick<BookingRow, 'id' | 'userId'>,
  edits: DayEdits,
): Promise<{ before: ItineraryValues; after: ItineraryValues }> {
  const stored = await getBookingItinerary(transaction, booking.id);
  const { days = [], dayCount = stored.dayCount } = edits;
  if (days.some(({ day }) => day > dayCount)) {
    throw new InvalidInputError({
      days: 'The itinerary has more days than the trip.',
    });
  }

  const addedDays = stored.packageItinerary.filter(
    ({ day }) => day > stored.dayCount,
  );
  const dayByNumber = new Map(
    [...stored.itinerary, ...addedDays].map((item) => [item.day, item]),
  );
  const changedDays = days
    .map((edit) => ({ ...dayByNumber.get(edit.day), ...edit }))
    .filter((item) => !isEqual(item, dayByNumber.get(item.day)));
  for (const item of changedDays) dayByNumber.set(item.day, item);

  const itinerary = sortBy([...dayByNumber.values()], ['day']).filter(
    ({ day }) => day <= dayCount,
  );
  const editedDays = union(
    stored.editedDays,
    changedDays.map(({ day }) => day),
  ).filter((day) => day <= dayCount);
  // A destination that no day lists counts on every day, so one that loses its last day is
  // stored as skipped.
  const skippedDestinationIds = difference(
    union(stored.skippedDestinationIds, [
      ...listNamedDestinationIds(stored.itinerary),
      ...compact([edits.skippedDestinationId]),
    ]),
    listNamedDestinationIds(itinerary),
  );
  await updateBookingItinerary(transaction, booking.id, {
    dayCount,
    itinerary,
    editedDays,
    skippedDestinationIds,
  });
  await publishInvalidation(
    transaction,
    { userId: booking.userId, staff: true },
    ['Advisories', 'Bookings', 'Vouchers'],
  );
  return {
    before: pick(stored, ['dayCount', 'itinerary']),
    after: { dayCount, itinerary },
  };
}
