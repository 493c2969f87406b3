import type { ReactNode } from 'react';
import { useUnreadChatCount } from '../../hooks/queries/useChatCounts';
import { t } from '../../i18n/i18n';
import { IconButton } from '../controls/IconButton';

export function ChatButton({ onPress }: { onPress: () => void }): ReactNode {
  const unreadCount = useUnreadChatCount();
  return (
    <IconButton
      icon="chatbubble-ellipses-outline"
      label={t('chat.open')}
      variant="header"
      badgeCount={unreadCount}
      onPress={onPress}
    />
  );
}
