import type { ReactNode } from 'react';
import { TravellerFields } from '../../../components/booking/TravellerFields';
import { Button } from '../../../components/controls/Button';
import { Stepper } from '../../../components/controls/Stepper';
import { Notice } from '../../../components/feedback/Notice';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { ScheduledDepartureCard } from '../../../components/operations/ScheduledDepartureCard';
import type { ScheduledDeparture } from '../../../services/api/generatedApi';
import { MAX_TRAVELLERS } from '../../../../server/src/shared/bookingRules';

interface PartyStepProps {
  header: ReactNode;
  departure: ScheduledDeparture;
  travellers: number;
  onTravellersChange: (travellers: number) => void;
  onContinue: () => void;
}

export function PartyStep({
  header,
  departure,
  travellers,
  onTravellersChange,
  onContinue,
}: PartyStepProps): ReactNode {
  const footer =
    departure.seatsLeft < travellers ? (
      <Notice
        tone="error"
        icon="people-outline"
        message={`Only ${departure.seatsLeft} seats left`}
      />
    ) : (
      <Button label="Continue" onPress={onContinue} />
    );
  return (
    <Screen header={header} footer={footer}>
      <ScrollBody>
        <ScheduledDepartureCard departure={departure} />
        <Card>
          <Stepper
            label="Travellers"
            value={travellers}
            min={1}
            max={MAX_TRAVELLERS}
            onChange={onTravellersChange}
          />
        </Card>
        <TravellerFields travellers={travellers} ageLimits={departure} />
      </ScrollBody>
    </Screen>
  );
}
