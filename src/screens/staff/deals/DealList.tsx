import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/layout/PagedList';
import {
  ChipOptions,
  type ChipOption,
} from '../../../components/operations/ChipOptions';
import { usePagedQuery } from '../../../hooks/queries/usePagedQuery';
import {
  api,
  type FlashDeal,
  type ListDealsApiArg,
} from '../../../services/api/generatedApi';
import { DealCard } from './DealCard';

const PERIODS: ChipOption<ListDealsApiArg['period']>[] = [
  { value: 'current', label: 'Live and scheduled' },
  { value: 'past', label: 'Ended' },
];

interface DealListProps {
  onAdd: () => void;
  onOpen: (deal: FlashDeal) => void;
}

export function DealList({ onAdd, onOpen }: DealListProps): ReactNode {
  const [period, setPeriod] = useState<ListDealsApiArg['period']>('current');
  const query = usePagedQuery(api.endpoints.listDeals, { period });
  return (
    <PagedList
      query={query}
      itemHeight={120}
      header={
        <ChipOptions
          options={PERIODS}
          selectedValue={period}
          onChange={setPeriod}
        />
      }
      renderItem={(deal) => (
        <DealCard deal={deal} onPress={() => onOpen(deal)} />
      )}
      empty={
        period === 'current' ? (
          <EmptyState
            icon="flash"
            title="No deals running"
            message="A flash deal puts a package on Home with a lower price and a countdown."
            action={{ label: 'Create a deal', onPress: onAdd }}
          />
        ) : (
          <EmptyState
            icon="time"
            title="No deal has ended yet"
            message="Ended deals are kept here, so you can run them again."
          />
        )
      }
    />
  );
}
