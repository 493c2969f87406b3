import { useState } from 'react';
import type { DepartureOffer } from '../../services/api/generatedApi';
import type { CalendarDate } from '../../utils/dates';

export interface DepartureSelection {
  selectedDeparture: DepartureOffer | undefined;
  /** The traveller count from the search or the waitlist entry that opened the screen. */
  travellerCount: number | undefined;
  /** The departure that the user chose is no longer on sale. */
  isChoiceWithdrawn: boolean;
  selectDeparture: (departureId: string) => void;
}

export interface DeparturePreferences {
  departureId?: string;
  minStartDate?: CalendarDate;
  travellerCount?: number;
}

function findDefaultDeparture(
  departures: DepartureOffer[],
  { minStartDate = '', travellerCount = 1 }: DeparturePreferences,
): DepartureOffer | undefined {
  return (
    departures.find(
      ({ seatsLeft, startDate }) =>
        seatsLeft >= travellerCount && startDate >= minStartDate,
    ) ?? departures[0]
  );
}

/** Defaults to the first departure from `minStartDate` with seats for the party. */
export function useDepartureSelection(
  departures: DepartureOffer[],
  preferences: DeparturePreferences = {},
): DepartureSelection {
  const defaultDeparture = findDefaultDeparture(departures, preferences);
  // Kept, so that another user's booking does not move the selection.
  const [initialId] = useState(defaultDeparture?.id);
  const [chosenId, setChosenId] = useState(preferences.departureId);
  const departure = departures.find(({ id }) => id === (chosenId ?? initialId));
  return {
    selectedDeparture: departure ?? defaultDeparture,
    travellerCount: preferences.travellerCount,
    isChoiceWithdrawn: chosenId !== undefined && !departure,
    selectDeparture: setChosenId,
  };
}
