import { fillTravellerNames } from '../../../../server/src/shared/travellerNames';
import type { AgeLimits } from '../../../components/booking/ageLimits';
import {
  buildTravellerValues,
  toTravellerRequest,
  type TravellerValues,
} from '../../../components/booking/TravellerFields';
import {
  toDateRequest,
  type TripDate,
} from '../../../components/booking/tripDate';
import { toPartyRequest, type Party } from '../../../components/party/party';
import type {
  GetStaffQuoteApiArg,
  StaffBookingRequest,
} from '../../../services/api/generatedApi';
import { addCalendarDays, type CalendarDate } from '../../../utils/dates';
import { parseRupees } from '../../../utils/money';
import { toIndiaInstant } from '../../../utils/toIndiaInstant';

const DEFAULT_HOLD_TIME = '18:00';

export interface AgreedValues {
  /** Blank for the catalogue's price. */
  agreedTotal: string;
  /** Blank for the standard advance. */
  advance: string;
  balanceDue: 'standard' | 'on_arrival' | 'on_date';
  /** Applies when `balanceDue` is `on_date`. */
  balanceDueDate: CalendarDate;
}

export interface StaffBookingValues extends TravellerValues, AgreedValues {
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
    advance: '',
    balanceDue: 'standard',
    balanceDueDate: '',
    holdDate: addCalendarDays(today, 1),
    holdTime: DEFAULT_HOLD_TIME,
  };
}

function getDueDate(
  { balanceDue, balanceDueDate }: AgreedValues,
  { startDate }: TripDate,
): CalendarDate | undefined {
  if (balanceDue === 'on_arrival') return startDate;
  return balanceDue === 'on_date' && balanceDueDate
    ? balanceDueDate
    : undefined;
}

export function toStaffQuoteRequest(
  values: AgreedValues,
  tripDate: TripDate,
  party: Party,
): GetStaffQuoteApiArg {
  return {
    ...toDateRequest(tripDate),
    ...toPartyRequest(party),
    agreedTotalPaise: parseRupees(values.agreedTotal),
    advancePaise: parseRupees(values.advance),
    balanceDueDate: getDueDate(values, tripDate),
  };
}

export function toStaffBookingRequest(
  values: StaffBookingValues,
  tripDate: TripDate,
  party: Party,
  ageLimits: AgeLimits,
): StaffBookingRequest {
  const { travellerNames, travellerAges, leadPhone } = toTravellerRequest(
    values,
    party,
    ageLimits,
  );
  return {
    ...toStaffQuoteRequest(values, tripDate, party),
    travellerNames: fillTravellerNames(travellerNames, party.travellers),
    travellerAges: travellerAges?.map((age) =>
      Number.isNaN(age) ? null : age,
    ),
    leadPhone,
    holdExpiresAt: toIndiaInstant(values.holdDate, values.holdTime),
  };
}
