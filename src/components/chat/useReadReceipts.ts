import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsForeground } from '../../hooks/device/useIsForeground';
import {
  useMarkChatReadMutation,
  useMarkStaffChatReadMutation,
  type ChatMessage,
} from '../../services/api/generatedApi';
import type { Participant } from '../../store/chat/messages';
import { useAppSelector } from '../../store/store';

/** Marks messages as read only while they are visible, because a receipt cancels the push. */
export function useReadReceipts(
  { userId, role }: Participant,
  messages: ChatMessage[] = [],
): void {
  const [markChatRead] = useMarkChatReadMutation();
  const [markStaffChatRead] = useMarkStaffChatReadMutation();
  const isSocketOpen = useAppSelector((state) => state.connection.isSocketOpen);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const canMarkRead = isFocused && isForeground && isSocketOpen;
  const sequenceNumber = messages.findLast(
    ({ senderRole, readAt }) => senderRole !== role && readAt === null,
  )?.sequenceNumber;

  useEffect(() => {
    if (!canMarkRead || sequenceNumber === undefined) return;
    const readReceipt = { sequenceNumber };
    if (role === 'staff') void markStaffChatRead({ id: userId, readReceipt });
    else void markChatRead({ readReceipt });
  }, [
    canMarkRead,
    sequenceNumber,
    role,
    userId,
    markChatRead,
    markStaffChatRead,
  ]);
}
