import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AverageRating } from '../../components/catalogue/AverageRating';
import { getCategoryLabel } from '../../components/catalogue/categories';
import { DealBadge } from '../../components/catalogue/DealBadge';
import { Badge } from '../../components/content/Badge';
import { Text } from '../../components/content/Text';
import { Touchable } from '../../components/controls/Touchable';
import { Column, Row } from '../../components/layout/Flex';
import { useActiveDeal } from '../../hooks/catalogue/useActiveDeal';
import type { TravelPackage } from '../../services/api/generatedApi';
import { sizes } from '../../theme/metrics';
import { formatCount, joinDetails } from '../../utils/text';
import { IconLine } from './IconLine';

interface PackageOverviewProps {
  travelPackage: TravelPackage;
  onOpenReviews?: () => void;
}

export function PackageOverview({
  travelPackage,
  onOpenReviews,
}: PackageOverviewProps): ReactNode {
  const { title, category, ratingAvg, ratingCount, destinationNames } =
    travelPackage;
  const deal = useActiveDeal(travelPackage.deal);
  return (
    <Column gap={8}>
      <Row wrap justify="space-between">
        <Badge label={getCategoryLabel(category)} />
        {ratingCount > 0 && (
          <Touchable
            disabled={!onOpenReviews}
            onPress={() => onOpenReviews?.()}
            style={styles.rating}
          >
            <AverageRating value={ratingAvg} />
            <Text color="textSecondary" style={styles.reviewCount}>
              {formatCount(ratingCount, 'verified review')}
            </Text>
          </Touchable>
        )}
      </Row>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {destinationNames.length > 0 && (
        <IconLine
          icon="location-outline"
          text={joinDetails(...destinationNames)}
        />
      )}
      {deal && (
        <Row>
          <DealBadge deal={deal} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  rating: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    marginVertical: -10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  reviewCount: { textDecorationLine: 'underline' },
});
