import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { PaymentChoice } from '../../components/booking/PaymentMethodPicker';
import {
  buildTravellerValues,
  toTravellerRequest,
  TravellerFields,
} from '../../components/booking/TravellerFields';
import { Button } from '../../components/controls/Button';
import { showFieldErrors } from '../../components/forms/showFieldErrors';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StepHeader } from '../../components/layout/StepHeader';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useQuery } from '../../hooks/useQuery';
import { useCurrentUser } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import {
  api,
  type Booking,
  type TravelPackage,
} from '../../services/api/generatedApi';
import type { RequestFailure } from '../../services/api/requestFailure';
import { formatPhone } from '../../utils/phoneNumbers';
import { DepartureStep } from './DepartureStep';
import { ReviewStep } from './ReviewStep';

const STEP_TITLES = ['Date and party', "Who's travelling?", 'Review and pay'];
const [DEPARTURE_STEP, TRAVELLERS_STEP, REVIEW_STEP] = [0, 1, 2];

export function BookingFormScreen(
  props: ScreenProps<'BookingForm'>,
): ReactNode {
  const query = useQuery(api.endpoints.getPackage, {
    id: props.route.params.packageId,
  });
  return (
    <QueryScreen
      query={query}
      title="Book"
      onBack={props.navigation.goBack}
      skeletonHeights={[106, 76, 260]}
    >
      {(travelPackage) => (
        <BookingForm {...props} travelPackage={travelPackage} />
      )}
    </QueryScreen>
  );
}

function BookingForm({
  navigation,
  route: { params },
  travelPackage,
}: ScreenProps<'BookingForm'> & { travelPackage: TravelPackage }): ReactNode {
  const { departures, category } = travelPackage;
  const user = useCurrentUser();
  const { getKey } = useIdempotencyKey();
  const [stepIndex, setStepIndex] = useState(DEPARTURE_STEP);
  const [travellers, setTravellers] = useState(
    params.travellers ?? (category === 'solo' ? 1 : 2),
  );
  const [departureId, setDepartureId] = useState(
    params.departureId ??
      departures.find(({ seatsLeft }) => seatsLeft > 0)?.id ??
      departures[0]?.id,
  );
  const latestBooking = useQuery(api.endpoints.listBookings, {}).data?.items[0];
  const form = useForm({
    // Right after a sign-in, `latestBooking` arrives later than the first render.
    values: buildTravellerValues(
      user?.name,
      formatPhone(user?.phone ?? latestBooking?.leadPhone ?? ''),
    ),
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { discardSheet } = useLeaveGuard({
    hasUnsavedChanges: form.formState.isDirty,
    onStepBack:
      stepIndex > DEPARTURE_STEP
        ? () => setStepIndex(stepIndex - 1)
        : undefined,
  });

  /** Puts the tracker below the payment, so going back shows the open hold. */
  function openPayment(
    { id: bookingId, advancePaise }: Booking,
    choice: PaymentChoice,
  ): void {
    const paymentRoute =
      choice.method === 'split'
        ? { name: 'Split' as const, params: { bookingId } }
        : {
            name: 'Checkout' as const,
            params: { ...choice, bookingId, expectedAmountPaise: advancePaise },
          };
    navigation.reset({
      routes: [
        { name: 'Main', params: { screen: 'Trips' } },
        { name: 'Tracker', params: { bookingId } },
        paymentRoute,
      ],
    });
  }

  function showTravellerErrors(failure: RequestFailure): void {
    if (showFieldErrors(form, failure).length > 0)
      setStepIndex(TRAVELLERS_STEP);
  }

  const departure = departures.find(({ id }) => id === departureId);
  // A departure can close while the form is open.
  const visibleStep = departure ? stepIndex : DEPARTURE_STEP;
  const header = (
    <StepHeader
      titles={STEP_TITLES}
      stepIndex={visibleStep}
      onBack={navigation.goBack}
    />
  );

  return (
    <FormProvider {...form}>
      {visibleStep === DEPARTURE_STEP && (
        <DepartureStep
          header={header}
          travelPackage={travelPackage}
          departure={departure}
          travellers={travellers}
          onDepartureChange={setDepartureId}
          onTravellersChange={setTravellers}
          onContinue={() => setStepIndex(TRAVELLERS_STEP)}
        />
      )}
      {visibleStep === TRAVELLERS_STEP && (
        <Screen
          header={header}
          footer={
            <Button
              label="Continue"
              onPress={form.handleSubmit(() => setStepIndex(REVIEW_STEP))}
            />
          }
        >
          <ScrollBody>
            <TravellerFields
              travellers={travellers}
              ageLimits={travelPackage}
            />
          </ScrollBody>
        </Screen>
      )}
      {visibleStep === REVIEW_STEP && departure && (
        <ReviewStep
          header={header}
          travelPackage={travelPackage}
          departure={departure}
          request={{
            departureId: departure.id,
            ...toTravellerRequest(form.getValues(), travellers, travelPackage),
          }}
          getIdempotencyKey={getKey}
          onEdit={() => setStepIndex(DEPARTURE_STEP)}
          onBooked={openPayment}
          onFailure={showTravellerErrors}
        />
      )}
      {discardSheet}
    </FormProvider>
  );
}
