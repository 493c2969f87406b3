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
import { skipToken, useQuery } from '../../hooks/useQuery';
import {
  api,
  type Departure,
  type TravelPackage,
} from '../../services/api/generatedApi';
import { formatDateRange } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { formatCount, joinDetails } from '../../utils/text';
import { WaitlistFooter } from './WaitlistFooter';

interface DepartureStepProps {
  header: ReactNode;
  travelPackage: TravelPackage;
  departure: Departure | undefined;
  travellers: number;
  onDepartureChange: (departureId: string) => void;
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
                  onPress={() => props.onDepartureChange(option.id)}
                />
              ))}
            </RowGroup>
          )}
        </Section>
      </ScrollBody>
    </Screen>
  );
}

function DepartureFooter({
  departure,
  travellers,
  onContinue,
}: DepartureStepProps): ReactNode {
  const { data: quote } = useQuery(
    api.endpoints.getQuote,
    departure ? { departureId: departure.id, travellers } : skipToken,
  );

  if (departure && departure.seatsLeft < travellers) {
    return <WaitlistFooter departure={departure} travellers={travellers} />;
  }
  const placeholder = departure
    ? 'Checking the price…'
    : 'Choose a date to continue.';
  return (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        {quote
          ? `${formatRupees(quote.totalPaise)} in all. Reserve with ${formatRupees(quote.advancePaise)}.`
          : placeholder}
      </Text>
      <Button label="Continue" disabled={!departure} onPress={onContinue} />
    </>
  );
}
