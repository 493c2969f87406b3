import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '../../components/feedback/ConfirmSheet';
import { Notice } from '../../components/feedback/Notice';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { selectUnsentCount } from '../../store/chatSlice';
import { signedOut } from '../../store/sessionSlice';
import { useAppDispatch, useAppSelector } from '../../store/store';
import { formatCount } from '../../utils/text';
import { SettingsRow } from './SettingsGroup';

export function SignOutRow(): ReactNode {
  const dispatch = useAppDispatch();
  const token = useAppSelector((state) => state.session.token);
  const unsentCount = useAppSelector(selectUnsentCount);
  const isOnline = useIsOnline();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);

  return (
    <>
      <SettingsRow
        icon="log-out-outline"
        tone="neutral"
        title="Sign out"
        onPress={() => setIsConfirmationOpen(true)}
      />
      {isConfirmationOpen && token !== null && (
        <ConfirmSheet
          destructive
          worksOffline
          title="Sign out?"
          message="Your bookings, trip passes and chat leave this phone until you sign in again."
          confirmLabel="Yes, sign out"
          onConfirm={() => dispatch(signedOut({ token }))}
          onClose={() => setIsConfirmationOpen(false)}
        >
          {unsentCount > 0 && (
            <Notice
              tone="warning"
              icon="chatbubble-ellipses-outline"
              title={`You have ${formatCount(unsentCount, 'unsent chat message')}`}
              message="Signing out deletes anything unsent. Open the chat to send it first."
            />
          )}
          {!isOnline && (
            <Notice
              tone="warning"
              icon="cloud-offline-outline"
              message="You're offline, so you can't sign back in yet. Notifications stop once you open Pamposh with a connection."
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
