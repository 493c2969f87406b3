import { useIdempotencyKey } from '../../../hooks/forms/useIdempotencyKey';
import {
  skipToken,
  useQuery,
  type Query,
} from '../../../hooks/queries/useQuery';
import type { TripKey } from '../../../routes/trip';
import {
  api,
  useConfirmReservationsMutation,
  useCreateReservationsMutation,
  useEditReservationCostMutation,
  useEditReservationMutation,
  type ReservationChanges,
  type ReservationCostChanges,
  type ReservationInput,
  type TripReservations,
} from '../../../services/api/generatedApi';
import { useAppDispatch } from '../../../store/store';

export function useTripReservations(
  key: TripKey | undefined,
): Query<TripReservations> {
  const bookingQuery = useQuery(
    api.endpoints.getBookingReservations,
    key?.bookingId ? { id: key.bookingId } : skipToken,
  );
  const departureQuery = useQuery(
    api.endpoints.getDepartureReservations,
    key?.departureId ? { id: key.departureId } : skipToken,
  );
  return key?.bookingId ? bookingQuery : departureQuery;
}

export interface ReservationWrites {
  createReservations: (items: ReservationInput[]) => Promise<TripReservations>;
  confirmReservations: (reservationIds: string[]) => Promise<TripReservations>;
  editReservation: (
    id: string,
    changes: ReservationChanges,
  ) => Promise<TripReservations>;
  editCost: (
    id: string,
    changes: ReservationCostChanges,
  ) => Promise<TripReservations>;
}

/** Each write shows its response at once, so that a second tap meets the new state. */
export function useReservationWrites({
  bookingId,
  departureId,
  version,
}: TripReservations): ReservationWrites {
  const dispatch = useAppDispatch();
  const { getKey, resetKey } = useIdempotencyKey();
  const [create] = useCreateReservationsMutation();
  const [confirm] = useConfirmReservationsMutation();
  const [edit] = useEditReservationMutation();
  const [editCost] = useEditReservationCostMutation();

  async function showResponse(request: {
    unwrap: () => Promise<TripReservations>;
  }): Promise<TripReservations> {
    const trip = await request.unwrap();
    dispatch(
      api.util.updateQueryData(
        bookingId ? 'getBookingReservations' : 'getDepartureReservations',
        { id: bookingId ?? departureId },
        () => trip,
      ),
    );
    return trip;
  }

  return {
    async createReservations(items) {
      const key = bookingId ? { bookingId } : { departureId };
      const reservationBatch = { ...key, tripVersion: version, items };
      const trip = await showResponse(
        create({
          reservationBatch,
          'Idempotency-Key': getKey(reservationBatch),
        }),
      );
      resetKey();
      return trip;
    },
    confirmReservations: (reservationIds) =>
      showResponse(confirm({ reservationConfirmation: { reservationIds } })),
    editReservation: (id, reservationChanges) =>
      showResponse(edit({ id, reservationChanges })),
    editCost: (id, reservationCostChanges) =>
      showResponse(editCost({ id, reservationCostChanges })),
  };
}
