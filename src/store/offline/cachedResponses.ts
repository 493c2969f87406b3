import { createAction, createReducer, type Reducer } from '@reduxjs/toolkit';
import { recordNotFound, responseReceived } from '../../services/api/baseApi';
import { isSessionEnd } from '../sessionSlice';
import { CACHED_SCOPES, type CachedScope } from './offlineSet';

export interface CachedResponse<Data = unknown> {
  data: Data;
  etag?: string;
  byteCount: number;
  /** In epoch milliseconds, by the phone's clock. */
  savedAt: number;
}

/** In insertion order, which is oldest first. */
export type CachedResponses = Record<string, CachedResponse>;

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

/** Evicts the oldest responses until the rest fit in `maxBytes`. */
function saveResponse(
  responses: CachedResponses,
  key: string,
  response: CachedResponse,
  maxBytes: number,
): void {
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
  const { maxBytes, isPrivate } = CACHED_SCOPES[scope];
  return createReducer<CachedResponses>({}, (builder) =>
    builder
      .addCase(cachedResponsesDiscarded, () => ({}))
      .addCase(cachedResponsesRemoved, (responses, { payload: keys }) => {
        for (const key of keys) delete responses[key];
      })
      .addCase(responseReceived, (responses, { payload }) => {
        const { location, ...response } = payload;
        if (location.scope !== scope) return;
        const byteCount = countBytes(JSON.stringify(response.data));
        saveResponse(
          responses,
          location.key,
          { ...response, byteCount },
          maxBytes,
        );
      })
      .addCase(recordNotFound, (responses, { payload: { location } }) => {
        if (location.scope === scope) delete responses[location.key];
      })
      .addMatcher(isSessionEnd, (responses) => (isPrivate ? {} : responses)),
  );
}
