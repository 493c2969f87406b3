import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/i18n';
import type { ActiveDeal } from '../../services/api/generatedApi';
import type { ColorName } from '../../theme/colors';
import type { TextVariant } from '../../theme/typography';
import { formatRupees } from '../../utils/money';
import { Text } from '../content/Text';

interface PriceProps {
  listPricePaise: number;
  /** The result of `useActiveDeal`. */
  deal: ActiveDeal | null;
  variant?: TextVariant;
  color?: ColorName;
}

/** The current price, then the struck-out list price during a deal. The parent lays them out. */
export function Price({
  listPricePaise,
  deal,
  variant = 'heading',
  color,
}: PriceProps): ReactNode {
  const listPrice = formatRupees(listPricePaise);
  return (
    <>
      <Text variant={variant} color={color}>
        {deal ? formatRupees(deal.pricePerPersonPaise) : listPrice}
      </Text>
      {deal && (
        <Text
          aria-label={t('catalogue.previousPrice', { amount: listPrice })}
          variant="caption"
          color={color ?? 'textSecondary'}
          style={styles.listPrice}
        >
          {listPrice}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  listPrice: { textDecorationLine: 'line-through' },
});
