import { skipToken, type SkipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import {
  getFailure,
  type RequestFailure,
} from '../services/api/requestFailure';
import type { FetchableEndpoint, Page } from '../store/offline/downloader';
import { selectSavedResponse } from '../store/offline/savedSelectors';
import { useAppStore, type AppStore } from '../store/store';
import { useQuery, type Query, type QueryEndpoint } from './useQuery';

export type { Page };

interface PagedEndpoint<Args, Data>
  extends QueryEndpoint<Args, Data>, FetchableEndpoint<Args, Data> {}

export interface PagedQuery<Data> extends Query<Data> {
  hasMore: boolean;
  nextPageFailure: RequestFailure | undefined;
  loadNextPage: () => void;
}

/** The pages after the first, for the arguments in `argsJson`. */
interface LaterPages {
  argsJson: string;
  requestedCount: number;
  pages: Page[];
  failure?: RequestFailure;
}

/** Falls back to the page that is saved on the phone. */
async function fetchPage<Args, Data>(
  store: AppStore,
  endpoint: PagedEndpoint<Args, Data>,
  args: NoInfer<Args>,
): Promise<Data> {
  try {
    return await store
      .dispatch(endpoint.initiate(args, { subscribe: false }))
      .unwrap();
  } catch (error) {
    const saved = selectSavedResponse(store.getState(), endpoint, args);
    if (!saved) throw error;
    return saved.data;
  }
}

async function fetchLaterPages<Args, Data extends Page>(
  store: AppStore,
  endpoint: PagedEndpoint<Args, Data>,
  {
    args,
    firstCursor,
    pageCount,
  }: { args: Args; firstCursor?: string | null; pageCount: number },
): Promise<Page[]> {
  const pages: Page[] = [];
  let cursor = firstCursor;
  while (cursor && pages.length < pageCount) {
    const page: Page = await fetchPage(store, endpoint, { ...args, cursor });
    pages.push(page);
    cursor = page.nextCursor;
  }
  return pages;
}

function mergePages<Data extends Page>(
  firstPage: Data,
  laterPages: Page[],
): Data {
  if (laterPages.length === 0) return firstPage;
  // While the later pages reload, an item can be on two of them.
  const itemsById = new Map(
    [firstPage, ...laterPages]
      .flatMap((page) => page.items)
      .map((item) => [item.id, item]),
  );
  return {
    ...firstPage,
    items: [...itemsById.values()],
    nextCursor: laterPages.at(-1)?.nextCursor ?? null,
  };
}

/**
 * Reads a list route, with the items of every loaded page in `data`. When the first
 * page is refetched, the later ones follow from its new cursor, so none has a gap.
 */
export function usePagedQuery<
  Args extends { cursor?: string },
  Data extends Page,
>(
  endpoint: PagedEndpoint<Args, Data>,
  args: NoInfer<Args> | SkipToken,
): PagedQuery<Data> {
  const store = useAppStore();
  const firstPage = useQuery(endpoint, args);
  const argsJson = args === skipToken ? '' : JSON.stringify(args);
  const [later, setLater] = useState<LaterPages>({
    argsJson,
    requestedCount: 0,
    pages: [],
  });
  if (later.argsJson !== argsJson)
    setLater({ argsJson, requestedCount: 0, pages: [] });

  const firstCursor = firstPage.data?.nextCursor;
  const pageCount = later.requestedCount;
  useEffect(() => {
    if (pageCount === 0) return;
    let isCurrent = true;
    fetchLaterPages(store, endpoint, {
      args: JSON.parse(argsJson) as Args,
      firstCursor,
      pageCount,
    }).then(
      (pages) =>
        isCurrent &&
        setLater({ argsJson, requestedCount: pages.length, pages }),
      (error: unknown) =>
        isCurrent &&
        setLater((current) => ({
          ...current,
          requestedCount: current.pages.length,
          failure: getFailure(error),
        })),
    );
    return () => {
      isCurrent = false;
    };
  }, [store, endpoint, argsJson, firstCursor, pageCount, firstPage.fetchedAt]);

  const data = firstPage.data && mergePages(firstPage.data, later.pages);
  const hasMore = Boolean(data?.nextCursor);
  return {
    ...firstPage,
    data,
    hasMore,
    nextPageFailure: later.failure,
    loadNextPage() {
      const isLoading = later.requestedCount > later.pages.length;
      if (!hasMore || isLoading) return;
      setLater((current) => ({
        ...current,
        requestedCount: current.pages.length + 1,
        failure: undefined,
      }));
    },
  };
}
