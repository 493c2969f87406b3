import type { ReactNode } from 'react';
import { Text } from '../../components/content/Text';
import { ListRow } from '../../components/controls/ListRow';
import { RowGroup } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import type { TravelPackage } from '../../services/api/generatedApi';
import { formatCount } from '../../utils/text';

function describeDeadline(minDaysBefore: number): string {
  return minDaysBefore === 0
    ? 'Until the trip starts'
    : `At least ${formatCount(minDaysBefore, 'day')} before`;
}

export function RefundPolicySection({
  refundPolicy,
}: Pick<TravelPackage, 'refundPolicy'>): ReactNode {
  return (
    <Section title="If you cancel">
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
        A fee is a share of the trip total, and comes out of what you have paid.
      </Text>
    </Section>
  );
}

function describeFee(feePct: number): string {
  if (feePct === 0) return 'Full refund';
  return feePct === 100 ? 'No refund' : `${feePct}% fee`;
}
