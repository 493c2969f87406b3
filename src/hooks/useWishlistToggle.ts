import { api, type PackageSummary } from '../services/api/generatedApi';
import { getFailure } from '../services/api/requestFailure';
import { selectSavedResponse } from '../store/offline/savedSelectors';
import { useAppDispatch, useAppSelector, type AppState } from '../store/store';
import { useIsSignedIn } from './useSession';
import { useSignInGate } from './useSignInGate';
import { useToast } from './useToast';

const { listWishlist, addToWishlist, removeFromWishlist } = api.endpoints;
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
  const dispatch = useAppDispatch();
  const runSignedIn = useSignInGate();
  const { showFailure } = useToast();
  listWishlist.useQuerySubscription(undefined, { skip: !useIsSignedIn() });
  const isListed = useAppSelector((state) => selectIsListed(state, id));

  // One key for both mutations: every caller sees the package's latest request.
  const mutationOptions = { fixedCacheKey: `wishlist/${id}` };
  const [addPackage, latestRequest] =
    addToWishlist.useMutation(mutationOptions);
  const [removePackage] = removeFromWishlist.useMutation(mutationOptions);
  const isSaved = latestRequest.isLoading
    ? latestRequest.endpointName === addToWishlist.name
    : isListed;

  async function setSaved(shouldSave: boolean): Promise<void> {
    const { error } = await (shouldSave
      ? addPackage({ id })
      : removePackage({ id }));
    if (error) return showFailure(getFailure(error));

    // Covers the interval between this response and the list's refetch.
    dispatch(
      api.util.updateQueryData('listWishlist', undefined, (wishlist) => {
        const otherItems = wishlist.items.filter((item) => item.id !== id);
        wishlist.items = shouldSave
          ? [travelPackage, ...otherItems]
          : otherItems;
      }),
    );
  }

  return {
    isSaved,
    toggleSaved: () => runSignedIn(() => void setSaved(!isSaved)),
  };
}
