import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import {
  buildDepartureDate,
  buildPrivateDate,
  type TripDate,
} from '../../../components/booking/tripDate';
import { ChipOptions } from '../../../components/operations/ChipOptions';
import {
  removeWithdrawnChoices,
  type Party,
} from '../../../components/party/party';
import { PriceCalendar } from '../../../components/party/PriceCalendar';
import type {
  Billing,
  ScheduledDeparture,
  TravelPackage,
} from '../../../services/api/generatedApi';
import type { CalendarDate } from '../../../utils/dates';
import { ListedDates } from './ListedDates';
import { NamesStep } from './NamesStep';
import { PriceStep } from './PriceStep';

const DATE_KINDS = [
  { value: false, label: 'Departures' },
  { value: true, label: 'Private date' },
];

interface PackageBookingProps {
  header: ReactNode;
  travelPackage: TravelPackage;
  initialDeparture: ScheduledDeparture | undefined;
  isPriceStep: boolean;
  getIdempotencyKey: (dateRequest: object) => string;
  onContinue: () => void;
  onAddDeparture: () => void;
  onBooked: (bookingId: string) => void;
}

/** The steps after the choice of a package. Needs a FormProvider of StaffBookingValues. */
export function PackageBooking(props: PackageBookingProps): ReactNode {
  const { header, travelPackage, initialDeparture } = props;
  const { firstOpenDate, nextDepartureDate } = travelPackage;
  const form = useFormContext();
  const [chosenParty, setParty] = useState<Party>({ travellers: 2 });
  const party = removeWithdrawnChoices(travelPackage, chosenParty);
  const [billing, setBilling] = useState<Billing | null>(null);
  const [isPrivate, setIsPrivate] = useState(
    !initialDeparture && (firstOpenDate !== null || nextDepartureDate === null),
  );
  const [startDate, setStartDate] = useState<CalendarDate>();
  const [chosenDeparture, setChosenDeparture] = useState(initialDeparture);
  // The package's departures have live seat counts, but omit one that starts today.
  const departure = chosenDeparture && {
    ...chosenDeparture,
    ...travelPackage.departures.find(({ id }) => id === chosenDeparture.id),
  };

  function findTripDate(): TripDate | undefined {
    if (!isPrivate) return departure && buildDepartureDate(departure);
    return startDate ? buildPrivateDate(travelPackage, startDate) : undefined;
  }

  const tripDate = findTripDate();
  if (!props.isPriceStep && tripDate) {
    return (
      <NamesStep
        header={header}
        travelPackage={travelPackage}
        party={party}
        tripDate={tripDate}
        billing={billing}
        getIdempotencyKey={props.getIdempotencyKey}
        onBillingChange={setBilling}
        onBooked={props.onBooked}
      />
    );
  }
  return (
    <PriceStep
      header={header}
      travelPackage={travelPackage}
      party={party}
      tripDate={tripDate}
      seatsLeft={isPrivate ? undefined : departure?.seatsLeft}
      datePicker={
        <>
          <ChipOptions
            options={DATE_KINDS}
            selectedValue={isPrivate}
            onChange={setIsPrivate}
          />
          {isPrivate ? (
            <PriceCalendar
              isStaff
              packageId={travelPackage.id}
              party={party}
              dayCount={travelPackage.days}
              selectedDate={startDate}
              onSelect={setStartDate}
            />
          ) : (
            <ListedDates
              packageId={travelPackage.id}
              selectedDeparture={departure}
              onSelect={setChosenDeparture}
              onAddDeparture={props.onAddDeparture}
            />
          )}
        </>
      }
      onPartyChange={setParty}
      onContinue={form.handleSubmit(props.onContinue)}
    />
  );
}
