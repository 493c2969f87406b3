import type { ReactNode } from 'react';
import { Badge } from '../../components/content/Badge';
import { Notice } from '../../components/feedback/Notice';
import { RowGroup } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useUnreadChatCount } from '../../hooks/queries/useChatCounts';
import { useRewardsQuery } from '../../hooks/queries/useRewardsQuery';
import { useCurrentUser } from '../../hooks/session/useSession';
import type { TabScreenProps } from '../../routes/screenProps';
import { viewChanged } from '../../store/settingsSlice';
import { useAppDispatch } from '../../store/store';
import { formatRupees } from '../../utils/money';
import { AccountHeader } from './AccountHeader';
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
            title="Your account is set to be deleted"
            message="You can't book new trips unless you keep it."
            action={{ label: 'Review the request', onPress: openDeletion }}
          />
        ) : null}
        {user?.role === 'staff' && (
          <RowGroup>
            <SettingsRow
              icon="swap-horizontal"
              tone="warning"
              title="Switch to staff view"
              subtitle="You're seeing what travellers see"
              onPress={() => dispatch(viewChanged('staff'))}
            />
          </RowGroup>
        )}
        {user && <ShortcutGroup navigation={navigation} />}
        <SettingsGroup title="Preferences">
          <ThemePicker />
          {user && <NotificationsRow user={user} />}
          {user && (
            <SettingsRow
              icon="eye-off-outline"
              title="Hidden reviewers"
              onPress={() => navigation.navigate('HiddenAuthors')}
            />
          )}
        </SettingsGroup>
        <OperatorGroup />
        {user && (
          <SettingsGroup title="Account">
            <SignOutRow />
            <SettingsRow
              icon="trash-outline"
              tone="error"
              title="Delete account"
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
        title="Rewards"
        subtitle="Wallet, streak, referrals"
        canStack
        trailing={
          rewards && <Badge label={formatRupees(rewards.walletPaise)} />
        }
        onPress={() => navigation.navigate('Rewards')}
      />
      <SettingsRow
        icon="heart-outline"
        title="Wishlist"
        subtitle="Trips you've saved"
        onPress={() => navigation.navigate('Wishlist')}
      />
      <SettingsRow
        icon="chatbubble-ellipses-outline"
        title="Chat with us"
        subtitle="Day and night"
        trailing={
          unreadCount > 0 && <Badge tone="deal" label={`${unreadCount} new`} />
        }
        onPress={() => navigation.navigate('Chat')}
      />
    </RowGroup>
  );
}
