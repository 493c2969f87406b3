import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { TravellerFields } from '../../../components/booking/TravellerFields';
import {
  toDateRequest,
  type TripDate,
} from '../../../components/booking/tripDate';
import { MediaCard } from '../../../components/content/MediaCard';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { FailureNotice } from '../../../components/feedback/Notice';
import { showFieldErrors } from '../../../components/forms/showFieldErrors';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import type { Party } from '../../../components/party/party';
import { PasteNamesField } from '../../../components/operations/PasteNamesField';
import { describeStay } from '../../../components/party/StaySummary';
import { DraftBillingSection } from '../../../components/tax/DraftBillingSection';
import { useToast } from '../../../hooks/device/useToast';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import {
  useCreateStaffBookingMutation,
  type Billing,
  type TravelPackage,
} from '../../../services/api/generatedApi';
import type { RequestFailure } from '../../../services/api/requestFailure';
import { formatDateRange } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { formatCount, joinDetails } from '../../../utils/text';
import { HoldFields } from './HoldFields';
import {
  toStaffBookingRequest,
  type StaffBookingValues,
} from './staffBookingValues';
import { useStaffQuote } from './useStaffQuote';

const MIN_TRAVELLERS_TO_PASTE = 3;

interface NamesStepProps {
  header: ReactNode;
  travelPackage: TravelPackage;
  party: Party;
  tripDate: TripDate;
  billing: Billing | null;
  getIdempotencyKey: (dateRequest: object) => string;
  onBillingChange: (billing: Billing | null) => void;
  onBooked: (bookingId: string) => void;
}

export function NamesStep({
  header,
  travelPackage,
  party,
  tripDate,
  billing,
  getIdempotencyKey,
  onBillingChange,
  onBooked,
}: NamesStepProps): ReactNode {
  const form = useFormContext<StaffBookingValues>();
  const [createBooking] = useCreateStaffBookingMutation();
  const { showSuccess } = useToast();
  const quote = useStaffQuote(tripDate, party);
  const leadName = useWatch({
    control: form.control,
    name: 'travellerNames.0',
  });

  async function bookSeats(values: StaffBookingValues): Promise<void> {
    const booking = await createBooking({
      // One key for the date, so that a retry with edited names cannot create a second
      // booking.
      'Idempotency-Key': getIdempotencyKey(toDateRequest(tripDate)),
      staffBookingRequest: {
        ...toStaffBookingRequest(values, tripDate, party, travelPackage),
        billing: billing ?? undefined,
        expectedTotalPaise: quote.data?.totalPaise,
      },
    }).unwrap();
    showSuccess(`Booked as ${booking.code}`);
    onBooked(booking.id);
  }

  function showServerErrors(failure: RequestFailure): void {
    showFieldErrors(form, failure, { holdExpiresAt: 'holdTime' });
  }

  const { submit, isSubmitting, failure } = useSubmit(
    () => form.handleSubmit(bookSeats)(),
    showServerErrors,
  );

  const footer = (
    <>
      <FailureNotice
        failure={failure ?? (quote.data ? undefined : quote.failure)}
      />
      <Button
        label={`Book ${formatCount(party.travellers, 'seat')}`}
        needsNetwork
        disabled={quote.isStale}
        loading={isSubmitting}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollBody>
        <MediaCard
          picture={travelPackage.cover}
          title={travelPackage.title}
          subtitle={joinDetails(
            formatDateRange(tripDate.startDate, tripDate.endDate),
            formatCount(party.travellers, 'traveller'),
            describeStay(travelPackage, party),
          )}
        >
          {quote.data && (
            <Text
              variant="bodyStrong"
              color="primary"
            >{`${formatRupees(quote.data.totalPaise)} in all`}</Text>
          )}
        </MediaCard>
        <TravellerFields
          areNamesOptional
          party={party}
          ageLimits={travelPackage}
        >
          <Text variant="caption" color="textSecondary">
            The other names can be added after booking.
          </Text>
          {party.travellers >= MIN_TRAVELLERS_TO_PASTE && (
            <PasteNamesField
              getNames={() =>
                form.getValues('travellerNames').slice(0, party.travellers)
              }
              onChange={(names) =>
                names.forEach((name, index) =>
                  form.setValue(`travellerNames.${index}`, name, {
                    shouldDirty: true,
                  }),
                )
              }
            />
          )}
        </TravellerFields>
        <HoldFields />
        {quote.data && (
          <DraftBillingSection
            billing={billing}
            leadName={leadName}
            totalPaise={quote.data.totalPaise}
            onChange={onBillingChange}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
