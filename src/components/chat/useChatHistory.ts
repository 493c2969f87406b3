import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Query } from '../../hooks/queries/useQuery';
import { useSubmit, type Submission } from '../../hooks/forms/useSubmit';
import type { ChatMessage } from '../../services/api/generatedApi';
import {
  getFailure,
  type RequestFailure,
} from '../../services/api/requestFailure';
import {
  fetchMessagePage,
  fetchNewMessages,
} from '../../store/chat/historyRequests';
import {
  findSyncedSequenceNumber,
  mergeMessages,
  type Participant,
} from '../../store/chat/messages';
import { messagesFetched, threadOpened } from '../../store/chatSlice';
import { useAppDispatch, useAppSelector } from '../../store/store';

/** `data` is oldest first. */
export interface ChatHistory extends Query<ChatMessage[]> {
  hasOlderMessages: boolean;
  olderPageRequest: Submission<[]>;
}

/**
 * The store keeps only a thread's newest messages, so the rest accumulate here. The
 * calling component must be keyed by the thread.
 */
export function useChatHistory(participant: Participant): ChatHistory {
  const { userId } = participant;
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isSocketOpen = useAppSelector((state) => state.connection.isSocketOpen);
  const recentMessages = useAppSelector(
    (state) => state.chat.recentMessages[userId],
  );
  const [knownMessages, setKnownMessages] = useState<ChatMessage[]>([]);
  const [hasSynced, setHasSynced] = useState(false);
  const [failure, setFailure] = useState<RequestFailure>();
  const syncQueue = useRef(Promise.resolve());

  const messages = mergeMessages(knownMessages, recentMessages ?? []);
  if (messages !== knownMessages) setKnownMessages(messages);
  const oldestSequenceNumber = messages[0]?.sequenceNumber ?? 1;

  function addMessages(fetchedMessages: ChatMessage[]): void {
    setKnownMessages((current) => mergeMessages(current, fetchedMessages));
    dispatch(messagesFetched({ userId, messages: fetchedMessages }));
  }

  async function syncMessages(): Promise<void> {
    setFailure(undefined);
    try {
      addMessages(
        await fetchNewMessages(
          dispatch,
          participant,
          findSyncedSequenceNumber(messages),
        ),
      );
      setHasSynced(true);
    } catch (error) {
      setFailure(getFailure(error));
    }
  }

  // A request that began before the socket opened can miss a message, so another follows it.
  function enqueueSync(): Promise<void> {
    syncQueue.current = syncQueue.current.then(syncMessages);
    return syncQueue.current;
  }

  const openThread = useEffectEvent(() => {
    dispatch(threadOpened(userId));
    if (isSocketOpen || !hasSynced) void enqueueSync();
  });
  // Threads that were opened above this screen can have evicted it from the store.
  useEffect(() => {
    if (isFocused) openThread();
  }, [isFocused, isSocketOpen]);

  const olderPageRequest = useSubmit(async () => {
    const page = await fetchMessagePage(dispatch, participant, {
      beforeSequenceNumber: oldestSequenceNumber,
    });
    addMessages(page.items);
  });

  return {
    data: hasSynced || messages.length > 0 ? messages : undefined,
    failure,
    isFetching: !hasSynced && !failure,
    refetch: enqueueSync,
    hasOlderMessages: oldestSequenceNumber > 1,
    olderPageRequest,
  };
}
