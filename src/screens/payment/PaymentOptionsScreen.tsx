import { useState, type ReactNode } from 'react';
import {
  PaymentMethodPicker,
  resolvePaymentChoice,
  type PaymentChoice,
} from '../../components/booking/PaymentMethodPicker';
import { RefundTermsCard } from '../../components/booking/RefundTermsCard';
import { TripCard } from '../../components/booking/TripCard';
import { AmountRow } from '../../components/content/AmountRow';
import { IconCircle } from '../../components/content/IconCircle';
import { Button } from '../../components/controls/Button';
import { OptionRow } from '../../components/controls/OptionRow';
import { FailureNotice } from '../../components/feedback/Notice';
import { Card, RowGroup } from '../../components/layout/Card';
import { Header } from '../../components/layout/Header';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useBookingQuery } from '../../hooks/queries/useBookingQuery';
import { useQuery } from '../../hooks/queries/useQuery';
import type { ScreenProps } from '../../routes/screenProps';
import {
  api,
  Booking,
  type PaymentOptions,
} from '../../services/api/generatedApi';
import type { RequestFailure } from '../../services/api/requestFailure';
import { formatRupees } from '../../utils/money';
import { isClosed } from '../../components/booking/bookingStatus';
import { BookingEnded } from './BookingEnded';

export function PaymentOptionsScreen(
  props: ScreenProps<'PaymentOptions'>,
): ReactNode {
  const query = useQuery(api.endpoints.getPaymentOptions, {
    id: props.route.params.bookingId,
  });
  const { data: booking } = useBookingQuery(props.route.params.bookingId);
  if (booking && isClosed(booking)) {
    return (
      <Screen
        header={<Header title="Payment" onBack={props.navigation.goBack} />}
      >
        <BookingEnded booking={booking} navigation={props.navigation} />
      </Screen>
    );
  }

  const rejection =
    query.failure?.code === 'unreachable' ? undefined : query.failure;
  return (
    <QueryScreen
      query={query}
      title="Payment"
      onBack={props.navigation.goBack}
      skeletonHeights={[106, 110, 200]}
    >
      {(options) => (
        <PaymentOptionsForm
          {...props}
          booking={booking}
          options={options}
          rejection={rejection}
        />
      )}
    </QueryScreen>
  );
}

interface PaymentOptionsFormProps extends ScreenProps<'PaymentOptions'> {
  booking: Booking | undefined;
  options: PaymentOptions;
  /** Set when the booking stops being payable while the screen is open. */
  rejection: RequestFailure | undefined;
}

function PaymentOptionsForm({
  navigation,
  route,
  booking,
  options,
  rejection,
}: PaymentOptionsFormProps): ReactNode {
  const { bookingId } = route.params;
  const [preferredChoice, setPreferredChoice] = useState<PaymentChoice>({
    method: 'upi',
  });
  const [usesWallet, setUsesWallet] = useState(true);

  const isAdvance = options.purpose === 'advance';
  const walletDebitPaise = usesWallet ? options.maxWalletDebitPaise : 0;
  const offers = usesWallet ? options.offersWithWallet : options.offers;
  const choice = resolvePaymentChoice(preferredChoice, offers);
  const verb = choice.method === 'split' ? 'Split' : 'Pay';

  function openPayment(): void {
    if (choice.method === 'split')
      return navigation.replace('Split', { bookingId });
    navigation.replace('Checkout', {
      ...choice,
      bookingId,
      walletDebitPaise,
      expectedAmountPaise: offers.amountPaise,
    });
  }

  return (
    <Screen
      header={
        <Header
          title={`Pay the ${options.purpose}`}
          onBack={navigation.goBack}
        />
      }
      footer={
        rejection ? (
          <FailureNotice failure={rejection} />
        ) : (
          <Button
            label={`${verb} ${formatRupees(offers.amountPaise)}`}
            icon="lock-closed"
            needsNetwork
            onPress={openPayment}
          />
        )
      }
    >
      <ScrollBody>
        {booking && <TripCard booking={booking} />}
        <Card>
          <AmountRow
            label={isAdvance ? 'Advance due' : 'Balance due'}
            amountPaise={options.duePaise}
          />
          {walletDebitPaise > 0 && (
            <AmountRow
              label="From your wallet"
              amountPaise={-walletDebitPaise}
            />
          )}
          <AmountRow
            highlighted
            label="Pay now"
            amountPaise={offers.amountPaise}
          />
        </Card>
        {options.maxWalletDebitPaise > 0 && (
          <RowGroup>
            <OptionRow
              role="checkbox"
              leading={<IconCircle icon="wallet-outline" />}
              title={`Use ${formatRupees(options.maxWalletDebitPaise)} from your wallet`}
              subtitle={`You have ${formatRupees(options.walletPaise)}. It can cover up to 10% of the balance.`}
              selected={usesWallet}
              onPress={() => setUsesWallet(!usesWallet)}
            />
          </RowGroup>
        )}
        <PaymentMethodPicker
          offers={offers}
          canSplit={isAdvance && booking?.hasSplit === false}
          choice={choice}
          onChange={setPreferredChoice}
        />
        {booking && (
          <RefundTermsCard
            windows={booking.refundWindows}
            paid={isAdvance ? 'advance' : 'total'}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
