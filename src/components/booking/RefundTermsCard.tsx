import type { ReactNode } from 'react';
import type { RefundWindow } from '../../services/api/generatedApi';
import { formatDate } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { Text } from '../content/Text';
import { ListRow } from '../controls/ListRow';
import { RowGroup } from '../layout/Card';
import { Section } from '../layout/Section';

interface RefundTermsCardProps {
  windows: RefundWindow[];
  /** Which payment the refunds assume. */
  paid: 'advance' | 'total';
}

export function RefundTermsCard({
  windows,
  paid,
}: RefundTermsCardProps): ReactNode {
  return (
    <Section title="If you cancel">
      <RowGroup>
        {windows.map(
          ({
            lastDate,
            feePct,
            feePaise,
            refundOfAdvancePaise,
            refundOfTotalPaise,
          }) => {
            const refundPaise =
              paid === 'advance' ? refundOfAdvancePaise : refundOfTotalPaise;
            return (
              <ListRow
                canStack
                key={lastDate}
                title={
                  lastDate
                    ? `By ${formatDate(lastDate)}`
                    : 'Until the trip starts'
                }
                subtitle={
                  feePct === 0
                    ? 'No fee'
                    : `${feePct}% fee (${formatRupees(feePaise)})`
                }
                trailing={
                  <Text
                    variant="bodyStrong"
                    color={refundPaise > 0 ? 'primary' : 'textSecondary'}
                  >
                    {refundPaise > 0
                      ? `${formatRupees(refundPaise)} back`
                      : 'No refund'}
                  </Text>
                }
              />
            );
          },
        )}
      </RowGroup>
      <Text variant="caption" color="textSecondary">
        The fee comes out of what you have paid. You never owe more after
        cancelling.
      </Text>
    </Section>
  );
}
