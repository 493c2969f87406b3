import { compact, isEqual, orderBy, pick, sortBy, uniqBy } from 'es-toolkit';
import type {
  VoucherContent,
  VoucherDetails,
  VoucherNote,
  VoucherOverride,
  VoucherStay,
} from './schemas.ts';
import type { VoucherChanges, VoucherInput } from './staffSchemas.ts';
import type { FieldSummaries } from '../../http/editConflicts.ts';
import {
  formatTimeOfDay,
  type CalendarDate,
} from '../../utils/calendarDates.ts';
import { formatPhone } from '../../utils/formatPhone.ts';

const EMPTY_VOUCHER_DETAILS: VoucherDetails = {
  pickup: null,
  driver: null,
  vehicle: null,
  stays: [],
  note: null,
};

/** The sections that staff type. The others come from reservations. */
export type TypedDetails = Pick<VoucherDetails, 'pickup' | 'note'>;

export interface ReservedTransport extends Pick<
  VoucherDetails,
  'driver' | 'vehicle'
> {
  id: string;
  hotel: null;
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export interface ReservedStay {
  id: string;
  hotel: Pick<VoucherStay, 'name' | 'address' | 'phone'>;
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
}

export interface StoredDetails extends TypedDetails {
  /** The confirmed ones, by date. */
  reservations: (ReservedTransport | ReservedStay)[];
}

export function buildVoucherDetails({
  pickup,
  note,
  reservations,
}: StoredDetails): VoucherDetails {
  const [transport, ...otherTransport] = reservations
    .filter((reservation) => reservation.hotel === null)
    .map((row) => pick(row, ['driver', 'vehicle', 'startDate', 'endDate']));
  const stays = reservations
    .filter((reservation) => reservation.hotel !== null)
    .map(({ hotel, startDate, endDate }) =>
      startDate && endDate ? { ...hotel, startDate, endDate } : hotel,
    );
  return {
    pickup,
    driver: transport?.driver ?? null,
    vehicle: transport?.vehicle ?? null,
    ...(otherTransport.length > 0 && { otherTransport }),
    stays,
    note,
  };
}

/** True when `own` overlaps `other`. A stay without dates overlaps every stay. */
function coversStay(own: VoucherStay, other: VoucherStay): boolean {
  if (!own.startDate || !own.endDate || !other.startDate || !other.endDate)
    return true;
  return own.startDate <= other.startDate && own.endDate >= other.endDate;
}

function mergeStays(
  ownStays: VoucherStay[],
  departureStays: VoucherStay[],
): VoucherStay[] {
  const remainingStays = departureStays.filter(
    (stay) => !ownStays.some((own) => coversStay(own, stay)),
  );
  if (remainingStays.length === 0) return ownStays;
  if (ownStays.length === 0) return remainingStays;
  return sortBy([...ownStays, ...remainingStays], ['startDate']);
}

type MergedDetails = VoucherDetails & Pick<VoucherContent, 'earlierNote'>;

/** Newest first, and each text once. */
function listNotes(detailsList: VoucherDetails[]): VoucherNote[] {
  const notes = compact(detailsList.map(({ note }) => note));
  return uniqBy(orderBy(notes, ['updatedAt'], ['desc']), ({ text }) => text);
}

export function mergeVoucherDetails({
  departureDetails,
  overrideDetails,
}: VoucherOverride): MergedDetails {
  const [note = null, earlierNote] = listNotes([
    overrideDetails,
    departureDetails,
  ]);
  return {
    pickup: overrideDetails.pickup ?? departureDetails.pickup,
    driver: overrideDetails.driver ?? departureDetails.driver,
    vehicle: overrideDetails.vehicle ?? departureDetails.vehicle,
    otherTransport: overrideDetails.driver
      ? overrideDetails.otherTransport
      : departureDetails.otherTransport,
    stays: mergeStays(overrideDetails.stays, departureDetails.stays),
    note,
    earlierNote,
  };
}

export function isVoucherEmpty(voucher: VoucherOverride): boolean {
  return [voucher.departureDetails, voucher.overrideDetails].every((details) =>
    isEqual(details, EMPTY_VOUCHER_DETAILS),
  );
}

export function applyTypedChanges(
  before: TypedDetails,
  { pickup = before.pickup, note }: Partial<VoucherInput>,
  now: Date,
): TypedDetails {
  return {
    pickup,
    note: note === undefined ? before.note : buildNote(note, before.note, now),
  };
}

export function summarizeVoucher({
  pickup,
  driver,
  vehicle,
  stays,
  note,
}: VoucherDetails): FieldSummaries<VoucherChanges> {
  return {
    pickup: [
      'Pickup',
      pickup && `${formatTimeOfDay(pickup.time)}, ${pickup.location}`,
    ],
    driver: [
      'Driver',
      driver && `${driver.name}, ${formatPhone(driver.phone)}`,
    ],
    vehicle: ['Vehicle', vehicle],
    stays: ['Stays', stays.map(({ name }) => name).join(', ')],
    note: ['Message to travellers', note && note.text],
  };
}

function buildNote(
  text: string,
  previousNote: VoucherDetails['note'],
  now: Date,
): VoucherDetails['note'] {
  if (text === '') return null;
  if (text === previousNote?.text) return previousNote;
  return { text, updatedAt: now.toISOString() };
}
