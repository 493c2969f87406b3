import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { ConfirmSheet } from '../../components/feedback/ConfirmSheet';
import { t } from '../../i18n/i18n';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface LeaveGuardOptions {
  hasUnsavedChanges: boolean;
  /** In a form with steps, going back calls this instead of leaving. */
  onStepBack?: () => void;
}

export interface LeaveGuard {
  /** Render this in the screen. */
  discardSheet: ReactNode;
  /** Goes back without asking, as after a save. */
  leaveScreen: () => void;
}

/** Asks for confirmation before the back button, gesture or key discards typed text. */
export function useLeaveGuard({
  hasUnsavedChanges,
  onStepBack,
}: LeaveGuardOptions): LeaveGuard {
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  const isLeaving = useRef(false);

  usePreventRemove(
    hasUnsavedChanges || onStepBack !== undefined,
    ({ data: { action } }) => {
      if (isLeaving.current || !BACK_ACTION_TYPES.includes(action.type))
        return navigation.dispatch(action);
      if (onStepBack) return onStepBack();
      setIsAsking(true);
    },
  );

  function leaveScreen(): void {
    isLeaving.current = true;
    navigation.goBack();
  }

  const discardSheet = isAsking && (
    <ConfirmSheet
      destructive
      worksOffline
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={leaveScreen}
      onClose={() => setIsAsking(false)}
    />
  );
  return { discardSheet, leaveScreen };
}
