import { useFormContext, useWatch } from 'react-hook-form';
import { useDebounce } from 'use-debounce';
import type { TripDate } from '../../../components/booking/tripDate';
import type { Party } from '../../../components/party/party';
import { skipToken, useQuery } from '../../../hooks/queries/useQuery';
import {
  useRetainedQuery,
  type RetainedQuery,
} from '../../../hooks/queries/useRetainedQuery';
import { api, type Quote } from '../../../services/api/generatedApi';
import {
  toStaffQuoteRequest,
  type StaffBookingValues,
} from './staffBookingValues';

const QUOTE_DEBOUNCE_MS = 400;

/** The quote for the form's agreed amounts. It is stale from the first keystroke in one of them. */
export function useStaffQuote(
  tripDate: TripDate | undefined,
  party: Party,
): RetainedQuery<Quote> {
  const { control } = useFormContext<StaffBookingValues>();
  const [typedTotal, typedAdvance, balanceDue, balanceDueDate] = useWatch({
    control,
    name: ['agreedTotal', 'advance', 'balanceDue', 'balanceDueDate'],
  });
  const [agreedTotal] = useDebounce(typedTotal, QUOTE_DEBOUNCE_MS);
  const [advance] = useDebounce(typedAdvance, QUOTE_DEBOUNCE_MS);
  const values = { agreedTotal, advance, balanceDue, balanceDueDate };
  const quote = useRetainedQuery(
    useQuery(
      api.endpoints.getStaffQuote,
      tripDate ? toStaffQuoteRequest(values, tripDate, party) : skipToken,
    ),
  );
  const isTyping = typedTotal !== agreedTotal || typedAdvance !== advance;
  return { ...quote, isStale: quote.isStale || isTyping };
}
