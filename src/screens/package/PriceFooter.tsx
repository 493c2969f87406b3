import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTier } from '../../../server/src/shared/selection';
import { Price } from '../../components/catalogue/Price';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { Column, Row } from '../../components/layout/Flex';
import {
  useActiveDeal,
  useTierPricePaise,
} from '../../hooks/catalogue/useActiveDeal';
import { useIsExtraNarrow } from '../../hooks/device/useIsNarrow';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { t } from '../../i18n/i18n';
import type { TravelPackage } from '../../services/api/generatedApi';
import { formatRupees } from '../../utils/money';
import type { TripOptions } from './useTripOptions';

interface PriceFooterProps {
  travelPackage: TravelPackage;
  options: TripOptions;
  onBook: () => void;
  onOpenChat: () => void;
}

export function PriceFooter({
  travelPackage,
  options,
  onBook,
  onOpenChat,
}: PriceFooterProps): ReactNode {
  const isOnline = useIsOnline();
  const isExtraNarrow = useIsExtraNarrow();
  const deal = useActiveDeal(travelPackage.deal);
  const tier = getTier(travelPackage, options.tierId);
  const isFirstTier = tier === travelPackage.tiers[0];
  const pricePerPersonPaise = useTierPricePaise(travelPackage, tier.id);
  const departure = options.isPrivate
    ? undefined
    : options.departureSelection.selectedDeparture;

  function describePrice(): string | undefined {
    if (options.isPrivate || !isFirstTier) return t('travelPackage.twoSharing');
    // Until the refetch after a deal's end, the advance is still the discounted one.
    if (!departure || deal !== travelPackage.deal) return undefined;
    return t('bookingForm.reserveWith', {
      advance: formatRupees(departure.advancePerPersonPaise),
    });
  }

  const caption = isOnline ? describePrice() : t('travelPackage.goOnline');
  return (
    <Row gap={12}>
      <Column grow>
        <Row wrap gap={6} align="baseline" style={styles.price}>
          <Price
            variant={isExtraNarrow ? 'subheading' : 'title'}
            listPricePaise={
              (isFirstTier ? travelPackage : tier).pricePerPersonPaise
            }
            deal={deal && { ...deal, pricePerPersonPaise }}
          />
          <Text variant="caption" color="textSecondary">
            {t('travelPackage.perPerson')}
          </Text>
        </Row>
        {caption && (
          <Text
            variant="captionStrong"
            color={isOnline ? 'primary' : 'textSecondary'}
          >
            {caption}
          </Text>
        )}
      </Column>
      <View style={styles.action}>
        {departure || options.isPrivate ? (
          <Button label={t('bookingForm.book')} needsNetwork onPress={onBook} />
        ) : (
          <Button
            label={t('travelPackage.askUs')}
            variant="tonal"
            onPress={onOpenChat}
          />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  price: { rowGap: 0 },
  action: { minWidth: '34%' },
});
