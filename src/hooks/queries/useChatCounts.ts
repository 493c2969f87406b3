import { api } from '../../services/api/generatedApi';
import { usePagedQuery } from './usePagedQuery';
import { skipToken, useQuery } from './useQuery';
import { useCurrentUser, useIsSignedIn } from '../session/useSession';

/** Unread messages from staff in the user's own thread. 0 for a guest. */
export function useUnreadChatCount(): number {
  const args = useIsSignedIn() ? undefined : skipToken;
  return useQuery(api.endpoints.getChatSummary, args).data?.unreadCount ?? 0;
}

/** Threads that wait for a reply. 0 unless the user is staff. */
export function useUnansweredChatCount(): number {
  const args = useCurrentUser()?.role === 'staff' ? {} : skipToken;
  const { data } = usePagedQuery(api.endpoints.listStaffChats, args);
  return data?.unansweredCount ?? 0;
}
