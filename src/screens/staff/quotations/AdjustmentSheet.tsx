import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/controls/Button';
import { rupeeField } from '../../../components/forms/fieldPresets';
import { FormChipField } from '../../../components/forms/FormChipField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Sheet } from '../../../components/layout/Sheet';
import type { Adjustment } from '../../../services/api/generatedApi';
import { parseRupees, validateRupees } from '../../../utils/money';
import { isBlank, trimText } from '../../../utils/text';

const SIGN_OPTIONS = [
  { value: -1, label: 'Discount' },
  { value: 1, label: 'Extra charge' },
];

interface AdjustmentSheetProps {
  onAdd: (adjustment: Adjustment) => void;
  onClose: () => void;
}

export function AdjustmentSheet({
  onAdd,
  onClose,
}: AdjustmentSheetProps): ReactNode {
  const { control, handleSubmit } = useForm({
    defaultValues: { sign: -1, amount: '', description: '' },
  });
  const submit = handleSubmit(({ sign, amount, description }) => {
    onAdd({
      description: trimText(description),
      amountPaise: sign * (parseRupees(amount) ?? 0),
    });
    onClose();
  });

  return (
    <Sheet worksOffline title="Change the price" onClose={onClose}>
      <FormChipField
        control={control}
        name="sign"
        label="Kind"
        options={SIGN_OPTIONS}
      />
      <FormTextField
        {...rupeeField}
        control={control}
        name="amount"
        label="Amount"
        rules={{
          validate: (text) =>
            parseRupees(text) === 0
              ? 'Enter more than ₹0.'
              : validateRupees(text),
        }}
      />
      <FormTextField
        control={control}
        name="description"
        label="What it is for"
        hint="The customer sees this."
        placeholder="Honeymoon offer"
        maxLength={80}
        rules={{
          validate: (text) => !isBlank(text) || 'Say what this is for.',
        }}
      />
      <Button label="Add" onPress={() => void submit()} />
    </Sheet>
  );
}
