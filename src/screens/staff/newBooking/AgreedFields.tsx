import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Text } from '../../../components/content/Text';
import { TextButton } from '../../../components/controls/TextButton';
import { rupeeField } from '../../../components/forms/fieldPresets';
import { FormDateField } from '../../../components/forms/FormDateField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Column, Row } from '../../../components/layout/Flex';
import {
  ChipOptions,
  type ChipOption,
} from '../../../components/operations/ChipOptions';
import { useToday } from '../../../hooks/device/useServerTime';
import { validateRupees } from '../../../utils/money';
import { isBlank } from '../../../utils/text';
import type { AgreedValues, StaffBookingValues } from './staffBookingValues';

const DUE_OPTIONS: ChipOption<AgreedValues['balanceDue']>[] = [
  { value: 'standard', label: 'As usual' },
  { value: 'on_arrival', label: 'On arrival' },
  { value: 'on_date', label: 'Another day' },
];

const optionalRupeeField = {
  ...rupeeField,
  rules: { validate: (text: string) => isBlank(text) || validateRupees(text) },
};

/** The fields for an agreed total and payment terms, which override the package's. */
export function AgreedFields(): ReactNode {
  const { control, getValues } = useFormContext<StaffBookingValues>();
  const [areTermsShown, setAreTermsShown] = useState(
    getValues('advance') !== '' || getValues('balanceDue') !== 'standard',
  );
  return (
    <>
      <FormTextField
        {...optionalRupeeField}
        control={control}
        name="agreedTotal"
        label="Agreed total (optional)"
        hint="For the whole party. It replaces the price and any deal."
      />
      {areTermsShown ? (
        <TermsFields />
      ) : (
        <Row>
          <TextButton
            icon="calendar-outline"
            label="Agree other payment terms"
            onPress={() => setAreTermsShown(true)}
          />
        </Row>
      )}
    </>
  );
}

function TermsFields(): ReactNode {
  const { control, setValue } = useFormContext<StaffBookingValues>();
  const balanceDue = useWatch({ control, name: 'balanceDue' });
  const today = useToday();
  return (
    <>
      <FormTextField
        {...optionalRupeeField}
        control={control}
        name="advance"
        label="Advance (optional)"
      />
      <Column gap={8}>
        <Text variant="bodyStrong">The balance is due</Text>
        <ChipOptions
          options={DUE_OPTIONS}
          selectedValue={balanceDue}
          onChange={(value) =>
            setValue('balanceDue', value, { shouldDirty: true })
          }
        />
      </Column>
      {balanceDue === 'on_date' && (
        <FormDateField
          control={control}
          name="balanceDueDate"
          label="Due on"
          minimumDate={today}
          rules={{ required: 'Choose a day.' }}
        />
      )}
    </>
  );
}
