import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { SearchField } from '../../../components/forms/SearchField';
import { PagedList } from '../../../components/layout/PagedList';
import { ChipOptions } from '../../../components/operations/ChipOptions';
import { usePagedQuery } from '../../../hooks/queries/usePagedQuery';
import { useSearchText } from '../../../hooks/queries/useSearchText';
import { api } from '../../../services/api/generatedApi';
import { StaffPackageCard } from '../../../components/editor/StaffPackageCard';

const SALE_FILTERS = [
  { label: 'All', value: undefined },
  { label: 'On sale', value: true },
  { label: 'Off sale', value: false },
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
  const { text: searchText, setText: setSearchText, search } = useSearchText();
  const query = usePagedQuery(api.endpoints.listStaffPackages, {
    search,
    active,
  });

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
          <ChipOptions
            options={SALE_FILTERS}
            selectedValue={active}
            onChange={setActive}
          />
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
          tone="neutral"
          title="No packages match"
          message="Try another word, or look through all of them."
          action={{ label: 'Show all packages', onPress: clearFilters }}
        />
      }
    />
  );
}
