import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/controls/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { rupeeField } from '../../../components/forms/fieldPresets';
import { Sheet } from '../../../components/layout/Sheet';
import { parseRupees, validateRupees } from '../../../utils/money';
import { isBlank } from '../../../utils/text';
import type { DraftSheetProps } from './changeDraft';

const TEXT_BY_KIND = {
  charge: {
    title: 'Add a charge',
    placeholder: 'Extra night in Gulmarg',
    action: 'Add the charge',
  },
  credit: {
    title: 'Give a credit',
    placeholder: 'Gondola closed by wind',
    action: 'Add the credit',
  },
};

function validateAmount(text: string): true | string {
  return parseRupees(text) === 0 ? 'Enter more than ₹0.' : validateRupees(text);
}

interface AdjustmentSheetProps extends DraftSheetProps {
  kind: keyof typeof TEXT_BY_KIND;
}

export function AdjustmentSheet({
  kind,
  draft,
  onChange,
  onClose,
}: AdjustmentSheetProps): ReactNode {
  const { title, placeholder, action } = TEXT_BY_KIND[kind];
  const form = useForm({ defaultValues: { description: '', amount: '' } });
  const submit = form.handleSubmit(({ description, amount }) => {
    const amountPaise = parseRupees(amount) ?? 0;
    const adjustment = {
      description: description.trim(),
      amountPaise: kind === 'credit' ? -amountPaise : amountPaise,
    };
    onChange({ ...draft, adjustments: [...draft.adjustments, adjustment] });
    onClose();
  });
  return (
    <Sheet worksOffline title={title} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="description"
        label="What it is for"
        placeholder={placeholder}
        hint="This line goes on the statement."
        maxLength={80}
        rules={{
          validate: (text) => !isBlank(text) || 'Say what this is for.',
        }}
      />
      <FormTextField
        {...rupeeField}
        control={form.control}
        name="amount"
        label="Amount, with GST"
        rules={{ validate: validateAmount }}
      />
      <Button label={action} onPress={() => void submit()} />
    </Sheet>
  );
}
