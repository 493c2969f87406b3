import { Fragment, type ReactNode } from 'react';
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
import { getLocale, t } from '../../i18n/i18n';

function getPurposeLabel({ purpose }: PaymentSummary): string {
  return purpose === 'advance'
    ? t('bookingMoney.advance')
    : t('bookingMoney.balance');
}

/** Renders the booking's `statement`: its charges, ledger entries and amount due. */
export function StatementSection({ booking }: { booking: Booking }): ReactNode {
  const styles = useStyles();
  const { entries, duePaise } = booking.statement;
  if (isClosed(booking) && entries.length === 0) return null;

  const { charges, total, settlements } = listStatementRows(
    booking,
    getLocale(),
  );
  return (
    <Section title={t('bookingMoney.statement')}>
      <Card>
        {charges.map(({ heading, ...row }, index) => (
          <Fragment key={index}>
            {heading ? (
              <Text variant="captionStrong" style={styles.reason}>
                {t('bookingMoney.changeReason', { reason: heading })}
              </Text>
            ) : null}
            <AmountRow {...row} />
          </Fragment>
        ))}
        {charges.length > 0 && <View style={styles.divider} />}
        {[total, ...settlements].map((row) => (
          <AmountRow key={row.label} {...row} />
        ))}
        <AmountRow
          highlighted
          label={t('bookingMoney.leftToPay')}
          amountPaise={duePaise}
        />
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
        isPayment ? getPurposeLabel(payment) : t('bookingMoney.refund'),
        getMethodLabel(entry.channel),
      )}
      subtitle={joinDetails(
        formatDate(entry.movedOn, 'd MMM yyyy'),
        isPayment && payment.method === 'split_share' && payment.payerName,
        isPayment &&
          entry.channel === 'emi' &&
          payment.emiMonths !== null &&
          t('bookingMoney.emiMonths', { monthCount: payment.emiMonths }),
      )}
      trailing={
        <Text variant="bodyStrong">{formatRupees(entry.amountPaise)}</Text>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
  reason: {
    marginBottom: -4,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
