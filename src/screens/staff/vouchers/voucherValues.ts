import type {
  VoucherDetails,
  VoucherInput,
} from '../../../services/api/generatedApi';
import { isBlank } from '../../../utils/text';

/** The typed text, keyed by the request's field names, so that `fieldErrors` map to the fields. */
export interface VoucherValues {
  pickup: Record<'time' | 'location', string>;
  note: string;
}

export function isSectionEmpty(section: Record<string, string>): boolean {
  return Object.values(section).every(isBlank);
}

export function toVoucherValues({
  pickup,
  note,
}: VoucherDetails): VoucherValues {
  return {
    pickup: pickup ?? { time: '', location: '' },
    note: note?.text ?? '',
  };
}

export function toVoucherInput({ pickup, note }: VoucherValues): VoucherInput {
  return { pickup: isSectionEmpty(pickup) ? null : pickup, note };
}
