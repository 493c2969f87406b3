import type { ReactNode } from 'react';
import { ListRow } from '../../../components/controls/ListRow';
import { RowGroup } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import type { Booking } from '../../../services/api/generatedApi';
import { formatPhone } from '../../../utils/phoneNumbers';
import { joinDetails } from '../../../utils/text';

interface PartySectionProps {
  booking: Booking;
  onCorrect: () => void;
}

export function PartySection({
  booking,
  onCorrect,
}: PartySectionProps): ReactNode {
  return (
    <Section
      title="Travellers"
      action={{ label: 'Correct', onPress: onCorrect }}
    >
      <RowGroup>
        {booking.travellerNames.map((name, index) => {
          const age = booking.travellerAges?.[index];
          return (
            <ListRow
              key={index}
              icon="person-outline"
              title={name}
              subtitle={joinDetails(
                index === 0 && formatPhone(booking.leadPhone),
                age !== undefined && `Age ${age}`,
              )}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
