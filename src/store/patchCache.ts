import { api } from '../services/api/generatedApi';
import type { AppStore } from './store';

/**
 * Runs the idempotent `applyPatch` now, and again after each running query, whose
 * response can predate the change and would undo it.
 */
export function patchCache(store: AppStore, applyPatch: () => void): void {
  applyPatch();
  for (const query of store.dispatch(api.util.getRunningQueriesThunk()))
    void query.then(applyPatch);
}
