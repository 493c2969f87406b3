import { api } from '../../services/api/generatedApi';
import { formatPhone } from '../../utils/phoneNumbers';
import { useCurrentUser } from '../session/useSession';
import { usePagedQuery } from './usePagedQuery';
import { skipToken } from './useQuery';

/**
 * The formatted number of the profile, or else of the user's first listed booking. It is
 * empty until the bookings load, so a form passes it in `values`.
 */
export function useKnownPhone(): string {
  const user = useCurrentUser();
  const bookings = usePagedQuery(
    api.endpoints.listBookings,
    user ? {} : skipToken,
  ).data?.items;
  return formatPhone(user?.phone ?? bookings?.[0]?.leadPhone ?? '');
}
