import type { ReactNode } from 'react';
import { DepartureOption } from '../../components/catalogue/DepartureOption';
import { MediaCard } from '../../components/content/MediaCard';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { Stepper } from '../../components/controls/Stepper';
import { Notice } from '../../components/feedback/Notice';
import { Card, RowGroup } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Section } from '../../components/layout/Section';
import { useQuery } from '../../hooks/queries/useQuery';
import {
  api,
  Booking,
  GetQuoteApiArg,
  type Departure,
  type TravelPackage,
} from '../../services/api/generatedApi';
import { formatDateRange } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { formatCount, joinDetails } from '../../utils/text';
import { WaitlistFooter } from './WaitlistFooter';
import { ClosedDateNotice } from './ClosedDateNotice';
import { OwnHoldFooter, OwnHoldNotice } from './OwnHoldFooter';
import { MAX_TRAVELLERS } from '../../../server/src/shared/bookingRules';

interface DepartureStepProps {
  header: ReactNode;
  travelPackage: TravelPackage;
  departure: Departure | undefined;
  /** The chosen departure, once it has gone off sale. */
  closedDeparture: Departure | undefined;
  /** The traveller's unpaid booking of this package, preferably on `departure`. */
  ownHold: Booking | undefined;
  travellers: number;
  onDepartureChange: (departure: Departure) => void;
  onOpenHold: (hold: Booking) => void;
  onOpenChat: () => void;
  onTravellersChange: (travellers: number) => void;
  onContinue: () => void;
}

/** The traveller's own hold, when too few seats remain beside it. */
function findBlockingHold({
  departure,
  travellers,
  ownHold,
}: DepartureStepProps): Booking | undefined {
  if (!departure || departure.seatsLeft >= travellers) return undefined;
  return ownHold?.departureId === departure.id ? ownHold : undefined;
}

export function DepartureStep(props: DepartureStepProps): ReactNode {
  const { header, travelPackage, departure, travellers, ownHold } = props;
  return (
    <Screen header={header} footer={<DepartureFooter {...props} />}>
      <ScrollBody>
        {ownHold && !findBlockingHold(props) && (
          <OwnHoldNotice hold={ownHold} onOpenHold={props.onOpenHold} />
        )}
        <MediaCard
          picture={travelPackage.cover}
          title={travelPackage.title}
          subtitle={joinDetails(
            formatCount(travelPackage.days, 'day'),
            travelPackage.destinationNames.join(', '),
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
        <Card>
          <Stepper
            label="Travellers"
            value={travellers}
            min={1}
            max={MAX_TRAVELLERS}
            onChange={props.onTravellersChange}
          />
        </Card>
        <Section title="Choose a date">
          {travelPackage.departures.length === 0 ? (
            <Notice message="No dates are open for this trip right now." />
          ) : (
            <RowGroup>
              {travelPackage.departures.map((option) => (
                <DepartureOption
                  key={option.id}
                  departure={option}
                  selected={option.id === departure?.id}
                  onPress={() => props.onDepartureChange(option)}
                />
              ))}
            </RowGroup>
          )}
        </Section>
      </ScrollBody>
    </Screen>
  );
}

function DepartureFooter(props: DepartureStepProps): ReactNode {
  const { departure, travellers, onOpenHold } = props;
  if (!departure) return <NoDepartureFooter {...props} />;

  const blockingHold = findBlockingHold(props);
  if (blockingHold)
    return <OwnHoldFooter hold={blockingHold} onOpenHold={onOpenHold} />;
  if (departure.seatsLeft < travellers)
    return <WaitlistFooter departure={departure} travellers={travellers} />;
  return (
    <>
      <QuoteCaption departureId={departure.id} travellers={travellers} />
      <Button label="Continue" onPress={props.onContinue} />
    </>
  );
}

function NoDepartureFooter({
  travelPackage: { departures, destinationIds },
  closedDeparture,
  onContinue,
  onOpenChat,
}: DepartureStepProps): ReactNode {
  return (
    <>
      {closedDeparture && (
        <ClosedDateNotice
          departure={closedDeparture}
          destinationIds={destinationIds}
        />
      )}
      {departures.length === 0 ? (
        <Button label="Ask us about other dates" onPress={onOpenChat} />
      ) : (
        <>
          <Text variant="caption" color="textSecondary" align="center">
            Choose a date to continue.
          </Text>
          <Button label="Continue" disabled onPress={onContinue} />
        </>
      )}
    </>
  );
}

function QuoteCaption(args: GetQuoteApiArg): ReactNode {
  const { data: quote } = useQuery(api.endpoints.getQuote, args);
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {quote
        ? `${formatRupees(quote.totalPaise)} in all. Reserve with ${formatRupees(quote.advancePaise)}.`
        : 'Checking the price…'}
    </Text>
  );
}
