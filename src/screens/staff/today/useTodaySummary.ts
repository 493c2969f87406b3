import { useEffect } from 'react';
import { useQuery, type Query } from '../../../hooks/queries/useQuery';
import { useToday } from '../../../hooks/device/useServerTime';
import { api, type TodaySummary } from '../../../services/api/generatedApi';

/** Refetches at midnight, when balances become overdue without any server event. */
export function useTodaySummary(): Query<TodaySummary> {
  const today = useToday();
  const query = useQuery(api.endpoints.getTodaySummary, undefined);
  const fetchSummary = api.usePrefetch('getTodaySummary', { force: true });
  const isStale = query.data !== undefined && query.data.date < today;
  useEffect(() => {
    if (isStale) void fetchSummary();
  }, [isStale, fetchSummary]);
  return query;
}
