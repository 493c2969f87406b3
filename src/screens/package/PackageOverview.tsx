import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describeAgeLimits } from '../../components/booking/ageLimits';
import { AverageRating } from '../../components/catalogue/AverageRating';
import { getCategoryLabel } from '../../components/catalogue/categories';
import { DealBadge } from '../../components/catalogue/DealBadge';
import { Badge } from '../../components/content/Badge';
import { Text } from '../../components/content/Text';
import { Touchable } from '../../components/controls/Touchable';
import { Column, Row } from '../../components/layout/Flex';
import { useActiveDeal } from '../../hooks/catalogue/useActiveDeal';
import { t } from '../../i18n/i18n';
import type { Stay, TravelPackage } from '../../services/api/generatedApi';
import { sizes } from '../../theme/metrics';
import { formatDestinationText } from '../../utils/destinations';
import { joinDetails } from '../../utils/text';
import { describeNightSplit } from './describeNightSplit';
import { IconLine } from './IconLine';

interface PackageOverviewProps {
  travelPackage: TravelPackage;
  /** Of the chosen tier. */
  stays: Stay[];
  isAnyDateOffered: boolean;
  onOpenReviews?: () => void;
}

export function PackageOverview({
  travelPackage,
  stays,
  isAnyDateOffered,
  onOpenReviews,
}: PackageOverviewProps): ReactNode {
  const { title, category, ratingAvg, ratingCount, destinationNames } =
    travelPackage;
  const deal = useActiveDeal(travelPackage.deal);
  const ageLimits = describeAgeLimits(travelPackage);
  return (
    <Column gap={8}>
      <Row wrap justify="space-between">
        <Row wrap gap={6} style={styles.badges}>
          <Badge label={getCategoryLabel(category)} />
          {isAnyDateOffered && (
            <Badge tone="neutral" label={t('travelPackage.privateBadge')} />
          )}
        </Row>
        {ratingCount > 0 && (
          <Touchable
            disabled={!onOpenReviews}
            onPress={() => onOpenReviews?.()}
            style={styles.rating}
          >
            <AverageRating value={ratingAvg} />
            <Text color="textSecondary" style={styles.reviewCount}>
              {t('travelPackage.reviewCount', { count: ratingCount })}
            </Text>
          </Touchable>
        )}
      </Row>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {stays.length > 0 && (
        <IconLine
          icon="moon-outline"
          iconColor="primary"
          textColor="textPrimary"
          text={describeNightSplit(stays)}
        />
      )}
      {destinationNames.length > 0 && (
        <IconLine
          icon="location-outline"
          text={joinDetails(...destinationNames.map(formatDestinationText))}
        />
      )}
      {ageLimits ? (
        <IconLine
          icon="person-outline"
          iconColor="warning"
          textColor="textPrimary"
          text={t('travelPackage.forAges', { ages: ageLimits })}
        />
      ) : null}
      {deal && (
        <Row>
          <DealBadge deal={deal} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  badges: { flexShrink: 1 },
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
