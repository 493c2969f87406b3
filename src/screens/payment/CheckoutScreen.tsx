import type { ReactNode } from 'react';
import { isReceived } from '../../components/booking/paymentLabels';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useBookingQuery } from '../../hooks/queries/useBookingQuery';
import type { ScreenProps } from '../../routes/screenProps';
import { formatRupees } from '../../utils/money';
import { PaymentFailure } from './PaymentFailure';
import { PaymentSuccess } from './PaymentSuccess';
import { PaymentWait } from './PaymentWait';
import { usePaymentAttempt } from './usePaymentAttempt';
import { isClosed } from '../../components/booking/bookingStatus';
import { BookingEnded } from './BookingEnded';
import { t } from '../../i18n/i18n';

const RETRYABLE_CODES = [
  'unreachable',
  'unavailable',
  'internal_error',
  'rate_limited',
];

export function CheckoutScreen({
  navigation,
  route,
}: ScreenProps<'Checkout'>): ReactNode {
  const { bookingId, amountPaise } = route.params;
  const { data: booking } = useBookingQuery(bookingId);
  const { payment, outcome, startFailure, startNewAttempt, reopenPaymentPage } =
    usePaymentAttempt(route.params);

  const openTracker = (): void => navigation.popTo('Tracker', { bookingId });
  const failureProps = {
    booking,
    onChangeMethod: () =>
      navigation.replace('PaymentOptions', {
        bookingId,
        partPaise: amountPaise,
      }),
    onOpenTracker: openTracker,
  };

  function renderState(): ReactNode {
    if (outcome && isReceived(outcome))
      return <PaymentSuccess outcome={outcome} onContinue={openTracker} />;
    // The poll continues, so a late payment still replaces this with its result.
    if (booking && isClosed(booking))
      return <BookingEnded booking={booking} navigation={navigation} />;
    if (startFailure) {
      return (
        <PaymentFailure
          {...failureProps}
          title={t('payment.notStarted')}
          message={startFailure.message}
          onRetry={
            RETRYABLE_CODES.includes(startFailure.code)
              ? startNewAttempt
              : undefined
          }
        />
      );
    }
    if (outcome?.status === 'failed') {
      return (
        <PaymentFailure
          {...failureProps}
          title={t('payment.failedTitle')}
          message={t('payment.failedMessage', {
            amount: formatRupees(outcome.amountPaise),
          })}
          purpose={outcome.purpose}
          onRetry={startNewAttempt}
        />
      );
    }
    return (
      <PaymentWait
        key={payment?.id}
        booking={booking}
        onReopen={reopenPaymentPage}
      />
    );
  }

  return (
    <Screen
      header={<Header title={t('payment.title')} onBack={navigation.goBack} />}
    >
      {renderState()}
    </Screen>
  );
}
