import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  MAX_UPI_PAISE,
  MIN_PART_PAISE,
} from '../../../server/src/shared/paymentTerms';
import { PartAmountField } from '../../components/booking/PartAmountField';
import { IconCircle } from '../../components/content/IconCircle';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { ListRow } from '../../components/controls/ListRow';
import { RowGroup } from '../../components/layout/Card';
import { Sheet } from '../../components/layout/Sheet';
import { t } from '../../i18n/i18n';
import type { PaymentOptions } from '../../services/api/generatedApi';
import { formatAmount, formatRupees, parseRupees } from '../../utils/money';

interface PartRowProps {
  options: PaymentOptions;
  partPaise: number | undefined;
  onChange: (amountPaise: number) => void;
}

function describePart(duePaise: number, partPaise: number | undefined): string {
  if (partPaise !== undefined) {
    return t('payment.changePartHint', {
      part: formatRupees(partPaise),
      due: formatRupees(duePaise),
    });
  }
  return duePaise > MAX_UPI_PAISE
    ? t('payment.payPartUpiHint', { amount: formatRupees(MAX_UPI_PAISE) })
    : t('payment.payPartHint', { amount: formatRupees(MIN_PART_PAISE) });
}

export function PartRow(props: PartRowProps): ReactNode {
  const { options, partPaise } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconCircle icon="pie-chart-outline" />}
          title={
            partPaise === undefined
              ? t('payment.payPart')
              : t('payment.changePart')
          }
          subtitle={describePart(options.duePaise, partPaise)}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && <PartSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function PartSheet({
  options: { purpose, duePaise },
  partPaise,
  onChange,
  onClose,
}: PartRowProps & { onClose: () => void }): ReactNode {
  const form = useForm({
    defaultValues: {
      amount: partPaise === undefined ? '' : formatAmount(partPaise),
    },
  });
  const submit = form.handleSubmit((values) => {
    onChange(parseRupees(values.amount) ?? duePaise);
    onClose();
  });
  const amount = formatRupees(duePaise);
  return (
    <Sheet title={t('payment.payPart')} onClose={onClose}>
      <Text color="textSecondary">
        {purpose === 'advance'
          ? t('payment.partAdvanceDue', { amount })
          : t('payment.partDue', { amount })}
      </Text>
      <PartAmountField
        form={form}
        label={t('payment.partAmount')}
        duePaise={duePaise}
      />
      <Button label={t('payment.partContinue')} onPress={() => void submit()} />
    </Sheet>
  );
}
