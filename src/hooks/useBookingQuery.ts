import { api, type Booking } from '../services/api/generatedApi';
import { useQuery, type Query } from './useQuery';

export function useBookingQuery(bookingId: string): Query<Booking> {
  return useQuery(api.endpoints.getBooking, { id: bookingId });
}
