import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { normalizePersonName } from '../../../server/src/shared/personNames';
import type { PaymentChoice } from '../../components/booking/PaymentMethodPicker';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { FailureNotice } from '../../components/feedback/Notice';
import { useSubmit } from '../../hooks/forms/useSubmit';
import {
  useCreateBookingMutation,
  type Booking,
  type BookingRequest,
  type Departure,
  type Quote,
} from '../../services/api/generatedApi';
import type { RequestFailure } from '../../services/api/requestFailure';
import { formatDate } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { OwnHoldFooter, OwnHoldNotice } from './OwnHoldFooter';
import { WaitlistFooter } from './WaitlistFooter';
import { HOLD_MINUTES } from '../../../server/src/shared/bookingRules';

export interface ReviewActions {
  departure: Departure;
  request: BookingRequest;
  /** The traveller's unpaid booking on `departure`. */
  ownHold: Booking | undefined;
  getIdempotencyKey: (request: BookingRequest) => string;
  onChangeDate: () => void;
  onOpenHold: (hold: Booking) => void;
  onBooked: (booking: Booking, choice: PaymentChoice) => void;
  onFailure: (failure: RequestFailure) => void;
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

function isSameParty(hold: Booking, request: BookingRequest): boolean {
  return isEqual(
    hold.travellerNames,
    request.travellerNames.map(normalizePersonName),
  );
}

export function ReviewFooter({
  quote,
  choice,
  departure,
  request,
  ownHold,
  getIdempotencyKey,
  onChangeDate,
  onOpenHold,
  onBooked,
  onFailure,
}: ReviewActions & { quote: Quote; choice: PaymentChoice }): ReactNode {
  const [createBooking] = useCreateBookingMutation();
  const { submit, isSubmitting, failure } = useSubmit(async () => {
    const booking = await createBooking({
      'Idempotency-Key': getIdempotencyKey(request),
      bookingRequest: { ...request, expectedTotalPaise: quote.totalPaise },
    }).unwrap();
    onBooked(booking, choice);
  }, onFailure);

  // The server decides: until it rejects the party, `seatsLeft` can count this request's own hold.
  const isSoldOut =
    failure?.code === 'not_enough_seats' &&
    departure.seatsLeft < request.travellers;
  // Keeps that rejection from showing again once seats are free.
  const [explainedFailure, setExplainedFailure] = useState<RequestFailure>();
  if (isSoldOut && failure !== explainedFailure) setExplainedFailure(failure);

  if (ownHold && !isSubmitting && (isSoldOut || isSameParty(ownHold, request)))
    return <OwnHoldFooter hold={ownHold} onOpenHold={onOpenHold} />;
  if (isSoldOut) {
    return (
      <>
        <WaitlistFooter departure={departure} travellers={request.travellers} />
        <Button
          label="Choose another date"
          variant="tonal"
          onPress={onChangeDate}
        />
      </>
    );
  }
  return (
    <>
      {ownHold && !isSubmitting && (
        <OwnHoldNotice hold={ownHold} onOpenHold={onOpenHold} />
      )}
      {failure !== explainedFailure && <FailureNotice failure={failure} />}
      <Text variant="caption" color="textSecondary" align="center">
        {`Seats are held for ${HOLD_MINUTES} minutes.${describeRefund(quote)}`}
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
