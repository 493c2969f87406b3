import type { ReactNode } from 'react';
import { View } from 'react-native';
import type {
  Booking,
  PaymentSummary,
  StatementEntry,
} from '../../services/api/generatedApi';
import { isClosed } from './bookingStatus';
import { formatRupees } from '../../utils/money';
import { createThemedStyles } from '../../theme/theme';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { AmountRow } from '../content/AmountRow';
import { Text } from '../content/Text';
import { ListRow } from '../controls/ListRow';
import { Card, RowGroup } from '../layout/Card';
import { Section } from '../layout/Section';
import { getMethodLabel } from './paymentLabels';
import { listStatementRows } from '../../../server/src/shared/statementRows';

const PURPOSE_LABELS = { advance: 'Advance', balance: 'Balance' };

/** What a booking is charged, what has moved, and what is left. */
export function StatementSection({ booking }: { booking: Booking }): ReactNode {
  const styles = useStyles();
  const { entries, duePaise } = booking.statement;
  if (isClosed(booking) && entries.length === 0) return null;

  const { charges, total, settlements } = listStatementRows(booking);
  return (
    <Section title="Statement">
      <Card>
        {charges.map((row, index) => (
          <AmountRow key={index} {...row} />
        ))}
        {charges.length > 0 && <View style={styles.divider} />}
        {[total, ...settlements].map((row) => (
          <AmountRow key={row.label} {...row} />
        ))}
        <AmountRow highlighted label="Left to pay" amountPaise={duePaise} />
      </Card>
      {entries.length > 0 && (
        <RowGroup>
          {entries.map((entry) => (
            <EntryRow
              key={entry.id}
              entry={entry}
              payment={booking.payments.find(
                ({ id }) => id === entry.paymentId,
              )}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

interface EntryRowProps {
  entry: StatementEntry;
  payment: PaymentSummary | undefined;
}

function EntryRow({ entry, payment }: EntryRowProps): ReactNode {
  const isPayment = entry.kind === 'payment' && payment !== undefined;
  return (
    <ListRow
      canStack
      title={joinDetails(
        isPayment ? PURPOSE_LABELS[payment.purpose] : 'Refund',
        getMethodLabel(entry.channel),
      )}
      subtitle={joinDetails(
        formatDate(entry.movedOn, 'd MMM yyyy'),
        isPayment && payment.method === 'split_share' && payment.payerName,
        isPayment &&
          entry.channel === 'emi' &&
          payment.emiMonths !== null &&
          `${payment.emiMonths} months`,
      )}
      trailing={
        <Text variant="bodyStrong">{formatRupees(entry.amountPaise)}</Text>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
