import { isEqual, range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CoverImage } from '../../../components/content/CoverImage';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { TextButton } from '../../../components/controls/TextButton';
import { DestinationChips } from '../../../components/editor/DestinationChips';
import { TextField } from '../../../components/forms/TextField';
import { Card, RowGroup } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Flex';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { StepperRow } from '../../../components/party/StepperRow';
import { useQuery } from '../../../hooks/queries/useQuery';
import {
  api,
  type Destination,
  type ItineraryDay,
} from '../../../services/api/generatedApi';
import { radii, sizes } from '../../../theme/metrics';
import { addCalendarDays, formatDate } from '../../../utils/dates';
import { isBlank, joinDetails } from '../../../utils/text';
import { type DraftProps, getDayCount } from './quotationDraft';

const MAX_DAY_COUNT = 30;

interface DaysStepProps extends DraftProps {
  onDone: () => void;
  onBack: () => void;
}

export function DaysStep({
  draft,
  travelPackage,
  onChange,
  onDone,
  onBack,
}: DaysStepProps): ReactNode {
  const { startDate, editedDays } = draft;
  const dayCount = getDayCount(draft, travelPackage);

  const { data } = useQuery(api.endpoints.listDestinations, undefined);
  const destinations = (data?.items ?? []).filter(({ id }) =>
    travelPackage.destinationIds.includes(id),
  );

  function getPackageDay(dayNumber: number): ItineraryDay {
    return (
      travelPackage.itinerary.find(({ day }) => day === dayNumber) ?? {
        day: dayNumber,
        title: '',
        text: '',
        picture: null,
      }
    );
  }

  function setDay(item: ItineraryDay): void {
    const otherDays = editedDays.filter(({ day }) => day !== item.day);
    const isEdited = !isEqual(item, getPackageDay(item.day));
    onChange({ editedDays: isEdited ? [...otherDays, item] : otherDays });
  }

  return (
    <Screen
      header={<Header title="Day by day" onBack={onBack} />}
      footer={<Button label="Done" onPress={onDone} />}
    >
      <ScrollBody>
        <RowGroup>
          <StepperRow
            label="Days"
            hint="The price stays the same"
            value={dayCount}
            min={1}
            max={MAX_DAY_COUNT}
            onChange={(count) => onChange({ dayCount: count })}
          />
        </RowGroup>
        {range(1, dayCount + 1).map((dayNumber) => {
          const editedDay = editedDays.find(({ day }) => day === dayNumber);
          return (
            <DayCard
              key={dayNumber}
              item={editedDay ?? getPackageDay(dayNumber)}
              dateText={
                startDate &&
                formatDate(addCalendarDays(startDate, dayNumber - 1))
              }
              destinations={destinations}
              onChange={setDay}
              onReset={editedDay && (() => setDay(getPackageDay(dayNumber)))}
            />
          );
        })}
      </ScrollBody>
    </Screen>
  );
}

interface DayCardProps {
  item: ItineraryDay;
  dateText: string | undefined;
  destinations: Destination[];
  onChange: (item: ItineraryDay) => void;
  /** Set while the day differs from the package's. */
  onReset: (() => void) | undefined;
}

function DayCard({
  item,
  dateText,
  destinations,
  onChange,
  onReset,
}: DayCardProps): ReactNode {
  const { day, title, text, picture } = item;
  return (
    <Card>
      <Row style={styles.heading}>
        <Text grow role="heading" variant="subheading">
          {joinDetails(`Day ${day}`, dateText)}
        </Text>
        {onReset && (
          <TextButton
            label="Undo"
            accessibilityLabel={`Undo the changes to day ${day}`}
            onPress={onReset}
          />
        )}
      </Row>
      <TextField
        hideLabel
        label={`Day ${day} heading`}
        placeholder="Heading"
        maxLength={80}
        value={title}
        onChangeText={(newTitle) => onChange({ ...item, title: newTitle })}
      />
      <TextField
        hideLabel
        multiline
        label={`Day ${day} description`}
        placeholder="What travellers do, and where they sleep"
        maxLength={2000}
        value={text}
        error={
          onReset && isBlank(text)
            ? "Describe this day, or its changes won't be sent."
            : undefined
        }
        onChangeText={(newText) => onChange({ ...item, text: newText })}
      />
      {onReset && (
        <DestinationChips
          label={`Day ${day} visits`}
          destinations={destinations}
          selectedIds={item.destinationIds ?? []}
          onChange={(destinationIds) => onChange({ ...item, destinationIds })}
        />
      )}
      {picture && (
        <Row gap={12}>
          <CoverImage source={picture.thumbUrl} style={styles.picture} />
          <TextButton
            label="Remove the photo"
            accessibilityLabel={`Remove the photo of day ${day}`}
            onPress={() => onChange({ ...item, picture: null })}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touchTarget, marginVertical: -8 },
  picture: { width: 44, height: 44, borderRadius: radii.badge },
});
