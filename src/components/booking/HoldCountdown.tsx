import type { ReactNode } from 'react';
import type { Booking } from '../../services/api/generatedApi';
import { CountdownBadge } from '../content/CountdownBadge';

export function HoldCountdown({
  booking,
}: {
  booking: Booking | undefined;
}): ReactNode {
  if (booking?.status !== 'pending_payment' || !booking.holdExpiresAt)
    return null;
  return (
    <CountdownBadge
      endsAt={booking.holdExpiresAt}
      formatLabel={(timeLeft) => `Seats held for ${timeLeft}`}
    />
  );
}
