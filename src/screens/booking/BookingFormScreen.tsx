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
import { useCurrentPricePaise } from '../../hooks/catalogue/useActiveDeal';
import { useIdempotencyKey } from '../../hooks/forms/useIdempotencyKey';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useQuery } from '../../hooks/queries/useQuery';
import { useCurrentUser } from '../../hooks/session/useSession';
import type { ScreenProps, StackParams } from '../../routes/screenProps';
import {
  api,
  Departure,
  type Booking,
  type TravelPackage,
} from '../../services/api/generatedApi';
import type { RequestFailure } from '../../services/api/requestFailure';
import { formatPhone } from '../../utils/phoneNumbers';
import { DepartureStep } from './DepartureStep';
import { PriceChangeNotice } from './PriceChangeNotice';
import { ReviewStep } from './ReviewStep';
import { PendingDeletionView } from './PendingDeletionView';
import { usePagedQuery } from '../../hooks/queries/usePagedQuery';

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
        <BookingForm
          {...props}
          // A package that staff withdraw keeps its last response, but has no dates.
          travelPackage={
            query.failure?.code === 'not_found'
              ? { ...travelPackage, departures: [] }
              : travelPackage
          }
        />
      )}
    </QueryScreen>
  );
}

function findInitialDeparture(
  departures: Departure[],
  departureId: string | undefined,
): Departure | undefined {
  if (departureId) return departures.find(({ id }) => id === departureId);
  return departures.find(({ seatsLeft }) => seatsLeft > 0) ?? departures[0];
}

function BookingForm({
  navigation,
  route: { params },
  travelPackage,
}: ScreenProps<'BookingForm'> & { travelPackage: TravelPackage }): ReactNode {
  const { departures, category } = travelPackage;
  const user = useCurrentUser();
  const { getKey } = useIdempotencyKey();
  const currentPricePaise = useCurrentPricePaise(travelPackage);
  const [shownPricePaise, setShownPricePaise] = useState(
    params.shownPricePaise ?? currentPricePaise,
  );
  const [stepIndex, setStepIndex] = useState(DEPARTURE_STEP);
  const [travellers, setTravellers] = useState(
    params.travellers ?? (category === 'solo' ? 1 : 2),
  );
  // Holds the whole departure, so that the form can name one that has gone off sale.
  const [chosenDeparture, setChosenDeparture] = useState(
    findInitialDeparture(departures, params.departureId),
  );
  const departure = departures.find(({ id }) => id === chosenDeparture?.id);
  // A saved package can lack `params.departureId` until it is fetched again.
  const linkedDeparture = departures.find(
    ({ id }) => id === params.departureId,
  );
  if (!chosenDeparture && linkedDeparture) setChosenDeparture(linkedDeparture);
  if (!departure && stepIndex !== DEPARTURE_STEP) setStepIndex(DEPARTURE_STEP);

  const bookings =
    usePagedQuery(api.endpoints.listBookings, {}).data?.items ?? [];
  const [latestBooking] = bookings;
  const ownHolds = bookings.filter(
    ({ status, packageId }) =>
      status === 'pending_payment' && packageId === travelPackage.id,
  );
  const departureHold = ownHolds.find(
    ({ departureId }) => departureId === departure?.id,
  );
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
  function resetToPayment<Name extends 'Split' | 'Checkout' | 'PaymentOptions'>(
    name: Name,
    paymentParams: StackParams[Name],
  ): void {
    navigation.reset({
      routes: [
        { name: 'Main', params: { screen: 'Trips' } },
        { name: 'Tracker', params: { bookingId: paymentParams.bookingId } },
        { name, params: paymentParams },
      ],
    });
  }

  function openPayment(
    { id: bookingId, advancePaise }: Booking,
    choice: PaymentChoice,
  ): void {
    if (choice.method === 'split')
      return resetToPayment('Split', { bookingId });
    resetToPayment('Checkout', {
      ...choice,
      bookingId,
      expectedAmountPaise: advancePaise,
    });
  }

  function openHold({ id: bookingId, hasSplit }: Booking): void {
    resetToPayment(hasSplit ? 'Split' : 'PaymentOptions', { bookingId });
  }

  function showTravellerErrors(failure: RequestFailure): void {
    if (showFieldErrors(form, failure).length > 0)
      setStepIndex(TRAVELLERS_STEP);
  }

  if (user?.deletedRequestedAt && !form.formState.isDirty)
    return <PendingDeletionView onBack={navigation.goBack} />;

  const header = (
    <>
      <StepHeader
        titles={STEP_TITLES}
        stepIndex={stepIndex}
        onBack={navigation.goBack}
      />
      <PriceChangeNotice
        shownPricePaise={shownPricePaise}
        currentPricePaise={currentPricePaise}
        onDismiss={() => setShownPricePaise(currentPricePaise)}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      {stepIndex === DEPARTURE_STEP && (
        <DepartureStep
          header={header}
          travelPackage={travelPackage}
          departure={departure}
          travellers={travellers}
          closedDeparture={departure ? undefined : chosenDeparture}
          ownHold={departureHold ?? ownHolds[0]}
          onOpenHold={openHold}
          onOpenChat={() => navigation.navigate('Chat')}
          onDepartureChange={setChosenDeparture}
          onTravellersChange={setTravellers}
          onContinue={() => setStepIndex(TRAVELLERS_STEP)}
        />
      )}
      {stepIndex === TRAVELLERS_STEP && (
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
      {stepIndex === REVIEW_STEP && departure && (
        <ReviewStep
          header={header}
          travelPackage={travelPackage}
          departure={departure}
          request={{
            departureId: departure.id,
            ...toTravellerRequest(form.getValues(), travellers, travelPackage),
          }}
          getIdempotencyKey={getKey}
          ownHold={departureHold}
          onChangeDate={() => setStepIndex(DEPARTURE_STEP)}
          onEditTravellers={() => setStepIndex(TRAVELLERS_STEP)}
          onOpenHold={openHold}
          onBooked={openPayment}
          onFailure={showTravellerErrors}
        />
      )}
      {discardSheet}
    </FormProvider>
  );
}
