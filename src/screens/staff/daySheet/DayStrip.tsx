import type { ReactNode } from 'react';
import { Text } from '../../../components/content/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { Row } from '../../../components/layout/Flex';
import { useToday } from '../../../hooks/device/useServerTime';
import { radii, sizes } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../../theme/typography';
import {
  addCalendarDays,
  formatDate,
  type CalendarDate,
} from '../../../utils/dates';

const DAY_OFFSETS = [-1, 0, 1, 2];

interface DayStripProps {
  /** The second of the four dates. */
  anchorDate: CalendarDate;
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function DayStrip({
  anchorDate,
  selectedDate,
  onSelect,
}: DayStripProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  return (
    <Row gap={6} align="stretch">
      {DAY_OFFSETS.map((offset) => {
        const date = addCalendarDays(anchorDate, offset);
        const isSelected = date === selectedDate;
        return (
          <Touchable
            key={date}
            role="tab"
            aria-label={formatDate(date, 'EEEE d MMMM')}
            aria-selected={isSelected}
            onPress={() => onSelect(date)}
            style={[styles.day, isSelected && styles.selected]}
          >
            <Text
              variant="bodyStrong"
              align="center"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              color={isSelected ? 'header' : 'onHeader'}
            >
              {date === today ? 'Today' : formatDate(date, 'EEE d')}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.headerControl,
  },
  selected: { backgroundColor: colors.onHeader },
}));
