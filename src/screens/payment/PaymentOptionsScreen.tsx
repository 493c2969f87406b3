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
import { canPayInParts } from '../../../server/src/shared/paymentTerms';
import { PartRow } from './PartRow';
import { usePaymentPart } from './usePaymentPart';
import { t } from '../../i18n/i18n';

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
        header={
          <Header title={t('payment.title')} onBack={props.navigation.goBack} />
        }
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
      title={t('payment.title')}
      onBack={props.navigation.goBack}
      skeletonHeights={[106, 110, 200]}
    >
      {(options) => (
        <PaymentOptionsForm
          {...props}
          booking={booking}
          fullOptions={options}
          rejection={rejection}
        />
      )}
    </QueryScreen>
  );
}

interface PaymentOptionsFormProps extends ScreenProps<'PaymentOptions'> {
  booking: Booking | undefined;
  /** The options for the whole amount due. */
  fullOptions: PaymentOptions;
  /** Set when the booking stops being payable while the screen is open. */
  rejection: RequestFailure | undefined;
}

function PaymentOptionsForm({
  navigation,
  route,
  booking,
  fullOptions,
  rejection,
}: PaymentOptionsFormProps): ReactNode {
  const { bookingId } = route.params;
  const [preferredChoice, setPreferredChoice] = useState<PaymentChoice>({
    method: 'upi',
  });
  const [usesWallet, setUsesWallet] = useState(true);

  const { partPaise, setPartPaise, partQuery } = usePaymentPart(
    route.params,
    fullOptions,
  );
  const options = partQuery.data ?? fullOptions;
  const isPartPending = partPaise !== undefined && !partQuery.data;

  const isAdvance = options.purpose === 'advance';
  const walletDebitPaise = usesWallet ? options.maxWalletDebitPaise : 0;
  const offers = usesWallet ? options.offersWithWallet : options.offers;
  const canSplit =
    isAdvance && booking?.hasSplit === false && partPaise === undefined;
  const choice = resolvePaymentChoice(preferredChoice, offers);
  const amount = formatRupees(offers.amountPaise);

  function changePart(amountPaise: number): void {
    setPartPaise(amountPaise);
    if (preferredChoice.method === 'split')
      setPreferredChoice({ method: 'upi' });
  }

  function openPayment(): void {
    if (choice.method === 'split')
      return navigation.replace('Split', { bookingId });
    navigation.replace('Checkout', {
      ...choice,
      bookingId,
      amountPaise: partPaise,
      walletDebitPaise,
      expectedAmountPaise: offers.amountPaise,
    });
  }

  return (
    <Screen
      header={
        <Header
          title={
            isAdvance
              ? t('payment.payAdvanceTitle')
              : t('payment.payBalanceTitle')
          }
          onBack={navigation.goBack}
        />
      }
      footer={
        rejection ? (
          <FailureNotice failure={rejection} />
        ) : (
          <Button
            label={
              choice.method === 'split'
                ? t('payment.splitAmount', { amount })
                : t('payment.payAmount', { amount })
            }
            disabled={isPartPending}
            loading={isPartPending && partQuery.isFetching}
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
            label={
              isAdvance ? t('payment.advanceDue') : t('payment.balanceDue')
            }
            amountPaise={options.duePaise}
          />
          {partPaise !== undefined && !isPartPending && (
            <AmountRow
              label={t('payment.leftForLater')}
              amountPaise={partPaise - options.duePaise}
            />
          )}
          {walletDebitPaise > 0 && (
            <AmountRow
              label={t('payment.fromWallet')}
              amountPaise={-walletDebitPaise}
            />
          )}
          <AmountRow
            highlighted
            label={t('payment.payNow')}
            amountPaise={offers.amountPaise}
          />
        </Card>
        {isPartPending && (
          <FailureNotice
            failure={partQuery.failure}
            onRetry={() => void partQuery.refetch()}
          />
        )}
        {canPayInParts(fullOptions) && (
          <PartRow
            options={fullOptions}
            partPaise={partPaise}
            onChange={changePart}
          />
        )}
        {options.maxWalletDebitPaise > 0 && (
          <RowGroup>
            <OptionRow
              role="checkbox"
              leading={<IconCircle icon="wallet-outline" />}
              title={t('payment.useWallet', {
                amount: formatRupees(options.maxWalletDebitPaise),
              })}
              subtitle={t('payment.walletHint', {
                amount: formatRupees(options.walletPaise),
              })}
              selected={usesWallet}
              onPress={() => setUsesWallet(!usesWallet)}
            />
          </RowGroup>
        )}
        <PaymentMethodPicker
          offers={offers}
          canSplit={canSplit}
          choice={choice}
          onChange={setPreferredChoice}
        />
        {booking && partPaise === undefined && (
          <RefundTermsCard
            windows={booking.refundWindows}
            paid={isAdvance ? 'advance' : 'total'}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
