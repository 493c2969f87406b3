import { useEffect, useState, type ReactNode } from 'react';
import { HoldCountdown } from '../../components/booking/HoldCountdown';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Spinner } from '../../components/feedback/Spinner';
import { Column } from '../../components/layout/Flex';
import type { Booking } from '../../services/api/generatedApi';
import { t } from '../../i18n/i18n';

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
      title={isSlow ? t('payment.slowTitle') : t('payment.waitingTitle')}
      message={isSlow ? t('payment.slowMessage') : t('payment.waitingMessage')}
    >
      <Column gap={16} align="center">
        <Spinner label={t('payment.checking')} size="large" />
        <HoldCountdown booking={booking} />
      </Column>
      {onReopen && (
        <Button
          label={t('payment.openPage')}
          variant="tonal"
          needsNetwork
          onPress={onReopen}
        />
      )}
    </EmptyState>
  );
}
