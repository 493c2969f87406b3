import { skipToken, type SkipToken } from '@reduxjs/toolkit/query';
import { uniqBy } from 'es-toolkit';
import { shallowEqual } from 'react-redux';
import {
  pagedApi,
  type ListRequest,
  type Page,
} from '../../services/api/pagedApi';
import {
  getFailure,
  type RequestFailure,
} from '../../services/api/requestFailure';
import {
  selectCachedPages,
  type Endpoint,
} from '../../store/offline/cachedSelectors';
import {
  useAppDispatch,
  useAppSelector,
  type AppDispatch,
} from '../../store/store';
import type { Query } from './useQuery';

export type { Page };

const { listPages } = pagedApi.endpoints;

export interface PagedQuery<Data> extends Query<Data> {
  hasMore: boolean;
  nextPageFailure: RequestFailure | undefined;
  loadNextPage: () => void;
}

function mergePages<Data extends Page>(pages: Data[]): Data | undefined {
  const [firstPage] = pages;
  if (!firstPage || pages.length === 1) return firstPage;
  // An item whose sort key changed between two requests is on both pages.
  const items = uniqBy(
    pages.flatMap((page) => page.items),
    ({ id }) => id,
  );
  return { ...firstPage, items, nextCursor: pages.at(-1)?.nextCursor ?? null };
}

/** Waits for a running refetch, which the request would otherwise only join. */
async function fetchNextPage(
  dispatch: AppDispatch,
  request: ListRequest,
): Promise<void> {
  await dispatch(pagedApi.util.getRunningQueryThunk('listPages', request));
  await dispatch(
    listPages.initiate(request, { direction: 'forward', subscribe: false }),
  );
}

/**
 * Reads a generated list endpoint, with the items of every loaded page in `data`.
 * Before the first response and after a failure, the cached pages continue the list.
 */
export function usePagedQuery<
  Args extends { cursor?: string },
  Data extends Page,
>(
  endpoint: Endpoint<Args, Data>,
  args: NoInfer<Args> | SkipToken,
): PagedQuery<Data> {
  const dispatch = useAppDispatch();
  const request =
    args === skipToken ? undefined : { endpointName: endpoint.name, args };
  const query = listPages.useInfiniteQuery(request ?? skipToken);
  const failure = query.error ? getFailure(query.error) : undefined;

  const fetchedPages = (query.currentData?.pages ?? []) as Data[];
  const nextCursor = fetchedPages.at(-1)?.nextCursor;
  const needsCachedPages =
    fetchedPages.length === 0 || (failure !== undefined && nextCursor !== null);
  const cachedPages = useAppSelector(
    (state) =>
      request && needsCachedPages
        ? selectCachedPages(state, endpoint, {
            ...request.args,
            cursor: nextCursor ?? undefined,
          }).map(({ data }) => data)
        : [],
    shallowEqual,
  );

  const data = mergePages([...fetchedPages, ...cachedPages]);
  const hasMore = Boolean(data?.nextCursor);
  return {
    data,
    failure,
    isFetching: query.isFetching,
    refetch: async () => request && query.refetch(),
    hasMore,
    nextPageFailure:
      hasMore && query.isFetchNextPageError ? failure : undefined,
    loadNextPage() {
      if (request && hasMore && !query.isFetchingNextPage)
        void fetchNextPage(dispatch, request);
    },
  };
}
