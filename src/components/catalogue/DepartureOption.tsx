import type { ReactNode } from 'react';
import type { Departure } from '../../services/api/generatedApi';
import { formatDate } from '../../utils/dates';
import { OptionRow } from '../controls/OptionRow';
import { SeatsBadge } from './SeatsBadge';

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
  const subtitle = departure.fixedGroup
    ? `Fixed-date group tour · ${departure.seatsBooked} joined`
    : `Until ${formatDate(departure.endDate)}`;
  return (
    <OptionRow
      {...optionProps}
      title={formatDate(departure.startDate, 'EEE d MMM yyyy')}
      subtitle={subtitle}
      trailing={<SeatsBadge seatsLeft={departure.seatsLeft} />}
    />
  );
}
