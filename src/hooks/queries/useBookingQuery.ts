import { api, type Booking } from '../../services/api/generatedApi';
import { selectCachedBooking } from '../../store/offline/cachedSelectors';
import { useAppSelector } from '../../store/store';
import { useQuery, type Query } from './useQuery';
import { useHasPassed } from '../device/useServerTime';
import { getOpenHoldEnd } from '../../components/booking/bookingStatus';

const ENDED_HOLD_POLL_INTERVAL_MS = 3_000;

/** Until `getBooking` answers, falls back to the booking in the cached `listBookings` pages. */
export function useBookingQuery(bookingId: string): Query<Booking> {
  const query = useQuery(api.endpoints.getBooking, { id: bookingId });
  const needsCachedData =
    query.fetchedAt === undefined && query.failure?.code !== 'not_found';
  const cachedBooking = useAppSelector((state) =>
    needsCachedData ? selectCachedBooking(state, bookingId) : undefined,
  );
  const booking = cachedBooking ?? query.data;

  // Without the socket, no event reports that the server has expired the hold.
  const hasHoldEnded = useHasPassed(getOpenHoldEnd(booking));
  api.endpoints.getBooking.useQuerySubscription(
    { id: bookingId },
    { skip: !hasHoldEnded, pollingInterval: ENDED_HOLD_POLL_INTERVAL_MS },
  );
  return { ...query, data: booking };
}
