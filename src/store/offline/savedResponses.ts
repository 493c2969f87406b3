import { createReducer, isFulfilled, type Reducer } from '@reduxjs/toolkit';
import { isSessionEnd } from '../sessionSlice';
import {
  getSavedLocation,
  SAVED_SCOPES,
  type SavedLocation,
  type SavedScope,
} from './offlineSet';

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
  { scope, key }: SavedLocation,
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
    if (totalBytes <= SAVED_SCOPES[scope].maxBytes) return;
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
        SAVED_SCOPES[scope].isPrivate ? {} : responses,
      )
      .addMatcher(isFulfilled(), (responses, { payload, meta }) => {
        const { endpointName, originalArgs } = meta.arg as QueryArgument;
        const location = getSavedLocation(endpointName, originalArgs);
        if (location?.scope === scope)
          saveResponse(responses, location, payload);
      }),
  );
}
