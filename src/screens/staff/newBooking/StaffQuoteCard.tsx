import type { ReactNode } from 'react';
import { AmountRow } from '../../../components/content/AmountRow';
import { Text } from '../../../components/content/Text';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Flex';
import type {
  Quote,
  ScheduledDeparture,
} from '../../../services/api/generatedApi';
import { formatDate, formatDateRange } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { formatCount, joinDetails } from '../../../utils/text';

interface StaffQuoteCardProps {
  departure: ScheduledDeparture;
  quote: Quote;
}

export function StaffQuoteCard({
  departure,
  quote,
}: StaffQuoteCardProps): ReactNode {
  const { discountPaise, balancePaise } = quote;
  return (
    <Card>
      <Column gap={2}>
        <Text variant="subheading">{departure.packageTitle}</Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            formatDateRange(departure.startDate, departure.endDate),
            formatCount(quote.travellers, 'traveller'),
          )}
        </Text>
      </Column>
      <AmountRow
        label={
          discountPaise > 0
            ? `Total, after ${formatRupees(discountPaise)} off`
            : 'Total'
        }
        amountPaise={quote.totalPaise}
      />
      <AmountRow
        highlighted
        label={balancePaise > 0 ? 'Advance to collect' : 'To collect now'}
        amountPaise={quote.advancePaise}
      />
      {balancePaise > 0 && (
        <AmountRow
          label={`Balance, due ${formatDate(quote.balanceDueDate)}`}
          amountPaise={balancePaise}
        />
      )}
    </Card>
  );
}
