import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AmountRow } from '../../components/content/AmountRow';
import { Text } from '../../components/content/Text';
import { Card } from '../../components/layout/Card';
import { QuoteLines } from '../../components/party/QuoteLines';
import { t } from '../../i18n/i18n';
import type { Quote } from '../../services/api/generatedApi';
import { formatDate } from '../../utils/dates';
import {
  ADVANCE_PERCENT,
  BALANCE_DUE_DAYS,
} from '../../../server/src/shared/bookingRules';

interface PriceCardProps {
  quote: Quote;
  /** Dims `quote` while the one for a changed choice loads. */
  isStale: boolean;
}

export function PriceCard({ quote, isStale }: PriceCardProps): ReactNode {
  return (
    <Card style={isStale && styles.stale}>
      <QuoteLines quote={quote} />
      {quote.balancePaise > 0 ? (
        <>
          <AmountRow
            highlighted
            label={t('bookingForm.payAdvanceNow', { percent: ADVANCE_PERCENT })}
            amountPaise={quote.advancePaise}
          />
          <AmountRow
            label={t('bookingForm.balanceDue', {
              date: formatDate(quote.balanceDueDate),
            })}
            amountPaise={quote.balancePaise}
          />
        </>
      ) : (
        <>
          <AmountRow
            highlighted
            label={t('bookingForm.payNow')}
            amountPaise={quote.advancePaise}
          />
          <Text variant="caption" color="textSecondary">
            {t('bookingForm.fullAmountDue', { days: BALANCE_DUE_DAYS })}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ stale: { opacity: 0.5 } });
