import { useEffect, useRef } from 'react';
import { useUpdateMeMutation } from '../../services/api/generatedApi';
import { useAppSelector, useAppStore } from '../../store/store';
import { usePreferredLocale } from '../device/useAppliedLocale';

/** Saves this phone's language to the account, whose pushes use it. */
export function useLocaleSync(): void {
  const store = useAppStore();
  const locale = usePreferredLocale();
  const isSocketOpen = useAppSelector((state) => state.connection.isSocketOpen);
  const userId = useAppSelector((state) => state.session.user?.id);
  const [updateMe] = useUpdateMeMutation();
  const lastSave = useRef(Promise.resolve());

  // `user.locale` is no dependency: two phones with different languages would overwrite it in a loop.
  useEffect(() => {
    if (!isSocketOpen || !userId) return;
    // Concurrent requests could reach the server out of order.
    lastSave.current = lastSave.current.then(async () => {
      const { user } = store.getState().session;
      if (user?.id === userId && user.locale !== locale)
        await updateMe({ userChanges: { locale } });
    });
  }, [isSocketOpen, userId, locale, store, updateMe]);
}
