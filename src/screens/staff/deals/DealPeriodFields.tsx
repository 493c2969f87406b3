import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Chip, ChipScroller } from '../../../components/controls/Chip';
import { Notice } from '../../../components/feedback/Notice';
import { FormDateField } from '../../../components/forms/FormDateField';
import { FormSwitchRow } from '../../../components/forms/FormSwitchRow';
import { RowGroup } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { useToday } from '../../../hooks/device/useServerTime';
import type { FlashDeal } from '../../../services/api/generatedApi';
import {
  addCalendarDays,
  formatInstant,
  type CalendarDate,
} from '../../../utils/dates';
import { formatCount } from '../../../utils/text';
import { END_OF_DAY_TIME, type DealValues } from './dealValues';

const DURATIONS_IN_DAYS = [1, 3, 7];

interface DealPeriodFieldsProps {
  form: UseFormReturn<DealValues>;
  stored: FlashDeal | undefined;
}

export function DealPeriodFields({
  form: { control, setValue },
  stored,
}: DealPeriodFieldsProps): ReactNode {
  const today = useToday();
  const [startsNow, startDate, endDate, endTime] = useWatch({
    control,
    name: ['startsNow', 'startDate', 'endDate', 'endTime'],
  });

  function setLastDay(date: CalendarDate): void {
    setValue('endDate', date, { shouldDirty: true });
    setValue('endTime', END_OF_DAY_TIME, { shouldDirty: true });
  }

  return (
    <>
      <Section title="Starts">
        {stored?.status === 'active' ? (
          <Notice
            tone="success"
            icon="flash"
            message={`Live since ${formatInstant(stored.startsAt)}`}
          />
        ) : (
          <>
            <RowGroup>
              <FormSwitchRow
                control={control}
                name="startsNow"
                icon="flash-outline"
                title="Start now"
              />
            </RowGroup>
            {!startsNow && (
              <>
                <FormDateField
                  control={control}
                  name="startDate"
                  label="Start date"
                  minimumDate={today}
                />
                <FormDateField
                  control={control}
                  name="startTime"
                  label="Start time"
                  mode="time"
                  hint="India time"
                />
              </>
            )}
          </>
        )}
      </Section>
      <Section title="Ends">
        <ChipScroller>
          {DURATIONS_IN_DAYS.map((dayCount) => {
            const firstDate =
              startsNow || startDate < today ? today : startDate;
            const lastDate = addCalendarDays(firstDate, dayCount - 1);
            return (
              <Chip
                key={dayCount}
                label={formatCount(dayCount, 'day')}
                selected={endDate === lastDate && endTime === END_OF_DAY_TIME}
                onPress={() => setLastDay(lastDate)}
              />
            );
          })}
        </ChipScroller>
        <FormDateField
          control={control}
          name="endDate"
          label="End date"
          minimumDate={today}
        />
        <FormDateField
          control={control}
          name="endTime"
          label="End time"
          mode="time"
          hint="India time"
        />
      </Section>
    </>
  );
}
