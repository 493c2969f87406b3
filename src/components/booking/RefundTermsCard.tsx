import type { ReactNode } from 'react';
import type { RefundWindow } from '../../services/api/generatedApi';
import { formatDate } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { Text } from '../content/Text';
import { ListRow } from '../controls/ListRow';
import { RowGroup } from '../layout/Card';
import { Section } from '../layout/Section';
import { t } from '../../i18n/i18n';

interface RefundTermsCardProps {
  windows: RefundWindow[];
  /** The amount for which the refunds are calculated. */
  paid: 'advance' | 'total';
}

export function RefundTermsCard({
  windows,
  paid,
}: RefundTermsCardProps): ReactNode {
  return (
    <Section title={t('cancellation.termsTitle')}>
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
                    ? t('cancellation.byDate', { date: formatDate(lastDate) })
                    : t('cancellation.untilStart')
                }
                subtitle={
                  feePct === 0
                    ? t('cancellation.noFee')
                    : t('cancellation.windowFee', {
                        percent: feePct,
                        amount: formatRupees(feePaise),
                      })
                }
                trailing={
                  <Text
                    variant="bodyStrong"
                    color={refundPaise > 0 ? 'primary' : 'textSecondary'}
                  >
                    {refundPaise > 0
                      ? t('cancellation.amountBack', {
                          amount: formatRupees(refundPaise),
                        })
                      : t('cancellation.noRefund')}
                  </Text>
                }
              />
            );
          },
        )}
      </RowGroup>
      <Text variant="caption" color="textSecondary">
        {t('cancellation.termsNote')}
      </Text>
    </Section>
  );
}
