import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Booking } from '../../services/api/generatedApi';
import { formatDate } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { ProgressBar } from '../content/ProgressBar';
import { Text } from '../content/Text';
import { Card } from '../layout/Card';
import { Column, Row } from '../layout/Flex';
import { isDueOnArrival } from '../../../server/src/shared/paymentTerms';
import { t } from '../../i18n/i18n';

function describeNextAmount(booking: Booking): {
  label: string;
  amountPaise: number;
} {
  if (booking.status === 'pending_payment') {
    return {
      label: t('bookingMoney.advanceDueNow'),
      amountPaise: booking.advancePaise - booking.paidPaise,
    };
  }
  if (booking.duePaise === 0)
    return {
      label: t('bookingMoney.tripTotal'),
      amountPaise: booking.totalPaise,
    };
  return {
    label: isDueOnArrival(booking)
      ? t('bookingMoney.dueOnArrival')
      : t('bookingMoney.dueOn', { date: formatDate(booking.balanceDueDate) }),
    amountPaise: booking.duePaise,
  };
}

export function AmountsCard({ booking }: { booking: Booking }): ReactNode {
  const { label, amountPaise } = describeNextAmount(booking);
  const paid = formatRupees(booking.paidPaise);
  const next = formatRupees(amountPaise);
  return (
    <Card>
      <Row wrap justify="space-between">
        <Column accessible aria-label={`${t('bookingMoney.paid')}: ${paid}`}>
          <Text variant="caption" color="textSecondary">
            {t('bookingMoney.paid')}
          </Text>
          <Text variant="heading" color="primary">
            {paid}
          </Text>
        </Column>
        <Column
          accessible
          aria-label={`${label}: ${next}`}
          align="flex-end"
          style={styles.nextAmount}
        >
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="heading">{next}</Text>
        </Column>
      </Row>
      <ProgressBar
        label={t('bookingMoney.paidShare')}
        value={booking.paidPaise}
        max={booking.totalPaise}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Keeps to the right edge when large amounts wrap onto a second line.
  nextAmount: { marginLeft: 'auto' },
});
