import { addTagTypes as allTags, api } from '../../services/api/generatedApi';
import type { AppStore } from '../store';
import { cachedResponsesDiscarded } from './cachedResponses';

/**
 * Discards the cached responses after a crash, which a malformed one would repeat on every
 * launch. Keeps them while the server is unreachable.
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
