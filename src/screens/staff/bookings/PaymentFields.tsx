import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Text } from '../../../components/content/Text';
import { FieldError } from '../../../components/forms/FieldFrame';
import { rupeeField } from '../../../components/forms/fieldPresets';
import { FormDateField } from '../../../components/forms/FormDateField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Column } from '../../../components/layout/Flex';
import { ChipOptions } from '../../../components/operations/ChipOptions';
import { RECORDED_METHOD_OPTIONS } from '../../../components/operations/recordedMethods';
import { useToday } from '../../../hooks/device/useServerTime';
import { RecordedMethod, Booking } from '../../../services/api/generatedApi';
import { CalendarDate, toIndiaDate } from '../../../utils/dates';

const REFERENCE_PLACEHOLDERS: Record<RecordedMethod, string> = {
  cash: 'Receipt book number',
  bank_transfer: 'UTR number',
  direct_upi: 'UTR number',
};

export interface PaymentValues {
  method: RecordedMethod;
  amount: string;
  receivedOn: CalendarDate;
  reference: string;
  /** Only a correction asks for it. */
  reason: string;
}

interface PaymentFieldsProps {
  control: Control<PaymentValues>;
  booking: Booking;
  /** Shown below the amount. */
  children?: ReactNode;
}

/** The fields of a payment that staff record or correct. */
export function PaymentFields({
  control,
  booking,
  children,
}: PaymentFieldsProps): ReactNode {
  const { field, fieldState } = useController({
    control,
    name: 'method',
    rules: { required: 'Choose how it was paid.' },
  });
  const bookedOn = toIndiaDate(booking.createdAt);
  const today = useToday();
  return (
    <>
      <Column gap={8}>
        <Text color="textSecondary">Paid by</Text>
        <ChipOptions
          options={RECORDED_METHOD_OPTIONS}
          selectedValue={field.value}
          onChange={field.onChange}
        />
        <FieldError message={fieldState.error?.message} />
      </Column>
      <FormTextField
        {...rupeeField}
        control={control}
        name="amount"
        label="Amount received"
      />
      {children}
      {bookedOn < today && (
        <FormDateField
          control={control}
          name="receivedOn"
          label="Received on"
          minimumDate={bookedOn}
        />
      )}
      <FormTextField
        control={control}
        name="reference"
        label="Reference (optional)"
        placeholder={field.value && REFERENCE_PLACEHOLDERS[field.value]}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={80}
      />
    </>
  );
}
