import type { ReactNode } from 'react';
import { Badge } from '../../components/content/Badge';
import { Notice } from '../../components/feedback/Notice';
import { RowGroup } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useUnreadChatCount } from '../../hooks/queries/useChatCounts';
import { useRewardsQuery } from '../../hooks/queries/useRewardsQuery';
import { useCurrentUser } from '../../hooks/session/useSession';
import { t } from '../../i18n/i18n';
import type { TabScreenProps } from '../../routes/screenProps';
import { viewChanged } from '../../store/settingsSlice';
import { useAppDispatch } from '../../store/store';
import { formatRupees } from '../../utils/money';
import { AccountHeader } from './AccountHeader';
import { LanguagePicker } from './LanguagePicker';
import { NotificationsRow } from './NotificationsRow';
import { OperatorFootnote, OperatorGroup } from './OperatorGroup';
import { SettingsGroup, SettingsRow } from './SettingsGroup';
import { SignOutRow } from './SignOutRow';
import { ThemePicker } from './ThemePicker';

type AccountScreenProps = Pick<TabScreenProps<'Profile'>, 'navigation'>;

export function AccountScreen({ navigation }: AccountScreenProps): ReactNode {
  const user = useCurrentUser();
  const dispatch = useAppDispatch();
  const openDeletion = (): void => navigation.navigate('AccountDeletion');

  return (
    <Screen
      isTab
      header={
        <AccountHeader
          user={user}
          onEdit={() => navigation.navigate('PersonalDetails')}
        />
      }
    >
      <ScrollBody>
        {user?.deletedRequestedAt ? (
          <Notice
            tone="warning"
            icon="time-outline"
            title={t('deletion.pendingTitle')}
            message={t('deletion.pendingMessage')}
            action={{
              label: t('deletion.reviewRequest'),
              onPress: openDeletion,
            }}
          />
        ) : null}
        {user?.role === 'staff' && (
          <RowGroup>
            <SettingsRow
              icon="swap-horizontal"
              tone="warning"
              title={t('account.switchToStaffView')}
              subtitle={t('account.travellerViewHint')}
              onPress={() => dispatch(viewChanged('staff'))}
            />
          </RowGroup>
        )}
        {user && <ShortcutGroup navigation={navigation} />}
        <SettingsGroup title={t('account.preferences')}>
          <LanguagePicker />
          <ThemePicker />
          {user && <NotificationsRow user={user} />}
          {user && (
            <SettingsRow
              icon="eye-off-outline"
              title={t('reviews.hiddenAuthors')}
              onPress={() => navigation.navigate('HiddenAuthors')}
            />
          )}
        </SettingsGroup>
        <OperatorGroup />
        {user && (
          <SettingsGroup title={t('account.accountGroup')}>
            <SignOutRow />
            <SettingsRow
              icon="trash-outline"
              tone="error"
              title={t('deletion.title')}
              titleColor="error"
              onPress={openDeletion}
            />
          </SettingsGroup>
        )}
        <OperatorFootnote />
      </ScrollBody>
    </Screen>
  );
}

function ShortcutGroup({ navigation }: AccountScreenProps): ReactNode {
  const rewards = useRewardsQuery().data;
  const unreadCount = useUnreadChatCount();
  return (
    <RowGroup>
      <SettingsRow
        icon="gift-outline"
        title={t('rewards.title')}
        subtitle={t('account.rewardsHint')}
        canStack
        trailing={
          rewards && <Badge label={formatRupees(rewards.walletPaise)} />
        }
        onPress={() => navigation.navigate('Rewards')}
      />
      <SettingsRow
        icon="heart-outline"
        title={t('wishlist.title')}
        subtitle={t('account.wishlistHint')}
        onPress={() => navigation.navigate('Wishlist')}
      />
      <SettingsRow
        icon="chatbubble-ellipses-outline"
        title={t('common.chatWithUs')}
        subtitle={t('account.chatHint')}
        trailing={
          unreadCount > 0 && (
            <Badge
              tone="deal"
              label={t('account.unreadCount', { unreadCount })}
            />
          )
        }
        onPress={() => navigation.navigate('Chat')}
      />
    </RowGroup>
  );
}
