import type { StaffCatalogueParams } from '../../../routes/staffCatalogue';
import type { DealInput, FlashDeal } from '../../../services/api/generatedApi';
import {
  addCalendarDays,
  formatInstant,
  toIndiaDate,
  type CalendarDate,
} from '../../../utils/dates';
import { toIndiaInstant } from '../../../utils/toIndiaInstant';
import { parseInteger } from '../../../components/editor/integerField';

export const END_OF_DAY_TIME = '23:59';
const DEFAULT_START_TIME = '09:00';
const TIME_PATTERN = 'HH:mm';

/** Dates and times are in India time, wherever the phone is. */
export interface DealValues {
  packageId: string | null;
  discountPct: string;
  startsNow: boolean;
  startDate: CalendarDate;
  startTime: string;
  endDate: CalendarDate;
  endTime: string;
}

export function buildNewDealValues(
  { packageId, discountPct }: StaffCatalogueParams['DealEditor'],
  today: CalendarDate,
): DealValues {
  return {
    packageId: packageId ?? null,
    discountPct: String(discountPct ?? ''),
    startsNow: true,
    startDate: addCalendarDays(today, 1),
    startTime: DEFAULT_START_TIME,
    endDate: addCalendarDays(today, 2),
    endTime: END_OF_DAY_TIME,
  };
}

export function buildStoredDealValues({
  packageId,
  discountPct,
  startsAt,
  endsAt,
}: FlashDeal): DealValues {
  return {
    packageId,
    discountPct: String(discountPct),
    startsNow: false,
    startDate: toIndiaDate(startsAt),
    startTime: formatInstant(startsAt, TIME_PATTERN),
    endDate: toIndiaDate(endsAt),
    endTime: formatInstant(endsAt, TIME_PATTERN),
  };
}

/**
 * An unchanged field keeps `storedInstant`. The fields have no seconds, and dropping
 * them would overlap a deal that ended earlier in the same minute.
 */
function toInstant(
  date: CalendarDate,
  time: string,
  storedInstant?: string,
): string {
  if (
    storedInstant &&
    toIndiaDate(storedInstant) === date &&
    formatInstant(storedInstant, TIME_PATTERN) === time
  )
    return storedInstant;
  return toIndiaInstant(date, time);
}

/** Expects values that have passed their fields' rules. */
export function toDealInput(
  values: DealValues,
  nowMs: number,
  stored?: FlashDeal,
): DealInput {
  return {
    packageId: values.packageId ?? '',
    discountPct: parseInteger(values.discountPct),
    startsAt: values.startsNow
      ? new Date(nowMs).toISOString()
      : toInstant(values.startDate, values.startTime, stored?.startsAt),
    endsAt: toInstant(values.endDate, values.endTime, stored?.endsAt),
  };
}
