import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { EmptyCatalogue } from '../../components/catalogue/EmptyCatalogue';
import {
  PACKAGE_CARD_HEIGHT,
  PackageCard,
} from '../../components/catalogue/PackageCard';
import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Header } from '../../components/layout/Header';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { TabScreenProps } from '../../navigation/routes';
import { api, type ListPackagesApiArg } from '../../services/api/generatedApi';
import { CategoryChips } from './CategoryChips';
import { ExploreSearchField } from './ExploreSearchField';
import { FilterSheet } from './FilterSheet';
import { describeFilters } from './packageFilters';
import { ResultsHeader } from './ResultsHeader';
import { SortSheet } from './SortSheet';

type SheetName = 'filters' | 'sort';

export function ExploreScreen({
  navigation,
  route,
}: TabScreenProps<'Explore'>): ReactNode {
  const { shouldFocusSearch, search = '', ...filters } = route.params ?? {};
  const { category, sort } = filters;
  const searchArgs = { ...filters, search: search.trim() || undefined };
  const packages = usePagedQuery(api.endpoints.listPackages, searchArgs);
  const filterLabels = describeFilters(filters);
  const isFiltered = Boolean(searchArgs.search ?? category ?? filterLabels[0]);
  const [sheetName, setSheetName] = useState<SheetName>();

  const searchInputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (!shouldFocusSearch) return;
    searchInputRef.current?.focus();
    navigation.setParams({ shouldFocusSearch: undefined });
  }, [navigation, shouldFocusSearch]);

  function openSheet(name: SheetName): void {
    Keyboard.dismiss();
    setSheetName(name);
  }

  function closeSheet(changedArgs?: ListPackagesApiArg): void {
    if (changedArgs) navigation.setParams(changedArgs);
    setSheetName(undefined);
  }

  const header = (
    <Header
      title="Explore"
      actions={
        <>
          <IconButton
            icon="play-circle-outline"
            label="Reels"
            variant="header"
            onPress={() => navigation.navigate('Reels')}
          />
          <IconButton
            icon="map-outline"
            label="Map"
            variant="header"
            onPress={() => navigation.navigate('Map')}
          />
        </>
      }
    >
      <ExploreSearchField
        ref={searchInputRef}
        appliedText={search}
        hasFilters={filterLabels.length > 0}
        onSearch={(text) => navigation.setParams({ search: text })}
        onOpenFilters={() => openSheet('filters')}
      />
    </Header>
  );

  const emptyState = isFiltered ? (
    <EmptyState
      icon="search"
      title="No packages match"
      message="Try other dates, a wider price range or fewer words."
      action={{
        label: 'Clear filters',
        onPress: () => navigation.replaceParams({}),
      }}
    />
  ) : (
    <EmptyCatalogue onOpenMap={() => navigation.navigate('Map')} />
  );

  return (
    <Screen
      isTab
      hasTrips={Boolean(packages.data?.items.length)}
      header={header}
    >
      <CategoryChips
        selectedCategory={category}
        onSelect={(newCategory) =>
          navigation.setParams({ category: newCategory })
        }
      />
      <PagedList
        // A new search starts at the top of its results.
        key={JSON.stringify(searchArgs)}
        query={packages}
        itemHeight={PACKAGE_CARD_HEIGHT}
        header={
          <ResultsHeader
            filterLabels={filterLabels}
            totalCount={packages.data?.totalCount}
            sort={sort ?? 'recommended'}
            onRemoveFilters={() =>
              navigation.replaceParams({ search, category, sort })
            }
            onOpenSort={() => openSheet('sort')}
          />
        }
        renderItem={(item) => (
          <PackageCard
            travelPackage={item}
            onPress={() =>
              navigation.navigate('Package', {
                packageId: item.id,
                minStartDate: searchArgs.minStartDate,
              })
            }
          />
        )}
        empty={emptyState}
      />
      {sheetName === 'filters' && (
        <FilterSheet
          searchArgs={searchArgs}
          onApply={closeSheet}
          onClose={() => closeSheet()}
        />
      )}
      {sheetName === 'sort' && (
        <SortSheet
          selectedSort={sort ?? 'recommended'}
          // Without a `sort` argument, the list is the one saved for offline use.
          onSelect={(newSort) =>
            closeSheet({
              sort: newSort === 'recommended' ? undefined : newSort,
            })
          }
          onClose={() => closeSheet()}
        />
      )}
    </Screen>
  );
}
