import {
  describeDueDate,
  isClosed,
  STATUS_LABELS,
} from '../../components/booking/bookingStatus';
import { isReceived } from '../../components/booking/paymentLabels';
import type { TimelineStep } from '../../components/content/Timeline';
import type { Booking, BookingStatus } from '../../services/api/generatedApi';
import {
  formatDate,
  formatInstant,
  type CalendarDate,
} from '../../utils/dates';

const STAGE_ORDER: BookingStatus[] = [
  'pending_payment',
  'advance_paid',
  'fully_paid',
  'confirmed',
  'on_trip',
  'completed',
];

function findStageTime(
  { stageHistory }: Booking,
  stage: BookingStatus,
): string | undefined {
  return stageHistory.findLast(({ status }) => status === stage)?.at;
}

/** Undefined for a stage that the booking has not reached. */
function findReachedTime(
  booking: Booking,
  stage: BookingStatus,
): string | undefined {
  // Staff can confirm a booking before its balance is paid, so the money decides.
  if (stage === 'fully_paid') {
    if (booking.duePaise > 0) return undefined;
    const lastPayment = booking.payments.findLast(isReceived);
    return (
      findStageTime(booking, stage) ??
      lastPayment?.succeededAt ??
      lastPayment?.createdAt
    );
  }
  if (STAGE_ORDER.indexOf(stage) > STAGE_ORDER.indexOf(booking.status))
    return undefined;
  // One payment of the whole total skips advance_paid.
  return findStageTime(booking, stage) ?? findStageTime(booking, 'fully_paid');
}

function describeFutureStage(
  booking: Booking,
  stage: BookingStatus,
  today: CalendarDate,
): string | undefined {
  if (stage === 'advance_paid') return 'Due now';
  if (stage === 'fully_paid')
    return describeDueDate(booking.balanceDueDate, today);
  if (stage === 'on_trip') return formatDate(booking.startDate, 'd MMM');
  if (stage === 'completed') return formatDate(booking.endDate, 'd MMM');
  return undefined;
}

export function listTimelineSteps(
  booking: Booking,
  today: CalendarDate,
): TimelineStep[] {
  if (isClosed(booking)) {
    return booking.stageHistory.map((entry) => ({
      label: STATUS_LABELS[entry.status],
      state: isClosed(entry) ? 'failed' : 'done',
      detail: formatInstant(entry.at),
    }));
  }

  const nextStage = STAGE_ORDER.find(
    (stage) => !findReachedTime(booking, stage),
  );
  return STAGE_ORDER.map((stage) => {
    const label = STATUS_LABELS[stage];
    const reachedAt = findReachedTime(booking, stage);
    if (reachedAt)
      return { label, state: 'done', detail: formatInstant(reachedAt) };
    return {
      label,
      state: stage === nextStage ? 'next' : 'later',
      detail: describeFutureStage(booking, stage, today),
    };
  });
}
