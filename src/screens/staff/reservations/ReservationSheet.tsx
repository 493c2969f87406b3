import { useState, type ReactNode } from 'react';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { FailureNotice } from '../../../components/feedback/Notice';
import { QueryView } from '../../../components/feedback/QueryView';
import { Sheet } from '../../../components/layout/Sheet';
import { useToast } from '../../../hooks/device/useToast';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import { useQuery } from '../../../hooks/queries/useQuery';
import {
  api,
  type Hotel,
  type Reservation,
  type TripReservations,
} from '../../../services/api/generatedApi';
import { HotelPicker } from '../hotels/HotelPicker';
import { DriverPicker } from '../suppliers/DriverPicker';
import { ReservationForm } from './ReservationForm';
import { describeStay, getSupplierName } from './reservationText';
import { matchDraftToTrip, type ReservationDraft } from './reservationValues';
import { useReservationWrites } from './useTripReservations';

type Step = 'supplier' | 'form' | 'cancellation';

interface ReservationSheetProps {
  trip: TripReservations;
  initialDraft: ReservationDraft;
  onCancelled: () => void;
  onClose: () => void;
}

export function ReservationSheet({
  trip,
  initialDraft,
  onCancelled,
  onClose,
}: ReservationSheetProps): ReactNode {
  const [draft, setDraft] = useState(initialDraft);
  // An outdated flag can appear while the sheet is open.
  const stored = trip.reservations.find(({ id }) => id === draft.stored?.id);
  const currentDraft = stored ? { ...stored, stored } : draft;
  const supplierName = getSupplierName(currentDraft);
  const [step, setStep] = useState<Step>(supplierName ? 'form' : 'supplier');
  const showForm = (): void => setStep('form');

  /** Money paid to one supplier must not move to another, so a new one gets a new reservation. */
  function chooseSupplier(supplier: Partial<ReservationDraft>): void {
    setDraft({
      ...matchDraftToTrip(currentDraft),
      ...supplier,
      status: 'to_request',
      stored: undefined,
      replaced: stored ?? draft.replaced,
    });
    showForm();
  }

  const titles: Record<Step, string> = {
    supplier: draft.kind === 'stay' ? 'Choose a hotel' : 'Choose a driver',
    form: supplierName,
    cancellation: `Cancel ${supplierName}?`,
  };
  const leavePicker = supplierName ? showForm : onClose;
  const schedule = matchDraftToTrip(currentDraft);

  return (
    <Sheet title={titles[step]} onClose={onClose}>
      {step === 'supplier' && draft.kind === 'stay' && (
        <HotelStep
          draft={schedule}
          onSelect={(hotel) =>
            hotel.id === draft.hotel?.id
              ? showForm()
              : chooseSupplier({ hotel })
          }
          onCancel={leavePicker}
        />
      )}
      {step === 'supplier' && draft.kind === 'transport' && (
        <DriverPicker
          startDate={schedule.startDate ?? trip.startDate}
          endDate={schedule.endDate ?? trip.endDate}
          selectedId={draft.driver?.id}
          onSelect={(driver) =>
            driver.id === draft.driver?.id
              ? showForm()
              : chooseSupplier({ driver, vehicle: driver.vehicle })
          }
          onCancel={leavePicker}
        />
      )}
      {step === 'form' && (
        <ReservationForm
          key={trip.version}
          trip={trip}
          draft={currentDraft}
          onChangeSupplier={() => setStep('supplier')}
          onCancelReservation={() => setStep('cancellation')}
          onSaved={onClose}
        />
      )}
      {step === 'cancellation' && stored && (
        <CancellationStep
          trip={trip}
          reservation={stored}
          onCancelled={() => {
            onCancelled();
            onClose();
          }}
          onKeep={showForm}
        />
      )}
    </Sheet>
  );
}

function HotelStep({
  draft,
  onSelect,
  onCancel,
}: {
  draft: ReservationDraft;
  onSelect: (hotel: Hotel) => void;
  onCancel: () => void;
}): ReactNode {
  const query = useQuery(api.endpoints.listHotels, undefined);
  return (
    <QueryView inline query={query} skeletonHeights={[44, 200]}>
      {({ items }) => (
        <HotelPicker
          hotels={items}
          selectedId={draft.hotel?.id}
          prompt={describeStay(draft)}
          onSelect={onSelect}
          onCancel={onCancel}
        />
      )}
    </QueryView>
  );
}

function CancellationStep({
  trip,
  reservation,
  onCancelled,
  onKeep,
}: {
  trip: TripReservations;
  reservation: Reservation;
  onCancelled: () => void;
  onKeep: () => void;
}): ReactNode {
  const { editReservation } = useReservationWrites(trip);
  const { showSuccess } = useToast();
  const { submit, isSubmitting, failure } = useSubmit(async () => {
    await editReservation(reservation.id, { status: 'cancelled' });
    showSuccess('Reservation cancelled');
    onCancelled();
  });
  return (
    <>
      <Text color="textSecondary">
        It leaves the trip pass, and stays in this list as cancelled. Tap “Tell
        them” afterwards to send the message.
      </Text>
      <FailureNotice failure={failure} />
      <Button
        needsNetwork
        variant="danger"
        label="Cancel reservation"
        loading={isSubmitting}
        onPress={submit}
      />
      <Button variant="tonal" label="Keep it" onPress={onKeep} />
    </>
  );
}
