import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/content/Text';
import { Column, Row } from '../../../components/layout/Flex';
import type { TodaySummary } from '../../../services/api/generatedApi';
import { radii } from '../../../theme/metrics';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { formatDate, type CalendarDate } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { formatCompactAmount } from './formatCompactAmount';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 62;

interface CollectionsChartProps {
  days: TodaySummary['collectedByDay'];
  today: CalendarDate;
}

export function CollectionsChart({
  days,
  today,
}: CollectionsChartProps): ReactNode {
  const styles = useStyles();
  const { scheme } = useTheme();
  const pastBar = scheme === 'light' ? styles.paleBar : styles.dimBar;
  const maxPaise = Math.max(1, ...days.map((day) => day.amountPaise));
  return (
    <Row align="flex-end" gap={2}>
      {days.map(({ date, amountPaise }) => {
        const isToday = date === today;
        const dayName = isToday ? 'Today' : formatDate(date, 'EEEE');
        const height = Math.max(
          MIN_BAR_HEIGHT,
          (amountPaise / maxPaise) * MAX_BAR_HEIGHT,
        );
        return (
          <Column
            key={date}
            grow
            gap={4}
            accessible
            role="img"
            aria-label={`${dayName}: ${formatRupees(amountPaise)}`}
          >
            {amountPaise > 0 && (
              <BarLabel
                text={formatCompactAmount(amountPaise)}
                isToday={isToday}
              />
            )}
            <View style={[styles.bar, !isToday && pastBar, { height }]} />
            <BarLabel text={formatDate(date, 'EEEEE')} isToday={isToday} />
          </Column>
        );
      })}
    </Row>
  );
}

function BarLabel({
  text,
  isToday,
}: {
  text: string;
  isToday: boolean;
}): ReactNode {
  return (
    <Text
      variant={isToday ? 'captionStrong' : 'caption'}
      color={isToday ? 'primary' : 'textSecondary'}
      align="center"
      maxFontSizeMultiplier={1.1}
    >
      {text}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    marginHorizontal: 3,
    borderRadius: radii.badge,
    backgroundColor: colors.primary,
  },
  paleBar: { backgroundColor: colors.onHeaderSecondary },
  dimBar: { opacity: 0.3 },
}));
