import type { ReactNode } from 'react';
import { HoldCountdown } from '../../components/booking/HoldCountdown';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Column } from '../../components/layout/Flex';
import type { Booking, PaymentPurpose } from '../../services/api/generatedApi';
import { t } from '../../i18n/i18n';

interface PaymentFailureProps {
  title: string;
  message: string;
  booking: Booking | undefined;
  purpose?: PaymentPurpose;
  onRetry: (() => void) | undefined;
  onChangeMethod: () => void;
  onOpenTracker: () => void;
}

/** False once the booking has ended, or an earlier attempt has paid the same amount. */
function isStillDue(
  booking: Booking | undefined,
  purpose: PaymentPurpose | undefined,
): boolean {
  if (!booking) return true;
  return purpose === 'advance'
    ? booking.status === 'pending_payment'
    : booking.duePaise > 0;
}

export function PaymentFailure({
  title,
  message,
  booking,
  purpose,
  onRetry,
  onChangeMethod,
  onOpenTracker,
}: PaymentFailureProps): ReactNode {
  return (
    <EmptyState
      icon="card-outline"
      tone="error"
      title={title}
      message={message}
    >
      {isStillDue(booking, purpose) ? (
        <>
          <Column align="center">
            <HoldCountdown booking={booking} />
          </Column>
          {onRetry && (
            <Button
              label={t('payment.tryAgain')}
              needsNetwork
              onPress={onRetry}
            />
          )}
          <Button
            label={t('payment.payAnotherWay')}
            variant="tonal"
            needsNetwork
            onPress={onChangeMethod}
          />
        </>
      ) : (
        <Button label={t('payment.viewBooking')} onPress={onOpenTracker} />
      )}
    </EmptyState>
  );
}
