import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useDebounce } from 'use-debounce';
import { Button } from '../../../components/controls/Button';
import { FailureNotice } from '../../../components/feedback/Notice';
import { QueryView } from '../../../components/feedback/QueryView';
import { rupeeField } from '../../../components/forms/fieldPresets';
import { FormTextField } from '../../../components/forms/FormTextField';
import { showFieldErrors } from '../../../components/forms/showFieldErrors';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { useQuery } from '../../../hooks/queries/useQuery';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import { useToast } from '../../../hooks/device/useToast';
import {
  api,
  useCreateStaffBookingMutation,
  type ScheduledDeparture,
} from '../../../services/api/generatedApi';
import type { RequestFailure } from '../../../services/api/requestFailure';
import { parseRupees, validateRupees } from '../../../utils/money';
import { formatCount, isBlank } from '../../../utils/text';
import { HoldFields } from './HoldFields';
import {
  toStaffBookingRequest,
  type StaffBookingValues,
} from './staffBookingValues';
import { StaffQuoteCard } from './StaffQuoteCard';

const QUOTE_DEBOUNCE_MS = 400;
const TERMS_PATHS = {
  agreedTotalPaise: 'agreedTotal',
  holdExpiresAt: 'holdTime',
} as const;

interface TermsStepProps {
  header: ReactNode;
  departure: ScheduledDeparture;
  travellers: number;
  getIdempotencyKey: (departureId: string) => string;
  onTravellerError: () => void;
  onBooked: (bookingId: string) => void;
}

export function TermsStep({
  header,
  departure,
  travellers,
  getIdempotencyKey,
  onTravellerError,
  onBooked,
}: TermsStepProps): ReactNode {
  const form = useFormContext<StaffBookingValues>();
  const [createBooking] = useCreateStaffBookingMutation();
  const { showSuccess } = useToast();
  const typedTotalPaise = parseRupees(
    useWatch({ control: form.control, name: 'agreedTotal' }),
  );
  const [agreedTotalPaise] = useDebounce(typedTotalPaise, QUOTE_DEBOUNCE_MS);
  const quote = useQuery(api.endpoints.getStaffQuote, {
    departureId: departure.id,
    travellers,
    agreedTotalPaise,
  });

  async function bookSeats(values: StaffBookingValues): Promise<void> {
    const request = toStaffBookingRequest(values, travellers, departure);
    const booking = await createBooking({
      // One key for the departure: an edit before a retry must not book the party twice.
      'Idempotency-Key': getIdempotencyKey(departure.id),
      staffBookingRequest: {
        ...request,
        expectedTotalPaise: quote.data?.totalPaise,
      },
    }).unwrap();
    showSuccess(`Booked as ${booking.code}`);
    onBooked(booking.id);
  }

  function showServerErrors(failure: RequestFailure): void {
    const paths = showFieldErrors(form, failure, TERMS_PATHS);
    if (paths.some((path) => path !== 'agreedTotal' && path !== 'holdTime'))
      onTravellerError();
  }

  const { submit, isSubmitting, failure } = useSubmit(
    () => form.handleSubmit(bookSeats)(),
    showServerErrors,
  );

  const footer = (
    <>
      <FailureNotice failure={failure} />
      <Button
        label={`Book ${formatCount(travellers, 'seat')}`}
        needsNetwork
        disabled={!quote.data || typedTotalPaise !== agreedTotalPaise}
        loading={isSubmitting}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollBody>
        <FormTextField
          {...rupeeField}
          control={form.control}
          name="agreedTotal"
          label="Agreed total (optional)"
          hint="For the whole party. It replaces the price and any deal."
          rules={{
            validate: (text) => isBlank(text) || validateRupees(text),
          }}
        />
        <QueryView inline query={quote} skeletonHeights={[190]}>
          {(data) => <StaffQuoteCard departure={departure} quote={data} />}
        </QueryView>
        <HoldFields />
      </ScrollBody>
    </Screen>
  );
}
