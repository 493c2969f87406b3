import { createReducer, isFulfilled, type Reducer } from '@reduxjs/toolkit';
import { isSessionEnd } from '../sessionSlice';
import { getSavedLocation, type SavedScope } from './offlineSet';

// Each scope is one AsyncStorage entry, and Android cannot read an entry over 2 MB.
const MAX_SCOPE_BYTES = 1_500_000;

interface SavedResponse {
  data: unknown;
  byteCount: number;
}

/** In insertion order, which is oldest first. */
export type SavedResponses = Record<string, SavedResponse>;

interface QueryArgument {
  endpointName: string;
  originalArgs: unknown;
}

function saveResponse(
  responses: SavedResponses,
  key: string,
  data: unknown,
): void {
  delete responses[key];
  responses[key] = {
    data,
    byteCount: new TextEncoder().encode(JSON.stringify(data)).length,
  };

  const entries = Object.entries(responses);
  let totalBytes = entries.reduce(
    (sum, [, { byteCount }]) => sum + byteCount,
    0,
  );
  for (const [oldestKey, { byteCount }] of entries) {
    if (totalBytes <= MAX_SCOPE_BYTES) return;
    delete responses[oldestKey];
    totalBytes -= byteCount;
  }
}

/**
 * Keeps the last good response of each query in the offline set. RTK Query's own
 * cache cannot serve here: it drops an unused entry when its tag is invalidated.
 */
export function createSavedResponsesReducer(
  scope: SavedScope,
): Reducer<SavedResponses> {
  return createReducer<SavedResponses>({}, (builder) =>
    builder
      .addMatcher(isSessionEnd, (responses) =>
        scope === 'savedAccount' ? {} : responses,
      )
      .addMatcher(isFulfilled(), (responses, { payload, meta }) => {
        const { endpointName, originalArgs } = meta.arg as QueryArgument;
        const location = getSavedLocation(endpointName, originalArgs);
        if (location?.scope === scope)
          saveResponse(responses, location.key, payload);
      }),
  );
}
