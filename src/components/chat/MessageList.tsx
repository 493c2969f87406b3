import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/device/useServerTime';
import { t } from '../../i18n/i18n';
import {
  isUnsent,
  type DisplayedMessage,
  type Participant,
} from '../../store/chat/messages';
import { spacing } from '../../theme/metrics';
import { toIndiaDate } from '../../utils/dates';
import { IconButton } from '../controls/IconButton';
import { FailureNotice } from '../feedback/Notice';
import { Spinner } from '../feedback/Spinner';
import { formatDayLabel } from './dayLabel';
import { MessageRow } from './MessageRow';
import type { ChatHistory } from './useChatHistory';

// Within this distance of the newest message, the list follows new ones.
const AUTOSCROLL_THRESHOLD_POINTS = 160;

interface MessageListProps {
  /** Newest first, as the inverted list expects. */
  messages: DisplayedMessage[];
  history: ChatHistory;
  ownRole: Participant['role'];
  /** Must be referentially stable, or every row re-renders. */
  onOpenBooking: (bookingId: string) => void;
}

export function MessageList({
  messages,
  history: { hasOlderMessages, olderPageRequest },
  ownRole,
  onOpenBooking,
}: MessageListProps): ReactNode {
  const today = useToday();
  const listRef = useRef<FlatList<DisplayedMessage>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);

  const newestUnsentId = messages.find(isUnsent)?.requestId;
  useEffect(() => {
    if (newestUnsentId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestUnsentId]);

  // A receipt covers every earlier message, also those that the store no longer holds.
  const newestReadIndex = messages.findIndex(
    (message) =>
      message.senderRole === ownRole &&
      !isUnsent(message) &&
      message.readAt !== null,
  );

  function getDayLabel(
    message: DisplayedMessage,
    index: number,
  ): string | undefined {
    const date = toIndiaDate(message.sentAt);
    const olderMessage = messages[index + 1];
    if (olderMessage && toIndiaDate(olderMessage.sentAt) === date)
      return undefined;
    return formatDayLabel(date, today);
  }

  const canLoadOlder = hasOlderMessages && !olderPageRequest.failure;
  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        aria-label={t('chat.messages')}
        data={messages}
        // An unsent message has no id, and its row stays mounted once it is acknowledged.
        keyExtractor={(message) => `${message.senderRole}:${message.requestId}`}
        renderItem={({ item, index }) => (
          <MessageRow
            message={item}
            isOwn={item.senderRole === ownRole}
            isRead={newestReadIndex !== -1 && index >= newestReadIndex}
            dayLabel={getDayLabel(item, index)}
            onOpenBooking={onOpenBooking}
          />
        )}
        ListFooterComponent={
          <View style={styles.olderStatus}>
            <FailureNotice
              failure={olderPageRequest.failure}
              onRetry={olderPageRequest.submit}
            />
            {canLoadOlder && <Spinner label={t('chat.loadingEarlier')} />}
          </View>
        }
        onEndReached={
          canLoadOlder ? () => olderPageRequest.submit() : undefined
        }
        onEndReachedThreshold={0.5}
        initialNumToRender={20}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD_POINTS,
        }}
        onScroll={({ nativeEvent }) =>
          setIsScrolledUp(
            nativeEvent.contentOffset.y > AUTOSCROLL_THRESHOLD_POINTS,
          )
        }
        // On Android, clipping breaks text selection in the rows.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledUp && (
        <View style={styles.scrollButton}>
          <IconButton
            icon="arrow-down"
            label={t('chat.goToNewest')}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingVertical: 8 },
  olderStatus: { paddingVertical: 8 },
  scrollButton: { position: 'absolute', right: spacing.screen, bottom: 12 },
});
