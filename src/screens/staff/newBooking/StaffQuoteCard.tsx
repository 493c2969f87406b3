import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AmountRow } from '../../../components/content/AmountRow';
import { Card } from '../../../components/layout/Card';
import { QuoteLines } from '../../../components/party/QuoteLines';
import type { Quote } from '../../../services/api/generatedApi';
import { formatDate, type CalendarDate } from '../../../utils/dates';

interface StaffQuoteCardProps {
  quote: Quote;
  startDate: CalendarDate;
  isStale: boolean;
}

export function StaffQuoteCard({
  quote,
  startDate,
  isStale,
}: StaffQuoteCardProps): ReactNode {
  const { balancePaise, balanceDueDate } = quote;
  return (
    <Card style={isStale && styles.stale}>
      <QuoteLines quote={quote} />
      <AmountRow
        highlighted
        label={balancePaise > 0 ? 'Advance to collect' : 'To collect now'}
        amountPaise={quote.advancePaise}
      />
      {balancePaise > 0 && (
        <AmountRow
          label={`Balance, due ${balanceDueDate === startDate ? 'on arrival' : formatDate(balanceDueDate)}`}
          amountPaise={balancePaise}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ stale: { opacity: 0.5 } });
