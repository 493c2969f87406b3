import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Notice } from '../../../components/feedback/Notice';
import { FormDateField } from '../../../components/forms/FormDateField';
import { FormSwitchRow } from '../../../components/forms/FormSwitchRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { RowGroup } from '../../../components/layout/Card';
import { useToday } from '../../../hooks/device/useServerTime';
import type {
  EditableDeparture,
  EditablePackage,
} from '../../../services/api/generatedApi';
import { addCalendarDays, formatDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';
import { createIntegerField } from '../../../components/editor/integerField';
import {
  describeRepetition,
  findUntilDateError,
  type DepartureValues,
} from './departureValues';
import { OffSaleNotice } from '../../../components/editor/OffSaleNotice';

const seatsField = createIntegerField({
  min: 1,
  max: 10_000,
  message: 'Enter a number of seats from 1 to 10,000.',
});

interface DepartureFieldsProps {
  control: Control<DepartureValues>;
  travelPackage: EditablePackage;
  stored: EditableDeparture | undefined;
}

export function DepartureFields({
  control,
  travelPackage: { days, category, active },
  stored,
}: DepartureFieldsProps): ReactNode {
  const today = useToday();
  const [startDate, untilDate, repeatsWeekly] = useWatch({
    control,
    name: ['startDate', 'untilDate', 'repeatsWeekly'],
  });
  const isGroupPackage = category === 'group';
  const repetition = describeRepetition(startDate, untilDate);
  return (
    <>
      {!active && (
        <OffSaleNotice message="Travellers can't book its dates until you put it on sale." />
      )}
      {stored?.hasBookings ? (
        <Notice
          icon="lock-closed-outline"
          title={formatDate(stored.startDate, 'EEE d MMM yyyy')}
          message="This departure has bookings, so it can't be moved or deleted. You can take it off sale."
        />
      ) : (
        <FormDateField
          control={control}
          name="startDate"
          label="Start date"
          minimumDate={today}
          hint={
            startDate &&
            `${formatCount(days, 'day')}, until ${formatDate(addCalendarDays(startDate, days - 1))}`
          }
          rules={{ required: 'Choose a start date.' }}
        />
      )}
      <FormTextField
        {...seatsField}
        control={control}
        name="seatsTotal"
        label="Seats"
        hint={stored && `${stored.seatsBooked} booked or held`}
      />
      <RowGroup>
        <FormSwitchRow
          control={control}
          name="fixedGroup"
          icon="people-outline"
          title="Fixed-date group tour"
          subtitle={
            isGroupPackage
              ? 'Always on for a group package'
              : 'Travellers see how many have joined'
          }
          disabled={isGroupPackage}
        />
        {stored ? (
          <FormSwitchRow
            control={control}
            name="active"
            icon="storefront-outline"
            title="On sale"
            subtitle="Turning it off keeps existing bookings"
          />
        ) : (
          <FormSwitchRow
            control={control}
            name="repeatsWeekly"
            icon="repeat"
            title="Repeat weekly"
            subtitle="The same weekday, for up to a year"
          />
        )}
      </RowGroup>
      {repeatsWeekly && (
        <FormDateField
          control={control}
          name="untilDate"
          label="Repeat until"
          minimumDate={startDate || today}
          rules={{
            required: 'Choose the last date.',
            validate: (date, values) =>
              findUntilDateError(values.startDate, date) ?? true,
          }}
          error={findUntilDateError(startDate, untilDate)}
        />
      )}
      {repeatsWeekly && repetition ? (
        <Notice
          tone="success"
          icon="repeat"
          title={repetition}
          message="A date that already has a departure is skipped."
        />
      ) : null}
    </>
  );
}
