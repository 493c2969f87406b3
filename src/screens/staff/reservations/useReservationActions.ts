import { useState } from 'react';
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
import { getFailure } from '../../../services/api/requestFailure';
import { buildProposalText, buildSupplierText } from './reservationText';
import { useReservationWrites } from './useTripReservations';

export interface ReservationActions {
  /** Of the running action: a reservation's or a driver's id, `getStayKey` or `CONFIRM_ALL_KEY`. */
  busyKey: string | undefined;
  requestStay: (stay: ProposedStay) => void;
  sendMessage: (reservation: Reservation) => void;
  assignDriver: (driverId: string) => void;
  confirmReservation: (reservation: Reservation) => void;
  confirmAll: (reservations: Reservation[], stays: ProposedStay[]) => void;
}

export const CONFIRM_ALL_KEY = 'confirmAll';
const CONFIRMED_MESSAGE = 'Confirmed, and on the trip pass';

export function getStayKey({ hotel, startDate }: ProposedStay): string {
  return `${hotel.id} ${startDate}`;
}

function toInput(
  { hotel, ...schedule }: ProposedStay,
  status: ReservationStatus,
): ReservationInput {
  return { ...schedule, hotelId: hotel.id, status };
}

/**
 * The one-tap actions, which run one at a time. A message opens after its reservation is saved
 * as requested, so that a rejected one is not sent, and an unsent one undoes that status.
 * Offline it opens, and nothing is saved.
 */
export function useReservationActions(
  trip: TripReservations,
): ReservationActions {
  const writes = useReservationWrites(trip);
  const isOnline = useIsOnline();
  const { shareMessage } = useExternalLinks();
  const { showSuccess, showFailure } = useToast();
  const [lastKey, setLastKey] = useState<string>();
  const { submit, isSubmitting } = useSubmit(
    (key: string, action: () => Promise<unknown>) => {
      setLastKey(key);
      return action();
    },
    showFailure,
  );

  function shareRequest(
    message: string,
    reservationId: string | undefined,
  ): void {
    shareMessage(message, () => {
      if (!reservationId) return;
      writes
        .editReservation(reservationId, {
          status: 'to_request',
          expected: { status: 'requested' },
        })
        .catch((error: unknown) => showFailure(getFailure(error)));
    });
  }

  return {
    busyKey: isSubmitting ? lastKey : undefined,
    requestStay: (stay) =>
      submit(getStayKey(stay), async () => {
        const message = buildProposalText(trip, stay);
        if (!isOnline) return shareMessage(message);
        const { reservations } = await writes.createReservations([
          toInput(stay, 'requested'),
        ]);
        const created = reservations.find(
          ({ status, hotel, startDate }) =>
            status === 'requested' &&
            hotel?.id === stay.hotel.id &&
            startDate === stay.startDate,
        );
        shareRequest(message, created?.id);
      }),
    sendMessage: (reservation) =>
      submit(reservation.id, async () => {
        const message = buildSupplierText(trip, reservation);
        if (!isOnline || reservation.status !== 'to_request')
          return shareMessage(message);
        await writes.editReservation(reservation.id, {
          status: 'requested',
          expected: { status: 'to_request' },
        });
        shareRequest(message, reservation.id);
      }),
    assignDriver: (driverId) =>
      submit(driverId, () => writes.createReservations([{ driverId }])),
    confirmReservation: ({ id }) =>
      submit(id, async () => {
        await writes.confirmReservations([id]);
        showSuccess(CONFIRMED_MESSAGE);
      }),
    confirmAll: (reservations, stays) =>
      submit(CONFIRM_ALL_KEY, async () => {
        if (reservations.length > 0)
          await writes.confirmReservations(reservations.map(({ id }) => id));
        if (stays.length > 0)
          await writes.createReservations(
            stays.map((stay) => toInput(stay, 'confirmed')),
          );
        showSuccess(CONFIRMED_MESSAGE);
      }),
  };
}
