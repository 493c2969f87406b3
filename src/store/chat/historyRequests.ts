import {
  api,
  type ChatMessage,
  type ListChatMessagesApiArg,
  type ListChatMessagesApiResponse,
} from '../../services/api/generatedApi';
import type { AppDispatch } from '../store';
import type { Participant } from './messages';

export function fetchMessagePage(
  dispatch: AppDispatch,
  { userId, role }: Participant,
  args: ListChatMessagesApiArg,
): Promise<ListChatMessagesApiResponse> {
  const options = { forceRefetch: true };
  // Without a subscription, an invalidation would discard the pending request.
  const request =
    role === 'staff'
      ? dispatch(
          api.endpoints.listStaffChatMessages.initiate(
            { ...args, id: userId },
            options,
          ),
        )
      : dispatch(api.endpoints.listChatMessages.initiate(args, options));
  return request.unwrap().finally(() => request.unsubscribe());
}

/** Every message after `afterSequenceNumber`, or the newest page when it is undefined. */
export async function fetchNewMessages(
  dispatch: AppDispatch,
  participant: Participant,
  afterSequenceNumber: number | undefined,
): Promise<ChatMessage[]> {
  const messages: ChatMessage[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchMessagePage(dispatch, participant, {
      afterSequenceNumber,
      cursor,
    });
    messages.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && afterSequenceNumber !== undefined);
  return messages;
}
