import type { Database } from '../../database/query.ts';
import { RequestError } from '../../http/errors.ts';
import { findBooking } from '../bookings/queries.ts';
import type { DepartureChoice } from '../catalogue/departures/availabilitySchemas.ts';
import { getChosenDeparture } from '../catalogue/departures/chosenDeparture.ts';
import { countFreeSeats } from '../catalogue/departures/seats.ts';
import type { QuotationRow } from './queries.ts';

export function toDepartureChoice({
  departureId,
  packageId,
  startDate,
}: QuotationRow): DepartureChoice {
  return departureId ? { departureId } : { packageId, startDate };
}

/** False when the date of an open quotation is full, closed, moved or deleted. */
export async function isTripAvailable(
  database: Database,
  quotation: QuotationRow,
  now: Date,
): Promise<boolean> {
  const { bookingId, startDate, content } = quotation;
  // An ended hold keeps its seats until the sweep, or until the next acceptance.
  const endedHold = bookingId && (await findBooking(database, bookingId));
  if (endedHold && endedHold.progress === 'booked') return true;

  try {
    const departure = await getChosenDeparture(
      database,
      toDepartureChoice(quotation),
      { isStaff: true, now, tripDays: content },
    );
    return (
      departure.startDate === startDate &&
      countFreeSeats(departure) >= content.travellers
    );
  } catch (error) {
    if (error instanceof RequestError) return false;
    throw error;
  }
}
