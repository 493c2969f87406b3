import type {
  VoucherDetails,
  VoucherInput,
} from '../../../services/api/generatedApi';
import { formatPhone } from '../../../utils/phoneNumbers';
import { isBlank, trimText } from '../../../utils/text';

/** The typed text, keyed by the request's field names, so that `fieldErrors` map to the fields. */
export interface VoucherValues {
  pickup: Record<'time' | 'location', string>;
  driver: Record<'name' | 'phone', string>;
  vehicle: string;
  stays: Record<'name' | 'address' | 'phone', string>[];
  note: string;
}

export function isSectionEmpty(section: Record<string, string>): boolean {
  return Object.values(section).every(isBlank);
}

export function toVoucherValues({
  pickup,
  driver,
  vehicle,
  stays,
  note,
}: VoucherDetails): VoucherValues {
  return {
    pickup: pickup ?? { time: '', location: '' },
    driver: {
      name: driver?.name ?? '',
      phone: formatPhone(driver?.phone ?? ''),
    },
    vehicle: vehicle ?? '',
    stays: stays.map((stay) => ({
      ...stay,
      phone: formatPhone(stay.phone ?? ''),
    })),
    note: note?.text ?? '',
  };
}

export function toVoucherInput(values: VoucherValues): VoucherInput {
  const { pickup, driver, stays } = values;
  return {
    ...values,
    pickup: isSectionEmpty(pickup) ? null : pickup,
    driver: isSectionEmpty(driver) ? null : driver,
    stays: stays.map((stay) => ({
      ...stay,
      phone: trimText(stay.phone) || null,
    })),
  };
}
