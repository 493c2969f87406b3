import { useState } from 'react';
import {
  buildDepartureDate,
  buildPrivateDate,
  offersAnyDate,
  type TripDate,
} from '../../components/booking/tripDate';
import {
  hasWithdrawnChoice,
  removeWithdrawnChoices,
  type Party,
} from '../../components/party/party';
import { useToday } from '../../hooks/device/useServerTime';
import type { BookingParams } from '../../routes/booking';
import type { Departure, TravelPackage } from '../../services/api/generatedApi';
import type { CalendarDate } from '../../utils/dates';

type FormParams = BookingParams['BookingForm'];

interface DateChoice {
  isAnyDateOffered: boolean;
  /** The calendar shows, in place of the listed departures. */
  isPrivate: boolean;
  /** Undefined until a date is chosen, and once it has gone off sale. */
  tripDate: TripDate | undefined;
  /** The listed departure of `tripDate`. */
  departure: Departure | undefined;
  /** The chosen date, once it has gone off sale. */
  closedDate: TripDate | undefined;
  setIsPrivate: (isPrivate: boolean) => void;
  selectDeparture: (departure: Departure) => void;
  selectStartDate: (startDate: CalendarDate) => void;
}

export interface TripChoice extends DateChoice {
  /** Without the tier and add-ons that the package has withdrawn. */
  party: Party;
  /** A chosen tier or add-on was withdrawn. `setParty` resets it. */
  isChoiceWithdrawn: boolean;
  setParty: (party: Party) => void;
}

function findInitialDeparture(
  departures: Departure[],
  departureId: string | undefined,
): Departure | undefined {
  if (departureId) return departures.find(({ id }) => id === departureId);
  return departures.find(({ seatsLeft }) => seatsLeft > 0) ?? departures[0];
}

function useDateChoice(
  travelPackage: TravelPackage,
  params: FormParams,
): DateChoice {
  const { departures } = travelPackage;
  const isAnyDateOffered = offersAnyDate(travelPackage, useToday());
  const linkedDeparture = departures.find(
    ({ id }) => id === params.departureId,
  );
  const [prefersPrivate, setIsPrivate] = useState<boolean>();
  const [startDate, selectStartDate] = useState(
    isAnyDateOffered ? params.startDate : undefined,
  );
  // Holds the whole departure, so that the form can name one that has gone off sale.
  const [chosenDeparture, selectDeparture] = useState(
    findInitialDeparture(departures, params.departureId),
  );
  // A saved package can lack `params.departureId` until it is fetched again.
  if (!chosenDeparture && linkedDeparture) selectDeparture(linkedDeparture);

  const isLinked =
    chosenDeparture !== undefined && chosenDeparture.id === params.departureId;
  const choice = {
    isAnyDateOffered,
    setIsPrivate,
    selectDeparture,
    selectStartDate,
  };
  const privateDate =
    startDate === undefined
      ? undefined
      : buildPrivateDate(travelPackage, startDate);
  const isPrivatePreferred = prefersPrivate ?? !isLinked;

  if (isAnyDateOffered && (isPrivatePreferred || departures.length === 0))
    return {
      ...choice,
      isPrivate: true,
      tripDate: privateDate,
      departure: undefined,
      closedDate: undefined,
    };
  // The availability ended while a private date was chosen, so no departure is selected by
  // default.
  if (isPrivatePreferred && privateDate)
    return {
      ...choice,
      isPrivate: false,
      tripDate: undefined,
      departure: undefined,
      closedDate: privateDate,
    };

  const departure = departures.find(({ id }) => id === chosenDeparture?.id);
  return {
    ...choice,
    isPrivate: false,
    departure,
    tripDate: departure && buildDepartureDate(departure),
    closedDate:
      !departure && chosenDeparture
        ? buildDepartureDate(chosenDeparture)
        : undefined,
  };
}

/** The date and the party of the booking form, reconciled with the package as it changes. */
export function useTripChoice(
  travelPackage: TravelPackage,
  params: FormParams,
): TripChoice {
  const dateChoice = useDateChoice(travelPackage, params);
  const [chosenParty, setParty] = useState<Party>({
    travellers:
      params.travellers ?? (travelPackage.category === 'solo' ? 1 : 2),
    tierId: params.tierId,
    roomCount: params.roomCount,
    children: params.children,
    addOns: params.addOns,
  });
  return {
    ...dateChoice,
    selectDeparture: (departure) => {
      dateChoice.setIsPrivate(false);
      dateChoice.selectDeparture(departure);
    },
    party: removeWithdrawnChoices(travelPackage, chosenParty),
    isChoiceWithdrawn: hasWithdrawnChoice(travelPackage, chosenParty),
    setParty,
  };
}
