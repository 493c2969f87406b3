import { useState } from 'react';
import type { DepartureOffer } from '../../services/api/generatedApi';
import type { CalendarDate } from '../../utils/dates';

export interface DepartureSelection {
  selectedDeparture: DepartureOffer | undefined;
  selectDeparture: (departureId: string) => void;
}

/** Defaults to the first departure with free seats on or after `minStartDate`. */
export function useDepartureSelection(
  departures: DepartureOffer[],
  minStartDate: CalendarDate = '',
): DepartureSelection {
  const [selectedId, setSelectedId] = useState<string>();
  const selectedDeparture =
    departures.find(({ id }) => id === selectedId) ??
    departures.find(
      ({ seatsLeft, startDate }) => seatsLeft > 0 && startDate >= minStartDate,
    ) ??
    departures[0];
  return { selectedDeparture, selectDeparture: setSelectedId };
}
