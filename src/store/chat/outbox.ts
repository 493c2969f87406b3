import type { ClientEvent } from '../../services/api/generatedApi';
import { sendStarted, sendTimedOut } from '../chatSlice';
import type { AppDispatch, AppStore } from '../store';
import type { UnsentMessage } from './messages';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

const timeoutsByRequestId = new Map<string, ReturnType<typeof setTimeout>>();

type SendEvent = (event: ClientEvent) => boolean;

/** An earlier attempt's timeout must not fail the current attempt. */
function restartTimeout(dispatch: AppDispatch, requestId: string): void {
  clearTimeout(timeoutsByRequestId.get(requestId));
  const timeout = setTimeout(() => {
    timeoutsByRequestId.delete(requestId);
    dispatch(sendTimedOut(requestId));
  }, ACKNOWLEDGEMENT_TIMEOUT_MS);
  timeoutsByRequestId.set(requestId, timeout);
}

/** Safe to repeat: the server stores one message for each `requestId`. */
export function sendChatMessage(
  dispatch: AppDispatch,
  sendEvent: SendEvent,
  message: UnsentMessage,
): void {
  const { requestId, text, bookingId, senderRole, userId } = message;
  dispatch(sendStarted(message));
  // While the socket is closed, the message stays in the outbox for `resendOutbox`.
  sendEvent({
    type: 'chat:send',
    requestId,
    text,
    bookingId,
    userId: senderRole === 'staff' ? userId : undefined,
  });
  restartTimeout(dispatch, requestId);
}

/** Resends in the original order. A refused message waits for the user's retry. */
export function resendOutbox(store: AppStore, sendEvent: SendEvent): void {
  for (const message of store.getState().chat.outbox) {
    if (message.status !== 'refused')
      sendChatMessage(store.dispatch, sendEvent, message);
  }
}
