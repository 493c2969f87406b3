import type { ReactNode } from 'react';
import { useIsExtraNarrow } from '../../hooks/device/useIsNarrow';
import { t } from '../../i18n/i18n';
import type { Departure } from '../../services/api/generatedApi';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { OptionRow } from '../controls/OptionRow';
import { describeSeats, SeatsBadge } from './SeatsBadge';

interface DepartureOptionProps {
  departure: Departure;
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function DepartureOption({
  departure,
  ...optionProps
}: DepartureOptionProps): ReactNode {
  const isExtraNarrow = useIsExtraNarrow();
  const seats = describeSeats(departure.seatsLeft);
  const subtitle = departure.fixedGroup
    ? t('catalogue.fixedGroup', { joinedCount: departure.seatsBooked })
    : t('catalogue.untilDate', { date: formatDate(departure.endDate) });
  return (
    <OptionRow
      {...optionProps}
      title={formatDate(departure.startDate, 'EEE d MMM yyyy')}
      subtitle={joinDetails(subtitle, isExtraNarrow && seats.label)}
      trailing={
        !isExtraNarrow && <SeatsBadge seatsLeft={departure.seatsLeft} />
      }
    />
  );
}
