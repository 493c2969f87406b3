import { compact, isEqual, orderBy, uniqBy } from 'es-toolkit';
import type {
  VoucherContent,
  VoucherDetails,
  VoucherNote,
  VoucherOverride,
} from './schemas.ts';
import type { VoucherChanges, VoucherInput } from './staffSchemas.ts';
import type { FieldSummaries } from '../../http/editConflicts.ts';
import { formatTimeOfDay } from '../../utils/calendarDates.ts';
import { formatPhone } from '../../utils/formatPhone.ts';

export const EMPTY_VOUCHER_DETAILS: VoucherDetails = {
  pickup: null,
  driver: null,
  vehicle: null,
  stays: [],
  note: null,
};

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
    stays:
      overrideDetails.stays.length > 0
        ? overrideDetails.stays
        : departureDetails.stays,
    note,
    earlierNote,
  };
}

export function isVoucherEmpty(voucher: VoucherOverride): boolean {
  return [voucher.departureDetails, voucher.overrideDetails].every((details) =>
    isEqual(details, EMPTY_VOUCHER_DETAILS),
  );
}

export function applyVoucherChanges(
  before: VoucherDetails,
  { vehicle, note, ...sections }: Partial<VoucherInput>,
  now: Date,
): VoucherDetails {
  return {
    ...before,
    ...sections,
    vehicle: vehicle === undefined ? before.vehicle : vehicle || null,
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
