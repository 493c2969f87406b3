import { useState, type ReactNode } from 'react';
import { getMethodLabel } from '../../../components/booking/paymentLabels';
import { ListRow } from '../../../components/controls/ListRow';
import { RowGroup } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import type {
  Booking,
  VoidablePayment,
} from '../../../services/api/generatedApi';
import { formatDate } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { VoidPaymentSheet } from './VoidPaymentSheet';
import { TextButton } from '../../../components/controls/TextButton';
import { Row } from '../../../components/layout/Flex';
import { CorrectPaymentSheet } from './CorrectPaymentSheet';
import { ManagerNotice } from '../../../components/operations/ManagerNotice';
import { useIsManager } from '../../../hooks/session/useSession';

function describePayment({ receivedOn, reference }: VoidablePayment): string {
  const date = formatDate(receivedOn);
  return reference ? `${date}\n${reference}` : date;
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
  const isManager = useIsManager();
  // A copy, so that the sheet stays open when a live update removes the payment.
  const [sheet, setSheet] = useState<{
    name: 'correct' | 'void';
    payment: VoidablePayment;
  }>();
  const closeSheet = (): void => setSheet(undefined);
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
                canStack
                trailing={
                  isManager && (
                    <Row gap={16}>
                      <TextButton
                        label="Correct"
                        accessibilityLabel={`Correct ${formatRupees(payment.amountPaise)}`}
                        disabled={!isOnline}
                        onPress={() => setSheet({ name: 'correct', payment })}
                      />
                      <TextButton
                        label="Void it"
                        color="error"
                        disabled={!isOnline}
                        onPress={() => setSheet({ name: 'void', payment })}
                      />
                    </Row>
                  )
                }
              />
            ))}
          </RowGroup>
          {!isManager && <ManagerNotice task="correct or void a payment" />}
        </Section>
      )}
      {isManager && sheet?.name === 'correct' && (
        <CorrectPaymentSheet
          booking={booking}
          payment={sheet.payment}
          onClose={closeSheet}
        />
      )}
      {isManager && sheet?.name === 'void' && (
        <VoidPaymentSheet
          booking={booking}
          payment={sheet.payment}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
