import type { ReactNode } from 'react';
import { useIsExtraNarrow } from '../../hooks/device/useIsNarrow';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { formatRupees } from '../../utils/money';
import { Row } from '../layout/Flex';
import { Text } from './Text';

interface AmountRowProps {
  label: string;
  amountPaise: number;
  /** Replaces the formatted amount, such as `Free`. */
  amountText?: string;
  highlighted?: boolean;
}

export function AmountRow({
  label,
  amountPaise,
  amountText,
  highlighted,
}: AmountRowProps): ReactNode {
  const styles = useStyles();
  const isExtraNarrow = useIsExtraNarrow();
  const amount = amountText ?? formatRupees(amountPaise);
  return (
    <Row
      accessible
      aria-label={`${label}: ${amount}`}
      wrap={isExtraNarrow}
      gap={12}
      justify="space-between"
      style={[styles.row, highlighted && styles.highlighted]}
    >
      <Text
        grow={!isExtraNarrow}
        variant={highlighted ? 'bodyStrong' : 'body'}
        color={highlighted ? 'textPrimary' : 'textSecondary'}
      >
        {label}
      </Text>
      <Text
        variant={highlighted ? 'heading' : 'bodyStrong'}
        color={highlighted ? 'primary' : 'textPrimary'}
      >
        {amount}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { rowGap: 0 },
  highlighted: {
    marginHorizontal: -8,
    paddingHorizontal: 8,
    paddingVertical: 10,
    borderRadius: radii.field,
    backgroundColor: colors.primaryContainer,
  },
}));
