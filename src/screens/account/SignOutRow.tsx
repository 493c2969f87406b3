import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '../../components/feedback/ConfirmSheet';
import { Notice } from '../../components/feedback/Notice';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { t } from '../../i18n/i18n';
import { selectUnsentCount } from '../../store/chatSlice';
import { signedOut } from '../../store/sessionSlice';
import { useAppDispatch, useAppSelector } from '../../store/store';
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
        title={t('account.signOut')}
        onPress={() => setIsConfirmationOpen(true)}
      />
      {isConfirmationOpen && token !== null && (
        <ConfirmSheet
          destructive
          worksOffline
          title={t('account.signOutTitle')}
          message={t('account.signOutMessage')}
          confirmLabel={t('account.signOutConfirm')}
          onConfirm={() => dispatch(signedOut({ token }))}
          onClose={() => setIsConfirmationOpen(false)}
        >
          {unsentCount > 0 && (
            <Notice
              tone="warning"
              icon="chatbubble-ellipses-outline"
              title={t('account.unsentCount', { count: unsentCount })}
              message={t('account.unsentMessage')}
            />
          )}
          {!isOnline && (
            <Notice
              tone="warning"
              icon="cloud-offline-outline"
              message={t('account.signOutOffline')}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
