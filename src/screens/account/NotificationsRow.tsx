import { openSettings } from 'expo-linking';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { useRequestPushPermission } from '../../hooks/sync/usePushRegistration';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useToast } from '../../hooks/device/useToast';
import { t } from '../../i18n/i18n';
import {
  useUpdateMeMutation,
  type User,
} from '../../services/api/generatedApi';
import { useServices, type PushPermission } from '../../services/services';
import { SettingsIcon, SettingsRow } from './SettingsGroup';

export function NotificationsRow({ user }: { user: User }): ReactNode {
  const { push } = useServices();
  const isOnline = useIsOnline();
  const { showFailure } = useToast();
  const requestPermission = useRequestPushPermission();
  const [updateMe, update] = useUpdateMeMutation();
  const [permission, setPermission] = useState<PushPermission>();

  // The user can change the permission in the system settings, and then return.
  useEffect(() => {
    const readPermission = (): void =>
      void push.getPermission().then(setPermission);
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [push]);

  const systemSettings = useSubmit(openSettings, showFailure);
  const change = useSubmit(async (notificationsEnabled: boolean) => {
    if (notificationsEnabled) setPermission(await requestPermission());
    await updateMe({ userChanges: { notificationsEnabled } }).unwrap();
  }, showFailure);

  if (permission === 'denied') {
    return (
      <SettingsRow
        icon="notifications-off-outline"
        tone="warning"
        title={t('account.notificationsBlocked')}
        subtitle={t('account.notificationsBlockedHint')}
        onPress={systemSettings.submit}
      />
    );
  }

  const pendingChanges = update.isLoading
    ? update.originalArgs?.userChanges
    : undefined;
  const isEnabled =
    pendingChanges?.notificationsEnabled ?? user.notificationsEnabled;
  return (
    <SwitchRow
      leading={<SettingsIcon icon="notifications-outline" />}
      title={t('account.notifications')}
      subtitle={
        isOnline
          ? t('account.notificationsHint')
          : t('account.notificationsOffline')
      }
      value={isEnabled && permission === 'granted'}
      disabled={!isOnline}
      onChange={change.submit}
    />
  );
}
