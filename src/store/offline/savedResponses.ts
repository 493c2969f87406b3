import {
  createAction,
  createReducer,
  isFulfilled,
  isRejectedWithValue,
  type Reducer,
} from '@reduxjs/toolkit';
import { getFailure } from '../../services/api/requestFailure';
import { isSessionEnd } from '../sessionSlice';
import {
  getSavedLocation,
  SAVED_SCOPES,
  type SavedLocation,
  type SavedScope,
} from './offlineSet';

export interface SavedResponse<Data = unknown> {
  data: Data;
  byteCount: number;
  /** In epoch milliseconds, by the phone's clock. */
  savedAt: number;
}

/** In insertion order, which is oldest first. */
export type SavedResponses = Record<string, SavedResponse>;

/** What RTK Query adds to the action of a settled request. */
interface RequestMeta {
  arg: { endpointName: string; originalArgs: unknown };
  fulfilledTimeStamp?: number;
}

export const savedResponsesDiscarded = createAction(
  'offline/savedResponsesDiscarded',
);

/** The payload lists keys, which are unique across the scopes. */
export const savedResponsesRemoved = createAction<string[]>(
  'offline/savedResponsesRemoved',
);

export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

function getRequestLocation({ arg }: RequestMeta): SavedLocation | undefined {
  return getSavedLocation(arg.endpointName, arg.originalArgs);
}

function saveResponse(
  responses: SavedResponses,
  { scope, key }: SavedLocation,
  response: SavedResponse,
): void {
  const { maxBytes } = SAVED_SCOPES[scope];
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
export function createSavedResponsesReducer(
  scope: SavedScope,
): Reducer<SavedResponses> {
  return createReducer<SavedResponses>({}, (builder) =>
    builder
      .addCase(savedResponsesDiscarded, () => ({}))
      .addCase(savedResponsesRemoved, (responses, { payload: keys }) => {
        for (const key of keys) delete responses[key];
      })
      .addMatcher(isSessionEnd, (responses) =>
        SAVED_SCOPES[scope].isPrivate ? {} : responses,
      )
      .addMatcher(isFulfilled(), (responses, action) => {
        const meta = action.meta as RequestMeta;
        const location = getRequestLocation(meta);
        if (location?.scope !== scope) return;
        saveResponse(responses, location, {
          data: action.payload,
          byteCount: countBytes(JSON.stringify(action.payload)),
          savedAt: meta.fulfilledTimeStamp ?? 0,
        });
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
