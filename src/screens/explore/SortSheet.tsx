import type { ReactNode } from 'react';
import { OptionRow } from '../../components/controls/OptionRow';
import { RowGroup } from '../../components/layout/Card';
import { Sheet } from '../../components/layout/Sheet';
import { t } from '../../i18n/i18n';
import type { PackageSort } from '../../services/api/generatedApi';

const SORT_KEYS = {
  recommended: 'explore.sortRecommended',
  price_asc: 'explore.sortLowestPrice',
  price_desc: 'explore.sortHighestPrice',
  days_asc: 'explore.sortShortest',
  days_desc: 'explore.sortLongest',
  rating: 'explore.sortRating',
} as const;

const SORTS = Object.keys(SORT_KEYS) as PackageSort[];

export function getSortLabel(sort: PackageSort): string {
  return t(SORT_KEYS[sort]);
}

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
    <Sheet title={t('explore.sortTitle')} onClose={onClose}>
      <RowGroup>
        {SORTS.map((sort) => (
          <OptionRow
            key={sort}
            title={getSortLabel(sort)}
            selected={sort === selectedSort}
            onPress={() => onSelect(sort)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
