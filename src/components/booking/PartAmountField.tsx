import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import {
  findPartError,
  MAX_UPI_PAISE,
  MIN_PART_PAISE,
} from '../../../server/src/shared/paymentTerms';
import { floorToRupee } from '../../../server/src/shared/rupees';
import { getLocale, t } from '../../i18n/i18n';
import {
  formatAmount,
  formatRupees,
  parseRupees,
  validateRupees,
} from '../../utils/money';
import { rupeeField } from '../forms/fieldPresets';
import { FormTextField } from '../forms/FormTextField';
import { ChipOptions, type ChipOption } from '../operations/ChipOptions';

function listPartOptions(duePaise: number): ChipOption<number>[] {
  const options: ChipOption<number>[] = [];
  const halfPaise = floorToRupee(duePaise / 2);
  if (duePaise > MAX_UPI_PAISE) {
    const amount = formatRupees(MAX_UPI_PAISE);
    options.push({
      value: MAX_UPI_PAISE,
      label: t('payment.partUpiLimit', { amount }),
    });
  } else if (halfPaise >= MIN_PART_PAISE) {
    const amount = formatRupees(halfPaise);
    options.push({
      value: halfPaise,
      label: t('payment.partHalf', { amount }),
    });
  }
  const amount = formatRupees(duePaise);
  return [
    ...options,
    { value: duePaise, label: t('payment.partAll', { amount }) },
  ];
}

function validatePart(text: string, duePaise: number): true | string {
  const amountPaise = parseRupees(text);
  if (amountPaise === undefined) return validateRupees(text);
  return findPartError(amountPaise, duePaise, getLocale()) ?? true;
}

interface PartAmountFieldProps {
  form: UseFormReturn<{ amount: string }>;
  label: string;
  duePaise: number;
}

/** A part of `duePaise`, with chips for the usual amounts. */
export function PartAmountField({
  form,
  label,
  duePaise,
}: PartAmountFieldProps): ReactNode {
  const amount = useWatch({ control: form.control, name: 'amount' });
  return (
    <>
      <FormTextField
        {...rupeeField}
        control={form.control}
        name="amount"
        label={label}
        rules={{ validate: (text) => validatePart(text, duePaise) }}
      />
      <ChipOptions
        options={listPartOptions(duePaise)}
        selectedValue={parseRupees(amount)}
        onChange={(amountPaise) =>
          form.setValue('amount', formatAmount(amountPaise), {
            shouldValidate: true,
          })
        }
      />
    </>
  );
}
