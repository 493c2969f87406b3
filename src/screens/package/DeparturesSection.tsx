import { useState, type ReactNode } from 'react';
import { describeSeats } from '../../components/catalogue/SeatsBadge';
import { Text } from '../../components/content/Text';
import { Touchable } from '../../components/controls/Touchable';
import { Notice } from '../../components/feedback/Notice';
import { Column, Row } from '../../components/layout/Flex';
import { Section } from '../../components/layout/Section';
import { useIsExtraNarrow } from '../../hooks/device/useIsNarrow';
import type { DepartureOffer } from '../../services/api/generatedApi';
import { TONES } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { AllDatesSheet } from './AllDatesSheet';
import { IconLine } from './IconLine';
import type { DepartureSelection } from './useDepartureSelection';

interface DeparturesSectionProps extends DepartureSelection {
  departures: DepartureOffer[];
}

export function DeparturesSection({
  departures,
  selectedDeparture,
  travellerCount,
  isChoiceWithdrawn,
  selectDeparture,
}: DeparturesSectionProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const tileCount = useIsExtraNarrow() ? 2 : 3;
  if (!selectedDeparture) {
    return (
      <Section title="Departures">
        <Notice
          icon="calendar-outline"
          message="No dates are on sale right now. Save this trip, or ask us about your dates."
        />
      </Section>
    );
  }

  const selectedIndex = departures.indexOf(selectedDeparture);
  const firstTileIndex = Math.max(
    0,
    Math.min(
      selectedIndex - (selectedIndex % tileCount),
      departures.length - tileCount,
    ),
  );
  return (
    <Section
      title="Departures"
      action={{ label: 'All dates', onPress: () => setIsSheetOpen(true) }}
    >
      {isChoiceWithdrawn && (
        <Notice
          tone="warning"
          icon="calendar-outline"
          message="The date you chose is no longer on sale. Please choose another."
        />
      )}
      <Row role="radiogroup" align="stretch">
        {departures
          .slice(firstTileIndex, firstTileIndex + tileCount)
          .map((departure) => (
            <DepartureTile
              key={departure.id}
              departure={departure}
              selected={departure === selectedDeparture}
              onPress={() => selectDeparture(departure.id)}
            />
          ))}
      </Row>
      <DepartureNotes
        departure={selectedDeparture}
        travellerCount={travellerCount}
      />
      {isSheetOpen && (
        <AllDatesSheet
          departures={departures}
          selectedId={selectedDeparture.id}
          onSelect={selectDeparture}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}

interface DepartureTileProps {
  departure: DepartureOffer;
  selected: boolean;
  onPress: () => void;
}

function DepartureTile({
  departure: { startDate, seatsLeft },
  selected,
  onPress,
}: DepartureTileProps): ReactNode {
  const styles = useStyles();
  const seats = describeSeats(seatsLeft);
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={`${formatDate(startDate)}, ${seats.label}`}
      onPress={onPress}
      style={[styles.tile, selected && styles.selectedTile]}
    >
      <Text variant="caption" color="textSecondary" align="center">
        {formatDate(startDate, 'EEE')}
      </Text>
      <Text variant="subheading" align="center">
        {formatDate(startDate, 'd MMM')}
      </Text>
      <Text
        variant="captionStrong"
        color={TONES[seats.tone].foreground}
        align="center"
      >
        {seats.label}
      </Text>
    </Touchable>
  );
}

function PartyLine({
  travellerCount,
  seatsLeft,
}: {
  travellerCount: number;
  seatsLeft: number;
}): ReactNode {
  const party = formatCount(travellerCount, 'traveller');
  return seatsLeft >= travellerCount ? (
    <IconLine
      icon="checkmark-circle-outline"
      iconColor="primary"
      text={`This date has room for ${party}`}
    />
  ) : (
    <IconLine
      icon="notifications-outline"
      iconColor="warning"
      text={`This date has no room for ${party}. Tap Book to join its waitlist.`}
    />
  );
}

function DepartureNotes({
  departure: { seatsLeft, seatsBooked, fixedGroup, freeCancellationUntil },
  travellerCount,
}: {
  departure: DepartureOffer;
  travellerCount: number | undefined;
}): ReactNode {
  return (
    <Column gap={8}>
      {seatsLeft === 0 && (
        <IconLine
          icon="notifications-outline"
          iconColor="warning"
          text="This date is full. Tap Book to join its waitlist."
        />
      )}
      {travellerCount !== undefined && seatsLeft > 0 && (
        <PartyLine travellerCount={travellerCount} seatsLeft={seatsLeft} />
      )}
      {fixedGroup && (
        <IconLine
          icon="people-outline"
          iconColor="primary"
          text={`Fixed-date group tour · ${seatsBooked} joined`}
        />
      )}
      {freeCancellationUntil ? (
        <IconLine
          icon="shield-checkmark-outline"
          iconColor="primary"
          text={`Full refund if you cancel by ${formatDate(freeCancellationUntil, 'd MMM')}`}
        />
      ) : (
        <IconLine
          icon="information-circle-outline"
          text="A fee applies if you cancel this date"
        />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: {
    paddingHorizontal: 1,
    paddingVertical: 9,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
