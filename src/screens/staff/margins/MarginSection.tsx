import type { ReactNode } from 'react';
import { AmountRow } from '../../../components/content/AmountRow';
import { Badge } from '../../../components/content/Badge';
import { Text } from '../../../components/content/Text';
import { QueryView } from '../../../components/feedback/QueryView';
import { Card } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { Section } from '../../../components/layout/Section';
import { skipToken, useQuery } from '../../../hooks/queries/useQuery';
import { useIsManager } from '../../../hooks/session/useSession';
import {
  api,
  type BookingMargin,
  type CostLine,
} from '../../../services/api/generatedApi';
import { formatRupees } from '../../../utils/money';
import { MarginRow } from './MarginRow';

/** Renders and requests nothing for a member. */
export function MarginSection({ bookingId }: { bookingId: string }): ReactNode {
  const isManager = useIsManager();
  const query = useQuery(
    api.endpoints.getBookingMargin,
    isManager ? { id: bookingId } : skipToken,
  );
  if (!isManager) return null;
  return (
    <Section title="Margin">
      <QueryView inline query={query} skeletonHeights={[120]}>
        {(margin) => <MarginCard margin={margin} />}
      </QueryView>
    </Section>
  );
}

function MarginCard({ margin }: { margin: BookingMargin }): ReactNode {
  const { costLines, sharedCostPaise } = margin;
  if (costLines.length === 0 && sharedCostPaise === 0 && margin.hasMissingCosts)
    return (
      <Card>
        <AmountRow label="Sale without GST" amountPaise={margin.revenuePaise} />
        <Text variant="caption" color="textSecondary">
          No costs yet. Enter what the stays and the driver cost to see what
          this trip earns. Only managers see this.
        </Text>
      </Card>
    );

  return (
    <Card>
      <AmountRow
        label={`Sale without ${margin.gstRatePercent}% GST`}
        amountPaise={margin.revenuePaise}
      />
      {costLines.map((line) => (
        <CostRow key={line.id} line={line} />
      ))}
      {sharedCostPaise > 0 && (
        <AmountRow
          label="Share of the group's costs"
          amountPaise={-sharedCostPaise}
        />
      )}
      <MarginRow margin={margin} />
      <Text variant="caption" color="textSecondary">
        {margin.hasMissingCosts &&
          'Costs are missing: a night or the transport has no reservation, or no cost. '}
        Only managers see this.
      </Text>
    </Card>
  );
}

function CostRow({ line }: { line: CostLine }): ReactNode {
  const { supplierName, isCancelled, costPaise, owedPaise } = line;
  const label = isCancelled ? `${supplierName} (cancelled)` : supplierName;
  if (costPaise === null)
    return (
      <Row wrap justify="space-between">
        <Text color="textSecondary">{label}</Text>
        <Badge tone="warning" label="No cost yet" />
      </Row>
    );

  return (
    <Column>
      <AmountRow label={label} amountPaise={0 - costPaise} />
      {owedPaise > 0 && (
        <Text variant="caption" color="warning">
          {`${formatRupees(owedPaise)} still to pay`}
        </Text>
      )}
    </Column>
  );
}
