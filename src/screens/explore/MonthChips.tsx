import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Chip, ChipScroller } from '../../components/controls/Chip';
import { useToday } from '../../hooks/device/useServerTime';
import { formatDate, type CalendarDate } from '../../utils/dates';

const MONTH_COUNT = 12;

interface Month {
  label: string;
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

function listMonths(today: CalendarDate): Month[] {
  return range(MONTH_COUNT).map((offset) => {
    const date = addMonths(parseISO(today), offset);
    const lastDate = format(lastDayOfMonth(date), 'yyyy-MM-dd');
    const isThisYear = lastDate.slice(0, 4) === today.slice(0, 4);
    return {
      label: formatDate(lastDate, isThisYear ? 'MMMM' : 'MMM yyyy'),
      firstDate: format(date, 'yyyy-MM-01'),
      lastDate,
    };
  });
}

interface MonthChipsProps {
  /** Empty when unset. */
  minStartDate: CalendarDate;
  maxStartDate: CalendarDate;
  onChange: (minStartDate: CalendarDate, maxStartDate: CalendarDate) => void;
}

export function MonthChips({
  minStartDate,
  maxStartDate,
  onChange,
}: MonthChipsProps): ReactNode {
  const months = listMonths(useToday());
  return (
    <ChipScroller>
      {months.map(({ label, firstDate, lastDate }) => {
        const selected =
          minStartDate === firstDate && maxStartDate === lastDate;
        return (
          <Chip
            key={label}
            label={label}
            selected={selected}
            onPress={() =>
              selected ? onChange('', '') : onChange(firstDate, lastDate)
            }
          />
        );
      })}
    </ChipScroller>
  );
}
