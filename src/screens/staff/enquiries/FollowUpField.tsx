import type { ReactNode } from 'react';
import { OptionalDateField } from '../../../components/enquiries/OptionalDateField';
import { Column } from '../../../components/layout/Flex';
import { ChipOptions } from '../../../components/operations/ChipOptions';
import { useToday } from '../../../hooks/device/useServerTime';
import { addCalendarDays } from '../../../utils/dates';

const SHORTCUTS = [
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In 3 days', dayCount: 3 },
  { label: 'In a week', dayCount: 7 },
];

interface FollowUpFieldProps {
  value: string | null;
  onChange: (date: string | null) => void;
}

export function FollowUpField({
  value,
  onChange,
}: FollowUpFieldProps): ReactNode {
  const today = useToday();
  return (
    <Column gap={8}>
      <OptionalDateField
        label="Follow up on"
        placeholder="No date"
        value={value}
        onChange={onChange}
      />
      <ChipOptions
        options={SHORTCUTS.map(({ label, dayCount }) => ({
          label,
          value: addCalendarDays(today, dayCount),
        }))}
        selectedValue={value ?? undefined}
        onChange={onChange}
      />
    </Column>
  );
}
