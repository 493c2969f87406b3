import type { ReactNode } from 'react';
import { useUnreadChatCount } from '../../hooks/queries/useChatCounts';
import { IconButton } from '../controls/IconButton';

export function ChatButton({ onPress }: { onPress: () => void }): ReactNode {
  const unreadCount = useUnreadChatCount();
  return (
    <IconButton
      icon="chatbubble-ellipses-outline"
      label="Chat with support"
      variant="header"
      badgeCount={unreadCount}
      onPress={onPress}
    />
  );
}
