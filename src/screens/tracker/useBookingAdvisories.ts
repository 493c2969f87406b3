import { isPast } from '../../components/booking/bookingStatus';
import { skipToken, useQuery } from '../../hooks/useQuery';
import { useVoucherQuery } from '../../hooks/useTripQueries';
import {
  api,
  type Booking,
  type BookingAdvisories,
} from '../../services/api/generatedApi';

/** Without a response, the advisories are those on the booking's saved voucher. */
export function useBookingAdvisories(
  booking: Booking,
): BookingAdvisories & { refetch: () => Promise<unknown> } {
  const voucher = useVoucherQuery(booking.id).data;
  const { data, refetch } = useQuery(
    api.endpoints.getBookingAdvisories,
    isPast(booking) ? skipToken : { id: booking.id },
  );
  return {
    advisories: data?.advisories ?? voucher?.advisories ?? [],
    needsClosureChoice: data?.needsClosureChoice ?? false,
    refetch,
  };
}
