import {
  skipToken,
  type SkipToken,
  type TypedUseQuery,
} from '@reduxjs/toolkit/query/react';
import type { BaseQuery } from '../../services/api/baseApi';
import {
  getFailure,
  type RequestFailure,
} from '../../services/api/requestFailure';
import {
  selectCachedResponse,
  type Endpoint,
} from '../../store/offline/cachedSelectors';
import { useAppSelector } from '../../store/store';

export { skipToken };

export interface QueryEndpoint<Args, Data> extends Endpoint<Args, Data> {
  useQuery: NoInfer<TypedUseQuery<Data, Args, BaseQuery>>;
}

export interface Query<Data> {
  /** The latest response, or else the cached one. */
  data: Data | undefined;
  /** Can be set beside `data`, when a refetch has failed. */
  failure: RequestFailure | undefined;
  isFetching: boolean;
  /** Changes with each successful response. */
  fetchedAt?: number;
  refetch: () => Promise<unknown>;
}

/** Reads a generated endpoint: `useQuery(api.endpoints.getPackage, { id })`. */
export function useQuery<Args, Data>(
  endpoint: QueryEndpoint<Args, Data>,
  args: NoInfer<Args> | SkipToken,
): Query<Data> {
  const { currentData, error, isFetching, fulfilledTimeStamp, refetch } =
    endpoint.useQuery(args);
  const failure = error ? getFailure(error) : undefined;

  const needsCachedData =
    args !== skipToken &&
    currentData === undefined &&
    failure?.code !== 'not_found';
  const cachedData = useAppSelector((state) =>
    needsCachedData
      ? selectCachedResponse(state, endpoint, args)?.data
      : undefined,
  );

  return {
    data: currentData ?? cachedData,
    failure,
    isFetching,
    fetchedAt: fulfilledTimeStamp,
    refetch: async () => args !== skipToken && refetch(),
  };
}

/** One query that has data once both have. */
export function combineQueries<First, Second>(
  first: Query<First>,
  second: Query<Second>,
): Query<[First, Second]> {
  return {
    data:
      first.data === undefined || second.data === undefined
        ? undefined
        : [first.data, second.data],
    failure: first.failure ?? second.failure,
    isFetching: first.isFetching || second.isFetching,
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  };
}
