import { STATUS_LABELS } from '../../../components/booking/bookingStatus';
import type {
  Manifest,
  ManifestBooking,
  ScheduledDeparture,
} from '../../../services/api/generatedApi';
import { formatDateRange } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { formatPhone } from '../../../utils/phoneNumbers';
import { formatCount, joinDetails } from '../../../utils/text';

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

/** Plain text for a driver or a hotel, one paragraph for each booking. */
export function buildManifestText({
  departure,
  bookings,
  travellerCount,
  duePaise,
}: Manifest): string {
  const heading = [
    joinDetails(departure.packageTitle, formatDepartureDates(departure)),
    joinDetails(
      formatCount(travellerCount, 'traveller'),
      describeAmountDue(duePaise),
    ),
  ];
  const paragraphs = bookings.map((booking, index) => [
    `${index + 1}. ${listTravellerLabels(booking).join(', ')}`,
    formatPhone(booking.leadPhone),
    joinDetails(
      booking.code,
      STATUS_LABELS[booking.status],
      describeAmountDue(booking.duePaise),
    ),
  ]);
  return [heading, ...paragraphs].map((lines) => lines.join('\n')).join('\n\n');
}
