import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatLineLabel } from '../../../server/src/shared/bookingLines';
import { getLocale, t } from '../../i18n/i18n';
import type { Quote } from '../../services/api/generatedApi';
import { createThemedStyles } from '../../theme/theme';
import { formatRupees } from '../../utils/money';
import { AmountRow } from '../content/AmountRow';

/** Every line of a quote and its total, as rows of a Card. A single line is one row. */
export function QuoteLines({ quote }: { quote: Quote }): ReactNode {
  const styles = useStyles();
  const { lines, totalPaise, travellers } = quote;
  if (lines.length === 1 && lines[0]?.kind === 'adult') {
    const price = formatRupees(quote.pricePerPersonPaise);
    return (
      <AmountRow
        label={t('party.simpleTotal', { price, travellers })}
        amountPaise={totalPaise}
      />
    );
  }
  return (
    <>
      {lines.map((line, index) => (
        <AmountRow
          key={index}
          label={formatLineLabel(line, getLocale())}
          amountPaise={line.amountPaise}
          amountText={line.kind === 'free_child' ? t('party.free') : undefined}
        />
      ))}
      <View style={styles.total}>
        <AmountRow label={t('party.total')} amountPaise={totalPaise} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  total: { paddingTop: 12, borderTopWidth: 1, borderTopColor: colors.border },
}));
