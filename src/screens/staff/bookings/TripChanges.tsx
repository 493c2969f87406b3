import type { ReactNode } from 'react';
import { isBeforeTrip } from '../../../components/booking/bookingStatus';
import { ListRow } from '../../../components/controls/ListRow';
import { RowGroup } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import type { Booking } from '../../../services/api/generatedApi';

interface TripChangesProps {
  booking: Booking;
  onReschedule: () => void;
  onCancel: () => void;
}

export function TripChanges({
  booking,
  onReschedule,
  onCancel,
}: TripChangesProps): ReactNode {
  const isOnline = useIsOnline();
  if (!isBeforeTrip(booking)) return null;

  return (
    <Section title="Change the trip">
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title="Move to another date"
          subtitle="The price stays the same"
          disabled={!isOnline}
          onPress={onReschedule}
        />
        <ListRow
          icon="close-circle-outline"
          title="Cancel booking"
          titleColor="error"
          disabled={!isOnline}
          onPress={onCancel}
        />
      </RowGroup>
    </Section>
  );
}
