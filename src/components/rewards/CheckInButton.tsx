import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useSignInGate } from '../../hooks/session/useSignInGate';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useToast } from '../../hooks/device/useToast';
import {
  useCreateCheckInMutation,
  type Rewards,
} from '../../services/api/generatedApi';
import { formatRupees } from '../../utils/money';
import { Button } from '../controls/Button';
import { t } from '../../i18n/i18n';

interface CheckInButtonProps {
  label: string;
  isCheckedIn: boolean;
  /** Undefined for a guest, who signs in first. */
  rewards: Rewards | undefined;
}

function describeCheckIn(streakCount: number, rewards?: Rewards): string {
  return streakCount === rewards?.streakRewardDay
    ? t('rewards.checkInRewarded', {
        streakCount,
        amount: formatRupees(rewards.streakRewardPaise),
      })
    : t('rewards.checkInDone', { streakCount });
}

export function CheckInButton({
  label,
  isCheckedIn,
  rewards,
}: CheckInButtonProps): ReactNode {
  const runSignedIn = useSignInGate();
  const { showSuccess, showFailure } = useToast();
  const [createCheckIn] = useCreateCheckInMutation();
  const { submit, isSubmitting } = useSubmit(async () => {
    const { streakCount } = await createCheckIn({}).unwrap();
    void notificationAsync(NotificationFeedbackType.Success);
    showSuccess(describeCheckIn(streakCount, rewards));
  }, showFailure);

  // Stays enabled after a check-in: the server determines the day's end, and rejects a
  // repeat with a message.
  return (
    <Button
      compact
      needsNetwork
      label={isCheckedIn ? t('rewards.checkedIn') : label}
      variant={isCheckedIn ? 'tonal' : 'primary'}
      loading={isSubmitting}
      onPress={() => runSignedIn(submit)}
    />
  );
}
