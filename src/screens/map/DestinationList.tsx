import type { ReactNode } from 'react';
import { MediaCard } from '../../components/content/MediaCard';
import { Text } from '../../components/content/Text';
import { Column } from '../../components/layout/Flex';
import type { Destination } from '../../services/api/generatedApi';
import { formatAltitude } from '../../utils/altitude';
import { formatDestinationText } from '../../utils/destinations';
import { joinDetails } from '../../utils/text';

export function describeDestination({
  altitudeMetres,
  bestSeason,
}: Destination): string {
  return joinDetails(
    formatAltitude(altitudeMetres),
    formatDestinationText(bestSeason),
  );
}

interface DestinationListProps {
  destinations: Destination[];
  onSelect: (destinationId: string) => void;
}

export function DestinationList({
  destinations,
  onSelect,
}: DestinationListProps): ReactNode {
  return (
    <Column gap={12}>
      {destinations.map((destination) => (
        <MediaCard
          key={destination.id}
          picture={destination.picture ?? destination.artwork}
          title={formatDestinationText(destination.name)}
          subtitle={describeDestination(destination)}
          onPress={() => onSelect(destination.id)}
        >
          <Text variant="captionStrong" color="primary" numberOfLines={2}>
            {joinDetails(...destination.highlights.map(formatDestinationText))}
          </Text>
        </MediaCard>
      ))}
    </Column>
  );
}
