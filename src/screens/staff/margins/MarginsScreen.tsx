import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { AmountRow } from '../../../components/content/AmountRow';
import { Text } from '../../../components/content/Text';
import { IconButton } from '../../../components/controls/IconButton';
import { ListRow } from '../../../components/controls/ListRow';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { Card, RowGroup } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { Header } from '../../../components/layout/Header';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { describeParty } from '../../../components/operations/bookingLabels';
import { useIsExtraNarrow } from '../../../hooks/device/useIsNarrow';
import { useToday } from '../../../hooks/device/useServerTime';
import { usePagedQuery } from '../../../hooks/queries/usePagedQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import {
  api,
  type MarginSummary,
  type MonthTotals,
} from '../../../services/api/generatedApi';
import { TONES } from '../../../theme/colors';
import { COMPACT_MAX_FONT_SCALE } from '../../../theme/typography';
import { formatDate, type CalendarDate } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { formatCount, joinDetails } from '../../../utils/text';
import { describeMarginShare, getMarginTone, MarginRow } from './MarginRow';

function getMonthStart(date: CalendarDate, monthOffset: number): CalendarDate {
  return format(addMonths(parseISO(date), monthOffset), 'yyyy-MM-01');
}

export function MarginsScreen({
  navigation,
}: ScreenProps<'Margins'>): ReactNode {
  const today = useToday();
  const [monthOffset, setMonthOffset] = useState(0);
  const dateInMonth = getMonthStart(today, monthOffset);
  const query = usePagedQuery(api.endpoints.getMonthMargin, { dateInMonth });
  const totals = query.data?.totals;

  const header = (
    <Header title="Margins" onBack={navigation.goBack}>
      <Row>
        <IconButton
          icon="caret-back"
          label="Previous month"
          variant="header"
          isRepeatable
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <Text
          grow
          aria-live="polite"
          variant="subheading"
          color="onHeader"
          align="center"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {formatDate(dateInMonth, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="caret-forward"
          label="Next month"
          variant="header"
          isRepeatable
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </Row>
    </Header>
  );

  return (
    <Screen header={header}>
      <PagedList
        key={dateInMonth}
        query={query}
        itemHeight={80}
        header={
          totals &&
          totals.bookingCount + totals.costPaise > 0 && (
            <MonthOverview
              totals={totals}
              onOpenBalances={() => navigation.navigate('SupplierBalances')}
            />
          )
        }
        renderItem={(margin) => (
          <BookingMarginCard
            margin={margin}
            onOpen={() =>
              navigation.navigate('StaffBooking', { bookingId: margin.id })
            }
          />
        )}
        empty={
          <EmptyState
            icon="trending-up"
            tone="neutral"
            title="No bookings in this month"
            message="A booking counts in the month in which its trip starts."
          />
        }
      />
    </Screen>
  );
}

function MonthOverview({
  totals,
  onOpenBalances,
}: {
  totals: MonthTotals;
  onOpenBalances: () => void;
}): ReactNode {
  const { missingCostCount, unsharedCostPaise, owedPaise } = totals;
  return (
    <>
      <Card>
        <AmountRow
          label="Sales without GST"
          amountPaise={totals.revenuePaise}
        />
        <AmountRow
          label="Stays and transport"
          amountPaise={unsharedCostPaise - totals.costPaise}
        />
        {unsharedCostPaise > 0 && (
          <AmountRow
            label="Departures without bookings"
            amountPaise={-unsharedCostPaise}
          />
        )}
        <MarginRow
          margin={{ ...totals, hasMissingCosts: missingCostCount > 0 }}
        />
      </Card>
      {missingCostCount > 0 && (
        <Notice
          icon="alert-circle-outline"
          message={`Costs are missing for ${formatCount(missingCostCount, 'booking')}, so the real margin is lower.`}
        />
      )}
      <RowGroup>
        <ListRow
          icon="wallet-outline"
          title="What we owe"
          subtitle={
            owedPaise > 0
              ? `${formatRupees(owedPaise)} for this month's trips`
              : "Nothing for this month's trips"
          }
          onPress={onOpenBalances}
        />
      </RowGroup>
      {totals.bookingCount > 0 && (
        <Section title={formatCount(totals.bookingCount, 'booking')} />
      )}
    </>
  );
}

function BookingMarginCard({
  margin,
  onOpen,
}: {
  margin: MarginSummary;
  onOpen: () => void;
}): ReactNode {
  const isStacked = useIsExtraNarrow();
  const Layout = isStacked ? Column : Row;
  const { foreground } = TONES[getMarginTone(margin)];
  return (
    <Card onPress={onOpen}>
      <Layout gap={12}>
        <Column grow={!isStacked} gap={2}>
          <Text variant="bodyStrong">{describeParty(margin)}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              formatDate(margin.startDate, 'd MMM'),
              margin.status === 'cancelled' && 'Cancelled',
              margin.packageTitle,
            )}
          </Text>
        </Column>
        <Column gap={2} align={isStacked ? 'flex-start' : 'flex-end'}>
          <Text variant="bodyStrong" color={foreground}>
            {formatRupees(margin.marginPaise)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {margin.hasMissingCosts
              ? 'Costs missing'
              : describeMarginShare(margin)}
          </Text>
        </Column>
      </Layout>
    </Card>
  );
}
