import { useState } from 'react';
import { offersAnyDate } from '../../components/booking/tripDate';
import { useToday } from '../../hooks/device/useServerTime';
import type { TravelPackage } from '../../services/api/generatedApi';
import {
  useDepartureSelection,
  type DeparturePreferences,
  type DepartureSelection,
} from './useDepartureSelection';

/** What a traveller chooses on the package page, before the booking form. */
export interface TripOptions {
  departureSelection: DepartureSelection;
  isAnyDateOffered: boolean;
  /** The traveller will choose a date of their own, in place of a departure. */
  isPrivate: boolean;
  /** Undefined for the first tier. */
  tierId: string | undefined;
  setIsPrivate: (isPrivate: boolean) => void;
  selectTier: (tierId: string) => void;
}

export function useTripOptions(
  travelPackage: TravelPackage,
  preferences: DeparturePreferences = {},
): TripOptions {
  const { departures, tiers } = travelPackage;
  const departureSelection = useDepartureSelection(departures, preferences);
  const isAnyDateOffered = offersAnyDate(travelPackage, useToday());
  const [prefersPrivate, setIsPrivate] = useState(
    preferences.departureId === undefined,
  );
  const [chosenTierId, selectTier] = useState<string>();
  return {
    departureSelection,
    isAnyDateOffered,
    isPrivate: isAnyDateOffered && (prefersPrivate || departures.length === 0),
    tierId: tiers.find(({ id }) => id === chosenTierId)?.id,
    setIsPrivate,
    selectTier,
  };
}
