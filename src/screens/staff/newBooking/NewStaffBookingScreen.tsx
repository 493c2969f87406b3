import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { QueryView } from '../../../components/feedback/QueryView';
import { Screen } from '../../../components/layout/Screen';
import { StepHeader } from '../../../components/layout/StepHeader';
import { useToday } from '../../../hooks/device/useServerTime';
import { useIdempotencyKey } from '../../../hooks/forms/useIdempotencyKey';
import { useLeaveGuard } from '../../../hooks/forms/useLeaveGuard';
import {
  skipToken,
  useQuery,
  type Query,
} from '../../../hooks/queries/useQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import { api } from '../../../services/api/generatedApi';
import { PackageBooking } from './PackageBooking';
import { PackageStep } from './PackageStep';
import { buildStaffBookingValues } from './staffBookingValues';

const STEP_TITLES = ['Which package?', 'Date and price', "Who's travelling?"];
const [PACKAGE_STEP, PRICE_STEP, NAMES_STEP] = [0, 1, 2];

export function NewStaffBookingScreen({
  navigation,
  route: { params },
}: ScreenProps<'NewStaffBooking'>): ReactNode {
  const today = useToday();
  const { getKey } = useIdempotencyKey();
  const departureId = params?.departureId;
  const firstStepIndex = departureId ? PRICE_STEP : PACKAGE_STEP;
  const [stepIndex, setStepIndex] = useState(firstStepIndex);
  const [chosenPackageId, setChosenPackageId] = useState<string>();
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
  const packageId = departure?.packageId ?? chosenPackageId;
  const packageQuery = useQuery(
    api.endpoints.getPackage,
    packageId ? { id: packageId } : skipToken,
  );
  const travelPackage = packageQuery.data;

  const header = (
    <StepHeader
      titles={STEP_TITLES.slice(firstStepIndex)}
      stepIndex={stepIndex - firstStepIndex}
      onBack={navigation.goBack}
    />
  );

  function selectPackage(id: string): void {
    // An amount agreed for one package must not price another.
    if (id !== chosenPackageId) {
      form.setValue('agreedTotal', '');
      form.setValue('advance', '');
    }
    setChosenPackageId(id);
    setStepIndex(PRICE_STEP);
  }

  function renderStep(): ReactNode {
    if (stepIndex === PACKAGE_STEP) {
      return (
        <PackageStep
          header={header}
          onAddPackage={() => navigation.navigate('PackageEditor', {})}
          onSelect={({ id }) => selectPackage(id)}
        />
      );
    }
    if (!travelPackage) {
      const pendingQuery: Query<unknown> = packageId ? packageQuery : manifest;
      return (
        <Screen header={header}>
          <QueryView query={pendingQuery} skeletonHeights={[24, 66, 300]}>
            {() => null}
          </QueryView>
        </Screen>
      );
    }
    return (
      <PackageBooking
        header={header}
        travelPackage={travelPackage}
        initialDeparture={departure}
        isPriceStep={stepIndex === PRICE_STEP}
        getIdempotencyKey={getKey}
        onContinue={() => setStepIndex(NAMES_STEP)}
        onAddDeparture={() =>
          navigation.navigate('DepartureEditor', {
            packageId: travelPackage.id,
          })
        }
        onBooked={(bookingId) =>
          navigation.replace('StaffBooking', { bookingId })
        }
      />
    );
  }

  return (
    <FormProvider {...form}>
      {renderStep()}
      {discardSheet}
    </FormProvider>
  );
}
