import {
  createAction,
  createReducer,
  isFulfilled,
  isRejectedWithValue,
  type Reducer,
} from '@reduxjs/toolkit';
import type { InfiniteData } from '@reduxjs/toolkit/query';
import {
  buildPageArgs,
  pagedApi,
  type ListRequest,
} from '../../services/api/pagedApi';
import { getFailure } from '../../services/api/requestFailure';
import { isSessionEnd } from '../sessionSlice';
import {
  getCachedLocation,
  CACHED_SCOPES,
  type CachedLocation,
  type CachedScope,
} from './offlineSet';

export interface CachedResponse<Data = unknown> {
  data: Data;
  byteCount: number;
  /** In epoch milliseconds, by the phone's clock. */
  savedAt: number;
}

/** In insertion order, which is oldest first. */
export type CachedResponses = Record<string, CachedResponse>;

/** What RTK Query adds to the action of a settled request. */
interface RequestMeta {
  arg: { endpointName: string; originalArgs: unknown; direction?: string };
  fulfilledTimeStamp?: number;
}

export const cachedResponsesDiscarded = createAction(
  'offline/savedResponsesDiscarded',
);

/** The payload lists keys, which are unique across the scopes. */
export const cachedResponsesRemoved = createAction<string[]>(
  'offline/savedResponsesRemoved',
);

export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

function isPagedRequest({ arg }: RequestMeta): boolean {
  return arg.endpointName === pagedApi.endpoints.listPages.name;
}

/** A page is cached as a response of its generated endpoint; by default the first. */
function getRequestLocation(
  meta: RequestMeta,
  cursor: string | null = null,
): CachedLocation | undefined {
  const { arg } = meta;
  if (!isPagedRequest(meta))
    return getCachedLocation(arg.endpointName, arg.originalArgs);
  const { endpointName, args } = arg.originalArgs as ListRequest;
  return getCachedLocation(endpointName, buildPageArgs(args, cursor));
}

function listNewResponses(
  meta: RequestMeta,
  payload: unknown,
): { location: CachedLocation | undefined; data: unknown }[] {
  if (!isPagedRequest(meta))
    return [{ location: getRequestLocation(meta), data: payload }];

  const { pages, pageParams } = payload as InfiniteData<unknown, string | null>;
  const responses = pages.map((data, index) => ({
    location: getRequestLocation(meta, pageParams[index]),
    data,
  }));
  // With a `direction`, the payload repeats the pages that were fetched earlier.
  return meta.arg.direction ? responses.slice(-1) : responses;
}

function saveResponse(
  responses: CachedResponses,
  { scope, key }: CachedLocation,
  response: CachedResponse,
): void {
  const { maxBytes } = CACHED_SCOPES[scope];
  delete responses[key];
  if (response.byteCount > maxBytes) return;
  responses[key] = response;

  const entries = Object.entries(responses);
  let totalBytes = entries.reduce(
    (sum, [, { byteCount }]) => sum + byteCount,
    0,
  );
  for (const [oldestKey, { byteCount }] of entries) {
    if (totalBytes <= maxBytes) return;
    delete responses[oldestKey];
    totalBytes -= byteCount;
  }
}

/**
 * Keeps the last good response of each query in the offline set. RTK Query's own
 * cache cannot serve here: it drops an unused entry when its tag is invalidated.
 */
export function createCachedResponsesReducer(
  scope: CachedScope,
): Reducer<CachedResponses> {
  return createReducer<CachedResponses>({}, (builder) =>
    builder
      .addCase(cachedResponsesDiscarded, () => ({}))
      .addCase(cachedResponsesRemoved, (responses, { payload: keys }) => {
        for (const key of keys) delete responses[key];
      })
      .addMatcher(isSessionEnd, (responses) =>
        CACHED_SCOPES[scope].isPrivate ? {} : responses,
      )
      .addMatcher(isFulfilled(), (responses, action) => {
        const meta = action.meta as RequestMeta;
        for (const { location, data } of listNewResponses(
          meta,
          action.payload,
        )) {
          if (location?.scope !== scope) continue;
          saveResponse(responses, location, {
            data,
            byteCount: countBytes(JSON.stringify(data)),
            savedAt: meta.fulfilledTimeStamp ?? 0,
          });
        }
      })
      .addMatcher(isRejectedWithValue(), (responses, { payload, meta }) => {
        const location = getRequestLocation(meta as RequestMeta);
        if (
          location?.scope === scope &&
          getFailure(payload).code === 'not_found'
        )
          delete responses[location.key];
      }),
  );
}
