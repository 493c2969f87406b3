import type { ReactNode } from 'react';
import type { PackageSummary } from '../../services/api/generatedApi';
import { formatRupees } from '../../utils/money';
import { formatCount, joinDetails } from '../../utils/text';
import { MediaCard } from '../content/MediaCard';
import { Text } from '../content/Text';
import { Row } from '../layout/Flex';
import { SeatsBadge } from './SeatsBadge';

export function PackageCard({
  travelPackage,
  onPress,
}: {
  travelPackage: PackageSummary;
  onPress: () => void;
}): ReactNode {
  return (
    <MediaCard
      picture={travelPackage.cover}
      title={travelPackage.title}
      subtitle={joinDetails(
        formatCount(travelPackage.days, 'day'),
        travelPackage.destinationNames.join(', '),
      )}
      onPress={onPress}
    >
      <Row wrap justify="space-between">
        <Text variant="subheading">
          {formatRupees(travelPackage.pricePerPersonPaise)}
        </Text>
        <SeatsBadge seatsLeft={travelPackage.seatsLeft} />
      </Row>
    </MediaCard>
  );
}
