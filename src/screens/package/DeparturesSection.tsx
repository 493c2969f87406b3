import { useState, type ReactNode } from 'react';
import { describeSeats } from '../../components/catalogue/SeatsBadge';
import { Text } from '../../components/content/Text';
import { Touchable } from '../../components/controls/Touchable';
import { Notice } from '../../components/feedback/Notice';
import { Column, Row } from '../../components/layout/Flex';
import { Section } from '../../components/layout/Section';
import { useIsExtraNarrow } from '../../hooks/device/useIsNarrow';
import { t } from '../../i18n/i18n';
import type { DepartureOffer } from '../../services/api/generatedApi';
import { TONES } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { formatDate } from '../../utils/dates';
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
      <Section title={t('travelPackage.departures')}>
        <Notice icon="calendar-outline" message={t('travelPackage.noDates')} />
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
      title={t('travelPackage.departures')}
      action={{
        label: t('travelPackage.allDates'),
        onPress: () => setIsSheetOpen(true),
      }}
    >
      {isChoiceWithdrawn && (
        <Notice
          tone="warning"
          icon="calendar-outline"
          message={t('travelPackage.dateWithdrawn')}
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
  return seatsLeft >= travellerCount ? (
    <IconLine
      icon="checkmark-circle-outline"
      iconColor="primary"
      text={t('travelPackage.hasRoom', { count: travellerCount })}
    />
  ) : (
    <IconLine
      icon="notifications-outline"
      iconColor="warning"
      text={t('travelPackage.hasNoRoom', { count: travellerCount })}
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
          text={t('travelPackage.dateFull')}
        />
      )}
      {travellerCount !== undefined && seatsLeft > 0 && (
        <PartyLine travellerCount={travellerCount} seatsLeft={seatsLeft} />
      )}
      {fixedGroup && (
        <IconLine
          icon="people-outline"
          iconColor="primary"
          text={t('travelPackage.groupTour', { seatsBooked })}
        />
      )}
      {freeCancellationUntil ? (
        <IconLine
          icon="shield-checkmark-outline"
          iconColor="primary"
          text={t('travelPackage.fullRefundUntil', {
            date: formatDate(freeCancellationUntil, 'd MMM'),
          })}
        />
      ) : (
        <IconLine
          icon="information-circle-outline"
          text={t('travelPackage.feeApplies')}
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
