import { useState, type ReactNode } from 'react';
import {
  PaymentMethodPicker,
  resolvePaymentChoice,
  type PaymentChoice,
} from '../../components/booking/PaymentMethodPicker';
import { RefundTermsCard } from '../../components/booking/RefundTermsCard';
import { MediaCard } from '../../components/content/MediaCard';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { TextButton } from '../../components/controls/TextButton';
import { FailureNotice } from '../../components/feedback/Notice';
import { QueryView } from '../../components/feedback/QueryView';
import { Column, Row } from '../../components/layout/Flex';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useQuery } from '../../hooks/useQuery';
import { useSubmit } from '../../hooks/useSubmit';
import {
  api,
  useCreateBookingMutation,
  type Booking,
  type BookingRequest,
  type Departure,
  type Quote,
  type TravelPackage,
} from '../../services/api/generatedApi';
import type { RequestFailure } from '../../services/api/requestFailure';
import { formatDate } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { formatCount, getFirstName, joinDetails } from '../../utils/text';
import { PriceCard } from './PriceCard';

interface ReviewStepProps {
  header: ReactNode;
  travelPackage: TravelPackage;
  departure: Departure;
  request: BookingRequest;
  getIdempotencyKey: (request: BookingRequest) => string;
  onEdit: () => void;
  onBooked: (booking: Booking, choice: PaymentChoice) => void;
  onFailure: (failure: RequestFailure) => void;
}

export function ReviewStep(props: ReviewStepProps): ReactNode {
  const { header, travelPackage, departure, request, onEdit } = props;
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
          <PayFooter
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
                <Column grow>
                  <Text numberOfLines={2}>
                    {request.travellerNames.map(getFirstName).join(', ')}
                  </Text>
                </Column>
                <TextButton label="Edit" onPress={onEdit} />
              </Row>
            </MediaCard>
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

function getPayVerb(quote: Quote, choice: PaymentChoice): string {
  if (choice.method === 'split') return 'Split';
  return quote.balancePaise === 0 ? 'Pay in full' : 'Pay advance';
}

/** The terms are further down the page, so the best and the worst case show by the button. */
function describeRefund({ refundWindows: [currentWindow] }: Quote): string {
  if (currentWindow?.feePct === 0 && currentWindow.lastDate)
    return ` Full refund until ${formatDate(currentWindow.lastDate, 'd\u00a0MMM')}.`;
  return currentWindow?.refundOfAdvancePaise === 0
    ? ' No refund if you cancel.'
    : '';
}

function PayFooter({
  quote,
  choice,
  request,
  getIdempotencyKey,
  onBooked,
  onFailure,
}: ReviewStepProps & { quote: Quote; choice: PaymentChoice }): ReactNode {
  const [createBooking] = useCreateBookingMutation();
  const { submit, isSubmitting, failure } = useSubmit(async () => {
    const booking = await createBooking({
      'Idempotency-Key': getIdempotencyKey(request),
      bookingRequest: { ...request, expectedTotalPaise: quote.totalPaise },
    }).unwrap();
    onBooked(booking, choice);
  }, onFailure);

  return (
    <>
      <FailureNotice failure={failure} />
      <Text variant="caption" color="textSecondary" align="center">
        Seats are held for 15 minutes.{describeRefund(quote)}
      </Text>
      <Button
        label={`${getPayVerb(quote, choice)} ${formatRupees(quote.advancePaise)}`}
        icon="lock-closed"
        needsNetwork
        loading={isSubmitting}
        onPress={submit}
      />
    </>
  );
}
