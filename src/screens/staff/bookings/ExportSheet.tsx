import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/controls/Button';
import { OptionRow } from '../../../components/controls/OptionRow';
import { DateField } from '../../../components/forms/DateField';
import { RowGroup } from '../../../components/layout/Card';
import { Sheet } from '../../../components/layout/Sheet';
import {
  ChipOptions,
  type ChipOption,
} from '../../../components/operations/ChipOptions';
import { useToday } from '../../../hooks/device/useServerTime';
import { useShareFile } from '../../../hooks/device/useShareFile';
import type { ExportBookingsApiArg } from '../../../services/api/generatedApi';
import {
  addCalendarDays,
  formatDate,
  type CalendarDate,
} from '../../../utils/dates';
import { useIsTaxRegistered } from '../../../hooks/queries/useIsTaxRegistered';

type ExportKind = 'bookings' | 'payments' | 'tax-register';
type DateRange = ExportBookingsApiArg;

const KIND_OPTIONS: { kind: ExportKind; title: string; subtitle: string }[] = [
  {
    kind: 'bookings',
    title: 'Bookings',
    subtitle: 'Each booking made on these days',
  },
  {
    kind: 'payments',
    title: 'Payments',
    subtitle: 'Money received and refunded on these days',
  },
  {
    kind: 'tax-register',
    title: 'GST register',
    subtitle: 'Each invoice, note and voucher, with its tax',
  },
];

function getMonthToDate(endDate: CalendarDate): DateRange {
  return { startDate: formatDate(endDate, 'yyyy-MM-01'), endDate };
}

function listRangeOptions(today: CalendarDate): ChipOption<DateRange>[] {
  const thisMonth = getMonthToDate(today);
  return [
    { label: 'Today', value: { startDate: today, endDate: today } },
    { label: 'This month', value: thisMonth },
    {
      label: 'Last month',
      value: getMonthToDate(addCalendarDays(thisMonth.startDate, -1)),
    },
  ];
}

export function ExportSheet({ onClose }: { onClose: () => void }): ReactNode {
  const today = useToday();
  const { submit: shareFile, isSubmitting } = useShareFile();
  const [selectedKind, setSelectedKind] = useState<ExportKind>('bookings');
  const [{ startDate, endDate }, setRange] = useState(getMonthToDate(today));
  const isTaxRegistered = useIsTaxRegistered();

  const kindOptions = KIND_OPTIONS.filter(
    ({ kind }) => kind !== 'tax-register' || isTaxRegistered,
  );
  const rangeOptions = listRangeOptions(today);
  const selectedOption = rangeOptions.find(
    ({ value }) => value.startDate === startDate && value.endDate === endDate,
  );
  const isReversed = endDate < startDate;

  function shareExport(): void {
    shareFile({
      path: `/staff/exports/${selectedKind}?startDate=${startDate}&endDate=${endDate}`,
      fileName: `${selectedKind}-${startDate}-to-${endDate}.csv`,
      mimeType: 'text/csv',
    });
  }

  return (
    <Sheet title="Export for Excel" onClose={onClose}>
      <RowGroup>
        {kindOptions.map(({ kind, ...labels }) => (
          <OptionRow
            key={kind}
            {...labels}
            selected={kind === selectedKind}
            onPress={() => setSelectedKind(kind)}
          />
        ))}
      </RowGroup>
      <ChipOptions
        options={rangeOptions}
        selectedValue={selectedOption?.value}
        onChange={setRange}
      />
      <DateField
        label="First day"
        value={startDate}
        onChange={(date) => setRange({ startDate: date, endDate })}
      />
      <DateField
        label="Last day"
        value={endDate}
        error={
          isReversed ? "The last day can't be before the first." : undefined
        }
        onChange={(date) => setRange({ startDate, endDate: date })}
      />
      <Button
        label="Export CSV"
        icon="download-outline"
        needsNetwork
        disabled={isReversed}
        loading={isSubmitting}
        onPress={shareExport}
      />
    </Sheet>
  );
}
