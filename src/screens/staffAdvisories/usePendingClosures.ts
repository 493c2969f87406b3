import { useQuery } from '../../hooks/useQuery';
import { api } from '../../services/api/generatedApi';

interface PendingClosures {
  advisoryIds: string[];
  bookingCount: number;
}

/** The closures that bookings have not answered, in the newest page of advisories. */
export function usePendingClosures(): PendingClosures {
  const { data } = useQuery(api.endpoints.listStaffAdvisories, {});
  const closures = (data?.items ?? []).filter(
    ({ pendingCount }) => pendingCount > 0,
  );
  return {
    advisoryIds: closures.map(({ id }) => id),
    bookingCount: closures.reduce(
      (total, { pendingCount }) => total + pendingCount,
      0,
    ),
  };
}
