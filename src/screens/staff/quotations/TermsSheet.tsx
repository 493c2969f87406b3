import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  ADVANCE_PERCENT,
  BALANCE_DUE_DAYS,
} from '../../../../server/src/shared/bookingRules';
import { Button } from '../../../components/controls/Button';
import { rupeeField } from '../../../components/forms/fieldPresets';
import { FormChipField } from '../../../components/forms/FormChipField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Sheet } from '../../../components/layout/Sheet';
import { useToday } from '../../../hooks/device/useServerTime';
import { type CalendarDate, countDaysBetween } from '../../../utils/dates';
import {
  formatAmount,
  parseRupees,
  validateRupees,
} from '../../../utils/money';
import { formatCount, isBlank } from '../../../utils/text';
import type { DraftChangeHandler, QuotationDraft } from './quotationDraft';

const DUE_DAY_CHOICES = [30, 15, BALANCE_DUE_DAYS, 3, 0];

interface TermsSheetProps {
  draft: QuotationDraft;
  startDate: CalendarDate;
  onChange: DraftChangeHandler;
  onClose: () => void;
}

export function TermsSheet({
  draft: { advancePaise, dueDays = BALANCE_DUE_DAYS },
  startDate,
  onChange,
  onClose,
}: TermsSheetProps): ReactNode {
  const daysLeft = countDaysBetween(useToday(), startDate);
  const { control, handleSubmit } = useForm({
    defaultValues: {
      advance: advancePaise === undefined ? '' : formatAmount(advancePaise),
      dueDays,
    },
  });
  const dueOptions = DUE_DAY_CHOICES.filter(
    (days) => days <= daysLeft || days === BALANCE_DUE_DAYS,
  ).map((days) => ({
    value: days,
    label: days === 0 ? 'On arrival' : `${formatCount(days, 'day')} before`,
  }));
  const submit = handleSubmit((values) => {
    onChange({
      advancePaise: parseRupees(values.advance),
      dueDays: values.dueDays === BALANCE_DUE_DAYS ? undefined : values.dueDays,
    });
    onClose();
  });

  return (
    <Sheet worksOffline title="Payment terms" onClose={onClose}>
      <FormTextField
        {...rupeeField}
        control={control}
        name="advance"
        label="Advance"
        hint={`Leave it empty for ${ADVANCE_PERCENT}% of the option that they choose.`}
        rules={{ validate: (text) => isBlank(text) || validateRupees(text) }}
      />
      <FormChipField
        control={control}
        name="dueDays"
        label="The rest is due"
        options={dueOptions}
      />
      <Button label="Use these terms" onPress={() => void submit()} />
    </Sheet>
  );
}
