import { useEffect, useState, type ReactNode } from 'react';
import { HoldCountdown } from '../../components/booking/HoldCountdown';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Spinner } from '../../components/feedback/Spinner';
import { Column } from '../../components/layout/Flex';
import type { Booking } from '../../services/api/generatedApi';

const STILL_CHECKING_DELAY_MS = 8_000;

interface PaymentWaitProps {
  booking: Booking | undefined;
  /** Undefined until the payment page exists. */
  onReopen: (() => void) | undefined;
}

export function PaymentWait({
  booking,
  onReopen,
}: PaymentWaitProps): ReactNode {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsSlow(true), STILL_CHECKING_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <EmptyState
      icon="shield-checkmark-outline"
      tone="success"
      title={isSlow ? 'Still checking' : 'Waiting for your payment'}
      message={
        isSlow
          ? "Banks can take a few minutes. If you have paid, don't pay again: your booking updates by itself."
          : 'Finish on the secure payment page, then come back here.'
      }
    >
      <Column gap={16} align="center">
        <Spinner label="Checking the payment" size="large" />
        <HoldCountdown booking={booking} />
      </Column>
      {onReopen && (
        <Button
          label="Open the payment page"
          variant="tonal"
          needsNetwork
          onPress={onReopen}
        />
      )}
    </EmptyState>
  );
}
