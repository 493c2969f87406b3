import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '../../components/feedback/ConfirmSheet';
import { Notice } from '../../components/feedback/Notice';
import { useIsOnline } from '../../hooks/useIsOnline';
import { signedOut } from '../../store/sessionSlice';
import { useAppDispatch, useAppSelector } from '../../store/store';
import { SettingsRow } from './SettingsGroup';

export function SignOutRow(): ReactNode {
  const dispatch = useAppDispatch();
  const token = useAppSelector((state) => state.session.token);
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <SettingsRow
        icon="log-out-outline"
        tone="neutral"
        title="Sign out"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && token !== null && (
        <ConfirmSheet
          destructive
          worksOffline
          title="Sign out?"
          message="Your bookings, trip passes and chat leave this phone until you sign in again."
          confirmLabel="Yes, sign out"
          onConfirm={() => dispatch(signedOut({ token }))}
          onClose={() => setIsConfirming(false)}
        >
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
