import { useLatestData } from './useLatestData';
import type { Query } from './useQuery';

export interface RetainedQuery<Data> extends Query<Data> {
  /** `data` answers earlier arguments, so nothing may be submitted from it. */
  isStale: boolean;
}

/** Keeps the previous response while `query` loads new arguments, but not after it fails. */
export function useRetainedQuery<Data>(
  query: Query<Data>,
): RetainedQuery<Data> {
  const latestData = useLatestData(query.data);
  const isStale = query.data === undefined;
  const hasFailed = query.failure !== undefined && !query.isFetching;
  return { ...query, data: hasFailed ? query.data : latestData, isStale };
}
