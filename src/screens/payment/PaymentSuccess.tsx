import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useRequestPushPermission } from '../../hooks/sync/usePushRegistration';
import { api, type PaymentOutcome } from '../../services/api/generatedApi';
import { useAppDispatch } from '../../store/store';
import { formatRupees } from '../../utils/money';
import { t } from '../../i18n/i18n';

const CONTINUE_DELAY_MS = 2_500;

interface PaymentSuccessProps {
  outcome: PaymentOutcome;
  onContinue: () => void;
}

export function PaymentSuccess({
  outcome,
  onContinue,
}: PaymentSuccessProps): ReactNode {
  const dispatch = useAppDispatch();
  const requestPushPermission = useRequestPushPermission();
  const continueToTracker = useEffectEvent(onContinue);
  const isReturned = outcome.refundedPaise > 0;

  useEffect(() => {
    // Polling can learn the result while the socket is down.
    dispatch(api.util.invalidateTags(['Bookings', 'Rewards', 'Me']));
    if (isReturned) return;

    void notificationAsync(NotificationFeedbackType.Success);
    // VoiceOver has no live regions, and this screen closes by itself.
    AccessibilityInfo.announceForAccessibility(t('payment.received'));
    void requestPushPermission();
    const timeout = setTimeout(continueToTracker, CONTINUE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [dispatch, isReturned, requestPushPermission]);

  const action = { label: t('payment.viewBooking'), onPress: onContinue };
  if (isReturned) {
    return (
      <EmptyState
        icon="return-down-back"
        tone="warning"
        title={t('payment.returningTitle', {
          amount: formatRupees(outcome.refundedPaise),
        })}
        message={t('payment.returningMessage')}
        action={action}
      />
    );
  }
  const amount = formatRupees(outcome.amountPaise);
  const cashback = formatRupees(outcome.cashbackPaise);
  return (
    <EmptyState
      icon="checkmark"
      tone="success"
      title={t('payment.received')}
      message={
        outcome.cashbackPaise > 0
          ? t('payment.receivedWithCashback', { amount, cashback })
          : t('payment.receivedMessage', { amount })
      }
      action={action}
    />
  );
}
