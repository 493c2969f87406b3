import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { Column, Row } from '../../components/layout/Flex';
import { useIsExtraNarrow } from '../../hooks/device/useIsNarrow';
import type { Query } from '../../hooks/queries/useQuery';
import { t } from '../../i18n/i18n';
import type {
  Booking,
  Quote,
  TravelPackage,
} from '../../services/api/generatedApi';
import { formatDateRange } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { ClosedDateNotice } from './ClosedDateNotice';
import { isHoldOnDate, OwnHoldFooter } from './OwnHoldFooter';
import type { TripChoice } from './useTripChoice';
import { isDateRejected } from './useTripQuote';
import { WaitlistFooter } from './WaitlistFooter';

export interface DepartureFooterProps {
  travelPackage: TravelPackage;
  trip: TripChoice;
  quote: Query<Quote>;
  /** The user's unpaid booking of this package; the one on the chosen date if there is one. */
  ownHold: Booking | undefined;
  onOpenHold: (hold: Booking) => void;
  onOpenChat: () => void;
  onContinue: () => void;
}

/** The free seats, if they are too few for the party. A private date has them only in its quote. */
function findSeatShortage({
  trip,
  quote,
}: DepartureFooterProps): number | undefined {
  const seatsLeft = (trip.departure ?? quote.data)?.seatsLeft;
  return seatsLeft !== undefined && seatsLeft < trip.party.travellers
    ? seatsLeft
    : undefined;
}

/** The traveller's own hold, when too few seats remain beside it. */
export function findBlockingHold(
  props: DepartureFooterProps,
): Booking | undefined {
  const { ownHold, trip } = props;
  if (!ownHold || findSeatShortage(props) === undefined) return undefined;
  return isHoldOnDate(ownHold, trip.tripDate) ? ownHold : undefined;
}

export function DepartureFooter(props: DepartureFooterProps): ReactNode {
  const { trip, quote, onOpenHold, onContinue } = props;
  const { tripDate, party } = trip;
  if (!tripDate || (trip.isPrivate && isDateRejected(quote)))
    return <NoDateFooter {...props} />;

  const blockingHold = findBlockingHold(props);
  if (blockingHold)
    return <OwnHoldFooter hold={blockingHold} onOpenHold={onOpenHold} />;
  const seatsLeft = findSeatShortage(props);
  if (seatsLeft !== undefined)
    return (
      <WaitlistFooter
        tripDate={tripDate}
        seatsLeft={seatsLeft}
        travellers={party.travellers}
      />
    );
  if (trip.isPrivate) {
    return (
      <PrivateTotal
        dates={formatDateRange(tripDate.startDate, tripDate.endDate)}
        quote={quote}
        onContinue={onContinue}
      />
    );
  }
  return (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        {quote.data
          ? t('bookingForm.totalAndAdvance', {
              total: formatRupees(quote.data.totalPaise),
              advance: formatRupees(quote.data.advancePaise),
            })
          : describeMissingQuote(quote)}
      </Text>
      <Button label={t('common.continue')} onPress={onContinue} />
    </>
  );
}

function describeAdvance({ advancePaise, balancePaise }: Quote): string {
  if (balancePaise === 0) return t('bookingForm.dueAtBooking');
  return t('bookingForm.reserveWith', { advance: formatRupees(advancePaise) });
}

function describeMissingQuote({ failure, isFetching }: Query<Quote>): string {
  return failure && !isFetching
    ? t('bookingForm.priceLater')
    : t('bookingForm.checkingPrice');
}

function PrivateTotal({
  dates,
  quote,
  onContinue,
}: Pick<DepartureFooterProps, 'quote' | 'onContinue'> & {
  dates: string;
}): ReactNode {
  const Layout = useIsExtraNarrow() ? Column : Row;
  const { data } = quote;
  return (
    <Layout gap={12} justify="space-between">
      <Column aria-live="polite" style={styles.total}>
        <Row wrap gap={6} align="baseline" style={styles.amount}>
          {data && <Text variant="title">{formatRupees(data.totalPaise)}</Text>}
          <Text variant={data ? 'caption' : 'bodyStrong'} color="textSecondary">
            {dates}
          </Text>
        </Row>
        <Text
          variant="captionStrong"
          color={data ? 'primary' : 'textSecondary'}
        >
          {data ? describeAdvance(data) : describeMissingQuote(quote)}
        </Text>
      </Column>
      <View style={styles.action}>
        <Button label={t('common.continue')} onPress={onContinue} />
      </View>
    </Layout>
  );
}

function NoDateFooter({
  travelPackage: { departures, destinationIds },
  trip,
  onContinue,
  onOpenChat,
}: DepartureFooterProps): ReactNode {
  const closedDate = trip.closedDate ?? trip.tripDate;
  return (
    <>
      {closedDate && (
        <ClosedDateNotice
          tripDate={closedDate}
          destinationIds={destinationIds}
        />
      )}
      {departures.length === 0 && !trip.isAnyDateOffered ? (
        <Button label={t('bookingForm.askAboutDates')} onPress={onOpenChat} />
      ) : (
        <>
          <Text variant="caption" color="textSecondary" align="center">
            {t('bookingForm.chooseDateToContinue')}
          </Text>
          <Button label={t('common.continue')} disabled onPress={onContinue} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  total: { flexShrink: 1 },
  amount: { rowGap: 0 },
  action: { minWidth: '38%' },
});
