import { useCallback, useEffect } from 'react';
import { api } from '../../services/api/generatedApi';
import {
  useServices,
  type PushPermission,
  type PushService,
} from '../../services/services';
import {
  useAppDispatch,
  useAppSelector,
  type AppDispatch,
} from '../../store/store';

async function registerDevice(
  push: PushService,
  dispatch: AppDispatch,
): Promise<void> {
  try {
    if ((await push.getPermission()) !== 'granted') return;
    const pushRegistration = { token: await push.getToken() };
    await dispatch(
      api.endpoints.registerPushToken.initiate(
        { pushRegistration },
        { track: false },
      ),
    );
  } catch (error) {
    // The app works without push, and the next connection registers again.
    console.warn('Push registration failed', error);
  }
}

/** Registers on each connection, which covers a new session, token or permission. */
export function usePushRegistration(): void {
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const isSocketOpen = useAppSelector((state) => state.connection.isSocketOpen);
  useEffect(() => {
    if (isSocketOpen) void registerDevice(push, dispatch);
  }, [isSocketOpen, push, dispatch]);
}

/** Shows the system's permission prompt, unless the user has already answered it. */
export function useRequestPushPermission(): () => Promise<PushPermission> {
  const { push } = useServices();
  const dispatch = useAppDispatch();
  return useCallback(async () => {
    const currentPermission = await push.getPermission();
    if (currentPermission !== 'undetermined') return currentPermission;

    const permission = await push.requestPermission();
    await registerDevice(push, dispatch);
    return permission;
  }, [push, dispatch]);
}
