import type {
  Reservation,
  ReservationChanges,
  ReservationCost,
  ReservationStatus,
  TripReservations,
} from '../../../services/api/generatedApi';
import { addCalendarDays } from '../../../utils/dates';
import { formatAmount, parseRupees } from '../../../utils/money';

/** What the sheet opens with. It asks for a supplier while it has no hotel, driver or vehicle. */
export interface ReservationDraft extends Pick<
  Reservation,
  | 'kind'
  | 'hotel'
  | 'driver'
  | 'vehicle'
  | 'startDate'
  | 'endDate'
  | 'roomCount'
  | 'status'
> {
  /** The reservation that a save edits. */
  stored?: Reservation;
  /** The reservation that a save cancels. */
  replaced?: Reservation;
}

export interface ReservationValues {
  startDate: string;
  endDate: string;
  roomCount: number;
  vehicle: string;
  status: ReservationStatus;
  costPaise: string;
  paidPaise: string;
  cancellationFeePaise: string;
}

/** Covers the whole trip. */
export function buildDraft(
  trip: TripReservations,
  kind: Reservation['kind'],
): ReservationDraft {
  const { startDate, endDate, roomCount } = trip;
  const needsNight = kind === 'stay' && endDate === startDate;
  return {
    kind,
    hotel: null,
    driver: null,
    vehicle: null,
    startDate,
    endDate: needsNight ? addCalendarDays(startDate, 1) : endDate,
    roomCount: Math.max(roomCount, 1),
    status: 'to_request',
  };
}

/** Gives an outdated reservation the trip's new dates and rooms. Other dates need a new request. */
export function matchDraftToTrip(draft: ReservationDraft): ReservationDraft {
  const { stored } = draft;
  if (!stored || stored.outdatedReasons.length === 0) return draft;
  const isMoved = stored.outdatedReasons.includes('moved');
  return {
    ...draft,
    ...stored.matchingSchedule,
    status: isMoved ? 'to_request' : stored.status,
  };
}

export function toReservationValues(
  draft: ReservationDraft,
  trip: TripReservations,
): ReservationValues {
  const {
    costPaise = null,
    paidPaise = 0,
    cancellationFeePaise = null,
  } = draft.stored?.cost ?? {};
  return {
    startDate: draft.startDate ?? '',
    endDate: draft.endDate ?? '',
    roomCount: draft.roomCount ?? Math.max(trip.roomCount, 1),
    vehicle: draft.vehicle ?? '',
    status: draft.status,
    costPaise: costPaise === null ? '' : formatAmount(costPaise),
    paidPaise: paidPaise === 0 ? '' : formatAmount(paidPaise),
    cancellationFeePaise:
      cancellationFeePaise === null ? '' : formatAmount(cancellationFeePaise),
  };
}

export function toReservationFields(
  kind: Reservation['kind'],
  { startDate, endDate, roomCount, vehicle, status }: ReservationValues,
): ReservationChanges {
  return {
    startDate: startDate || undefined,
    endDate: endDate || undefined,
    status,
    ...(kind === 'stay' ? { roomCount } : { vehicle }),
  };
}

export function toCost(values: ReservationValues): ReservationCost {
  return {
    costPaise: parseRupees(values.costPaise) ?? null,
    paidPaise: parseRupees(values.paidPaise) ?? 0,
    cancellationFeePaise:
      values.status === 'cancelled'
        ? (parseRupees(values.cancellationFeePaise) ?? null)
        : null,
  };
}
