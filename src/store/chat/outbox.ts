import type { ClientEvent } from '../../services/api/generatedApi';
import { messagesFetched, sendStarted, sendTimedOut } from '../chatSlice';
import type { AppDispatch, AppStore } from '../store';
import { fetchMessagePage } from './historyRequests';
import type { UnsentMessage } from './messages';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

const timeoutsByRequestId = new Map<string, ReturnType<typeof setTimeout>>();

type SendEvent = (event: ClientEvent) => boolean;

/** An acknowledgement can be lost after delivery, so this looks for the message in the history. */
async function checkDelivery(
  dispatch: AppDispatch,
  { userId, senderRole, requestId }: UnsentMessage,
): Promise<void> {
  const page = await fetchMessagePage(
    dispatch,
    { userId, role: senderRole },
    {},
  ).catch(() => undefined);
  if (page) dispatch(messagesFetched({ userId, messages: page.items }));
  // A resend during the request has a timeout of its own.
  if (timeoutsByRequestId.has(requestId)) return;
  dispatch(
    sendTimedOut({ requestId, status: page ? 'timed_out' : 'unconfirmed' }),
  );
}

/** An earlier attempt's timeout must not fail the current attempt. */
function restartTimeout(dispatch: AppDispatch, message: UnsentMessage): void {
  const { requestId } = message;
  clearTimeout(timeoutsByRequestId.get(requestId));
  const timeout = setTimeout(() => {
    timeoutsByRequestId.delete(requestId);
    const { outbox } = dispatch((_dispatch, getState) => getState().chat);
    const isPending = outbox.some(
      (unsent) => unsent.requestId === requestId && unsent.status === 'sending',
    );
    if (isPending) void checkDelivery(dispatch, message);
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
  restartTimeout(dispatch, message);
}

/** Resends in the original order. A rejected message waits for the user's retry. */
export function resendOutbox(store: AppStore, sendEvent: SendEvent): void {
  for (const message of store.getState().chat.outbox) {
    if (message.status !== 'refused')
      sendChatMessage(store.dispatch, sendEvent, message);
  }
}
