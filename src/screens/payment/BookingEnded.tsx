import { pick } from 'es-toolkit';
import type { ReactNode } from 'react';
import { MAX_TRAVELLERS } from '../../../server/src/shared/bookingRules';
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
  booking,
  navigation,
}: BookingEndedProps): ReactNode {
  const { id: bookingId, status, packageId, departureId, startDate } = booking;
  // Only staff can book a group again.
  const party =
    booking.travellers <= MAX_TRAVELLERS &&
    pick(booking, ['travellers', 'tierId', 'roomCount', 'children', 'addOns']);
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
            startDate,
            ...party,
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
