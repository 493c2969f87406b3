import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActiveDeal } from '../../hooks/catalogue/useActiveDeal';
import { t } from '../../i18n/i18n';
import type { PackageSummary } from '../../services/api/generatedApi';
import { radii, sizes, spacing } from '../../theme/metrics';
import { formatDestinationNames } from '../../utils/destinations';
import { joinDetails } from '../../utils/text';
import { CoverImage } from '../content/CoverImage';
import { Text } from '../content/Text';
import { Card } from '../layout/Card';
import { Column, Row } from '../layout/Flex';
import { AverageRating } from './AverageRating';
import { DealBadge } from './DealBadge';
import { NextDeparture } from './NextDeparture';
import { Price } from './Price';
import { WishlistButton } from './WishlistButton';

/** At the default text size, for skeletons. */
export const PACKAGE_CARD_HEIGHT = 328;

interface PackageCardProps {
  travelPackage: PackageSummary;
  /** Leaves the image unloaded, for a card that is off screen. */
  isImageDeferred?: boolean;
  onPress: () => void;
}

export function PackageCard({
  travelPackage,
  isImageDeferred,
  onPress,
}: PackageCardProps): ReactNode {
  const { title, cover, days, destinationNames, ratingAvg, ratingCount } =
    travelPackage;
  const deal = useActiveDeal(travelPackage.deal);
  return (
    <View style={styles.frame}>
      <Card onPress={onPress} style={styles.card}>
        <CoverImage
          source={isImageDeferred ? undefined : cover?.cardUrl}
          fallbackSource={cover?.thumbUrl}
          style={styles.image}
        >
          <DealBadge deal={deal} />
        </CoverImage>
        <Column gap={4} style={styles.details}>
          <Row align="flex-start">
            <Text grow variant="subheading" numberOfLines={2}>
              {title}
            </Text>
            {ratingCount > 0 && <AverageRating value={ratingAvg} />}
          </Row>
          <Text color="textSecondary" numberOfLines={2} style={styles.route}>
            {joinDetails(
              t('common.dayCount', { count: days }),
              formatDestinationNames(destinationNames),
            )}
          </Text>
          <Row wrap gap={6} align="baseline" style={styles.price}>
            <Text variant="caption" color="textSecondary">
              {t('catalogue.pricePrefix')}
            </Text>
            <Price
              listPricePaise={travelPackage.pricePerPersonPaise}
              deal={deal}
            />
            <Text variant="caption" color="textSecondary">
              {t('catalogue.perPerson')}
            </Text>
          </Row>
          <NextDeparture travelPackage={travelPackage} />
        </Column>
      </Card>
      <View style={styles.heart}>
        <WishlistButton travelPackage={travelPackage} variant="overlay" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  card: { flexGrow: 1, gap: 0, padding: 0 },
  image: {
    height: 184,
    alignItems: 'flex-start',
    padding: 12,
    paddingRight: sizes.touchTarget + 16,
    borderTopLeftRadius: radii.card - 1,
    borderTopRightRadius: radii.card - 1,
  },
  details: {
    flexGrow: 1,
    paddingHorizontal: spacing.card,
    paddingVertical: 14,
  },
  route: { flexGrow: 1 },
  price: { rowGap: 0 },
  heart: { position: 'absolute', top: 10, right: 10 },
});
