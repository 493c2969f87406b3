import { addTagTypes as allTags, api } from '../../services/api/generatedApi';
import type { AppStore } from '../store';
import { cachedResponsesDiscarded } from './cachedResponses';

/**
 * For recovery from a crash, which a malformed saved response would repeat forever.
 * While the server is out of reach they are the only copy, and so they stay.
 */
export function replaceCachedResponses(store: AppStore): void {
  const { session, connection } = store.getState();
  // `isSocketOpen` is false for a guest, who has no voucher to lose.
  const canRefetch = session.token
    ? connection.isSocketOpen
    : connection.isOnline;
  if (!canRefetch) return;
  store.dispatch(cachedResponsesDiscarded());
  store.dispatch(api.util.invalidateTags([...allTags]));
}
