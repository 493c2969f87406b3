import { api, type PackageSummary } from '../services/api/generatedApi';
import { getFailure } from '../services/api/requestFailure';
import { patchCache } from './patchCache';
import type { AppStore } from './store';
import { toastShown } from './toastSlice';
import { choiceMade, choiceSettled } from './wishlistSlice';

const { addToWishlist, removeFromWishlist } = api.endpoints;

/** Covers the interval between a response and the list's refetch. */
function patchWishlist(
  store: AppStore,
  travelPackage: PackageSummary,
  isWishlisted: boolean,
): void {
  const patch = api.util.updateQueryData('listWishlist', undefined, (list) => {
    const otherItems = list.items.filter(({ id }) => id !== travelPackage.id);
    list.items = isWishlisted ? [travelPackage, ...otherItems] : otherItems;
  });
  patchCache(store, () => store.dispatch(patch));
}

/** Sends `shouldSave`, and then any other choice that was made during the request. */
async function sendChoice(
  store: AppStore,
  travelPackage: PackageSummary,
  shouldSave: boolean,
): Promise<void> {
  const { id } = travelPackage;
  const endpoint = shouldSave ? addToWishlist : removeFromWishlist;
  const { error } = await store.dispatch(
    endpoint.initiate({ id }, { track: false }),
  );
  const latestChoice = store.getState().wishlist[id];
  // The session has ended.
  if (latestChoice === undefined) return;
  if (latestChoice !== shouldSave)
    return sendChoice(store, travelPackage, latestChoice);

  if (error) {
    store.dispatch(
      toastShown({ text: getFailure(error).message, tone: 'error' }),
    );
  } else {
    patchWishlist(store, travelPackage, shouldSave);
  }
  store.dispatch(choiceSettled(id));
}

/** Runs one request at a time for a package, because two can arrive in either order. */
export function setWishlisted(
  store: AppStore,
  travelPackage: PackageSummary,
  shouldSave: boolean,
): void {
  const packageId = travelPackage.id;
  const isSending = store.getState().wishlist[packageId] !== undefined;
  store.dispatch(choiceMade({ packageId, shouldSave }));
  if (!isSending) void sendChoice(store, travelPackage, shouldSave);
}
