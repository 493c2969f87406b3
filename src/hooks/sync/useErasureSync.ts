import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { api } from '../../services/api/generatedApi';
import { useServices } from '../../services/services';
import { selectThreadOwnerIds } from '../../store/chatSlice';
import { cachedResponsesRemoved } from '../../store/offline/cachedResponses';
import {
  selectOthersBookingKeys,
  selectErasableKeysCachedBefore,
} from '../../store/offline/cachedSelectors';
import { useAppDispatch, useAppSelector } from '../../store/store';
import { skipToken, useQuery } from '../queries/useQuery';
import { useCurrentUser } from '../session/useSession';

/**
 * Keeps an erased user's data out of the phone's storage. `chatSlice` drops their thread
 * when `getErasureStatus` answers. Saved reviews, day sheets and shared files name no user
 * id, so all that predate an erasure are dropped. Other people's bookings are never kept.
 */
export function useErasureSync(): void {
  const dispatch = useAppDispatch();
  const { deleteSharedFiles } = useServices();
  const user = useCurrentUser();
  const userIds = useAppSelector(selectThreadOwnerIds, shallowEqual);
  const lastErasedAt = useQuery(
    api.endpoints.getErasureStatus,
    user?.role === 'staff' ? { userIds: userIds.join() } : skipToken,
  ).data?.lastErasedAt;

  const staleKeys = useAppSelector(
    (state) => [
      ...selectOthersBookingKeys(state),
      ...(lastErasedAt
        ? selectErasableKeysCachedBefore(state, lastErasedAt)
        : []),
    ],
    shallowEqual,
  );
  useEffect(() => {
    if (staleKeys.length > 0) dispatch(cachedResponsesRemoved(staleKeys));
  }, [dispatch, staleKeys]);

  const isSignedOut = user === null;
  useEffect(() => {
    if (lastErasedAt || isSignedOut) deleteSharedFiles();
  }, [deleteSharedFiles, isSignedOut, lastErasedAt]);
}
