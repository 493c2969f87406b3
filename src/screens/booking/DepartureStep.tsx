import type { ReactNode } from 'react';
import { MAX_TRAVELLERS } from '../../../server/src/shared/bookingRules';
import { DepartureOption } from '../../components/catalogue/DepartureOption';
import { MediaCard } from '../../components/content/MediaCard';
import { Text } from '../../components/content/Text';
import { ListRow } from '../../components/controls/ListRow';
import { Notice } from '../../components/feedback/Notice';
import { RowGroup } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Section } from '../../components/layout/Section';
import { DateKindChips } from '../../components/party/DateKindChips';
import { PartyPicker } from '../../components/party/PartyPicker';
import { PriceCalendar } from '../../components/party/PriceCalendar';
import { StaySummary } from '../../components/party/StaySummary';
import { useActiveDeal } from '../../hooks/catalogue/useActiveDeal';
import { t } from '../../i18n/i18n';
import { formatDateRange, type CalendarDate } from '../../utils/dates';
import { formatDestinationNames } from '../../utils/destinations';
import { joinDetails } from '../../utils/text';
import {
  DepartureFooter,
  findBlockingHold,
  type DepartureFooterProps,
} from './DepartureFooter';
import { OwnHoldNotice } from './OwnHoldFooter';
import { useTripQuote } from './useTripQuote';

interface DepartureStepProps extends Omit<DepartureFooterProps, 'quote'> {
  header: ReactNode;
  /** Without a chosen date, the calendar opens at the month of this one. */
  minStartDate: CalendarDate | undefined;
  onAskForGroupQuote: () => void;
}

export function DepartureStep(props: DepartureStepProps): ReactNode {
  const { header, travelPackage, trip, ownHold } = props;
  const { party, setParty, isPrivate } = trip;
  const deal = useActiveDeal(travelPackage.deal);
  const footerProps = { ...props, quote: useTripQuote(trip.tripDate, party) };
  return (
    <Screen header={header} footer={<DepartureFooter {...footerProps} />}>
      <ScrollBody>
        {ownHold && !findBlockingHold(footerProps) && (
          <OwnHoldNotice hold={ownHold} onOpenHold={props.onOpenHold} />
        )}
        {!trip.isAnyDateOffered && <PackageHeading {...props} />}
        <PartyPicker terms={travelPackage} party={party} onChange={setParty}>
          {party.travellers >= MAX_TRAVELLERS && (
            <ListRow
              icon="people-outline"
              title={t('bookingForm.groupQuote')}
              titleColor="primary"
              subtitle={t('bookingForm.groupQuoteHint', {
                max: MAX_TRAVELLERS,
              })}
              onPress={props.onAskForGroupQuote}
            />
          )}
        </PartyPicker>
        {trip.isAnyDateOffered && travelPackage.departures.length > 0 && (
          <DateKindChips isPrivate={isPrivate} onChange={trip.setIsPrivate} />
        )}
        {isPrivate && (
          <PriceCalendar
            canSelectFullDay
            packageId={travelPackage.id}
            party={party}
            dayCount={travelPackage.days}
            initialDate={props.minStartDate ?? travelPackage.firstOpenDate}
            selectedDate={trip.tripDate?.startDate}
            onSelect={trip.selectStartDate}
          />
        )}
        <StaySummary
          terms={travelPackage}
          party={party}
          discountPercent={deal?.discountPct}
          onChange={setParty}
        />
        {!isPrivate && <DepartureList {...props} />}
      </ScrollBody>
    </Screen>
  );
}

function PackageHeading({
  travelPackage,
  trip: { departure },
}: DepartureStepProps): ReactNode {
  return (
    <MediaCard
      picture={travelPackage.cover}
      title={travelPackage.title}
      subtitle={joinDetails(
        t('common.dayCount', { count: travelPackage.days }),
        formatDestinationNames(travelPackage.destinationNames),
      )}
    >
      {/* The selected row can be far down a season's list of dates. */}
      {departure && (
        <Text variant="captionStrong" color="primary">
          {formatDateRange(departure.startDate, departure.endDate, {
            withYear: true,
          })}
        </Text>
      )}
    </MediaCard>
  );
}

function DepartureList({
  travelPackage: { departures },
  trip,
}: DepartureStepProps): ReactNode {
  return (
    <Section title={t('bookingForm.chooseDate')}>
      {departures.length === 0 ? (
        <Notice message={t('bookingForm.noDates')} />
      ) : (
        <RowGroup>
          {departures.map((option) => (
            <DepartureOption
              key={option.id}
              departure={option}
              selected={option.id === trip.departure?.id}
              onPress={() => trip.selectDeparture(option)}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
