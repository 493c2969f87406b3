import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { api } from '../../services/api/generatedApi';
import type { Page } from '../../services/api/pagedApi';
import { getFailure } from '../../services/api/requestFailure';
import type { AppState, AppStore } from '../store';
import { getCachedLocation, CACHED_SCOPES } from './offlineSet';
import type { CachedResponse } from './cachedResponses';
import { selectCachedResponse, type Endpoint } from './cachedSelectors';

// Keeps a download well under the server's limit of 600 requests a minute.
const REQUEST_INTERVAL_MS = 150;
const LIST_MAX_AGE_MS = 30 * 60_000;
const DETAIL_MAX_AGE_MS = 12 * 3_600_000;
// A full scope would evict the first details of a download to store its last.
const MAX_SCOPE_SHARE = 0.8;
const FATAL_FAILURE_CODES = ['unreachable', 'rate_limited'];

interface FetchableEndpoint<Args, Data> extends Endpoint<Args, Data> {
  initiate: NoInfer<
    (
      args: Args,
      options: { subscribe: false; forceRefetch?: boolean },
    ) => ThunkAction<
      { unwrap(): Promise<Data> },
      AppState,
      unknown,
      UnknownAction
    >
  >;
}

export interface Download {
  store: AppStore;
  /** Once it is aborted, the functions below return only what is already saved. */
  controller: AbortController;
}

/** Lets the requests of the open screen go first. */
async function waitUntilIdle(store: AppStore): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, REQUEST_INTERVAL_MS));
  await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
}

/** Sends the request unless its response was saved at or after `minCachedAt`. */
export async function downloadResponse<Args, Data>(
  { store, controller }: Download,
  endpoint: FetchableEndpoint<Args, Data>,
  args: NoInfer<Args>,
  minCachedAt: number = Date.now() - LIST_MAX_AGE_MS,
): Promise<CachedResponse<Data> | undefined> {
  const cached = selectCachedResponse(store.getState(), endpoint, args);
  // A `savedAt` in the future means that the phone's clock was set back.
  if (cached && cached.savedAt >= minCachedAt && cached.savedAt <= Date.now())
    return cached;

  if (!controller.signal.aborted) await waitUntilIdle(store);
  if (controller.signal.aborted) return cached;
  try {
    await store
      .dispatch(
        endpoint.initiate(args, { subscribe: false, forceRefetch: true }),
      )
      .unwrap();
  } catch (error) {
    if (FATAL_FAILURE_CODES.includes(getFailure(error).code))
      controller.abort();
  }
  return selectCachedResponse(store.getState(), endpoint, args);
}

export async function downloadPages<
  Args extends { cursor?: string },
  Data extends Page,
>(
  download: Download,
  endpoint: FetchableEndpoint<Args, Data>,
  args: NoInfer<Args>,
  maxPageCount: number,
): Promise<Data['items'][number][]> {
  const pages: Data[] = [];
  let page = await downloadResponse(download, endpoint, args);
  while (page) {
    pages.push(page.data);
    const cursor: string | null = page.data.nextCursor;
    if (!cursor || pages.length === maxPageCount) break;
    // A page that is older than the one before it could leave a gap.
    page = await downloadResponse(
      download,
      endpoint,
      { ...args, cursor },
      page.savedAt,
    );
  }
  return pages.flatMap(({ items }) => items);
}

/** Downloads the records of `ids` in order, for as long as their scope has room. */
export async function downloadDetails<Data>(
  download: Download,
  endpoint: FetchableEndpoint<{ id: string }, Data>,
  ids: string[],
): Promise<void> {
  const minCachedAt = Date.now() - DETAIL_MAX_AGE_MS;
  let totalBytes = 0;
  for (const id of ids) {
    const scope = getCachedLocation(endpoint.name, { id })?.scope;
    if (!scope || totalBytes > CACHED_SCOPES[scope].maxBytes * MAX_SCOPE_SHARE)
      return;
    const cached = await downloadResponse(
      download,
      endpoint,
      { id },
      minCachedAt,
    );
    totalBytes += cached?.byteCount ?? 0;
  }
}
