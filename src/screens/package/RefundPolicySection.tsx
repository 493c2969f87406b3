import type { ReactNode } from 'react';
import { Text } from '../../components/content/Text';
import { ListRow } from '../../components/controls/ListRow';
import { RowGroup } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { t } from '../../i18n/i18n';
import type { TravelPackage } from '../../services/api/generatedApi';

function describeDeadline(minDaysBefore: number): string {
  return minDaysBefore === 0
    ? t('travelPackage.untilStart')
    : t('travelPackage.daysBefore', { count: minDaysBefore });
}

export function RefundPolicySection({
  refundPolicy,
}: Pick<TravelPackage, 'refundPolicy'>): ReactNode {
  return (
    <Section title={t('travelPackage.refundPolicy')}>
      <RowGroup>
        {refundPolicy.map(({ minDaysBefore, feePct }) => (
          <ListRow
            canStack
            key={minDaysBefore}
            title={describeDeadline(minDaysBefore)}
            trailing={
              <Text
                variant="bodyStrong"
                color={feePct === 0 ? 'primary' : 'textSecondary'}
              >
                {describeFee(feePct)}
              </Text>
            }
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="textSecondary">
        {t('travelPackage.feeHint')}
      </Text>
    </Section>
  );
}

function describeFee(feePct: number): string {
  if (feePct === 0) return t('travelPackage.fullRefund');
  return feePct === 100
    ? t('travelPackage.noRefund')
    : t('travelPackage.fee', { percent: feePct });
}
