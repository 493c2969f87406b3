import type { Booking, StaffStatus } from '../../services/api/generatedApi';
import {
  addCalendarDays,
  formatDate,
  type CalendarDate,
} from '../../utils/dates';
import { formatCount, joinDetails } from '../../utils/text';
import { countAdults, type Party } from '../party/party';

export const STATUS_ACTION_LABELS: Record<StaffStatus, string> = {
  confirmed: 'Confirm booking',
  on_trip: 'Start trip',
  completed: 'Complete trip',
};

export function getLeadName({
  travellerNames,
}: Pick<Booking, 'travellerNames'>): string {
  return travellerNames[0] ?? '';
}

/** `Rohan Iyer + 3`, or the name alone for one traveller. */
export function describeParty(
  booking: Pick<Booking, 'travellerNames' | 'travellers'>,
): string {
  const leadName = getLeadName(booking);
  return booking.travellers > 1
    ? `${leadName} + ${booking.travellers - 1}`
    : leadName;
}

export function describeStartDate(
  startDate: CalendarDate,
  today: CalendarDate,
  pattern?: string,
): string {
  if (startDate === today) return 'Today';
  if (startDate === addCalendarDays(today, 1)) return 'Tomorrow';
  return formatDate(startDate, pattern);
}

/** `2 adults · 1 child`. */
export function describePartySize(party: Party): string {
  const childCount = party.children?.length ?? 0;
  return joinDetails(
    formatCount(countAdults(party), 'adult'),
    childCount > 0 && formatCount(childCount, 'child', 'children'),
  );
}
