import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/content/Icon';
import { Text } from '../../../components/content/Text';
import { ListRow } from '../../../components/controls/ListRow';
import { Touchable } from '../../../components/controls/Touchable';
import { RowGroup } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Flex';
import { describeParty } from '../../../components/operations/bookingLabels';
import { useIsNarrow } from '../../../hooks/device/useIsNarrow';
import type {
  DaySheet,
  DaySheetParty,
} from '../../../services/api/generatedApi';
import { spacing } from '../../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../../theme/typography';
import { formatTimeOfDay } from '../../../utils/dates';
import { formatCount, joinDetails } from '../../../utils/text';
import { filterParties } from '../daySheet/DaySheetFilters';
import { PHASE_LABELS, PHASES } from '../daySheet/daySheetText';

/** The earliest arrival whose trip has not been started. */
function findNextArrival({ parties }: DaySheet): DaySheetParty | undefined {
  return parties.find(
    ({ phase, status }) =>
      phase === 'arriving' && status !== 'on_trip' && status !== 'completed',
  );
}

function describePickup(party: DaySheetParty): string {
  const [driver] = party.drivers;
  const pickup = joinDetails(
    party.arrivalTime && formatTimeOfDay(party.arrivalTime),
    driver && `${driver.name} picks up`,
    party.flags.includes('no_driver') && 'No driver',
  );
  return pickup || party.packageTitle;
}

function describeDay({ parties }: DaySheet): string {
  if (parties.length === 0) return 'Nobody is travelling today';
  const flaggedCount = filterParties(parties, 'flagged').length;
  return flaggedCount > 0
    ? `${formatCount(flaggedCount, 'party needs', 'parties need')} you`
    : 'No more arrivals today';
}

interface DayCardProps {
  daySheet: DaySheet;
  onOpen: () => void;
}

export function DayCard({ daySheet, onOpen }: DayCardProps): ReactNode {
  const isNarrow = useIsNarrow();
  const nextArrival = findNextArrival(daySheet);
  const counts = PHASES.map((phase) => ({
    label: PHASE_LABELS[phase],
    partyCount: filterParties(daySheet.parties, phase).length,
  }));
  return (
    <RowGroup>
      <Touchable
        aria-label={counts
          .map(({ label, partyCount }) => `${label}: ${partyCount}`)
          .join(', ')}
        onPress={onOpen}
        style={styles.counts}
      >
        {counts.map(({ label, partyCount }) => (
          <Column key={label} grow align="center">
            <Text variant="hero" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {partyCount}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {label}
            </Text>
          </Column>
        ))}
      </Touchable>
      {nextArrival && !isNarrow ? (
        <ListRow
          leading={<Icon name="airplane-outline" color="primary" />}
          title={`Next: ${describeParty(nextArrival)}`}
          subtitle={describePickup(nextArrival)}
          trailing={
            <Text variant="bodyStrong" color="primary">
              Day sheet
            </Text>
          }
          onPress={onOpen}
        />
      ) : (
        <ListRow
          leading={<Icon name="clipboard-outline" color="primary" />}
          title="Day sheet"
          subtitle={
            nextArrival
              ? joinDetails(
                  `Next: ${describeParty(nextArrival)}`,
                  describePickup(nextArrival),
                )
              : describeDay(daySheet)
          }
          onPress={onOpen}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', padding: spacing.card },
});
