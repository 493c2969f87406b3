import type { ReactNode } from 'react';
import { describeDueDate } from '../../components/booking/bookingStatus';
import { Notice } from '../../components/feedback/Notice';
import { useSecondsUntil, useToday } from '../../hooks/device/useServerTime';
import type { Booking } from '../../services/api/generatedApi';
import { countDaysBetween, formatCountdown } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { HOLD_MINUTES } from '../../../server/src/shared/bookingRules';

const REMINDER_DAYS_BEFORE_DUE = 3;

/** The hold's countdown, or the balance reminder that needs no push permission. */
export function StatusNotice({ booking }: { booking: Booking }): ReactNode {
  const today = useToday();
  if (booking.status === 'pending_payment')
    return booking.holdExpiresAt ? (
      <HoldNotice booking={booking} endsAt={booking.holdExpiresAt} />
    ) : (
      <IndefiniteHoldNotice />
    );
  if (booking.status === 'expired') return <HoldEndedNotice />;

  const isDueSoon =
    countDaysBetween(today, booking.balanceDueDate) <= REMINDER_DAYS_BEFORE_DUE;
  if (!booking.hasOpenBalance || booking.isAwaitingClosureChoice || !isDueSoon)
    return null;
  return (
    <Notice
      tone={booking.balanceDueDate < today ? 'error' : 'warning'}
      icon="alarm-outline"
      title={`Balance ${describeDueDate(booking.balanceDueDate, today).toLowerCase()}`}
      message={`Please pay the remaining ${formatRupees(booking.duePaise)}, or chat with us if you need more time.`}
    />
  );
}

function HoldNotice({
  booking,
  endsAt,
}: {
  booking: Booking;
  endsAt: string;
}): ReactNode {
  const secondsLeft = useSecondsUntil(endsAt);
  if (secondsLeft === 0) return <HoldEndedNotice />;

  const hasOpenAttempt = booking.payments.some(
    ({ status }) => status === 'created',
  );
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      title={`Seats held for ${formatCountdown(secondsLeft)}`}
      message={
        hasOpenAttempt
          ? 'If you have just paid, this page updates as soon as your bank confirms. If not, pay the advance to keep them.'
          : 'Pay the advance before the timer ends to keep them.'
      }
    />
  );
}

function IndefiniteHoldNotice(): ReactNode {
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      title="Your seats are held"
      message="Pay the advance to secure the trip, or chat with us if you have already paid."
    />
  );
}

function HoldEndedNotice(): ReactNode {
  return (
    <Notice
      icon="time-outline"
      title="The seats were released"
      message={`The advance wasn't paid within ${HOLD_MINUTES} minutes. You can book again.`}
    />
  );
}
