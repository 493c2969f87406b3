import type { ReactNode } from 'react';
import { AmountRow } from '../../components/content/AmountRow';
import { Text } from '../../components/content/Text';
import { Card } from '../../components/layout/Card';
import type { Quote } from '../../services/api/generatedApi';
import { formatDate } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { formatLineLabel } from '../../../server/src/shared/bookingLines';
import {
  ADVANCE_PERCENT,
  BALANCE_DUE_DAYS,
} from '../../../server/src/shared/bookingRules';

export function PriceCard({ quote }: { quote: Quote }): ReactNode {
  return (
    <Card>
      <QuoteLines quote={quote} />
      {quote.balancePaise > 0 ? (
        <>
          <AmountRow
            highlighted
            label={`Pay now (${ADVANCE_PERCENT}% advance)`}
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
            {`This trip starts in under ${BALANCE_DUE_DAYS} days, so the full amount is due now.`}
          </Text>
        </>
      )}
    </Card>
  );
}

function QuoteLines({ quote }: { quote: Quote }): ReactNode {
  if (quote.lines.length === 1) {
    const label = `Total (${formatRupees(quote.pricePerPersonPaise)} × ${quote.travellers})`;
    return <AmountRow label={label} amountPaise={quote.totalPaise} />;
  }
  return (
    <>
      {quote.lines.map((line, index) => (
        <AmountRow
          key={index}
          label={formatLineLabel(line)}
          amountPaise={line.amountPaise}
        />
      ))}
      <AmountRow label="Total" amountPaise={quote.totalPaise} />
    </>
  );
}
