import { useExternalLinks } from '../../../hooks/device/useExternalLinks';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import { useToast } from '../../../hooks/device/useToast';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import type {
  ProposedStay,
  Reservation,
  ReservationInput,
  ReservationStatus,
  TripReservations,
} from '../../../services/api/generatedApi';
import { buildProposalText, buildSupplierText } from './reservationText';
import { useReservationWrites } from './useTripReservations';

export interface QuickActions {
  isBusy: boolean;
  requestStay: (stay: ProposedStay) => void;
  sendMessage: (reservation: Reservation) => void;
  assignDriver: (driverId: string) => void;
  confirm: (reservations: Reservation[], stays: ProposedStay[]) => void;
}

function toInput(
  { hotel, ...schedule }: ProposedStay,
  status: ReservationStatus,
): ReservationInput {
  return { ...schedule, hotelId: hotel.id, status };
}

/**
 * The one-tap actions, which run one at a time. A message opens after its reservation is saved
 * as requested, so that a rejected one is not sent. Offline it opens, and nothing is saved.
 */
export function useQuickActions(trip: TripReservations): QuickActions {
  const writes = useReservationWrites(trip);
  const isOnline = useIsOnline();
  const { shareMessage } = useExternalLinks();
  const { showSuccess, showFailure } = useToast();
  const { submit, isSubmitting } = useSubmit(
    (action: () => Promise<void>) => action(),
    showFailure,
  );

  return {
    isBusy: isSubmitting,
    requestStay: (stay) =>
      submit(async () => {
        if (isOnline)
          await writes.createReservations([toInput(stay, 'requested')]);
        shareMessage(buildProposalText(trip, stay));
      }),
    sendMessage: (reservation) =>
      submit(async () => {
        if (isOnline && reservation.status === 'to_request')
          await writes.editReservation(reservation.id, {
            status: 'requested',
            expected: { status: 'to_request' },
          });
        shareMessage(buildSupplierText(trip, reservation));
      }),
    assignDriver: (driverId) =>
      submit(() => writes.createReservations([{ driverId }])),
    confirm: (reservations, stays) =>
      submit(async () => {
        if (reservations.length > 0)
          await writes.confirmReservations(reservations.map(({ id }) => id));
        if (stays.length > 0)
          await writes.createReservations(
            stays.map((stay) => toInput(stay, 'confirmed')),
          );
        showSuccess('Confirmed, and on the trip pass');
      }),
  };
}
