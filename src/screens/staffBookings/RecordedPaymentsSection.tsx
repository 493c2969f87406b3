import { useState, type ReactNode } from 'react';
import { getMethodLabel } from '../../components/booking/paymentLabels';
import { Text } from '../../components/content/Text';
import { ListRow } from '../../components/controls/ListRow';
import { RowGroup } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Booking, VoidablePayment } from '../../services/api/generatedApi';
import { formatInstant } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { VoidPaymentSheet } from './VoidPaymentSheet';

function describePayment({ createdAt, reference }: VoidablePayment): string {
  const time = formatInstant(createdAt);
  return reference ? `${time}\n${reference}` : time;
}

interface RecordedPaymentsSectionProps {
  booking: Booking;
  payments: VoidablePayment[];
}

export function RecordedPaymentsSection({
  booking,
  payments,
}: RecordedPaymentsSectionProps): ReactNode {
  const isOnline = useIsOnline();
  // A copy, so that the sheet stays open when a live update removes the payment.
  const [selectedPayment, setSelectedPayment] = useState<VoidablePayment>();
  return (
    <>
      {payments.length > 0 && (
        <Section title="Recorded by staff">
          <RowGroup>
            {payments.map((payment) => (
              <ListRow
                key={payment.id}
                title={joinDetails(
                  formatRupees(payment.amountPaise),
                  getMethodLabel(payment.method),
                )}
                subtitle={describePayment(payment)}
                trailing={
                  <Text
                    variant="bodyStrong"
                    color={isOnline ? 'error' : 'textSecondary'}
                  >
                    Void it
                  </Text>
                }
                disabled={!isOnline}
                onPress={() => setSelectedPayment(payment)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {selectedPayment && (
        <VoidPaymentSheet
          booking={booking}
          payment={selectedPayment}
          onClose={() => setSelectedPayment(undefined)}
        />
      )}
    </>
  );
}
