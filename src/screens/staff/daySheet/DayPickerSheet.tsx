import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/controls/Button';
import { DateField } from '../../../components/forms/DateField';
import { Sheet } from '../../../components/layout/Sheet';
import { useToday } from '../../../hooks/device/useServerTime';
import { formatDate, type CalendarDate } from '../../../utils/dates';

interface DayPickerSheetProps {
  initialDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onClose: () => void;
}

export function DayPickerSheet({
  initialDate,
  onSelect,
  onClose,
}: DayPickerSheetProps): ReactNode {
  const today = useToday();
  const [date, setDate] = useState(initialDate);
  return (
    <Sheet worksOffline title="Choose a day" onClose={onClose}>
      <DateField label="Day" value={date} onChange={setDate} />
      <Button
        label={`Show ${formatDate(date)}`}
        onPress={() => onSelect(date)}
      />
      {initialDate !== today && (
        <Button
          label="Back to today"
          variant="tonal"
          onPress={() => onSelect(today)}
        />
      )}
    </Sheet>
  );
}
