import type { ReactNode } from 'react';
import { ListRow } from '../../../components/controls/ListRow';
import { RowGroup } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import type { Booking } from '../../../services/api/generatedApi';
import { formatPhone } from '../../../utils/phoneNumbers';
import { formatCount, joinDetails } from '../../../utils/text';

/** With one of these lines, the number of rooms is part of the price. */
const ROOM_LINE_KINDS = ['extra_bed', 'single_supplement'];

interface PartySectionProps {
  booking: Booking;
  onCorrect: () => void;
}

export function PartySection({
  booking,
  onCorrect,
}: PartySectionProps): ReactNode {
  const { travellers, tierName, roomCount, stays } = booking;
  const adultCount = travellers - booking.children.length;
  const hasChosenStay =
    tierName !== null ||
    stays.length > 0 ||
    booking.lines.some(({ kind }) => ROOM_LINE_KINDS.includes(kind));
  return (
    <Section
      title="Travellers"
      action={{ label: 'Correct', onPress: onCorrect }}
    >
      <RowGroup>
        {booking.travellerNames.map((name, index) => {
          const child = booking.children[index - adultCount];
          const age = child?.age ?? booking.travellerAges?.[index];
          return (
            <ListRow
              key={index}
              icon="person-outline"
              title={name}
              subtitle={joinDetails(
                index === 0 && formatPhone(booking.leadPhone),
                age !== undefined && `Age ${age}`,
                child?.hasBed === false && 'No bed',
              )}
            />
          );
        })}
        {hasChosenStay && (
          <ListRow
            icon="bed-outline"
            title={joinDetails(tierName, formatCount(roomCount, 'room'))}
            subtitle={stays
              .map(
                ({ name, nightCount }) =>
                  `${name}, ${formatCount(nightCount, 'night')}`,
              )
              .join('\n')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
