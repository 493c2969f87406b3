import type { ReactNode } from 'react';
import { isDueOnArrival } from '../../../server/src/shared/paymentTerms';
import { Notice } from '../../components/feedback/Notice';
import { useSecondsUntil, useToday } from '../../hooks/device/useServerTime';
import type { Booking } from '../../services/api/generatedApi';
import { countDaysBetween, formatCountdown } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { HOLD_MINUTES } from '../../../server/src/shared/bookingRules';
import { t } from '../../i18n/i18n';

const REMINDER_DAYS_BEFORE_DUE = 3;

function describeBalanceDue(dayCount: number): string {
  if (dayCount < 0) return t('tracker.balanceOverdue', { count: -dayCount });
  if (dayCount === 0) return t('tracker.balanceDueToday');
  return dayCount === 1
    ? t('tracker.balanceDueTomorrow')
    : t('tracker.balanceDueInDays', { dayCount });
}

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

  const dayCount = countDaysBetween(today, booking.balanceDueDate);
  const isDueSoon = dayCount <= REMINDER_DAYS_BEFORE_DUE;
  if (!booking.hasOpenBalance || booking.isAwaitingClosureChoice || !isDueSoon)
    return null;

  const amount = formatRupees(booking.duePaise);
  if (isDueOnArrival(booking) && dayCount > 0) {
    return (
      <Notice
        icon="wallet-outline"
        title={t('tracker.balanceDueOnArrival')}
        message={t('tracker.arrivalReminder', { amount })}
      />
    );
  }
  return (
    <Notice
      tone={dayCount < 0 ? 'error' : 'warning'}
      icon="alarm-outline"
      title={describeBalanceDue(dayCount)}
      message={t('tracker.balanceReminder', { amount })}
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
      title={t('bookingMoney.seatsHeldFor', {
        timeLeft: formatCountdown(secondsLeft),
      })}
      message={
        hasOpenAttempt
          ? t('tracker.holdAttemptMessage')
          : t('tracker.holdMessage')
      }
    />
  );
}

function IndefiniteHoldNotice(): ReactNode {
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      title={t('tracker.openHoldTitle')}
      message={t('tracker.openHoldMessage')}
    />
  );
}

function HoldEndedNotice(): ReactNode {
  return (
    <Notice
      icon="time-outline"
      title={t('tracker.holdEndedTitle')}
      message={t('tracker.holdEndedMessage', { minuteCount: HOLD_MINUTES })}
    />
  );
}
