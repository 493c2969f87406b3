import type { ReactNode } from 'react';
import { MAX_TRAVELLERS } from '../../components/booking/TravellerFields';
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
import { useQuery } from '../../hooks/useQuery';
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

export function DepartureStep(props: DepartureStepProps): ReactNode {
  const { header, travelPackage, departure, travellers } = props;
  return (
    <Screen header={header} footer={<DepartureFooter {...props} />}>
      <ScrollBody>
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
  const { departure, travellers, ownHold, onOpenHold } = props;
  if (!departure) return <NoDepartureFooter {...props} />;

  const isSoldOut = departure.seatsLeft < travellers;
  if (isSoldOut && ownHold?.departureId === departure.id)
    return <OwnHoldFooter hold={ownHold} onOpenHold={onOpenHold} />;
  if (isSoldOut)
    return <WaitlistFooter departure={departure} travellers={travellers} />;
  return (
    <>
      {ownHold && <OwnHoldNotice hold={ownHold} onOpenHold={onOpenHold} />}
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
