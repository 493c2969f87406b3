import { api, type PackageSummary } from '../services/api/generatedApi';
import { selectSavedResponse } from '../store/offline/savedSelectors';
import { setWishlisted } from '../store/setWishlisted';
import { useAppSelector, useAppStore, type AppState } from '../store/store';
import { useIsSignedIn } from './useSession';
import { useSignInGate } from './useSignInGate';

const { listWishlist } = api.endpoints;
const selectWishlistQuery = listWishlist.select();

function selectIsListed(state: AppState, packageId: string): boolean {
  const wishlist =
    selectWishlistQuery(state).data ??
    selectSavedResponse(state, listWishlist, undefined)?.data;
  return wishlist?.items.some(({ id }) => id === packageId) ?? false;
}

export interface WishlistToggle {
  isSaved: boolean;
  toggleSaved: () => void;
}

/** Selects only this package's state, so a change to another package causes no render. */
export function useWishlistToggle(
  travelPackage: PackageSummary,
): WishlistToggle {
  const { id } = travelPackage;
  const store = useAppStore();
  const runSignedIn = useSignInGate();
  listWishlist.useQuerySubscription(undefined, { skip: !useIsSignedIn() });
  const isSaved = useAppSelector(
    (state) => state.wishlist[id] ?? selectIsListed(state, id),
  );

  return {
    isSaved,
    toggleSaved: () =>
      runSignedIn(() => setWishlisted(store, travelPackage, !isSaved)),
  };
}
