import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { QueryView } from '../../../components/feedback/QueryView';
import { Screen } from '../../../components/layout/Screen';
import { StepHeader } from '../../../components/layout/StepHeader';
import { useIdempotencyKey } from '../../../hooks/forms/useIdempotencyKey';
import { useLeaveGuard } from '../../../hooks/forms/useLeaveGuard';
import { skipToken, useQuery } from '../../../hooks/queries/useQuery';
import { useToday } from '../../../hooks/device/useServerTime';
import type { ScreenProps } from '../../../routes/screenProps';
import { api, type PackageSummary } from '../../../services/api/generatedApi';
import { DateStep } from './DateStep';
import { PackageStep } from './PackageStep';
import { PartyStep } from './PartyStep';
import { buildStaffBookingValues } from './staffBookingValues';
import { TermsStep } from './TermsStep';

const STEP_TITLES = [
  'Which package?',
  'Which date?',
  "Who's travelling?",
  'Price and hold',
];
const [PACKAGE_STEP, DATE_STEP, PARTY_STEP, TERMS_STEP] = [0, 1, 2, 3];

export function NewStaffBookingScreen({
  navigation,
  route: { params },
}: ScreenProps<'NewStaffBooking'>): ReactNode {
  const today = useToday();
  const { getKey } = useIdempotencyKey();
  const firstStepIndex = params?.departureId ? PARTY_STEP : PACKAGE_STEP;
  const [stepIndex, setStepIndex] = useState(firstStepIndex);
  const [travelPackage, setTravelPackage] = useState<PackageSummary>();
  const [departureId, setDepartureId] = useState(params?.departureId);
  const [travellers, setTravellers] = useState(2);
  const form = useForm({ defaultValues: buildStaffBookingValues(today) });
  const { discardSheet } = useLeaveGuard({
    hasUnsavedChanges: form.formState.isDirty,
    onStepBack:
      stepIndex > firstStepIndex
        ? () => setStepIndex(stepIndex - 1)
        : undefined,
  });
  const manifest = useQuery(
    api.endpoints.getManifest,
    departureId ? { id: departureId } : skipToken,
  );
  const departure = manifest.data?.departure;

  const header = (
    <StepHeader
      titles={STEP_TITLES.slice(firstStepIndex)}
      stepIndex={stepIndex - firstStepIndex}
      onBack={navigation.goBack}
    />
  );

  return (
    <FormProvider {...form}>
      {stepIndex === PACKAGE_STEP && (
        <PackageStep
          header={header}
          onAddPackage={() => navigation.navigate('PackageEditor', {})}
          onSelect={(selectedPackage) => {
            setTravelPackage(selectedPackage);
            setStepIndex(DATE_STEP);
          }}
        />
      )}
      {stepIndex === DATE_STEP && travelPackage && (
        <DateStep
          header={header}
          travelPackage={travelPackage}
          onAddDeparture={() =>
            navigation.navigate('DepartureEditor', {
              packageId: travelPackage.id,
            })
          }
          onSelect={(selectedId) => {
            setDepartureId(selectedId);
            setStepIndex(PARTY_STEP);
          }}
        />
      )}
      {stepIndex >= PARTY_STEP && !departure && (
        <Screen header={header}>
          <QueryView query={manifest} skeletonHeights={[106, 76, 200]}>
            {() => null}
          </QueryView>
        </Screen>
      )}
      {stepIndex === PARTY_STEP && departure && (
        <PartyStep
          header={header}
          departure={departure}
          travellers={travellers}
          onTravellersChange={setTravellers}
          onContinue={form.handleSubmit(() => setStepIndex(TERMS_STEP))}
        />
      )}
      {stepIndex === TERMS_STEP && departure && (
        <TermsStep
          header={header}
          departure={departure}
          travellers={travellers}
          getIdempotencyKey={getKey}
          onTravellerError={() => setStepIndex(PARTY_STEP)}
          onBooked={(bookingId) =>
            navigation.replace('StaffBooking', { bookingId })
          }
        />
      )}
      {discardSheet}
    </FormProvider>
  );
}
