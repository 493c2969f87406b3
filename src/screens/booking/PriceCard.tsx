import type { ReactNode } from 'react';
import { AmountRow } from '../../components/content/AmountRow';
import { Text } from '../../components/content/Text';
import { Card } from '../../components/layout/Card';
import type { Quote } from '../../services/api/generatedApi';
import { formatDate } from '../../utils/dates';
import { formatRupees } from '../../utils/money';

export function PriceCard({ quote }: { quote: Quote }): ReactNode {
  const breakdown = `${formatRupees(quote.pricePerPersonPaise)} × ${quote.travellers}`;
  return (
    <Card>
      {quote.discountPaise > 0 ? (
        <>
          <AmountRow
            label={breakdown}
            amountPaise={quote.totalPaise + quote.discountPaise}
          />
          <AmountRow label="Flash deal" amountPaise={-quote.discountPaise} />
          <AmountRow label="Total" amountPaise={quote.totalPaise} />
        </>
      ) : (
        <AmountRow
          label={`Total (${breakdown})`}
          amountPaise={quote.totalPaise}
        />
      )}
      {quote.balancePaise > 0 ? (
        <>
          <AmountRow
            highlighted
            label="Pay now (20% advance)"
            amountPaise={quote.advancePaise}
          />
          <AmountRow
            label={`Balance, due ${formatDate(quote.balanceDueDate)}`}
            amountPaise={quote.balancePaise}
          />
        </>
      ) : (
        <>
          <AmountRow
            highlighted
            label="Pay now"
            amountPaise={quote.advancePaise}
          />
          <Text variant="caption" color="textSecondary">
            This trip starts in under 7 days, so the full amount is due now.
          </Text>
        </>
      )}
    </Card>
  );
}
