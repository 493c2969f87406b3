import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { isPast } from '../../../components/booking/bookingStatus';
import { ListRow } from '../../../components/controls/ListRow';
import { RowGroup } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { useQuery } from '../../../hooks/queries/useQuery';
import { api, type Booking } from '../../../services/api/generatedApi';

interface ChecklistSectionProps {
  booking: Booking;
  onOpen: () => void;
}

/** Renders nothing for a booking that has ended or has no checklist. */
export function ChecklistSection({
  booking,
  onOpen,
}: ChecklistSectionProps): ReactNode {
  const { data: checklist } = useQuery(
    api.endpoints.getChecklist,
    isPast(booking) ? skipToken : { id: booking.id },
  );
  if (isPast(booking) || !checklist || checklist.items.length === 0)
    return null;

  const missingItems = checklist.items.filter(
    ({ isCompleted }) => !isCompleted,
  );
  return (
    <Section title="Checklist">
      <RowGroup>
        <ListRow
          icon={
            missingItems.length > 0 ? 'bag-check-outline' : 'checkmark-done'
          }
          title={`${checklist.completedCount} of ${checklist.items.length} done`}
          subtitle={
            missingItems.length > 0
              ? `Still needed: ${missingItems.map(({ text }) => text).join(', ')}`
              : 'Everyone is ready to go'
          }
          onPress={onOpen}
        />
      </RowGroup>
    </Section>
  );
}
