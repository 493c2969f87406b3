import type { ReactNode } from 'react';
import type { PaymentSummary } from '../../services/api/generatedApi';
import { formatInstant } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { Text } from '../content/Text';
import { ListRow } from '../controls/ListRow';
import { RowGroup } from '../layout/Card';
import { Section } from '../layout/Section';
import {
  getEffectiveMethod,
  getMethodLabel,
  isReceived,
} from './paymentLabels';

const PURPOSE_LABELS = { advance: 'Advance', balance: 'Balance' };

export function PaymentList({
  payments,
}: {
  payments: PaymentSummary[];
}): ReactNode {
  const receivedPayments = payments.filter(isReceived);
  if (receivedPayments.length === 0) return null;
  return (
    <Section title="Payments">
      <RowGroup>
        {receivedPayments.map((payment) => (
          <ListRow
            key={payment.id}
            canStack
            title={joinDetails(
              PURPOSE_LABELS[payment.purpose],
              getMethodLabel(getEffectiveMethod(payment)),
            )}
            subtitle={joinDetails(
              formatInstant(payment.succeededAt ?? payment.createdAt),
              payment.method === 'split_share' && payment.payerName,
              payment.emiMonths !== null && `${payment.emiMonths} months`,
              payment.walletDebitPaise > 0 &&
                `plus ${formatRupees(payment.walletDebitPaise)} from the wallet`,
              payment.status === 'refunded' && 'returned in full',
            )}
            trailing={
              <Text variant="bodyStrong">
                {formatRupees(payment.amountPaise)}
              </Text>
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
