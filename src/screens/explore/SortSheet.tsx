import type { ReactNode } from 'react';
import { OptionRow } from '../../components/controls/OptionRow';
import { RowGroup } from '../../components/layout/Card';
import { Sheet } from '../../components/layout/Sheet';
import type { PackageSort } from '../../services/api/generatedApi';

export const SORT_LABELS: Record<PackageSort, string> = {
  recommended: 'Recommended',
  price_asc: 'Lowest price',
  price_desc: 'Highest price',
  days_asc: 'Shortest first',
  days_desc: 'Longest first',
  rating: 'Top rated',
};

const SORTS = Object.keys(SORT_LABELS) as PackageSort[];

interface SortSheetProps {
  selectedSort: PackageSort;
  onSelect: (sort: PackageSort) => void;
  onClose: () => void;
}

export function SortSheet({
  selectedSort,
  onSelect,
  onClose,
}: SortSheetProps): ReactNode {
  return (
    <Sheet title="Sort by" onClose={onClose}>
      <RowGroup>
        {SORTS.map((sort) => (
          <OptionRow
            key={sort}
            title={SORT_LABELS[sort]}
            selected={sort === selectedSort}
            onPress={() => onSelect(sort)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
