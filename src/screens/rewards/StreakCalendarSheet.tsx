import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Calendar,
  type CalendarProps,
  type DateData,
} from 'react-native-calendars';
import { Text } from '../../components/content/Text';
import { IconButton } from '../../components/controls/IconButton';
import { QueryView } from '../../components/feedback/QueryView';
import { Column, Row } from '../../components/layout/Flex';
import { Sheet } from '../../components/layout/Sheet';
import { useQuery } from '../../hooks/queries/useQuery';
import { useToday } from '../../hooks/device/useServerTime';
import { t } from '../../i18n/i18n';
import { api } from '../../services/api/generatedApi';
import {
  addCalendarDays,
  formatDate,
  type CalendarDate,
} from '../../utils/dates';
import { DayCircle } from './DayCircle';

const MONDAY = 1;
/** Any week from Monday to Sunday, for the names of its days. */
const WEEK_DATES = Array.from({ length: 7 }, (_, index) =>
  addCalendarDays('2024-01-01', index),
);
// Six weeks, so that the sheet and its arrows stay put from month to month.
const MONTH_HEIGHT = 288;
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 3,
};

function getMonthStart(date: CalendarDate): CalendarDate {
  return formatDate(date, 'yyyy-MM-01');
}

export function StreakCalendarSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const query = useQuery(api.endpoints.listCheckIns, {
    dateInMonth: monthStart,
  });
  const previousMonthStart = getMonthStart(addCalendarDays(monthStart, -1));
  const nextMonthStart = getMonthStart(addCalendarDays(monthStart, 31));

  return (
    <Sheet worksOffline title={t('rewards.calendarTitle')} onClose={onClose}>
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('rewards.previousMonth')}
          isRepeatable
          onPress={() => setMonthStart(previousMonthStart)}
        />
        <Column grow align="center">
          <Text aria-live="polite" variant="subheading" align="center">
            {formatDate(monthStart, 'MMMM yyyy')}
          </Text>
          {query.data && (
            <Text variant="caption" color="textSecondary">
              {t('rewards.checkInCount', { count: query.data.items.length })}
            </Text>
          )}
        </Column>
        <IconButton
          icon="chevron-forward"
          label={t('rewards.nextMonth')}
          isRepeatable
          disabled={nextMonthStart > today}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </Row>
      <View style={styles.month}>
        <QueryView inline query={query} skeletonHeights={[MONTH_HEIGHT]}>
          {({ items }) => (
            <Calendar
              key={monthStart}
              current={monthStart}
              firstDay={MONDAY}
              hideExtraDays
              markedDates={{
                [today]: { today: true },
                ...Object.fromEntries(
                  items.map(({ date }) => [date, { selected: true }]),
                ),
              }}
              customHeader={WeekdayNames}
              dayComponent={CalendarDay}
              theme={CALENDAR_THEME}
              style={styles.calendar}
            />
          )}
        </QueryView>
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {t('rewards.calendarNote')}
      </Text>
    </Sheet>
  );
}

function WeekdayNames(): ReactNode {
  return (
    <Row aria-hidden gap={0} style={styles.weekdays}>
      {WEEK_DATES.map((date) => (
        <Text
          key={date}
          grow
          variant="captionStrong"
          align="center"
          maxFontSizeMultiplier={1.2}
        >
          {formatDate(date, 'EEE')}
        </Text>
      ))}
    </Row>
  );
}

function CalendarDay({
  date,
  marking,
}: Pick<CalendarProps, 'marking'> & { date?: DateData }): ReactNode {
  if (!date) return null;
  const spokenDate = formatDate(date.dateString, 'd MMMM');
  return (
    <View
      accessible
      aria-label={
        marking?.selected
          ? t('rewards.checkedInDay', { date: spokenDate })
          : spokenDate
      }
    >
      <DayCircle
        state={marking?.selected ? 'done' : 'blank'}
        isToday={marking?.today}
        label={String(date.day)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  month: { minHeight: MONTH_HEIGHT },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { marginBottom: 8 },
});
