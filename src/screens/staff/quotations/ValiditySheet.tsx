import type { ReactNode } from 'react';
import { DEFAULT_VALID_DAYS } from '../../../../server/src/shared/enquiryRules';
import { Text } from '../../../components/content/Text';
import { OptionRow } from '../../../components/controls/OptionRow';
import { RowGroup } from '../../../components/layout/Card';
import { Sheet } from '../../../components/layout/Sheet';
import { useToday } from '../../../hooks/device/useServerTime';
import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  formatDate,
} from '../../../utils/dates';
import { formatCount } from '../../../utils/text';

const VALID_DAY_CHOICES = [0, 1, 3, DEFAULT_VALID_DAYS, 14, 30];

export function describeValidity(
  validUntil: CalendarDate,
  today: CalendarDate,
): string {
  const dayCount = countDaysBetween(today, validUntil);
  return dayCount === 0
    ? 'Valid today only'
    : `Valid for ${formatCount(dayCount, 'day')}`;
}

interface ValiditySheetProps {
  validUntil: CalendarDate | undefined;
  startDate: CalendarDate;
  onSelect: (validUntil: CalendarDate) => void;
  onClose: () => void;
}

export function ValiditySheet({
  validUntil,
  startDate,
  onSelect,
  onClose,
}: ValiditySheetProps): ReactNode {
  const today = useToday();
  const dates = new Set(
    [
      ...VALID_DAY_CHOICES.map((days) => addCalendarDays(today, days)),
      validUntil ?? today,
    ]
      .filter((date) => date <= startDate)
      .sort(),
  );
  return (
    <Sheet worksOffline title="How long is it valid?" onClose={onClose}>
      <Text color="textSecondary">
        The prices stay as quoted until then. No seat is held.
      </Text>
      <RowGroup>
        {[...dates].map((date) => (
          <OptionRow
            key={date}
            title={describeValidity(date, today)}
            subtitle={`Until ${formatDate(date)}`}
            selected={date === validUntil}
            onPress={() => {
              onSelect(date);
              onClose();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
