import type {
  OutdatedReason,
  ProposedStay,
  Reservation,
  ReservationSchedule,
  ReservationStatus,
  TripReservations,
} from '../../../services/api/generatedApi';
import type { Tone } from '../../../theme/colors';
import { countDaysBetween, formatDateRange } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { formatCount, joinDetails } from '../../../utils/text';
import {
  buildCancellationText,
  buildDutyText,
  buildRoomRequestText,
  type Duty,
} from './supplierMessages';

export const STATUS_BADGES: Record<
  ReservationStatus,
  { label: string; tone: Tone }
> = {
  to_request: { label: 'To request', tone: 'neutral' },
  requested: { label: 'Requested', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

const OUTDATED_SENTENCES: Record<OutdatedReason, string> = {
  cancelled: 'Nobody is on this trip any more.',
  moved: 'The trip has moved to other dates.',
  closure: 'A closure affects this trip.',
  length: 'The trip ends on another day.',
  party: 'The number of travellers has changed.',
  rooms: 'The number of rooms has changed.',
  tier: 'The booking now has other hotels.',
};

export function describeOutdated({ outdatedReasons }: Reservation): string {
  return outdatedReasons.map((reason) => OUTDATED_SENTENCES[reason]).join(' ');
}

export function describeOverlaps({ overlaps }: Reservation): string {
  return overlaps
    .map(
      ({ title, startDate, endDate }) =>
        `Also driving ${title}, ${formatDateRange(startDate, endDate)}.`,
    )
    .join(' ');
}

export function getSupplierName({
  hotel,
  driver,
  vehicle,
}: Pick<Reservation, 'hotel' | 'driver' | 'vehicle'>): string {
  return hotel?.name ?? driver?.name ?? vehicle ?? '';
}

export function describeStay({
  startDate,
  endDate,
  roomCount,
}: ReservationSchedule): string {
  const rooms = roomCount !== null && formatCount(roomCount, 'room');
  if (!startDate || !endDate) return joinDetails('No dates yet', rooms);
  return joinDetails(
    formatDateRange(startDate, endDate),
    formatCount(countDaysBetween(startDate, endDate), 'night'),
    rooms,
  );
}

export function describeReservation(reservation: Reservation): string {
  const { kind, driver, vehicle, startDate, endDate } = reservation;
  if (kind === 'stay') return describeStay(reservation);
  return joinDetails(
    startDate && endDate && formatDateRange(startDate, endDate),
    driver ? vehicle : 'Vehicle only',
  );
}

export function describeCost({
  cost,
  status,
}: Reservation): string | undefined {
  if (!cost) return undefined;
  const { paidPaise } = cost;
  const isCancelled = status === 'cancelled';
  const costPaise = isCancelled ? cost.cancellationFeePaise : cost.costPaise;
  const paid = paidPaise > 0 && `${formatRupees(paidPaise)} paid`;
  if (costPaise === null)
    return isCancelled ? paid || undefined : joinDetails('No cost yet', paid);
  const isSettled = paidPaise > 0 && paidPaise === costPaise;
  const amount = formatRupees(costPaise);
  return joinDetails(
    isCancelled ? `${amount} fee` : amount,
    isSettled ? 'paid' : paid,
  );
}

/** Whether it still serves the trip's dates. */
export function isCurrent({ status, outdatedReasons }: Reservation): boolean {
  return status !== 'cancelled' && !outdatedReasons.includes('moved');
}

export function buildProposalText(
  trip: TripReservations,
  stay: ProposedStay,
): string {
  return buildRoomRequestText({ ...trip, ...stay, hotelName: stay.hotel.name });
}

/** The room request, the duty, or the cancellation of either. */
export function buildSupplierText(
  trip: TripReservations,
  reservation: Reservation,
): string {
  const { hotel, vehicle, departureId } = reservation;
  const startDate = reservation.startDate ?? trip.startDate;
  const endDate = reservation.endDate ?? trip.endDate;
  if (reservation.status === 'cancelled') {
    const subject = hotel ? `our rooms at ${hotel.name}` : 'this duty';
    return buildCancellationText({ ...trip, subject, startDate, endDate });
  }
  if (hotel) {
    const roomCount = reservation.roomCount ?? trip.roomCount;
    return buildProposalText(trip, { hotel, startDate, endDate, roomCount });
  }
  return buildTripDutyText(trip, { startDate, endDate, vehicle, departureId });
}

/** With a `departureId`, it leaves out the parties that have their own driver. */
export function buildTripDutyText(
  trip: TripReservations,
  {
    startDate,
    endDate,
    vehicle,
    departureId,
  }: Pick<Duty, 'startDate' | 'endDate' | 'vehicle'> &
    Pick<Reservation, 'departureId'>,
): string {
  return buildDutyText({
    ...trip,
    startDate,
    endDate,
    vehicle,
    tripStartDate: trip.startDate,
    parties: trip.parties.filter(
      ({ hasOwnDriver }) => !departureId || !hasOwnDriver,
    ),
    stays: trip.reservations
      .filter(isCurrent)
      .flatMap((stay) => (stay.hotel ? { ...stay, ...stay.hotel } : [])),
  });
}
