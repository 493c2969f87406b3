import type { ReactNode } from 'react';
import { ListRow } from '../../components/controls/ListRow';
import { Notice } from '../../components/feedback/Notice';
import { RowGroup } from '../../components/layout/Card';
import { Column } from '../../components/layout/Flex';
import { useQuery } from '../../hooks/useQuery';
import { api } from '../../services/api/generatedApi';
import { formatDealPeriod } from './DealCard';

interface OtherDealsProps {
  packageId: string;
  editedDealId: string | undefined;
  onOpen: (dealId: string) => void;
}

/** Shows the periods that are taken before the server has to refuse an overlap. */
export function OtherDeals({
  packageId,
  editedDealId,
  onOpen,
}: OtherDealsProps): ReactNode {
  const { data } = useQuery(api.endpoints.listDeals, { packageId });
  const otherDeals = data?.items.filter(({ id }) => id !== editedDealId) ?? [];
  if (otherDeals.length === 0) return null;
  return (
    <Column gap={8}>
      <Notice
        tone="warning"
        message="A package has one deal at a time, so this one can't overlap:"
      />
      <RowGroup>
        {otherDeals.map((deal) => (
          <ListRow
            key={deal.id}
            icon="flash-outline"
            title={`${deal.discountPct}% off`}
            subtitle={formatDealPeriod(deal)}
            onPress={() => onOpen(deal.id)}
          />
        ))}
      </RowGroup>
    </Column>
  );
}
