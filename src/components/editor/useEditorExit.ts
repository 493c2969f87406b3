import type { ReactNode } from 'react';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useToast } from '../../hooks/device/useToast';

interface EditorExit {
  /** Render this in the screen. */
  discardSheet: ReactNode;
  /** Confirms with `message` and goes back without asking. */
  finishEditing: (message: string) => void;
}

export function useEditorExit(hasUnsavedChanges: boolean): EditorExit {
  const { discardSheet, leaveScreen } = useLeaveGuard({ hasUnsavedChanges });
  const { showSuccess } = useToast();
  return {
    discardSheet,
    finishEditing(message) {
      showSuccess(message);
      leaveScreen();
    },
  };
}
