import { sumBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Text } from '../../../components/content/Text';
import { IconButton } from '../../../components/controls/IconButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { Column, Row } from '../../../components/layout/Flex';
import { Header } from '../../../components/layout/Header';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { useExternalLinks } from '../../../hooks/device/useExternalLinks';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import { useToday } from '../../../hooks/device/useServerTime';
import { toSinglePageQuery } from '../../../hooks/queries/toSinglePageQuery';
import { useQuery } from '../../../hooks/queries/useQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import {
  api,
  type Booking,
  type DaySheetParty,
} from '../../../services/api/generatedApi';
import { selectCachedResponse } from '../../../store/offline/cachedSelectors';
import { useAppSelector } from '../../../store/store';
import {
  formatDate,
  formatInstant,
  type CalendarDate,
} from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { RecordPaymentSheet } from '../bookings/RecordPaymentSheet';
import { DayPickerSheet } from './DayPickerSheet';
import { DaySheetCard } from './DaySheetCard';
import {
  DaySheetFilters,
  filterParties,
  type PartyFilter,
} from './DaySheetFilters';
import { buildDaySheetText, PHASE_LABELS } from './daySheetText';
import { DayStrip } from './DayStrip';
import { useSendDuty } from './useSendDuty';

const MIN_FILTERED_PARTY_COUNT = 5;

export function DaySheetScreen({
  navigation,
  route,
}: ScreenProps<'DaySheet'>): ReactNode {
  const today = useToday();
  const [anchorDate, setAnchorDate] = useState(route.params?.date ?? today);
  const [date, setDate] = useState(anchorDate);
  const [filter, setFilter] = useState<PartyFilter>('all');
  const [isPickingDate, setIsPickingDate] = useState(false);
  const [payingBooking, setPayingBooking] = useState<Booking>();
  const query = useQuery(api.endpoints.getDaySheet, { date });
  const { shareMessage } = useExternalLinks();
  const sendDuty = useSendDuty();

  const daySheet = query.data;
  const parties = daySheet?.parties ?? [];
  const shownParties = filterParties(parties, filter);

  function selectDate(selectedDate: CalendarDate): void {
    setDate(selectedDate);
    setFilter('all');
  }

  const header = (
    <Header
      title="Day sheet"
      subtitle={formatDate(date)}
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton
            icon="calendar-outline"
            label="Choose another day"
            variant="header"
            onPress={() => setIsPickingDate(true)}
          />
          <IconButton
            icon="share-outline"
            label="Share the day sheet"
            variant="header"
            disabled={parties.length === 0}
            onPress={() =>
              daySheet && shareMessage(buildDaySheetText(daySheet))
            }
          />
        </>
      }
    >
      <DayStrip
        anchorDate={anchorDate}
        selectedDate={date}
        onSelect={selectDate}
      />
    </Header>
  );

  return (
    <Screen header={header}>
      <PagedList
        // A new list starts at the top.
        key={date}
        query={toSinglePageQuery(query, () => shownParties)}
        itemHeight={190}
        header={
          parties.length > 0 && (
            <>
              <CachedSheetNotice
                date={date}
                hasFailed={Boolean(query.failure)}
              />
              {parties.length >= MIN_FILTERED_PARTY_COUNT && (
                <DaySheetFilters
                  parties={parties}
                  selectedFilter={filter}
                  onChange={setFilter}
                />
              )}
            </>
          )
        }
        renderItem={(party) => (
          <Column gap={12}>
            <PhaseHeading party={party} parties={shownParties} />
            <DaySheetCard
              party={party}
              onOpen={() =>
                navigation.navigate('StaffBooking', { bookingId: party.id })
              }
              onOpenReservations={() =>
                navigation.navigate('Reservations', { bookingId: party.id })
              }
              onSendDuty={(driver) =>
                daySheet && sendDuty(daySheet, party, driver)
              }
              onRecordPayment={setPayingBooking}
            />
          </Column>
        )}
        empty={
          filter === 'all' ? (
            <EmptyState
              icon="sunny"
              tone="neutral"
              title="No trips on this day"
              message="Arrivals, parties on trip and those leaving appear here."
            />
          ) : (
            <EmptyState
              icon="checkmark"
              tone="success"
              title="Nothing left here"
              message="No party on this day matches that filter."
              action={{ label: 'Show all', onPress: () => setFilter('all') }}
            />
          )
        }
      />
      {isPickingDate && (
        <DayPickerSheet
          initialDate={date}
          onSelect={(selectedDate) => {
            setAnchorDate(selectedDate);
            selectDate(selectedDate);
            setIsPickingDate(false);
          }}
          onClose={() => setIsPickingDate(false)}
        />
      )}
      {payingBooking && (
        <RecordPaymentSheet
          booking={payingBooking}
          onClose={() => setPayingBooking(undefined)}
        />
      )}
    </Screen>
  );
}

/** Renders nothing unless `party` is the first of its phase in `parties`. */
function PhaseHeading({
  party,
  parties,
}: {
  party: DaySheetParty;
  parties: DaySheetParty[];
}): ReactNode {
  const phaseParties = filterParties(parties, party.phase);
  if (phaseParties[0] !== party) return null;
  const duePaise = sumBy(phaseParties, (phaseParty) => phaseParty.duePaise);
  return (
    <Row wrap justify="space-between" align="baseline">
      <Text role="heading" variant="heading">
        {PHASE_LABELS[party.phase]}
      </Text>
      {duePaise > 0 && (
        <Text color="textSecondary">{`${formatRupees(duePaise)} to collect`}</Text>
      )}
    </Row>
  );
}

function CachedSheetNotice({
  date,
  hasFailed,
}: {
  date: CalendarDate;
  hasFailed: boolean;
}): ReactNode {
  const isOnline = useIsOnline();
  const savedAt = useAppSelector(
    (state) =>
      selectCachedResponse(state, api.endpoints.getDaySheet, { date })?.savedAt,
  );
  if (savedAt === undefined || (isOnline && !hasFailed)) return null;
  return (
    <Notice
      icon="phone-portrait-outline"
      message={`Saved on this phone on ${formatInstant(savedAt)}.`}
    />
  );
}
