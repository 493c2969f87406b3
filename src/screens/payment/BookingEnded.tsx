import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import type { ScreenProps } from '../../routes/screenProps';
import type { Booking } from '../../services/api/generatedApi';
import type { IconName } from '../../components/content/Icon';
import { t } from '../../i18n/i18n';

function describeEnding(status: Booking['status']): {
  icon: IconName;
  title: string;
  message: string;
} {
  if (status === 'expired') {
    return {
      icon: 'time-outline',
      title: t('payment.expiredTitle'),
      message: t('payment.expiredMessage'),
    };
  }
  return {
    icon: 'close',
    title: t('payment.cancelledTitle'),
    message: t('payment.cancelledMessage'),
  };
}

interface BookingEndedProps {
  booking: Booking;
  navigation: Pick<ScreenProps<'Checkout'>['navigation'], 'replace' | 'popTo'>;
}

/** Replaces a payment screen whose booking has expired or been cancelled. */
export function BookingEnded({
  booking: { id: bookingId, status, packageId, departureId, travellers },
  navigation,
}: BookingEndedProps): ReactNode {
  return (
    <EmptyState
      tone="warning"
      {...describeEnding(status)}
      action={{
        label: t('payment.bookAgain'),
        needsNetwork: true,
        onPress: () =>
          navigation.replace('BookingForm', {
            packageId,
            departureId,
            travellers,
          }),
      }}
    >
      <Button
        label={t('payment.viewBooking')}
        variant="tonal"
        onPress={() => navigation.popTo('Tracker', { bookingId })}
      />
    </EmptyState>
  );
}
