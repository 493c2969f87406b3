import {
  buildTravellerValues,
  toTravellerRequest,
  type TravellerValues,
} from '../../../components/booking/TravellerFields';
import type {
  ScheduledDeparture,
  StaffBookingRequest,
} from '../../../services/api/generatedApi';
import { addCalendarDays, type CalendarDate } from '../../../utils/dates';
import { parseRupees } from '../../../utils/money';
import { toIndiaInstant } from '../../../utils/toIndiaInstant';

const DEFAULT_HOLD_TIME = '18:00';

export interface StaffBookingValues extends TravellerValues {
  /** Blank for the catalogue's price. */
  agreedTotal: string;
  holdDate: CalendarDate;
  /** `HH:mm` in India time. */
  holdTime: string;
}

export function buildStaffBookingValues(
  today: CalendarDate,
): StaffBookingValues {
  return {
    ...buildTravellerValues(),
    agreedTotal: '',
    holdDate: addCalendarDays(today, 1),
    holdTime: DEFAULT_HOLD_TIME,
  };
}

export function toStaffBookingRequest(
  values: StaffBookingValues,
  travellers: number,
  departure: ScheduledDeparture,
): StaffBookingRequest {
  return {
    ...toTravellerRequest(values, travellers, departure),
    departureId: departure.id,
    agreedTotalPaise: parseRupees(values.agreedTotal),
    holdExpiresAt: toIndiaInstant(values.holdDate, values.holdTime),
  };
}
