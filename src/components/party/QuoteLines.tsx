import type { ReactNode } from 'react';
import { formatLineLabel } from '../../../server/src/shared/bookingLines';
import { getLocale, t } from '../../i18n/i18n';
import type { Quote } from '../../services/api/generatedApi';
import { formatRupees } from '../../utils/money';
import { AmountRow } from '../content/AmountRow';

/** Every line of a quote and its total, as rows of a Card. A single line is one row. */
export function QuoteLines({ quote }: { quote: Quote }): ReactNode {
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
      <AmountRow label={t('party.total')} amountPaise={totalPaise} />
    </>
  );
}
