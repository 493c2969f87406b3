import type { ReactNode } from 'react';
import { t } from '../../i18n/i18n';
import type { PackageSummary } from '../../services/api/generatedApi';
import { createThemedStyles } from '../../theme/theme';
import { formatDate } from '../../utils/dates';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Row } from '../layout/Flex';
import { SeatsBadge } from './SeatsBadge';
import { Badge } from '../content/Badge';

function describeDates({
  firstOpenDate,
  nextDepartureDate,
}: PackageSummary): string {
  if (firstOpenDate) return t('catalogue.anyDate');
  return nextDepartureDate
    ? t('catalogue.leavesOn', { date: formatDate(nextDepartureDate) })
    : t('catalogue.noOpenDates');
}

/** A package's `seatsLeft` is that of one departure, so it shows beside that date. */
export function NextDeparture({
  travelPackage,
}: {
  travelPackage: PackageSummary;
}): ReactNode {
  const styles = useStyles();
  const { firstOpenDate, nextDepartureDate, seatsLeft } = travelPackage;
  return (
    <Row wrap gap={6} justify="space-between" style={styles.row}>
      <Row gap={6} style={styles.date}>
        <Icon name="calendar-outline" size={16} color="textSecondary" />
        <Text color="textSecondary" style={styles.date}>
          {describeDates(travelPackage)}
        </Text>
      </Row>
      {firstOpenDate && (
        <Badge
          tone="neutral"
          label={t('catalogue.fromDate', {
            date: formatDate(firstOpenDate, 'd MMM'),
          })}
        />
      )}
      {!firstOpenDate && nextDepartureDate && (
        <SeatsBadge seatsLeft={seatsLeft} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 35,
    marginTop: 6,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  date: { flexShrink: 1 },
}));
