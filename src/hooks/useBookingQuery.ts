import { api, type Booking } from '../services/api/generatedApi';
import { selectSavedBooking } from '../store/offline/savedSelectors';
import { useAppSelector } from '../store/store';
import { useQuery, type Query } from './useQuery';

/** Until the server answers, a booking that was never opened comes from the saved list. */
export function useBookingQuery(bookingId: string): Query<Booking> {
  const query = useQuery(api.endpoints.getBooking, { id: bookingId });
  const needsSavedData =
    query.fetchedAt === undefined && query.failure?.code !== 'not_found';
  const savedBooking = useAppSelector((state) =>
    needsSavedData ? selectSavedBooking(state, bookingId) : undefined,
  );
  return { ...query, data: savedBooking ?? query.data };
}
