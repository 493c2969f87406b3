import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useRequestPushPermission } from '../../hooks/sync/usePushRegistration';
import { api, type PaymentOutcome } from '../../services/api/generatedApi';
import { useAppDispatch } from '../../store/store';
import { formatRupees } from '../../utils/money';

const CONTINUE_DELAY_MS = 2_500;
const SUCCESS_TITLE = 'Payment received';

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
    AccessibilityInfo.announceForAccessibility(SUCCESS_TITLE);
    void requestPushPermission();
    const timeout = setTimeout(continueToTracker, CONTINUE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [dispatch, isReturned, requestPushPermission]);

  const action = { label: 'View booking', onPress: onContinue };
  if (isReturned) {
    return (
      <EmptyState
        icon="return-down-back"
        tone="warning"
        title={`We're returning ${formatRupees(outcome.refundedPaise)}`}
        message="Your payment arrived after the booking had ended or was already paid. The refund takes 5 to 7 working days."
        action={action}
      />
    );
  }
  const cashback =
    outcome.cashbackPaise > 0
      ? ` Your ${formatRupees(outcome.cashbackPaise)} cashback is in your wallet.`
      : '';
  return (
    <EmptyState
      icon="checkmark"
      tone="success"
      title={SUCCESS_TITLE}
      message={`Thank you. You paid ${formatRupees(outcome.amountPaise)}.${cashback}`}
      action={action}
    />
  );
}
