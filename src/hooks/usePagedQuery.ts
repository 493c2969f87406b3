import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import {
  getFailure,
  type RequestFailure,
} from '../services/api/requestFailure';
import {
  useAppDispatch,
  type AppDispatch,
  type AppState,
} from '../store/store';
import { useQuery, type Query, type QueryEndpoint } from './useQuery';

export interface Page {
  items: { id: string }[];
  nextCursor: string | null;
}

interface PagedEndpoint<Args, Data> extends QueryEndpoint<Args, Data> {
  initiate: NoInfer<
    (
      args: Args,
      options: { subscribe: false },
    ) => ThunkAction<
      { unwrap(): Promise<Data> },
      AppState,
      unknown,
      UnknownAction
    >
  >;
}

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

async function fetchLaterPages<Args, Data extends Page>(
  dispatch: AppDispatch,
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
    const page = await dispatch(
      endpoint.initiate({ ...args, cursor }, { subscribe: false }),
    ).unwrap();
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
>(endpoint: PagedEndpoint<Args, Data>, args: NoInfer<Args>): PagedQuery<Data> {
  const dispatch = useAppDispatch();
  const firstPage = useQuery(endpoint, args);
  const argsJson = JSON.stringify(args);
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
    fetchLaterPages(dispatch, endpoint, {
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
  }, [
    dispatch,
    endpoint,
    argsJson,
    firstCursor,
    pageCount,
    firstPage.fetchedAt,
  ]);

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
