import type { ReactNode } from 'react';
import { View } from 'react-native';
import { calculateDealPrice } from '../../../server/src/shared/calculateBookingLines';
import type { TierPrices } from '../../../server/src/shared/rateCard';
import { useIsExtraNarrow, useIsNarrow } from '../../hooks/device/useIsNarrow';
import { t } from '../../i18n/i18n';
import { radii, sizes } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { formatRupees } from '../../utils/money';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';

const MAX_SHORT_NAME_LENGTH = 9;

interface TierPickerProps {
  tiers: TierPrices[];
  /** Undefined selects the first tier. */
  tierId: string | undefined;
  /** Lowers the prices shown, while a deal runs. */
  discountPercent?: number | null;
  onChange: (tierId: string) => void;
}

/** A tile for each tier, with its price per person. Renders nothing for a single tier. */
export function TierPicker({
  tiers,
  tierId = tiers[0]?.id,
  discountPercent = null,
  onChange,
}: TierPickerProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const isExtraNarrow = useIsExtraNarrow();
  if (tiers.length < 2) return null;

  const hasLongName = tiers.some(
    ({ name }) => name.length > MAX_SHORT_NAME_LENGTH,
  );
  const hasThreeColumns = tiers.length !== 4 && !(isNarrow && hasLongName);
  const tileStyle = hasThreeColumns ? styles.third : styles.half;
  return (
    <View role="radiogroup" style={styles.tiles}>
      {tiers.map(({ id, name, pricePerPersonPaise }) => {
        const price = formatRupees(
          calculateDealPrice(pricePerPersonPaise, discountPercent),
        );
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={id === tierId}
            aria-label={t('party.tierLabel', { name, price })}
            onPress={() => onChange(id)}
            style={[
              styles.tile,
              isExtraNarrow ? styles.whole : tileStyle,
              id === tierId && styles.selected,
            ]}
          >
            <Text variant="bodyStrong" align="center">
              {name}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {price}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: 8,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  third: { flexBasis: '30%' },
  half: { flexBasis: '45%' },
  whole: { flexBasis: '100%' },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
