import { useQuery } from '../../../hooks/queries/useQuery';
import { api } from '../../../services/api/generatedApi';

/** The closures that bookings have not answered, in the newest page of advisories. */
export function usePendingClosureIds(): string[] {
  const { data } = useQuery(api.endpoints.listStaffAdvisories, {});
  return (data?.items ?? [])
    .filter(({ pendingCount }) => pendingCount > 0)
    .map(({ id }) => id);
}
