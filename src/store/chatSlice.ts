import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { uniq } from 'es-toolkit';
import {
  api,
  type ChatMessage,
  type ChatReadEvent,
  type SocketErrorEvent,
} from '../services/api/generatedApi';
import { socketEventReceived } from '../services/realtime/socketActions';
import { isBlank } from '../utils/text';
import { mergeMessages, type UnsentMessage } from './chat/messages';
import { isSessionEnd } from './sessionSlice';

// The slice is one AsyncStorage entry, and Android cannot read an entry over 2 MB.
// These limits allow 140 texts of at most 8 kB.
export const MAX_OUTBOX_COUNT = 20;
const MAX_DRAFT_COUNT = 20;
const MAX_THREAD_COUNT = 5;
const MAX_RECENT_MESSAGE_COUNT = 20;

/** Each record is keyed by the owner of the thread, least recently used first. */
interface ChatState {
  drafts: Record<string, string>;
  recentMessages: Record<string, ChatMessage[]>;
  /** Oldest first. */
  outbox: UnsentMessage[];
}

const initialState: ChatState = { drafts: {}, recentMessages: {}, outbox: [] };

function setNewestEntry<Value>(
  record: Record<string, Value>,
  key: string,
  value: Value,
  maxCount: number,
): Record<string, Value> {
  const otherEntries = Object.entries(record).filter(
    ([otherKey]) => otherKey !== key,
  );
  return Object.fromEntries(
    [...otherEntries, [key, value] as const].slice(-maxCount),
  );
}

function findUnsentMessage(
  state: ChatState,
  requestId: string | undefined,
): UnsentMessage | undefined {
  return state.outbox.find((message) => message.requestId === requestId);
}

function storeMessages(
  state: ChatState,
  userId: string,
  messages: ChatMessage[],
): void {
  for (const { requestId } of messages) {
    const unsentMessage = findUnsentMessage(state, requestId);
    if (unsentMessage)
      state.outbox.splice(state.outbox.indexOf(unsentMessage), 1);
  }
  // Staff receive the events of every thread, also of those that they never opened.
  const knownMessages = state.recentMessages[userId];
  if (!knownMessages) return;
  state.recentMessages[userId] = mergeMessages(knownMessages, messages).slice(
    -MAX_RECENT_MESSAGE_COUNT,
  );
}

function applyReadReceipt(state: ChatState, receipt: ChatReadEvent): void {
  for (const message of state.recentMessages[receipt.userId] ?? []) {
    if (
      message.senderRole !== receipt.readerRole &&
      message.sequenceNumber <= receipt.sequenceNumber
    ) {
      message.readAt ??= receipt.readAt;
    }
  }
}

function applyRejection(state: ChatState, error: SocketErrorEvent): void {
  const message = findUnsentMessage(state, error.requestId);
  if (!message) return;
  message.status = 'refused';
  message.rejectionMessage = error.message;
}

function removeThread(state: ChatState, userId: string): void {
  delete state.drafts[userId];
  delete state.recentMessages[userId];
  state.outbox = state.outbox.filter((message) => message.userId !== userId);
}

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    threadOpened(state, { payload: userId }: PayloadAction<string>) {
      state.recentMessages = setNewestEntry(
        state.recentMessages,
        userId,
        state.recentMessages[userId] ?? [],
        MAX_THREAD_COUNT,
      );
    },
    messagesFetched(
      state,
      { payload }: PayloadAction<{ userId: string; messages: ChatMessage[] }>,
    ) {
      storeMessages(state, payload.userId, payload.messages);
    },
    draftChanged(
      state,
      {
        payload: { userId, text },
      }: PayloadAction<{ userId: string; text: string }>,
    ) {
      if (text === '') delete state.drafts[userId];
      else
        state.drafts = setNewestEntry(
          state.drafts,
          userId,
          text,
          MAX_DRAFT_COUNT,
        );
    },
    /** A resend keeps its index in the outbox. */
    sendStarted(state, { payload }: PayloadAction<UnsentMessage>) {
      const message = findUnsentMessage(state, payload.requestId);
      if (message) {
        message.status = 'sending';
        delete message.rejectionMessage;
      } else {
        state.outbox.push(payload);
      }
    },
    sendTimedOut(
      state,
      { payload }: PayloadAction<Pick<UnsentMessage, 'requestId' | 'status'>>,
    ) {
      const message = findUnsentMessage(state, payload.requestId);
      if (message?.status === 'sending') message.status = payload.status;
    },
    unsentMessageDeleted(state, { payload: requestId }: PayloadAction<string>) {
      state.outbox = state.outbox.filter(
        (message) => message.requestId !== requestId,
      );
    },
  },
  selectors: {
    /** The ids of the users whose threads have any state in this slice. */
    selectThreadOwnerIds: ({ drafts, recentMessages, outbox }) =>
      uniq([
        ...Object.keys(drafts),
        ...Object.keys(recentMessages),
        ...outbox.map(({ userId }) => userId),
      ]).sort(),
    /** Counts the drafts and the messages in the outbox. */
    selectUnsentCount: ({ drafts, outbox }) =>
      outbox.length +
      Object.values(drafts).filter((text) => !isBlank(text)).length,
  },
  extraReducers: (builder) =>
    builder
      .addCase(socketEventReceived, (state, { payload: event }) => {
        if (event.type === 'chat:message')
          storeMessages(state, event.message.userId, [event.message]);
        if (event.type === 'chat:read') applyReadReceipt(state, event);
        if (event.type === 'error') applyRejection(state, event);
      })
      .addMatcher(
        api.endpoints.getErasureStatus.matchFulfilled,
        (state, { payload }) => {
          for (const userId of payload.erasedUserIds)
            removeThread(state, userId);
        },
      )
      .addMatcher(isSessionEnd, () => initialState),
});

export const {
  threadOpened,
  messagesFetched,
  draftChanged,
  sendStarted,
  sendTimedOut,
  unsentMessageDeleted,
} = chatSlice.actions;

export const { selectThreadOwnerIds, selectUnsentCount } = chatSlice.selectors;
