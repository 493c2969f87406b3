import type { ReactNode } from 'react';
import type { Booking } from '../../services/api/generatedApi';
import { CountdownBadge } from '../content/CountdownBadge';
import { getOpenHoldEnd } from './bookingStatus';
import { t } from '../../i18n/i18n';

export function HoldCountdown({
  booking,
}: {
  booking: Booking | undefined;
}): ReactNode {
  const holdEnd = getOpenHoldEnd(booking);
  if (!holdEnd) return null;
  return (
    <CountdownBadge
      endsAt={holdEnd}
      formatLabel={(timeLeft) => t('bookingMoney.seatsHeldFor', { timeLeft })}
    />
  );
}
