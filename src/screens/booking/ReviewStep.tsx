import { useState, type ReactNode } from 'react';
import {
  PaymentMethodPicker,
  resolvePaymentChoice,
  type PaymentChoice,
} from '../../components/booking/PaymentMethodPicker';
import { RefundTermsCard } from '../../components/booking/RefundTermsCard';
import { MediaCard } from '../../components/content/MediaCard';
import { Button } from '../../components/controls/Button';
import { TextButton } from '../../components/controls/TextButton';
import { QueryView } from '../../components/feedback/QueryView';
import { Row } from '../../components/layout/Flex';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Section } from '../../components/layout/Section';
import { AddOnPicker } from '../../components/party/AddOnPicker';
import { describeStay } from '../../components/party/StaySummary';
import { DraftBillingSection } from '../../components/tax/DraftBillingSection';
import { useRetainedQuery } from '../../hooks/queries/useRetainedQuery';
import { t } from '../../i18n/i18n';
import type { Billing, TravelPackage } from '../../services/api/generatedApi';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { ClosedDateNotice } from './ClosedDateNotice';
import { PartyCard } from './PartyCard';
import { PriceCard } from './PriceCard';
import { ReviewFooter, type ReviewActions } from './ReviewFooter';
import type { TripChoice } from './useTripChoice';
import { isDateRejected, useTripQuote } from './useTripQuote';

interface ReviewStepProps extends ReviewActions {
  header: ReactNode;
  travelPackage: TravelPackage;
  trip: TripChoice;
  billing: Billing | null;
  onBillingChange: (billing: Billing | null) => void;
  onEditTravellers: () => void;
}

export function ReviewStep(props: ReviewStepProps): ReactNode {
  const { header, travelPackage, tripDate, trip, request } = props;
  const quote = useRetainedQuery(useTripQuote(tripDate, trip.party));
  const [choice, setChoice] = useState<PaymentChoice>({ method: 'upi' });

  function renderFooter(): ReactNode {
    if (trip.isPrivate && isDateRejected(quote)) {
      return (
        <>
          <ClosedDateNotice
            tripDate={tripDate}
            destinationIds={travelPackage.destinationIds}
          />
          <Button
            label={t('bookingForm.chooseAnotherDate')}
            onPress={props.onChangeDate}
          />
        </>
      );
    }
    if (!quote.data) return undefined;
    return (
      <ReviewFooter
        {...props}
        quote={quote.data}
        isQuoteStale={quote.isStale}
        seatsLeft={(trip.departure ?? quote.data).seatsLeft}
        choice={resolvePaymentChoice(choice, quote.data.offers)}
      />
    );
  }

  return (
    <Screen header={header} footer={renderFooter()}>
      <QueryView query={quote} skeletonHeights={[106, 136, 256]}>
        {(data) => (
          <ScrollBody>
            <TripSummary {...props} />
            <PartyCard request={request} onEdit={props.onEditTravellers} />
            {travelPackage.addOns.length > 0 && (
              <Section title={t('bookingForm.addToTrip')}>
                <AddOnPicker
                  terms={travelPackage}
                  party={trip.party}
                  onChange={trip.setParty}
                />
              </Section>
            )}
            <PriceCard quote={data} isStale={quote.isStale} />
            <PaymentMethodPicker
              canSplit
              offers={data.offers}
              choice={resolvePaymentChoice(choice, data.offers)}
              onChange={setChoice}
            />
            <DraftBillingSection
              billing={props.billing}
              leadName={request.travellerNames[0] ?? ''}
              totalPaise={data.totalPaise}
              onChange={props.onBillingChange}
            />
            <RefundTermsCard windows={data.refundWindows} paid="advance" />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function TripSummary({
  travelPackage,
  tripDate,
  trip: { party },
  onChangeDate,
}: ReviewStepProps): ReactNode {
  return (
    <MediaCard
      picture={travelPackage.cover}
      title={travelPackage.title}
      subtitle={joinDetails(
        `${formatDate(tripDate.startDate)} – ${formatDate(tripDate.endDate)}`,
        t('common.travellerCount', { count: party.travellers }),
        describeStay(travelPackage, party),
      )}
    >
      <Row>
        <TextButton
          label={t('bookingForm.change')}
          accessibilityLabel={t('bookingForm.changeDateOrParty')}
          onPress={onChangeDate}
        />
      </Row>
    </MediaCard>
  );
}
