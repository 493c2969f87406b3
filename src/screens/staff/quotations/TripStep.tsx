import { useState, type ReactNode } from 'react';
import { MAX_GROUP_TRAVELLERS } from '../../../../server/src/shared/bookingRules';
import { DepartureOption } from '../../../components/catalogue/DepartureOption';
import { MediaCard } from '../../../components/content/MediaCard';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { RowGroup } from '../../../components/layout/Card';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Section } from '../../../components/layout/Section';
import { ChipOptions } from '../../../components/operations/ChipOptions';
import type { Party } from '../../../components/party/party';
import { PartyPicker } from '../../../components/party/PartyPicker';
import { PriceCalendar } from '../../../components/party/PriceCalendar';
import { RoomPicker } from '../../../components/party/RoomPicker';
import type { CalendarDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';
import {
  changeParty,
  type DraftProps,
  findDepartureId,
  getDayCount,
} from './quotationDraft';

const DATE_KIND_OPTIONS = [
  { value: false, label: 'A departure' },
  { value: true, label: 'A private trip' },
];

interface TripStepProps extends DraftProps {
  onChangePackage: () => void;
  onDone: () => void;
  onBack: () => void;
}

export function TripStep({
  draft,
  travelPackage,
  onChange,
  onChangePackage,
  onDone,
  onBack,
}: TripStepProps): ReactNode {
  const { departures, availability } = travelPackage;
  const { party, startDate } = draft;
  const departureId = findDepartureId(draft, travelPackage);
  const [isPrivate, setIsPrivate] = useState(
    !departureId &&
      (Boolean(startDate ?? availability) || departures.length === 0),
  );
  const pickerProps = {
    terms: travelPackage,
    party,
    onChange: (newParty: Party) =>
      onChange(changeParty(draft, travelPackage, newParty)),
  };

  function selectDate(date: CalendarDate, id: string | null): void {
    const { validUntil } = draft;
    onChange({
      startDate: date,
      departureId: id,
      validUntil: validUntil && validUntil <= date ? validUntil : undefined,
    });
  }

  return (
    <Screen
      header={<Header title="Party and date" onBack={onBack} />}
      footer={
        <Button
          label={startDate ? 'Done' : 'Choose a date'}
          disabled={!startDate}
          onPress={onDone}
        />
      }
    >
      <ScrollBody>
        <MediaCard
          picture={travelPackage.cover}
          title={travelPackage.title}
          subtitle={formatCount(travelPackage.days, 'day')}
          onPress={onChangePackage}
        >
          <Text variant="captionStrong" color="primary">
            Change the package
          </Text>
        </MediaCard>
        <PartyPicker {...pickerProps} maxTravellers={MAX_GROUP_TRAVELLERS} />
        <RoomPicker {...pickerProps} />
        <Section title="Start date">
          {departures.length > 0 && (
            <ChipOptions
              options={DATE_KIND_OPTIONS}
              selectedValue={isPrivate}
              onChange={setIsPrivate}
            />
          )}
          {isPrivate ? (
            <PriceCalendar
              isStaff
              packageId={travelPackage.id}
              party={party}
              dayCount={getDayCount(draft, travelPackage)}
              selectedDate={departureId ? undefined : startDate}
              initialDate={startDate}
              onSelect={(date) => selectDate(date, null)}
            />
          ) : (
            <RowGroup>
              {departures.map((departure) => (
                <DepartureOption
                  key={departure.id}
                  departure={departure}
                  selected={departure.id === departureId}
                  disabled={departure.seatsLeft < party.travellers}
                  onPress={() => selectDate(departure.startDate, departure.id)}
                />
              ))}
            </RowGroup>
          )}
        </Section>
      </ScrollBody>
    </Screen>
  );
}
