import { api, type PackageSummary } from '../../services/api/generatedApi';
import { selectCachedResponse } from '../../store/offline/cachedSelectors';
import { setWishlisted } from '../../store/setWishlisted';
import { useAppSelector, useAppStore, type AppState } from '../../store/store';
import { useIsSignedIn } from '../session/useSession';
import { useSignInGate } from '../session/useSignInGate';

const { listWishlist } = api.endpoints;
const selectWishlistQuery = listWishlist.select();

function selectIsListed(state: AppState, packageId: string): boolean {
  const wishlist =
    selectWishlistQuery(state).data ??
    selectCachedResponse(state, listWishlist, undefined)?.data;
  return wishlist?.items.some(({ id }) => id === packageId) ?? false;
}

export interface WishlistToggle {
  isWishlisted: boolean;
  toggleWishlisted: () => void;
}

/** Selects only this package's state, so a change to another package causes no render. */
export function useWishlistToggle(
  travelPackage: PackageSummary,
): WishlistToggle {
  const { id } = travelPackage;
  const store = useAppStore();
  const runSignedIn = useSignInGate();
  listWishlist.useQuerySubscription(undefined, { skip: !useIsSignedIn() });
  const isWishlisted = useAppSelector(
    (state) => state.wishlist[id] ?? selectIsListed(state, id),
  );

  return {
    isWishlisted,
    toggleWishlisted: () =>
      runSignedIn(() => setWishlisted(store, travelPackage, !isWishlisted)),
  };
}
