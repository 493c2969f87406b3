import type { ReactNode } from 'react';
import type { Booking } from '../../services/api/generatedApi';
import { CountdownBadge } from '../content/CountdownBadge';
import { getOpenHoldEnd } from './bookingStatus';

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
      formatLabel={(timeLeft) => `Seats held for ${timeLeft}`}
    />
  );
}
