import {
  addCalendarDays,
  type CalendarDate,
} from '../../../utils/calendarDates.ts';
import { getNextProgress } from '../../bookings/status/statusRules.ts';
import type { DayReservationRow, PartyRow } from './queries.ts';
import {
  daySheetFlagSchema,
  type DaySheetFlag,
  type DaySheetParty,
} from './schemas.ts';

interface TripReservations {
  own: DayReservationRow[];
  /** Those of the booking's departure. */
  shared: DayReservationRow[];
}

function getPhase({ dayNumber, dayCount }: PartyRow): DaySheetParty['phase'] {
  if (dayNumber === 1) return 'arriving';
  return dayNumber === dayCount ? 'leaving' : 'on_trip';
}

/** A stay covers the night of `date`. One without dates covers every night. */
function coversDate(
  { kind, startDate, endDate }: DayReservationRow,
  date: CalendarDate,
): boolean {
  if (!startDate || !endDate) return true;
  return (
    startDate <= date && (kind === 'stay' ? date < endDate : date <= endDate)
  );
}

/** The booking's own reservations replace its departure's. */
function listCoveringReservations(
  { own, shared }: TripReservations,
  kind: DayReservationRow['kind'],
  date: CalendarDate,
): DayReservationRow[] {
  const isCovering = (row: DayReservationRow): boolean =>
    row.kind === kind && coversDate(row, date);
  return own.some(isCovering)
    ? own.filter(isCovering)
    : shared.filter(isCovering);
}

function isUnconfirmed({ status }: DayReservationRow): boolean {
  return status !== 'confirmed';
}

export function buildParty(
  row: PartyRow,
  date: CalendarDate,
  reservations: TripReservations,
): DaySheetParty {
  const phase = getPhase(row);
  const nightDate = phase === 'leaving' ? addCalendarDays(date, -1) : date;
  const stays = listCoveringReservations(reservations, 'stay', nightDate);
  const drivers = listCoveringReservations(reservations, 'transport', date);
  const isRaisedByFlag: Record<DaySheetFlag, boolean> = {
    closure: row.isUnderClosure,
    no_driver: row.needsDriver && drivers.length === 0,
    driver_to_confirm: drivers.some(isUnconfirmed),
    driver_overlap: drivers.some(({ hasOverlap }) => hasOverlap),
    no_stay: row.needsStay && stays.length === 0,
    stay_to_confirm: phase !== 'leaving' && stays.some(isUnconfirmed),
    outdated_reservation: [...reservations.own, ...reservations.shared].some(
      ({ isOutdated }) => isOutdated,
    ),
  };
  return {
    ...row,
    phase,
    nextStage: getNextProgress(row),
    // A departure's room count is for all of its parties.
    stays: stays.map((stay) => ({
      ...stay,
      roomCount: stay.bookingId ? stay.roomCount : row.roomCount,
    })),
    drivers: drivers.map((driver) => ({
      ...driver,
      isShared: driver.departureId !== null,
    })),
    flags:
      row.status === 'completed'
        ? []
        : daySheetFlagSchema.options.filter((flag) => isRaisedByFlag[flag]),
  };
}
