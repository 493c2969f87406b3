import { chunk, sumBy } from 'es-toolkit';
import type { ApiRequest } from '../../services/api/baseApi';
import { getEndpointDefinition } from '../../services/api/endpointDefinitions';
import { api } from '../../services/api/generatedApi';
import type { Page } from '../../services/api/pagedApi';
import { getFailure } from '../../services/api/requestFailure';
import type { AppStore } from '../store';
import type { CachedResponse } from './cachedResponses';
import { selectCachedResponse, type Endpoint } from './cachedSelectors';
import { CACHED_SCOPES, getCachedLocation } from './offlineSet';

const LIST_MAX_AGE_MS = 30 * 60_000;
const DETAIL_MAX_AGE_MS = 12 * 3_600_000;
// A batch of this many records takes under a second at 400 kbit/s.
const DETAIL_CHUNK_SIZE = 20;
// A full scope would evict the first details of a download to store its last.
const MAX_SCOPE_SHARE = 0.7;
const FATAL_FAILURE_CODES = ['unreachable', 'rate_limited'];

/** A mutation, so that a download has no cache entry and no live event repeats it. */
const { downloadRequest } = api.injectEndpoints({
  endpoints: (build) => ({
    downloadRequest: build.mutation<unknown, ApiRequest>({
      query: (request) => ({ ...request, isBackground: true }),
    }),
  }),
}).endpoints;

export interface Download {
  store: AppStore;
  /** After an abort, the functions below return only cached responses. */
  controller: AbortController;
}

/**
 * Sends the request unless its response was saved at or after `minCachedAt`.
 * Concurrent calls share one batch.
 */
export async function downloadResponse<Args, Data>(
  { store, controller }: Download,
  endpoint: Endpoint<Args, Data>,
  args: NoInfer<Args>,
  minCachedAt: number = Date.now() - LIST_MAX_AGE_MS,
): Promise<CachedResponse<Data> | undefined> {
  const cached = selectCachedResponse(store.getState(), endpoint, args);
  // A `savedAt` in the future means that the phone's clock was set back.
  if (cached && cached.savedAt >= minCachedAt && cached.savedAt <= Date.now())
    return cached;

  // The requests of the open screen go first.
  await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
  if (controller.signal.aborted) return cached;

  const request = getEndpointDefinition(endpoint.name).query(args);
  const { error } = await store.dispatch(
    downloadRequest.initiate(request, { track: false }),
  );
  if (error && FATAL_FAILURE_CODES.includes(getFailure(error).code))
    controller.abort();
  return selectCachedResponse(store.getState(), endpoint, args);
}

export async function downloadPages<
  Args extends { cursor?: string },
  Data extends Page,
>(
  download: Download,
  endpoint: Endpoint<Args, Data>,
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
  endpoint: Endpoint<{ id: string }, Data>,
  ids: string[],
): Promise<void> {
  const scope = getCachedLocation(endpoint.name, {})?.scope;
  const maxBytes = scope ? CACHED_SCOPES[scope].maxBytes * MAX_SCOPE_SHARE : 0;
  const minCachedAt = Date.now() - DETAIL_MAX_AGE_MS;
  let totalBytes = 0;
  for (const chunkIds of chunk(ids, DETAIL_CHUNK_SIZE)) {
    if (totalBytes >= maxBytes) return;
    const responses = await Promise.all(
      chunkIds.map((id) =>
        downloadResponse(download, endpoint, { id }, minCachedAt),
      ),
    );
    totalBytes += sumBy(responses, (response) => response?.byteCount ?? 0);
  }
}
