import { parseInteger } from '../../../components/editor/integerField';
import type { PackageAvailability } from '../../../services/api/generatedApi';

const DEFAULT_NOTICE_DAYS = 2;
const DEFAULT_MAX_BOOKINGS_PER_DAY = 5;

export interface AvailabilityValues {
  isEnabled: boolean;
  startDate: string;
  endDate: string;
  noticeDays: string;
  maxBookingsPerDay: string;
}

export function buildAvailabilityValues(
  stored: PackageAvailability | null,
): AvailabilityValues {
  return {
    isEnabled: stored !== null,
    startDate: stored?.startDate ?? '',
    endDate: stored?.endDate ?? '',
    noticeDays: String(stored?.noticeDays ?? DEFAULT_NOTICE_DAYS),
    maxBookingsPerDay: String(
      stored?.maxBookingsPerDay ?? DEFAULT_MAX_BOOKINGS_PER_DAY,
    ),
  };
}

export function toAvailability(
  values: AvailabilityValues,
): PackageAvailability | null {
  if (!values.isEnabled) return null;
  return {
    startDate: values.startDate,
    endDate: values.endDate,
    noticeDays: parseInteger(values.noticeDays),
    maxBookingsPerDay: parseInteger(values.maxBookingsPerDay),
  };
}
