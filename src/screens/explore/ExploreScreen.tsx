import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import {
  listParameterParts,
  mergeFilters,
  removeParts,
  type FilterKind,
} from '../../../server/src/shared/searchParts';
import { EmptyCatalogue } from '../../components/catalogue/EmptyCatalogue';
import {
  PACKAGE_CARD_HEIGHT,
  PackageCard,
} from '../../components/catalogue/PackageCard';
import { IconButton } from '../../components/controls/IconButton';
import { Header } from '../../components/layout/Header';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { t } from '../../i18n/i18n';
import type { TabScreenProps } from '../../routes/screenProps';
import type {
  ListPackagesApiArg,
  SearchPart,
} from '../../services/api/generatedApi';
import { CategoryChips } from './CategoryChips';
import { ExploreSearchField } from './ExploreSearchField';
import { FilterSheet } from './FilterSheet';
import { NoMatches } from './NoMatches';
import { ResultsHeader } from './ResultsHeader';
import { buildRemoval, selectParts } from './searchEdits';
import { SortSheet } from './SortSheet';
import { usePackageSearch } from './usePackageSearch';

type SheetName = 'filters' | 'sort';

const SHEET_KINDS: FilterKind[] = ['price', 'length', 'dates', 'deal'];

export function ExploreScreen({
  navigation,
  route,
}: TabScreenProps<'Explore'>): ReactNode {
  const { shouldFocusSearch, search = '', ...filters } = route.params ?? {};
  const phrase = search.trim();
  const searchArgs = { ...filters, search: phrase || undefined };
  const { query, phraseParts, isOffline } = usePackageSearch(searchArgs);
  const parameterParts = listParameterParts(filters);
  const sheetParts = selectParts(
    [...parameterParts, ...phraseParts],
    SHEET_KINDS,
  );
  const phraseFilters = mergeFilters(phraseParts);
  const sort = filters.sort ?? phraseFilters.sort ?? 'recommended';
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

  function removeSearchParts(parts: SearchPart[]): void {
    navigation.setParams(buildRemoval(phrase, parts));
  }

  /** A control replaces what the phrase says about its `kinds` of filter. */
  function applyControl(kinds: FilterKind[], args: ListPackagesApiArg): void {
    navigation.setParams({
      ...buildRemoval(phrase, selectParts(phraseParts, kinds)),
      ...args,
    });
    setSheetName(undefined);
  }

  const header = (
    <Header
      title={t('explore.title')}
      actions={
        <>
          <IconButton
            icon="play-circle-outline"
            label={t('reels.title')}
            variant="header"
            onPress={() => navigation.navigate('Reels')}
          />
          <IconButton
            icon="map-outline"
            label={t('map.open')}
            variant="header"
            onPress={() => navigation.navigate('Map')}
          />
        </>
      }
    >
      <ExploreSearchField
        ref={searchInputRef}
        appliedText={search}
        hasFilters={sheetParts.length > 0}
        onSearch={(text) => navigation.setParams({ search: text })}
        onOpenFilters={() => openSheet('filters')}
      />
    </Header>
  );

  const emptyState =
    phrase !== '' || parameterParts.length > 0 ? (
      <NoMatches
        phrase={phrase}
        suggestions={query.data?.suggestions ?? []}
        isOffline={isOffline}
        onRemove={removeSearchParts}
        onClear={() => navigation.replaceParams({})}
        onAsk={() =>
          navigation.navigate('Enquiry', {
            message: phrase && t('enquiry.searchMessage', { search: phrase }),
          })
        }
      />
    ) : (
      <EmptyCatalogue onOpenMap={() => navigation.navigate('Map')} />
    );

  return (
    <Screen isTab hasTrips={Boolean(query.data?.items.length)} header={header}>
      <CategoryChips
        selectedCategory={filters.category ?? phraseFilters.category}
        onSelect={(category) => applyControl(['category'], { category })}
      />
      <PagedList
        // A new search starts at the top of its results.
        key={JSON.stringify(searchArgs)}
        query={query}
        itemHeight={PACKAGE_CARD_HEIGHT}
        header={
          <ResultsHeader
            phrase={phrase}
            filterParts={[
              ...selectParts(phraseParts, ['category']),
              ...sheetParts,
            ]}
            totalCount={query.data?.totalCount}
            sort={sort}
            onRemovePart={(part) => removeSearchParts([part])}
            onOpenSort={() => openSheet('sort')}
          />
        }
        renderItem={(item) => (
          <PackageCard
            travelPackage={item}
            onPress={() =>
              navigation.navigate('Package', {
                packageId: item.id,
                minStartDate:
                  filters.minStartDate ?? phraseFilters.minStartDate,
              })
            }
          />
        )}
        empty={emptyState}
      />
      {sheetName === 'filters' && (
        <FilterSheet
          searchArgs={{
            ...searchArgs,
            search: removeParts(phrase, sheetParts) || undefined,
          }}
          filters={mergeFilters(sheetParts)}
          onApply={(newFilters) => applyControl(SHEET_KINDS, newFilters)}
          onClose={() => setSheetName(undefined)}
        />
      )}
      {sheetName === 'sort' && (
        <SortSheet
          selectedSort={sort}
          // Without a `sort` argument, the list is the one saved for offline use.
          onSelect={(newSort) =>
            applyControl(['sort'], {
              sort: newSort === 'recommended' ? undefined : newSort,
            })
          }
          onClose={() => setSheetName(undefined)}
        />
      )}
    </Screen>
  );
}
