import { isPast } from '../../components/booking/bookingStatus';
import { skipToken, useQuery } from '../../hooks/queries/useQuery';
import { useVoucherQuery } from '../../hooks/queries/useTripQueries';
import {
  api,
  type Booking,
  type BookingAdvisories,
} from '../../services/api/generatedApi';

/** Until `getBookingAdvisories` answers, uses the advisories of the cached voucher. */
export function useBookingAdvisories(
  booking: Booking,
): BookingAdvisories & { refetch: () => Promise<unknown> } {
  const voucher = useVoucherQuery(booking.id).data;
  const { data, fetchedAt, refetch } = useQuery(
    api.endpoints.getBookingAdvisories,
    isPast(booking) ? skipToken : { id: booking.id },
  );
  const response = fetchedAt === undefined ? undefined : data;
  return {
    advisories: (response ?? voucher ?? data)?.advisories ?? [],
    needsClosureChoice: response?.needsClosureChoice ?? false,
    refetch,
  };
}
