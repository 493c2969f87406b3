import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import type { ScreenProps } from '../../routes/screenProps';
import type { Booking } from '../../services/api/generatedApi';

const EXPIRED_TEXT = {
  icon: 'time-outline',
  title: 'The seats were released',
  message:
    "The advance didn't reach us in time. If money left your account, it will restore this booking or come back to you.",
} as const;

const CANCELLED_TEXT = {
  icon: 'close',
  title: 'This booking was cancelled',
  message:
    'There is nothing to pay. If money has just left your account, it will come back to you.',
} as const;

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
      {...(status === 'expired' ? EXPIRED_TEXT : CANCELLED_TEXT)}
      action={{
        label: 'Book again',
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
        label="View booking"
        variant="tonal"
        onPress={() => navigation.popTo('Tracker', { bookingId })}
      />
    </EmptyState>
  );
}
