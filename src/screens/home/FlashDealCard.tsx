import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DealBadge } from '../../components/catalogue/DealBadge';
import { Price } from '../../components/catalogue/Price';
import { describeSeats } from '../../components/catalogue/SeatsBadge';
import { CoverImage } from '../../components/content/CoverImage';
import { Text } from '../../components/content/Text';
import { TextButton } from '../../components/controls/TextButton';
import { Touchable } from '../../components/controls/Touchable';
import { Column, Row } from '../../components/layout/Flex';
import { useActiveDeal } from '../../hooks/catalogue/useActiveDeal';
import { useIsExtraNarrow } from '../../hooks/device/useIsNarrow';
import { t } from '../../i18n/i18n';
import type { PackageSummary } from '../../services/api/generatedApi';
import { radii, spacing } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

export const FLASH_DEAL_CARD_HEIGHT = 184;

interface FlashDealCardProps {
  travelPackage: PackageSummary;
  activeDealCount: number;
  onOpenPackage: (packageId: string) => void;
  onOpenAllDeals: () => void;
}

function describeNextDeparture({
  firstOpenDate,
  nextDepartureDate,
  seatsLeft,
}: PackageSummary): string {
  if (firstOpenDate) return t('catalogue.anyDate');
  if (!nextDepartureDate) return t('catalogue.noOpenDates');
  return t('home.seatsOnDate', {
    seats: describeSeats(seatsLeft).label,
    date: formatDate(nextDepartureDate, 'd\u00a0MMM'),
  });
}

export function FlashDealCard({
  travelPackage,
  activeDealCount,
  onOpenPackage,
  onOpenAllDeals,
}: FlashDealCardProps): ReactNode {
  const { id, title, days, cover, pricePerPersonPaise } = travelPackage;
  const deal = useActiveDeal(travelPackage.deal);
  const isExtraNarrow = useIsExtraNarrow();
  if (!deal) return null;
  return (
    <Column gap={12}>
      <Touchable onPress={() => onOpenPackage(id)}>
        <CoverImage
          gradient
          source={cover?.cardUrl}
          fallbackSource={cover?.thumbUrl}
          style={styles.image}
        >
          <Row>
            <DealBadge deal={deal} />
          </Row>
          <Row wrap={isExtraNarrow} align="flex-end">
            <Column
              grow={!isExtraNarrow}
              style={isExtraNarrow && styles.fullWidth}
            >
              <Text
                variant="heading"
                color="onHeader"
                numberOfLines={3}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {title}
              </Text>
              <Text
                color="onHeader"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {joinDetails(
                  t('common.dayCount', { count: days }),
                  describeNextDeparture(travelPackage),
                )}
              </Text>
            </Column>
            <Column
              align={isExtraNarrow ? 'flex-start' : 'flex-end'}
              style={styles.price}
            >
              <Text
                variant="caption"
                color="onHeader"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {t('catalogue.perPerson')}
              </Text>
              <Price
                listPricePaise={pricePerPersonPaise}
                deal={deal}
                color="onHeader"
              />
            </Column>
          </Row>
        </CoverImage>
      </Touchable>
      {activeDealCount > 1 && (
        <TextButton
          icon="flash"
          label={t('home.seeAllDeals', { dealCount: activeDealCount })}
          onPress={onOpenAllDeals}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  image: {
    minHeight: FLASH_DEAL_CARD_HEIGHT,
    justifyContent: 'space-between',
    gap: 56,
    padding: spacing.card,
    borderRadius: radii.card,
  },
  fullWidth: { width: '100%' },
  price: { flexDirection: 'column-reverse' },
});
