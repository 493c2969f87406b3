import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { MAX_RESERVED_ROOM_COUNT } from '../../../../server/src/shared/inputLimits';
import { findPaidError } from '../../../../server/src/shared/reservationCosts';
import { Text } from '../../../components/content/Text';
import { Stepper } from '../../../components/controls/Stepper';
import { FieldRow } from '../../../components/editor/FieldRow';
import { rupeeField } from '../../../components/forms/fieldPresets';
import { FormChipField } from '../../../components/forms/FormChipField';
import { FormDateField } from '../../../components/forms/FormDateField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Column } from '../../../components/layout/Flex';
import type { Reservation } from '../../../services/api/generatedApi';
import { validateOptionalRupees } from '../../../utils/money';
import { vehicleField } from '../suppliers/DriverFields';
import { STATUS_BADGES } from './reservationText';
import { toCost, type ReservationValues } from './reservationValues';

const STATUS_OPTIONS = (['to_request', 'requested', 'confirmed'] as const).map(
  (value) => ({ value, label: STATUS_BADGES[value].label }),
);

interface FieldsProps {
  control: Control<ReservationValues>;
}

export function ScheduleFields({
  control,
  kind,
}: FieldsProps & Pick<Reservation, 'kind'>): ReactNode {
  const isStay = kind === 'stay';
  const startDate = useWatch({ control, name: 'startDate' });
  const { field: rooms } = useController({ control, name: 'roomCount' });
  return (
    <>
      <FormChipField
        control={control}
        name="status"
        label="Status"
        hint="It shows on the trip pass once it is confirmed."
        options={STATUS_OPTIONS}
      />
      <FormDateField
        control={control}
        name="startDate"
        label={isStay ? 'Check-in' : 'First day'}
      />
      <FormDateField
        control={control}
        name="endDate"
        label={isStay ? 'Check-out' : 'Last day'}
        minimumDate={startDate || undefined}
      />
      {isStay ? (
        <Stepper
          label="Rooms"
          min={1}
          max={MAX_RESERVED_ROOM_COUNT}
          value={rooms.value}
          onChange={rooms.onChange}
        />
      ) : (
        <FormTextField {...vehicleField} control={control} name="vehicle" />
      )}
    </>
  );
}

function validatePaid(text: string, values: ReservationValues): true | string {
  return findPaidError(toCost(values)) ?? validateOptionalRupees(text);
}

export function CostFields({ control }: FieldsProps): ReactNode {
  const isCancelled = useWatch({ control, name: 'status' }) === 'cancelled';
  const costName = isCancelled ? 'cancellationFeePaise' : 'costPaise';
  return (
    <Column gap={6}>
      <FieldRow>
        <FormTextField
          key={costName}
          {...rupeeField}
          control={control}
          name={costName}
          label={isCancelled ? 'Cancellation fee' : 'Total cost'}
          rules={{ validate: validateOptionalRupees }}
        />
        <FormTextField
          {...rupeeField}
          control={control}
          name="paidPaise"
          label="Paid so far"
          rules={{ validate: validatePaid }}
        />
      </FieldRow>
      <Text variant="caption" color="textSecondary">
        {isCancelled && 'Without a fee, it costs what was paid. '}
        Only managers see these amounts.
      </Text>
    </Column>
  );
}
