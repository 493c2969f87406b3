import {
  isFulfilled,
  isRejectedWithValue,
  type Middleware,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { getEndpointDefinition } from '../services/api/endpointDefinitions';
import { api } from '../services/api/generatedApi';

type ApiState = Parameters<typeof api.util.selectInvalidatedBy>[0];
type Tags = Parameters<typeof api.util.selectInvalidatedBy>[1];

function listInvalidatedTags(action: unknown): Tags {
  if (api.util.invalidateTags.match(action)) return action.payload;
  if (!isFulfilled(action) && !isRejectedWithValue(action)) return [];
  const { endpointName } = action.meta.arg as { endpointName: string };
  return getEndpointDefinition(endpointName).invalidatesTags ?? [];
}

/**
 * RTK Query's invalidation skips a running query, whose response can predate the change.
 * This sends each such query again once the running ones have settled.
 */
export const repeatRunningQueries: Middleware<
  object,
  ApiState,
  ThunkDispatch<ApiState, unknown, UnknownAction>
> =
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    const tags = listInvalidatedTags(action);
    if (tags.length === 0) return next(action);

    const runningQueries = dispatch(api.util.getRunningQueriesThunk());
    void Promise.all(runningQueries).then(() => {
      const staleKeys = api.util
        .selectInvalidatedBy(getState(), tags)
        .map(({ queryCacheKey }) => queryCacheKey);
      for (const query of runningQueries) {
        if (staleKeys.includes(query.queryCacheKey)) void query.refetch();
      }
    });
    return next(action);
  };
