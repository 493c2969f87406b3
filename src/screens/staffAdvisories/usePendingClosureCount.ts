import { useQuery } from '../../hooks/useQuery';
import { api } from '../../services/api/generatedApi';

/** Counts the bookings that have not answered a closure, in the newest page of advisories. */
export function usePendingClosureCount(): number {
  const { data } = useQuery(api.endpoints.listStaffAdvisories, {});
  return (data?.items ?? []).reduce(
    (total, { pendingCount }) => total + pendingCount,
    0,
  );
}
