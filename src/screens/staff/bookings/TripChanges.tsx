import type { ReactNode } from 'react';
import {
  isBeforeTrip,
  isClosed,
} from '../../../components/booking/bookingStatus';
import { ListRow } from '../../../components/controls/ListRow';
import { RowGroup } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import type { Booking } from '../../../services/api/generatedApi';

interface TripChangesProps {
  booking: Booking;
  onChange: () => void;
  onEndEarly: () => void;
  onReschedule: () => void;
  onCancel: () => void;
}

export function TripChanges({
  booking,
  onChange,
  onEndEarly,
  onReschedule,
  onCancel,
}: TripChangesProps): ReactNode {
  const isOnline = useIsOnline();
  if (isClosed(booking)) return null;

  return (
    <Section title="Change the trip">
      <RowGroup>
        <ListRow
          icon="create-outline"
          title="Change booking"
          subtitle="Travellers, stay, days, a charge or a credit"
          disabled={!isOnline}
          onPress={onChange}
        />
        {booking.status === 'on_trip' && (
          <ListRow
            icon="flag-outline"
            title="End the trip early"
            subtitle="Choose its last day"
            disabled={!isOnline}
            onPress={onEndEarly}
          />
        )}
        {isBeforeTrip(booking) && (
          <ListRow
            icon="calendar-outline"
            title="Move to another date"
            subtitle="The price stays the same"
            disabled={!isOnline}
            onPress={onReschedule}
          />
        )}
        {isBeforeTrip(booking) && (
          <ListRow
            icon="close-circle-outline"
            title="Cancel booking"
            titleColor="error"
            disabled={!isOnline}
            onPress={onCancel}
          />
        )}
      </RowGroup>
    </Section>
  );
}
