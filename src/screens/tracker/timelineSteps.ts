import {
  describeDueDate,
  getStatusLabel,
  isClosed,
} from '../../components/booking/bookingStatus';
import { isReceived } from '../../components/booking/paymentLabels';
import type { TimelineStep } from '../../components/content/Timeline';
import type { Booking, BookingStatus } from '../../services/api/generatedApi';
import {
  formatDate,
  formatInstant,
  type CalendarDate,
} from '../../utils/dates';
import { isDueOnArrival } from '../../../server/src/shared/paymentTerms';
import { t } from '../../i18n/i18n';

const STATUS_ORDER: BookingStatus[] = [
  'pending_payment',
  'advance_paid',
  'fully_paid',
  'confirmed',
  'on_trip',
  'completed',
];

function findStatusTime(
  { stageHistory }: Booking,
  status: BookingStatus,
): string | undefined {
  return stageHistory.findLast((entry) => entry.status === status)?.at;
}

/** Undefined for a status that the booking has not reached. */
function findReachedTime(
  booking: Booking,
  status: BookingStatus,
): string | undefined {
  // Staff can confirm a booking before its balance is paid, so `duePaise` decides this step.
  if (status === 'fully_paid') {
    if (booking.duePaise > 0) return undefined;
    const lastPayment = booking.payments.findLast(isReceived);
    return (
      findStatusTime(booking, status) ??
      lastPayment?.succeededAt ??
      lastPayment?.createdAt
    );
  }
  if (STATUS_ORDER.indexOf(status) > STATUS_ORDER.indexOf(booking.status))
    return undefined;
  // One payment of the whole total skips advance_paid.
  return (
    findStatusTime(booking, status) ?? findStatusTime(booking, 'fully_paid')
  );
}

function describeFutureStatus(
  booking: Booking,
  status: BookingStatus,
  today: CalendarDate,
): string | undefined {
  if (status === 'advance_paid') return t('tracker.dueNow');
  if (status === 'fully_paid') {
    return isDueOnArrival(booking) && today < booking.startDate
      ? t('bookingMoney.dueOnArrival')
      : describeDueDate(booking.balanceDueDate, today);
  }
  if (status === 'on_trip') return formatDate(booking.startDate, 'd MMM');
  if (status === 'completed') return formatDate(booking.endDate, 'd MMM');
  return undefined;
}

export function listTimelineSteps(
  booking: Booking,
  today: CalendarDate,
): TimelineStep[] {
  if (isClosed(booking)) {
    return booking.stageHistory.map((entry) => ({
      label: getStatusLabel(entry.status),
      state: isClosed(entry) ? 'failed' : 'done',
      detail: formatInstant(entry.at),
    }));
  }

  const nextStage = STATUS_ORDER.find(
    (status) => !findReachedTime(booking, status),
  );
  return STATUS_ORDER.map((status) => {
    const label = getStatusLabel(status);
    const reachedAt = findReachedTime(booking, status);
    if (reachedAt)
      return { label, state: 'done', detail: formatInstant(reachedAt) };
    return {
      label,
      state: status === nextStage ? 'next' : 'later',
      detail: describeFutureStatus(booking, status, today),
    };
  });
}
