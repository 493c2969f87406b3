import { useEdit } from '../../../hooks/forms/useEdit';
import type {
  ReservationChanges,
  TripReservations,
} from '../../../services/api/generatedApi';
import {
  toCost,
  toReservationFields,
  toReservationValues,
  type ReservationDraft,
  type ReservationValues,
} from './reservationValues';
import { useReservationWrites } from './useTripReservations';

function hasChanges({ expected = {} }: { expected?: object }): boolean {
  return Object.keys(expected).length > 0;
}

/** Saving an outdated reservation records that it was checked against `trip.version`. */
export function useSaveReservation(
  trip: TripReservations,
  draft: ReservationDraft,
): (values: ReservationValues) => Promise<void> {
  const { kind, hotel, driver, stored, replaced } = draft;
  const writes = useReservationWrites(trip);
  const storedValues = toReservationValues(draft, trip);
  const isReview = Boolean(stored?.outdatedReasons.length) && !trip.isCancelled;

  const saveFields = useEdit<ReservationChanges, void, [string]>(
    stored ?? {},
    // A stay without rooms shows the trip's, which a save has to send.
    {
      ...toReservationFields(kind, storedValues),
      roomCount: draft.roomCount ?? undefined,
    },
    async (changes, id: string) => {
      const reviewedVersion = isReview ? trip.version : undefined;
      if (isReview || hasChanges(changes))
        await writes.editReservation(id, { ...changes, reviewedVersion });
    },
  );
  const saveCost = useEdit(
    stored?.cost ?? {},
    toCost(storedValues),
    async (changes, id: string) => {
      if (hasChanges(changes)) await writes.editCost(id, changes);
    },
  );

  return async (values) => {
    const fields = toReservationFields(kind, values);
    if (!stored) {
      const supplier = { hotelId: hotel?.id, driverId: driver?.id };
      await writes.createReservations([
        { ...fields, ...supplier, replacedId: replaced?.id },
      ]);
      return;
    }
    await saveFields(fields, stored.id);
    await saveCost(toCost(values), stored.id);
  };
}
