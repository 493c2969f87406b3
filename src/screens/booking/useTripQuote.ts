import { useEffect } from 'react';
import {
  toDateRequest,
  type TripDate,
} from '../../components/booking/tripDate';
import { toPartyRequest, type Party } from '../../components/party/party';
import { skipToken, useQuery, type Query } from '../../hooks/queries/useQuery';
import { api, type Quote } from '../../services/api/generatedApi';
import { useAppDispatch } from '../../store/store';

export function useTripQuote(
  tripDate: TripDate | undefined,
  party: Party,
): Query<Quote> {
  const dispatch = useAppDispatch();
  const quote = useQuery(
    api.endpoints.getQuote,
    tripDate
      ? { ...toDateRequest(tripDate), ...toPartyRequest(party) }
      : skipToken,
  );

  // Without the socket, `hasWithdrawnChoice` is the first sign that the cached package is
  // outdated.
  const isPackageOutdated = quote.data?.hasWithdrawnChoice;
  useEffect(() => {
    if (isPackageOutdated) dispatch(api.util.invalidateTags(['Packages']));
  }, [dispatch, isPackageOutdated]);
  return quote;
}

/** Whether the server rejected the quote's date: it closed, or left the availability. */
export function isDateRejected({ failure }: Query<Quote>): boolean {
  return (
    failure?.code === 'sales_closed' ||
    failure?.fieldErrors?.startDate !== undefined
  );
}
