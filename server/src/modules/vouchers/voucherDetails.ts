import type { VoucherDetails, VoucherOverride } from './schemas.ts';
import type { VoucherInput } from './staffSchemas.ts';

export const EMPTY_VOUCHER_DETAILS: VoucherDetails = {
  pickup: null,
  driver: null,
  vehicle: null,
  stays: [],
  note: null,
};

export function mergeVoucherDetails({
  departureDetails,
  overrideDetails,
}: VoucherOverride): VoucherDetails {
  return {
    pickup: overrideDetails.pickup ?? departureDetails.pickup,
    driver: overrideDetails.driver ?? departureDetails.driver,
    vehicle: overrideDetails.vehicle ?? departureDetails.vehicle,
    stays:
      overrideDetails.stays.length > 0
        ? overrideDetails.stays
        : departureDetails.stays,
    note: overrideDetails.note ?? departureDetails.note,
  };
}

export function buildVoucherDetails(
  input: VoucherInput,
  previousDetails: VoucherDetails,
  now: Date,
): VoucherDetails {
  return {
    ...input,
    vehicle: input.vehicle || null,
    note: buildNote(input.note, previousDetails.note, now),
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
