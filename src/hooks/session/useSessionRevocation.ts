import { useEffect } from 'react';
import { revokeSession } from '../../services/api/revokeSession';
import { useServices } from '../../services/services';
import { sessionRevoked } from '../../store/revocationsSlice';
import { useAppDispatch, useAppSelector } from '../../store/store';
import { useIsOnline } from '../device/useIsOnline';

const RETRY_INTERVAL_MS = 30_000;

/** Revokes each signed-out session as soon as the server can be reached. */
export function useSessionRevocation(): void {
  const { apiBaseUrl } = useServices();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const token = useAppSelector((state) => state.revocations.pendingTokens[0]);

  useEffect(() => {
    if (!token || !isOnline) return;
    const attemptRevocation = async (): Promise<void> => {
      if (await revokeSession(apiBaseUrl, token))
        dispatch(sessionRevoked({ token }));
    };
    void attemptRevocation();
    const interval = setInterval(attemptRevocation, RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [apiBaseUrl, dispatch, isOnline, token]);
}
