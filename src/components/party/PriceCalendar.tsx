import { useState, type ReactNode } from 'react';
import { useQuery } from '../../hooks/queries/useQuery';
import { t } from '../../i18n/i18n';
import { api } from '../../services/api/generatedApi';
import type { CalendarDate } from '../../utils/dates';
import { getMonth } from '../../utils/dates';
import { Text } from '../content/Text';
import { LoadFailure } from '../feedback/LoadFailure';
import { Skeleton } from '../feedback/Skeleton';
import { MonthCalendar, type DateSelectionProps } from './MonthCalendar';
import { toPartyRequest, type Party } from './party';
import { useLoadingMonth } from './useLoadingMonth';

interface PriceCalendarProps extends DateSelectionProps {
  packageId: string;
  party: Party;
  /** Staff need no notice, and can choose a date of a package that has only departures. */
  isStaff?: boolean;
  /** Without `selectedDate`, the calendar opens at the month of this date. */
  initialDate?: CalendarDate | null;
}

/** A package's start dates, each with the total for `party`. */
export function PriceCalendar({
  packageId,
  party,
  isStaff,
  initialDate,
  ...selectionProps
}: PriceCalendarProps): ReactNode {
  const openingDate = selectionProps.selectedDate ?? initialDate;
  const [month, setMonth] = useState(
    openingDate ? getMonth(openingDate) : undefined,
  );
  const { data, failure, isFetching, refetch } = useQuery(
    isStaff ? api.endpoints.getStaffCalendar : api.endpoints.getCalendar,
    { id: packageId, month, ...toPartyRequest(party) },
  );
  const calendar = useLoadingMonth(data, month);

  if (!data && failure && !isFetching)
    return (
      <LoadFailure inline failure={failure} onRetry={() => void refetch()} />
    );
  if (!calendar) return <Skeleton heights={[350]} />;
  return (
    <MonthCalendar
      {...selectionProps}
      calendar={calendar}
      isLoading={!data}
      onMonthChange={setMonth}
    >
      <Text variant="caption" color="textSecondary">
        {isStaff ? t('party.staffCalendarTotals') : t('party.calendarTotals')}{' '}
        {data && data.seasonNames.length > 0 && (
          <Text variant="caption" color="warning">
            {t('party.seasonNights', { names: data.seasonNames.join(', ') })}
          </Text>
        )}
      </Text>
    </MonthCalendar>
  );
}
