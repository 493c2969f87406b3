import type { ReactNode } from 'react';
import { useToday } from '../../hooks/device/useServerTime';
import type { Booking, StaffStatus } from '../../services/api/generatedApi';
import {
  countDaysBetween,
  formatDate,
  type CalendarDate,
} from '../../utils/dates';
import { ConfirmSheet } from '../feedback/ConfirmSheet';
import { Notice } from '../feedback/Notice';

type TripDates = Pick<Booking, 'startDate' | 'endDate'>;

/** The statuses that belong to a date of the trip. */
export type DatedStatus = Exclude<StaffStatus, 'confirmed'>;

const STATUS_RULES = {
  on_trip: {
    dateField: 'startDate',
    title: 'Start the trip early?',
    describeDate: (date: string) => `It doesn't start until ${date}`,
    consequence: 'A trip that has started can no longer be cancelled or moved.',
    confirmLabel: 'Yes, start now',
  },
  completed: {
    dateField: 'endDate',
    title: 'Complete the trip early?',
    describeDate: (date: string) => `It doesn't end until ${date}`,
    consequence:
      'Completing a trip removes its trip pass, and asks for a review.',
    confirmLabel: 'Yes, complete now',
  },
} as const;

export function isStatusEarly(
  status: StaffStatus,
  dates: TripDates,
  today: CalendarDate,
): status is DatedStatus {
  return (
    status !== 'confirmed' && today < dates[STATUS_RULES[status].dateField]
  );
}

interface EarlyStatusSheetProps {
  status: DatedStatus;
  dates: TripDates;
  /** Names the bookings that would change. */
  subject: string;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

export function EarlyStatusSheet({
  status,
  dates,
  subject,
  onConfirm,
  onClose,
}: EarlyStatusSheetProps): ReactNode {
  const today = useToday();
  const { dateField, title, describeDate, consequence, confirmLabel } =
    STATUS_RULES[status];
  const date = dates[dateField];
  const dayCount = countDaysBetween(today, date);
  const dateText =
    dayCount === 1 ? 'tomorrow' : `${formatDate(date)}, in ${dayCount} days`;

  return (
    <ConfirmSheet
      title={title}
      message={subject}
      confirmLabel={confirmLabel}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <Notice
        tone="warning"
        icon="calendar-outline"
        title={describeDate(dateText)}
        message={consequence}
      />
    </ConfirmSheet>
  );
}
