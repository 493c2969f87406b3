import { useState, type ReactNode } from 'react';
import { Chip, ChipScroller } from '../../components/controls/Chip';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SearchField } from '../../components/forms/SearchField';
import { PagedList } from '../../components/layout/PagedList';
import { StaffPackageCard } from './StaffPackageCard';
import { useStaffPackageSearch } from './useStaffPackageSearch';

const SALE_FILTERS = [
  { label: 'All', active: undefined },
  { label: 'On sale', active: true },
  { label: 'Off sale', active: false },
];

interface StaffPackageListProps {
  onAdd: () => void;
  onOpen: (packageId: string) => void;
}

export function StaffPackageList({
  onAdd,
  onOpen,
}: StaffPackageListProps): ReactNode {
  const [active, setActive] = useState<boolean>();
  const { searchText, setSearchText, query } = useStaffPackageSearch(active);

  function clearFilters(): void {
    setSearchText('');
    setActive(undefined);
  }

  const isFiltered = searchText !== '' || active !== undefined;
  if (!isFiltered && query.data?.items.length === 0) {
    return (
      <EmptyState
        icon="albums"
        title="No packages yet"
        message="Describe a trip and give it dates, and travellers can book it today."
        action={{ label: 'Add your first package', onPress: onAdd }}
      />
    );
  }

  return (
    <PagedList
      query={query}
      itemHeight={106}
      header={
        <>
          <SearchField
            placeholder="Search packages"
            value={searchText}
            onChangeText={setSearchText}
          />
          <ChipScroller>
            {SALE_FILTERS.map((filter) => (
              <Chip
                key={filter.label}
                label={filter.label}
                selected={filter.active === active}
                onPress={() => setActive(filter.active)}
              />
            ))}
          </ChipScroller>
        </>
      }
      renderItem={(travelPackage) => (
        <StaffPackageCard
          travelPackage={travelPackage}
          onPress={() => onOpen(travelPackage.id)}
        />
      )}
      empty={
        <EmptyState
          icon="search"
          title="No packages match"
          message="Try another word, or look through all of them."
          action={{ label: 'Show all packages', onPress: clearFilters }}
        />
      }
    />
  );
}
