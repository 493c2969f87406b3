import { useState, type ReactNode } from 'react';
import {
  PaymentMethodPicker,
  resolvePaymentChoice,
  type PaymentChoice,
} from '../../components/booking/PaymentMethodPicker';
import { RefundTermsCard } from '../../components/booking/RefundTermsCard';
import { MediaCard } from '../../components/content/MediaCard';
import { TextButton } from '../../components/controls/TextButton';
import { QueryView } from '../../components/feedback/QueryView';
import { Row } from '../../components/layout/Flex';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useQuery } from '../../hooks/queries/useQuery';
import { api, type TravelPackage } from '../../services/api/generatedApi';
import { formatDate } from '../../utils/dates';
import { formatCount, joinDetails } from '../../utils/text';
import { PriceCard } from './PriceCard';
import { PartyCard } from './PartyCard';
import { ReviewActions, ReviewFooter } from './ReviewFooter';

interface ReviewStepProps extends ReviewActions {
  header: ReactNode;
  travelPackage: TravelPackage;
  onEditTravellers: () => void;
}

export function ReviewStep(props: ReviewStepProps): ReactNode {
  const { header, travelPackage, departure, request } = props;
  const quote = useQuery(api.endpoints.getQuote, {
    departureId: departure.id,
    travellers: request.travellers,
  });
  const [choice, setChoice] = useState<PaymentChoice>({ method: 'upi' });
  const dates = `${formatDate(departure.startDate)} – ${formatDate(departure.endDate)}`;

  return (
    <Screen
      header={header}
      footer={
        quote.data && (
          <ReviewFooter
            {...props}
            quote={quote.data}
            choice={resolvePaymentChoice(choice, quote.data.offers)}
          />
        )
      }
    >
      <QueryView query={quote} skeletonHeights={[106, 136, 256]}>
        {(data) => (
          <ScrollBody>
            <MediaCard
              picture={travelPackage.cover}
              title={travelPackage.title}
              subtitle={joinDetails(
                dates,
                formatCount(request.travellers, 'traveller'),
              )}
            >
              <Row>
                <TextButton
                  label="Change"
                  accessibilityLabel="Change the date or party"
                  onPress={props.onChangeDate}
                />
              </Row>
            </MediaCard>
            <PartyCard request={request} onEdit={props.onEditTravellers} />
            <PriceCard quote={data} />
            <PaymentMethodPicker
              canSplit
              offers={data.offers}
              choice={resolvePaymentChoice(choice, data.offers)}
              onChange={setChoice}
            />
            <RefundTermsCard windows={data.refundWindows} paid="advance" />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
