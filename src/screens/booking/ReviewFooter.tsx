import { isEqual, pick } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { normalizePersonName } from '../../../server/src/shared/personNames';
import type { PaymentChoice } from '../../components/booking/PaymentMethodPicker';
import type { TripDate } from '../../components/booking/tripDate';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { FailureNotice } from '../../components/feedback/Notice';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { t } from '../../i18n/i18n';
import {
  useCreateBookingMutation,
  type Booking,
  type BookingRequest,
  type Quote,
} from '../../services/api/generatedApi';
import type { RequestFailure } from '../../services/api/requestFailure';
import { formatDate } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { OwnHoldFooter, OwnHoldNotice } from './OwnHoldFooter';
import { WaitlistFooter } from './WaitlistFooter';
import { HOLD_MINUTES } from '../../../server/src/shared/bookingRules';

const SELECTION_FIELDS = ['tierId', 'roomCount', 'children', 'addOns'] as const;

export interface ReviewActions {
  tripDate: TripDate;
  request: BookingRequest;
  /** The traveller's unpaid booking on `tripDate`. */
  ownHold: Booking | undefined;
  getIdempotencyKey: (request: BookingRequest) => string;
  onChangeDate: () => void;
  onOpenHold: (hold: Booking) => void;
  onBooked: (booking: Booking, choice: PaymentChoice) => void;
  onFailure: (failure: RequestFailure) => void;
}

interface ReviewFooterProps extends ReviewActions {
  quote: Quote;
  isQuoteStale: boolean;
  seatsLeft: number;
  choice: PaymentChoice;
}

function getPayLabel(quote: Quote, choice: PaymentChoice): string {
  const amount = formatRupees(quote.advancePaise);
  if (choice.method === 'split')
    return t('bookingForm.splitAmount', { amount });
  return quote.balancePaise === 0
    ? t('bookingForm.payInFull', { amount })
    : t('bookingForm.payAdvance', { amount });
}

/** Summarises the current refund window beside the button; `RefundTermsCard` has them all. */
function describeHold({ refundWindows: [currentWindow] }: Quote): string {
  const minutes = HOLD_MINUTES;
  if (currentWindow?.feePct === 0 && currentWindow.lastDate) {
    const date = formatDate(currentWindow.lastDate, 'd\u00a0MMM');
    return t('bookingForm.holdWithRefund', { minutes, date });
  }
  return currentWindow?.refundOfAdvancePaise === 0
    ? t('bookingForm.holdWithoutRefund', { minutes })
    : t('bookingForm.hold', { minutes });
}

function isSameBooking(
  hold: Booking,
  request: BookingRequest,
  quote: Quote,
): boolean {
  return (
    isEqual(
      hold.travellerNames,
      request.travellerNames.map(normalizePersonName),
    ) && isEqual(pick(hold, SELECTION_FIELDS), pick(quote, SELECTION_FIELDS))
  );
}

export function ReviewFooter({
  quote,
  isQuoteStale,
  seatsLeft,
  choice,
  tripDate,
  request,
  ownHold,
  getIdempotencyKey,
  onChangeDate,
  onOpenHold,
  onBooked,
  onFailure,
}: ReviewFooterProps): ReactNode {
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
    (failure?.code === 'not_enough_seats' || failure?.code === 'day_full') &&
    seatsLeft < request.travellers;
  // Remembers the seat rejection, so that it is not shown again once seats are free.
  const [explainedFailure, setExplainedFailure] = useState<RequestFailure>();
  if (isSoldOut && failure !== explainedFailure) setExplainedFailure(failure);

  if (
    ownHold &&
    !isSubmitting &&
    (isSoldOut || isSameBooking(ownHold, request, quote))
  )
    return <OwnHoldFooter hold={ownHold} onOpenHold={onOpenHold} />;
  if (isSoldOut) {
    return (
      <>
        <WaitlistFooter
          tripDate={tripDate}
          seatsLeft={seatsLeft}
          travellers={request.travellers}
        />
        <Button
          label={t('bookingForm.chooseAnotherDate')}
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
        {describeHold(quote)}
      </Text>
      <Button
        label={getPayLabel(quote, choice)}
        icon="lock-closed"
        needsNetwork
        disabled={isQuoteStale}
        loading={isSubmitting}
        onPress={submit}
      />
    </>
  );
}
