import type {
  Manifest,
  ManifestBooking,
  ScheduledDeparture,
  TripReservations,
} from '../../../services/api/generatedApi';
import { formatDateRange } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { formatCount, joinDetails } from '../../../utils/text';
import { buildTripDutyText } from '../reservations/reservationText';

export function formatDepartureDates({
  startDate,
  endDate,
}: ScheduledDeparture): string {
  return formatDateRange(startDate, endDate, { withYear: true });
}

/** Each name, with the age in brackets when ages are stored. */
export function listTravellerLabels({
  travellerNames,
  travellerAges,
}: ManifestBooking): string[] {
  return travellerNames.map((name, index) =>
    travellerAges ? `${name} (${travellerAges[index]})` : name,
  );
}

export function describeAmountDue(duePaise: number): string {
  return duePaise > 0 ? `${formatRupees(duePaise)} due` : 'Nothing due';
}

/** One line for each booking, without a phone or an amount. */
export function buildTravellerListText({
  departure,
  bookings,
  travellerCount,
}: Manifest): string {
  return [
    joinDetails(departure.packageTitle, formatDepartureDates(departure)),
    formatCount(travellerCount, 'traveller'),
    '',
    ...bookings.map(
      (booking, index) =>
        `${index + 1}. ${listTravellerLabels(booking).join(', ')}`,
    ),
  ].join('\n');
}

/** The duty for all of the trip's days, also before a driver is chosen. */
export function buildManifestDutyText(trip: TripReservations): string {
  return buildTripDutyText(trip, {
    startDate: trip.startDate,
    endDate: trip.endDate,
    vehicle: null,
    departureId: trip.bookingId ? null : trip.departureId,
  });
}
