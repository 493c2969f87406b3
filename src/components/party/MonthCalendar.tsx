import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/i18n';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import {
  addCalendarDays,
  formatDate,
  type CalendarDate,
  getMonth,
} from '../../utils/dates';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { Card } from '../layout/Card';
import { Column, Row } from '../layout/Flex';
import { CalendarDay, type DayOffer } from './CalendarDay';
import { listWeeks, shiftMonth } from './monthGrid';

export interface CalendarMonth {
  month: string;
  firstMonth: string;
  lastMonth: string;
  days: DayOffer[];
}

export interface DateSelectionProps {
  selectedDate: CalendarDate | undefined;
  /** The trip's length, which is shaded from `selectedDate`. */
  dayCount: number;
  /** For a screen that offers a waitlist. */
  canSelectFullDay?: boolean;
  onSelect: (date: CalendarDate) => void;
}

interface MonthCalendarProps extends DateSelectionProps {
  calendar: CalendarMonth;
  isLoading?: boolean;
  onMonthChange: (month: string) => void;
  /** Shown below the days. */
  children?: ReactNode;
}

/** One month of start dates. It sends no request: PriceCalendar loads a package's. */
export function MonthCalendar({
  calendar: { month, firstMonth, lastMonth, days },
  selectedDate,
  dayCount,
  canSelectFullDay = false,
  isLoading,
  onSelect,
  onMonthChange,
  children,
}: MonthCalendarProps): ReactNode {
  const firstDate =
    days.find(({ date }) => getMonth(date) === month)?.date ?? '';
  // The weeks before the first date on sale would only push the others down.
  const weeks = listWeeks(month).filter((week) =>
    week.some((date) => date >= firstDate),
  );
  const endDate = selectedDate && addCalendarDays(selectedDate, dayCount - 1);

  function renderDay(date: CalendarDate): ReactNode {
    if (getMonth(date) !== month)
      return <View key={date} style={styles.blank} />;
    const offer = days.find((day) => day.date === date);
    return (
      <CalendarDay
        key={date}
        date={date}
        offer={offer}
        isSelectable={
          offer?.status === 'open' ||
          (canSelectFullDay && offer?.status === 'full')
        }
        isSelected={date === selectedDate}
        isInTrip={
          selectedDate !== undefined &&
          endDate !== undefined &&
          dayCount > 1 &&
          date >= selectedDate &&
          date <= endDate
        }
        onPress={() => onSelect(date)}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <Row>
        <IconButton
          isRepeatable
          icon="chevron-back"
          variant="plain"
          label={t('party.previousMonth')}
          disabled={month <= firstMonth}
          onPress={() => onMonthChange(shiftMonth(month, -1))}
        />
        <Text
          grow
          role="heading"
          variant="subheading"
          align="center"
          aria-live="polite"
        >
          {formatDate(`${month}-01`, 'MMMM yyyy')}
        </Text>
        <IconButton
          isRepeatable
          icon="chevron-forward"
          variant="plain"
          label={t('party.nextMonth')}
          disabled={month >= lastMonth}
          onPress={() => onMonthChange(shiftMonth(month, 1))}
        />
      </Row>
      <Row aria-hidden gap={0}>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            grow
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {formatDate(date, 'EEEEE')}
          </Text>
        ))}
      </Row>
      <Column role="radiogroup" aria-busy={isLoading} gap={2}>
        {weeks.map((week) => (
          <Row key={week[0]} gap={0} align="stretch">
            {week.map(renderDay)}
          </Row>
        ))}
      </Column>
      {children && <View style={styles.footer}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingHorizontal: 6, paddingTop: 4, paddingBottom: 8 },
  blank: { flex: 1 },
  footer: { paddingHorizontal: 8, paddingVertical: 4 },
});
