import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { PaymentChoice } from '../../components/booking/PaymentMethodPicker';
import {
  buildTravellerValues,
  toTravellerRequest,
  TravellerFields,
} from '../../components/booking/TravellerFields';
import { toDateRequest } from '../../components/booking/tripDate';
import { Button } from '../../components/controls/Button';
import { showFieldErrors } from '../../components/forms/showFieldErrors';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StepHeader } from '../../components/layout/StepHeader';
import { toPartyRequest } from '../../components/party/party';
import { useIdempotencyKey } from '../../hooks/forms/useIdempotencyKey';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useKnownPhone } from '../../hooks/queries/useKnownPhone';
import { usePagedQuery } from '../../hooks/queries/usePagedQuery';
import { useQuery } from '../../hooks/queries/useQuery';
import { useCurrentUser } from '../../hooks/session/useSession';
import type { ScreenProps, StackParams } from '../../routes/screenProps';
import { t } from '../../i18n/i18n';
import {
  api,
  type Billing,
  type Booking,
  type TravelPackage,
} from '../../services/api/generatedApi';
import type { RequestFailure } from '../../services/api/requestFailure';
import { DepartureStep } from './DepartureStep';
import { isHoldOnDate } from './OwnHoldFooter';
import {
  PriceChangeNotice,
  usePriceChange,
  WithdrawnChoiceNotice,
} from './PriceChangeNotice';
import { ReviewStep } from './ReviewStep';
import { PendingDeletionView } from './PendingDeletionView';
import { useTripChoice } from './useTripChoice';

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
      title={t('bookingForm.book')}
      onBack={props.navigation.goBack}
      skeletonHeights={[106, 76, 260]}
    >
      {(travelPackage) => (
        <BookingForm
          {...props}
          // An inactive package keeps its last response, without any date on sale.
          travelPackage={
            query.failure?.code === 'not_found'
              ? { ...travelPackage, departures: [], availability: null }
              : travelPackage
          }
        />
      )}
    </QueryScreen>
  );
}

function BookingForm({
  navigation,
  route: { params },
  travelPackage,
}: ScreenProps<'BookingForm'> & { travelPackage: TravelPackage }): ReactNode {
  const user = useCurrentUser();
  const { getKey } = useIdempotencyKey();
  const trip = useTripChoice(travelPackage, params);
  const { tripDate, party } = trip;
  const priceChange = usePriceChange(
    travelPackage,
    party.tierId,
    params.shownPricePaise,
  );
  const [billing, setBilling] = useState<Billing | null>(null);
  const [stepIndex, setStepIndex] = useState(DEPARTURE_STEP);
  if (!tripDate && stepIndex !== DEPARTURE_STEP) setStepIndex(DEPARTURE_STEP);

  const bookings =
    usePagedQuery(api.endpoints.listBookings, {}).data?.items ?? [];
  const ownHolds = bookings.filter(
    ({ status, packageId }) =>
      status === 'pending_payment' && packageId === travelPackage.id,
  );
  const dateHold = ownHolds.find((hold) => isHoldOnDate(hold, tripDate));
  const knownPhone = useKnownPhone();
  const form = useForm({
    values: buildTravellerValues(user?.name, knownPhone),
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
        titles={[
          t('bookingForm.dateStep'),
          t('bookingForm.travellersStep'),
          t('bookingForm.reviewStep'),
        ]}
        stepIndex={stepIndex}
        onBack={navigation.goBack}
      />
      {trip.isChoiceWithdrawn ? (
        <WithdrawnChoiceNotice trip={trip} />
      ) : (
        <PriceChangeNotice {...priceChange} />
      )}
    </>
  );

  return (
    <FormProvider {...form}>
      {stepIndex === DEPARTURE_STEP && (
        <DepartureStep
          header={header}
          travelPackage={travelPackage}
          trip={trip}
          minStartDate={params.minStartDate}
          ownHold={dateHold ?? ownHolds[0]}
          onOpenHold={openHold}
          onOpenChat={() => navigation.navigate('Chat')}
          onAskForGroupQuote={() =>
            navigation.navigate('Enquiry', {
              packageId: travelPackage.id,
              startDate: tripDate?.startDate,
              travellers: party.travellers + 1,
              children: party.children,
            })
          }
          onContinue={() => setStepIndex(TRAVELLERS_STEP)}
        />
      )}
      {stepIndex === TRAVELLERS_STEP && (
        <Screen
          header={header}
          footer={
            <Button
              label={t('common.continue')}
              onPress={form.handleSubmit(() => setStepIndex(REVIEW_STEP))}
            />
          }
        >
          <ScrollBody>
            <TravellerFields party={party} ageLimits={travelPackage} />
          </ScrollBody>
        </Screen>
      )}
      {stepIndex === REVIEW_STEP && tripDate && (
        <ReviewStep
          header={header}
          travelPackage={travelPackage}
          trip={trip}
          tripDate={tripDate}
          request={{
            ...toDateRequest(tripDate),
            ...toPartyRequest(party),
            ...toTravellerRequest(form.getValues(), party, travelPackage),
            billing: billing ?? undefined,
          }}
          billing={billing}
          onBillingChange={setBilling}
          getIdempotencyKey={getKey}
          ownHold={dateHold}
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
