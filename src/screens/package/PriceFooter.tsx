import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Price } from '../../components/catalogue/Price';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { Column, Row } from '../../components/layout/Flex';
import { useActiveDeal } from '../../hooks/catalogue/useActiveDeal';
import { useIsExtraNarrow } from '../../hooks/device/useIsNarrow';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import type {
  DepartureOffer,
  TravelPackage,
} from '../../services/api/generatedApi';
import { formatRupees } from '../../utils/money';

interface PriceFooterProps {
  travelPackage: TravelPackage;
  departure: DepartureOffer | undefined;
  onBook: () => void;
  onOpenChat: () => void;
}

export function PriceFooter({
  travelPackage,
  departure,
  onBook,
  onOpenChat,
}: PriceFooterProps): ReactNode {
  const isOnline = useIsOnline();
  const isExtraNarrow = useIsExtraNarrow();
  const deal = useActiveDeal(travelPackage.deal);
  // Until the refetch after a deal's end, the advance is still the discounted one.
  const isAdvanceCurrent = deal === travelPackage.deal;

  return (
    <Row gap={12}>
      <Column grow>
        <Row wrap gap={6} align="baseline" style={styles.price}>
          <Price
            variant={isExtraNarrow ? 'subheading' : 'title'}
            listPricePaise={travelPackage.pricePerPersonPaise}
            deal={deal}
          />
          <Text variant="caption" color="textSecondary">
            per person
          </Text>
        </Row>
        {!isOnline && (
          <Text variant="captionStrong" color="textSecondary">
            Go online to book
          </Text>
        )}
        {isOnline && departure && isAdvanceCurrent && (
          <Text
            variant="captionStrong"
            color="primary"
          >{`Reserve with ${formatRupees(departure.advancePerPersonPaise)}`}</Text>
        )}
      </Column>
      <View style={styles.action}>
        {departure ? (
          <Button label="Book" needsNetwork onPress={onBook} />
        ) : (
          <Button label="Ask us" variant="tonal" onPress={onOpenChat} />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  price: { rowGap: 0 },
  action: { minWidth: '34%' },
});
