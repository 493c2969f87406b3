import { parseSearchPhrase } from '../../../server/src/shared/searchPhrase';
import { CATEGORIES } from '../../components/catalogue/categories';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import {
  usePagedQuery,
  type PagedQuery,
} from '../../hooks/queries/usePagedQuery';
import { useToday } from '../../hooks/device/useServerTime';
import {
  api,
  type Category,
  type ListPackagesApiArg,
  type PackagePage,
  type PackageSummary,
  type SearchPart,
} from '../../services/api/generatedApi';
import {
  selectCachedPages,
  selectCachedResponse,
} from '../../store/offline/cachedSelectors';
import { useAppStore, type AppState } from '../../store/store';
import {
  searchCachedCatalogue,
  type CachedCatalogue,
} from './searchCachedCatalogue';

const { listPackages, listDestinations, getPackage } = api.endpoints;

export interface PackageSearch {
  query: PagedQuery<PackagePage>;
  phraseParts: SearchPart[];
  /** The result is from the cached catalogue, and not from the server. */
  isOffline: boolean;
}

function listCachedPackages(
  state: AppState,
  category: Category | undefined,
): PackageSummary[] {
  return selectCachedPages(state, listPackages, { category }).flatMap(
    ({ data }) => data.items,
  );
}

function searchCache(
  state: AppState,
  args: ListPackagesApiArg,
): PackagePage | undefined {
  // In a large catalogue, the categories' lists reach further than the list of all.
  const packages = [undefined, ...CATEGORIES]
    .flatMap((category) => listCachedPackages(state, category))
    .filter(
      (summary, index, all) =>
        all.findIndex(({ id }) => id === summary.id) === index,
    );
  if (packages.length === 0) return undefined;

  const catalogue: CachedCatalogue = {
    packages,
    destinations:
      selectCachedResponse(state, listDestinations, undefined)?.data.items ??
      [],
    listDepartures: (id) =>
      selectCachedResponse(state, getPackage, { id })?.data.departures,
  };
  const nowMs = Date.now() + state.serverClock.offsetMs;
  return searchCachedCatalogue(catalogue, args, nowMs);
}

/** Searches on the server, or in the cached catalogue while the server is unreachable. */
export function usePackageSearch(args: ListPackagesApiArg): PackageSearch {
  const query = usePagedQuery(listPackages, args);
  const store = useAppStore();
  const today = useToday();
  const isUnreachable = !useIsOnline() || query.failure?.code === 'unreachable';

  // The cache cannot change while the server is unreachable, so it needs no subscription.
  const cachedPage =
    !query.data && isUnreachable
      ? searchCache(store.getState(), args)
      : undefined;
  return {
    query: cachedPage ? { ...query, data: cachedPage } : query,
    // Parsing here too keeps the chips on screen until the response arrives.
    phraseParts:
      query.data?.phraseParts ??
      parseSearchPhrase(args.search ?? '', today).parts,
    isOffline: cachedPage !== undefined,
  };
}
