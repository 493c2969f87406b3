import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  ADVANCE_PERCENT,
  BALANCE_DUE_DAYS,
} from '../../../../server/src/shared/bookingRules';
import { isDueOnArrival } from '../../../../server/src/shared/paymentTerms';
import { ceilPercentToRupee } from '../../../../server/src/shared/rupees';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { ListRow } from '../../../components/controls/ListRow';
import { FailureNotice } from '../../../components/feedback/Notice';
import { rupeeField } from '../../../components/forms/fieldPresets';
import { FormDateField } from '../../../components/forms/FormDateField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Sheet } from '../../../components/layout/Sheet';
import {
  ChipOptions,
  type ChipOption,
} from '../../../components/operations/ChipOptions';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import { useToday } from '../../../hooks/device/useServerTime';
import { useToast } from '../../../hooks/device/useToast';
import { useEdit } from '../../../hooks/forms/useEdit';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import {
  useEditPaymentTermsMutation,
  type Booking,
} from '../../../services/api/generatedApi';
import {
  addCalendarDays,
  formatDate,
  type CalendarDate,
} from '../../../utils/dates';
import { formatAmount, formatRupees, parseRupees } from '../../../utils/money';

const ADVANCE_PERCENT_OPTIONS = [10, ADVANCE_PERCENT, 50];

function describeTerms(booking: Booking): string {
  const advance = `${formatRupees(booking.advancePaise)} advance`;
  if (booking.advancePaise >= booking.totalPaise) return 'All in advance';
  return isDueOnArrival(booking)
    ? `${advance}, the rest on arrival`
    : `${advance}, the rest by ${formatDate(booking.balanceDueDate)}`;
}

function listAdvanceOptions(totalPaise: number): ChipOption<number>[] {
  return ADVANCE_PERCENT_OPTIONS.map((percent) => ({
    value: ceilPercentToRupee(totalPaise, percent),
    label: `${percent}%`,
  }));
}

function listDueDateOptions(
  { startDate, endDate }: Booking,
  today: CalendarDate,
): ChipOption<CalendarDate>[] {
  const options = [
    {
      value: addCalendarDays(startDate, -BALANCE_DUE_DAYS),
      label: `${BALANCE_DUE_DAYS} days before`,
    },
    { value: startDate, label: 'On arrival' },
  ];
  // The server accepts a date after `startDate` only once the trip has started.
  if (startDate <= today && startDate < endDate)
    options.push({ value: endDate, label: 'On the last day' });
  return options.filter(({ value }) => value >= today);
}

export function PaymentTermsRow({ booking }: { booking: Booking }): ReactNode {
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="time-outline"
        title="Payment terms"
        subtitle={describeTerms(booking)}
        disabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PaymentTermsSheet booking={booking} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

interface PaymentTermsSheetProps {
  booking: Booking;
  onClose: () => void;
}

function PaymentTermsSheet({
  booking,
  onClose,
}: PaymentTermsSheetProps): ReactNode {
  const { id, totalPaise, advancePaise, balanceDueDate } = booking;
  const today = useToday();
  const { showSuccess } = useToast();
  const [editTerms] = useEditPaymentTermsMutation();
  const form = useForm({
    defaultValues: { advance: formatAmount(advancePaise), balanceDueDate },
  });
  const [advance, dueDate] = useWatch({
    control: form.control,
    name: ['advance', 'balanceDueDate'],
  });
  const saveEdit = useEdit(
    booking,
    { advancePaise, balanceDueDate },
    (paymentTermsChanges) => editTerms({ id, paymentTermsChanges }).unwrap(),
  );
  const { submit, isSubmitting, failure } = useFormSubmit(
    form,
    async (values) => {
      await saveEdit({
        advancePaise: parseRupees(values.advance) ?? advancePaise,
        balanceDueDate: values.balanceDueDate,
      });
      showSuccess('Payment terms saved');
      onClose();
    },
    { advancePaise: 'advance' },
  );
  // It stays mounted if the advance is paid meanwhile, so that its error has a field.
  const [hasAdvanceField] = useState(booking.status === 'pending_payment');
  const dueDateOptions = listDueDateOptions(booking, today);

  return (
    <Sheet title="Payment terms" onClose={onClose}>
      <Text color="textSecondary">
        {hasAdvanceField
          ? `The total is ${formatRupees(totalPaise)}. The advance secures the seats and gives the trip pass.`
          : `The advance is paid, and ${formatRupees(booking.duePaise)} is left.`}
      </Text>
      {hasAdvanceField && (
        <>
          <FormTextField
            {...rupeeField}
            control={form.control}
            name="advance"
            label="Advance"
          />
          <ChipOptions
            options={listAdvanceOptions(totalPaise)}
            selectedValue={parseRupees(advance)}
            onChange={(amountPaise) =>
              form.setValue('advance', formatAmount(amountPaise), {
                shouldValidate: true,
              })
            }
          />
        </>
      )}
      <FormDateField
        control={form.control}
        name="balanceDueDate"
        label="Balance due"
        minimumDate={today}
      />
      {dueDateOptions.length > 0 && (
        <ChipOptions
          options={dueDateOptions}
          selectedValue={dueDate}
          onChange={(date) =>
            form.setValue('balanceDueDate', date, { shouldValidate: true })
          }
        />
      )}
      <FailureNotice failure={failure} />
      <Button
        label="Save terms"
        needsNetwork
        loading={isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}
